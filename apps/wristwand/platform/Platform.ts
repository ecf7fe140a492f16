import type { Clock } from '@wristwand/hid';

import type { About } from '@/platform/about/About';
import type { Files } from '@/platform/files/Files';
import type { Hardware } from '@/platform/hardware/Hardware';
import type { HidDevice } from '@/platform/hid/HidDevice';
import type { Lifecycle } from '@/platform/lifecycle/Lifecycle';
import type { MotionSource } from '@/platform/motion/MotionSource';
import type { Permissions } from '@/platform/permissions/Permissions';
import type { Speech } from '@/platform/speech/Speech';

/** Everything that the app asks of the device. The entry point hands it in. */
export type Platform = {
  about: About;
  clock: Clock;
  files: Files;
  hardware: Hardware;
  hid: HidDevice;
  lifecycle: Lifecycle;
  motion: MotionSource;
  permissions: Permissions;
  speech: Speech;
};
