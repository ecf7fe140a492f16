import type { ReactNode } from 'react';

import { Drawer } from '@/components/air/Drawer';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { IconName } from '@/components/ui/icons';
import type { RoundButtonProps } from '@/components/ui/RoundButton';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { t, type TextKey } from '@/translations';

const COLUMN = 72;

export function ToolsDrawer(): ReactNode {
  const { controls } = useAppSession();
  const holdActive = useSessionState('control', (state) => state.holdActive);
  const slides = useSessionState('control', (state) => state.slides);
  const dwellClick = useSessionState('control', (state) => state.dwellClick);

  // The pointer waits while a drawer is open, so each tool shuts it.
  const tool = (icon: IconName, name: TextKey, act: () => void, on?: boolean): RoundButtonProps => ({
    icon,
    label: t(name),
    role: on === undefined ? 'button' : 'switch',
    lit: on,
    onPress: () => {
      act();
      controls.showPanel(null);
    },
  });

  // The longer captions go in the first row, which puts them across the widest part of a circle.
  const clicks = [
    tool('mouse', 'air.middleClick', () => controls.middleClick()),
    tool('timer', 'air.dwellClick', () => controls.toggle('dwellClick'), dwellClick),
  ];
  const latches = [
    tool('grab', 'air.hold', () => controls.toggleHold(), holdActive),
    tool('slides', 'air.slides', () => controls.toggle('slides'), slides),
  ];

  return (
    <Drawer panel="toolsDrawer">
      <ButtonRow column={COLUMN} buttons={clicks} />
      <ButtonRow column={COLUMN} buttons={latches} />
    </Drawer>
  );
}
