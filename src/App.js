import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useCallback } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConnectivityProvider } from './context/ConnectivityContext';
import { DeviceServicesContext } from './context/DeviceServicesContext';
import { PreferencesProvider } from './context/PreferencesContext';
import { SessionProvider } from './context/SessionContext';
import { ThemeProvider } from './context/ThemeContext';
import { SessionGate } from './navigation/SessionGate';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/**
 * @param {object} props
 * @param {string} props.apiUrl
 * @param {typeof import('./device').deviceServices} props.deviceServices
 * @param {import('axios').AxiosAdapter} [props.apiAdapter] Replaces HTTP.
 * @param {typeof WebSocket} [props.socketClass] Replaces WebSocket.
 */
export default function App({ apiUrl, deviceServices, apiAdapter, socketClass = WebSocket }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const openSocket = useCallback(
    () => new socketClass(apiUrl.replace(/^http/, 'ws').replace(/\/?$/, '/events')),
    [apiUrl, socketClass],
  );
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={deviceServices}>
            <ConnectivityProvider>
              <PreferencesProvider>
                <ThemeProvider>
                  <SessionProvider apiUrl={apiUrl} apiAdapter={apiAdapter}>
                    <StatusBar style="light" />
                    <SessionGate openSocket={openSocket} />
                  </SessionProvider>
                </ThemeProvider>
              </PreferencesProvider>
            </ConnectivityProvider>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
