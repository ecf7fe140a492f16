import type { ConnectionStatus } from '@/stores/connection';
import type { Mode } from '@/stores/control';

import type { Setup } from './address';
import { CONDITIONS, type Condition } from './conditions';
import type { DeviceStatus } from './Device';

export const FIRST_STEPS = 4;

/** `step` counts through the first steps, from a fresh install to a moving pointer. */
export type NextStep = { text: string; step?: number };

/** `mode` is null outside the control screens. */
type Situation = { setup: Setup; device: DeviceStatus; link: ConnectionStatus; mode: Mode | null; armMoved: boolean };

const BLOCKING: Condition[] = ['unsupported', 'permissionsDenied', 'bluetoothOff', 'profileBusy'];

const MODE_TIPS: Record<Mode, string> = {
  air: 'Swing the arm to point, and tap Left to click. The chip with the green dot has the other modes.',
  touchpad: 'Drag on the screen to point, and tap to click. Hold Shift for a second finger.',
  keys: 'Touch an edge to turn the slides or walk. Swipe from the centre for more keys, or hold it to leave.',
  keyboard: 'Tap Type or Speak, then Send. The text lands in the computer’s search field.',
};

export function nextStep({ setup, device, link, mode, armMoved }: Situation): NextStep {
  const noun = setup.screen === 'phone' ? 'phone' : 'watch';
  const has = (condition: Condition): boolean => setup.conditions.includes(condition);
  const blocker = BLOCKING.find(has);

  if (device.presence === 'screenOff') return { text: `The screen is off. Tap the ${noun} to wake it.` };
  if (device.presence === 'minimised') return { text: 'The app is minimised. Tap its icon to return.' };
  if (blocker) return { text: `“${CONDITIONS[blocker]}” is set under More. Clear it to go on.` };
  if (has('computerOff')) return { text: 'The computer’s Bluetooth is off. Switch it on in its menu bar.' };
  if (has('computerRefuses')) return { text: `The computer refuses the ${noun}. Switch Refuse off in its menu bar.` };
  if (device.listening) return { text: 'The preview has no microphone. Write the words, and click Say it.' };

  switch (link) {
    case 'advertising':
      return { step: 2, text: 'Click Pair in the computer’s menu bar.' };
    case 'pairing':
      return { step: 3, text: `Check that the passkeys match, and tap Accept on the ${noun}.` };
    case 'connecting':
    case 'reconnecting':
      return { text: `The ${noun} is calling the computer.` };
    case 'connected':
      if (mode === null) return { text: 'Tap the computer’s name under Devices to go back to the controls.' };
      return device.sensing && !armMoved
        ? { step: 4, text: 'Drag the arm below the computer, and the pointer follows.' }
        : { text: MODE_TIPS[mode] };
    default:
      return device.bonded
        ? { text: `Tap the computer’s name on the ${noun} to connect.` }
        : { step: 1, text: `Tap Make discoverable on the ${noun}.` };
  }
}
