import * as fc from 'fast-check';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { charactersOf } from '../src';

test('splitting around ASCII runs gives the same characters as full grapheme segmentation', () => {
  const asciiRun = fc.string({ unit: 'grapheme-ascii', maxLength: 40, size: 'max' });
  // Each of these can join a neighbour: CR and LF, a combining mark, a prefix, a keycap, a joiner and half of a flag.
  const joiningText = fc.constantFrom('\r', '\n', '\u0301', '\u0600', '\ufe0f\u20e3', '\u200d', '🇳', '👍');
  fc.assert(
    fc.property(fc.array(fc.oneof(asciiRun, joiningText)), (parts) => {
      const text = parts.join('');
      expect(charactersOf(text)).toEqual([...splitGraphemes(text)]);
    }),
    { numRuns: 500 },
  );
});

test('a megabyte of ASCII is split without exceeding the argument limit', () => {
  expect(charactersOf('a'.repeat(1_000_000)).length).toBe(1_000_000);
});
