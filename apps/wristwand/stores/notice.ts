import { createStore, type StoreApi } from 'zustand/vanilla';

/** Something that went wrong behind the current screen. It shows until the user dismisses it. */
export type Notice = 'saveFailed' | 'forgetInSettings';

export type NoticeStore = StoreApi<{ notice: Notice | null }>;

export function createNoticeStore(): NoticeStore {
  return createStore<{ notice: Notice | null }>(() => ({ notice: null }));
}
