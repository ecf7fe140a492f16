import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BondedHost } from '@/platform/hid/HidDevice';

/** What stands between the user and the device list. */
export type GateStatus = 'checking' | 'needsPermission' | 'radioOff' | 'unsupported' | 'busy' | 'open';

type BluetoothState = { gate: GateStatus; radioOn: boolean; bonded: BondedHost[] };

export type BluetoothStore = StoreApi<BluetoothState>;

export function createBluetoothStore(): BluetoothStore {
  return createStore<BluetoothState>(() => ({ gate: 'checking', radioOn: true, bonded: [] }));
}
