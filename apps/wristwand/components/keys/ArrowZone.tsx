import { TAP_MS } from '@wristwand/hid';
import { EDGE_SHARE, type Band, type Zone } from '@wristwand/input';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { SurfaceButton } from '@/components/ui/SurfaceButton';
import { corner, palette } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSession } from '@/hooks/useAppSession';
import { placeAt } from '@/utils/placeAt';

/** A circle cuts off most of a corner zone, so its arrow moves this share of the diameter towards the centre. */
const CORNER_PULL = 0.065;

type ArrowZoneProps = { zone: Zone; label: string; lit: boolean };

function spanOf(band: Band, length: number): [start: number, size: number] {
  const edge = length * EDGE_SHARE;
  if (band === 0) return [edge, length - 2 * edge];
  return [band < 0 ? 0 : length - edge, edge];
}

export function ArrowZone({ zone: { column, row }, label, lit }: ArrowZoneProps): ReactNode {
  const { controls, platform } = useAppSession();
  const display = useDisplay();
  const [x, width] = spanOf(column, display.width);
  const [y, height] = spanOf(row, display.height);
  const isCorner = column !== 0 && row !== 0;
  const pull = display.round && isCorner ? -CORNER_PULL * display.width : 0;
  const transform = [{ translateX: column * pull }, { translateY: row * pull }, { rotate: `${Math.atan2(row, column)}rad` }];

  const tap = (): void => {
    const finger = { id: -1, x: x + width / 2, y: y + height / 2 };
    controls.keys.down(finger);
    platform.clock.after(TAP_MS, () => controls.keys.up(finger));
  };

  return (
    <SurfaceButton label={label} onActivate={tap} style={placeAt({ x, y, width, height })}>
      <View style={[styles.key, display.phone && styles.onPhone, isCorner && styles.corner, lit && styles.lit]}>
        <View style={{ transform }}>
          <Glyph
            name={isCorner ? 'arrowRight' : 'chevronRight'}
            tone={lit ? 'accent' : isCorner ? 'muted' : 'text'}
            size={isCorner ? 18 : 26}
          />
        </View>
      </View>
    </SurfaceButton>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.card,
    backgroundColor: palette.control,
  },
  onPhone: { margin: 4, borderRadius: corner.panel },
  corner: { backgroundColor: palette.surface },
  lit: { backgroundColor: palette.accentWash },
});
