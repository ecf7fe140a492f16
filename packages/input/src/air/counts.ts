import type { Counts } from './types';

/** The cosine of 30°. */
const SAME_WAY = 0.87;

export function stepBetween(from: Counts, to: Counts): Counts {
  return { x: to.x - from.x, y: to.y - from.y };
}

export function sizeOf({ x, y }: Counts): number {
  return Math.sqrt(x * x + y * y);
}

export function countsBetween(from: Counts, to: Counts): number {
  return sizeOf(stepBetween(from, to));
}

/** Whether the second movement carries on in the direction of the first. */
export function continues(first: Counts, second: Counts): boolean {
  return first.x * second.x + first.y * second.y > SAME_WAY * sizeOf(first) * sizeOf(second);
}
