import { useEffect, useState } from 'react';

import { useAppSession } from '@/hooks/useAppSession';

/** Counts down to a moment on the platform's clock. It reads the clock each time, so a pause can't make it run slow. */
export function useSecondsUntil(deadline: number): number {
  const { clock } = useAppSession().platform;
  const [reading, setReading] = useState(() => ({ now: clock.now() }));

  useEffect(() => {
    const left = deadline - reading.now;
    return left > 0 ? clock.after(left % 1000 || 1000, () => setReading({ now: clock.now() })) : undefined;
  }, [clock, deadline, reading]);

  return Math.max(0, Math.ceil((deadline - reading.now) / 1000));
}
