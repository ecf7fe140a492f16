import { BUTTON, Timer, type Clock, type HidSender } from '@wristwand/hid';

import { Remainder } from '../Remainder';
import { contains, distanceBetween, TAP_MAX_MS, TAP_SLOP_DP } from '../touch';
import type { Finger, ScreenPoint, ScreenRect, TouchSink } from '../touch';
import { WheelSteps } from '../WheelSteps';

const COUNTS_PER_DP = 1.5;
const HOLD_MS = 500;
/** A resting finger wobbles by less than this, and a wobble must not turn a hold into a click. */
const DRAG_SLOP_DP = 3;
/** A touch that keeps moving away from its start at this speed is a slow swipe, not a hold. */
const MIN_SWIPE_DP_PER_MS = 8 / 1000;

type State =
  | 'idle'
  | 'tapping' // One finger that may yet be a tap. Its movement is held back.
  | 'resting' // Too late for a tap, but it may yet be a hold.
  | 'moving'
  | 'held' // The next movement drags.
  | 'dragging'
  | 'twoTapping' // Two fingers that may yet be a tap.
  | 'twoLifting' // One of them has lifted.
  | 'scrolling'
  | 'spent'; // The gesture is over, and fingers that remain do nothing.

/** `sent` is the place up to which the finger's movement has been passed on. */
type Contact = { start: ScreenPoint; sent: ScreenPoint; at: ScreenPoint };

export type TouchpadEvent = 'clicked' | 'held' | 'menuTapped';

type TouchpadOptions = { sender: HidSender; clock: Clock; onEvent: (event: TouchpadEvent) => void };

/**
 * A double-tap needs no state here. Each tap clicks as it lifts and moves nothing, so a second one within
 * 300 ms is on the same spot and inside the half second in which hosts see a double-click.
 */
export class Touchpad implements TouchSink {
  private menuArea: ScreenRect | null = null;
  private state: State = 'idle';
  private enteredAt = 0;
  private readonly contacts = new Map<number, Contact>();
  private first: Contact | null = null;
  private readonly x = new Remainder();
  private readonly y = new Remainder();
  private readonly wheel = new WheelSteps();
  private readonly timer: Timer;

  constructor(private readonly options: TouchpadOptions) {
    this.timer = new Timer(options.clock);
  }

  /** A tap here opens the mode menu instead of clicking. Every other gesture works here as anywhere. */
  setMenuArea(area: ScreenRect): void {
    this.menuArea = area;
  }

  down(finger: Finger): void {
    // A finger can land twice only if its lift was lost.
    if (this.contacts.has(finger.id)) this.cancel();
    const contact = { start: finger, sent: finger, at: finger };
    this.contacts.set(finger.id, contact);
    if (this.state === 'dragging') return;

    if (this.contacts.size === 1) {
      this.first = contact;
      this.enter('tapping');
      this.timer.set(TAP_MAX_MS, () => this.handleTapTimeout(contact));
    } else if (this.contacts.size === 2) {
      this.wheel.clear();
      this.enter(this.state === 'tapping' ? 'twoTapping' : 'scrolling');
    } else {
      this.enter('spent');
    }
  }

  move(finger: Finger): void {
    const contact = this.contacts.get(finger.id);
    if (!contact) return;
    contact.at = finger;
    const strayed = distanceBetween(contact.start, finger) >= TAP_SLOP_DP;

    switch (this.state) {
      case 'tapping':
      case 'resting':
        if (strayed) this.enter('moving');
        if (this.state !== 'tapping') this.follow(contact);
        break;
      case 'held':
        if (distanceBetween(contact.sent, finger) < DRAG_SLOP_DP) break;
        this.enter('dragging');
        this.options.sender.press(BUTTON.left);
        this.follow(contact);
        break;
      case 'moving':
      case 'dragging':
        if (contact === this.first) this.follow(contact);
        break;
      case 'twoTapping':
      case 'scrolling':
        if (strayed) this.state = 'scrolling';
        // Each finger moves the pair's midpoint by half of its own way.
        this.options.sender.scroll(this.wheel.take((finger.y - contact.sent.y) / 2));
        contact.sent = finger;
        break;
      case 'twoLifting':
        if (strayed) this.enter('spent');
        break;
      default:
    }
  }

  up(finger: Finger): void {
    const contact = this.contacts.get(finger.id);
    if (!contact) return;
    // A fingertip rolls as it leaves the glass, and that is no drag.
    if (this.state !== 'held') this.move(finger);
    this.contacts.delete(finger.id);
    const quick = this.options.clock.now() - this.enteredAt < TAP_MAX_MS;

    switch (this.state) {
      case 'tapping':
        if (!quick) this.follow(contact);
        else if (this.menuArea && contains(this.menuArea, contact.start)) this.options.onEvent('menuTapped');
        else this.click(BUTTON.left);
        break;
      case 'dragging':
        if (contact !== this.first) return;
        this.options.sender.release(BUTTON.left);
        break;
      case 'twoTapping':
        this.enter(quick ? 'twoLifting' : 'spent');
        return;
      case 'twoLifting':
        if (quick) this.click(BUTTON.right);
        break;
      default:
    }
    this.enter(this.contacts.size === 0 ? 'idle' : 'spent');
  }

  cancel(): void {
    if (this.state === 'dragging') this.options.sender.release(BUTTON.left);
    this.contacts.clear();
    this.enter('idle');
  }

  private enter(state: State): void {
    this.state = state;
    this.enteredAt = this.options.clock.now();
    this.timer.clear();
  }

  private handleTapTimeout(contact: Contact): void {
    const untilHeld = this.enteredAt + HOLD_MS - this.options.clock.now();
    this.enter('resting');
    this.follow(contact);
    const tapTimeoutDistance = distanceBetween(contact.start, contact.at);
    this.timer.set(untilHeld, () => this.handleHoldTimeout(contact, tapTimeoutDistance));
  }

  /** Both intervals must show movement, so that one slip of a stationary finger does not cancel the hold. */
  private handleHoldTimeout(contact: Contact, tapTimeoutDistance: number): void {
    const initialSpeed = tapTimeoutDistance / TAP_MAX_MS;
    const laterSpeed = (distanceBetween(contact.start, contact.at) - tapTimeoutDistance) / (HOLD_MS - TAP_MAX_MS);
    if (Math.min(initialSpeed, laterSpeed) >= MIN_SWIPE_DP_PER_MS) return this.enter('moving');
    this.enter('held');
    this.options.onEvent('held');
  }

  private follow(contact: Contact): void {
    const { sent, at } = contact;
    contact.sent = at;
    this.options.sender.move(this.x.take((at.x - sent.x) * COUNTS_PER_DP), this.y.take((at.y - sent.y) * COUNTS_PER_DP));
  }

  private click(button: number): void {
    this.options.sender.click(button);
    this.options.onEvent('clicked');
  }
}
