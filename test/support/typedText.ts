import type { SentReport } from '../standIns/transcript';
import { keyboardReports } from './readReports';

// Indexed by usage from 0x04, as the HID usage tables list them. Usage 0x32 is not on a US keyboard.
const PLAIN = "abcdefghijklmnopqrstuvwxyz1234567890\n\u001b\b\t -=[]\\\u0000;'`,./";
const SHIFTED = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ!@#$%^&*()\n\u001b\b\t _+{}|\u0000:"~<>?';

/** The text that a US host reads from these reports: one character for each key that goes down. */
export function typedText(reports: readonly SentReport[]) {
  let text = '';
  let before: number[] = [];
  for (const { keys, modifiers } of keyboardReports(reports)) {
    for (const usage of keys) if (!before.includes(usage)) text += (modifiers === 2 ? SHIFTED : PLAIN)[usage - 4] ?? '';
    before = keys;
  }
  return text;
}
