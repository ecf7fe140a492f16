import type { DisplayRotation } from '@wristwand/input';

import { createEmitter } from '@/platform/events';
import type { FormFactor, Hardware, HardwareEvents } from '@/platform/hardware/Hardware';

export class StandInHardware implements Hardware {
  ticks = 0;
  private readonly events = createEmitter<HardwareEvents>();
  private degrees: DisplayRotation = 0;

  constructor(readonly formFactor: FormFactor) {}

  readonly on = this.events.on;
  readonly emit = this.events.emit;
  readonly rotation = (): DisplayRotation => this.degrees;

  readonly tick = (): void => {
    this.ticks += 1;
  };

  rotate(rotation: DisplayRotation): void {
    this.degrees = rotation;
    this.emit('rotationChanged', { rotation });
  }
}
