import { fingersOn } from '../../../test/support/fingers';
import { openSender } from '../../../test/support/openSender';
import { buttonChanges, totalMovement } from '../../../test/support/readReports';
import { Touchpad } from '../src';

type Script = ReturnType<typeof fingersOn>;

/** Plays a gesture, waits for silence, and says what the host got. */
function play(gesture: (fingers: Script) => unknown) {
  const { sender, clock, reports } = openSender();
  const events = [];
  const touchpad = new Touchpad({ sender, clock, onEvent: (event) => events.push(event) });
  touchpad.setMenuArea({ x: 70, y: 0, width: 56, height: 48 });
  gesture(fingersOn(touchpad, clock));
  clock.advance(5000);
  const changes = buttonChanges(reports);
  return { events, changes, reports, host: { ...totalMovement(reports), buttons: changes.map(({ buttons }) => buttons) } };
}

const twoDown = (f: Script) => f.down(60, 80).wait(40).down(110, 80, 1);

const CASES: [string, (fingers: Script) => unknown, object][] = [
  [
    'a swipe moves ×1.5, its start included',
    (f) => f.down(50, 80).move(54, 80).move(58, 78).move(90, 60).up(),
    { x: 60, y: -30 },
  ],
  ['a tap clicks and does not nudge', (f) => f.down(50, 80).move(53, 84).wait(80).up(), { buttons: [1, 0] }],
  ['199 ms is a tap', (f) => f.tap(50, 80, 199), { buttons: [1, 0] }],
  ['200 ms is not', (f) => f.tap(50, 80, 200), {}],
  ['9.9 dp is a tap', (f) => f.down(50, 80).move(59.9, 80).up(), { buttons: [1, 0] }],
  ['10 dp is a move', (f) => f.down(50, 80).move(60, 80).up(), { x: 15 }],
  ['out and back is no tap', (f) => f.down(50, 80).move(70, 80).move(50, 80).up(), {}],
  ['a slow small move arrives whole', (f) => f.down(50, 80).move(54, 80).wait(250).move(56, 80).up(), { x: 9 }],
  ['moving after 499 ms only moves', (f) => f.down(50, 80).wait(499).move(70, 80).wait(100).up(), { x: 30 }],
  ['moving after 500 ms drags', (f) => f.down(50, 80).wait(500).move(70, 80).up(), { x: 30, buttons: [1, 0] }],
  ['a hold with a wobble sends nothing', (f) => f.down(50, 80).wait(600).move(52.9, 80).up(), {}],
  ['3 dp after a hold is a drag', (f) => f.down(50, 80).wait(600).move(53, 80).up(), { x: 4, buttons: [1, 0] }],
  ['a pause in a swipe starts no drag', (f) => f.down(50, 80).move(70, 80).wait(900).move(90, 80).up(), { x: 60 }],
  [
    'a second finger does not end a drag',
    (f) => f.down(50, 80).wait(500).move(60, 80).down(9, 90, 1).move(9, 9, 1).up(1).move(70, 80).up(),
    { x: 30, buttons: [1, 0] },
  ],
  ['two fingers right-click', (f) => twoDown(f).wait(100).up(0).wait(70).up(1), { buttons: [2, 0] }],
  ['whichever lifts first', (f) => twoDown(f).move(62, 83).wait(199).up(1).wait(199).up(0), { buttons: [2, 0] }],
  ['two fingers for 200 ms do not', (f) => twoDown(f).wait(200).up(0).up(1), {}],
  ['nor with one staying 200 ms longer', (f) => twoDown(f).up(0).wait(200).up(1), {}],
  ['nor beside a resting finger', (f) => f.down(60, 80).wait(200).down(110, 80, 1).up(1).up(0), {}],
  ['nor three', (f) => twoDown(f).down(90, 120, 2).up(0).up(1).up(2), {}],
  ['two fingers down by 19 dp do nothing', (f) => twoDown(f).move(60, 99).move(110, 99, 1).up(0).up(1), {}],
  ['by 20 dp they scroll up a step', (f) => twoDown(f).move(60, 100).move(110, 100, 1).up(0).up(1), { wheel: 1 }],
  ['up by 60 dp they scroll down three', (f) => twoDown(f).move(60, 20).move(110, 20, 1).up(0).up(1), { wheel: -3 }],
  [
    'the finger that lifts last moves nothing',
    (f) => twoDown(f).move(60, 40).move(110, 40, 1).up(0).move(150, 0, 1).up(1),
    { wheel: -2 },
  ],
  ['a cancelled tap does not click', (f) => f.down(50, 80).move(53, 80).cancel().cancel().up(), {}],
  [
    'a cancelled drag lets go',
    (f) => f.down(50, 80).wait(500).move(70, 80).cancel().move(90, 80),
    { x: 30, buttons: [1, 0] },
  ],
  [
    'a drag whose lift was lost ends at the next touch',
    (f) => f.down(50, 80).wait(500).move(70, 80).tap(9, 90, 300),
    { x: 30, buttons: [1, 0] },
  ],
  ['a swipe from the chip moves', (f) => f.down(96, 20).move(96, 60).up(), { y: 60 }],
];

test.each(CASES)('%s', (_name, gesture, expected) => {
  expect(play(gesture).host).toEqual({ x: 0, y: 0, wheel: 0, buttons: [], ...expected });
});

test('fractions of a count carry over', () => {
  const { host } = play((f) => {
    f.down(0, 80);
    for (let step = 1; step <= 400; step += 1) f.wait(10).move(step * 0.3, 80);
    f.up();
  });
  expect(host.x).toBe(180);
});

test.each([299, 301])('a second tap %i ms after the first clicks on the same spot, and neither waits', (gap) => {
  const { changes } = play((f) => f.tap(50, 80).wait(gap).down(58, 86).move(60, 90).wait(60).up());
  expect(changes.map(({ at }) => at)).toEqual([60, 100, 120 + gap, 160 + gap]);
  expect(changes.flatMap(({ x, y }) => [x, y])).toEqual(Array(8).fill(0));
});

test('a hold ticks, and its drag presses before it moves', () => {
  const { events, changes } = play((f) => f.down(50, 80).wait(500).move(70, 80).up());
  expect(events).toEqual(['held']);
  expect(changes.map(({ x }) => x)).toEqual([0, 30]);
});

test('a tap on the chip opens the menu and sends nothing', () => {
  expect(play((f) => f.tap(96, 20))).toMatchObject({ events: ['menuTapped'], reports: [] });
});

test.each([
  { dpPerSecond: 7, expectedButtons: [1, 0] },
  { dpPerSecond: 9, expectedButtons: [] },
  { dpPerSecond: 19, expectedButtons: [] },
])(
  'constant movement at $dpPerSecond dp/s sends the button sequence $expectedButtons',
  ({ dpPerSecond, expectedButtons }) => {
    const { host } = play((fingers) => {
      fingers.down(50, 80);
      for (let elapsedMs = 10; elapsedMs <= 2000; elapsedMs += 10)
        fingers.wait(10).move(50 + (dpPerSecond * elapsedMs) / 1000, 80);
      fingers.up();
    });
    expect(host.buttons).toEqual(expectedButtons);
  },
);

test.each([100, 300])('a single 6 dp slip at %i ms does not cancel a hold', (slipTimeMs) => {
  const { events } = play((fingers) => fingers.down(50, 80).wait(slipTimeMs).move(56, 80).wait(500).up());
  expect(events).toEqual(['held']);
});
