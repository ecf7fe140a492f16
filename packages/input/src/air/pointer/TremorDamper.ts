import type { Turn } from '../types';
import { Notch } from './Notch';
import { TremorDetector } from './TremorDetector';

/** Together these cover tremor from 4 to 9 Hz. */
const LOW_HZ = 4.2;
const HIGH_HZ = 6.5;
/** A reach with a correction, or the jolt of a tap, has fewer consecutive quick reversals than this. */
const ONSET_REVERSAL_COUNT = 5;
/** Over a second of oscillation, which a run of taps doesn't produce. */
const SUSTAINED_REVERSAL_COUNT = 14;
/** Sustained tremor recurs, so for `RECURRENCE_SECONDS` after it this count is enough to detect the next onset. */
const RECURRENCE_REVERSAL_COUNT = 3;
const RECURRENCE_SECONDS = 60;
/** Tremor comes and goes, so the damping outstays it: by this many seconds for each that it lasted, up to a limit. */
const LINGER_PER_SECOND = 5;
const MAX_LINGER_SECONDS = 4;
const FADE_IN_SECONDS = 0.2;
const FADE_OUT_SECONDS = 0.5;
/** An arm this far (10°) from its filtered path has flicked. Damping stops, or the filter's decay would outlast the flick. */
const MAX_SHAKE_RADIANS = 0.175;

class DampedAxis {
  readonly detector = new TremorDetector();
  /** The latest rate, filtered. */
  smooth = 0;
  private readonly low = new Notch(LOW_HZ);
  private readonly high = new Notch(HIGH_HZ);
  /** In radians: how far the arm is from its filtered path, and how much of that the pointer has been spared. */
  shake = 0;
  private withheld = 0;

  damp(rate: number, strength: number, dt: number): number {
    this.smooth = this.high.apply(this.low.apply(rate, dt), dt);
    this.shake += (rate - this.smooth) * dt;
    const before = this.withheld;
    this.withheld = strength * this.shake;
    return rate - (this.withheld - before) / dt;
  }
}

/** Filters the pointer's path, but only while the hand shakes. What it holds back it gives later, so no reach falls short. */
export class TremorDamper {
  private readonly x = new DampedAxis();
  private readonly y = new DampedAxis();
  private secondsSinceSustained = Infinity;
  private linger = 0;
  private strength = 0;

  /** Tremor is sought in `raw`, which no dead zone has touched, and taken out of `turn`. */
  apply(turn: Turn, raw: Turn, dt: number): Turn {
    const { x, y } = this;
    if (Math.hypot(x.shake, y.shake) > MAX_SHAKE_RADIANS) this.stopDamping();
    else if (this.detectTremor(raw, dt)) this.linger = Math.min(this.linger + LINGER_PER_SECOND * dt, MAX_LINGER_SECONDS);
    else this.linger = Math.max(this.linger - dt, 0);

    if (this.linger > 0) this.strength = Math.min(this.strength + dt / FADE_IN_SECONDS, 1);
    else this.strength = Math.max(this.strength - dt / FADE_OUT_SECONDS, 0);
    return { x: x.damp(turn.x, this.strength, dt), y: y.damp(turn.y, this.strength, dt) };
  }

  private stopDamping(): void {
    this.linger = this.strength = 0;
    this.x.detector.resetCount();
    this.y.detector.resetCount();
  }

  private detectTremor(raw: Turn, dt: number): boolean {
    const { x, y } = this;
    const speed = Math.abs(x.smooth) + Math.abs(y.smooth);
    const reversalCount = Math.max(x.detector.countReversals(raw.x, speed, dt), y.detector.countReversals(raw.y, speed, dt));
    this.secondsSinceSustained = reversalCount >= SUSTAINED_REVERSAL_COUNT ? 0 : this.secondsSinceSustained + dt;
    const isRecurrence = this.secondsSinceSustained < RECURRENCE_SECONDS;
    return reversalCount >= (isRecurrence ? RECURRENCE_REVERSAL_COUNT : ONSET_REVERSAL_COUNT);
  }
}
