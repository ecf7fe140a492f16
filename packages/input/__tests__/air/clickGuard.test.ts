import * as fc from 'fast-check';

import type { SentReport } from '../../../../test/standIns/transcript';
import {
  buttonChanges,
  createConstantTrace,
  createFixture,
  createMovement,
  createReach,
  createTapJolt,
  generateTrace,
  getErrorDegrees,
  mouseReports,
  totalMovement,
} from './fixture';

const JOLT_DEGREES = { right: 0.6, up: -1.1 };
/** About four counts. */
const TOLERANCE_DEGREES = 0.1;

function createTap(touchDownSeconds: number) {
  return { down: touchDownSeconds, up: touchDownSeconds + 0.07 };
}

describe('a tap that jolts the arm by up to 2° on each axis', () => {
  const TARGET = { right: 5 };
  const degrees = fc.integer({ min: -20, max: 20 }).map((tenths) => tenths / 10);
  const joltedTap = fc.record({ right: degrees, up: degrees, durationMs: fc.integer({ min: 30, max: 280 }) });

  function assertForEachTap(assertReports: (reports: SentReport[]) => void) {
    fc.assert(
      fc.property(joltedTap, ({ durationMs, ...jolt }) => {
        const trace = generateTrace({ seconds: 3.5, movements: [createReach(TARGET, 1.5, 0.5), createTapJolt(jolt, 2.5)] });
        assertReports(createFixture().playSamples(trace, [{ down: 2.5, up: 2.5 + durationMs / 1000 }]));
      }),
      { numRuns: 40 },
    );
  }

  it('presses where the user aimed', () => {
    assertForEachTap((reports) => {
      const [press] = buttonChanges(reports);
      expect(getErrorDegrees(press, TARGET)).toBeLessThan(TOLERANCE_DEGREES);
    });
  });

  it('releases where it pressed', () => {
    assertForEachTap((reports) => {
      const [press, release] = buttonChanges(reports);
      expect(release).toMatchObject({ buttons: 0, x: press?.x, y: press?.y });
    });
  });

  it('leaves the pointer where the user aimed', () => {
    assertForEachTap((reports) => {
      expect(getErrorDegrees(totalMovement(reports), TARGET)).toBeLessThan(TOLERANCE_DEGREES);
    });
  });
});

describe('a click', () => {
  it.each([1.5, 4, 15])('does not undo a %d° reach that ended 10 ms earlier', (right) => {
    const trace = generateTrace({ seconds: 3, movements: [createReach({ right }, 2, 0.4)] });
    const [press] = buttonChanges(createFixture().playSamples(trace, [createTap(2.41)]));
    expect(getErrorDegrees(press, { right })).toBeLessThan(TOLERANCE_DEGREES);
  });

  it('lands at the end of a reach that overlaps the jolt', () => {
    const movements = [createReach({ right: 8 }, 2, 0.4), createTapJolt(JOLT_DEGREES, 2.55)];
    const [press] = buttonChanges(createFixture().playSamples(generateTrace({ seconds: 3, movements }), [createTap(2.55)]));
    expect(getErrorDegrees(press, { right: 8 })).toBeLessThan(0.2);
  });

  it('during a sweep lands at the touch-down position', () => {
    const reports = createFixture().playSamples(createConstantTrace(200, { gz: -0.4 }), [createTap(0.995)]);
    expect(buttonChanges(reports).map(({ x }) => x)).toEqual([1000, 1000]);
  });

  it('during a sweep discards no movement', () => {
    const reports = createFixture().playSamples(createConstantTrace(200, { gz: -0.4 }), [createTap(0.995)]);
    expect(totalMovement(reports).x).toBe(2000);
  });

  it.each([0.1, 0.25, 0.35])('lands at the end of a reach that started %d s after the previous click', (delaySeconds) => {
    const trace = generateTrace({ seconds: 4, movements: [createReach({ right: 4 }, 2 + delaySeconds, 0.35)] });
    const reports = createFixture().playSamples(trace, [createTap(2), createTap(2.35 + delaySeconds)]);
    const secondPress = buttonChanges(reports)[2];
    expect(getErrorDegrees(secondPress, { right: 4 })).toBeLessThan(TOLERANCE_DEGREES);
  });
});

describe('a double-click', () => {
  it.each([0.15, 0.25, 0.4, 0.45])('with taps %d s apart lands both clicks on one position', (intervalSeconds) => {
    const movements = [createTapJolt(JOLT_DEGREES, 2), createTapJolt({ right: 0.9, up: -1.2 }, 2 + intervalSeconds)];
    const taps = [createTap(2), createTap(2 + intervalSeconds)];
    const reports = createFixture().playSamples(generateTrace({ seconds: 4, movements }), taps);
    const positions = buttonChanges(reports).map(({ x, y }) => ({ x, y }));
    expect(positions).toEqual(Array(4).fill(positions[0]));
  });
});

