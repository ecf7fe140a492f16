import { Timer } from '@wristwand/hid';

import type { EventSource } from '@/platform/events';
import type { HidContext } from '@/platform/hid/HidContext';
import type { HidDevice, HidEvents } from '@/platform/hid/HidDevice';

/** Signs of a refusal travel apart from the disconnection that they explain, which is held back this long for them. */
export const EXPLANATION_MS = 200;
/** Android doesn't say when a report has arrived. The last ones lift every key, so a hang-up mustn't overtake them. */
export const DRAIN_MS = 100;
/** A host that has just paired turns calls down until it has set up its driver. */
export const NEW_BOND_MS = 30_000;

type Call = {
  address: string;
  /** `answered` is a radio link with no HID connection on it yet. */
  stage: 'ringing' | 'answered' | 'connected' | 'ended' | 'refused';
};

type Connection = Pick<HidDevice, 'connect' | 'disconnect' | 'dismiss' | 'sendReport'>;

/**
 * The connection to the chosen host. Android never says why one failed, so a refusal is inferred: the host lost or
 * removed the bond, or it answered the radio and then turned down the HID connection.
 */
export function createConnection({ native, clock, emit }: HidContext, events: EventSource<HidEvents>): Connection {
  const explanation = new Timer(clock);
  const draining = new Timer(clock);
  let lastReportAt = -Infinity;
  let newBond: { address: string; at: number } | null = null;
  let call: Call | null = null;
  let connectedTo: string | null = null;
  let endingCall: Call | null = null;
  /** The host whose next disconnection is our own doing. Android can take seconds to give up a call. */
  let hungUpOn: string | null = null;

  function refuse(address: string | undefined): void {
    if (!call || call.address !== address || call.stage === 'refused') return;
    call.stage = 'refused';
    emit('refused', { address });
  }

  function announceEnding(): void {
    const ended = endingCall;
    if (!ended) return;
    endingCall = null;
    explanation.clear();
    const settingUp = newBond?.address === ended.address && clock.now() - newBond.at < NEW_BOND_MS;
    if (ended === call && ended.stage === 'answered' && !settingUp) refuse(ended.address);
    else if (ended.stage !== 'refused') ended.stage = 'ended';
    emit('connectionChanged', { address: ended.address, status: 'disconnected' });
  }

  function onConnected(address: string): void {
    // When both sides call at once, ours fails and the host's gets through. That is an answer, not an ending.
    if (endingCall === call && call?.address === address && (call.stage === 'ringing' || call.stage === 'answered')) {
      endingCall = null;
      explanation.clear();
    }
    announceEnding();
    connectedTo = address;
    hungUpOn = null;
    if (call?.address === address) call.stage = 'connected';
    emit('connectionChanged', { address, status: 'connected' });
  }

  function onDisconnected(address: string): void {
    const expected = hungUpOn === address;
    if (expected) {
      hungUpOn = null;
      draining.clear();
    }
    if (connectedTo === address) connectedTo = null;
    announceEnding();
    if (call?.address === address && !expected) {
      endingCall = call;
      explanation.set(EXPLANATION_MS, announceEnding);
    } else emit('connectionChanged', { address, status: 'disconnected' });
  }

  native.addListener('connectionStateChanged', ({ address, connected }) => {
    if (connected) onConnected(address);
    else onDisconnected(address);
  });
  native.addListener('hostAnswered', ({ address }) => {
    if (call?.address === address && call.stage === 'ringing') call.stage = 'answered';
  });
  native.addListener('keyMissing', ({ address }) => refuse(address));
  native.addListener('cableUnplugged', ({ address }) => refuse(address ?? connectedTo ?? endingCall?.address));
  native.addListener('bondStateChanged', ({ address, state }) => {
    if (state === 'none') refuse(address);
    if (state === 'bonded') newBond = { address, at: clock.now() };
  });
  native.addListener('ledsChanged', (event) => emit('ledsChanged', event));

  // The connection goes with the registration, and so does the callback that would have said so.
  events.on('registrationLost', () => {
    const address = connectedTo ?? hungUpOn;
    if (address !== null) onDisconnected(address);
  });

  function hangUp(address: string): void {
    const drainMs = connectedTo === address ? lastReportAt + DRAIN_MS - clock.now() : 0;
    if (drainMs > 0) draining.set(drainMs, () => native.disconnect(address));
    else if (!native.disconnect(address)) return;
    hungUpOn = address;
    // A connection that is closing must not pass for a live one if the same host is chosen again at once.
    if (connectedTo === address) connectedTo = null;
  }

  return {
    connect: (address) => {
      const live = connectedTo === address;
      call = { address, stage: live ? 'connected' : 'ringing' };
      if (!live) return !draining.pending && native.connect(address);
      clock.after(0, () => {
        if (connectedTo === address) onConnected(address);
      });
      return true;
    },
    disconnect: () => {
      if (call) hangUp(call.address);
      call = null;
    },
    dismiss: hangUp,
    sendReport: (id, bytes) => {
      if (call === null || call.address !== connectedTo) return false;
      lastReportAt = clock.now();
      return native.sendReport(call.address, id, bytes);
    },
  };
}
