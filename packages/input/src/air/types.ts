import type { Clock, HidSender } from '@wristwand/hid';

import type { DisplayRotation, WearMode } from '../motion';

/** `scroll` is the phone's scroll strip. */
export type AirTarget = 'left' | 'right' | 'pause' | 'scroll' | 'background';

export type AirSettings = {
  wearMode: WearMode;
  stabilise: boolean;
  rotation: DisplayRotation;
  /** The two buttons send the left and right arrow keys. */
  slides: boolean;
  dwellClick: boolean;
  /** A drawer or menu is over the screen. The pointer stays where it was aimed before the touch that opened it. */
  covered: boolean;
};

export type AirEvent =
  /** A control lights or goes out. */
  | { type: 'touched'; target: AirTarget; down: boolean }
  /** A press, a slide key or a dwell click went to the host. */
  | { type: 'clicked' }
  /** Latching Pause, and stopping the sensors, is the listener's job. */
  | { type: 'pauseTapped' }
  /** A vertical swipe is under way, and has gone `dy` dp since touch-down. */
  | { type: 'pulled'; dy: number }
  /** A swipe ended. It has no direction if it fell short, went right or was cancelled. */
  | { type: 'swiped'; direction: 'up' | 'down' | 'left' | null }
  /** The countdown to a dwell click started, or with null, ended. */
  | { type: 'dwelling'; remainingMs: number | null };

export type AirOptions = { sender: HidSender; clock: Clock; onEvent: (event: AirEvent) => void };

/** A place or a movement on the host, in mouse counts: x grows to the right, y downwards. */
export type Counts = { x: number; y: number };

/** How fast the arm turns the pointer, in rad/s: x to the right, y downwards. */
export type Turn = { x: number; y: number };
