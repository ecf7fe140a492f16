import { BUTTON, KEY } from '@wristwand/hid';

import type { AirOptions } from '../types';
import type { ClickGuard } from './ClickGuard';

/** Long enough for a swipe to show itself, and short enough that a drag feels prompt. */
const PRESS_MS = 150;
/** Pause freezes the pointer from touch-down, so it can afford to wait for a leisurely tap. */
const PAUSE_HOLD_MS = 350;

export type Control = {
  /** How long a finger must stay to be holding the control, and no longer tapping it. */
  holdMs: number;
  freezes?: boolean;
  swipesAfterHold?: boolean;
  tap?: () => void;
  hold?: () => void;
  release?: () => void;
};

export const BACKGROUND: Control = { holdMs: PRESS_MS, swipesAfterHold: true };

export function createPause({ onEvent }: AirOptions): Control {
  return { holdMs: PAUSE_HOLD_MS, freezes: true, tap: () => onEvent({ type: 'pauseTapped' }) };
}

/** Sends one key press however long it is held, where a held key would repeat through the deck. */
export function createSlideKey(side: 'left' | 'right', { sender, onEvent }: AirOptions): Control {
  const turnSlide = (): void => {
    sender.tapKey(KEY[side]);
    if (sender.isOpen) onEvent({ type: 'clicked' });
  };
  return { holdMs: PRESS_MS, tap: turnSlide, hold: turnSlide };
}

export function createButton(side: 'left' | 'right', { sender, onEvent }: AirOptions, guard: ClickGuard): Control {
  const button = BUTTON[side];
  const send = (action: 'click' | 'press'): void => {
    // Under Hold the left button is down already, and the host hears nothing.
    const heard = sender.isOpen && !(side === 'left' && sender.held.holdActive);
    sender[action](button);
    guard.pressed();
    if (heard) onEvent({ type: 'clicked' });
  };
  return { holdMs: PRESS_MS, tap: () => send('click'), hold: () => send('press'), release: () => sender.release(button) };
}
