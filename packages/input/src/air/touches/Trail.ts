import type { Counts } from '../types';

/** Enough to look back half a second at five times the usual sample rate. */
const CAPACITY = 256;

/** Where the arm points now, and where it has been lately. Times are in milliseconds. */
export class Trail {
  x = 0;
  y = 0;
  /** A ring of the movements, each with the place that it started from. */
  private readonly moves = Array.from({ length: CAPACITY }, () => ({ at: -Infinity, x: 0, y: 0 }));
  private newest = 0;
  private earliest = -Infinity;

  extend(step: Counts, now: number): void {
    this.newest = (this.newest + 1) % CAPACITY;
    const move = this.moves[this.newest]!;
    move.at = now;
    move.x = this.x;
    move.y = this.y;
    this.x += step.x;
    this.y += step.y;
  }

  placeAt(moment: number): Counts {
    let { x, y } = this;
    for (let age = 0; age < CAPACITY; age += 1) {
      const move = this.moves[(this.newest + CAPACITY - age) % CAPACITY]!;
      if (move.at <= moment || move.at <= this.earliest) break;
      ({ x, y } = move);
    }
    return { x, y };
  }

  /** As if the arm had kept still until then. */
  forgetUntil(moment: number): void {
    this.earliest = moment;
  }
}
