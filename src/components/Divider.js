import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { sizes } from '../constants/theme';

export function Divider() {
  return <PaperDivider style={styles.divider} />;
}

const styles = StyleSheet.create({ divider: { height: sizes.border } });
