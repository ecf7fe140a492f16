import type { BondedDevice, HidDeviceModuleEvents, HidDeviceModuleFunctions } from '@/modules/hid-device';
import { createHidDevice } from '@/platform/hid/createHidDevice';
import { SystemScreens } from '@/platform/lifecycle/SystemScreens';

import { ManualClock } from '../../../../../test/standIns/ManualClock';
import { createNativeEvents } from './nativeEvents';
import { createWatchModule } from './watchModule';

export const LAPTOP = '00:00:5E:00:53:01';
export const TV = '00:00:5E:00:53:02';

const agreeing = () => jest.fn(() => true);

/** The real adapter, on a module that takes every order and says nothing until the test does. */
export function setUpHid() {
  const functions = {
    hasRadio: agreeing(),
    isRadioOn: agreeing(),
    localName: () => 'My watch',
    bondedDevices: jest.fn((): BondedDevice[] => [{ address: LAPTOP, name: 'Laptop', deviceClass: 0x010c }]),
    confirmPairing: jest.fn(() => false),
    removeBond: agreeing(),
    openProfile: agreeing(),
    registerApp: agreeing(),
    unregisterApp: jest.fn(() => false),
    connect: agreeing(),
    disconnect: agreeing(),
    sendReport: agreeing(),
  } satisfies HidDeviceModuleFunctions;

  const sources = {
    native: { ...functions, ...createNativeEvents<HidDeviceModuleEvents>() },
    watch: createWatchModule(),
    clock: new ManualClock(),
    systemScreens: new SystemScreens(),
    hasPermission: jest.fn(async () => true),
  };
  return { ...sources, hid: createHidDevice(sources) };
}
