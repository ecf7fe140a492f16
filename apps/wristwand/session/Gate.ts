import { REPORT_DESCRIPTOR } from '@wristwand/hid';

import type { Platform } from '@/platform/Platform';
import type { Hosts } from '@/session/Hosts';
import type { Stores } from '@/stores';
import type { GateStatus } from '@/stores/bluetooth';
import { isLinkInUse } from '@/stores/connection';

/** Gets Bluetooth ready, and keeps it so: permission, the radio, and our claim on the HID profile. */
export class Gate {
  private lastCheck: Promise<void>;

  /** Nothing is checked until `loaded`, so that no screen shows before the saved data is in. */
  constructor(
    private readonly platform: Platform,
    private readonly stores: Stores,
    private readonly hosts: Hosts,
    loaded: Promise<void>,
  ) {
    this.lastCheck = loaded;
    const { hid, lifecycle } = platform;
    // An idle app in the background has no business holding the profile.
    const checkIfNeeded = (): void => {
      if (lifecycle.presence() === 'shown' || isLinkInUse(stores.connection.getState())) this.check({ mayPrompt: false });
    };
    lifecycle.on('presenceChanged', checkIfNeeded);
    hid.on('radioChanged', checkIfNeeded);
    hid.on('registrationLost', checkIfNeeded);
    this.check({ mayPrompt: true });
  }

  /** Checks run one after another, so the last word is always the newest. */
  private check({ mayPrompt }: { mayPrompt: boolean }): void {
    this.lastCheck = this.lastCheck.then(() => this.update(mayPrompt));
  }

  retry(): void {
    this.stores.bluetooth.setState({ gate: 'checking' });
    this.check({ mayPrompt: true });
  }

  private async update(mayPrompt: boolean): Promise<void> {
    const found = await this.findObstacle(mayPrompt);
    if (found === 'open') this.hosts.refresh();
    const radioOn = found !== 'radioOff';
    // Once the user is in, the device list itself says that the radio is off.
    this.stores.bluetooth.setState(({ gate }) => ({ radioOn, gate: gate === 'open' && !radioOn ? gate : found }));
  }

  private async findObstacle(mayPrompt: boolean): Promise<GateStatus> {
    const { hid, permissions } = this.platform;
    if (!(await hid.isSupported())) return 'unsupported';
    if (!(await (mayPrompt ? permissions.requestBluetooth() : permissions.hasBluetooth()))) return 'needsPermission';
    if (!hid.isRadioOn()) return 'radioOff';
    // Only now can the profile be looked for.
    if (!(await hid.isSupported())) return 'unsupported';
    if (await hid.register(REPORT_DESCRIPTOR)) return 'open';
    return hid.isRadioOn() ? 'busy' : 'radioOff';
  }
}
