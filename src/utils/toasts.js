import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 10_000;

export function showSuccessToast(message) {
  Toast.show({ type: 'success', text1: message, visibilityTime: SUCCESS_DURATION_MS });
  // A phone without a haptic engine rejects.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}

/** @param {{ label: string, onPress: () => void }} [action] */
export function showErrorToast(message, action) {
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: ERROR_DURATION_MS,
    props: { action },
  });
}

/** Shows an ApiError, with Retry if the same request may succeed later. */
export function showRequestErrorToast(error, onRetry) {
  if (error.isSilent) return;
  showErrorToast(
    error.message,
    error.isRetryable ? { label: 'Retry', onPress: onRetry } : undefined,
  );
}

export const hideToast = () => Toast.hide();
