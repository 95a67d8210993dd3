import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { sizes } from '../constants/theme';
import { ToastBar } from './ToastBar';

function createToastRenderer(icon) {
  return function renderToast({ isVisible, text1, props }) {
    return isVisible && <ToastBar icon={icon} message={text1} action={props?.action} />;
  };
}

const TOAST_RENDERERS = {
  success: createToastRenderer(CircleCheck),
  error: createToastRenderer(CircleAlert),
};

/** Rendered last, so toasts are above sheets. They clear the keyboard and the primary button. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomOffset = Math.max(keyboardHeight, insets.bottom) + sizes.floatingClearance;

  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
    />
  );
}
