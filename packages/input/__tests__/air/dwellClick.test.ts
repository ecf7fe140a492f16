import {
  buttonChanges,
  createFixture,
  createMovement,
  createReach,
  createTremorMovement,
  generateTrace,
  getErrorDegrees,
  PHYSIOLOGICAL_TREMOR,
  type Fixture,
} from './fixture';

const REACH = createReach({ right: 6 }, 2, 0.4);
const REACH_THEN_REST = generateTrace({ seconds: 8, movements: [PHYSIOLOGICAL_TREMOR, REACH] });

describe('resting after a reach', () => {
  it('clicks exactly once', () => {
    const reports = createFixture({ dwellClick: true }).playSamples(REACH_THEN_REST);
    expect(buttonChanges(reports)).toMatchObject([{ buttons: 1 }, { buttons: 0 }]);
  });

  it('clicks 1 s after the pointer settles', () => {
    const [press] = buttonChanges(createFixture({ dwellClick: true }).playSamples(REACH_THEN_REST));
    expect(press?.at).toBeGreaterThan(3250);
    expect(press?.at).toBeLessThanOrEqual(3400);
  });

  it('clicks at the end of the reach', () => {
    const [press] = buttonChanges(createFixture({ dwellClick: true }).playSamples(REACH_THEN_REST));
    expect(getErrorDegrees(press, { right: 6 })).toBeLessThan(0.15);
  });

  it('emits the countdown and click events', () => {
    const { playSamples, events } = createFixture({ dwellClick: true });
    playSamples(REACH_THEN_REST);
    expect(events).toEqual([
      { type: 'dwelling', remainingMs: expect.closeTo(750, -2) },
      { type: 'dwelling', remainingMs: null },
      { type: 'clicked' },
    ]);
  });
});

it('restarts the countdown when the pointer moves again', () => {
  const trace = generateTrace({ seconds: 6, movements: [REACH, createReach({ up: 2 }, 3, 0.3)] });
  const [press] = buttonChanges(createFixture({ dwellClick: true }).playSamples(trace));
  expect(press?.at).toBeGreaterThan(4100);
});

it('clicks during tremor with Stabilise on', () => {
  const trace = generateTrace({ seconds: 8, movements: [createTremorMovement(0.6), REACH] });
  const reports = createFixture({ dwellClick: true, stabilise: true }).playSamples(trace);
  expect(buttonChanges(reports)).toHaveLength(2);
});

it('is not armed by slow drift', () => {
  const { playSamples, events } = createFixture({ dwellClick: true });
  playSamples(generateTrace({ seconds: 30, movements: [PHYSIOLOGICAL_TREMOR, createMovement({ right: 0.3 }, (t) => t)] }));
  expect(events).toEqual([]);
});

it('does not count time without samples as rest', () => {
  const { playSamples, clock, reports } = createFixture({ dwellClick: true });
  playSamples(REACH_THEN_REST.filter(({ t }) => t < 2.5));
  clock.advance(5000);
  expect(buttonChanges(reports)).toEqual([]);
});

it('adds no click after a tap on Left', () => {
  const reports = createFixture({ dwellClick: true }).playSamples(REACH_THEN_REST, [{ down: 2.8, up: 2.9 }]);
  expect(buttonChanges(reports)).toHaveLength(2);
});

it.each<[string, (fixture: Fixture) => void]>([
  ['Dwell click is switched off', ({ updateSettings }) => updateSettings({ dwellClick: false })],
  ['a drawer opens', ({ updateSettings }) => updateSettings({ covered: true })],
  ['Hold is switched on', ({ sender }) => sender.setHold(true)],
  ['Pause is held', ({ scheduleTouch }) => scheduleTouch('pause', { down: 3, up: 5 })],
  ['the crown turns', ({ air }) => air.scroll(1)],
  ['the sensors restart', ({ air }) => air.restart()],
  ['input is cancelled', ({ air }) => air.cancel()],
])('ends the countdown without a click when %s', (_, interruptCountdown) => {
  const fixture = createFixture({ dwellClick: true });
  fixture.scheduleAction(3, () => interruptCountdown(fixture));
  fixture.playSamples(REACH_THEN_REST);
  expect(fixture.events.filter(({ type }) => type !== 'touched')).toEqual([
    { type: 'dwelling', remainingMs: expect.any(Number) },
    { type: 'dwelling', remainingMs: null },
  ]);
});
