import { Timer } from '@wristwand/hid';

import type { Platform } from '@/platform/Platform';
import type { Controls } from '@/session/controls/Controls';
import type { Link } from '@/session/link/Link';
import type { Wakefulness } from '@/session/presence/Wakefulness';
import type { Stores } from '@/stores';
import { isPairing } from '@/stores/connection';

/** A watch turns its screen off whenever the arm drops, and that shouldn't cost the link. */
const SCREEN_OFF_GRACE_MS = 60_000;

/** Decides what becomes of the input and the link when the user leaves or the screen goes off. */
export function followPresence(
  { lifecycle, hardware, clock }: Platform,
  stores: Stores,
  link: Link,
  controls: Controls,
  wakefulness: Wakefulness,
): void {
  const grace = new Timer(clock);
  let wasShown = lifecycle.presence() === 'shown';

  // A failure stays, so that the user sees it on their return.
  const closeLink = (): void => {
    if (stores.connection.getState().status !== 'failed') link.disconnect();
  };

  // Pairing has its own timeout, and the user's arm is normally down while they operate the host.
  const handleScreenOffTimeout = (): void => {
    if (isPairing(stores.connection.getState())) grace.set(SCREEN_OFF_GRACE_MS, handleScreenOffTimeout);
    else closeLink();
  };

  lifecycle.on('presenceChanged', ({ presence }) => {
    const { active, mode, panel } = stores.control.getState();
    const userTurnedScreenOff = wasShown && presence === 'screenOff' && !wakefulness.isScreenTimeoutAllowed;
    const isPalmGesture = userTurnedScreenOff && hardware.formFactor !== 'phone';
    wasShown = presence === 'shown';
    grace.clear();
    if (presence === 'shown') return;

    controls.interrupt();
    if (isPalmGesture && active && mode === 'touchpad' && panel === null) {
      controls.setMode('air');
      lifecycle.wakeScreen();
    }

    if (stores.saved.getState().settings.stayConnectedMinimized) return;
    if (presence === 'minimised') closeLink();
    else grace.set(SCREEN_OFF_GRACE_MS, handleScreenOffTimeout);
  });
}
