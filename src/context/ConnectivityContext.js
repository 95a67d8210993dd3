import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

import { useDeviceServices } from './DeviceServicesContext';

const ConnectivityContext = createContext(true);

export function ConnectivityProvider({ children }) {
  const { subscribeToConnectivity } = useDeviceServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(
    () =>
      subscribeToConnectivity((hasConnection) => {
        onlineManager.setOnline(hasConnection);
        setIsOnline(hasConnection);
      }),
    [subscribeToConnectivity],
  );

  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

export const useIsOnline = () => use(ConnectivityContext);
