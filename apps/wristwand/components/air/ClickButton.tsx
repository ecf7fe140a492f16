import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { StyledText } from '@/components/ui/StyledText';
import { SurfaceButton } from '@/components/ui/SurfaceButton';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { corner, palette, space, TARGET } from '@/constants/theme';
import { useAirTouch } from '@/hooks/useAirTouch';
import { useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

const FACES = {
  mouse: { left: { icon: 'leftClick', name: 'air.left' }, right: { icon: 'rightClick', name: 'air.right' } },
  slides: { left: { icon: 'chevronLeft', name: 'air.previous' }, right: { icon: 'chevronRight', name: 'air.next' } },
} as const;

type ClickButtonProps = { side: 'left' | 'right'; style: StyleProp<ViewStyle> };

export function ClickButton({ side, style }: ClickButtonProps): ReactNode {
  const { sink, touched, tap } = useAirTouch(side);
  const { icon, name } = useSessionState('control', ({ slides }) => FACES[slides ? 'slides' : 'mouse'][side]);
  const held = useSessionState('control', ({ holdActive, slides }) => holdActive && !slides && side === 'left');
  const lit = touched || held;

  return (
    <TouchSurface sink={sink} style={[styles.button, lit && styles.lit, style]}>
      <SurfaceButton label={t(name)} onActivate={tap} style={styles.face}>
        <Glyph name={icon} tone={lit ? 'accent' : 'text'} size={22} />
        <StyledText kind="caption" tone={lit ? 'accent' : 'muted'}>
          {t(name)}
        </StyledText>
      </SurfaceButton>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', backgroundColor: palette.control },
  lit: { backgroundColor: palette.accentWash },
  face: { alignItems: 'center', justifyContent: 'center', gap: space.tight, minHeight: TARGET, borderRadius: corner.card },
});
