import type { Clock } from '@wristwand/hid';

import type { WatchModule } from '@/modules/watch';

type Task = { due: number; run: () => void };

const monotonicNow = (): number => performance.now();

/** For a build without the native modules, which has no link to keep time for. */
export const foregroundClock: Clock = {
  now: monotonicNow,
  after: (ms, task) => {
    const timeout = setTimeout(task, ms);
    return () => clearTimeout(timeout);
  },
};

/**
 * React Native's timers fire only on display frames, and not at all once the activity pauses. Here all tasks share
 * one native alarm, set for the earliest. Cancelling never leaves JavaScript: the alarm rings, and finds nothing due.
 */
export function createClock(watch: WatchModule, now: () => number = monotonicNow): Clock {
  const tasks = new Set<Task>();
  let alarmAt = Infinity;

  function ringBy(due: number): void {
    if (due >= alarmAt) return;
    alarmAt = due;
    watch.setAlarm(Math.max(0, Math.ceil(due - now())));
  }

  watch.addListener('alarm', () => {
    const time = now();
    const dueTasks = [...tasks].filter(({ due }) => due <= time).sort((a, b) => a.due - b.due);
    try {
      for (const task of dueTasks) {
        // An earlier task may have cancelled this one.
        if (tasks.delete(task)) task.run();
      }
    } finally {
      alarmAt = Infinity;
      ringBy(Math.min(...Array.from(tasks, ({ due }) => due)));
    }
  });

  return {
    now,
    after: (ms, run) => {
      const task = { due: now() + ms, run };
      tasks.add(task);
      ringBy(task.due);
      return () => void tasks.delete(task);
    },
  };
}
