/** How far the rate must come back from a peak to have reversed, in rad/s. The dead zone takes care of less. */
const MIN_SWING = 0.1;
/** Half a cycle at 3 Hz, in seconds. Deliberate movement reverses more slowly. */
const MAX_SWING_SECONDS = 0.17;

/** Watches one axis for a rate that keeps reversing at the pace of tremor. */
export class TremorDetector {
  private peak = 0;
  private rising = true;
  private seconds = Infinity;
  private swings = 0;

  /**
   * Returns the number of consecutive quick reversals of `rate`. `speed` is the arm's rate without its tremor:
   * fast movement is never smooth, so a reversal has to exceed that too.
   */
  countReversals(rate: number, speed: number, dt: number): number {
    this.seconds += dt;
    if (this.seconds > MAX_SWING_SECONDS) this.swings = 0;
    const retreat = this.rising ? this.peak - rate : rate - this.peak;
    if (retreat < 0) {
      this.peak = rate;
    } else if (retreat > MIN_SWING + speed) {
      this.peak = rate;
      this.rising = !this.rising;
      this.seconds = 0;
      this.swings += 1;
    }
    return this.swings;
  }

  resetCount(): void {
    this.swings = 0;
  }
}
