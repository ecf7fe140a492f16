import type { Rate } from '@wristwand/hid';
import type { MotionSample } from '@wristwand/input';

import type { Unsubscribe } from '@/platform/events';

export type MotionSource = {
  hasGyroscope: () => Promise<boolean>;
  /** Runs the sensors, in the background too, until the returned function is called. */
  start: (rate: Rate, listener: (sample: MotionSample) => void) => Unsubscribe;
};
