export type Cancel = () => void;

/** The only source of time for input. Android pauses JavaScript's own timers with the activity, so they won't do. */
export type Clock = {
  /** Milliseconds since any fixed moment. Never decreases. */
  now: () => number;
  /** Runs `task` once, no sooner than `ms` from now. */
  after: (ms: number, task: () => void) => Cancel;
};

/** At most one pending task: setting it again replaces the last, so a state machine can't leak a timeout. */
export class Timer {
  private cancelPending: Cancel | null = null;

  constructor(private readonly clock: Clock) {}

  get pending(): boolean {
    return this.cancelPending !== null;
  }

  set(ms: number, task: () => void): void {
    this.clear();
    this.cancelPending = this.clock.after(ms, () => {
      this.cancelPending = null;
      task();
    });
  }

  clear(): void {
    this.cancelPending?.();
    this.cancelPending = null;
  }
}
