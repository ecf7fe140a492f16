import type { DisplayRotation, WearMode } from '../../motion';
import type { Turn } from '../types';
import type { Vector } from './vector';

/** Counts for each rad/s of one sample, */
const GAIN = 25;
/** when the sample lasts this many seconds. */
export const NOMINAL_INTERVAL = 0.01;

export const COUNTS_PER_RADIAN = GAIN / NOMINAL_INTERVAL;
export const COUNTS_PER_DEGREE = (COUNTS_PER_RADIAN * Math.PI) / 180;

/**
 * The formulas' x runs down the picture on the display and their y to its right: a quarter turn from Android's
 * axes, on which they would ignore a raised arm and follow the twist of the wrist.
 */
export function toFormulaAxes({ x, y, z }: Vector, rotation: DisplayRotation): Vector {
  switch (rotation) {
    case 0:
      return { x: -y, y: x, z };
    case 90:
      return { x: -x, y: -y, z };
    case 180:
      return { x: y, y: -x, z };
    case 270:
      return { x, y, z };
  }
}

export function turnOf(gyro: Vector, wearMode: WearMode): Turn {
  switch (wearMode) {
    case 'leftWrist':
      return { x: -gyro.z, y: -gyro.x };
    case 'rightWrist':
      return { x: -gyro.z, y: gyro.x };
    case 'hand':
      return { x: -gyro.z, y: -gyro.y };
  }
}
