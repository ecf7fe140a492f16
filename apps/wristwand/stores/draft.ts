import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechFailure } from '@/platform/speech/Speech';

export const MAX_TEXT_LENGTH = 500;
/** A longer draft is kept in full, but only this many characters are counted and rendered. */
export const MAX_PREVIEW_LENGTH = 2000;

type DraftActivity =
  { kind: 'idle' } | { kind: 'listening'; heard: string } | { kind: 'sending'; done: number; total: number };

/** How the last dictation or send ended, where there is something to say. */
export type DraftResult =
  { kind: 'sent' | 'stopped'; typed: number; skipped: number } | { kind: 'notHeard'; reason: SpeechFailure };

/** The text waiting to be sent. It lives in memory only: it may be a password. */
type DraftState = { text: string; activity: DraftActivity; result: DraftResult | null; capsLock: boolean };

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(): DraftStore {
  return createStore<DraftState>(() => ({ text: '', activity: { kind: 'idle' }, result: null, capsLock: false }));
}
