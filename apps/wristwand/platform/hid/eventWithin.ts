import type { HidDeviceModuleEvents } from '@/modules/hid-device';
import type { HidContext } from '@/platform/hid/HidContext';

/** Whether a matching event comes in time. Silence is the only way in which most Bluetooth orders fail. */
export function eventWithin<Name extends keyof HidDeviceModuleEvents>(
  { native, clock }: HidContext,
  ms: number,
  name: Name,
  matches: (event: HidDeviceModuleEvents[Name]) => boolean,
): Promise<boolean> {
  return new Promise((resolve) => {
    const cancelTimeout = clock.after(ms, () => settle(false));
    const subscription = native.addListener(name, (event) => {
      if (matches(event)) settle(true);
    });

    function settle(came: boolean): void {
      cancelTimeout();
      subscription.remove();
      resolve(came);
    }
  });
}
