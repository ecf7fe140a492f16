import type { HidDevice } from '@/platform/hid/HidDevice';

const nothing = (): void => {};

/** What a build without the native module can do, which is to say so. */
export const unsupportedHidDevice: HidDevice = {
  on: () => nothing,
  isSupported: async () => false,
  register: async () => false,
  isRadioOn: () => false,
  requestRadioOn: nothing,
  openBluetoothSettings: nothing,
  localName: () => null,
  bondedHosts: () => [],
  startAdvertising: async () => false,
  stopAdvertising: nothing,
  answerPairing: () => false,
  forget: async () => false,
  connect: () => false,
  disconnect: nothing,
  dismiss: nothing,
  sendReport: () => false,
};
