import type { FormFactor } from '@/platform/hardware/Hardware';
import { createBluetoothStore, type BluetoothStore } from '@/stores/bluetooth';
import { createConnectionStore, type ConnectionStore } from '@/stores/connection';
import { createControlStore, type ControlStore } from '@/stores/control';
import { createDraftStore, type DraftStore } from '@/stores/draft';
import { createNoticeStore, type NoticeStore } from '@/stores/notice';
import { createSavedStore, type SavedStore } from '@/stores/saved';

export type Stores = {
  bluetooth: BluetoothStore;
  connection: ConnectionStore;
  control: ControlStore;
  draft: DraftStore;
  notice: NoticeStore;
  saved: SavedStore;
};

export function createStores(formFactor: FormFactor): Stores {
  return {
    bluetooth: createBluetoothStore(),
    connection: createConnectionStore(),
    control: createControlStore(),
    draft: createDraftStore(),
    notice: createNoticeStore(),
    saved: createSavedStore(formFactor),
  };
}
