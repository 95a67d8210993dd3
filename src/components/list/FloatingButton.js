import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useTheme } from '../../context/ThemeContext';
import { Button } from '../Button';

export function FloatingButton(props) {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  // The disabled fill alone is too close to that of the rows beneath.
  const offlineStyle = !useIsOnline() && [styles.outlined, { borderColor: colors.outline }];
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + spacing.lg }]}>
      <Button icon={Plus} needsConnection style={[styles.button, offlineStyle]} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  button: { minHeight: sizes.floatingButton, borderRadius: radii.card },
  outlined: { borderWidth: StyleSheet.hairlineWidth },
});
