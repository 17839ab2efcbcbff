import AsyncStorage from '@react-native-async-storage/async-storage';
import '../src/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo/fetch', () => ({ fetch: require('./fakeApi/fakeFetch').fetchFromFakeApi }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', currencyCode: 'USD' }],
  getCalendars: () => [{ timeZone: 'America/New_York', uses24hourClock: false }],
}));

let consoleMessages = [];

beforeEach(async () => {
  await AsyncStorage.clear();
  consoleMessages = [];
  console.error = console.warn = (...parts) => consoleMessages.push(parts.join(' '));
});

// A warning from React or a library fails the test that caused it.
afterEach(() => expect(consoleMessages).toEqual([]));