describe.each([
  [12, 2],
  [12, 1.92],
  [2, 2.05],
  [0.5, 2.4],
])('a %d° drag that starts at %d s, with touch-down at 2 s', (right, startSeconds) => {
  function playDrag() {
    const trace = generateTrace({ seconds: 3.5, movements: [createReach({ right }, startSeconds, 0.45)] });
    const [press, release] = buttonChanges(createFixture().playSamples(trace, [{ down: 2, up: 3 }]));
    return { press, release };
  }

  it('presses at its start', () => {
    expect(getErrorDegrees(playDrag().press)).toBeLessThan(TOLERANCE_DEGREES);
  });

  it('releases at its end', () => {
    expect(getErrorDegrees(playDrag().release, { right })).toBeLessThan(TOLERANCE_DEGREES);
  });
});

it('does not turn the jolt of a long press into a drag', () => {
  const trace = generateTrace({ seconds: 4, movements: [createTapJolt({ up: -0.7 }, 2)] });
  const [press, release] = buttonChanges(createFixture().playSamples(trace, [{ down: 2, up: 3.5 }]));
  expect(release).toMatchObject({ buttons: 0, x: press?.x, y: press?.y });
});

describe('the pointer stays where it was aimed', () => {
  // A touch at 2 s, after which the user turns the arm to look at the watch.
  const trace = generateTrace({
    seconds: 4,
    movements: [createTapJolt(JOLT_DEGREES, 2), createReach({ right: -25, up: 10 }, 2.3, 0.5)],
  });

  it('during a swipe and under the drawer that it opens', () => {
    const { scheduleAction, scheduleTouch, updateSettings, playSamples } = createFixture();
    scheduleTouch('left', { down: 2, up: 2.2 }, -60);
    scheduleAction(2.2, () => updateSettings({ covered: true }));
    expect(getErrorDegrees(totalMovement(playSamples(trace)))).toBeLessThan(TOLERANCE_DEGREES);
  });

  it('under a menu opened by a tap outside the buttons', () => {
    const { scheduleAction, updateSettings, playSamples } = createFixture();
    scheduleAction(2.08, () => updateSettings({ covered: true }));
    expect(getErrorDegrees(totalMovement(playSamples(trace)))).toBeLessThan(TOLERANCE_DEGREES);
  });

  it.each(['pause', 'scroll'] as const)('while a finger holds %s', (target) => {
    const { scheduleTouch, playSamples } = createFixture();
    scheduleTouch(target, { down: 2, up: 3 });
    expect(getErrorDegrees(totalMovement(playSamples(trace)))).toBeLessThan(TOLERANCE_DEGREES);
  });
});

describe('a crown turn that rocks the arm', () => {
  function playCrownTurn() {
    const { air, scheduleAction, playSamples } = createFixture();
    for (let index = 0; index < 10; index += 1) scheduleAction(2 + index / 10, () => air.scroll(1));
    const rocking = createMovement({ up: 0.8 }, (t) => (t > 1.9 && t < 2.9 ? Math.sin(3 * Math.PI * (t - 1.9)) ** 2 : 0));
    return playSamples(generateTrace({ seconds: 4, movements: [rocking] }));
  }

  it('sends only wheel steps while it lasts', () => {
    const reports = mouseReports(playCrownTurn()).filter(({ at }) => at > 2050 && at < 2950);
    expect(reports).toMatchObject(Array.from({ length: 9 }, () => ({ dx: 0, dy: 0, wheel: -1 })));
  });

  it('leaves the pointer where it was aimed', () => {
    expect(getErrorDegrees(totalMovement(playCrownTurn()))).toBeLessThan(TOLERANCE_DEGREES);
  });
});

it('resumes pointing after a drawer closes, without the jolt of the closing tap', () => {
  const { scheduleAction, updateSettings, playSamples } = createFixture({ covered: true });
  scheduleAction(3.1, () => updateSettings({ covered: false }));
  const movements = [createTapJolt(JOLT_DEGREES, 3.03), createReach({ up: 3 }, 3.6, 0.3)];
  const reports = playSamples(generateTrace({ seconds: 4, movements }));
  expect(getErrorDegrees(totalMovement(reports), { up: 3 })).toBeLessThan(TOLERANCE_DEGREES);
});

it('keeps pointing while a finger rests on the background', () => {
  const { scheduleTouch, playSamples } = createFixture();
  scheduleTouch('background', { down: 2, up: 9 });
  const reports = playSamples(generateTrace({ seconds: 4, movements: [createReach({ right: 6 }, 2.5, 0.5)] }));
  expect(getErrorDegrees(totalMovement(reports), { right: 6 })).toBeLessThan(TOLERANCE_DEGREES);
});

it('discards the movement buffered for a press when the touch is cancelled', () => {
  const { air, scheduleAction, scheduleTouch, playSamples } = createFixture();
  scheduleTouch('left', { down: 0.005, up: 0.2 });
  scheduleAction(0.12, () => air.cancel());
  expect(playSamples(createConstantTrace(11, { gz: -2 }).slice(1))).toEqual([]);
});
