import { canType } from '@wristwand/hid';

import type { Tone } from '@/constants/theme';
import { MAX_PREVIEW_LENGTH, MAX_TEXT_LENGTH, type DraftResult } from '@/stores/draft';
import { t } from '@/translations';

/** The counter appears this close to the limit. */
const COUNTER_MARGIN = 100;

export type DraftNote = { key: string; text: string; tone: Tone };

function resultNotes(result: DraftResult): DraftNote[] {
  if (result.kind === 'notHeard') return [{ key: 'result', text: t(`keyboard.notHeard.${result.reason}`), tone: 'bad' }];
  const notes: DraftNote[] = [];
  if (result.kind === 'stopped') notes.push({ key: 'result', text: t('keyboard.stopped'), tone: 'accent' });
  else if (result.typed > 0) notes.push({ key: 'result', text: t('keyboard.sent'), tone: 'good' });
  if (result.skipped > 0)
    notes.push({ key: 'skipped', text: t('keyboard.skipped', { count: result.skipped }), tone: 'bad' });
  return notes;
}

/** All that there is to say about a draft, in the order in which it is shown. */
export function getDraftNotes(characters: readonly string[], result: DraftResult | null): DraftNote[] {
  const notes = result ? resultNotes(result) : [];
  const { length } = characters;
  const values = { length, max: MAX_TEXT_LENGTH, excess: length - MAX_TEXT_LENGTH };
  if (length === MAX_PREVIEW_LENGTH)
    return [...notes, { key: 'tooLong', text: t('keyboard.tooLongUncounted', values), tone: 'bad' }];
  if (values.excess > 0) notes.push({ key: 'tooLong', text: t('keyboard.tooLong', values), tone: 'bad' });
  if (!characters.every(canType)) notes.push({ key: 'willSkip', text: t('keyboard.willBeSkipped'), tone: 'bad' });
  if (values.excess >= -COUNTER_MARGIN) notes.push({ key: 'counter', text: t('keyboard.counter', values), tone: 'muted' });
  return notes;
}
