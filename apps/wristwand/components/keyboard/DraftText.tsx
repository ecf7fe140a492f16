import { canType } from '@wristwand/hid';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, type StyleProp, type ViewStyle } from 'react-native';

import { StyledText } from '@/components/ui/StyledText';
import { palette } from '@/constants/theme';
import { MAX_TEXT_LENGTH } from '@/stores/draft';

/** These press Enter and Tab on the host, so they must be seen. */
const KEY_SIGNS: Record<string, string> = { '\n': '↵\n', '\t': '⇥' };

type DraftTextProps = { characters: readonly string[]; onEdit: () => void; style: StyleProp<ViewStyle> };

/** Plain stretches stay one string each, so that a long text costs few views. */
function marked(characters: readonly string[]): ReactNode[] {
  const parts: ReactNode[] = [];
  let plain = '';
  for (const [index, character] of characters.entries()) {
    const sign = KEY_SIGNS[character];
    if (canType(character) && !sign) {
      plain += character;
      continue;
    }
    parts.push(
      plain,
      <Text key={index} style={sign ? styles.key : styles.skipped}>
        {sign ?? character}
      </Text>,
    );
    plain = '';
  }
  return [...parts, plain];
}

export function DraftText({ characters, onEdit, style }: DraftTextProps): ReactNode {
  return (
    <ScrollView nestedScrollEnabled persistentScrollbar style={style} contentContainerStyle={styles.content}>
      <Pressable accessible={false} tabIndex={-1} onPress={onEdit} style={styles.content}>
        <StyledText align="left">
          {marked(characters.slice(0, MAX_TEXT_LENGTH))}
          <Text style={styles.excess}>{characters.slice(MAX_TEXT_LENGTH).join('')}</Text>
        </StyledText>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  key: { color: palette.accent },
  skipped: { color: palette.bad, backgroundColor: palette.badWash, textDecorationLine: 'underline' },
  excess: { color: palette.muted },
});
