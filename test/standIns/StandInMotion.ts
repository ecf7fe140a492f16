import type { Rate } from '@wristwand/hid';
import type { MotionSample } from '@wristwand/input';

import { createEmitter, type Unsubscribe } from '@/platform/events';
import type { MotionSource } from '@/platform/motion/MotionSource';

export class StandInMotion implements MotionSource {
  gyroscopeFitted = true;
  /** The rate that the app asked for, or null while the sensors are off. */
  rate: Rate | null = null;
  readonly power = createEmitter<{ changed: undefined }>();
  private listener: ((sample: MotionSample) => void) | null = null;

  readonly hasGyroscope = async (): Promise<boolean> => this.gyroscopeFitted;

  readonly start = (rate: Rate, listener: (sample: MotionSample) => void): Unsubscribe => {
    if (this.listener) throw new Error('The sensors were started twice');
    this.switchTo(rate, listener);
    return () => this.switchTo(null, null);
  };

  /** Lost while the sensors are off. */
  feed(sample: MotionSample): void {
    this.listener?.(sample);
  }

  private switchTo(rate: Rate | null, listener: StandInMotion['listener']): void {
    this.rate = rate;
    this.listener = listener;
    this.power.emit('changed', undefined);
  }
}
