import { SWIPE_KEYS, type Direction } from '@wristwand/input';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fading } from '@/components/ui/Fading';
import { StyledText } from '@/components/ui/StyledText';
import { corner, HINT_MS, palette, space } from '@/constants/theme';
import { t } from '@/translations';

const SWIPES: readonly (readonly [Direction, string])[] = [
  ['up', '↑'],
  ['left', '←'],
  ['down', '↓'],
  ['right', '→'],
];

export function SwipeHint(): ReactNode {
  return (
    <Fading afterMs={HINT_MS} style={styles.card}>
      <StyledText kind="caption" tone="muted">
        {t('keys.hint.swipe')}
      </StyledText>
      <View>
        {SWIPES.map(([direction, arrow]) => (
          <StyledText key={direction} kind="caption" align="left">
            {`${arrow} ${t(`keys.name.${SWIPE_KEYS[direction]}`)}`}
          </StyledText>
        ))}
      </View>
      <StyledText kind="caption" tone="muted">
        {t('keys.hint.hold')}
      </StyledText>
    </Fading>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 2,
    padding: space.small,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
});
