import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

// Without this, NetInfo polls a third-party host to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

const ConnectivityContext = createContext(true);

export function ConnectivityProvider({ children }) {
  const [isOnline, setIsOnline] = useState(true);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        // isConnected is null until the first reading.
        const hasConnection = isConnected !== false;
        onlineManager.setOnline(hasConnection);
        setIsOnline(hasConnection);
      }),
    [],
  );

  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

export const useIsOnline = () => use(ConnectivityContext);
