import { Timer } from '@wristwand/hid';

import { createClock } from '@/platform/clock/createClock';

import { ManualClock } from '../../../../test/standIns/ManualClock';
import { createWatchModule } from './fakes/watchModule';

function setUp({ earlyMs = 0 } = {}) {
  const time = new ManualClock();
  const alarm = new Timer(time);
  const watch = createWatchModule();
  watch.setAlarm.mockImplementation((ms: number) => alarm.set(ms - earlyMs, () => watch.send('alarm', {})));
  const clock = createClock(watch, time.now);
  const ran: string[] = [];
  const note = (name: string) => () => void ran.push(`${name} at ${time.now()}`);
  return { time, watch, clock, ran, note };
}

test('tasks run at their own times, and in the order set when those are equal', () => {
  const { time, clock, ran, note } = setUp();
  clock.after(5000, note('timeout'));
  clock.after(10, note('release'));
  clock.after(10, note('press'));
  time.advance(6000);
  expect(ran).toEqual(['release at 10', 'press at 10', 'timeout at 5000']);
  expect(time.pendingTimers).toBe(0);
});

test('an alarm that rings early runs nothing early', () => {
  const { time, clock, ran, note } = setUp({ earlyMs: 0.5 });
  clock.after(10, note('release'));
  time.advance(20);
  expect(ran).toEqual(['release at 10']);
});

test('after a stall, overdue tasks run by their deadlines, and one can still cancel the next', () => {
  const { time, clock, ran, note } = setUp();
  clock.after(30, note('last'));
  const cancel = clock.after(20, note('cancelled'));
  clock.after(10, cancel);
  clock.after(5, note('first'));
  time.stall(100);
  time.advance(0);
  expect(ran).toEqual(['first at 100', 'last at 100']);
});

test('a timeout that is put off a hundred times in a second costs one native call', () => {
  const { time, watch, clock, ran, note } = setUp();
  const timer = new Timer(clock);
  for (let sample = 0; sample < 100; sample += 1) {
    time.advance(10);
    timer.set(2000, note('timeout'));
  }
  expect(watch.setAlarm).toHaveBeenCalledTimes(1);
  time.advance(5000);
  expect(ran).toEqual(['timeout at 3000']);
});

test('a task can set another', () => {
  const { time, clock, ran, note } = setUp();
  clock.after(10, () => clock.after(10, note('next')));
  time.advance(50);
  expect(ran).toEqual(['next at 20']);
});

test('a task that throws does not stop the clock', () => {
  const { time, clock, ran, note } = setUp();
  clock.after(10, () => {
    throw new Error('broken');
  });
  clock.after(10, note('release'));
  expect(() => time.advance(10)).toThrow('broken');
  time.advance(0);
  expect(ran).toEqual(['release at 10']);
});
