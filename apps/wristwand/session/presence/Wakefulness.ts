import { Timer } from '@wristwand/hid';

import type { Platform } from '@/platform/Platform';
import { isPointing } from '@/session/controls/runSensors';
import { onAnyChange } from '@/session/onAnyChange';
import type { Stores } from '@/stores';
import { isLinkInUse, isPairing } from '@/stores/connection';

const IDLE_MS = 10 * 60_000;

/** Keeps the device awake while it is in use: to the system, a moving arm isn't activity. */
export class Wakefulness {
  /** Whether the idle timeout had expired when the app was last shown, so that the system could turn the screen off. */
  isScreenTimeoutAllowed = false;
  private keeping: 'screen' | 'processor' | null = null;
  private lastInputAt = 0;
  private idle = false;
  private readonly timer: Timer;

  constructor(
    private readonly platform: Platform,
    private readonly stores: Stores,
  ) {
    this.timer = new Timer(platform.clock);
    onAnyChange(stores, platform.lifecycle, () => {
      this.noteInput();
      this.update();
    });
  }

  /** Runs for every report, so it only notes the time. The timer finds out when it fires that it was early. */
  noteInput(): void {
    this.lastInputAt = this.platform.clock.now();
    if (this.idle) this.update();
  }

  private needed(): Wakefulness['keeping'] {
    const presence = this.platform.lifecycle.presence();
    const { connection, control, saved } = this.stores;
    const link = connection.getState();
    if (presence === 'shown') return control.getState().active || isPairing(link) ? 'screen' : null;
    // The clock stands still while the processor sleeps, and only a link that is up to stay awaits no deadline.
    const settled = link.status === 'connected' && saved.getState().settings.stayConnectedMinimized;
    return isPointing(this.stores, presence) || (isLinkInUse(link) && !settled) ? 'processor' : null;
  }

  private readonly update = (): void => {
    const { clock, lifecycle } = this.platform;
    const untilIdle = this.lastInputAt + IDLE_MS - clock.now();
    this.idle = untilIdle < 1;
    if (lifecycle.presence() === 'shown') this.isScreenTimeoutAllowed = this.idle;
    const keeping = this.idle ? null : this.needed();
    if (!keeping) this.timer.clear();
    else if (!this.timer.pending) this.timer.set(untilIdle, this.update);

    if (keeping === this.keeping) return;
    this.keeping = keeping;
    lifecycle.keepScreenAwake(keeping === 'screen');
    lifecycle.keepProcessorAwake(keeping === 'processor');
  };
}
