import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../src/App';
import { deviceServices } from '../src/device';
import { getDevApiUrl } from './getDevApiUrl';
import { browserStandIns } from './standIns';

const appProps = {
  apiUrl: getDevApiUrl(),
  deviceServices: Platform.OS === 'web' ? browserStandIns : deviceServices,
};

registerRootComponent(() => <App {...appProps} />);
