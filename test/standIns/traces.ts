import type { MotionSample, WearMode } from '@wristwand/input';

import { createTremor, sampleBetween, toDeviceAxes, type ArmPose } from './arm';
import { createRandom, gaussian } from './random';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** One additive component of the arm's pose, as a function of time in seconds. */
export type Movement = (t: number) => ArmPose;

export type TraceOptions = {
  seconds: number;
  movements?: readonly Movement[];
  wearMode?: WearMode;
  sampleRateHz?: number;
  /** In rad/s on the device's axes. */
  gyroBias?: readonly [x: number, y: number, z: number];
  seed?: number;
};

/** Standard deviations typical of a watch at 100 Hz, in rad/s and m/s². */
const GYRO_NOISE = 0.0015;
const ACCELEROMETER_NOISE = 0.02;
const FOREARM_METRES = 0.25;

/** Scales the angles, given in degrees, by `profile(t)`. */
export function createMovement({ right = 0, up = 0, roll = 0 }: Partial<ArmPose>, profile: (t: number) => number): Movement {
  return applyEnvelope(
    () => ({ right, up, roll }),
    (t) => profile(t) * RADIANS_PER_DEGREE,
  );
}

export function createFixedPose(degrees: Partial<ArmPose>): Movement {
  return createMovement(degrees, () => 1);
}

/** A point-to-point movement with the bell-shaped velocity profile of a human reach. */
export function createReach(degrees: Partial<ArmPose>, startSeconds: number, durationSeconds: number): Movement {
  return createMovement(degrees, (t) => {
    const progress = Math.min(Math.max((t - startSeconds) / durationSeconds, 0), 1);
    return progress - Math.sin(2 * Math.PI * progress) / (2 * Math.PI);
  });
}

/** The deflection starts 160 ms before `touchDownSeconds`, and the arm then recovers 70% of it. */
export function createTapJolt(degrees: Partial<ArmPose>, touchDownSeconds: number): Movement {
  const { right = 0, up = 0 } = degrees;
  return sumMovements([
    createReach(degrees, touchDownSeconds - 0.16, 0.2),
    createReach({ right: -0.7 * right, up: -0.7 * up }, touchDownSeconds + 0.04, 0.25),
  ]);
}

/** Irregular tremor of 4 to 7 Hz. An amplitude of 1° is about 0.5 rad/s RMS. */
export function createTremorMovement(amplitudeDegrees: number, seed = 1): Movement {
  const getOffset = createTremor(seed);
  return applyEnvelope(
    (t) => ({ ...getOffset(t), roll: 0 }),
    () => amplitudeDegrees * RADIANS_PER_DEGREE,
  );
}

/** Limits `movement` to an interval, with a half-second fade at each end. */
export function createBurst(movement: Movement, startSeconds: number, endSeconds: number): Movement {
  return applyEnvelope(movement, (t) => Math.max(0, Math.min(1, 2 * (t - startSeconds), 2 * (endSeconds - t))));
}

/** Present on every wrist, so a worn watch is never as still as one on a table. */
export const PHYSIOLOGICAL_TREMOR: Movement = createMovement({ right: 0.005, up: 0.008, roll: 0.025 }, (t) =>
  Math.sin(2 * Math.PI * 9.3 * t),
);

/** Simulates sensors at the end of a forearm, with noise, bias and the linear acceleration of the swing. */
export function generateTrace(options: TraceOptions): MotionSample[] {
  const { seconds, movements = [], wearMode = 'leftWrist', sampleRateHz = 100, gyroBias = [0, 0, 0], seed = 1 } = options;
  const getPose = sumMovements(movements);
  const random = createRandom(seed);
  const dt = 1 / sampleRateHz;
  return Array.from({ length: Math.round(seconds * sampleRateHz) }, (_, index) => {
    const t = index / sampleRateHz;
    const ideal = sampleBetween(getPose(t - dt), getPose(t), t, dt, wearMode);
    const [linearX, linearY, linearZ] = computeLinearAcceleration(getPose, t, dt, wearMode);
    return {
      t,
      gx: ideal.gx + gyroBias[0] + GYRO_NOISE * gaussian(random),
      gy: ideal.gy + gyroBias[1] + GYRO_NOISE * gaussian(random),
      gz: ideal.gz + gyroBias[2] + GYRO_NOISE * gaussian(random),
      ax: ideal.ax + linearX + ACCELEROMETER_NOISE * gaussian(random),
      ay: ideal.ay + linearY + ACCELEROMETER_NOISE * gaussian(random),
      az: ideal.az + linearZ + ACCELEROMETER_NOISE * gaussian(random),
    };
  });
}

function applyEnvelope(movement: Movement, envelope: (t: number) => number): Movement {
  return (t) => {
    const { right, up, roll } = movement(t);
    const gain = envelope(t);
    return { right: right * gain, up: up * gain, roll: roll * gain };
  };
}

function sumMovements(movements: readonly Movement[]): Movement {
  return (t) => {
    const sum = { right: 0, up: 0, roll: 0 };
    for (const movement of movements) {
      const { right, up, roll } = movement(t);
      sum.right += right;
      sum.up += up;
      sum.roll += roll;
    }
    return sum;
  };
}

/** The wrist's acceleration as the forearm rotates about the elbow. The `hand` wear mode has the arm's own axes. */
function computeLinearAcceleration(getPose: Movement, t: number, dt: number, wearMode: WearMode): [number, number, number] {
  const { gx, gy, gz } = sampleBetween(getPose(t - dt), getPose(t), t, dt, 'hand');
  const next = sampleBetween(getPose(t), getPose(t + dt), t, dt, 'hand');
  const lateral = gx * gy - (next.gz - gz) / dt;
  const axial = -(gx * gx + gz * gz);
  const normal = gz * gy + (next.gx - gx) / dt;
  return toDeviceAxes([FOREARM_METRES * lateral, FOREARM_METRES * axial, FOREARM_METRES * normal], wearMode);
}
