import type { SentReport } from '../../../../test/standIns/transcript';
import { Stabiliser } from '../../src/air/pointer/Stabiliser';
import {
  createBurst,
  createFixture,
  createReach,
  createTapJolt,
  createTremorMovement,
  generateTrace,
  getErrorDegrees,
  mouseReports,
  NO_ACCELEROMETER,
  PHYSIOLOGICAL_TREMOR,
  sumMovementAfter,
  totalMovement,
  type Movement,
} from './fixture';

function getPathLengthAfter(startSeconds: number, reports: readonly SentReport[]) {
  return mouseReports(reports)
    .filter(({ at }) => at > startSeconds * 1000)
    .reduce((sum, { dx, dy }) => sum + Math.hypot(dx, dy), 0);
}

function playStabilised(seconds: number, movements: Movement[]) {
  return createFixture({ stabilise: true }).playSamples(generateTrace({ seconds, movements }));
}

it.each([
  [0.15, 100, 5],
  [0.3, 100, 1],
  [1, 100, 2],
  [2, 100, 3],
  [1, 50, 4],
])('attenuates a %d° tremor tenfold at %d Hz', (amplitudeDegrees, sampleRateHz, seed) => {
  const trace = generateTrace({ seconds: 10, sampleRateHz, movements: [createTremorMovement(amplitudeDegrees, seed)] });
  const undampedLength = getPathLengthAfter(1, createFixture().playSamples(trace));
  const dampedLength = getPathLengthAfter(1, createFixture({ stabilise: true }).playSamples(trace));
  expect(dampedLength).toBeLessThan(undampedLength / 10);
});

it('damps a recurring tremor sooner than a first one', () => {
  const tremor = createTremorMovement(1);
  const firstOnset = playStabilised(14, [createBurst(tremor, 12, 14)]);
  const recurrence = playStabilised(14, [createBurst(tremor, 0, 4), createBurst(tremor, 12, 14)]);
  expect(getPathLengthAfter(12, recurrence)).toBeLessThan(0.75 * getPathLengthAfter(12, firstOnset));
});

it('preserves the length of a reach made during tremor', () => {
  const target = { right: 10, up: -7 };
  const reports = playStabilised(7, [createBurst(createTremorMovement(1), 0, 6), createReach(target, 3, 0.8)]);
  expect(getErrorDegrees(totalMovement(reports), target)).toBeLessThan(0.3);
});

it('adds no lag to Stabilise for a steady hand that reaches, corrects and taps', () => {
  const movements = [
    PHYSIOLOGICAL_TREMOR,
    createReach({ right: 12 }, 0.5, 0.4),
    createReach({ right: -1 }, 0.95, 0.25),
    createTapJolt({ right: 1 }, 1.8),
  ];
  const { air, clock, reports } = createFixture({ stabilise: true });
  const stabiliser = new Stabiliser();
  let expectedX = 0;
  for (const sample of generateTrace({ seconds: 3, movements })) {
    clock.advance(10);
    air.sample({ ...sample, ...NO_ACCELEROMETER });
    expectedX += 25 * stabiliser.apply({ x: -sample.gz, y: 0 }).x;
    expect(Math.abs(totalMovement(reports).x - expectedX)).toBeLessThan(1);
  }
});

it('adds no lag 6 s after the tremor has ended', () => {
  // Both traces end halfway through the reach, where a delay shows most.
  const reach = createReach({ right: 10 }, 10, 0.5);
  const afterTremor = sumMovementAfter(9, playStabilised(10.25, [createBurst(createTremorMovement(1), 0, 4), reach]));
  const withoutTremor = sumMovementAfter(9, playStabilised(10.25, [reach]));
  expect(Math.abs(afterTremor.x - withoutTremor.x)).toBeLessThanOrEqual(1);
});

it('stops within 250 ms of a flick made while tremor damping is active', () => {
  const reports = playStabilised(5, [createBurst(createTremorMovement(1), 0, 2.9), createReach({ right: 30 }, 3, 0.1)]);
  expect(reports.at(-1)?.at).toBeLessThanOrEqual(3100 + 250);
});
