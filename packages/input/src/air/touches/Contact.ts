import type { Finger, ScreenPoint, TouchSink } from '../../touch';
import type { AirEvent, AirTarget } from '../types';
import { GRIP, type ClickGuard, type Grip } from './ClickGuard';

/** What one finger does on one target, from landing to leaving. */
export type Gesture = {
  readonly grip: Grip;
  /** Whether the target is lit. */
  readonly engaged: boolean;
  move: (point: ScreenPoint) => void;
  lift?: () => void;
  cancel?: () => void;
};

type ContactOptions = {
  target: AirTarget;
  guard: ClickGuard;
  /** The gesture calls `onTimeout` when time alone has changed it. */
  begin: (point: ScreenPoint, onTimeout: () => void) => Gesture;
  onEvent: (event: AirEvent) => void;
  onGripChange: () => void;
};

/** Follows the first finger on a target, and keeps the click guard and the target's light in step with its gesture. */
export class Contact implements TouchSink {
  grip: Grip = GRIP.none;
  private touch: { id: number; gesture: Gesture } | null = null;
  private lit = false;

  constructor(private readonly options: ContactOptions) {}

  readonly down = (finger: Finger): void => {
    // The same finger can't land twice, so its lift was lost.
    if (this.touch?.id === finger.id) this.cancel();
    if (this.touch) return;
    this.options.guard.touched();
    this.touch = { id: finger.id, gesture: this.options.begin(finger, this.publish) };
    this.publish();
  };

  readonly move = (finger: Finger): void => {
    if (this.touch?.id !== finger.id) return;
    this.touch.gesture.move(finger);
    this.publish();
  };

  readonly up = (finger: Finger): void => {
    this.move(finger);
    if (this.touch?.id === finger.id) this.end('lift');
  };

  readonly cancel = (): void => this.end('cancel');

  private end(how: 'lift' | 'cancel'): void {
    const { touch } = this;
    if (!touch) return;
    // Forgotten first, because a listener may answer the gesture by cancelling.
    this.touch = null;
    this.options.guard.lifted();
    touch.gesture[how]?.();
    this.publish();
  }

  private readonly publish = (): void => {
    const { target, onEvent, onGripChange } = this.options;
    const { grip = GRIP.none, engaged = false } = this.touch?.gesture ?? {};
    if (grip !== this.grip) {
      this.grip = grip;
      onGripChange();
    }
    if (engaged !== this.lit) {
      this.lit = engaged;
      onEvent({ type: 'touched', target, down: engaged });
    }
  };
}
