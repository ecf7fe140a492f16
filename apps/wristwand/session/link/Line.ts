import { Timer, type Clock } from '@wristwand/hid';

import type { HidDevice } from '@/platform/hid/HidDevice';

/** The wait before asking again a radio that wouldn't start a call. */
const ASK_AGAIN_MS = 500;

type LineListener = {
  /** The host that we called has answered. */
  onUp: () => void;
  /** The call failed, or the host went away. */
  onDown: () => void;
  /** A host called us while we were calling nobody. It gets no input unless we call it back. */
  onCaller: (address: string) => void;
};

/** The radio's single connection. Sorts its events into those about our call, echoes of old calls, and strangers. */
export class Line {
  private callee: string | null = null;
  private answered = false;
  private caller: string | null = null;
  /** Hosts that we hung up on, whose `disconnected` is still to come. */
  private readonly hungUpOn = new Set<string>();
  private readonly askAgain: Timer;

  constructor(
    private readonly hid: HidDevice,
    clock: Clock,
    private readonly listener: LineListener,
  ) {
    this.askAgain = new Timer(clock);
    hid.on('connectionChanged', ({ address, status }) => {
      if (status === 'connected') this.connected(address);
      else this.disconnected(address);
    });
  }

  get inUse(): boolean {
    return this.callee !== null;
  }

  hasCaller(address: string): boolean {
    return this.caller === address;
  }

  call(address: string): void {
    if (this.caller !== address) this.dismissCaller();
    this.caller = null;
    this.callee = address;
    this.ask();
  }

  hangUp(): void {
    if (this.callee === null) return;
    this.hungUpOn.add(this.callee);
    this.endCall();
    this.hid.disconnect();
  }

  dismissCaller(): void {
    if (this.caller !== null) this.hid.dismiss(this.caller);
    this.caller = null;
  }

  private readonly ask = (): void => {
    this.askAgain.clear();
    if (this.callee === null || this.answered) return;
    if (!this.hid.connect(this.callee)) this.askAgain.set(ASK_AGAIN_MS, this.ask);
  };

  private endCall(): void {
    this.callee = null;
    this.answered = false;
    this.askAgain.clear();
  }

  private connected(address: string): void {
    const unwanted = this.hungUpOn.delete(address);
    if (address === this.callee) {
      if (this.answered) return;
      this.answered = true;
      this.askAgain.clear();
      this.listener.onUp();
    } else if (unwanted || this.inUse) {
      this.hid.dismiss(address);
    } else {
      this.caller = address;
      this.listener.onCaller(address);
    }
  }

  private disconnected(address: string): void {
    const echo = this.hungUpOn.delete(address);
    if (address === this.caller) this.caller = null;
    if (address === this.callee && !echo) {
      this.endCall();
      this.listener.onDown();
    } else {
      // Whatever just ended may have kept the radio from making our call.
      this.ask();
    }
  }
}
