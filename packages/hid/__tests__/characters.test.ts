import { splitCharacters, plainText } from '../src';

test('segmentation stops after maxCount characters', () => {
  expect(splitCharacters('a🇳🇿e\u0301bc', 3)).toEqual(['a', '🇳🇿', 'e\u0301']);
});

test.each([
  ['\u202a+1 555 0100\u202c', '+1 555 0100'],
  ['\u2066name\u2069', 'name'],
  ['shelf\u200cful', 'shelfful'],
])('zero-width formatting characters are removed from %j', (text, expectedText) => {
  expect(plainText(text)).toBe(expectedText);
});
