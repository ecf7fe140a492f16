import * as fc from 'fast-check';

import { WEAR_MODES } from '../../src';
import {
  createConstantTrace,
  createFixedPose,
  createFixture,
  createReach,
  generateTrace,
  getErrorDegrees,
  mouseReports,
  PHYSIOLOGICAL_TREMOR,
  sumMovementAfter,
  totalMovement,
} from './fixture';

it('preserves the direction of a reach in every wear mode, at any wrist roll and both sample rates', () => {
  const degrees = fc.integer({ min: -10, max: 10 });
  const reaches = fc.record({
    wearMode: fc.constantFrom(...WEAR_MODES),
    sampleRateHz: fc.constantFrom(50, 100),
    roll: fc.integer({ min: -180, max: 180 }),
    target: fc.record({ right: degrees, up: degrees }),
  });
  fc.assert(
    fc.property(reaches, ({ wearMode, sampleRateHz, roll, target }) => {
      const movements = [createFixedPose({ roll }), createReach(target, 1.5, 0.6)];
      const trace = generateTrace({ seconds: 2.5, wearMode, sampleRateHz, movements });
      expect(getErrorDegrees(totalMovement(createFixture({ wearMode }).playSamples(trace)), target)).toBeLessThan(0.2);
    }),
  );
});

it('compensates for a wrist that rolls during the reach', () => {
  const trace = generateTrace({ seconds: 3, movements: [createReach({ right: 15, roll: 80 }, 2, 0.6)] });
  expect(getErrorDegrees(totalMovement(createFixture().playSamples(trace)), { right: 15 })).toBeLessThan(0.15);
});

it('does not move the pointer for wrist roll alone', () => {
  const movements = [createFixedPose({ up: 30 }), createReach({ roll: 120 }, 1.5, 0.6)];
  const reports = createFixture().playSamples(generateTrace({ seconds: 3, movements }));
  expect(getErrorDegrees(totalMovement(reports))).toBeLessThan(0.1);
});

it('keeps the pointer still while the arm points straight up', () => {
  const trace = generateTrace({ seconds: 10, movements: [PHYSIOLOGICAL_TREMOR, createFixedPose({ up: 90 })] });
  const reports = mouseReports(createFixture().playSamples(trace));
  const pathLengthCounts = reports.reduce((sum, { dx, dy }) => sum + Math.hypot(dx, dy), 0);
  // Half a degree in 10 s, which covers the wrist's own movement.
  expect(pathLengthCounts).toBeLessThan(22);
});

it('moves in a straight line as the arm passes through the vertical', () => {
  const movements = [PHYSIOLOGICAL_TREMOR, createFixedPose({ up: 60, roll: 30 }), createReach({ up: 40 }, 2, 2)];
  const reports = createFixture().playSamples(generateTrace({ seconds: 5, movements }));
  expect(getErrorDegrees(totalMovement(reports), { up: 40 })).toBeLessThan(0.5);
});

it('converges on gravity when the sensors start during a swing', () => {
  const movements = [PHYSIOLOGICAL_TREMOR, createReach({ right: 40 }, -0.1, 0.5), createReach({ up: 10 }, 2.5, 0.5)];
  const reports = createFixture().playSamples(generateTrace({ seconds: 3.2, movements }));
  expect(getErrorDegrees(sumMovementAfter(2.4, reports), { up: 10 })).toBeLessThan(0.3);
});

it('reinitialises the up vector after a sensor restart', () => {
  const { air, playSamples } = createFixture();
  playSamples(generateTrace({ seconds: 2 }));
  air.restart();
  const movements = [createFixedPose({ roll: 90 }), createReach({ right: 10 }, 4.1, 0.5)];
  const reports = playSamples(generateTrace({ seconds: 4.7, movements }).filter(({ t }) => t >= 4));
  expect(getErrorDegrees(totalMovement(reports), { right: 10 })).toBeLessThan(0.3);
});

it('does not jump when the sensors restart in another pose', () => {
  const { air, playSamples } = createFixture({ stabilise: true });
  playSamples(createConstantTrace(100, { gz: -2 }));
  air.restart();
  const movements = [createFixedPose({ right: 50, up: 25, roll: 70 })];
  const reports = playSamples(generateTrace({ seconds: 6, movements }).filter(({ t }) => t >= 4));
  expect(reports.filter(({ at }) => at >= 4000)).toEqual([]);
});

it('does not jump when the wear mode changes', () => {
  const { scheduleAction, updateSettings, playSamples } = createFixture();
  scheduleAction(2, () => updateSettings({ wearMode: 'hand' }));
  scheduleAction(3, () => updateSettings({ wearMode: 'rightWrist', rotation: 180 }));
  const reports = playSamples(generateTrace({ seconds: 4, movements: [createFixedPose({ up: 25, roll: 50 })] }));
  expect(reports.filter(({ at }) => at >= 2000)).toEqual([]);
});
