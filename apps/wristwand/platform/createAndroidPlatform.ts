import { requireOptionalNativeModule } from 'expo';
import { Platform as System } from 'react-native';

import { hidDeviceModule } from '@/modules/hid-device';
import { watchModule } from '@/modules/watch';
import { createAbout } from '@/platform/about/createAbout';
import { createClock, foregroundClock } from '@/platform/clock/createClock';
import { createFiles } from '@/platform/files/createFiles';
import { createHardware } from '@/platform/hardware/createHardware';
import { createHidDevice } from '@/platform/hid/createHidDevice';
import { unsupportedHidDevice } from '@/platform/hid/unsupportedHidDevice';
import { createLifecycle } from '@/platform/lifecycle/createLifecycle';
import { SystemScreens } from '@/platform/lifecycle/SystemScreens';
import { createMotionSource } from '@/platform/motion/createMotionSource';
import { createPermissions } from '@/platform/permissions/createPermissions';
import type { Platform } from '@/platform/Platform';
import { createSpeech } from '@/platform/speech/createSpeech';
import type { Recogniser } from '@/platform/speech/recognition';

/** Call it once: the adapters listen to the device for as long as JavaScript runs. */
export function createAndroidPlatform(): Platform {
  const clock = watchModule ? createClock(watchModule) : foregroundClock;
  const systemScreens = new SystemScreens();
  const permissions = createPermissions(Number(System.Version), systemScreens);
  // The object that expo-speech-recognition exports. Importing it throws in a build without it, such as Expo Go.
  const recogniser = requireOptionalNativeModule<Recogniser>('ExpoSpeechRecognition');

  return {
    about: createAbout(),
    clock,
    files: createFiles(),
    hardware: createHardware(watchModule),
    hid:
      hidDeviceModule && watchModule
        ? createHidDevice({
            native: hidDeviceModule,
            watch: watchModule,
            clock,
            systemScreens,
            hasPermission: permissions.hasBluetooth,
          })
        : unsupportedHidDevice,
    lifecycle: createLifecycle(watchModule, clock, systemScreens),
    motion: createMotionSource(watchModule, clock),
    permissions,
    speech: createSpeech(recogniser, clock, systemScreens),
  };
}
