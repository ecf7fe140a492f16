import * as fc from 'fast-check';

import { WEAR_MODES } from '../../src';
import { createConstantTrace, createFixture, FACE_UP, mouseReports, NO_ACCELEROMETER, totalMovement } from './fixture';

describe.each([
  ['face up', FACE_UP],
  ['with no accelerometer', NO_ACCELEROMETER],
])('on a noiseless signal, %s', (_, acceleration) => {
  it.each([
    ['leftWrist', { gz: -0.4 }, 10, 0],
    ['leftWrist', { gy: -0.4 }, 0, -10],
    ['rightWrist', { gz: -0.4 }, 10, 0],
    ['rightWrist', { gy: -0.4 }, 0, 10],
    ['hand', { gz: 0.4 }, -10, 0],
    ['hand', { gx: 0.4 }, 0, -10],
  ] as const)('%s maps each sample of %j to (%d, %d)', (wearMode, rates, dx, dy) => {
    const trace = createConstantTrace(1000, { ...rates, ...acceleration });
    const expected = trace.map(({ t }) => ({ at: t * 1000, buttons: 0, dx, dy, wheel: 0 }));
    expect(mouseReports(createFixture({ wearMode }).playSamples(trace))).toEqual(expected);
  });

  it('sends exactly 25 counts per rad/s per sample, at any rate that fits the reports', () => {
    const milliradiansPerSecond = fc.oneof(fc.integer({ min: -5000, max: 5000 }), fc.integer({ min: -50, max: 50 }));
    const rates = fc.record({ x: milliradiansPerSecond, y: milliradiansPerSecond, z: milliradiansPerSecond });
    fc.assert(
      fc.property(fc.constantFrom(...WEAR_MODES), rates, (wearMode, { x, y, z }) => {
        const trace = createConstantTrace(200, { gx: x / 1000, gy: y / 1000, gz: z / 1000, ...acceleration });
        const downwardRate = { leftWrist: y, rightWrist: -y, hand: -x }[wearMode];
        // 200 samples give 5 counts per mrad/s.
        const expected = { x: expect.closeTo(-5 * z), y: expect.closeTo(5 * downwardRate) };
        expect(totalMovement(createFixture({ wearMode }).playSamples(trace))).toMatchObject(expected);
      }),
    );
  });

  it('carries fractions of a count over to later samples', () => {
    const reports = createFixture().playSamples(createConstantTrace(12, { gz: -0.01, ...acceleration }));
    expect(mouseReports(reports)).toMatchObject([30, 70, 110].map((at) => ({ at: expect.closeTo(at), dx: 1 })));
  });
});

it('doubles the counts per sample at 50 Hz', () => {
  const reports = mouseReports(createFixture().playSamples(createConstantTrace(50, { gz: -0.4 }, 50)));
  // The first sample has no interval, and counts as 10 ms.
  expect(reports.map(({ dx }) => dx)).toEqual([10, ...Array(49).fill(20)]);
});

it.each([
  [0, { gy: -0.4 }],
  [90, { gx: -0.4 }],
  [180, { gy: 0.4 }],
  [270, { gx: 0.4 }],
] as const)('moves up for a raised left arm with the display rotated %d°', (rotation, rates) => {
  const reports = createFixture({ rotation }).playSamples(createConstantTrace(10, rates));
  expect(totalMovement(reports)).toMatchObject({ x: 0, y: -100 });
});

describe('Stabilise', () => {
  it('applies an exponential moving average with α = 0.35', () => {
    const reports = mouseReports(createFixture({ stabilise: true }).playSamples(createConstantTrace(5, { gz: -4 })));
    // The step response to 100 counts per sample is 35, 57.75, 72.54, 82.15, 88.40, and fractions carry over.
    expect(reports.map(({ dx }) => dx)).toEqual([35, 57, 73, 82, 88]);
  });

  it('zeroes an axis below 0.05 rad/s while the other axis moves', () => {
    const reports = createFixture({ stabilise: true }).playSamples(createConstantTrace(500, { gz: -0.049, gy: 1 }));
    expect(totalMovement(reports).x).toBe(0);
  });

  it('passes an axis above 0.05 rad/s unattenuated', () => {
    const reports = createFixture({ stabilise: true }).playSamples(createConstantTrace(500, { gy: 0.051 }));
    // The average exceeds 0.05 from the tenth sample, which leaves 491 samples of just under 1.275 counts.
    expect(totalMovement(reports).y).toBe(625);
  });

  it('resets its average when it is switched off and on', () => {
    const { scheduleAction, updateSettings, playSamples } = createFixture({ stabilise: true });
    scheduleAction(0.095, () => updateSettings({ stabilise: false }));
    scheduleAction(0.5, () => updateSettings({ stabilise: true }));
    const reports = playSamples([...createConstantTrace(10, { gz: -4 }), ...createConstantTrace(100, {}).slice(10)]);
    expect(reports).toHaveLength(10);
  });
});
