import type { DisplayRotation } from '@wristwand/input';

import type { EventSource } from '@/platform/events';

export type FormFactor = 'round' | 'square' | 'phone';

export type HardwareKey = 'back' | 'stem1' | 'stem2' | 'stem3';

export type HardwareEvents = {
  /** Whole detents of the crown or bezel. Positive is the turn that scrolls a list down. */
  crown: { detents: number };
  /** Once for each press. The system never acts on these keys itself. */
  key: { key: HardwareKey };
  /** A touch much larger than a fingertip, with the share of the screen that it covers, from 0 to 1. */
  largeTouch: { coverage: number };
  rotationChanged: { rotation: DisplayRotation };
};

export type Hardware = EventSource<HardwareEvents> & {
  formFactor: FormFactor;
  rotation: () => DisplayRotation;
  /** The lightest haptic there is: a stronger one would shake the pointer. */
  tick: () => void;
};
