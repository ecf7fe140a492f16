import * as fc from 'fast-check';

import { ManualClock } from '../../../test/standIns/ManualClock';
import { openSender } from '../../../test/support/openSender';
import { anythingHeld, keyboardReports } from '../../../test/support/readReports';
import { typedText } from '../../../test/support/typedText';
import { splitCharacters, KEY, plainText, Typist } from '../src';

function startTyping(text: string, rig = openSender()) {
  const typist = new Typist(rig.sender, rig.clock);
  const ends = [];
  typist.start(splitCharacters(text), { onProgress: () => {}, onEnd: (end) => ends.push({ ...end, at: rig.clock.now() }) });
  return { ...rig, typist, ends };
}

function shortestPressGap(reports) {
  const times = keyboardReports(reports)
    .filter(({ keys }) => keys.length > 0)
    .map(({ at }) => at);
  return Math.min(...times.slice(1).map((at, index) => at - times[index]));
}

describe('plain text', () => {
  test.each([
    ['“It’s” ‘so’', `"It's" 'so'`],
    ['a–b—c−d\u2011e', 'a-b-c-d-e'],
    ['wait…', 'wait...'],
    ['10\u00a0km 5\u202fPM', '10 km 5 PM'],
    ['a\r\nb\rc\nd', 'a\nb\nc\nd'],
    ['\ufeffzero\u200bwidth', 'zerowidth'],
    ['é e\u0301 ß ﬁ', 'é e\u0301 ß ﬁ'],
  ])('%j becomes %j', (typed, plain) => {
    expect(plainText(typed)).toBe(plain);
  });

  test.each(['é', 'e\u0301', '👍🏽', '👨‍👩‍👧‍👦', '🇳🇿', '1️⃣'])('%s is one character, and is skipped whole', (character) => {
    const { clock, reports, ends } = startTyping(plainText(`a${character}b`));
    clock.advance(1000);
    expect([typedText(reports), ends]).toMatchObject(['ab', [{ done: 3, skipped: 1 }]]);
  });
});

describe('typing', () => {
  const LONG = 'Bookkeeper, LLAMA!! '.repeat(25);

  test('every printable ASCII character, newline and tab arrives', () => {
    const text = `${String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index))}\n\t`;
    const { clock, reports } = startTyping(text);
    clock.advance(5000);
    expect(typedText(reports)).toBe(text);
  });

  test('a character is a press and, 10 ms later, a release', () => {
    const { clock, reports } = startTyping('aA');
    clock.advance(1000);
    expect(keyboardReports(reports)).toEqual([
      { at: 0, modifiers: 0, keys: [4] },
      { at: 10, modifiers: 0, keys: [] },
      { at: 20, modifiers: 2, keys: [4] },
      { at: 30, modifiers: 0, keys: [] },
    ]);
  });

  test('500 characters take ten seconds', () => {
    const { clock, reports, ends } = startTyping(LONG);
    clock.advance(20_000);
    expect([typedText(reports), ends]).toEqual([LONG, [{ done: 500, skipped: 0, at: 10_000 }]]);
  });

  test('late timers and stalls never bring two presses closer than 20 ms', () => {
    let timers = 0;
    const { clock, reports } = startTyping(LONG, openSender(new ManualClock(() => (timers += 3) % 5)));
    for (let round = 0; round < 100; round += 1) {
      clock.advance(131);
      clock.stall(300);
    }
    expect(typedText(reports)).toBe(LONG);
    expect(shortestPressGap(reports)).toBeGreaterThanOrEqual(20);
  });

  test('keys tapped before it come first', () => {
    const rig = openSender();
    rig.sender.tapKey(KEY.backspace);
    rig.sender.tapKey(KEY.backspace);
    startTyping('abcdef', rig).clock.advance(1000);
    expect(typedText(rig.reports)).toBe('\b\babcdef');
  });

  test('a radio that refuses some reports loses and doubles nothing', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(45), { minLength: 10, maxLength: 30 }), (spells) => {
        const { clock, reports, radio } = startTyping('Bookkeeper, LLAMA!!');
        for (const ms of spells) {
          radio.taking = !radio.taking;
          clock.advance(ms);
        }
        radio.taking = true;
        clock.advance(2000);
        expect([typedText(reports), anythingHeld(reports)]).toEqual(['Bookkeeper, LLAMA!!', false]);
      }),
    );
  });

  test('a radio that takes nothing ends the typing where it got to', () => {
    const { clock, radio, ends } = startTyping('abcdef');
    clock.advance(35);
    radio.taking = false;
    clock.advance(2100);
    expect(ends).toMatchObject([{ done: 2 }]);
  });

  test('typed, skipped and unsent account for every character of any text, and nothing is left down', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
      fc.string(),
    );
    fc.assert(
      fc.property(fc.string({ unit }), fc.nat(1500), (raw, stopAfter) => {
        const characters = splitCharacters(plainText(raw));
        const { clock, reports, typist, ends } = startTyping(plainText(raw));
        clock.advance(stopAfter);
        typist.stop();
        const [{ done, skipped }] = ends;
        const typeable = characters.slice(0, done).filter((character) => /^[ -~\n\t]$/.test(character));
        expect(typedText(reports)).toBe(typeable.join(''));
        expect(typeable.length + skipped).toBe(done);
        expect(done).toBeGreaterThanOrEqual(Math.min(characters.length, Math.floor(stopAfter / 20)));
        expect([anythingHeld(reports), clock.pendingTimers]).toEqual([false, 0]);
      }),
      { numRuns: 500 },
    );
  });
});
