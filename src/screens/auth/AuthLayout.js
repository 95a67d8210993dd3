import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { LogoTile } from '../../components/LogoTile';
import { opacities, radii, shadows, sizes, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';

/** The brand panel with a card over its lower edge, shared by the screens before sign-in. */
export function AuthLayout({ title, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={sizes.keyboardClearance}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <LinearGradient
          colors={[colors.brand, colors.brandDeep]}
          style={[styles.panel, { paddingTop: insets.top + sizes.logo }]}
        >
          <View style={styles.pattern}>
            <Logo size={sizes.logoPattern} color={colors.onBrand} />
          </View>
          <LogoTile size={sizes.logo} />
          <AppText variant="headline" color="onBrand" style={styles.name}>
            Spokeline
          </AppText>
          <AppText color="onBrand">Your whole dealer network, in one place.</AppText>
        </LinearGradient>
        <Card gap="lg" style={styles.card}>
          <AppText variant="figure" role="heading">
            {title}
          </AppText>
          {children}
        </Card>
        <AppText variant="secondary" align="center" style={styles.note}>
          For administrators only
        </AppText>
      </KeyboardAwareScrollView>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  panel: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    paddingBottom: sizes.logo + spacing.xxl,
  },
  pattern: {
    position: 'absolute',
    top: spacing.xl,
    right: -sizes.logo,
    opacity: opacities.pattern,
  },
  name: { marginTop: spacing.lg },
  card: {
    marginTop: -sizes.logo,
    marginHorizontal: spacing.lg,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.card,
    boxShadow: shadows.soft,
  },
  note: { marginTop: 'auto', paddingTop: spacing.xl },
  statusBarBackground: { position: 'absolute', width: '100%', backgroundColor: colors.brand },
}));
