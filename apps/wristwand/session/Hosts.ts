import type { BondedHost, HidDevice, HostKind } from '@/platform/hid/HidDevice';
import type { Link } from '@/session/link/Link';
import type { Stores } from '@/stores';
import type { Host } from '@/stores/saved';
import { displayNameOf, validateName, tidyName, type NameProblem } from '@/utils/hostNames';

export type ListedHost = { address: string; name: string; kind: HostKind; lastConnectedAt: string | null };

/** The system says which hosts there are, and our records add names and times. The last used comes first. */
export function listHosts(bonded: readonly BondedHost[], records: readonly Host[]): ListedHost[] {
  const listed = bonded.map((host) => {
    const record = records.find(({ address }) => address === host.address);
    const name = record?.customName ?? displayNameOf({ ...host, name: host.name ?? record?.displayName ?? null });
    return { address: host.address, kind: host.kind, name, lastConnectedAt: record?.lastConnectedAt ?? null };
  });
  return listed.sort((a, b) => (b.lastConnectedAt ?? '').localeCompare(a.lastConnectedAt ?? ''));
}

/** Keeps the list of bonded hosts current, and our record of each. */
export class Hosts {
  /** The host that the user must finish forgetting in the system's settings. */
  private pendingForgetAddress: string | null = null;

  constructor(
    private readonly hid: HidDevice,
    private readonly stores: Stores,
    private readonly link: Link,
  ) {
    hid.on('bondChanged', ({ address, bonded }) => {
      if (!bonded && address === this.pendingForgetAddress) this.deleteRecord(address);
      this.refresh();
    });
    link.events.on('paired', ({ address }) => this.update(address, { lastMode: 'air' }));
    stores.connection.subscribe((now, before) => {
      // Both ends of a connection count as use: after an hour's talk the laptop was used just now.
      const { hostAddress } = now.status === 'connected' ? now : before;
      if (hostAddress !== null && (now.status === 'connected') !== (before.status === 'connected')) {
        this.update(hostAddress, { lastConnectedAt: new Date().toISOString() });
      }
    });
  }

  /** With the radio off the system lists no hosts, so the last list stands. */
  refresh(): void {
    if (!this.hid.isRadioOn()) return;
    this.stores.bluetooth.setState({
      bonded: this.hid.bondedHosts().filter(({ address }) => !this.link.rejected.has(address)),
    });
  }

  recordOf(address: string): Host | undefined {
    return this.stores.saved.getState().hosts.find((host) => host.address === address);
  }

  update(address: string, change: Partial<Host>): void {
    const record = this.recordOf(address);
    const name = this.hid.bondedHosts().find((host) => host.address === address)?.name ?? record?.displayName ?? null;
    const displayName = displayNameOf({ address, name });
    const blank = { address, displayName, customName: null, lastConnectedAt: null, lastMode: 'air' } as const;
    this.stores.saved.setState({ hosts: [{ ...blank, ...record, displayName, ...change }, ...this.othersThan(address)] });
  }

  /** Returns what is wrong with the name, or null once it is saved. */
  rename(address: string, typed: string): NameProblem | null {
    const customName = tidyName(typed);
    const problem = validateName(customName);
    if (!problem) this.update(address, { customName });
    return problem;
  }

  async forget(address: string): Promise<void> {
    if (this.stores.connection.getState().hostAddress === address) this.link.disconnect();
    if (await this.hid.forget(address)) {
      this.deleteRecord(address);
      this.refresh();
    } else {
      this.pendingForgetAddress = address;
      this.stores.notice.setState({ notice: 'forgetInSettings' });
    }
  }

  private deleteRecord(address: string): void {
    if (address === this.pendingForgetAddress) this.pendingForgetAddress = null;
    this.stores.saved.setState({ hosts: this.othersThan(address) });
  }

  private othersThan(address: string): Host[] {
    return this.stores.saved.getState().hosts.filter((host) => host.address !== address);
  }
}
