import type { HeldInput } from '@wristwand/hid';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** In the order that hardware keys and a swipe to the left cycle through. */
export const MODES = ['air', 'touchpad', 'keys', 'keyboard'] as const;
export type Mode = (typeof MODES)[number];

/** What can cover the current mode. */
export type Panel = 'modeMenu' | 'media' | 'wearDrawer' | 'toolsDrawer';

export type ControlState = HeldInput & {
  /** The control screens are showing. The link can be up without them, while the user is in Devices or Settings. */
  active: boolean;
  mode: Mode;
  panel: Panel | null;
  /** Pause is latched. */
  paused: boolean;
  slides: boolean;
  dwellClick: boolean;
  hasGyroscope: boolean;
};

export type ControlStore = StoreApi<ControlState>;

export function createControlStore(): ControlStore {
  return createStore<ControlState>(() => ({
    active: false,
    mode: 'air',
    holdActive: false,
    buttonsDown: 0,
    pressedKeys: [],
    panel: null,
    paused: false,
    slides: false,
    dwellClick: false,
    hasGyroscope: true,
  }));
}
