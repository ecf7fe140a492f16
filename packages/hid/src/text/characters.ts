import { collectGraphemes } from 'unicode-segmenter/grapheme';

/** What keyboards and dictation put in unasked, and what the user meant by it. Letters are never changed. */
const PLAIN_FORMS: readonly (readonly [RegExp, string])[] = [
  [/\r\n?|[\u0085\u2028\u2029]/g, '\n'],
  [/[‘’‚‛′]/g, "'"],
  [/[“”„‟″«»]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'], // Hyphens, dashes and the minus sign
  [/…/g, '...'],
  [/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g, ' '], // No-break, thin and wide spaces
  [/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, ''], // Marks with no width, which the preview couldn't point at
];

/** Two adjacent code units of this set are always separate characters. The upper bound limits the arguments to `push`. */
const ASCII_RUN = /[\t\n -~]{16,4096}/g;

export function plainText(text: string): string {
  return PLAIN_FORMS.reduce((result, [pattern, plain]) => result.replace(pattern, plain), text);
}

/** Splits text as a reader counts it: an emoji, a flag or a letter with its accent is one. Hermes has no Intl.Segmenter. */
export function charactersOf(text: string): string[] {
  const characters: string[] = [];
  let startIndex = 0;
  // Grapheme segmentation is over ten times slower than `split`, which matters for a large paste.
  for (const match of text.matchAll(ASCII_RUN)) {
    const [run] = match;
    // The first and last code units of a run can join their neighbours, so they are segmented with them.
    for (const character of collectGraphemes(text.slice(startIndex, match.index + 1))) characters.push(character);
    characters.push(...run.slice(1, -1).split(''));
    startIndex = match.index + run.length - 1;
  }
  return characters.concat(collectGraphemes(text.slice(startIndex)));
}
