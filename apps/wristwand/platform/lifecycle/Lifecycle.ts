import type { EventSource } from '@/platform/events';

/**
 * `minimised` means that the user left the app. Under a system dialog, the keyboard or the voice screen it is
 * still `shown`. A watch has no palm event: it turns its screen off, or dims it, and both are `screenOff`.
 */
export type Presence = 'shown' | 'screenOff' | 'minimised';

export type OngoingNotice = { channelName: string; title: string; text: string; actionLabel: string };

export type LifecycleEvents = {
  presenceChanged: { presence: Presence };
  /** The action on the ongoing notification was tapped. */
  disconnectRequested: undefined;
};

export type Lifecycle = EventSource<LifecycleEvents> & {
  presence: () => Presence;
  /** Starts the foreground service, which Android allows only while we are shown, or updates its notification. */
  startService: (notice: OngoingNotice) => void;
  stopService: () => void;
  keepScreenAwake: (on: boolean) => void;
  /** Without this, the sensors and the clock can stand still while the screen is off. */
  keepProcessorAwake: (on: boolean) => void;
  wakeScreen: () => void;
  minimise: () => void;
};
