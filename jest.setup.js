import { configure } from '@testing-library/react-native';

// With a cold transform cache, the first render of a file compiles React Native's lazy imports.
configure({ asyncUtilTimeout: 15_000 });

// React captures a stack for every element that it creates, and Jest's depth of 100 makes that slow.
Error.stackTraceLimit = 15;

jest.mock('@gorhom/bottom-sheet', () => require('./dev/jestMocks/bottomSheet'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// FlashList renders no row until a native layout pass has measured it.
jest.mock('@shopify/flash-list', () => require('./dev/jestMocks/flashList'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-drawer-layout', () => require('./dev/jestMocks/drawerLayout'));

// No test draws or drags, and these two libraries are slow to load and to render.
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: require('react-native').View,
}));
jest.mock('react-native-svg', () => require('./dev/jestMocks/svg'));
