import type { Rate } from '@wristwand/hid';
import type { MotionSample } from '@wristwand/input';

import { ManualClock } from '../../test/standIns/ManualClock';
import { StandInMotion } from '../../test/standIns/StandInMotion';
import { Arm } from '../preview/rig/Arm';
import { Sensors } from '../preview/rig/Sensors';

function setUp(rate: Rate = 100, clock = new ManualClock()) {
  const [motion, arm] = [new StandInMotion(), new Arm()];
  const sensors = new Sensors(clock, motion, arm, () => 'leftWrist');
  const samples: MotionSample[] = [];
  const stop = motion.start(rate, (sample) => samples.push(sample));
  const degreesAbout = (axis: 'gy' | 'gz') =>
    (samples.reduce((sum, sample) => sum + sample[axis], 0) / rate / Math.PI) * 180;
  return { clock, arm, sensors, samples, stop, degreesAbout };
}

const speedOf = ({ gx, gy, gz }: MotionSample) => Math.hypot(gx, gy, gz);

describe('the preview’s sensors', () => {
  it.each([100, 50] as const)('keep %i Hz and even timestamps, however late the timers', (rate) => {
    const { clock, samples } = setUp(rate, new ManualClock(() => 4));
    clock.advance(1005);
    expect(samples.map(({ t }) => t)).toEqual(
      Array.from({ length: rate }, (_, index) => expect.closeTo((index + 1) / rate, 9)),
    );
  });

  it('run no timer while they are off', () => {
    const { clock, stop } = setUp();
    clock.advance(100);
    stop();
    expect(clock.pendingTimers).toBe(0);
  });

  it('skip a long stall', () => {
    const { clock, samples } = setUp();
    clock.stall(60_000);
    clock.advance(100);
    expect(samples.length).toBeLessThan(15);
  });

  it('read the whole of a swing, then exactly still, until tremor is dialled in', () => {
    const { clock, arm, samples, degreesAbout } = setUp();
    arm.swing({ right: 20, up: 0 });
    clock.advance(1000);
    expect(degreesAbout('gz')).toBeCloseTo(-20, 6);
    expect(Math.max(...samples.slice(-40).map(speedOf))).toBe(0);

    arm.dials.setState({ tremor: 0.5 });
    clock.advance(1000);
    expect(Math.max(...samples.slice(-40).map(speedOf))).toBeGreaterThan(0.05);
  });

  it.each([
    ['asSet', -10],
    ['rightWrist', 10],
  ] as const)('read a raised arm by where the watch sits: %s', (mount, degrees) => {
    const { clock, arm, degreesAbout } = setUp();
    arm.dials.setState({ mount });
    arm.swing({ right: 0, up: 10 });
    clock.advance(1000);
    expect(degreesAbout('gy')).toBeCloseTo(degrees, 6);
  });

  it('play a recording through a stray timestamp, then go back to the arm', () => {
    const { clock, sensors, samples } = setUp();
    sensors.play(
      'odd.csv',
      [50, 50.01, 9999, 50.03].map((t) => ({ t, gx: 1, gy: 0, gz: 0, ax: 0, ay: 0, az: 9.81 })),
    );
    expect(sensors.playback.getState().name).toBe('odd.csv');
    clock.advance(1000);
    expect(samples.slice(0, 5).map(speedOf)).toEqual([1, 1, 1, 1, 0]);
    expect(sensors.playback.getState().name).toBeNull();
  });
});
