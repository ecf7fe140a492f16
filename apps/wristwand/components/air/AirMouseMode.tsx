import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawerTab } from '@/components/air/DrawerTab';
import { PhoneButtons } from '@/components/air/PhoneButtons';
import { ToolsDrawer } from '@/components/air/ToolsDrawer';
import { WatchButtons } from '@/components/air/WatchButtons';
import { WearDrawer } from '@/components/air/WearDrawer';
import { chipArea, ModeMenuChip } from '@/components/control/ModeMenuChip';
import { Covered } from '@/components/ui/Covered';
import { Prompt } from '@/components/ui/Prompt';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { palette, TARGET } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { useRecentlyChanged } from '@/hooks/useRecentlyChanged';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';
import { placeAt } from '@/utils/placeAt';

const TAB_WIDTH = 76;
/** The second tap of a double tap on a drawer's button must not click the button underneath. */
const DRAWER_LOCKOUT_MS = 250;

export function AirMouseMode(): ReactNode {
  const { controls } = useAppSession();
  const display = useDisplay();
  const hasGyroscope = useSessionState('control', (state) => state.hasGyroscope);
  const isDrawerOpen = useSessionState('control', ({ panel }) => panel === 'wearDrawer' || panel === 'toolsDrawer');
  const isDrawerMoving = useRecentlyChanged(isDrawerOpen, DRAWER_LOCKOUT_MS);

  if (!hasGyroscope) {
    const actions = [
      { label: t('modes.name.touchpad'), onPress: () => controls.setMode('touchpad') },
      { label: t('modes.menu'), onPress: () => controls.showPanel('modeMenu') },
    ];
    return <Prompt icon="air" title={t('air.noGyroscope')} body={t('air.needsGyroscope')} actions={actions} />;
  }

  // The chip and the tab lie over the buttons, and a swipe that starts on either is the background's.
  const background = controls.air.touchesOn('background');
  const width = TAB_WIDTH * display.scale;
  const bottom = display.height - (display.phone ? display.insets.bottom : 0);

  return (
    <>
      <Covered by={(isDrawerOpen || isDrawerMoving) && <View />}>
        <TouchSurface sink={background} style={styles.fill} />
        {display.phone ? <PhoneButtons /> : <WatchButtons />}
        <TouchSurface sink={background} style={placeAt(chipArea(display))}>
          <ModeMenuChip />
        </TouchSurface>
        <TouchSurface
          sink={background}
          style={placeAt({ x: (display.width - width) / 2, y: bottom - TARGET, width, height: TARGET })}
        >
          <DrawerTab />
        </TouchSurface>
      </Covered>
      <WearDrawer />
      <ToolsDrawer />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: palette.background },
});
