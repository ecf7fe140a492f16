import type { Clock, HidSender } from '@wristwand/hid';

import { continues, countsBetween, sizeOf, stepBetween } from '../counts';
import { COUNTS_PER_DEGREE } from '../pointer/formulas';
import type { Counts } from '../types';
import { findAim } from './findAim';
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

/** Two places on the trail: where the pointer waits, and where deliberate movement would be measured from. */
type Pin = { aim: Counts; origin: Counts };

/** Keeps the pointer where it was aimed while a finger works the device, and lets deliberate movement through. */
export class ClickGuard {
  private readonly trail = new Trail();
  private grip: Grip = GRIP.none;
  private pin: Pin | null = null;
  private wobblesUntil = -Infinity;
  private clickedAt = -Infinity;
  /** The pointer's movement since then. */
  private sinceClick: Counts = { x: 0, y: 0 };

  constructor(
    private readonly sender: HidSender,
    private readonly clock: Clock,
  ) {}

  /** Whether the arm alone is in charge of the pointer. */
  get idle(): boolean {
    return this.pin === null && this.grip === GRIP.none;
  }

  move(step: Counts): void {
    if (step.x !== 0 || step.y !== 0) {
      this.trail.extend(step.x, step.y, this.clock.now());
      if (!this.pin) this.send(step);
    }
    if (this.pin) this.review(this.pin);
  }

  /** A finger reached the screen or the crown `agoMs` ago: takes the pointer back to where it was aimed. */
  touched(agoMs = 0): void {
    const now = this.clock.now();
    const origin = this.trail.placeAt(now);
    if (!this.pin) {
      this.pin = { aim: this.aimAt(now - agoMs), origin };
      this.send(stepBetween(origin, this.pin.aim));
    }
    this.wobblesUntil = now + WOBBLE_MS;
  }

  /** A finger left: holds the pointer where it is. */
  lifted(): void {
    this.pin ??= this.pinHere();
    this.wobblesUntil = this.clock.now() + WOBBLE_MS;
  }

  /** A button went down here, and a second click may be meant to land on the first. */
  clicked(): void {
    this.clickedAt = this.clock.now();
    this.sinceClick = { x: 0, y: 0 };
  }

  setGrip(grip: Grip): void {
    this.grip = grip;
    if (grip === GRIP.frozen) this.touched();
    if (this.pin) this.review(this.pin);
  }

  /** Drops the movement that is held back, and the past that a touch could return to. */
  reset(): void {
    this.trail.forget();
    this.pin = this.grip >= GRIP.undecided ? this.pinHere() : null;
    this.clickedAt = -Infinity;
  }

  private aimAt(touchedAt: number): Counts {
    const aim = findAim(this.trail, touchedAt);
    const lastClick = stepBetween(this.sinceClick, this.trail);
    return touchedAt - this.clickedAt < DOUBLE_CLICK_MS && countsBetween(aim, lastClick) < WOBBLE ? lastClick : aim;
  }

  private review(pin: Pin): void {
    const { trail, grip } = this;
    if (grip === GRIP.frozen) {
      trail.forget();
      this.pin = this.pinHere();
      return;
    }
    // An arm that springs back from the jolt has not set off on a drag.
    if (countsBetween(pin.aim, trail) < countsBetween(pin.origin, trail)) pin.origin = pin.aim;
    if (grip === GRIP.undecided) return;

    const wobbling = this.clock.now() < this.wobblesUntil;
    const moved = stepBetween(pin.origin, trail);
    if (sizeOf(moved) > (wobbling || grip === GRIP.none ? WOBBLE : DRAG_SLOP)) {
      this.pin = null;
      // What looked like a jolt was the start of this movement, if the two line up.
      this.send(continues(stepBetween(pin.aim, pin.origin), moved) ? stepBetween(pin.aim, trail) : moved);
    } else if (!wobbling && grip === GRIP.none) {
      this.pin = null;
      trail.forget();
    }
  }

  private pinHere(): Pin {
    const here = { x: this.trail.x, y: this.trail.y };
    return { aim: here, origin: here };
  }

  private send({ x, y }: Counts): void {
    this.sinceClick.x += x;
    this.sinceClick.y += y;
    this.sender.move(x, y);
  }
}
