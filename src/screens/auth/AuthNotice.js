import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../context/ConnectivityContext';

/**
 * The line above a form's button: that the phone is offline, a rejection that belongs to no field
 * (such as a rate limit), or else `fallback`, which holds a Notice's props.
 */
export function AuthNotice({ form, offlineAdvice, fallback }) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <Notice tone="grey" icon={WifiOff} message={`You’re offline. ${offlineAdvice}`} />;
  }
  if (form.rejection?.message) return <Notice message={form.rejection.message} />;
  return fallback ? <Notice {...fallback} /> : null;
}
