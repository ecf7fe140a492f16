import { RATE, type Rate } from '@wristwand/hid';
import type { MotionSample } from '@wristwand/input';

import { createMotionSource } from '@/platform/motion/createMotionSource';

import { ManualClock } from '../../../../test/standIns/ManualClock';
import { createWatchModule } from './fakes/watchModule';

type Reading = { x: number; y: number; z: number; timestamp: number };

/** Behaves as expo-sensors does on Android: a first listener switches it on, and the interval only discards. */
class Sensor {
  running = false;
  private intervalMs = 100;
  private lastMs = -Infinity;
  private readonly listeners = new Set<(reading: Reading) => void>();

  setUpdateInterval(ms: number) {
    this.intervalMs = ms;
  }

  addListener(listener: (reading: Reading) => void) {
    if (this.listeners.add(listener).size === 1) this.running = true;
    return {
      remove: () => {
        this.listeners.delete(listener);
        if (this.listeners.size === 0) this.running = false;
      },
    };
  }

  measure(ms: number, [x, y, z] = [0, 0, 0]) {
    if (!this.running || ms - this.lastMs <= this.intervalMs) return;
    this.lastMs = ms;
    for (const listener of this.listeners) listener({ x, y, z, timestamp: 5000 + ms / 1000 });
  }
}

const mockSensors = { Gyroscope: new Sensor(), Accelerometer: new Sensor() };
jest.mock('expo-sensors', () => ({
  get Gyroscope() {
    return mockSensors.Gyroscope;
  },
  get Accelerometer() {
    return mockSensors.Accelerometer;
  },
}));

function start(rate: Rate = RATE.full) {
  const gyroscope = (mockSensors.Gyroscope = new Sensor());
  const accelerometer = (mockSensors.Accelerometer = new Sensor());
  const watch = createWatchModule();
  const clock = new ManualClock();
  const samples: MotionSample[] = [];
  const stop = createMotionSource(watch, clock).start(rate, (sample) => samples.push(sample));
  let sensorMs = 0;
  /** A 100 Hz gyroscope, whose samples reach JavaScript `gapMs` apart. */
  const run = (count: number, gapMs = 10) => {
    for (let index = 0; index < count; index += 1) {
      clock.advance(gapMs);
      gyroscope.measure((sensorMs += 10));
    }
  };
  return { gyroscope, accelerometer, watch, clock, samples, stop, run };
}

test.each([RATE.full, RATE.reduced])('a 100 Hz gyroscope gives %d samples a second when asked to', (rate) => {
  const { samples, run } = start(rate);
  run(100);
  expect(samples).toHaveLength(rate);
});

test('acceleration is unknown until its first reading, and then in m/s²', () => {
  const { gyroscope, accelerometer, samples } = start();
  gyroscope.measure(0, [0.1, 0.2, 0.3]);
  accelerometer.measure(5, [0, -0.5, 1]);
  gyroscope.measure(10);
  expect(samples).toEqual([
    { t: 5000, gx: 0.1, gy: 0.2, gz: 0.3, ax: NaN, ay: NaN, az: NaN },
    expect.objectContaining({ ax: 0, ay: expect.closeTo(-4.9), az: expect.closeTo(9.81) }),
  ]);
});

test('samples go on after the activity pauses, but not once stopped', () => {
  const { gyroscope, accelerometer, watch, samples, stop, run } = start();
  gyroscope.running = accelerometer.running = false;
  watch.send('activitySuspended', {});
  run(10);
  expect(samples).toHaveLength(10);
  expect(accelerometer.running).toBe(true);

  stop();
  watch.send('activitySuspended', {});
  expect([gyroscope.running, accelerometer.running]).toEqual([false, false]);
});

test('most of what queued up in a stall of a second is dropped', () => {
  const { clock, samples, run } = start();
  run(1);
  clock.stall(1000);
  run(100, 0);
  expect(samples.length).toBeLessThan(32);
  expect(samples.at(-1)?.t).toBeCloseTo(5001.01);
});

test("a sensor whose clock runs slow isn't taken for a stall", () => {
  const { samples, run } = start();
  run(6000, 10.2);
  expect(samples).toHaveLength(6000);
});
