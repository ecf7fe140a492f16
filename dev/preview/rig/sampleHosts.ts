import type { NearbyHost } from '../../../test/standIns/StandInHid';

// Addresses from the block that is set aside for documentation.
export const COMPUTER_ADDRESS = '00:00:5E:00:53:01';
const TV_ADDRESS = '00:00:5E:00:53:02';

export const PASSKEY = '482913';

export const COMPUTER_NAMES = {
  usual: { label: 'Short', name: 'Work laptop' },
  long: { label: '32 characters', name: 'Second floor meeting room laptop' },
  nameless: { label: 'None', name: null },
} as const;

export type ComputerName = keyof typeof COMPUTER_NAMES;

export function sampleComputer(name: ComputerName, bonded: boolean): NearbyHost {
  return { address: COMPUTER_ADDRESS, name: COMPUTER_NAMES[name].name, kind: 'computer', bonded, behaviour: 'accepts' };
}

export function sampleTv(): NearbyHost {
  return { address: TV_ADDRESS, name: 'Living room', kind: 'tv', bonded: true, behaviour: 'unreachable' };
}
