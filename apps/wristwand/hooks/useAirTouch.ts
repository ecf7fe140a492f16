import type { AirTarget, TouchSink } from '@wristwand/input';
import { useState } from 'react';

import { useScreenEvent, useAppSession } from '@/hooks/useAppSession';

const SCREEN_READERS_FINGER = { id: -1, x: 0, y: 0 };

/** One control of the air mouse: where its touches go, whether a finger is on it, and a tap for screen readers. */
export function useAirTouch(target: AirTarget): { sink: TouchSink; touched: boolean; tap: () => void } {
  const sink = useAppSession().controls.air.touchesOn(target);
  const [touched, setTouched] = useState(false);
  useScreenEvent('air', (event) => {
    if (event.type === 'touched' && event.target === target) setTouched(event.down);
  });

  const tap = (): void => {
    sink.down(SCREEN_READERS_FINGER);
    sink.up(SCREEN_READERS_FINGER);
  };
  return { sink, touched, tap };
}
