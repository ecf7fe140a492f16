import { continues, countsBetween, sizeOf, stepBetween } from '../counts';
import { COUNTS_PER_DEGREE } from '../pointer/formulas';
import type { Counts } from '../types';
import type { Trail } from './Trail';

/** The arm starts to meet the finger up to this long before the screen feels it. */
const JOLT_LEAD_MS = 220;
/** No touch knocks the arm further than this. */
const MAX_JOLT = 6 * COUNTS_PER_DEGREE;
const STRIDE_MS = 60;
/** An arm that goes further than this in a stride has not settled. */
const REACHING = 0.2 * COUNTS_PER_DEGREE;
/** Enough to cover the jolt's lead. */
const MAX_STRIDES = 4;

/** Where the user was aiming when they touched the device, before the touch jolted it. */
export function findAim(trail: Trail, touchedAt: number): Counts {
  const aim = trail.placeAt(followReach(trail, touchedAt - JOLT_LEAD_MS, STRIDE_MS));
  const touched = trail.placeAt(touchedAt);
  return countsBetween(aim, touched) > MAX_JOLT ? touched : aim;
}

/** When the movement that is under way began. */
export function findSetOff(trail: Trail, now: number): number {
  return followReach(trail, now - STRIDE_MS, -STRIDE_MS);
}

/** Follows the reach under way at `from`, forwards or back in time, to the moment when it stops or is knocked aside. */
function followReach(trail: Trail, from: number, strideMs: number): number {
  const strideTo = (moment: number): Counts => stepBetween(trail.placeAt(moment - strideMs), trail.placeAt(moment));
  let end = from;
  let heading = strideTo(from);
  if (sizeOf(heading) < REACHING) return end;
  for (let strides = 1; strides <= MAX_STRIDES; strides += 1) {
    const moment = from + strides * strideMs;
    const stride = strideTo(moment);
    // The samples may only have been late.
    if (sizeOf(stride) === 0) continue;
    if (!continues(heading, stride)) break;
    end = moment;
    heading = stride;
  }
  return end;
}
