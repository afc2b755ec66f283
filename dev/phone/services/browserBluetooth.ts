import type { Bluetooth } from '@alcove/mobile/services/bluetooth';
import { isSwitchEnabled } from './switches';

const SCAN_TIMEOUT_MS = 3000;

/** The workbench's walls and the browser tests advertise a code by posting it to this window. */
type Advertisement = MessageEvent<{ advertisedCode?: string } | null>;

export const browserBluetooth: Bluetooth = {
  readPairingCode() {
    if (isSwitchEnabled('bluetoothPermissionDenied')) return Promise.resolve({ status: 'denied' });
    if (isSwitchEnabled('bluetoothOff')) return Promise.resolve({ status: 'off' });

    return new Promise((resolve) => {
      const handleMessage = ({ data }: Advertisement) => {
        if (data?.advertisedCode) resolve({ status: 'found', code: data.advertisedCode });
      };
      const signal = AbortSignal.timeout(SCAN_TIMEOUT_MS);
      signal.addEventListener('abort', () => resolve({ status: 'notFound' }));
      addEventListener('message', handleMessage, { signal });
    });
  },
};
