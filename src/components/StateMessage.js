import { View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { Icon } from './Icon';

/** An empty, offline or error state. `action` and `secondaryAction` hold a Button's props. */
export function StateMessage({ icon, title, message, action, secondaryAction, isCompact }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={!isCompact && [styles.circle, styles.halo]}>
        <View style={[styles.circle, isCompact ? styles.compactCore : styles.core]}>
          <Icon source={icon} size={isCompact ? 'lg' : 'xxl'} color="chartRed" />
        </View>
      </View>
      <Column gap="sm" style={styles.text}>
        <AppText variant={isCompact ? 'section' : 'figure'} align="center" role="heading">
          {title}
        </AppText>
        {message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      <Column gap="xs" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" isCompact {...secondaryAction} />}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  halo: { width: sizes.illustration, backgroundColor: colors.linkHalo },
  core: { width: sizes.illustrationCore, backgroundColor: colors.linkTint },
  compactCore: { width: sizes.largeAvatar, backgroundColor: colors.linkTint },
  text: { maxWidth: sizes.messageWidth },
  actions: { minWidth: sizes.actionWidth },
}));
