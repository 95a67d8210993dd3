import { Linking } from 'react-native';

import { showErrorToast } from './toasts';

const openUrl = (url) =>
  Linking.openURL(url).catch(() => showErrorToast('No app on this phone can open that.'));

export const callPhone = (phone) => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`);

export const composeEmail = (email) => openUrl(`mailto:${email}`);
