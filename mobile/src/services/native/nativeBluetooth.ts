import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State, type Device } from 'react-native-ble-plx';
import type { Bluetooth, BluetoothFailure, PairingCodeResult } from '../bluetooth';

const PAIRING_SERVICE_UUID = 'a1c00001-6f3b-4d52-9a77-3e5c8b2d41f0';
const PAIRING_CODE_UUID = 'a1c00002-6f3b-4d52-9a77-3e5c8b2d41f0';
const SCAN_TIMEOUT_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;
const ANDROID_12_API_LEVEL = 31;

const STATE_FAILURES: Partial<Record<State, BluetoothFailure>> = {
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

async function requestPermissions(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION],
  );
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

/** iOS reports `Unknown` until the adapter has started and the user has answered its prompt. */
function waitForKnownState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function scanForDevice(manager: BleManager): Promise<Device | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Device | null>((resolve, reject) => {
      timer = setTimeout(() => resolve(null), SCAN_TIMEOUT_MS);
      manager
        .startDeviceScan([PAIRING_SERVICE_UUID], null, (error, device) =>
          error ? reject(error) : resolve(device),
        )
        .catch(reject);
    });
  } finally {
    clearTimeout(timer);
    await manager.stopDeviceScan();
  }
}

async function readCodeFromNearbyDevice(manager: BleManager): Promise<PairingCodeResult> {
  const device = await scanForDevice(manager);
  if (!device) return { status: 'notFound' };
  await device.connect({ timeout: CONNECTION_TIMEOUT_MS });
  try {
    await device.discoverAllServicesAndCharacteristics();
    const { value } = await device.readCharacteristicForService(
      PAIRING_SERVICE_UUID,
      PAIRING_CODE_UUID,
    );
    return value ? { status: 'found', code: atob(value) } : { status: 'unreadable' };
  } finally {
    // This rejects when the device has already disconnected.
    await device.cancelConnection().catch(() => undefined);
  }
}

export const nativeBluetooth: Bluetooth = {
  async readPairingCode() {
    if (!(await requestPermissions())) return { status: 'denied' };
    // The manager is a singleton. It is not created at launch, because that shows the iOS prompt.
    const manager = new BleManager();
    const failure = STATE_FAILURES[await waitForKnownState(manager)];
    if (failure) return { status: failure };
    return readCodeFromNearbyDevice(manager).catch(() => ({ status: 'unreadable' }));
  },
};
