import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** What keyboards and dictation put in unasked, and what the user meant by it. Letters are never changed. */
const PLAIN_FORMS: readonly (readonly [RegExp, string])[] = [
  [/\r\n?|[\u0085\u2028\u2029]/g, '\n'],
  [/[‘’‚‛′]/g, "'"],
  [/[“”„‟″«»]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'], // Hyphens, dashes and the minus sign
  [/…/g, '...'],
  [/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g, ' '], // No-break, thin and wide spaces
  [/[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, ''], // Marks with no width, which the preview couldn't point at
];

export function plainText(text: string): string {
  return PLAIN_FORMS.reduce((result, [pattern, plain]) => result.replace(pattern, plain), text);
}

/**
 * Returns the first `maxCount` grapheme clusters of `text`, so an emoji, a flag or an accented letter is one character.
 * Hermes has no Intl.Segmenter.
 */
export function splitCharacters(text: string, maxCount = Infinity): string[] {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxCount) break;
    characters.push(character);
  }
  return characters;
}
