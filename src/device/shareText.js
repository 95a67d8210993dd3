import { Share } from 'react-native';

/** Opens the share sheet with `text`. */
export async function shareText(text) {
  await Share.share({ message: text });
}
