import { Timer, type Clock } from '@wristwand/hid';
import type { MotionSample, WearMode } from '@wristwand/input';
import { createStore } from 'zustand/vanilla';

import { sampleBetween } from '../../../test/standIns/arm';
import type { StandInMotion } from '../../../test/standIns/StandInMotion';
import { clamp } from '../../computer/desktop/desktop';
import type { Arm } from './Arm';

/** Neither a longer gap in a recording is waited out, nor a longer stall made up for, as in a hidden tab. */
const LONGEST_GAP_MS = 500;

/** `at` is when the sample reaches the app, on the page's clock. */
type Delivery = { at: number; sample: MotionSample };

/** Shifts the timestamps to go on from the arm's, and keeps whatever is odd about them. */
function* deliveriesOf(recording: MotionSample[], startAt: number): Generator<Delivery> {
  const first = recording[0]?.t ?? 0;
  let [at, last] = [startAt, first];
  for (const sample of recording) {
    at += clamp(1000 * (sample.t - last), 0, LONGEST_GAP_MS);
    last = sample.t;
    yield { at, sample: { ...sample, t: startAt / 1000 + sample.t - first } };
  }
}

/** Feeds the app's motion source from the arm or from a recording, and only while the app has the sensors on. */
export class Sensors {
  /** The name of the recording that is playing. */
  readonly playback = createStore<{ name: string | null }>(() => ({ name: null }));
  private readonly timer: Timer;

  constructor(
    private readonly clock: Clock,
    private readonly motion: StandInMotion,
    private readonly arm: Arm,
    private readonly wearSetting: () => WearMode,
  ) {
    this.timer = new Timer(clock);
    motion.power.on('changed', () => this.followArm());
  }

  /** Ends any recording. */
  followArm(): void {
    this.timer.clear();
    this.playback.setState({ name: null });
    if (this.motion.rate !== null) this.feed(this.armSamples(1 / this.motion.rate));
  }

  /** Plays at the recording's own pace, then goes back to the arm. */
  play(name: string, samples: MotionSample[]): void {
    if (this.motion.rate === null) throw new Error('The sensors are off. Open Air Mouse, then play it again.');
    this.playback.setState({ name });
    this.feed(deliveriesOf(samples, this.clock.now()));
  }

  private feed(deliveries: Iterator<Delivery>): void {
    const next = deliveries.next();
    if (next.done) return this.followArm();
    this.timer.set(next.value.at - this.clock.now(), () => {
      // The next is booked first, since the app may answer this one by switching the sensors off.
      this.feed(deliveries);
      this.motion.feed(next.value.sample);
    });
  }

  private *armSamples(dt: number): Generator<Delivery> {
    let t = this.clock.now() / 1000;
    let from = this.arm.settle(t);
    for (;;) {
      t = this.clock.now() - t * 1000 > LONGEST_GAP_MS ? this.clock.now() / 1000 : t + dt;
      const to = this.arm.step(t, dt);
      const { mount } = this.arm.dials.getState();
      yield { at: t * 1000, sample: sampleBetween(from, to, t, dt, mount === 'asSet' ? this.wearSetting() : mount) };
      from = to;
    }
  }
}
