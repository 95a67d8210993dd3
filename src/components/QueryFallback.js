import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../context/ConnectivityContext';
import { StateMessage } from './StateMessage';

/** What a query without data shows: that it is offline, its error, or `skeleton`. */
export function QueryFallback({ query, skeleton, isCompact }) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <StateMessage
        icon={WifiOff}
        title="Not available offline"
        message="This has not been loaded on this phone yet. It will appear when you reconnect."
        isCompact={isCompact}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <StateMessage
        icon={CloudOff}
        title="This could not be loaded"
        message={query.error.message}
        action={{ label: 'Retry', onPress: () => query.refetch() }}
        isCompact={isCompact}
      />
    );
  }
  return skeleton;
}
