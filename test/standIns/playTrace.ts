import type { MotionSample, TouchSink } from '@wristwand/input';

import type { ManualClock } from './ManualClock';

/** When a finger landed and lifted, in seconds on the trace's clock. */
export type Tap = { down: number; up: number };

type Player = { clock: ManualClock; feed: (sample: MotionSample) => void; button: TouchSink };

/** Timestamps that fall this far behind have started again, and aren't merely out of order. */
const CLOCK_RESET_MS = 250;
/** Long enough for whatever is still waiting to be sent. */
const RUN_OUT_MS = 1000;
const FINGER = { id: 0, x: 0, y: 0 };

/** Delivers samples and taps, each at its own time. */
export function playTrace(
  { clock, feed, button }: Player,
  samples: readonly MotionSample[],
  taps: readonly Tap[] = [],
): void {
  const touches = taps.flatMap(({ down, up }) => [
    { at: down * 1000, run: () => button.down(FINGER) },
    { at: up * 1000, run: () => button.up(FINGER) },
  ]);
  const readings = withDeliveryTimes(samples).map(({ at, sample }) => ({ at, run: () => feed(sample) }));
  for (const { at, run } of [...readings, ...touches].sort((a, b) => a.at - b.at)) {
    clock.advanceTo(at);
    run();
  }
  clock.advance(RUN_OUT_MS);
}

/** A sample is delivered at its timestamp, except that time goes on steadily past a stray one, or a reset clock. */
function withDeliveryTimes(samples: readonly MotionSample[]): { at: number; sample: MotionSample }[] {
  let at = 0;
  let offset = 0;
  return samples.map((sample, index) => {
    const [before, after] = [samples[index - 1]?.t ?? -Infinity, samples[index + 1]?.t ?? Infinity];
    const ms = 1000 * (before <= after ? Math.min(Math.max(sample.t, before), after) : sample.t);
    if (ms + offset < at - CLOCK_RESET_MS) offset = at - ms;
    at = Math.max(at, ms + offset);
    return { at, sample };
  });
}
