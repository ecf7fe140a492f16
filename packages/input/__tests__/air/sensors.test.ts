import * as fc from 'fast-check';

import type { MotionSample } from '../../src';
import {
  busiestSecond,
  createConstantTrace,
  createFixture,
  createReach,
  generateTrace,
  getErrorDegrees,
  mouseReports,
  PHYSIOLOGICAL_TREMOR,
  sumMovementAfter,
  totalMovement,
} from './fixture';

/** Returns one set of overrides per copy of the sample to deliver: none drops it, and two duplicate it. */
type Fault = (sample: MotionSample, index: number) => Partial<MotionSample>[];

/** 200 samples of 10 counts each, with `fault` applied from `firstIndex` to `lastIndex` inclusive. */
function createFaultyTrace(firstIndex: number, lastIndex: number, fault: Fault) {
  return createConstantTrace(200, { gz: -0.4 }).flatMap((sample, index) => {
    if (index < firstIndex || index > lastIndex) return [sample];
    return fault(sample, index).map((overrides) => Object.assign({}, sample, overrides));
  });
}

describe.each([
  ['every sample delivered twice', createFaultyTrace(0, 199, () => [{}, {}]), 2000],
  ['one repeated timestamp', createFaultyTrace(50, 50, () => [{ t: 0.49 }]), 2000],
  ['one backward timestamp', createFaultyTrace(50, 50, () => [{ t: 0.47 }]), 2000],
  ['one timestamp far in the future', createFaultyTrace(50, 50, () => [{ t: 1e6 }]), 2000],
  ['a sensor clock reset', createFaultyTrace(100, 199, ({ t }) => [{ t: t - 1 }]), 2000],
  ['a gap of 0.5 s', createFaultyTrace(50, 99, () => []), 1500],
  ['one NaN rate', createFaultyTrace(50, 50, () => [{ gx: NaN }]), 2000],
  ['one out-of-range rate', createFaultyTrace(50, 50, () => [{ gz: 1e9 }]), 2000],
  ['an accelerometer dropout', createFaultyTrace(50, 99, () => [{ az: NaN }]), 2000],
  ['an accelerometer that starts late', createFaultyTrace(0, 9, () => [{ az: 0 }]), 2000],
])('with %s', (_, trace, expectedX) => {
  it(`moves ${expectedX} counts in total`, () => {
    expect(totalMovement(createFixture().playSamples(trace))).toMatchObject({ x: expectedX, y: 0 });
  });

  it("sends at most three samples' movement in one report", () => {
    const reports = mouseReports(createFixture().playSamples(trace));
    expect(Math.max(...reports.map(({ dx }) => dx))).toBeLessThanOrEqual(30);
  });
});

it('divides a delay evenly among late samples that share a timestamp', () => {
  // The first late sample is worth 100 counts instead of 10, and must not be weighted by the whole delay.
  const trace = createFaultyTrace(50, 65, (_, index) => [{ t: 0.65, gz: index === 50 ? -4 : -0.4 }]);
  expect(Math.abs(totalMovement(createFixture().playSamples(trace)).x - 2090)).toBeLessThanOrEqual(1);
});

it.each([5, NaN])('keeps moving when every timestamp is %d', (t) => {
  const { air, clock, reports } = createFixture();
  for (const sample of createConstantTrace(100, { t, gz: -0.4 })) {
    clock.advance(10);
    air.sample(sample);
  }
  expect(totalMovement(reports).x).toBeGreaterThanOrEqual(950);
});

describe('with up to 9 ms of timestamp jitter', () => {
  const jitteredTrace = fc
    .array(fc.integer({ min: -9, max: 9 }), { minLength: 200, maxLength: 200 })
    .map((jitterMs) => createFaultyTrace(1, 198, ({ t }, index) => [{ t: t + (jitterMs[index] ?? 0) / 1000 }]));

  it('preserves the total movement', () => {
    fc.assert(
      fc.property(jitteredTrace, (trace) => {
        expect(totalMovement(createFixture().playSamples(trace)).x).toBe(2000);
      }),
    );
  });

  it('stays within the rate cap', () => {
    fc.assert(
      fc.property(jitteredTrace, (trace) => {
        expect(busiestSecond(createFixture().playSamples(trace))).toBeLessThanOrEqual(100);
      }),
    );
  });
});

it('recovers its accuracy after any sequence of invalid samples', () => {
  const value = fc.oneof(fc.double(), fc.double({ min: -30, max: 30 }), fc.integer({ min: -30, max: 30 }));
  const arbitrarySample = fc.record({ t: value, gx: value, gy: value, gz: value, ax: value, ay: value, az: value });
  const target = { right: 10, up: 10 };
  const validTrace = generateTrace({ seconds: 9, movements: [createReach(target, 8, 0.5)] });
  fc.assert(
    fc.property(fc.array(arbitrarySample, { maxLength: 40, size: 'max' }), fc.boolean(), (invalidSamples, stabilise) => {
      const { air, playSamples } = createFixture({ stabilise });
      for (const sample of invalidSamples) air.sample(sample);
      expect(getErrorDegrees(sumMovementAfter(7, playSamples(validTrace)), target)).toBeLessThan(0.5);
    }),
  );
});

it('does not drift after a gap during which the arm moved', () => {
  const movements = [PHYSIOLOGICAL_TREMOR, createReach({ up: 10, roll: 20 }, 10, 0.5)];
  const trace = generateTrace({ seconds: 20, movements }).filter(({ t }) => t < 10 || t > 10.5);
  const reports = createFixture().playSamples(trace);
  expect(getErrorDegrees({ x: 0, y: sumMovementAfter(10, reports).y })).toBeLessThan(0.3);
});

it('stops within 250 ms of the end of a flick, at any sample and report rate, with Stabilise on or off', () => {
  const flicks = fc.record({
    sampleRateHz: fc.constantFrom(50, 100),
    reportRate: fc.constantFrom(50, 100),
    stabilise: fc.boolean(),
    radiansPerSecond: fc.integer({ min: 20, max: 300 }).map((tenths) => tenths / 10),
    sampleCount: fc.integer({ min: 2, max: 25 }),
  });
  fc.assert(
    fc.property(flicks, ({ sampleRateHz, reportRate, stabilise, radiansPerSecond, sampleCount }) => {
      const { sender, playSamples } = createFixture({ stabilise });
      sender.setRate(reportRate);
      const flick = createConstantTrace(sampleCount, { gz: -radiansPerSecond }, sampleRateHz);
      const rest = createConstantTrace(100, {}, sampleRateHz).slice(sampleCount);
      const flickEndMs = (1000 * (sampleCount - 1)) / sampleRateHz;
      expect(playSamples([...flick, ...rest]).at(-1)?.at).toBeLessThanOrEqual(flickEndMs + 250);
    }),
    { numRuns: 300 },
  );
});
