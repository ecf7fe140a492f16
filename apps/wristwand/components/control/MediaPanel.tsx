import { MEDIA_KEY } from '@wristwand/hid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelHeading } from '@/components/control/PanelHeading';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Page } from '@/components/ui/Page';
import { RoundButton, type RoundButtonProps } from '@/components/ui/RoundButton';
import { palette, space, TARGET } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSession } from '@/hooks/useAppSession';
import { t } from '@/translations';

type Slot = keyof typeof MEDIA_KEY | 'close';

const GRID: readonly (readonly Slot[])[] = [
  ['back', 'volumeUp', 'home'],
  ['previous', 'playPause', 'next'],
  ['mute', 'volumeDown', 'close'],
];

const ROUND_PLAY_SIZE = 64;

export function MediaPanel(): ReactNode {
  const { controls } = useAppSession();
  const { phone, round, width, scale } = useDisplay();

  const buttonFor = (slot: Slot): RoundButtonProps => {
    if (slot === 'close') return { icon: 'close', label: t('common.close'), onPress: () => controls.showPanel(null) };
    const lit = slot === 'playPause';
    return {
      icon: lit ? 'play' : slot,
      label: t(`media.${slot}`),
      lit,
      onPress: () => controls.tapMediaKey(MEDIA_KEY[slot]),
    };
  };

  if (phone) {
    return (
      <Page>
        <PanelHeading />
        <View style={styles.rows}>
          {GRID.map((row) => (
            <ButtonRow key={row[0]} buttons={row.map(buttonFor)} />
          ))}
        </View>
      </Page>
    );
  }

  const reach = (width - TARGET * scale) / 2 - (round ? space.tight : space.small);

  return (
    <View style={styles.face}>
      {GRID.flatMap((slots, row) =>
        slots.map((slot, column) => {
          const [x, y] = [column - 1, row - 1];
          // On a circle the grid's corners come in to the ring that its edges are on.
          const step = round && x !== 0 && y !== 0 ? reach * Math.SQRT1_2 : reach;
          const size = round && slot === 'playPause' ? ROUND_PLAY_SIZE : TARGET;
          const place = { transform: [{ translateX: x * step }, { translateY: y * step }] };
          return <RoundButton key={slot} {...buttonFor(slot)} caption={null} size={size} style={[styles.placed, place]} />;
        }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.wide, paddingBottom: space.wide },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.background },
  placed: { position: 'absolute' },
});
