import type { MotionSample } from '../motion';
import type { ScreenPoint, TouchSink } from '../touch';
import { DwellClick } from './DwellClick';
import { Pointer } from './pointer/Pointer';
import { ClickGuard, GRIP, type Grip } from './touches/ClickGuard';
import { Contact, type Gesture } from './touches/Contact';
import { BACKGROUND, createButton, createPause, createSlideKey, type Control } from './touches/controls';
import { PressOrSwipe } from './touches/PressOrSwipe';
import { ScrollDrag } from './touches/ScrollDrag';
import type { AirOptions, AirSettings, AirTarget } from './types';

/** A menu opens when its tap ends, which is about this long after the finger landed. */
const OPENING_TAP_MS = 100;

/** The Air Mouse mode: motion samples, touches and the crown in, pointer movement and clicks out. */
export class AirMouse {
  private settings: AirSettings = {
    wearMode: 'leftWrist',
    stabilise: false,
    rotation: 0,
    slides: false,
    dwellClick: false,
    covered: false,
  };
  private readonly pointer = new Pointer();
  private readonly guard: ClickGuard;
  private readonly dwell: DwellClick;
  private readonly contacts = new Map<AirTarget, Contact>();

  constructor(private readonly options: AirOptions) {
    this.guard = new ClickGuard(options.sender, options.clock);
    this.dwell = new DwellClick(options);
  }

  configure(settings: AirSettings): void {
    const before = this.settings;
    this.settings = settings;
    if (settings.dwellClick !== before.dwellClick) this.dwell.disarm();
    if (settings.covered === before.covered) return;
    if (settings.covered) this.guard.touched(OPENING_TAP_MS);
    else this.guard.lifted();
    this.updateGrip();
  }

  /** Call before the sensors start again. Up is taken afresh, and the gyroscope's bias is kept. */
  restart(): void {
    this.pointer.restart();
    this.guard.reset();
    this.dwell.disarm();
  }

  /** Sends the sample's movement in the same tick. */
  sample(sample: MotionSample): void {
    const step = this.pointer.step(sample, this.settings, this.options.sender.rate);
    if (!step) return;
    this.guard.move(step);
    if (!this.settings.dwellClick) return;
    if (this.guard.idle && !this.options.sender.held.holdActive) this.dwell.follow(step);
    else this.dwell.disarm();
  }

  /** The same sink each time. A target follows its first finger and ignores the others. */
  touchesOn(target: AirTarget): TouchSink {
    const contact =
      this.contacts.get(target) ??
      new Contact({
        target,
        guard: this.guard,
        begin: (point, onTimeout) => this.beginGesture(target, point, onTimeout),
        onEvent: this.options.onEvent,
        onGripChange: () => this.updateGrip(),
      });
    this.contacts.set(target, contact);
    return contact;
  }

  /** One wheel step for each detent of the crown. Positive scrolls the host's page down. */
  scroll(detents: number): void {
    this.guard.touched();
    this.dwell.disarm();
    this.options.sender.scroll(-detents);
  }

  /** Forgets every touch and timer, releases what they pressed and triggers nothing. */
  cancel(): void {
    // First, or the movement that was waiting for a press would leave without it.
    this.guard.reset();
    for (const contact of this.contacts.values()) contact.cancel();
    this.dwell.disarm();
  }

  private beginGesture(target: AirTarget, point: ScreenPoint, onTimeout: () => void): Gesture {
    if (target === 'scroll') return new ScrollDrag(point, this.options.sender);
    return new PressOrSwipe(this.controlOf(target), point, this.options, onTimeout);
  }

  private controlOf(target: Exclude<AirTarget, 'scroll'>): Control {
    if (target === 'background') return BACKGROUND;
    if (target === 'pause') return createPause(this.options);
    return this.settings.slides ? createSlideKey(target, this.options) : createButton(target, this.options, this.guard);
  }

  private updateGrip(): void {
    let firmest: Grip = this.settings.covered ? GRIP.frozen : GRIP.none;
    for (const { grip } of this.contacts.values()) if (grip > firmest) firmest = grip;
    this.guard.setGrip(firmest);
    this.dwell.disarm();
  }
}
