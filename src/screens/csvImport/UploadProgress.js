import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { iconSizes, sizes } from '../../constants/theme';

/** Shows the uploaded `fraction`, then `processingLabel` while the server works. */
export function UploadProgress({ fraction, processingLabel }) {
  const label = fraction < 1 ? `Uploading… ${Math.floor(fraction * 100)}%` : processingLabel;

  return (
    <Column gap="sm" accessible role="progressbar" aria-label={label} style={styles.container}>
      <Row isSpread>
        <AppText variant="label" isNumeric>
          {label}
        </AppText>
        <ActivityIndicator size={iconSizes.sm} />
      </Row>
      <ProgressBar fraction={fraction} color="chartRed" />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.control, justifyContent: 'center' },
});
