import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../src/App';
import { deviceServices } from '../src/device';
import { createFakeApi } from './fakeApi';
import { SwitchPanel } from './fakeApi/SwitchPanel';
import { getDevApiUrl } from './getDevApiUrl';
import { browserStandIns } from './standIns';
import { keepCoveredScreens } from './standIns/keepCoveredScreens';

const platformServices = Platform.OS === 'web' ? browserStandIns : deviceServices;

function createAppOnDevApi() {
  return <App apiUrl={getDevApiUrl()} deviceServices={platformServices} />;
}

function createAppOnFakeApi() {
  const { adapter, socketClass, subscribeToConnectivity, setSwitches } = createFakeApi();
  return (
    <>
      <App
        apiUrl="https://fake.invalid"
        apiAdapter={adapter}
        socketClass={socketClass}
        deviceServices={{ ...platformServices, subscribeToConnectivity }}
      />
      <SwitchPanel setSwitches={setSwitches} />
    </>
  );
}

const app = process.env.EXPO_PUBLIC_FAKE_API ? createAppOnFakeApi() : createAppOnDevApi();

if (Platform.OS === 'web') keepCoveredScreens();

registerRootComponent(() => app);
