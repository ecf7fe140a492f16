import { playTrace, type Tap } from '../../../../test/standIns/playTrace';
import { RADIANS_PER_DEGREE } from '../../../../test/standIns/traces';
import type { SentReport } from '../../../../test/standIns/transcript';
import { openSender } from '../../../../test/support/openSender';
import { totalMovement } from '../../../../test/support/readReports';
import { AirMouse, type AirEvent, type AirSettings, type AirTarget, type MotionSample } from '../../src';

export * from '../../../../test/standIns/traces';
export * from '../../../../test/support/readReports';

export type Fixture = ReturnType<typeof createFixture>;

export const FACE_UP = { ax: 0, ay: 0, az: 9.81 };
export const NO_ACCELEROMETER = { ax: NaN, ay: NaN, az: NaN };

const COUNTS_PER_DEGREE = 2500 * RADIANS_PER_DEGREE;
const DEFAULT_SETTINGS: AirSettings = {
  wearMode: 'leftWrist',
  stabilise: false,
  rotation: 0,
  slides: false,
  dwellClick: false,
  covered: false,
};

/** The distance from `position`, in counts, to a target in degrees, which defaults to the origin. */
export function getErrorDegrees(position: { x: number; y: number } | undefined, { right = 0, up = 0 } = {}) {
  if (!position) throw new Error('position is undefined: the expected report was not sent');
  return Math.hypot(position.x / COUNTS_PER_DEGREE - right, position.y / COUNTS_PER_DEGREE + up);
}

export function sumMovementAfter(startSeconds: number, reports: readonly SentReport[]) {
  return totalMovement(reports.filter(({ at }) => at > startSeconds * 1000));
}

/** Identical noiseless samples: still and face up, except for what `readings` overrides. */
export function createConstantTrace(sampleCount: number, readings: Partial<MotionSample>, sampleRateHz = 100) {
  const sample = { gx: 0, gy: 0, gz: 0, ...FACE_UP, ...readings };
  return Array.from({ length: sampleCount }, (_, index): MotionSample => ({ t: index / sampleRateHz, ...sample }));
}

export function createFixture(initialSettings: Partial<AirSettings> = {}) {
  const { sender, clock, reports } = openSender();
  const events: AirEvent[] = [];
  const air = new AirMouse({ sender, clock, onEvent: (event) => events.push(event) });
  let settings = DEFAULT_SETTINGS;

  function updateSettings(change: Partial<AirSettings>) {
    settings = { ...settings, ...change };
    air.configure(settings);
  }

  function scheduleAction(seconds: number, action: () => void) {
    clock.after(seconds * 1000 - clock.now(), action);
  }

  /** The finger moves by `dy` halfway between `down` and `up`. */
  function scheduleTouch(target: AirTarget, { down, up }: Tap, dy = 0) {
    const sink = air.touchesOn(target);
    scheduleAction(down, () => sink.down({ id: 0, x: 0, y: 0 }));
    scheduleAction((down + up) / 2, () => sink.move({ id: 0, x: 0, y: dy }));
    scheduleAction(up, () => sink.up({ id: 0, x: 0, y: dy }));
  }

  /** Returns every report sent so far. `taps` go to the Left button. */
  function playSamples(samples: readonly MotionSample[], taps: readonly Tap[] = []) {
    playTrace({ clock, feed: (sample) => air.sample(sample), button: air.touchesOn('left') }, samples, taps);
    return reports;
  }

  function getEvents(type: AirEvent['type']) {
    return events.filter((event) => event.type === type);
  }

  updateSettings(initialSettings);
  return { air, sender, clock, reports, events, getEvents, updateSettings, scheduleAction, scheduleTouch, playSamples };
}
