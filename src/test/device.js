/** Simulates the phone around the app. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';

import { subscribeToConnectivity } from '../device/connectivity';

const listeners = { connectivity: new Set(), appState: new Set() };

function addListener(kind, listener) {
  listeners[kind].add(listener);
  return () => listeners[kind].delete(listener);
}

export function resetDevice() {
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => ({ remove: addListener('appState', listener) });
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: true });
    return addListener('connectivity', listener);
  });
}

export const setConnectivity = (isConnected) =>
  act(async () => listeners.connectivity.forEach((listener) => listener({ isConnected })));

export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => listeners.appState.forEach((listener) => listener(appState)));
}

/** The open date picker is the element with the test id "date-picker"; fire `confirm` on it. */
export const createDeviceServices = () => ({
  DatePicker: (props) => <TextInput testID="date-picker" {...props} value="" />,
  SheetTextInput: TextInput,
  deleteExportedFiles: jest.fn(),
  pickCsvFile: jest.fn(),
  setAppearance: jest.fn(),
  shareCsvFile: jest.fn(),
  shareText: jest.fn(),
  subscribeToConnectivity,
});

export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Moves the wall clock without running timers, as time in the background does. */
export const suspendTimersFor = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);

export async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
