import { Timer, type Clock } from '@wristwand/hid';

import type { WatchModule } from '@/modules/watch';
import type { Presence } from '@/platform/lifecycle/Lifecycle';
import type { SystemScreens } from '@/platform/lifecycle/SystemScreens';

/** News of the screen and of the activity comes in either order, so being hidden for less than this means nothing. */
export const LEAVING_MS = 700;
/** A waking watch lights its screen well before it has brought the activity back. */
export const WAKING_MS = 3000;
/** A user who goes home from a system screen never answers it. This is as long as a pairing can take. */
export const SYSTEM_SCREEN_MS = 120_000;

type Sources = { watch: WatchModule; clock: Clock; systemScreens: SystemScreens };

/** Tells leaving the app from the other things that hide it. It starts from `shown`. */
export function trackPresence({ watch, clock, systemScreens }: Sources, onChange: (presence: Presence) => void): void {
  const departure = new Timer(clock);
  let presence: Presence = 'shown';
  let visible = watch.isVisible();
  let runningGraceMs = 0;

  function settle(next: Presence): void {
    departure.clear();
    if (next === presence) return;
    presence = next;
    onChange(next);
  }

  function minimiseAfter(graceMs: number): void {
    if (departure.pending && graceMs === runningGraceMs) return;
    runningGraceMs = graceMs;
    departure.set(graceMs, () => settle('minimised'));
  }

  function review(): void {
    const { interactive, lit, locked } = watch.screen();
    // The lock screen's state lags behind the unlocking, so it counts only while it hides us.
    const screenInUse = interactive && lit && (visible || !locked);
    if (visible && screenInUse) settle('shown');
    else if (presence === 'minimised') return;
    else if (!screenInUse) settle('screenOff');
    else if (systemScreens.expected) {
      if (presence === 'screenOff') settle('shown');
      minimiseAfter(SYSTEM_SCREEN_MS);
    } else minimiseAfter(presence === 'screenOff' ? WAKING_MS : LEAVING_MS);
  }

  watch.addListener('visibilityChanged', (event) => {
    visible = event.visible;
    review();
  });
  watch.addListener('screenChanged', review);
  systemScreens.on('changed', review);
  review();
}
