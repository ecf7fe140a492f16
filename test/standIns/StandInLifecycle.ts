import { createEmitter } from '@/platform/events';
import type { Lifecycle, LifecycleEvents, OngoingNotice, Presence } from '@/platform/lifecycle/Lifecycle';

export class StandInLifecycle implements Lifecycle {
  /** The ongoing notification, or null while the service is stopped. */
  notice: OngoingNotice | null = null;
  screenKeptAwake = false;
  processorKeptAwake = false;
  readonly shade = createEmitter<{ changed: undefined }>();
  private readonly events = createEmitter<LifecycleEvents>();
  private current: Presence = 'shown';

  readonly on = this.events.on;
  readonly presence = (): Presence => this.current;
  readonly startService = (notice: OngoingNotice): void => this.post(notice);
  readonly stopService = (): void => this.post(null);
  readonly minimise = (): void => this.become('minimised');

  readonly keepScreenAwake = (on: boolean): void => {
    this.screenKeptAwake = on;
  };

  readonly keepProcessorAwake = (on: boolean): void => {
    this.processorKeptAwake = on;
  };

  readonly wakeScreen = (): void => {
    queueMicrotask(() => {
      if (this.current === 'screenOff') this.become('shown');
    });
  };

  become(presence: Presence): void {
    if (presence === this.current) return;
    this.current = presence;
    this.events.emit('presenceChanged', { presence });
  }

  tapDisconnect(): void {
    this.events.emit('disconnectRequested', undefined);
  }

  private post(notice: OngoingNotice | null): void {
    this.notice = notice;
    this.shade.emit('changed', undefined);
  }
}
