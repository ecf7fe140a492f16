import type { AirTarget, Finger } from '../../src';
import { buttonChanges, createFixture, keyboardReports, mouseReports, type Fixture } from './fixture';

type Offset = [dx: number, dy: number];

function createFinger(dx = 0, dy = 0, id = 0): Finger {
  return { id, x: 100 + dx, y: 100 + dy };
}

/** Touches down, waits `holdMs`, moves through `offsets`, lifts at the last one, and lets pending timers run. */
function performTouch({ air, clock }: Fixture, target: AirTarget, holdMs: number, ...offsets: Offset[]) {
  const sink = air.touchesOn(target);
  sink.down(createFinger());
  clock.advance(holdMs);
  for (const offset of offsets) sink.move(createFinger(...offset));
  sink.up(createFinger(...(offsets.at(-1) ?? [0, 0])));
  clock.advance(1000);
}

describe('the buttons', () => {
  it.each([
    ['left', 1],
    ['right', 2],
  ] as const)('%s clicks on lift', (target, buttons) => {
    const fixture = createFixture();
    performTouch(fixture, target, 80, [6, 6]);
    expect(buttonChanges(fixture.reports)).toMatchObject([
      { at: 80, buttons },
      { at: 120, buttons: 0 },
    ]);
  });

  it.each([80, 400])('emit the touch and click events for a touch of %d ms', (holdMs) => {
    const fixture = createFixture();
    performTouch(fixture, 'left', holdMs);
    expect(fixture.events).toEqual([
      { type: 'touched', target: 'left', down: true },
      { type: 'clicked' },
      { type: 'touched', target: 'left', down: false },
    ]);
  });

  it('stay pressed from 150 ms until the lift', () => {
    const fixture = createFixture();
    performTouch(fixture, 'left', 400);
    expect(buttonChanges(fixture.reports)).toMatchObject([
      { at: 150, buttons: 1 },
      { at: 400, buttons: 0 },
    ]);
  });

  it('cannot start a swipe once pressed', () => {
    const fixture = createFixture();
    performTouch(fixture, 'left', 400, [0, 80]);
    expect(fixture.events.map(({ type }) => type)).toEqual(['touched', 'clicked', 'touched']);
  });

  it('can be held together', () => {
    const { air, clock, reports } = createFixture();
    air.touchesOn('left').down(createFinger());
    air.touchesOn('right').down(createFinger(60, 0, 1));
    clock.advance(200);
    expect(buttonChanges(reports).map(({ buttons }) => buttons)).toEqual([1, 3]);
  });

  it('ignore a second finger on the same button', () => {
    const { air, clock, reports } = createFixture();
    const leftButton = air.touchesOn('left');
    leftButton.down(createFinger());
    clock.advance(200);
    leftButton.down(createFinger(20, 0, 1));
    leftButton.up(createFinger(20, 0, 1));
    clock.advance(200);
    expect(buttonChanges(reports).map(({ buttons }) => buttons)).toEqual([1]);
  });
});

describe.each([80, 400])('with Hold on, a touch of %d ms on Left', (holdMs) => {
  function touchDuringHold() {
    const fixture = createFixture();
    fixture.sender.setHold(true);
    performTouch(fixture, 'left', holdMs);
    return fixture;
  }

  it('leaves the button down', () => {
    expect(buttonChanges(touchDuringHold().reports)).toMatchObject([{ buttons: 1 }]);
  });

  it('emits no click event', () => {
    expect(touchDuringHold().getEvents('clicked')).toEqual([]);
  });
});

