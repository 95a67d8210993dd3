import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_SHAPE_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { HeaderButton } from './HeaderButton';
import { ProfileButton } from './ProfileButton';

/** In the drawer it has the menu and profile buttons; in the stack, Back or a form's Close. */
export function AppHeader({ title, actions, isForm }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isInDrawer = navigation.getState().type === 'drawer';
  const exitButton = isForm ? { icon: X, label: 'Close' } : { icon: ArrowLeft, label: 'Back' };

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {isInDrawer ? (
          <HeaderButton icon={Menu} label="Open menu" onPress={() => navigation.openDrawer()} />
        ) : (
          <HeaderButton {...exitButton} onPress={() => navigation.goBack()} />
        )}
        <AppText
          variant="header"
          color="onBrand"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
        {isInDrawer && <ProfileButton />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.brand },
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, marginHorizontal: spacing.sm },
}));
