import { add, gapBetween, lengthOf, getMidpoint, scale, ZERO, type Vector } from './vector';

/** Converts a change of acceleration across two blocks, as from a footstep, to activity: rad/s per m/s². */
const ACTIVITY_PER_FORCE_CHANGE = 0.8;
const PEAK_DECAY_SECONDS = 2;

/** Averages a signal over blocks of about 0.1 s, then weights three blocks 1:2:1. The response is zero at 5 and 10 Hz. */
class BlockLowPass {
  private sum = ZERO;
  private previous: { blockMean: Vector; pairMean: Vector } | null = null;

  addSample(value: Vector, dt: number): void {
    this.sum = add(this.sum, value, dt);
  }

  endBlock(seconds: number): Vector {
    const blockMean = scale(this.sum, 1 / seconds);
    const previous = this.previous ?? { blockMean, pairMean: blockMean };
    const pairMean = getMidpoint(previous.blockMean, blockMean);
    this.sum = ZERO;
    this.previous = { blockMean, pairMean };
    return getMidpoint(previous.pairMean, pairMean);
  }
}

/** Measures how much the arm is moving, which limits how far the accelerometer can be trusted to show gravity. */
export class ActivityMeter {
  /** The recent peak of deliberate movement and walking, in rad/s. Tremor is filtered out, since it averages to zero. */
  activity = 0;
  /** The recent peak angular rate, tremor included, in rad/s. */
  peakRate = 0;
  private rateFilter = new BlockLowPass();
  private forceFilter = new BlockLowPass();
  private latestRate = ZERO;
  private recentForces: readonly [Vector, Vector] | null = null;

  addSample(rate: Vector, force: Vector, dt: number): void {
    this.latestRate = rate;
    this.rateFilter.addSample(rate, dt);
    this.forceFilter.addSample(force, dt);
  }

  endBlock(seconds: number): void {
    const rate = this.rateFilter.endBlock(seconds);
    const force = this.forceFilter.endBlock(seconds);
    const [olderForce, previousForce] = this.recentForces ?? [force, force];
    this.recentForces = [previousForce, force];
    // Two blocks are about one tremor cycle, so the difference cancels what the filter left.
    const forceChange = gapBetween(force, olderForce);
    const decay = 1 - seconds / PEAK_DECAY_SECONDS;
    this.activity = Math.max(this.activity * decay, lengthOf(rate), ACTIVITY_PER_FORCE_CHANGE * forceChange);
    this.peakRate = Math.max(this.peakRate * decay, lengthOf(this.latestRate));
  }

  /** Discards the partial block and the filters' history, and keeps the peaks. */
  resetFilters(): void {
    this.rateFilter = new BlockLowPass();
    this.forceFilter = new BlockLowPass();
    this.recentForces = null;
  }
}
