import type { FormFactor } from '@/platform/hardware/Hardware';
import { createSession, type Session } from '@/session/createSession';
import type { Mode } from '@/stores/control';
import { changeSettings, type Settings } from '@/stores/saved';

import { ManualClock } from './ManualClock';
import { createStandInPlatform, type StandInPlatform } from './platform';
import type { NearbyHost } from './StandInHid';

export const LAPTOP = '02:00:00:00:00:01';
export const TV = '02:00:00:00:00:02';

export type SessionRig = { session: Session; platform: StandInPlatform; clock: ManualClock };

type RigOptions = { settings?: Partial<Settings>; mode?: Mode; formFactor?: FormFactor; clock?: ManualClock };

export function twoHosts(): [NearbyHost, NearbyHost] {
  return [
    { address: LAPTOP, name: 'Laptop', kind: 'computer', bonded: true, behaviour: 'accepts' },
    { address: TV, name: 'TV', kind: 'tv', bonded: true, behaviour: 'accepts' },
  ];
}

/** Settles once the saved data is in and the gate has its first answer. */
export function whenReady({ stores: { bluetooth } }: Session): Promise<void> {
  return new Promise((resolve) => {
    const settleIfChecked = (): void => {
      if (bluetooth.getState().gate === 'checking') return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = bluetooth.subscribe(settleIfChecked);
    settleIfChecked();
  });
}

/** The whole app but for its screens, connected to the laptop with no time passed on the clock. */
export async function startConnectedSession(options: RigOptions = {}): Promise<SessionRig> {
  const { settings = {}, mode = 'air', formFactor, clock = new ManualClock() } = options;
  const platform = createStandInPlatform({ clock, formFactor, hosts: twoHosts() });
  const session = createSession(platform);
  await whenReady(session);
  changeSettings(session.stores.saved, settings);
  platform.hid.connectFrom(LAPTOP);
  session.link.connect(LAPTOP);
  clock.advance(0);
  session.controls.setMode(mode);
  return { session, platform, clock };
}
