import { Timer, type Clock } from '@wristwand/hid';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WatchModule } from '@/modules/watch';
import { createEmitter } from '@/platform/events';
import type { Lifecycle, LifecycleEvents, OngoingNotice, Presence } from '@/platform/lifecycle/Lifecycle';
import type { SystemScreens } from '@/platform/lifecycle/SystemScreens';
import { trackPresence } from '@/platform/lifecycle/trackPresence';

const KEEP_AWAKE_TAG = 'wristwand';
/** A link that is closing needs the service and the processor until its last reports and its hang-up are out. */
export const LINGER_MS = 500;

function flagWindow(awake: boolean): void {
  // Both reject while there is no activity. The next one is flagged when it resumes.
  (awake ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(() => {});
}

export function createLifecycle(watch: WatchModule | null, clock: Clock, systemScreens: SystemScreens): Lifecycle {
  const { on, emit } = createEmitter<LifecycleEvents>();
  let presence: Presence = 'shown';
  let notice: OngoingNotice | null = null;
  let screenKeptAwake = false;
  let processorKeptAwake = false;
  const lingering = new Timer(clock);

  function releaseUnused(): void {
    if (!notice) watch?.stopService();
    if (!processorKeptAwake) watch?.keepProcessorAwake(false);
  }

  if (watch) {
    trackPresence({ watch, clock, systemScreens }, (next) => {
      presence = next;
      emit('presenceChanged', { presence });
    });

    watch.addListener('disconnectRequested', () => emit('disconnectRequested', undefined));

    watch.addListener('activityResumed', () => {
      // Android may have refused the service while we were hidden, or only now have allowed its notification.
      if (notice) watch.startService(notice);
      // This may be a new window, and expo-keep-awake flags one only when its first tag is taken.
      flagWindow(false);
      if (screenKeptAwake) flagWindow(true);
    });
  }

  return {
    on,
    presence: () => presence,
    startService: (next) => {
      notice = next;
      watch?.startService(next);
    },
    stopService: () => {
      notice = null;
      lingering.set(LINGER_MS, releaseUnused);
    },
    keepScreenAwake: (awake) => {
      if (awake !== screenKeptAwake) flagWindow(awake);
      screenKeptAwake = awake;
    },
    keepProcessorAwake: (awake) => {
      if (awake) watch?.keepProcessorAwake(true);
      else if (processorKeptAwake) lingering.set(LINGER_MS, releaseUnused);
      processorKeptAwake = awake;
    },
    wakeScreen: () => watch?.wakeScreen(),
    minimise: () => watch?.minimise(),
  };
}
