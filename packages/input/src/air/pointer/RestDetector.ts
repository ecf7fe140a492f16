import { add, dot, gapBetween, lengthOf, ZERO, type Vector } from './vector';
import { VectorIntegral } from './VectorIntegral';

const BLOCK_SECONDS = 0.25;
const BLOCKS_OF_REST = 5;
/** In rad/s: above a gyroscope's own noise, and below the tremor of the steadiest hand. */
const MAX_NOISE = 0.008;
/** In rad/s. Every gyroscope has more noise than this, so a rate without any is a set value and not its bias. */
const MIN_NOISE = 1e-6;
/** How far a block's mean rate may lie from that of them all, in rad/s. Slow aiming speeds up and slows down. */
const MAX_UNEVENNESS = 0.002;
/** How far gravity may move from the first block to the last, in m/s². */
const MAX_TILTING = 0.05;
/** In rad/s. */
const MAX_BIAS = 0.05;
/** Two measurements of the same bias agree within this, in rad/s, */
const SAME_BIAS = 0.001;
/** and each second between them allows this much more. */
const BIAS_CREEP = 0.0002;

type Block = { rate: Vector; force: Vector };

/** Measures the gyroscope's bias while the device lies still, and tells that from slow, smooth aiming. */
export class RestDetector {
  private blocks: Block[] = [];
  private seconds = 0;
  private readonly rateIntegral = new VectorIntegral();
  private squareSum = 0;
  private readonly forceIntegral = new VectorIntegral();
  private bias = ZERO;
  private tolerance = MAX_BIAS;

  /** Returns the bias, a few times a second, while the device is at rest. */
  follow(rate: Vector, force: Vector, dt: number): Vector | null {
    this.seconds += dt;
    this.rateIntegral.addSample(rate, dt);
    this.squareSum += dot(rate, rate) * dt;
    this.forceIntegral.addSample(force, dt);
    if (this.seconds < BLOCK_SECONDS) return null;

    this.tolerance += BIAS_CREEP * this.seconds;
    this.closeBlock();
    const steady = this.steadyRate();
    return steady && this.acceptAsBias(steady) ? steady : null;
  }

  private closeBlock(): void {
    const rate = this.rateIntegral.takeMean(this.seconds);
    const variance = this.squareSum / this.seconds - dot(rate, rate);
    // Some drivers report exactly zero at rest.
    const quiet = this.squareSum === 0 || (variance > MIN_NOISE ** 2 && variance < MAX_NOISE ** 2);
    const block = { rate, force: this.forceIntegral.takeMean(this.seconds) };
    this.blocks = quiet ? [...this.blocks, block].slice(-BLOCKS_OF_REST) : [];
    this.seconds = this.squareSum = 0;
  }

  private steadyRate(): Vector | null {
    const { blocks } = this;
    const [first, last] = [blocks[0], blocks[BLOCKS_OF_REST - 1]];
    if (!first || !last || gapBetween(first.force, last.force) > MAX_TILTING) return null;
    const mean = blocks.reduce((sum, { rate }) => add(sum, rate, 1 / BLOCKS_OF_REST), ZERO);
    return blocks.every(({ rate }) => gapBetween(rate, mean) < MAX_UNEVENNESS) ? mean : null;
  }

  /** Bias only creeps, except that it drops to nothing when Android recalibrates the gyroscope. */
  private acceptAsBias(rate: Vector): boolean {
    const change = add(rate, this.bias, -1);
    if (lengthOf(change) < this.tolerance && lengthOf(rate) < MAX_BIAS) {
      // Followed no faster than it can creep, or a gentle start to a movement would lead it away.
      this.bias = add(this.bias, change, 1 - SAME_BIAS / this.tolerance);
    } else if (lengthOf(rate) < SAME_BIAS) {
      this.bias = rate;
    } else {
      return false;
    }
    this.tolerance = SAME_BIAS;
    return true;
  }
}
