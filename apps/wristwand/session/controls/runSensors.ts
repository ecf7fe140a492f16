import type { Rate } from '@wristwand/hid';
import type { AirMouse } from '@wristwand/input';

import type { Unsubscribe } from '@/platform/events';
import type { Presence } from '@/platform/lifecycle/Lifecycle';
import type { Platform } from '@/platform/Platform';
import { onAnyChange } from '@/session/onAnyChange';
import type { Stores } from '@/stores';
import { rateOf } from '@/stores/saved';

export function isPointing({ connection, control, saved }: Stores, presence: Presence): boolean {
  const { active, mode, paused, panel, hasGyroscope } = control.getState();
  const inAirMouse = active && mode === 'air' && hasGyroscope && !paused && panel !== 'media';
  const attended = presence === 'shown' || saved.getState().settings.stayConnectedMinimized;
  return inAirMouse && attended && connection.getState().status === 'connected';
}

/** Feeds the air mouse. The sensors run only while their samples can move a pointer. */
export async function runSensors({ motion, lifecycle }: Platform, stores: Stores, air: AirMouse): Promise<void> {
  let running: { rate: Rate; stop: Unsubscribe } | undefined;

  onAnyChange(stores, lifecycle, () => {
    const rate = isPointing(stores, lifecycle.presence()) ? rateOf(stores.saved.getState().settings) : undefined;
    if (rate === running?.rate) return;
    running?.stop();
    air.restart();
    running = rate && { rate, stop: motion.start(rate, (sample) => air.sample(sample)) };
  });

  stores.control.setState({ hasGyroscope: await motion.hasGyroscope() });
}
