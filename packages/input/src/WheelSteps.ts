import { Remainder } from './Remainder';

const DP_PER_STEP = 20;

/** Turns a vertical drag into wheel steps. The content follows the finger: dragging down scrolls up. */
export class WheelSteps {
  private readonly remainder = new Remainder();

  take(dy: number): number {
    return this.remainder.take(dy / DP_PER_STEP);
  }

  clear(): void {
    this.remainder.clear();
  }
}
