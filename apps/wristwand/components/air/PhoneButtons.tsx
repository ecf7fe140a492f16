import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClickButton } from '@/components/air/ClickButton';
import { PauseButton } from '@/components/air/PauseButton';
import { Glyph } from '@/components/ui/Glyph';
import { Note } from '@/components/ui/Note';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { corner, palette, space, TARGET } from '@/constants/theme';
import { useAirTouch } from '@/hooks/useAirTouch';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

const SCROLL_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Laid out like a mouse, under the thumb. A strip stands in for the crown. */
export function PhoneButtons(): ReactNode {
  const { air } = useAppSession().controls;
  const { insets } = useDisplay();
  const strip = useAirTouch('scroll');
  const paused = useSessionState('control', (state) => state.paused);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.face,
        { paddingTop: insets.top + TARGET, paddingBottom: insets.bottom + TARGET },
      ]}
    >
      <View style={styles.words}>
        <Note announce kind="title" tone="text">
          {t(paused ? 'air.paused' : 'air.aim')}
        </Note>
        <Note>{t('air.swipes')}</Note>
      </View>
      <PauseButton />
      <View style={styles.mouse}>
        <ClickButton side="left" style={styles.button} />
        <TouchSurface sink={strip.sink} style={[styles.strip, strip.touched && styles.stripTouched]}>
          <View
            accessible
            role="slider"
            aria-label={t('air.scroll')}
            accessibilityActions={SCROLL_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => air.scroll(nativeEvent.actionName === 'increment' ? -1 : 1)}
            style={styles.grip}
          >
            <Glyph name="scroll" tone={strip.touched ? 'accent' : 'muted'} size={16} />
          </View>
        </TouchSurface>
        <ClickButton side="right" style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { gap: space.medium, paddingHorizontal: space.large, pointerEvents: 'box-none' },
  words: { flex: 3, justifyContent: 'center', gap: space.small, paddingHorizontal: space.large, pointerEvents: 'none' },
  mouse: { flex: 4, flexDirection: 'row', gap: space.small, pointerEvents: 'box-none' },
  button: { borderRadius: corner.panel },
  strip: {
    width: 56,
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  stripTouched: { backgroundColor: palette.accentWash },
  grip: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
