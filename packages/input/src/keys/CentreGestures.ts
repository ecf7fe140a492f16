import { Timer, type Clock } from '@wristwand/hid';

import { directionOf, distanceBetween, TAP_MAX_MS, TAP_SLOP_DP, type Finger, type TouchSink } from '../touch';

/** From the first tap's lift to the second's landing. */
const DOUBLE_TAP_MS = 300;
export const LONG_PRESS_MS = 800;
const SWIPE_DP = 24;

export const SWIPE_KEYS = { up: 'escape', left: 'backspace', down: 'space', right: 'tab' } as const;

export type CentreKey = (typeof SWIPE_KEYS)[keyof typeof SWIPE_KEYS] | 'enter';

export type CentreEvent = { type: 'key'; key: CentreKey } | { type: 'pressing'; active: boolean } | { type: 'longPressed' };

type Touch = { state: 'pressing' | 'swiping'; start: Finger; downAt: number; followsTap: boolean };

/** Follows one finger that landed in the centre: a double-tap, a long press or a swipe. */
export class CentreGestures implements TouchSink {
  private touch: Touch | null = null;
  private tappedAt = -Infinity;
  private readonly timer: Timer;

  constructor(
    private readonly clock: Clock,
    private readonly onEvent: (event: CentreEvent) => void,
  ) {
    this.timer = new Timer(clock);
  }

  down(finger: Finger): void {
    // Two fingers in the centre are a brush of the hand, and neither counts.
    if (this.touch) return this.cancel();
    const now = this.clock.now();
    this.touch = { state: 'pressing', start: finger, downAt: now, followsTap: now - this.tappedAt <= DOUBLE_TAP_MS };
    this.timer.set(LONG_PRESS_MS, () => {
      this.cancel();
      this.onEvent({ type: 'longPressed' });
    });
    this.onEvent({ type: 'pressing', active: true });
  }

  move(finger: Finger): void {
    const start = this.touch?.start;
    if (start?.id === finger.id && distanceBetween(start, finger) >= TAP_SLOP_DP) this.endPress();
  }

  up(finger: Finger): void {
    if (this.touch?.start.id !== finger.id) return;
    this.move(finger);
    const { state, start, downAt, followsTap } = this.touch;
    this.cancel();
    const now = this.clock.now();
    if (distanceBetween(start, finger) >= SWIPE_DP) {
      this.onEvent({ type: 'key', key: SWIPE_KEYS[directionOf(start, finger)] });
    } else if (state === 'pressing' && now - downAt < TAP_MAX_MS) {
      if (followsTap) this.onEvent({ type: 'key', key: 'enter' });
      else this.tappedAt = now;
    }
  }

  cancel(): void {
    this.endPress();
    this.touch = null;
    this.tappedAt = -Infinity;
  }

  private endPress(): void {
    if (this.touch?.state !== 'pressing') return;
    this.touch.state = 'swiping';
    this.timer.clear();
    this.onEvent({ type: 'pressing', active: false });
  }
}
