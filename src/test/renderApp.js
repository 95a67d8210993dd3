import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi';
import { FAKE_LOGINS } from '../../dev/fakeApi/resources/auth';
import App from '../App';
import { openModule, submitSignIn } from './actions';
import { createDeviceServices, resetDevice } from './device';
import { listContractViolations } from './openApiContract';

const contractViolations = [];

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
  return AsyncStorage.clear();
});

// Every request that a test makes, and its reply, must agree with server/openapi.json.
afterEach(() => expect(contractViolations.splice(0)).toEqual([]));

/** Renders the whole app, signed out, on the fake API. */
export async function renderSignedOutApp({ isEmpty, prepareApi } = {}) {
  const onReply = (...exchange) => contractViolations.push(...listContractViolations(...exchange));
  const fakeApi = createFakeApi({ isEmpty, onReply });
  const deviceServices = createDeviceServices();
  prepareApi?.(fakeApi);
  render(
    <App
      apiUrl="https://api.example.com"
      apiAdapter={fakeApi.adapter}
      socketClass={fakeApi.socketClass}
      deviceServices={deviceServices}
    />,
  );
  await screen.findByLabelText('Email');
  const listRequests = (method, url) =>
    fakeApi.requests.filter((request) => request.method === method && request.url === url);
  return { ...fakeApi, deviceServices, listRequests };
}

/**
 * Renders the app and signs in.
 *
 * @param {object} [options]
 * @param {string} [options.module] The title of the module to open.
 * @param {boolean} [options.isEmpty]
 * @param {(fakeApi: object) => void} [options.prepareApi] Changes tables or switches beforehand.
 */
export async function renderApp({ module, ...options } = {}) {
  const app = await renderSignedOutApp(options);
  await submitSignIn(FAKE_LOGINS.admin);
  await screen.findByLabelText('Open menu');
  if (module) await openModule(module);
  return app;
}
