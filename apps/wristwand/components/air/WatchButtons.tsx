import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClickButton } from '@/components/air/ClickButton';
import { PauseButton } from '@/components/air/PauseButton';
import { corner, space, TARGET } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';

/** Left free above the buttons for the chip, and below them for the drawer's handle. */
const BAND = 32;

/** Two halves of the face, so that either can be hit without looking, with Pause between them. */
export function WatchButtons(): ReactNode {
  const { round, scale } = useDisplay();
  const underPause = (TARGET / 2 - 2) * scale;

  return (
    <View style={[StyleSheet.absoluteFill, styles.face, round && styles.round, { paddingVertical: BAND * scale }]}>
      <ClickButton side="left" style={[styles.half, { paddingRight: underPause }]} />
      <ClickButton side="right" style={[styles.half, { paddingLeft: underPause }]} />
      <PauseButton style={styles.pause} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.tight,
    marginVertical: space.tight,
    pointerEvents: 'box-none',
  },
  round: { marginHorizontal: space.tight, borderRadius: corner.pill, overflow: 'hidden' },
  half: { borderRadius: corner.card },
  pause: { position: 'absolute' },
});
