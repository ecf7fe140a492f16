import type { MotionSample } from '@wristwand/input';

import type { Settings } from '@/stores/saved';

import { startConnectedSession } from '../../test/standIns/connectedSession';
import { playTrace, type Tap } from '../../test/standIns/playTrace';
import type { SentReport } from '../../test/standIns/transcript';

/** Runs a recording through the whole app but for its screens, and returns what the app gave the radio. */
export async function replay(
  samples: readonly MotionSample[],
  settings: Partial<Settings>,
  taps: readonly Tap[] = [],
): Promise<{ descriptor: Uint8Array; reports: SentReport[] }> {
  const { session, platform, clock } = await startConnectedSession({ settings, mode: 'air' });
  const { descriptor, reports } = platform.hid;
  if (!descriptor) throw new Error('The app registered no descriptor');
  const button = session.controls.air.touchesOn('left');
  playTrace({ clock, button, feed: (sample) => platform.motion.feed(sample) }, samples, taps);
  return { descriptor, reports };
}
