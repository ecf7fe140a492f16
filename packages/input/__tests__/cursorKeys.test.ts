import { KEY } from '@wristwand/hid';

import { fingersOn } from '../../../test/support/fingers';
import { openSender } from '../../../test/support/openSender';
import { keyboardReports } from '../../../test/support/readReports';
import { CursorKeys } from '../src';

type Gesture = (fingers: ReturnType<typeof fingersOn>) => unknown;

const nameOf = (usage: number) => Object.keys(KEY).find((name) => KEY[name] === usage);

/** Plays a gesture on a 200 dp screen. `sent` has a word for each report: its keys, or a dash for none. */
function play(gesture: Gesture, diagonals = false) {
  const { sender, clock, reports } = openSender();
  const events = [];
  const keys = new CursorKeys({ sender, clock, onEvent: ({ type }) => events.push(type) });
  keys.setSize({ width: 200, height: 200 });
  keys.diagonals = diagonals;
  gesture(fingersOn(keys, clock));
  clock.advance(5000);
  const sent = keyboardReports(reports).map((report) => report.keys.map(nameOf).join('+') || '-');
  return { sent: sent.join(' '), times: reports.map(({ at }) => at), quit: events.includes('longPressed') };
}

const CASES: [string, Gesture, string][] = [
  ['each edge is its arrow', (f) => f.tap(100, 5).tap(195, 100).tap(100, 195).tap(5, 100), 'up - right - down - left -'],
  [
    'just inside the outer 30% is an edge',
    (f) => f.tap(59.9, 100).tap(140.1, 100).tap(100, 59.9).tap(100, 140.1),
    'left - right - up - down -',
  ],
  ['just outside it is the centre', (f) => f.tap(60, 100, 300).tap(140, 100, 300).tap(100, 60, 300).tap(100, 140, 300), ''],
  ['corners send nothing', (f) => f.tap(170, 30).tap(30, 30).tap(30, 170).tap(170, 170), ''],
  ['sliding changes keys', (f) => f.down(100, 20).move(105, 25).move(180, 100).up(), 'up right -'],
  ['sliding from a dead corner reaches an edge', (f) => f.down(170, 30).move(170, 100).up(), 'right -'],
  [
    'an edge touch does nothing over the centre',
    (f) => f.down(20, 100).move(100, 100).wait(2000).move(130, 100).up(),
    'left -',
  ],
  ['3.9 dp past the border keeps the key pressed', (f) => f.down(150, 100).move(136.1, 100).move(150, 100).up(), 'right -'],
  [
    '4.1 dp past the border releases the key',
    (f) => f.down(150, 100).move(135.9, 100).move(150, 100).up(),
    'right - right -',
  ],
  ['two fingers hold two arrows', (f) => f.down(100, 20).down(180, 100, 1).up(0).up(1), 'up up+right right -'],
  ['a cancelled touch lets go', (f) => f.down(100, 20).cancel().move(180, 100), 'up -'],
  ['one tap in the centre is nothing', (f) => f.tap(100, 100), ''],
  ['a second within 300 ms is Enter', (f) => f.tap(100, 100).wait(300).tap(104, 96, 199), 'enter -'],
  ['after 301 ms it is not', (f) => f.tap(100, 100).wait(301).tap(100, 100), ''],
  ['nor if it lasts 200 ms', (f) => f.tap(100, 100).tap(100, 100, 200), ''],
  ['it may move 9.9 dp', (f) => f.tap(100, 100).down(100, 100).move(109.9, 100).up(), 'enter -'],
  ['but not 10', (f) => f.tap(100, 100).down(100, 100).move(110, 100).up(), ''],
  ['three taps are one Enter', (f) => f.tap(100, 100).tap(100, 100).tap(100, 100), 'enter -'],
  ['a swipe up is Escape, with no arrow', (f) => f.down(100, 100).move(100, 10).up(), 'escape -'],
  ['left is Backspace', (f) => f.down(100, 100).move(10, 120).up(), 'backspace -'],
  ['down is Space', (f) => f.down(100, 100).move(80, 190).up(), 'space -'],
  ['right by 24 dp is Tab', (f) => f.down(100, 100).move(124, 100).up(), 'tab -'],
  ['by 23.9 dp it is nothing', (f) => f.down(100, 100).move(123.9, 100).up(), ''],
  ['a cancelled swipe is nothing', (f) => f.down(100, 100).move(190, 100).cancel().up(), ''],
  ['a cancelled second tap is nothing', (f) => f.tap(100, 100).down(100, 100).cancel().up(), ''],
  ['two fingers in the centre are no double-tap', (f) => f.down(80, 100).down(120, 100, 1).up(0).up(1), ''],
  ['799 ms in the centre does not quit', (f) => f.tap(100, 100, 799), ''],
  ['nor does a slow swipe', (f) => f.down(100, 100).move(130, 100).wait(2000).up(), 'tab -'],
];

test.each(CASES)('%s', (_name, gesture, sent) => {
  expect(play(gesture)).toMatchObject({ sent, quit: false });
});

test('800 ms in the centre quits and sends nothing', () => {
  expect(play((f) => f.down(100, 100).wait(800).move(190, 100).up())).toMatchObject({ sent: '', quit: true });
});

test('an arrow is down exactly while it is touched, and a swiped key for 40 ms', () => {
  expect(play((f) => f.tap(190, 100, 1234)).times).toEqual([0, 1234]);
  expect(play((f) => f.down(100, 100).move(100, 10).wait(90).up()).times).toEqual([90, 130]);
});

test('with diagonals, one finger walks in eight directions', () => {
  const { sent } = play(
    (f) =>
      f
        .down(100, 20)
        .move(160, 40)
        .move(180, 100)
        .move(160, 160)
        .move(100, 180)
        .move(40, 160)
        .move(20, 100)
        .move(40, 40)
        .up(),
    true,
  );
  expect(sent).toBe('up up+right right down+right down down+left left up+left -');
});
