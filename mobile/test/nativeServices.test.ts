import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { deleteItemAsync, setItemAsync } from 'expo-secure-store';
import { createNativeServices } from '../src/services/native/nativeServices';
import { persistSession } from '../src/store/sessionStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-secure-store');
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: () => ({ execSync: jest.fn() }) }));
jest.mock('expo-video', () => ({}));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://alcove.example.com/';
});

test('apiUrl has no trailing slash', () => {
  expect(createNativeServices().apiUrl).toBe('https://alcove.example.com');
});

test('a missing server address is named', () => {
  process.env.EXPO_PUBLIC_API_URL = '';
  expect(createNativeServices).toThrow('EXPO_PUBLIC_API_URL');
});

test('the session is kept in the secure store, under a key that it accepts', async () => {
  const { secureStore } = createNativeServices();
  const validKey = expect.stringMatching(/^[\w.-]+$/);

  await persistSession(secureStore, { token: 'secret' });
  await persistSession(secureStore, null);

  expect(setItemAsync).toHaveBeenCalledWith(validKey, '{"token":"secret"}');
  expect(deleteItemAsync).toHaveBeenCalledWith(validKey);
});

test('NetInfo polls no outside server', () => {
  createNativeServices();
  expect(jest.mocked(configureNetInfo).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
