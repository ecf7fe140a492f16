/** Mouse reports, and gyroscope samples, a second. */
export const RATE = { full: 100, reduced: 50 } as const;
export type Rate = (typeof RATE)[keyof typeof RATE];

const WINDOW_MS = 1000;
/** How many reports may run ahead of an even pace, so that a jittery sample still leaves in its own tick. */
const HEADROOM = 2;

/**
 * Says when the next mouse report may go. The sliding second is the hard cap. The even pace keeps a fast
 * source from spending the second's reports early and freezing the pointer for the rest of it.
 */
export class RateLimit {
  rate: Rate = RATE.full;
  private readonly sentAt = new Float64Array(RATE.full).fill(-Infinity);
  private next = 0;
  private evenPaceAt = -Infinity;

  get intervalMs(): number {
    return WINDOW_MS / this.rate;
  }

  /** With `keepSpare`, the cap must have room for one more report straight after this one. */
  freeAt(keepSpare: boolean): number {
    const slots = keepSpare ? this.rate - 1 : this.rate;
    const oldest = this.sentAt[(this.next + RATE.full - slots) % RATE.full] ?? -Infinity;
    return Math.max(oldest + WINDOW_MS, this.evenPaceAt - HEADROOM * this.intervalMs);
  }

  spend(now: number): void {
    this.sentAt[this.next] = now;
    this.next = (this.next + 1) % RATE.full;
    this.evenPaceAt = Math.max(this.evenPaceAt, now) + this.intervalMs;
  }
}
