import type { Turn } from '../types';

const ALPHA = 0.35;
/** In rad/s. */
const DEAD_ZONE = 0.05;

/** An exponential moving average of each axis, then a dead zone. */
export class Stabiliser {
  private x = 0;
  private y = 0;

  apply(turn: Turn): Turn {
    const x = (this.x += ALPHA * (turn.x - this.x));
    const y = (this.y += ALPHA * (turn.y - this.y));
    return { x: Math.abs(x) < DEAD_ZONE ? 0 : x, y: Math.abs(y) < DEAD_ZONE ? 0 : y };
  }
}
