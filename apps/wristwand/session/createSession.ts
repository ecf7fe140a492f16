import { HidSender } from '@wristwand/hid';

import type { Platform } from '@/platform/Platform';
import { applySettings } from '@/session/controls/applySettings';
import { Controls } from '@/session/controls/Controls';
import { followLink } from '@/session/controls/followLink';
import { routeHardware } from '@/session/controls/routeHardware';
import { runSensors } from '@/session/controls/runSensors';
import { Gate } from '@/session/Gate';
import { Hosts } from '@/session/Hosts';
import { Link } from '@/session/link/Link';
import { followPresence } from '@/session/presence/followPresence';
import { runService } from '@/session/presence/runService';
import { Wakefulness } from '@/session/presence/Wakefulness';
import { keepSaved } from '@/session/storage/keepSaved';
import { createStores, type Stores } from '@/stores';

export type Session = { platform: Platform; stores: Stores; gate: Gate; link: Link; hosts: Hosts; controls: Controls };

/**
 * The whole app but for its screens. It lasts as long as the process, because Android can destroy the
 * activity, and unmount React with it, while the link is still up.
 */
export function createSession(platform: Platform): Session {
  const { clock, files, hardware, hid } = platform;
  const stores = createStores(hardware.formFactor);
  const wakefulness = new Wakefulness(platform, stores);
  const sender = new HidSender({
    clock,
    transport: (id, bytes) => {
      wakefulness.noteInput();
      return hid.sendReport(id, bytes);
    },
    onHeldChange: (held) => stores.control.setState(held),
  });
  const link = new Link(platform, stores.connection, sender);
  const hosts = new Hosts(hid, stores, link);
  const controls = new Controls(platform, stores, sender);

  followLink(stores, link, hosts, controls);
  followPresence(platform, stores, link, controls, wakefulness);
  applySettings(hardware, stores, sender, controls);
  routeHardware(hardware, stores, controls);
  runService(platform, stores, link);
  void runSensors(platform, stores, controls.air);

  return { platform, stores, link, hosts, controls, gate: new Gate(platform, stores, hosts, keepSaved(files, stores)) };
}
