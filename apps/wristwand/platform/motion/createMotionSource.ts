import type { Clock } from '@wristwand/hid';
import { Accelerometer, Gyroscope } from 'expo-sensors';

import type { WatchModule } from '@/modules/watch';
import type { Unsubscribe } from '@/platform/events';
import type { MotionSource } from '@/platform/motion/MotionSource';

/** In m/s². expo-sensors divides Android's readings by it. */
const GRAVITY = 9.80665;
/**
 * expo-sensors passes a sample on only when strictly more than the interval has gone by, so asking a 100 Hz
 * gyroscope for 10 ms would give 50 Hz.
 */
const INTERVAL_SLACK_MS = 2;
/** Samples queue up while JavaScript is stalled. Playing those older than this would make the pointer leap. */
const STALE_MS = 200;
/** How much of a lasting delay each sample forgives, so that two clocks drifting apart can't silence the sensor. */
const DRIFT_MS = 1;

/** The sensor's clock has its own origin, so a sample's age is judged against the quickest delivery so far. */
function createFreshnessCheck(clock: Clock): (sensorSeconds: number) => boolean {
  let quickest = Infinity;
  return (sensorSeconds) => {
    const delay = clock.now() - sensorSeconds * 1000;
    quickest = Math.min(delay, quickest + DRIFT_MS);
    return delay - quickest <= STALE_MS;
  };
}

export function createMotionSource(watch: WatchModule | null, clock: Clock): MotionSource {
  return {
    hasGyroscope: () => Gyroscope.isAvailableAsync(),

    start: (rate, listener) => {
      const isFresh = createFreshnessCheck(clock);
      let g = { x: NaN, y: NaN, z: NaN };

      function subscribe(): Unsubscribe {
        const accelerometer = Accelerometer.addListener((reading) => {
          g = reading;
        });
        const gyroscope = Gyroscope.addListener(({ timestamp: t, x, y, z }) => {
          if (isFresh(t)) listener({ t, gx: x, gy: y, gz: z, ax: g.x * GRAVITY, ay: g.y * GRAVITY, az: g.z * GRAVITY });
        });
        return () => {
          accelerometer.remove();
          gyroscope.remove();
        };
      }

      for (const sensor of [Accelerometer, Gyroscope]) sensor.setUpdateInterval(1000 / rate - INTERVAL_SLACK_MS);
      let unsubscribe = subscribe();

      // expo-sensors switches off with the activity, but a first listener switches it on wherever the app is.
      const suspensions = watch?.addListener('activitySuspended', () => {
        unsubscribe();
        unsubscribe = subscribe();
      });

      return () => {
        suspensions?.remove();
        unsubscribe();
      };
    },
  };
}
