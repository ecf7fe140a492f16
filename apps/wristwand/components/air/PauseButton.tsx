import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Ring } from '@/components/ui/Ring';
import { SurfaceButton } from '@/components/ui/SurfaceButton';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { corner, palette, TARGET } from '@/constants/theme';
import { useAirTouch } from '@/hooks/useAirTouch';
import { useDisplay } from '@/hooks/useDisplay';
import { useScreenEvent, useSessionState } from '@/hooks/useSession';
import { t } from '@/translations';

/** The dark gap around the button, in which the dwell click's ring runs. */
const MOAT = 5;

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
    <TouchSurface sink={sink} style={[styles.moat, style]}>
      <SurfaceButton
        role="switch"
        aria-checked={paused}
        label={t('air.pause')}
        onActivate={tap}
        style={[styles.button, touched && styles.touched, paused && styles.latched, { width: size, height: size }]}
      >
        <Glyph name="pause" tone={paused ? 'onAccent' : touched ? 'accent' : 'muted'} />
      </SurfaceButton>
      {dwellClick ? <Ring size={size + 2 * MOAT - 2} fill={dwellMs === null ? 0 : 1} durationMs={dwellMs ?? 0} /> : null}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  moat: { alignSelf: 'center', padding: MOAT, borderRadius: corner.pill, backgroundColor: palette.background },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill, backgroundColor: palette.control },
  touched: { backgroundColor: palette.accentWash },
  latched: { backgroundColor: palette.accent },
});
