import { eventWithin } from '@/platform/hid/eventWithin';
import type { HidContext } from '@/platform/hid/HidContext';
import type { HidDevice } from '@/platform/hid/HidDevice';

/** Where the profile is missing, Android often takes the request for it and never answers. */
export const PROFILE_TIMEOUT_MS = 5000;
export const REGISTER_TIMEOUT_MS = 3000;
/** A stale registration reports its end to the process that made it, so we can only allow time for that. */
export const UNREGISTER_MS = 500;

/** Android's HID device profile, which one app holds at a time. */
export function createRegistration(context: HidContext): Pick<HidDevice, 'isSupported' | 'register'> {
  const { native, clock, hasPermission, emit } = context;
  let profile: 'neverSeen' | 'open' | 'closed' = 'neverSeen';
  let registered = false;
  let pendingClaim: Promise<boolean> | null = null;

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

  async function openProfile(): Promise<boolean> {
    if (profile === 'open') return true;
    return native.openProfile() && eventWithin(context, PROFILE_TIMEOUT_MS, 'profileChanged', ({ available }) => available);
  }

  async function claim(descriptor: Uint8Array): Promise<boolean> {
    if (!native.isRadioOn() || !(await openProfile())) return false;
    // A process that was killed can leave its registration behind, and that blocks ours.
    if (native.unregisterApp()) await new Promise<void>((resolve) => clock.after(UNREGISTER_MS, resolve));
    // Android documents that only the callback tells the outcome, whatever this returns.
    native.registerApp(descriptor);
    return eventWithin(context, REGISTER_TIMEOUT_MS, 'registrationChanged', (event) => event.registered);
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
      pendingClaim ??= claim(descriptor).finally(() => {
        pendingClaim = null;
      });
      return pendingClaim;
    },
  };
}
