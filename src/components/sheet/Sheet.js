import BottomSheet, { BottomSheetHandle } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { Overlay } from '../overlay/Overlay';
import { SheetContext } from './SheetContext';

const TALL_SNAP_POINTS = ['85%'];

// By default, screen readers get the content, handle and background as sliders without actions.
const NO_SLIDER_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };
const Handle = (props) => (
  <BottomSheetHandle {...props} {...NO_SLIDER_PROPS} accessibilityHint={null} />
);
const Background = ({ style }) => <View style={style} />;

/**
 * A bottom sheet that is open for as long as it is mounted and its screen is showing.
 * `children` is a SheetBody or, with `isTall`, a BottomSheetFlatList and its header.
 * `hasNativeScrolling` leaves drags on the content to a native control, such as a wheel.
 */
export function Sheet({
  label,
  onClose,
  isTall,
  canSwipeClosed = true,
  hasNativeScrolling,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const isShown = useIsFocused() && isSignedIn;
  useBackButton(onClose, isShown);

  useEffect(() => {
    Keyboard.dismiss();
    return Keyboard.dismiss;
  }, []);

  if (!isShown) return null;
  return (
    <Overlay onAccessibilityEscape={onClose}>
      <View
        testID="sheet"
        role="dialog"
        aria-modal
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
        <BottomSheet
          {...NO_SLIDER_PROPS}
          handleComponent={Handle}
          backgroundComponent={Background}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isTall}
          enablePanDownToClose={canSwipeClosed}
          enableContentPanningGesture={!hasNativeScrolling}
          keyboardBehavior={isTall ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.lg}
          onClose={onClose}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
        >
          {/* The portal renders outside the screen, whose navigation the content needs. */}
          <NavigationContext value={navigation}>
            <SheetContext value>{children}</SheetContext>
          </NavigationContext>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.card,
  },
  handle: { width: sizes.sheetHandle, backgroundColor: colors.outline },
}));
