// Stands in for the native side of each library. The app's own code is never mocked.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock.tsx').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(72),
  };
});

jest.mock('@react-native-community/netinfo', () => {
  const { networkChanged, phone } = require('./device');
  return {
    configure() {},
    refresh: async () => networkChanged.emit(),
    addEventListener(listener) {
      const report = () => listener({ isConnected: phone.online });
      report();
      return networkChanged.listen(report);
    },
  };
});
jest.mock('expo-secure-store', () => require('./nativeSecureStore').default);
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open() {} },
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '0.0.0', extra: { serverUrl: 'http://localhost' } } },
}));
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens() {},
}));
jest.mock('expo-print', () => ({
  printAsync: async (options) => require('./device').phone.printed.push(options),
}));
jest.mock('expo-location', () => require('./nativeLocation').default);
jest.mock('expo-document-picker', () => require('./nativeFiles').documentPicker);
jest.mock('expo-image-picker', () => require('./nativeFiles').imagePicker);
jest.mock('expo-image-manipulator', () => require('./nativeFiles').imageManipulator);
jest.mock('expo-sharing', () => require('./nativeFiles').sharing);
jest.mock('react-native-pdf', () => require('./nativeFiles').PdfView);
