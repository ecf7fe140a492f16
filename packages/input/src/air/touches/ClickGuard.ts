import type { Clock, HidSender } from '@wristwand/hid';

import { continues, countsBetween, sizeOf, stepBetween } from '../counts';
import { COUNTS_PER_DEGREE } from '../pointer/formulas';
import type { Counts } from '../types';
import { findAim, findSetOff } from './aim';
import { Trail } from './Trail';

/** How long the arm wobbles after a finger lands or lifts. */
const WOBBLE_MS = 300;
/** Movement is deliberate beyond this while the arm wobbles, */
const WOBBLE = 1.5 * COUNTS_PER_DEGREE;
/** and beyond this under a finger that has settled. */
const DRAG_SLOP = 0.25 * COUNTS_PER_DEGREE;
/** From one press to the touch that makes the next. */
const DOUBLE_CLICK_MS = 400;

/**
 * What the fingers on the screen ask of the pointer, weakest first. Under a `resting` one deliberate movement passes.
 * An `undecided` one may yet press, so movement waits for it. `frozen` throws movement away.
 */
export const GRIP = { none: 0, resting: 1, undecided: 2, frozen: 3 } as const;
export type Grip = (typeof GRIP)[keyof typeof GRIP];

/** Two places on the arm's trail: where the pointer waits, and where deliberate movement is measured from. */
type Pin = { aim: Counts; origin: Counts };

/** Keeps the pointer where it was aimed while a finger works the device, and lets deliberate movement through. */
export class ClickGuard {
  private readonly trail = new Trail();
  private grip: Grip = GRIP.none;
  private pin: Pin | null = null;
  private wobblesUntil = -Infinity;
  private pressedAt = -Infinity;
  private sentSincePress: Counts = { x: 0, y: 0 };

  constructor(
    private readonly sender: HidSender,
    private readonly clock: Clock,
  ) {}

  /** Whether the arm alone is in charge of the pointer. */
  get idle(): boolean {
    return this.pin === null && this.grip === GRIP.none;
  }

  move(step: Counts): void {
    const now = this.clock.now();
    this.trail.extend(step, now);
    if (this.pin) this.review(this.pin, now);
    else this.send(step);
  }

  /** A finger reached the screen or the crown `agoMs` ago: takes the pointer back to where it was aimed. */
  touched(agoMs = 0): void {
    const now = this.clock.now();
    this.wobblesUntil = now + WOBBLE_MS;
    if (this.pin) return;
    this.pin = { aim: this.aimAt(now - agoMs), origin: this.trail.placeAt(now) };
    this.send(stepBetween(this.pin.origin, this.pin.aim));
  }

  /** A finger left: holds the pointer where it is. */
  lifted(): void {
    this.pin ??= this.pinHere();
    this.wobblesUntil = this.clock.now() + WOBBLE_MS;
  }

  /** A button went down here, and a second click may be meant to land on the first. */
  pressed(): void {
    this.pressedAt = this.clock.now();
    this.sentSincePress = { x: 0, y: 0 };
  }

  setGrip(grip: Grip): void {
    this.grip = grip;
    // A finger that was resting can start to swipe while the pointer is on the move.
    if (grip === GRIP.frozen) this.touched();
    if (this.pin) this.review(this.pin, this.clock.now());
  }

  /** Drops the movement that is held back, and the past that a touch could return to. */
  reset(): void {
    this.trail.forgetUntil(this.clock.now());
    this.pin = this.grip >= GRIP.undecided ? this.pinHere() : null;
    this.pressedAt = -Infinity;
  }

  private aimAt(touchedAt: number): Counts {
    const aim = findAim(this.trail, touchedAt);
    const lastPress = stepBetween(this.sentSincePress, this.trail);
    return touchedAt - this.pressedAt < DOUBLE_CLICK_MS && countsBetween(aim, lastPress) < WOBBLE ? lastPress : aim;
  }

  private review(pin: Pin, now: number): void {
    const { trail, grip } = this;
    if (grip === GRIP.frozen) return this.reset();
    // An arm that springs back from the jolt has not set off on a drag.
    if (countsBetween(pin.aim, trail) < countsBetween(pin.origin, trail)) pin.origin = pin.aim;
    if (grip === GRIP.undecided) return;

    const settled = now >= this.wobblesUntil;
    const moved = stepBetween(pin.origin, trail);
    if (sizeOf(moved) > (settled && grip === GRIP.resting ? DRAG_SLOP : WOBBLE)) {
      // What looked like a jolt was the start of this movement, if the two line up.
      this.unpin(continues(stepBetween(pin.aim, pin.origin), moved) ? pin.aim : pin.origin);
    } else if (settled && grip === GRIP.none) {
      const setOff = findSetOff(trail, now);
      trail.forgetUntil(setOff);
      this.unpin(trail.placeAt(setOff));
    }
  }

  /** The pointer catches up with what the arm has done since it was at `place`. */
  private unpin(place: Counts): void {
    this.pin = null;
    this.send(stepBetween(place, this.trail));
  }

  private pinHere(): Pin {
    const here = { x: this.trail.x, y: this.trail.y };
    return { aim: here, origin: here };
  }

  private send({ x, y }: Counts): void {
    this.sentSincePress.x += x;
    this.sentSincePress.y += y;
    this.sender.move(x, y);
  }
}
