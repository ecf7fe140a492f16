import { useEffect, useState } from 'react';

import { useSession } from '@/hooks/useSession';

/** Counts down to a moment on the platform's clock. It reads the clock each time, so a pause can't make it run slow. */
export function useSecondsUntil(deadline: number): number {
  const { clock } = useSession().platform;
  const [reading, setReading] = useState(() => ({ now: clock.now() }));

  useEffect(() => {
    const left = deadline - reading.now;
    return left > 0 ? clock.after(left % 1000 || 1000, () => setReading({ now: clock.now() })) : undefined;
  }, [clock, deadline, reading]);

  return Math.max(0, Math.ceil((deadline - reading.now) / 1000));
}
