import { Timer } from '@wristwand/hid';

import { eventWithin } from '@/platform/hid/eventWithin';
import type { HidContext } from '@/platform/hid/HidContext';
import type { HidDevice } from '@/platform/hid/HidDevice';

/** Where the profile is missing, Android often takes the request for it and never answers. */
export const PROFILE_TIMEOUT_MS = 5000;
export const REGISTER_TIMEOUT_MS = 3000;
/** A stale registration reports its end to the process that made it, so we can only allow time for that. */
export const UNREGISTER_MS = 500;
/** Android won't take the order for a moment after the radio comes on, or the app comes back. */
export const REGISTER_AGAIN_MS = 400;

/** Android's HID device profile, which one app holds at a time. */
export function createRegistration(context: HidContext): Pick<HidDevice, 'isSupported' | 'register'> {
  const { native, watch, clock, hasPermission, emit } = context;
  let profile: 'neverSeen' | 'open' | 'closed' = 'neverSeen';
  let registered = false;
  let pendingClaim: Promise<boolean> | null = null;
  let timesShown = 0;
  let onShown: (() => void) | undefined;

  function setRegistered(next: boolean): void {
    const lost = registered && !next;
    registered = next;
    if (lost) emit('registrationLost', undefined);
  }

  native.addListener('registrationChanged', (event) => setRegistered(event.registered));
  native.addListener('radioChanged', ({ on }) => {
    if (!on) setRegistered(false);
  });
  native.addListener('profileChanged', ({ available }) => {
    profile = available ? 'open' : 'closed';
    if (!available) setRegistered(false);
  });

  watch.addListener('visibilityChanged', ({ visible }) => {
    if (!visible) return;
    timesShown += 1;
    onShown?.();
  });

  async function openProfile(): Promise<boolean> {
    if (profile === 'open') return true;
    return native.openProfile() && eventWithin(context, PROFILE_TIMEOUT_MS, 'profileChanged', ({ available }) => available);
  }

  async function claim(descriptor: Uint8Array): Promise<boolean> {
    if (!native.isRadioOn() || !(await openProfile())) return false;
    // A process that was killed can leave its registration behind, and that blocks ours.
    if (native.unregisterApp()) await new Promise<void>((resolve) => clock.after(UNREGISTER_MS, resolve));
    const again = new Timer(clock);
    const order = (): void => {
      if (!native.registerApp(descriptor)) again.set(REGISTER_AGAIN_MS, order);
    };
    order();
    // Android documents that only the callback tells the outcome.
    const confirmed = await eventWithin(context, REGISTER_TIMEOUT_MS, 'registrationChanged', (event) => event.registered);
    again.clear();
    return confirmed;
  }

  /** Android denies the profile to a hidden app, so only a claim that failed in full view shows that it is busy. */
  async function claimInView(descriptor: Uint8Array): Promise<boolean> {
    const timesShownBefore = timesShown;
    if (registered || (await claim(descriptor))) return true;
    if (!native.isRadioOn()) return false;
    if (!watch.isVisible()) {
      await new Promise<void>((resolve) => {
        onShown = resolve;
      });
    }
    return timesShown !== timesShownBefore && claimInView(descriptor);
  }

  return {
    isSupported: async () => {
      if (!native.hasRadio()) return false;
      if (profile !== 'neverSeen' || !(await hasPermission()) || !native.isRadioOn()) return true;
      // Silence proves nothing if the radio went off meanwhile.
      return (await openProfile()) || !native.isRadioOn();
    },

    register: async (descriptor) => {
      if (registered) return true;
      pendingClaim ??= claimInView(descriptor).finally(() => {
        pendingClaim = null;
      });
      return pendingClaim;
    },
  };
}
