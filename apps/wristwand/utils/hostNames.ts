import { splitCharacters } from '@wristwand/hid';

import type { BondedHost } from '@/platform/hid/HidDevice';
import { t } from '@/translations';

export const MAX_NAME_LENGTH = 32;

/** A name is one line, whatever was pasted or dictated. */
export function tidyName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}

/** Matches a name that consists only of whitespace and zero-width characters. */
const BLANK_NAME = /^[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

export type NameProblem = 'empty' | 'tooLong';

export function validateName(name: string): NameProblem | null {
  if (BLANK_NAME.test(name)) return 'empty';
  return splitCharacters(name, MAX_NAME_LENGTH + 1).length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** A Bluetooth name can be missing, or 248 bytes long. The end of the address tells nameless hosts apart. */
export function displayNameOf({ name, address }: Pick<BondedHost, 'name' | 'address'>): string {
  if (!name || BLANK_NAME.test(name)) return t('devices.unnamed', { id: address.slice(-5) });
  const characters = splitCharacters(tidyName(name));
  return (characters.length > MAX_NAME_LENGTH ? [...characters.slice(0, MAX_NAME_LENGTH - 1), '…'] : characters).join('');
}
