import {
  createBurst,
  createFixedPose,
  createFixture,
  createMovement,
  createReach,
  createTremorMovement,
  generateTrace,
  getErrorDegrees,
  NO_ACCELEROMETER,
  PHYSIOLOGICAL_TREMOR,
  sumMovementAfter,
  totalMovement,
} from './fixture';

const gyroBias = [0.01, -0.02, 0.015] as const;

describe('on a table', () => {
  it('sends no report with Stabilise on', () => {
    const reports = createFixture({ stabilise: true }).playSamples(generateTrace({ seconds: 5, gyroBias }));
    expect(reports).toEqual([]);
  });

  it.each([100, 50])('stops drifting within 2 s at %d Hz', (sampleRateHz) => {
    const reports = createFixture().playSamples(generateTrace({ seconds: 62, gyroBias, sampleRateHz }));
    expect(getErrorDegrees(sumMovementAfter(2, reports))).toBeLessThan(0.05);
  });

  it('stops drifting within 2 s with no accelerometer', () => {
    const trace = generateTrace({ seconds: 20, gyroBias }).map((sample) => Object.assign(sample, NO_ACCELEROMETER));
    const reports = createFixture().playSamples(trace);
    expect(getErrorDegrees(sumMovementAfter(2, reports))).toBeLessThan(0.05);
  });

  it('tracks a bias that changes slowly with temperature', () => {
    const trace = generateTrace({ seconds: 120, gyroBias });
    for (const sample of trace) sample.gz += 0.00005 * sample.t;
    const reports = createFixture().playSamples(trace);
    expect(getErrorDegrees(sumMovementAfter(2, reports))).toBeLessThan(0.1);
  });

  it.each([
    { newBias: [0, 0, 0], recoverySeconds: 2 },
    { newBias: [0.01, -0.02, 0.02], recoverySeconds: 25 },
  ] as const)('recovers within $recoverySeconds s when the bias steps to $newBias', ({ newBias, recoverySeconds }) => {
    const beforeStep = generateTrace({ seconds: 5, gyroBias });
    const afterStep = generateTrace({ seconds: 45, gyroBias: newBias }).slice(beforeStep.length);
    const reports = createFixture().playSamples([...beforeStep, ...afterStep]);
    expect(getErrorDegrees(sumMovementAfter(5 + recoverySeconds, reports))).toBeLessThan(0.05);
  });
});

describe('on the wrist', () => {
  it('removes vertical drift', () => {
    const movements = [PHYSIOLOGICAL_TREMOR, createFixedPose({ roll: 40 })];
    const reports = createFixture().playSamples(generateTrace({ seconds: 65, gyroBias, movements }));
    expect(getErrorDegrees({ x: 0, y: sumMovementAfter(5, reports).y })).toBeLessThan(0.3);
  });

  it('removes vertical drift during a 1° tremor', () => {
    // Uncorrected, this bias moves the pointer 34° in 30 s.
    const movements = [createBurst(createTremorMovement(1), 0, 30)];
    const reports = createFixture().playSamples(generateTrace({ seconds: 30, gyroBias, movements }));
    expect(getErrorDegrees({ x: 0, y: totalMovement(reports).y })).toBeLessThan(10);
  });

  it('removes horizontal drift once the wrist has rolled', () => {
    const movements = [PHYSIOLOGICAL_TREMOR, createReach({ roll: 60 }, 5, 2)];
    const reports = createFixture().playSamples(generateTrace({ seconds: 35, gyroBias, movements }));
    expect(getErrorDegrees(sumMovementAfter(25, reports))).toBeLessThan(0.3);
  });

  it('keeps the bias estimate across a sensor restart', () => {
    const { air, playSamples } = createFixture();
    playSamples(generateTrace({ seconds: 4, gyroBias }));
    air.restart();
    const movements = [PHYSIOLOGICAL_TREMOR, createFixedPose({ roll: 30 })];
    const reports = playSamples(generateTrace({ seconds: 16, gyroBias, movements }).filter(({ t }) => t >= 6));
    expect(getErrorDegrees(sumMovementAfter(5, reports))).toBeLessThan(0.2);
  });

  it('estimates no bias from 20 s of waving', () => {
    const waving = createMovement({ right: 30, up: 20, roll: 25 }, (t) => (t < 20 ? Math.sin(Math.PI * t) ** 3 : 0));
    const reports = createFixture().playSamples(generateTrace({ seconds: 31, movements: [PHYSIOLOGICAL_TREMOR, waving] }));
    expect(getErrorDegrees(sumMovementAfter(21, reports))).toBeLessThan(0.5);
  });

  it("estimates no bias from a vehicle's acceleration", () => {
    const trace = generateTrace({ seconds: 25, movements: [PHYSIOLOGICAL_TREMOR] });
    for (const sample of trace.filter(({ t }) => t >= 10 && t < 15)) sample.ax += 1;
    const reports = createFixture().playSamples(trace);
    expect(getErrorDegrees(sumMovementAfter(10, reports))).toBeLessThan(0.5);
  });
});

describe('slow aiming is not treated as bias', () => {
  it.each([
    [{ right: 3 }, 3, 4],
    [{ up: 3 }, 3, 4],
    [{ right: -3 }, 3, 6],
    [{ right: 3 }, 0, 4],
  ])('a reach of %j that starts at %d s and lasts %d s', (target, startSeconds, durationSeconds) => {
    const movements = [createReach(target, startSeconds, durationSeconds)];
    const reports = createFixture().playSamples(generateTrace({ seconds: startSeconds + durationSeconds + 3, movements }));
    expect(getErrorDegrees(totalMovement(reports), target)).toBeLessThan(0.15);
  });

  it.each([
    ['after a rest', 3, []],
    ['on a wrist that has never rested', 0, [PHYSIOLOGICAL_TREMOR]],
  ])('a pan at a constant rate %s', (_, startSeconds, otherMovements) => {
    const pan = createMovement({ right: 0.5, up: 0.2 }, (t) => Math.max(t - startSeconds, 0));
    const trace = generateTrace({ seconds: startSeconds + 10, movements: [pan, ...otherMovements] });
    const reports = createFixture().playSamples(trace);
    expect(getErrorDegrees(totalMovement(reports), { right: 5, up: 2 })).toBeLessThan(0.25);
  });
});
