import type { Body } from '@/modules/watch';
import { createHardware, DETENT_DP } from '@/platform/hardware/createHardware';
import type { HardwareEvents } from '@/platform/hardware/Hardware';

import { createWatchModule } from './fakes/watchModule';

function setUp(event: keyof HardwareEvents, body: Partial<Body> = {}) {
  const watch = createWatchModule(body);
  const hardware = createHardware(watch);
  const heard: unknown[] = [];
  hardware.on(event, (payload) => heard.push(...Object.values(payload)));
  const turnDown = (...turns: number[]) => {
    for (const detents of turns) watch.send('rotaryTurned', { dp: -detents * DETENT_DP });
  };
  return { watch, hardware, heard, turnDown };
}

test.each([
  [{ watch: true, round: true }, 'round'],
  [{ watch: true, round: false }, 'square'],
  [{ watch: false, round: false }, 'phone'],
])('%j is %s', (body, formFactor) => {
  expect(createHardware(createWatchModule(body)).formFactor).toBe(formFactor);
});

test("a smooth crown's movement adds up to whole detents", () => {
  const { heard, turnDown } = setUp('crown');
  turnDown(0.5, 0.25, 0.5, 1.75);
  expect(heard).toEqual([1, 2]);
});

test('turning back does not first have to undo a part of a detent', () => {
  const { heard, turnDown } = setUp('crown');
  turnDown(0.75, -0.5, -0.5);
  expect(heard).toEqual([-1]);
});

test('a bezel gives one detent for each click, whatever its size', () => {
  const { heard, turnDown } = setUp('crown', { notchedRotary: true });
  turnDown(3, 0.1, 0, -3);
  expect(heard).toEqual([1, 1, -1]);
});

test('keys are passed on', () => {
  const { watch, heard } = setUp('key');
  watch.send('keyPressed', { key: 'back' });
  watch.send('keyPressed', { key: 'stem2' });
  expect(heard).toEqual(['back', 'stem2']);
});

test.each([
  [true, 0.5, 0.64],
  [true, 0.9, 1],
  [false, 0.5, 0.5],
])('with round %s, a touch on %d of the window covers %d of the screen', (round, share, coverage) => {
  const { watch, heard } = setUp('largeTouch', { round });
  watch.send('largeTouch', { share });
  expect(heard).toEqual([expect.closeTo(coverage)]);
});

test('of all changes to the screen, only a turn is a rotation', () => {
  const { watch, hardware, heard } = setUp('rotationChanged');
  watch.changeScreen({ rotation: 180 });
  watch.changeScreen({ lit: false });
  expect(heard).toEqual([180]);
  expect(hardware.rotation()).toBe(180);
});
