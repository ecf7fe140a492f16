import type { ComponentType, ReactNode } from 'react';

import { AirMouseMode } from '@/components/air/AirMouseMode';
import { MediaPanel } from '@/components/control/MediaPanel';
import { ModeMenu } from '@/components/control/ModeMenu';
import { ReconnectBanner } from '@/components/control/ReconnectBanner';
import { KeyboardMode } from '@/components/keyboard/KeyboardMode';
import { CursorKeysMode } from '@/components/keys/CursorKeysMode';
import { TouchpadMode } from '@/components/touchpad/TouchpadMode';
import { Covered } from '@/components/ui/Covered';
import { useSessionState } from '@/hooks/useAppSession';
import type { Mode } from '@/stores/control';

const MODE_VIEWS: Record<Mode, ComponentType> = {
  air: AirMouseMode,
  touchpad: TouchpadMode,
  keys: CursorKeysMode,
  keyboard: KeyboardMode,
};

export function ControlScreen(): ReactNode {
  const mode = useSessionState('control', (state) => state.mode);
  const panel = useSessionState('control', (state) => state.panel);
  const reconnecting = useSessionState('connection', ({ status }) => status === 'reconnecting');
  const ModeView = MODE_VIEWS[mode];

  return (
    <Covered by={reconnecting && <ReconnectBanner />}>
      <Covered by={(panel === 'modeMenu' && <ModeMenu />) || (panel === 'media' && <MediaPanel />)}>
        <ModeView />
      </Covered>
    </Covered>
  );
}
