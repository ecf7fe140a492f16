import { RATE, type Rate } from '@wristwand/hid';
import type { WearMode } from '@wristwand/input';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FormFactor } from '@/platform/hardware/Hardware';
import type { Mode } from '@/stores/control';

export type Host = {
  address: string;
  /** The host's own Bluetooth name, cut to 32 characters. */
  displayName: string;
  customName: string | null;
  /** ISO 8601, in UTC. */
  lastConnectedAt: string | null;
  lastMode: Mode;
};

export const TOGGLES = ['stabilize', 'diagonalKeys', 'reducedRate', 'stayConnectedMinimized'] as const;

export type Settings = Record<(typeof TOGGLES)[number], boolean> & { wearMode: WearMode };

/** All that the app stores. */
export type SavedState = { settings: Settings; hosts: Host[] };

export type SavedStore = StoreApi<SavedState>;

export function createSavedStore(formFactor: FormFactor): SavedStore {
  return createStore<SavedState>(() => ({
    hosts: [],
    settings: {
      // Wear OS has no public way to read which wrist the watch is on.
      wearMode: formFactor === 'phone' ? 'hand' : 'leftWrist',
      stabilize: false,
      diagonalKeys: false,
      reducedRate: false,
      stayConnectedMinimized: false,
    },
  }));
}

export function changeSettings(store: SavedStore, change: Partial<Settings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...change } }));
}

export function rateOf({ reducedRate }: Settings): Rate {
  return reducedRate ? RATE.reduced : RATE.full;
}
