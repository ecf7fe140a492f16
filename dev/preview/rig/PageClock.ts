import type { Cancel, Clock } from '@wristwand/hid';

type Task = { at: number; run: () => void; timeout?: ReturnType<typeof setTimeout> };

/**
 * The one clock of the app, the arm and the computer. It keeps real time until a test holds it.
 * Animations aren't on it, so screens and drawers still settle while it is held.
 */
export class PageClock implements Clock {
  private readonly tasks = new Set<Task>();
  private heldAt: number | null = null;
  private offset = 0;

  readonly now = (): number => this.heldAt ?? performance.now() + this.offset;

  readonly after = (ms: number, run: () => void): Cancel => {
    const task: Task = { at: this.now() + Math.max(0, ms), run };
    this.tasks.add(task);
    if (this.heldAt === null) this.arm(task);
    return () => this.remove(task);
  };

  hold(): void {
    // A whole millisecond, so that a test's sums land exactly on the thresholds that it aims at.
    this.heldAt = Math.ceil(this.now());
    for (const task of this.tasks) clearTimeout(task.timeout);
  }

  /** Runs each task that falls due, at its own time, and leaves the clock held. */
  async advance(ms: number): Promise<void> {
    this.hold();
    const end = this.now() + ms;
    for (let task = this.earliest(); task && task.at <= end; task = this.earliest()) {
      this.heldAt = Math.max(this.now(), task.at);
      this.fire(task);
      // Promises and React's effects may set the next timer, so they run before time moves on.
      await scheduler.postTask(() => {}, { priority: 'background' });
    }
    this.heldAt = end;
  }

  resume(): void {
    if (this.heldAt === null) return;
    this.offset = this.heldAt - performance.now();
    this.heldAt = null;
    for (const task of this.tasks) this.arm(task);
  }

  private arm(task: Task): void {
    // A browser's timer can fire a fraction early by `performance.now()`.
    task.timeout = setTimeout(
      () => (this.now() < task.at ? this.arm(task) : this.fire(task)),
      Math.ceil(task.at - this.now()),
    );
  }

  private earliest(): Task | undefined {
    return [...this.tasks].sort((a, b) => a.at - b.at)[0];
  }

  private fire(task: Task): void {
    this.remove(task);
    task.run();
  }

  private remove(task: Task): void {
    clearTimeout(task.timeout);
    this.tasks.delete(task);
  }
}
