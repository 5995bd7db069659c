// The stand-ins for native modules that every test gets. jest-expo brings the rest, with an in-memory file system.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-linking', () => ({ createURL: (path) => `healthscorecoach://${path}`, getLinkingURL: () => null }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'Europe/Amsterdam' }],
}));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, text) => void secrets.set(key, text),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});
jest.mock('expo-notifications', () => require('./standIns/notifications.js'));
jest.mock('expo-document-picker', () => require('./standIns/documentPicker.js'));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => require('./standIns/notifications.js').phone.inExpoGo,
}));