describe.each(['left', 'right', 'pause', 'background'] as const)('a swipe from %s', (target) => {
  describe.each([
    [0, -50, 'up'],
    [0, 50, 'down'],
    [-50, 0, 'left'],
    [50, 0, null],
    [0, 20, null],
  ])('by (%d, %d)', (dx, dy, direction) => {
    it(`ends with direction ${direction}`, () => {
      const fixture = createFixture();
      performTouch(fixture, target, 100, [dx, dy]);
      expect(fixture.events.filter(({ type }) => type !== 'pulled')).toEqual([
        { type: 'touched', target, down: true },
        { type: 'touched', target, down: false },
        { type: 'swiped', direction },
      ]);
    });

    it('sends no report', () => {
      const fixture = createFixture();
      performTouch(fixture, target, 100, [dx, dy]);
      expect(fixture.reports).toEqual([]);
    });
  });

  it('emits its vertical offset once it exceeds 10 dp', () => {
    const fixture = createFixture();
    performTouch(fixture, target, 50, [0, 5], [0, 15], [30, 60], [0, 2]);
    expect(fixture.getEvents('pulled').slice(0, 3)).toMatchObject([{ dy: 15 }, { dy: 60 }, { dy: 2 }]);
  });

  it('has no direction if it returns to its start', () => {
    const fixture = createFixture();
    performTouch(fixture, target, 50, [0, 60], [0, 2]);
    expect(fixture.getEvents('swiped')).toMatchObject([{ direction: null }]);
  });
});

it('accepts a swipe on the background after a 2 s hold', () => {
  const fixture = createFixture();
  performTouch(fixture, 'background', 2000, [0, 50]);
  expect(fixture.getEvents('swiped')).toMatchObject([{ direction: 'down' }]);
});

it.each([
  [80, 1],
  [250, 1],
  [600, 0],
])('a touch of %d ms on Pause emits %d pauseTapped events', (holdMs, expectedCount) => {
  const fixture = createFixture();
  performTouch(fixture, 'pause', holdMs);
  expect(fixture.getEvents('pauseTapped')).toHaveLength(expectedCount);
});

describe.each([
  ['left', 80, 0x50],
  ['right', 80, 0x4f],
  ['right', 3000, 0x4f],
] as const)('with Slides on, a touch on %s for %d ms', (target, holdMs, usage) => {
  function touchSlideButton() {
    const fixture = createFixture({ slides: true });
    performTouch(fixture, target, holdMs);
    return fixture;
  }

  it('sends one 40 ms arrow key press', () => {
    const pressedAt = Math.min(holdMs, 150);
    expect(keyboardReports(touchSlideButton().reports)).toMatchObject([
      { at: pressedAt, keys: [usage] },
      { at: pressedAt + 40, keys: [] },
    ]);
  });

  it('sends no mouse report', () => {
    expect(mouseReports(touchSlideButton().reports)).toEqual([]);
  });

  it('emits one click event', () => {
    expect(touchSlideButton().getEvents('clicked')).toHaveLength(1);
  });
});

it('releases a button that was down when Slides was switched on', () => {
  const fixture = createFixture();
  fixture.scheduleAction(0.2, () => fixture.updateSettings({ slides: true }));
  performTouch(fixture, 'left', 400);
  expect(buttonChanges(fixture.reports)).toMatchObject([{ buttons: 1 }, { buttons: 0 }]);
});

describe('scrolling', () => {
  it('sends one wheel step per crown detent', () => {
    const { air, reports } = createFixture();
    for (const detents of [1, -1, 3]) air.scroll(detents);
    expect(mouseReports(reports).map(({ wheel }) => wheel)).toEqual([-1, 1, -3]);
  });

  it('sends one wheel step per 20 dp on the strip, with the content following the finger', () => {
    const fixture = createFixture();
    performTouch(fixture, 'scroll', 50, [0, 15], [0, 25], [0, 60], [0, 20]);
    expect(mouseReports(fixture.reports).map(({ wheel }) => wheel)).toEqual([1, 2, -2]);
  });

  it('on the strip is not a swipe', () => {
    const fixture = createFixture();
    performTouch(fixture, 'scroll', 50, [0, 60]);
    expect(fixture.events.map(({ type }) => type)).toEqual(['touched', 'touched']);
  });
});
