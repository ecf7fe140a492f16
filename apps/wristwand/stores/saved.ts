import { RATE, type Rate } from '@wristwand/hid';
import { WEAR_MODES } from '@wristwand/input';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FormFactor } from '@/platform/hardware/Hardware';
import { MODES } from '@/stores/control';
import { nameProblem } from '@/utils/hostNames';

const nameSchema = v.pipe(
  v.string(),
  v.check((name) => nameProblem(name) === null),
);

export const hostSchema = v.object({
  address: v.pipe(v.string(), v.mac48()),
  displayName: nameSchema,
  customName: v.fallback(v.nullable(nameSchema), null),
  lastConnectedAt: v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null),
  lastMode: v.fallback(v.picklist(MODES), 'air'),
});

const toggleSchema = v.fallback(v.boolean(), false);

/** The wear mode's default depends on the device, so it is left to `settingsFrom`. */
const settingsSchema = v.object({
  wearMode: v.fallback(v.nullable(v.picklist(WEAR_MODES)), null),
  stabilize: toggleSchema,
  diagonalKeys: toggleSchema,
  reducedRate: toggleSchema,
  stayConnectedMinimized: toggleSchema,
});

export type Host = v.InferOutput<typeof hostSchema>;
export type Toggle = Exclude<keyof v.InferOutput<typeof settingsSchema>, 'wearMode'>;
export type Settings = Record<Toggle, boolean> & { wearMode: (typeof WEAR_MODES)[number] };

/** All that the app stores. */
export type SavedState = { settings: Settings; hosts: Host[] };

export type SavedStore = StoreApi<SavedState>;

/** Each setting that is missing or invalid takes its default. */
export function settingsFrom(stored: object, formFactor: FormFactor): Settings {
  const settings = v.parse(settingsSchema, stored);
  // Wear OS has no public way to read which wrist the watch is on.
  return { ...settings, wearMode: settings.wearMode ?? (formFactor === 'phone' ? 'hand' : 'leftWrist') };
}

export function createSavedStore(formFactor: FormFactor): SavedStore {
  return createStore<SavedState>(() => ({ settings: settingsFrom({}, formFactor), hosts: [] }));
}

export function changeSettings(store: SavedStore, change: Partial<Settings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...change } }));
}

export function rateOf({ reducedRate }: Settings): Rate {
  return reducedRate ? RATE.reduced : RATE.full;
}
