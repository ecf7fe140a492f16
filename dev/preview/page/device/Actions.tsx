import Fingerprint from 'lucide-react/icons/fingerprint-pattern';
import Hand from 'lucide-react/icons/hand';
import Minimize2 from 'lucide-react/icons/minimize-2';
import Moon from 'lucide-react/icons/moon';
import Undo2 from 'lucide-react/icons/undo-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Presence } from '@/platform/lifecycle/Lifecycle';

import type { Device } from '../../rig/Device';

type ActionsProps = { device: Device; twoFingers: boolean; onTwoFingers: (on: boolean) => void };

type Behaviour = { act: () => void; pressed?: boolean };

/** The share of the screen that a palm covers. */
const PALM_COVERAGE = 0.8;

export function Actions({ device, twoFingers, onTwoFingers }: ActionsProps): ReactElement {
  const presence = useStore(device.status, (status) => status.presence);
  const { lifecycle } = device.platform;
  const toggle = (to: Presence): Behaviour => ({
    pressed: presence === to,
    act: () => lifecycle.become(presence === to ? 'shown' : to),
  });
  const actions: (Behaviour & { label: string; Icon: typeof Hand })[] = [
    { label: 'Back', Icon: Undo2, act: () => device.handle('key', { key: 'back' }) },
    { label: 'Palm', Icon: Hand, act: () => device.handle('largeTouch', { coverage: PALM_COVERAGE }) },
    { label: 'Two fingers', Icon: Fingerprint, pressed: twoFingers, act: () => onTwoFingers(!twoFingers) },
    { label: 'Screen off', Icon: Moon, ...toggle('screenOff') },
    { label: 'Minimise', Icon: Minimize2, ...toggle('minimised') },
  ];
  return (
    <div className="actions">
      {actions.map(({ label, Icon, pressed, act }) => (
        <button key={label} type="button" aria-pressed={pressed} onClick={act}>
          <Icon />
          {label}
        </button>
      ))}
    </div>
  );
}
