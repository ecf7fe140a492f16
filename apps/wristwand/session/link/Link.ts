import { Timer, type HidSender } from '@wristwand/hid';

import { createEmitter } from '@/platform/events';
import type { HidDevice, PairingRequest } from '@/platform/hid/HidDevice';
import type { Platform } from '@/platform/Platform';
import { Line } from '@/session/link/Line';
import { IDLE_CONNECTION, isLinkInUse, isPairing, isPairingError } from '@/stores/connection';
import type { ConnectionError, ConnectionState, ConnectionStore } from '@/stores/connection';

export const ADVERTISING_MS = 120_000;
export const RECONNECT_ATTEMPTS = 3;
const RECONNECT_GAP_MS = 2000;
const CONNECT_TIMEOUT_MS = 5000;
/** Bluetooth gives up on an unanswered pairing after 30 s. This is for when it doesn't say so. */
const PAIRING_TIMEOUT_MS = 35_000;
/** A host usually calls its new mouse at once, and a call of ours would collide with that. */
const NEW_HOST_GRACE_MS = 1500;
/** A newly paired host can reject connections until it has installed its HID driver, so attempts repeat for this long. */
const NEW_HOST_RETRY_WINDOW_MS = 20_000;

/**
 * The link's state machine. It has one timer, which every change of state replaces. So each state that
 * waits has a deadline, and there can be no second retry loop.
 */
export class Link {
  readonly events = createEmitter<{ paired: { address: string }; connected: { address: string; again: boolean } }>();
  /** Hosts whose pairing the user rejected. The system's prompt can still bond one, and it mustn't be served. */
  readonly rejected = new Set<string>();
  private readonly hid: HidDevice;
  private readonly line: Line;
  private readonly timer: Timer;
  /** A failed attempt in the `connecting` state is retried until this clock time. */
  private connectRetryDeadline = 0;

  constructor(
    private readonly platform: Platform,
    private readonly store: ConnectionStore,
    private readonly sender: HidSender,
  ) {
    const { hid, clock } = platform;
    this.hid = hid;
    this.timer = new Timer(clock);
    this.line = new Line(hid, clock, {
      onUp: () => this.connected(),
      onDown: () => this.handleDisconnection(),
      onCaller: (address) => this.calledBy(address),
    });
    hid.on('refused', ({ address }) => this.isChosen(address) && this.fail('refused'));
    hid.on('radioChanged', ({ on }) => this.handleRadioChange(on));
    hid.on('pairingRequest', (request) => this.handlePairingRequest(request));
    hid.on('bondChanged', ({ address, bonded }) => this.handleBondChange(address, bonded));
  }

  connect(address: string): void {
    this.hangUp();
    this.connectRetryDeadline = 0;
    this.enter({ status: 'connecting', hostAddress: address });
    this.dial();
  }

  /** Ends whatever is going on, and clears a failure. */
  disconnect(): void {
    this.hangUp();
    this.line.dismissCaller();
    this.enter({ status: 'idle' });
  }

  /** Skips the wait before the next attempt. */
  retryNow(): void {
    if (this.state.status === 'reconnecting' && !this.line.inUse) this.dial();
  }

  async startPairing(): Promise<void> {
    this.disconnect();
    this.enter({ status: 'advertising' }, ADVERTISING_MS, () => this.fail('notDiscoverable'));
    const asked = this.state;
    const granted = await this.hid.startAdvertising(ADVERTISING_MS / 1000);
    if (this.state !== asked) return;
    if (granted) this.advertise();
    else this.fail('notDiscoverable');
  }

  answerPairing(accept: boolean): void {
    const { request } = this.state;
    if (!request) return;
    const answered = this.hid.answerPairing(request.address, accept);
    if (accept) return this.store.setState({ request: { ...request, answer: answered ? 'accepted' : 'systemPrompt' } });
    this.rejected.add(request.address);
    this.advertise();
  }

  private get state(): ConnectionState {
    return this.store.getState();
  }

