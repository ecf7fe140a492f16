import { EDGE_SHARE, LONG_PRESS_MS, sameZone, type CentreKey, type Zone } from '@wristwand/input';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModeMenuChip } from '@/components/control/ModeMenuChip';
import { ArrowZone } from '@/components/keys/ArrowZone';
import { SwipeHint } from '@/components/keys/SwipeHint';
import { Fading } from '@/components/ui/Fading';
import { Glyph } from '@/components/ui/Glyph';
import { StyledText } from '@/components/ui/StyledText';
import { Ring } from '@/components/ui/Ring';
import { SurfaceButton } from '@/components/ui/SurfaceButton';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { corner, palette, space } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { useScreenEvent, useAppSession, useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

const FLASH_MS = 400;

const EDGES = [
  { name: 'up', column: 0, row: -1 },
  { name: 'left', column: -1, row: 0 },
  { name: 'right', column: 1, row: 0 },
  { name: 'down', column: 0, row: 1 },
] as const;

const CORNERS = [
  { name: 'upLeft', column: -1, row: -1 },
  { name: 'upRight', column: 1, row: -1 },
  { name: 'downLeft', column: -1, row: 1 },
  { name: 'downRight', column: 1, row: 1 },
] as const;

export function CursorKeysMode(): ReactNode {
  const { keys } = useAppSession().controls;
  const { phone, width, height } = useDisplay();
  useEffect(() => keys.setSize({ width, height }), [keys, width, height]);

  const diagonals = useSessionState('saved', ({ settings }) => settings.diagonalKeys);
  const [touched, setTouched] = useState(false);
  const [lit, setLit] = useState<readonly Zone[]>([]);
  const [pressing, setPressing] = useState(false);
  const [flash, setFlash] = useState<{ key: CentreKey; count: number }>();
  useScreenEvent('keys', (event) => {
    setTouched(true);
    if (event.type === 'zones') setLit(event.lit);
    if (event.type === 'pressing') setPressing(event.active);
    if (event.type === 'key') setFlash((last) => ({ key: event.key, count: (last?.count ?? 0) + 1 }));
  });

  const size = Math.min(width, height) * (1 - 2 * EDGE_SHARE) - space.small;

  return (
    <>
      <TouchSurface sink={keys} style={styles.pad}>
        {[...EDGES, ...(diagonals ? CORNERS : [])].map((zone) => (
          <ArrowZone
            key={zone.name}
            zone={zone}
            label={t(`keys.arrow.${zone.name}`)}
            lit={lit.some((other) => sameZone(other, zone))}
          />
        ))}
        <SurfaceButton
          label={t('keys.name.enter')}
          onActivate={() => keys.tapKey('enter')}
          style={[styles.centre, { width: size, height: size }]}
        >
          <Glyph name="enter" tone={pressing ? 'accent' : 'muted'} />
          <Ring size={size} thickness={2} fill={pressing ? 1 : 0} durationMs={pressing ? LONG_PRESS_MS : 0} />
        </SurfaceButton>
        {touched ? null : <SwipeHint />}
        {flash ? (
          <Fading key={flash.count} afterMs={FLASH_MS} style={styles.flash}>
            <StyledText kind="strong" tone="onAccent">
              {t(`keys.name.${flash.key}`)}
            </StyledText>
          </Fading>
        ) : null}
      </TouchSurface>
      {phone ? (
        <View style={styles.chip}>
          <ModeMenuChip compact />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.background },
  centre: { alignItems: 'center', justifyContent: 'center' },
  // At the top of the centre zone. A watch has no free area for the chip.
  chip: { position: 'absolute', top: `${EDGE_SHARE * 100}%`, alignSelf: 'center' },
  flash: {
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
});
