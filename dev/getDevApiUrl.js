import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000;

/** The dev API runs on the host that serves the bundle; in a browser, `?api=<url>` overrides it. */
export function getDevApiUrl() {
  if (Platform.OS === 'web') {
    const { hostname, search } = window.location;
    return new URLSearchParams(search).get('api') ?? `http://${hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}
