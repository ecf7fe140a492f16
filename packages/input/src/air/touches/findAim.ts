import { continues, countsBetween, sizeOf, stepBetween } from '../counts';
import { COUNTS_PER_DEGREE } from '../pointer/formulas';
import type { Counts } from '../types';
import type { Trail } from './Trail';

/** The arm starts to meet the finger up to this long before the screen feels it. */
const JOLT_LEAD_MS = 220;
/** No touch knocks the arm further than this. */
const MAX_JOLT = 6 * COUNTS_PER_DEGREE;
const STRIDE_MS = 60;
/** An arm that goes further than this in a stride has not settled yet. */
const REACHING = 0.2 * COUNTS_PER_DEGREE;

/** Where the user was aiming when they touched the device, before the touch jolted it. */
export function findAim(trail: Trail, touchedAt: number): Counts {
  const aim = endOfReach(trail, touchedAt - JOLT_LEAD_MS, touchedAt);
  const touched = trail.placeAt(touchedAt);
  return countsBetween(aim, touched) > MAX_JOLT ? touched : aim;
}

/** Follows the movement that was under way at `from`, if any, until it stopped or was knocked aside. */
function endOfReach(trail: Trail, from: number, until: number): Counts {
  let place = trail.placeAt(from);
  let stride = stepBetween(trail.placeAt(from - STRIDE_MS), place);
  if (sizeOf(stride) < REACHING) return place;
  for (let moment = from; moment < until; moment += STRIDE_MS) {
    const next = trail.placeAt(moment + STRIDE_MS);
    const nextStride = stepBetween(place, next);
    if (!continues(stride, nextStride)) break;
    place = next;
    stride = nextStride;
  }
  return place;
}
