export type BluetoothFailure = 'denied' | 'off' | 'unsupported' | 'notFound' | 'unreadable';
export type PairingCodeResult = { status: 'found'; code: string } | { status: BluetoothFailure };

export interface Bluetooth {
  /** Asks for permission, scans for an unpaired device and reads its pairing code. */
  readPairingCode(): Promise<PairingCodeResult>;
}
