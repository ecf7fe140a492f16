import type { Transport } from '@wristwand/hid';

import type { EventSource } from '@/platform/events';

export type HostKind = 'computer' | 'phone' | 'tv' | 'other';

export type BondedHost = { address: string; name: string | null; kind: HostKind };

export type PairingRequest = {
  address: string;
  name: string | null;
  /** Six digits, or null where the pairing method has none. */
  passkey: string | null;
};

export type HidEvents = {
  pairingRequest: PairingRequest;
  /** `bonded` is false both for a pairing that failed and for a bond that was removed. */
  bondChanged: { address: string; bonded: boolean };
  /** For any host, whichever side began it, and possibly long after the call that caused it. */
  connectionChanged: { address: string; status: 'connected' | 'disconnected' };
  /** The host answered and won't have us. It comes before the `disconnected` that goes with it. */
  refused: { address: string };
  radioChanged: { on: boolean };
  /** The system took back what `register` got. */
  registrationLost: undefined;
  ledsChanged: { address: string; leds: number };
};

/** This device as a Bluetooth mouse and keyboard. Nothing here throws, and no event fires inside a call. */
export type HidDevice = EventSource<HidEvents> & {
  /** False once the HID device profile is known to be missing. That is certain only with permission and the radio on. */
  isSupported: () => Promise<boolean>;
  /**
   * Claims the profile, unless it is ours already. False while it is busy, as when another app holds it.
   * While the app is hidden, the answer may wait for its return.
   */
  register: (descriptor: Uint8Array) => Promise<boolean>;
  isRadioOn: () => boolean;
  /** Opens the system's prompt. `radioChanged` tells the outcome. */
  requestRadioOn: () => void;
  openBluetoothSettings: () => void;
  /** The name under which hosts list this device. */
  localName: () => string | null;
  /** Bonded devices, without those that can't be hosts, such as earphones. */
  bondedHosts: () => BondedHost[];
  /** Settles when the system's prompt is answered: false if the user declined. */
  startAdvertising: (seconds: number) => Promise<boolean>;
  stopAdvertising: () => void;
  /** False where only the system's own prompt may answer. */
  answerPairing: (address: string, accept: boolean) => boolean;
  /** False where the bond can be removed only in the system's settings. */
  forget: (address: string) => Promise<boolean>;
  /**
   * Makes this host the only one that reports go to, and calls it. If it is connected already,
   * `connectionChanged` says so again. False if the radio wouldn't start the call.
   */
  connect: (address: string) => boolean;
  /**
   * Hangs up on the host given to `connect`, or cancels the call to it. Reports then go nowhere.
   * A cancelled call may end without any `disconnected`.
   */
  disconnect: () => void;
  /** Hangs up on a host that called us. */
  dismiss: (address: string) => void;
  /** Drops the report and returns false when the link is down. */
  sendReport: Transport;
};
