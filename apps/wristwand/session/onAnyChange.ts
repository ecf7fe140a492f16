import type { Lifecycle } from '@/platform/lifecycle/Lifecycle';
import type { Stores } from '@/stores';

/** For effects that are worked out afresh from the link, the controls, the settings and the app's presence. */
export function onAnyChange({ connection, control, saved }: Stores, lifecycle: Lifecycle, listener: () => void): void {
  for (const store of [connection, control, saved]) store.subscribe(listener);
  lifecycle.on('presenceChanged', listener);
}
