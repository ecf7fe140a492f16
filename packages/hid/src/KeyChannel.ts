import { Timer, type Clock } from './clock';
import { MAX_KEYS, RETRY_MS, TAP_MS } from './reports';

/** Between two taps, so that a host that polls sees the key come up. */
const TAP_GAP_MS = 10;
/** About a second of taps: the volume mustn't go on climbing long after a spun crown has stopped. */
const MAX_WAITING_TAPS = 20;

type Tap = { usage: number; downMs: number };
type SendKeys = (keys: readonly number[], modifiers: number) => boolean;

/** Keeps the host's idea of a set of keys equal to ours. One serves the keyboard, and one the media keys. */
export class KeyChannel {
  /** What is down now: the held keys, and the tapped one if any. */
  down: readonly number[] = [];
  private held: readonly number[] = [];
  private modifiers = 0;
  private tapped: number | null = null;
  private waiting: Tap[] = [];
  private readonly tapTimer: Timer;
  private readonly retry: Timer;

  constructor(
    private readonly sendKeys: SendKeys,
    clock: Clock,
  ) {
    this.tapTimer = new Timer(clock);
    this.retry = new Timer(clock);
  }

  get isTapping(): boolean {
    return this.tapTimer.pending;
  }

  /** Returns whether the host has this state. */
  hold(keys: readonly number[], modifiers: number): boolean {
    const modifiersChanged = modifiers !== this.modifiers;
    this.held = keys;
    this.modifiers = modifiers;
    return this.update(modifiersChanged);
  }

  tap(usage: number, downMs: number = TAP_MS): void {
    if (this.waiting.length < MAX_WAITING_TAPS) this.waiting.push({ usage, downMs });
    if (!this.tapTimer.pending) this.pressNext();
  }

  /** Removes one queued tap of `usage`, and returns whether there was one. */
  cancelQueuedTap(usage: number): boolean {
    const index = this.waiting.findIndex((tap) => tap.usage === usage);
    if (index !== -1) this.waiting.splice(index, 1);
    return index !== -1;
  }

  /** Drops waiting taps and lifts every key in this tick. With `restate`, says so even if none was down. */
  release(restate: boolean): void {
    this.tapTimer.clear();
    this.waiting = [];
    this.tapped = null;
    this.held = [];
    const hadModifiers = this.modifiers !== 0;
    this.modifiers = 0;
    this.update(restate || hadModifiers);
  }

  stopRetrying(): void {
    this.retry.clear();
  }

  private readonly pressNext = (): void => {
    const tap = this.waiting.shift();
    if (!tap) return;
    this.tapped = tap.usage;
    this.tapTimer.set(tap.downMs, this.liftTapped);
    this.update(false);
  };

  private readonly liftTapped = (): void => {
    this.tapped = null;
    this.tapTimer.set(TAP_GAP_MS, this.pressNext);
    this.update(false);
  };

  private update(always: boolean): boolean {
    const { held, tapped, down } = this;
    const wanted = (tapped === null || held.includes(tapped) ? held : [...held, tapped]).slice(0, MAX_KEYS);
    const unchanged = wanted.length === down.length && wanted.every((usage, slot) => usage === down[slot]);
    if (unchanged && !always && !this.retry.pending) return true;
    this.down = wanted;
    const taken = this.sendKeys(wanted, this.modifiers);
    if (taken) this.retry.clear();
    else this.retry.set(RETRY_MS, () => this.update(true));
    return taken;
  }
}
