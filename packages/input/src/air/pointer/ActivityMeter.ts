import { gapBetween, getMidpoint, lengthOf, type Vector } from './vector';
import { VectorIntegral } from './VectorIntegral';

/** Converts a change of acceleration across two blocks, as from a footstep, to activity: rad/s per m/s². */
const ACTIVITY_PER_FORCE_CHANGE = 0.8;
const PEAK_DECAY_SECONDS = 2;

/** Weights three consecutive block means 1:2:1. With blocks of 0.1 s, the response is zero at 5 and 10 Hz. */
class BlockLowPass {
  private previous: { blockMean: Vector; pairMean: Vector } | null = null;

  filterBlock(blockMean: Vector): Vector {
    const previous = this.previous ?? { blockMean, pairMean: blockMean };
    const pairMean = getMidpoint(previous.blockMean, blockMean);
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
  private readonly rateIntegral = new VectorIntegral();
  private readonly forceIntegral = new VectorIntegral();
  private rateFilter = new BlockLowPass();
  private forceFilter = new BlockLowPass();
  private recentForces: readonly [Vector, Vector] | null = null;

  addSample(rate: Vector, force: Vector, dt: number): void {
    this.rateIntegral.addSample(rate, dt);
    this.forceIntegral.addSample(force, dt);
  }

  endBlock(latestRate: Vector, seconds: number): void {
    const rate = this.rateFilter.filterBlock(this.rateIntegral.takeMean(seconds));
    const force = this.forceFilter.filterBlock(this.forceIntegral.takeMean(seconds));
    const [olderForce, previousForce] = this.recentForces ?? [force, force];
    this.recentForces = [previousForce, force];
    // Two blocks are about one tremor cycle, so the difference cancels what the filter left.
    const forceChange = gapBetween(force, olderForce);
    const decay = 1 - seconds / PEAK_DECAY_SECONDS;
    this.activity = Math.max(this.activity * decay, lengthOf(rate), ACTIVITY_PER_FORCE_CHANGE * forceChange);
    this.peakRate = Math.max(this.peakRate * decay, lengthOf(latestRate));
  }

  /** Discards the partial block and the filters' history, and keeps the peaks. */
  resetFilters(): void {
    this.rateIntegral.resetSum();
    this.forceIntegral.resetSum();
    this.rateFilter = new BlockLowPass();
    this.forceFilter = new BlockLowPass();
    this.recentForces = null;
  }
}
