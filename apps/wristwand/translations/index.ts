import { I18n } from 'i18n-js';

import { en } from '@/translations/en';

/** The dotted path of every text. A text with plural forms counts as one. */
type PathsOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string } ? Key : `${Key}.${PathsOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = PathsOf<typeof en>;

const texts = new I18n({ en });

/** Never pass a user's text as a value: it could hold a placeholder of its own. */
export function t(key: TextKey, values?: Record<string, string | number>): string {
  return texts.t(key, values);
}
