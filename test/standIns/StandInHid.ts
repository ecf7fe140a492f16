import { Timer, type Clock } from '@wristwand/hid';

import { createEmitter } from '@/platform/events';
import type { BondedHost, HidDevice, HidEvents, PairingRequest } from '@/platform/hid/HidDevice';

import type { SentReport } from './transcript';

/** How long a host takes to answer a call. */
export const ANSWER_MS = 150;

export type NearbyHost = BondedHost & {
  bonded: boolean;
  /** An unreachable host never answers, like one whose Bluetooth is off. */
  behaviour: 'accepts' | 'refuses' | 'unreachable';
};

/** A radio and the hosts around it. Like Android's, it holds one connection at a time. */
export class StandInHid implements HidDevice {
  supported = true;
  profileBusy = false;
  /** False makes `sendReport` fail on a live link, as a congested radio does. */
  takesReports = true;
  grantsDiscoverability = true;
  /** On a real device this is false, and only the system's prompt can answer. */
  letsAppAnswerPairing = true;
  letsAppForget = true;

  descriptor: Uint8Array | null = null;
  discoverable = false;
  request: PairingRequest | null = null;
  connectedTo: string | null = null;
  /** What the radio took, in order. */
  readonly reports: SentReport[] = [];
  /** How many reports the app offered with no link to its chosen host. */
  reportsOnDeadLink = 0;
  /** For whoever plays the hosts: `changed` follows any change to the fields above. */
  readonly air = createEmitter<{ report: SentReport; changed: undefined }>();

  private readonly events = createEmitter<HidEvents>();
  private readonly call: Timer;
  private radioOn = true;
  private registered = false;
  private target: string | null = null;

  constructor(
    private readonly clock: Clock,
    readonly hosts: NearbyHost[],
    private readonly name: string,
  ) {
    this.call = new Timer(clock);
  }

  // What the app calls.

  readonly on = this.events.on;
  readonly isSupported = async (): Promise<boolean> => this.supported;
  readonly isRadioOn = (): boolean => this.radioOn;
  readonly requestRadioOn = (): void => this.switchRadio(true);
  readonly openBluetoothSettings = (): void => {};
  readonly localName = (): string => this.name;

  readonly register = async (descriptor: Uint8Array): Promise<boolean> => {
    this.registered = this.radioOn && !this.profileBusy;
    if (this.registered) this.descriptor = descriptor;
    return this.registered;
  };

  readonly bondedHosts = (): BondedHost[] =>
    this.hosts.filter(({ bonded }) => bonded && this.radioOn).map(({ address, name, kind }) => ({ address, name, kind }));

  readonly startAdvertising = async (): Promise<boolean> => {
    this.setDiscoverable(this.grantsDiscoverability);
    return this.discoverable;
  };

  readonly stopAdvertising = (): void => this.setDiscoverable(false);

  readonly answerPairing = (_address: string, accept: boolean): boolean => {
    if (this.letsAppAnswerPairing) this.answerSystemPrompt(accept);
    return this.letsAppAnswerPairing;
  };

  readonly forget = async (address: string): Promise<boolean> => {
    if (this.letsAppForget) this.setBond(address, false);
    return this.letsAppForget;
  };

  readonly connect = (address: string): boolean => {
    this.target = address;
    if (this.connectedTo === address) this.emit('connectionChanged', { address, status: 'connected' });
    else if (!this.registered || this.connectedTo !== null) return false;
    else this.call.set(ANSWER_MS, () => this.connectFrom(address));
    return true;
  };

  readonly disconnect = (): void => {
    const address = this.target;
    this.target = null;
    this.call.clear();
    if (address === null) return;
    if (this.connectedTo === address) this.connectedTo = null;
    this.emit('connectionChanged', { address, status: 'disconnected' });
  };

  readonly dismiss = (address: string): void => {
    if (this.connectedTo === address) this.dropLink();
  };

  readonly sendReport = (id: number, bytes: Uint8Array): boolean => {
    const live = this.target !== null && this.target === this.connectedTo;
    if (!live) this.reportsOnDeadLink += 1;
    if (!live || !this.takesReports) return false;
    const report = { id, bytes, at: this.clock.now() };
    this.reports.push(report);
    this.air.emit('report', report);
    return true;
  };

  // What the world does.

  /** Delivers an event on the next turn of the clock, as the system would. */
  emit<Name extends keyof HidEvents>(name: Name, event: HidEvents[Name]): void {
    this.clock.after(0, () => this.events.emit(name, event));
    this.air.emit('changed', undefined);
  }

  switchRadio(on: boolean): void {
    this.radioOn = on;
    this.emit('radioChanged', { on });
    if (!on) this.loseRegistration();
  }

  loseRegistration(): void {
    this.registered = false;
    this.dropLink();
    this.emit('registrationLost', undefined);
  }

  requestPairing(address: string, passkey: string | null): void {
    this.request = { address, name: this.hostAt(address)?.name ?? null, passkey };
    this.emit('pairingRequest', this.request);
  }

  answerSystemPrompt(accept: boolean): void {
    const { request } = this;
    this.request = null;
    if (request) this.setBond(request.address, accept);
  }

  /** The host answers our call, or calls us. */
  connectFrom(address: string): void {
    const host = this.hostAt(address);
    if (!host || !this.registered || this.connectedTo !== null || host.behaviour === 'unreachable') return;
    const accepted = host.bonded && host.behaviour === 'accepts';
    if (accepted) this.connectedTo = address;
    else this.emit('refused', { address });
    this.emit('connectionChanged', { address, status: accepted ? 'connected' : 'disconnected' });
  }

  dropLink(): void {
    const address = this.connectedTo;
    this.connectedTo = null;
    if (address !== null) this.emit('connectionChanged', { address, status: 'disconnected' });
  }

  private setBond(address: string, bonded: boolean): void {
    const host = this.hostAt(address);
    if (host) host.bonded = bonded;
    if (!bonded) this.dismiss(address);
    this.emit('bondChanged', { address, bonded });
  }

  private setDiscoverable(discoverable: boolean): void {
    this.discoverable = discoverable;
    this.air.emit('changed', undefined);
  }

  private hostAt(address: string): NearbyHost | undefined {
    return this.hosts.find((host) => host.address === address);
  }
}
