/** The failures that the workbench and the browser tests can turn on in the phone's stand-ins. */
export const SWITCH_LABELS = {
  purchaseCancelled: 'Purchase is cancelled',
  storeUnreachable: 'Store is unreachable',
  photoPermissionDenied: 'Photo permission denied',
  microphonePermissionDenied: 'Microphone permission denied',
  bluetoothPermissionDenied: 'Bluetooth permission denied',
  bluetoothOff: 'Bluetooth is off',
};

export type SwitchName = keyof typeof SWITCH_LABELS;
