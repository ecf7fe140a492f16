import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Ring } from '@/components/ui/Ring';
import { SurfaceButton } from '@/components/ui/SurfaceButton';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { corner, palette, TARGET } from '@/constants/theme';
import { useAirTouch } from '@/hooks/useAirTouch';
import { useDisplay } from '@/hooks/useDisplay';
import { useScreenEvent, useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

/** The gap that contains the dwell ring. It is outside the touch target, since Android's hit areas are rectangular. */
const GAP_DP = 5;

type PauseButtonProps = { style?: StyleProp<ViewStyle> };

export function PauseButton({ style }: PauseButtonProps): ReactNode {
  const { sink, touched, tap } = useAirTouch('pause');
  const size = Math.round(TARGET * useDisplay().scale);
  const paused = useSessionState('control', (state) => state.paused);
  const dwellClick = useSessionState('control', (state) => state.dwellClick);
  const [dwellMs, setDwellMs] = useState<number | null>(null);
  useScreenEvent('air', (event) => {
    if (event.type === 'dwelling') setDwellMs(event.remainingMs);
  });

  return (
    <View style={[styles.gap, style]}>
      <TouchSurface sink={sink} style={styles.target}>
        <SurfaceButton
          role="switch"
          aria-checked={paused}
          label={t('air.pause')}
          onActivate={tap}
          style={[styles.button, touched && styles.touched, paused && styles.latched, { width: size, height: size }]}
        >
          <Glyph name="pause" tone={paused ? 'onAccent' : touched ? 'accent' : 'muted'} />
        </SurfaceButton>
      </TouchSurface>
      {dwellClick ? <Ring size={size + 2 * GAP_DP - 2} fill={dwellMs === null ? 0 : 1} durationMs={dwellMs ?? 0} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    alignSelf: 'center',
    padding: GAP_DP,
    borderRadius: corner.pill,
    backgroundColor: palette.background,
    pointerEvents: 'box-none',
  },
  target: { borderRadius: corner.pill },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill, backgroundColor: palette.control },
  touched: { backgroundColor: palette.accentWash },
  latched: { backgroundColor: palette.accent },
});
