import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FIXED_SHAPE_FONT_SCALE, radii, sizes } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { getInitials } from '../../utils/text';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export function ProfileButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { admin } = useSession();

  return (
    <Touchable
      aria-label="Your profile"
      onPress={() => navigation.navigate('Settings')}
      style={[styles.circle, styles.target]}
    >
      <View style={[styles.circle, styles.avatar]}>
        <AppText variant="badge" color="onBrand" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {getInitials(admin.name)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  target: { width: sizes.touchTarget },
  avatar: {
    width: sizes.smallAvatar,
    borderWidth: sizes.border,
    borderColor: colors.onBrand,
    backgroundColor: colors.brandDeep,
  },
}));
