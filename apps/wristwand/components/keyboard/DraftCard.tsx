import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDraftNotes } from '@/components/keyboard/getDraftNotes';
import { DraftField } from '@/components/keyboard/DraftField';
import { DraftText } from '@/components/keyboard/DraftText';
import { Note } from '@/components/ui/Note';
import { corner, getLineHeight, palette, space, typeScale } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

/** An estimate for the smallest watch. Text beyond `MAX_VISIBLE_LINES` scrolls inside the card. */
const CHARACTERS_PER_LINE = 16;
const MAX_VISIBLE_LINES = 3;
const LINE_HEIGHT = getLineHeight(typeScale.body.watch);

function estimateVisibleLineCount(characters: readonly string[]): number {
  if (characters.includes('\n')) return MAX_VISIBLE_LINES;
  return Math.min(MAX_VISIBLE_LINES, Math.ceil(characters.length / CHARACTERS_PER_LINE));
}

type DraftCardProps = { characters: readonly string[]; editing: boolean; onEditing: (editing: boolean) => void };

/** The text that will be sent, and what there is to say about it. Editing doesn't change its height, so no button moves. */
export function DraftCard({ characters, editing, onEditing }: DraftCardProps): ReactNode {
  const { phone, scale } = useDisplay();
  const notes = getDraftNotes(
    characters,
    useSessionState('draft', ({ result }) => result),
  );
  const textStyle = [styles.text, { minHeight: estimateVisibleLineCount(characters) * LINE_HEIGHT }];
  const empty = !editing && characters.length === 0;

  return (
    <View
      style={[styles.card, phone ? styles.onPhone : styles.onWatch, editing && styles.editing, { minHeight: 52 * scale }]}
    >
      {editing ? <DraftField onDone={() => onEditing(false)} style={textStyle} /> : null}
      {editing || empty ? null : <DraftText characters={characters} onEdit={() => onEditing(true)} style={textStyle} />}
      {empty && notes.length === 0 ? <Note>{t('keyboard.placeholder')}</Note> : null}
      {notes.map(({ key, text, tone }) => (
        <Note key={key} announce={key !== 'counter'} tone={tone}>
          {text}
        </Note>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', borderWidth: 1, borderColor: palette.control, backgroundColor: palette.surface },
  // It tucks under the chip's touch target, which is taller than the chip.
  onWatch: {
    marginTop: -space.large,
    marginHorizontal: '5%',
    paddingHorizontal: space.tight,
    paddingVertical: space.tight,
    borderRadius: corner.card,
    zIndex: -1,
  },
  onPhone: { flexGrow: 1, gap: space.tight, marginVertical: space.small, padding: space.large, borderRadius: corner.panel },
  editing: { borderColor: palette.accent },
  // Yoga ignores `flexBasis` inside a ScrollView, so only `height` stops a long text from growing the card.
  text: { flexGrow: 1, height: 24, marginHorizontal: 6, marginTop: 2 },
});
