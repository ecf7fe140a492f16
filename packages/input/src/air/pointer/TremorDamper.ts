import type { Turn } from '../types';
import { Notch } from './Notch';
import { TremorDetector } from './TremorDetector';

/** Together these cover tremor from 4 to 9 Hz. */
const LOW_HZ = 4.4;
const HIGH_HZ = 6.8;
// In seconds. Tremor comes and goes, so the damping comes quickly and outstays it.
const FADE_IN = 0.15;
const LINGER = 1.5;
const FADE_OUT = 1;

class Axis {
  readonly detector = new TremorDetector();
  private readonly low = new Notch(LOW_HZ);
  private readonly high = new Notch(HIGH_HZ);
  /** In radians: how far the arm is from its filtered path, and how much of that the pointer has been spared. */
  private shake = 0;
  private withheld = 0;

  damp(rate: number, strength: number, dt: number): number {
    this.shake += (rate - this.high.apply(this.low.apply(rate, dt), dt)) * dt;
    const before = this.withheld;
    this.withheld = strength * this.shake;
    return rate - (this.withheld - before) / dt;
  }
}

/** Filters the pointer's path, but only while the hand shakes. What it holds back it gives later, so no reach falls short. */
export class TremorDamper {
  private readonly x = new Axis();
  private readonly y = new Axis();
  private calmSeconds = Infinity;
  private strength = 0;

  /** Tremor is sought in `raw`, which no dead zone has touched, and taken out of `turn`. */
  apply(turn: Turn, raw: Turn, dt: number): Turn {
    const shakesAcross = this.x.detector.follow(raw.x, dt);
    const shakesUpright = this.y.detector.follow(raw.y, dt);
    this.calmSeconds = shakesAcross || shakesUpright ? 0 : this.calmSeconds + dt;
    this.strength =
      this.calmSeconds < LINGER ? Math.min(1, this.strength + dt / FADE_IN) : Math.max(0, this.strength - dt / FADE_OUT);
    return { x: this.x.damp(turn.x, this.strength, dt), y: this.y.damp(turn.y, this.strength, dt) };
  }
}
