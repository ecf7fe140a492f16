import { useEffect, useState } from 'react';

import { useAppSession } from '@/hooks/useAppSession';

/** Returns true for `durationMs` after each change of `value`. */
export function useRecentlyChanged(value: string | boolean, durationMs: number): boolean {
  const { clock } = useAppSession().platform;
  const [lastChange, setLastChange] = useState({ value, isRecent: false });
  if (lastChange.value !== value) setLastChange({ value, isRecent: true });

  useEffect(() => {
    if (!lastChange.isRecent) return undefined;
    return clock.after(durationMs, () => setLastChange({ ...lastChange, isRecent: false }));
  }, [clock, durationMs, lastChange]);

  return lastChange.isRecent;
}
