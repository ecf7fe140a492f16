import type { Controls } from '@/session/controls/Controls';
import type { Hosts } from '@/session/Hosts';
import type { Link } from '@/session/link/Link';
import type { Stores } from '@/stores';

/** Opens the controls in a host's last mode when it connects, and closes them when its link is over. */
export function followLink({ connection, control }: Stores, link: Link, hosts: Hosts, controls: Controls): void {
  let previousAddress: string | null = null;
  link.events.on('connected', ({ address, again }) => {
    if (address !== previousAddress) control.setState({ slides: false });
    previousAddress = address;
    if (!again) controls.enter(hosts.recordOf(address)?.lastMode ?? 'air');
  });

  connection.subscribe(({ status }) => {
    if (status === 'reconnecting') controls.releaseAll();
    else if (status !== 'connected' && control.getState().active) controls.leave();
  });

  control.subscribe(({ mode }, before) => {
    const { hostAddress } = connection.getState();
    if (mode !== before.mode && hostAddress !== null) hosts.update(hostAddress, { lastMode: mode });
  });
}
