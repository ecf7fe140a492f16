import { createSession } from '@/session/createSession';

import { twoHosts } from '../../../../test/standIns/connectedSession';
import { ManualClock } from '../../../../test/standIns/ManualClock';
import { createStandInPlatform, type StandInOptions, type StandInPlatform } from '../../../../test/standIns/platform';

export { LAPTOP, startConnectedSession, TV } from '../../../../test/standIns/connectedSession';
export { fingersOn } from '../../../../test/support/fingers';
export * from '../../../../test/support/readReports';
export { typedText } from '../../../../test/support/typedText';

/** Lets every promise that can settle do so. */
export const settle = () => new Promise(setImmediate);

/** Starts the app beside a bonded laptop and TV, and leaves it on whatever screen it opens with. */
export async function launch(
  prepare: (platform: StandInPlatform) => unknown = () => {},
  options: Partial<StandInOptions> = {},
) {
  const clock = new ManualClock();
  const [laptop, tv] = twoHosts();
  const platform = createStandInPlatform({ clock, hosts: [laptop, tv], ...options });
  prepare(platform);
  const session = createSession(platform);
  await settle();
  const pass = async (ms = 0) => {
    clock.advance(ms);
    await settle();
  };
  return { ...session, ...platform, clock, laptop, tv, pass, state: session.stores.connection.getState };
}
