import { createStore } from 'zustand/vanilla';

import type { Platform } from '@/platform/Platform';
import type { Session } from '@/session/createSession';
import type { Mode } from '@/stores/control';

import { formatTranscript } from '../../../test/standIns/transcript';
import { Computer } from '../../computer/Computer';
import { formatAddress, parseAddress, type Setup } from './address';
import { Arm } from './Arm';
import { bonds, eraseStorage } from './browserStorage';
import { needsRestart, type Condition } from './conditions';
import { Device } from './Device';
import { PageClock } from './PageClock';
import { COMPUTER_ADDRESS } from './sampleHosts';

/** `count` numbers the runs of the app. `device` is null until the frame has loaded it. */
type Run = { count: number; device: Device | null };

/** Everything behind the page. The computer and the arm outlast a restart of the app. */
export class Rig {
  readonly clock = new PageClock();
  readonly arm = new Arm();
  readonly computer = new Computer(this.clock);
  readonly setup = createStore<Setup>(() => parseAddress(location.search));
  readonly run = createStore<Run>(() => ({ count: 0, device: null }));
  private nextMode: Mode | null = null;

  constructor() {
    this.setup.subscribe((setup) => {
      history.replaceState(null, '', formatAddress(setup));
      this.device?.arrange(setup);
    });
    const { start } = this.setup.getState();
    if (start === 'fresh') {
      eraseStorage();
      // Or a reload would erase it all again.
      this.setup.setState({ start: null });
    } else this.nextMode = start;
  }

  get device(): Device | null {
    return this.run.getState().device;
  }

  /** The frame calls this each time that it loads. `mode` is the one to connect in, if any. */
  readonly boot = (startApp: (platform: Platform) => Session): { session: Session; mode: Mode | null } => {
    this.device?.kill();
    if (this.nextMode) bonds.set(COMPUTER_ADDRESS, 'true');
    const device = new Device(this, this.setup.getState(), startApp);
    // The app can switch the radio on by itself.
    device.status.subscribe(({ radioOn }, before) => {
      if (radioOn !== before.radioOn) this.setCondition('bluetoothOff', !radioOn);
    });
    this.run.setState({ device });
    return { session: device.session, mode: this.nextMode };
  };

  readonly transcript = (): string => {
    const hid = this.device?.platform.hid;
    return hid?.descriptor ? formatTranscript(hid.descriptor, hid.reports) : '';
  };

  readonly turnCrown = (detents: number): void => this.device?.handle('crown', { detents });

  setCondition(condition: Condition, on: boolean): void {
    const others = this.setup.getState().conditions.filter((other) => other !== condition);
    if (needsRestart(condition, on)) this.restart();
    this.setup.setState({ conditions: on ? [...others, condition] : others });
  }

  /** Swaps the device or the computer's name, and comes back to the mode that was open. */
  swap(change: Partial<Pick<Setup, 'screen' | 'host'>>): void {
    const { device } = this;
    this.restart(device?.status.getState().connected ? device.session.stores.control.getState().mode : null);
    this.setup.setState(change);
  }

  restart(mode: Mode | null = null): void {
    this.device?.kill();
    this.nextMode = mode;
    this.run.setState(({ count }) => ({ count: count + 1, device: null }));
  }

  reset(): void {
    location.replace(formatAddress({ screen: this.setup.getState().screen, start: 'fresh' }));
  }
}
