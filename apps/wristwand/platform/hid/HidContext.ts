import type { Clock } from '@wristwand/hid';

import type { HidDeviceModule } from '@/modules/hid-device';
import type { WatchModule } from '@/modules/watch';
import type { Emitter } from '@/platform/events';
import type { HidEvents } from '@/platform/hid/HidDevice';
import type { SystemScreens } from '@/platform/lifecycle/SystemScreens';

/** What the parts of the adapter share. */
export type HidContext = {
  native: HidDeviceModule;
  watch: WatchModule;
  clock: Clock;
  systemScreens: SystemScreens;
  hasPermission: () => Promise<boolean>;
  emit: Emitter<HidEvents>['emit'];
};
