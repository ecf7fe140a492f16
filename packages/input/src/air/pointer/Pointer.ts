import type { Rate } from '@wristwand/hid';

import type { MotionSample } from '../../motion';
import { Remainder } from '../../Remainder';
import type { AirSettings, Counts } from '../types';
import { FlickDetector } from './FlickDetector';
import { COUNTS_PER_RADIAN, toFormulaAxes, turnOf } from './formulas';
import { Fusion } from './Fusion';
import { Leveller } from './Leveller';
import { forceOf, gyroOf } from './readings';
import { RestDetector } from './RestDetector';
import { SampleTimes } from './SampleTimes';
import { Stabiliser } from './Stabiliser';
import { TremorDamper } from './TremorDamper';
import { ZERO } from './vector';

export type Step = Counts & { seconds: number };

/** Runs each sample through the stages that turn it into pointer movement. */
export class Pointer {
  private times = new SampleTimes();
  private readonly rest = new RestDetector();
  private readonly fusion = new Fusion();
  private leveller = new Leveller();
  private flickDetector = new FlickDetector();
  private steadying: { stabiliser: Stabiliser; damper: TremorDamper } | null = null;
  private readonly x = new Remainder();
  private readonly y = new Remainder();

  /** Forgets everything but the gyroscope's bias. */
  restart(): void {
    this.times = new SampleTimes();
    this.fusion.restart();
    this.leveller = new Leveller();
    this.flickDetector = new FlickDetector();
    this.steadying = null;
    this.clearRemainders();
  }

  /** Null for a sample that is broken, or tells nothing new. */
  step(sample: MotionSample, { wearMode, rotation, stabilise }: AirSettings, reportRate: Rate): Step | null {
    const reading = gyroOf(sample);
    if (!reading) return null;
    const seconds = this.times.durationOf(sample.t);
    if (seconds === 0) return null;

    const force = forceOf(sample);
    const restingRate = this.rest.follow(reading, force ?? ZERO, seconds);
    if (restingRate) {
      this.fusion.learnAtRest(restingRate);
      // At rest the remainders hold only noise, which would add up to a count now and then.
      this.clearRemainders();
    }

    const { rate, up } = this.fusion.fuseSample(reading, force, seconds);
    let gyro = toFormulaAxes(rate, rotation);
    if (up) gyro = this.leveller.apply(gyro, toFormulaAxes(up, rotation), wearMode);
    let turn = turnOf(gyro, wearMode);

    // Smoothing a flick would add the filter's decay to the report backlog, and delay the pointer's stop.
    if (stabilise && !this.flickDetector.detectFlick(turn, seconds, reportRate)) {
      const { stabiliser, damper } = (this.steadying ??= { stabiliser: new Stabiliser(), damper: new TremorDamper() });
      turn = damper.apply(stabiliser.apply(turn), turn, seconds);
    } else {
      this.steadying = null;
    }

    const gain = COUNTS_PER_RADIAN * seconds;
    return { x: this.x.take(turn.x * gain), y: this.y.take(turn.y * gain), seconds };
  }

  private clearRemainders(): void {
    this.x.clear();
    this.y.clear();
  }
}
