import type { MotionSample } from '../../motion';
import { dot, type Vector } from './vector';

/** Beyond a sensor with all three axes at the end of their range: in rad/s, and in m/s². */
const MAX_RATE = 70;
const MAX_FORCE = 300;
/** In m/s². An accelerometer that hasn't started yet reads zero. */
const MIN_FORCE = 0.5;

/** Null where the reading is missing or impossible. */
export function gyroOf({ gx, gy, gz }: MotionSample): Vector | null {
  return within({ x: gx, y: gy, z: gz }, 0, MAX_RATE);
}

/** Null where the reading is missing or impossible. */
export function forceOf({ ax, ay, az }: MotionSample): Vector | null {
  return within({ x: ax, y: ay, z: az }, MIN_FORCE, MAX_FORCE);
}

function within(reading: Vector, least: number, most: number): Vector | null {
  const squared = dot(reading, reading);
  return squared >= least * least && squared <= most * most ? reading : null;
}
