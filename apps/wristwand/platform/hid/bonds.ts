import { eventWithin } from '@/platform/hid/eventWithin';
import type { HidContext } from '@/platform/hid/HidContext';
import type { BondedHost, HidDevice } from '@/platform/hid/HidDevice';
import { hostKind } from '@/platform/hid/hostKind';

export const FORGET_TIMEOUT_MS = 4000;
const PASSKEY_DIGITS = 6;

export function createBonds(context: HidContext): Pick<HidDevice, 'bondedHosts' | 'answerPairing' | 'forget'> {
  const { native, systemScreens, emit } = context;
  const bonding = new Set<string>();
  // The system puts up its own prompt for as long as a pairing lasts.
  const expectPrompt = (): void => systemScreens.setExpected(bonding, bonding.size > 0);

  native.addListener('pairingRequested', ({ address, name, key }) => {
    emit('pairingRequest', { address, name, passkey: key?.toString().padStart(PASSKEY_DIGITS, '0') ?? null });
  });

  native.addListener('bondStateChanged', ({ address, state }) => {
    if (state === 'bonding') bonding.add(address);
    else bonding.delete(address);
    expectPrompt();
    if (state !== 'bonding') emit('bondChanged', { address, bonded: state === 'bonded' });
  });

  // A pairing that the radio's shutdown cuts short may never report its end.
  native.addListener('radioChanged', ({ on }) => {
    if (!on) bonding.clear();
    expectPrompt();
  });

  function bondedHosts(): BondedHost[] {
    return native.bondedDevices().flatMap(({ address, name, deviceClass }) => {
      const kind = hostKind(deviceClass);
      return kind ? [{ address, name, kind }] : [];
    });
  }

  async function forget(address: string): Promise<boolean> {
    const host = bondedHosts().find((bonded) => bonded.address === address);
    // With the radio off, Android lists no bonds whether or not it has them.
    if (!host) return native.isRadioOn();
    // A phone may be the watch's companion, and unpairing that can force a factory reset.
    if (host.kind === 'phone' || !native.removeBond(address)) return false;
    return eventWithin(
      context,
      FORGET_TIMEOUT_MS,
      'bondStateChanged',
      (event) => event.address === address && event.state === 'none',
    );
  }

  return { bondedHosts, forget, answerPairing: (address, accept) => native.confirmPairing(address, accept) };
}
