import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { nativeBluetooth } from '../src/services/native/nativeBluetooth';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

function createDevice() {
  return {
    connect: jest.fn(),
    discoverAllServicesAndCharacteristics: jest.fn(),
    readCharacteristicForService: jest.fn().mockResolvedValue({ value: btoa('ACEF3479') }),
    cancelConnection: jest.fn().mockResolvedValue(undefined),
  };
}

function mockManager(states: string[], device?: object) {
  const manager = {
    onStateChange(listener) {
      void Promise.resolve().then(() => states.forEach((state) => listener(state)));
      return { remove: jest.fn() };
    },
    startDeviceScan: async (_uuids, _options, listener) => device && listener(null, device),
    stopDeviceScan: jest.fn(),
  };
  jest.mocked(BleManager).mockImplementation(() => manager);
  return manager;
}

beforeEach(() => jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({}));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('reads the code once the adapter has started', async () => {
  mockManager(['Unknown', 'PoweredOn'], createDevice());
  expect(await nativeBluetooth.readPairingCode()).toEqual({ status: 'found', code: 'ACEF3479' });
});

test.each([
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
])('reports adapter state %s as %s', async (state, status) => {
  mockManager(['Unknown', state]);
  expect(await nativeBluetooth.readPairingCode()).toEqual({ status });
});

test('stops scanning when no device answers', async () => {
  jest.useFakeTimers();
  const manager = mockManager(['PoweredOn']);

  const result = nativeBluetooth.readPairingCode();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'notFound' });
  expect(manager.stopDeviceScan).toHaveBeenCalled();
});

test('disconnects after a failed read', async () => {
  const device = createDevice();
  device.readCharacteristicForService.mockRejectedValue(new Error('read failed'));
  mockManager(['PoweredOn'], device);

  expect(await nativeBluetooth.readPairingCode()).toEqual({ status: 'unreadable' });
  expect(device.cancelConnection).toHaveBeenCalled();
});

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('on Android API %i it requires %j', async (apiLevel, permissions) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const request = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [permissions[0]]: 'never_ask_again' });

  expect(await nativeBluetooth.readPairingCode()).toEqual({ status: 'denied' });
  expect(request).toHaveBeenCalledWith(permissions);
});
