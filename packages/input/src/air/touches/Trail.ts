import type { Counts } from '../types';

/** Enough for the aim to be found at four times the usual sample rate. */
const CAPACITY = 256;

/** Where the arm has been pointing lately. Times are in milliseconds. */
export class Trail {
  x = 0;
  y = 0;
  /** A ring of the movements, each with the place that it started from. */
  private readonly moves = Array.from({ length: CAPACITY }, () => ({ at: -Infinity, x: 0, y: 0 }));
  private newest = 0;

  extend(dx: number, dy: number, now: number): void {
    this.newest = (this.newest + 1) % CAPACITY;
    const move = this.moves[this.newest]!;
    move.at = now;
    move.x = this.x;
    move.y = this.y;
    this.x += dx;
    this.y += dy;
  }

  placeAt(moment: number): Counts {
    let { x, y } = this;
    for (let age = 0; age < CAPACITY; age++) {
      const move = this.moves[(this.newest + CAPACITY - age) % CAPACITY]!;
      if (move.at <= moment) break;
      ({ x, y } = move);
    }
    return { x, y };
  }

  /** As if the arm had always pointed where it does now. */
  forget(): void {
    this.moves[this.newest]!.at = -Infinity;
  }
}
