import { registerRootComponent } from 'expo';

import App from './src/App';
import { deviceServices } from './src/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is ${apiUrl || 'not set'}.`);
}

registerRootComponent(() => <App apiUrl={apiUrl} deviceServices={deviceServices} />);
