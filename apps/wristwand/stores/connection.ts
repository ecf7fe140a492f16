import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PairingRequest } from '@/platform/hid/HidDevice';

export type ConnectionStatus = 'idle' | 'advertising' | 'pairing' | 'connecting' | 'connected' | 'reconnecting' | 'failed';

export type ConnectionError = 'unreachable' | 'lost' | 'refused' | 'bluetoothOff' | 'notDiscoverable' | 'pairingTimedOut';

export type ConnectionState = {
  status: ConnectionStatus;
  /** The host that the user chose. It stays through `failed`, so that the message can name it. */
  hostAddress: string | null;
  /** While reconnecting, how many attempts have begun: 0 to 3. */
  attempt: number;
  /** Set only with `failed`. */
  error: ConnectionError | null;
  /** When discoverability ends, on the platform's clock. Null until the system's prompt is answered. */
  advertisingEndsAt: number | null;
  /** Set only with `pairing`. `systemPrompt` means that Accept was refused and the user must confirm there. */
  request: (PairingRequest & { answer: 'none' | 'accepted' | 'systemPrompt' }) | null;
};

export type ConnectionStore = StoreApi<ConnectionState>;

export const IDLE_CONNECTION: ConnectionState = {
  status: 'idle',
  hostAddress: null,
  attempt: 0,
  error: null,
  advertisingEndsAt: null,
  request: null,
};

export function createConnectionStore(): ConnectionStore {
  return createStore(() => IDLE_CONNECTION);
}

/** Whether a link or a pairing exists or is being tried. */
export function isLinkInUse({ status }: ConnectionState): boolean {
  return status !== 'idle' && status !== 'failed';
}

export function isPairing({ status }: ConnectionState): boolean {
  return status === 'advertising' || status === 'pairing';
}

export function isPairingError(error: ConnectionError | null): error is 'notDiscoverable' | 'pairingTimedOut' {
  return error === 'notDiscoverable' || error === 'pairingTimedOut';
}
