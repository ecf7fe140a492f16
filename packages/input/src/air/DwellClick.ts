import { BUTTON } from '@wristwand/hid';

import { countsBetween, sizeOf } from './counts';
import { COUNTS_PER_DEGREE } from './pointer/formulas';
import type { Step } from './pointer/Pointer';
import type { AirOptions, Counts } from './types';

const DWELL_MS = 1000;
/** The ring waits this long, so that it doesn't flicker while the pointer travels. */
const RING_AFTER_MS = 250;
/** A move this long is deliberate, and earns one click. */
const DELIBERATE = 1.5 * COUNTS_PER_DEGREE;
/** An arm held out sways about this far. */
const RESTING = 0.6 * COUNTS_PER_DEGREE;

/** Clicks when the pointer rests after a move. It counts the samples' time, so stalled sensors never pass for rest. */
export class DwellClick {
  /** Both are measured from where the pointer last rested. */
  private place: Counts = { x: 0, y: 0 };
  private spot: Counts = { x: 0, y: 0 };
  private restedMs = 0;
  private armed = false;
  private ringing = false;

  constructor(private readonly options: AirOptions) {}

  follow({ x, y, seconds }: Step): void {
    this.place = { x: this.place.x + x, y: this.place.y + y };
    const arming = !this.armed && sizeOf(this.place) > DELIBERATE;
    if (arming || countsBetween(this.spot, this.place) > RESTING) {
      this.armed ||= arming;
      this.startOver();
      return;
    }

    const { sender, onEvent } = this.options;
    this.restedMs += seconds * 1000;
    if (this.restedMs >= DWELL_MS) {
      // Every rest is a fresh start, so that slow drift never adds up to a deliberate move.
      const { armed } = this;
      this.disarm();
      if (!armed) return;
      sender.click(BUTTON.left);
      onEvent({ type: 'clicked' });
    } else if (this.armed && !this.ringing && this.restedMs >= RING_AFTER_MS) {
      this.ringing = true;
      onEvent({ type: 'dwelling', remainingMs: Math.round(DWELL_MS - this.restedMs) });
    }
  }

  /** No click comes before the next deliberate move. */
  disarm(): void {
    this.armed = false;
    this.place = { x: 0, y: 0 };
    this.startOver();
  }

  private startOver(): void {
    this.spot = this.place;
    this.restedMs = 0;
    if (!this.ringing) return;
    this.ringing = false;
    this.options.onEvent({ type: 'dwelling', remainingMs: null });
  }
}