  private isChosen(address: string): boolean {
    return isLinkInUse(this.state) && this.state.hostAddress === address;
  }

  private enter(fields: Partial<ConnectionState>, timeoutMs = 0, onTimeout?: () => void): void {
    const next = { ...IDLE_CONNECTION, ...fields };
    if (isPairing(this.state) && !isPairing(next)) this.hid.stopAdvertising();
    if (onTimeout) this.timer.set(timeoutMs, onTimeout);
    else this.timer.clear();
    this.store.setState(next);
  }

  private hangUp(): void {
    this.sender.releaseAll({ restate: true });
    this.sender.close();
    this.line.hangUp();
  }

  private fail(error: ConnectionError): void {
    this.sender.close();
    this.line.hangUp();
    this.enter({ status: 'failed', error, hostAddress: this.state.hostAddress });
  }

  private dial(): void {
    const { status, hostAddress, attempt } = this.state;
    if (hostAddress === null) return;
    this.enter({ status, hostAddress, attempt: status === 'reconnecting' ? attempt + 1 : 0 }, CONNECT_TIMEOUT_MS, () => {
      this.line.hangUp();
      this.handleDisconnection();
    });
    this.line.call(hostAddress);
  }

  private calledBy(address: string): void {
    if (this.isChosen(address)) this.dial();
    else if (this.rejected.has(address)) this.line.dismissCaller();
  }

  private connected(): void {
    const { status, hostAddress } = this.state;
    if (hostAddress === null) return;
    this.sender.open();
    this.enter({ status: 'connected', hostAddress });
    this.events.emit('connected', { address: hostAddress, again: status === 'reconnecting' });
  }

  private handleDisconnection(): void {
    const { status, hostAddress, attempt } = this.state;
    this.sender.close();
    if (status === 'connecting') this.handleConnectFailure();
    else if (attempt === RECONNECT_ATTEMPTS) this.fail('lost');
    else this.enter({ status: 'reconnecting', hostAddress, attempt }, RECONNECT_GAP_MS, () => this.dial());
  }

  private handleConnectFailure(): void {
    if (this.platform.clock.now() >= this.connectRetryDeadline) return this.fail('unreachable');
    this.enter({ status: 'connecting', hostAddress: this.state.hostAddress }, RECONNECT_GAP_MS, () => this.dial());
  }

  private handleRadioChange(on: boolean): void {
    if (!on && (isLinkInUse(this.state) || isPairingError(this.state.error))) this.fail('bluetoothOff');
    else if (on && this.state.error === 'bluetoothOff') this.enter({ status: 'idle' });
  }

  private advertise(): void {
    const now = this.platform.clock.now();
    const advertisingEndsAt = this.state.advertisingEndsAt ?? now + ADVERTISING_MS;
    this.enter({ status: 'advertising', advertisingEndsAt }, advertisingEndsAt - now, () => this.fail('pairingTimedOut'));
  }

  private handlePairingRequest(asked: PairingRequest): void {
    this.rejected.delete(asked.address);
    if (!isPairing(this.state)) return;
    // A second host must not replace the passkey that the user is comparing.
    if (this.state.request && this.state.request.address !== asked.address) return;
    const { advertisingEndsAt } = this.state;
    const request = { ...asked, answer: 'none' } as const;
    this.enter({ status: 'pairing', advertisingEndsAt, request }, PAIRING_TIMEOUT_MS, () => this.advertise());
  }

  private handleBondChange(address: string, bonded: boolean): void {
    if (!bonded) {
      if (this.state.request?.address === address) this.advertise();
    } else if (this.rejected.has(address)) {
      void this.hid.forget(address);
    } else if (isPairing(this.state)) {
      this.events.emit('paired', { address });
      this.connectRetryDeadline = this.platform.clock.now() + NEW_HOST_RETRY_WINDOW_MS;
      const graceMs = this.line.hasCaller(address) ? 0 : NEW_HOST_GRACE_MS;
      this.enter({ status: 'connecting', hostAddress: address }, graceMs, () => this.dial());
    }
  }
}
