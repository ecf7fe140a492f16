import type { MotionSample } from '../../motion';
import { Remainder } from '../../Remainder';
import type { AirSettings, Counts } from '../types';
import { COUNTS_PER_RADIAN, toFormulaAxes, turnOf } from './formulas';
import { Fusion } from './Fusion';
import { Leveller } from './Leveller';
import { SampleTimes } from './SampleTimes';
import { Stabiliser } from './Stabiliser';
import { TremorDamper } from './TremorDamper';

/** In rad/s: beyond a gyroscope with all three axes at the end of their range. */
const MAX_RATE = 70;

export type Step = Counts & { seconds: number };

/** Runs each sample through the stages that turn it into pointer movement. */
export class Pointer {
  private times = new SampleTimes();
  private readonly fusion = new Fusion();
  private leveller = new Leveller();
  private steadying: { stabiliser: Stabiliser; damper: TremorDamper } | null = null;
  private readonly x = new Remainder();
  private readonly y = new Remainder();

  /** Forgets everything but the gyroscope's bias. */
  restart(): void {
    this.times = new SampleTimes();
    this.fusion.restart();
    this.leveller = new Leveller();
    this.steadying = null;
    this.clearRemainders();
  }

  /** Null for a sample that is broken, or tells nothing new. */
  step(sample: MotionSample, { wearMode, rotation, stabilise }: AirSettings): Step | null {
    const { t, gx, gy, gz } = sample;
    const readable = gx * gx + gy * gy + gz * gz < MAX_RATE * MAX_RATE;
    const seconds = readable ? this.times.durationOf(t) : 0;
    if (seconds === 0) return null;

    let gyro = toFormulaAxes(this.fusion.follow(sample, seconds), rotation);
    const { up, rested } = this.fusion;
    if (up) gyro = this.leveller.apply(gyro, toFormulaAxes(up, rotation), wearMode);
    let turn = turnOf(gyro, wearMode);

    if (stabilise) {
      const { stabiliser, damper } = (this.steadying ??= { stabiliser: new Stabiliser(), damper: new TremorDamper() });
      turn = damper.apply(stabiliser.apply(turn), turn, seconds);
    } else {
      this.steadying = null;
    }

    // At rest the remainders hold only noise, which would add up to a count now and then.
    if (rested) this.clearRemainders();
    const gain = COUNTS_PER_RADIAN * seconds;
    return { x: this.x.take(turn.x * gain), y: this.y.take(turn.y * gain), seconds };
  }

  private clearRemainders(): void {
    this.x.clear();
    this.y.clear();
  }
}
