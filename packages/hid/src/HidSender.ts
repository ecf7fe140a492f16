import type { Clock } from './clock';
import { REPORT_ID } from './descriptor';
import { KeyChannel } from './KeyChannel';
import { MouseChannel } from './MouseChannel';
import type { Rate } from './RateLimit';
import { consumerReport, keyboardReport, TAP_MS, type Transport } from './reports';
import { BUTTON, MEDIA_KEY, MODIFIER } from './usages';

export type HeldInput = {
  /** The Hold toggle, which keeps the left button down whatever else presses or lifts it. */
  holdActive: boolean;
  buttonsDown: number;
  pressedKeys: readonly number[];
};

type HidSenderOptions = {
  transport: Transport;
  clock: Clock;
  onHeldChange?: (held: HeldInput) => void;
};

/** The one way to the host, and the one place that knows what is held down. Input is dropped while it is closed. */
export class HidSender {
  private readonly mouse: MouseChannel;
  private readonly keyboard: KeyChannel;
  private readonly media: KeyChannel;
  private readonly onHeldChange: HidSenderOptions['onHeldChange'];
  private link: 'unused' | 'open' | 'closed' = 'unused';
  private pressed = 0;
  private holdActive = false;
  private buttonsDown = 0;

  constructor({ transport, clock, onHeldChange }: HidSenderOptions) {
    this.onHeldChange = onHeldChange;
    const send: Transport = (id, bytes) => this.link === 'open' && transport(id, bytes);
    this.mouse = new MouseChannel(send, clock);
    this.media = new KeyChannel(([usage = 0]) => send(REPORT_ID.consumer, consumerReport(usage)), clock);
    this.keyboard = new KeyChannel((keys, modifiers) => {
      const taken = send(REPORT_ID.keyboard, keyboardReport(modifiers, keys));
      this.announce();
      return taken;
    }, clock);
  }

  get isOpen(): boolean {
    return this.link === 'open';
  }

  get isTappingKeys(): boolean {
    return this.keyboard.isTapping;
  }

  get rate(): Rate {
    return this.mouse.limit.rate;
  }

  get held(): HeldInput {
    return { holdActive: this.holdActive, buttonsDown: this.buttonsDown, pressedKeys: this.keyboard.down };
  }

  /** After an earlier link, everything is released again: the host may have missed the last release. */
  open(): void {
    const reopened = this.link === 'closed';
    this.link = 'open';
    if (reopened) this.releaseAll({ restate: true });
  }

  /** Sends nothing, as the link may be dead already. To leave a live one, call `releaseAll` first. */
  close(): void {
    if (!this.isOpen) return;
    this.link = 'closed';
    this.releaseAll();
    for (const channel of [this.mouse, this.keyboard, this.media]) channel.stopRetrying();
  }

  setRate(rate: Rate): void {
    this.mouse.limit.rate = rate;
  }

  /** In whole counts: x grows to the right, y downwards. */
  move(dx: number, dy: number): void {
    if (this.link === 'open' && (dx !== 0 || dy !== 0)) this.mouse.move(dx, dy, 0);
  }

  /** In whole wheel steps. As in HID, positive scrolls up. */
  scroll(steps: number): void {
    if (this.isOpen) this.mouse.move(0, 0, steps);
  }

  press(button: number): void {
    this.setButtons(this.pressed | button, this.holdActive);
  }

  release(button: number): void {
    this.setButtons(this.pressed & ~button, this.holdActive);
  }

  /** Later movement waits for the release, so a click never becomes a drag. */
  click(button: number): void {
    const { buttonsDown } = this;
    if (!this.isOpen || (buttonsDown & button) !== 0) return;
    // The held state ends as it began, so `onHeldChange` is not called.
    this.mouse.setButtons(buttonsDown | button, TAP_MS);
    this.mouse.setButtons(buttonsDown, 0);
  }

  setHold(active: boolean): void {
    this.setButtons(this.pressed, active);
  }

  /** Holds exactly these keys, and returns whether the radio has taken that state. */
  holdKeys(keys: readonly number[], modifiers: number = MODIFIER.none): boolean {
    return this.isOpen && this.keyboard.hold(keys, modifiers);
  }

  tapKey(usage: number, downMs?: number): void {
    if (this.isOpen) this.keyboard.tap(usage, downMs);
  }

  /** A volume step cancels a queued step in the opposite direction, so that a reversal is not delayed. */
  tapMediaKey(usage: number): void {
    if (usage === MEDIA_KEY.volumeUp && this.media.cancelQueuedTap(MEDIA_KEY.volumeDown)) return;
    if (usage === MEDIA_KEY.volumeDown && this.media.cancelQueuedTap(MEDIA_KEY.volumeUp)) return;
    if (this.isOpen) this.media.tap(usage);
  }

  /** Lifts everything in this tick and drops what was waiting. With `restate`, sends all-released reports regardless. */
  releaseAll({ restate = false }: { restate?: boolean } = {}): void {
    this.pressed = 0;
    this.holdActive = false;
    this.buttonsDown = 0;
    for (const channel of [this.mouse, this.keyboard, this.media]) channel.release(restate && this.isOpen);
    this.announce();
  }

  private setButtons(pressed: number, holdActive: boolean): void {
    if (!this.isOpen) return;
    this.pressed = pressed;
    this.holdActive = holdActive;
    const buttons = holdActive ? pressed | BUTTON.left : pressed;
    if (buttons !== this.buttonsDown) {
      this.buttonsDown = buttons;
      this.mouse.setButtons(buttons, 0);
    }
    this.announce();
  }

  private announce(): void {
    this.onHeldChange?.(this.held);
  }
}
