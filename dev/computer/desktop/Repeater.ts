/** Time in milliseconds. `after` returns a function that cancels the task. */
export type Scheduler = { now: () => number; after: (ms: number, task: () => void) => () => void };

/** Runs one task over and over until it is stopped or given another. */
export class Repeater {
  private cancel: (() => void) | null = null;

  constructor(private readonly scheduler: Scheduler) {}

  start(firstMs: number, everyMs: number, task: () => void): void {
    this.stop();
    this.cancel = this.scheduler.after(firstMs, () => {
      this.start(everyMs, everyMs, task);
      task();
    });
  }

  stop(): void {
    this.cancel?.();
    this.cancel = null;
  }
}
