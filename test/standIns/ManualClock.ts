import type { Cancel, Clock } from '@wristwand/hid';

type Task = { at: number; run: () => void };

/** A clock that moves only when it is told to. */
export class ManualClock implements Clock {
  private time = 0;
  private tasks: Task[] = [];

  /** `lateness` gives the milliseconds by which each timer overshoots, as real ones do. */
  constructor(private readonly lateness: () => number = () => 0) {}

  get pendingTimers(): number {
    return this.tasks.length;
  }

  readonly now = (): number => this.time;

  readonly after = (ms: number, run: () => void): Cancel => {
    const task = { at: this.time + Math.max(0, ms) + this.lateness(), run };
    this.tasks.splice(this.tasks.findLastIndex(({ at }) => at <= task.at) + 1, 0, task);
    return () => {
      this.tasks = this.tasks.filter((other) => other !== task);
    };
  };

  advance(ms: number): void {
    this.advanceTo(this.time + ms);
  }

  /** Runs each timer that falls due, at its own time. A moment in the past leaves the time as it is. */
  advanceTo(moment: number): void {
    for (let task = this.tasks[0]; task && task.at <= moment; task = this.tasks[0]) {
      this.tasks.shift();
      this.time = Math.max(this.time, task.at);
      task.run();
    }
    this.time = Math.max(this.time, moment);
  }

  /** Lets time pass with no timer running, as when the JavaScript thread is blocked. */
  stall(ms: number): void {
    this.time += ms;
  }
}
