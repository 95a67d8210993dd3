import { Appearance } from 'react-native';

/**
 * Applies the Appearance setting to native UI, such as Android's date and option dialogs.
 *
 * @param {'system' | 'light' | 'dark'} appearance
 */
export function setAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
