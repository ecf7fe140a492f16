import { Timer, type Clock } from '../clock';
import type { HidSender } from '../HidSender';
import { MODIFIER } from '../usages';
import { keystrokeFor, type Keystroke } from './usLayout';

const KEY_DOWN_MS = 10;
/** From one press to the next: 50 characters a second. */
const KEY_PERIOD_MS = 20;
/** The least time for which a key stays up, however late its release was. */
const KEY_UP_MS = 5;
/** A radio that takes no keystroke for this long has stopped working, and the typing stops too. */
const GIVE_UP_MS = 2000;

/** `done` counts the characters that were typed or skipped. The rest never reached the radio. */
export type TypingProgress = { done: number; skipped: number };

type TypingListener = { onProgress: (progress: TypingProgress) => void; onEnd: (progress: TypingProgress) => void };

type Job = TypingProgress & { keystrokes: (Keystroke | undefined)[]; listener: TypingListener; refusedSince: number | null };

/** Types characters one by one. Each wait counts from the last real press, so a stall is never made up in a burst. */
export class Typist {
  /** The host's Caps Lock. While it is on, Shift is inverted for letters so that their case still comes out right. */
  capsLock = false;
  private job: Job | null = null;
  private pressedAt = -Infinity;
  private readonly timer: Timer;

  constructor(
    private readonly sender: HidSender,
    private readonly clock: Clock,
  ) {
    this.timer = new Timer(clock);
  }

  start(characters: readonly string[], listener: TypingListener): void {
    this.stop();
    const job = { keystrokes: characters.map(keystrokeFor), listener, done: 0, skipped: 0, refusedSince: null };
    this.job = job;
    if (this.clock.now() >= this.pressedAt + KEY_PERIOD_MS) this.press(job);
    else this.pressInTurn(job);
  }

  stop(): void {
    const { job } = this;
    if (!job) return;
    this.job = null;
    this.timer.clear();
    this.sender.holdKeys([]);
    job.listener.onEnd({ done: job.done, skipped: job.skipped });
  }

  private press(job: Job): void {
    for (; job.done < job.keystrokes.length && !job.keystrokes[job.done]; job.done += 1) job.skipped += 1;
    const keystroke = job.keystrokes[job.done];
    if (!keystroke) return this.stop();
    // Keys tapped before Send come first, or a Backspace would eat into this text.
    if (this.sender.isTappingKeys) return this.pressInTurn(job);

    const shift = keystroke.shift !== (this.capsLock && keystroke.isLetter);
    const taken = this.sender.holdKeys([keystroke.usage], shift ? MODIFIER.leftShift : MODIFIER.none);
    this.pressedAt = this.clock.now();
    if (!taken) {
      // Withdrawn, or the sender would offer the press again by itself and the character would come twice.
      this.sender.holdKeys([]);
      return this.refused(job);
    }
    job.refusedSince = null;
    job.done += 1;
    this.timer.set(KEY_DOWN_MS, () => this.release(job));
    job.listener.onProgress({ done: job.done, skipped: job.skipped });
  }

  private release(job: Job): void {
    if (this.sender.holdKeys([])) this.pressInTurn(job);
    else this.refused(job);
  }

  private pressInTurn(job: Job): void {
    this.timer.set(Math.max(KEY_UP_MS, this.pressedAt + KEY_PERIOD_MS - this.clock.now()), () => this.press(job));
  }

  private refused(job: Job): void {
    job.refusedSince ??= this.clock.now();
    if (this.clock.now() - job.refusedSince >= GIVE_UP_MS) this.stop();
    else this.timer.set(KEY_DOWN_MS, () => this.release(job));
  }
}
