import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useScreenEvent } from '@/hooks/useAppSession';

const DP_PER_DETENT = 28;

/** Covered screens stay mounted, so the crown goes to the list that was mounted last. */
const mountedLists: RefObject<ScrollView | null>[] = [];

type CrownScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & { ref: RefObject<ScrollView | null> };

/** Props for a ScrollView that the crown scrolls. */
export function useCrownScroll(): CrownScrollProps {
  const ref = useRef<ScrollView>(null);
  const position = useRef({ y: 0, end: Infinity });

  useEffect(() => {
    mountedLists.push(ref);
    return () => void mountedLists.splice(mountedLists.indexOf(ref), 1);
  }, []);

  useScreenEvent('scroll', ({ detents }) => {
    if (mountedLists.at(-1) !== ref) return;
    // Detents can come faster than scroll events, so the position is counted here too.
    const y = Math.max(0, Math.min(position.current.end, position.current.y + detents * DP_PER_DETENT));
    position.current.y = y;
    ref.current?.scrollTo({ y, animated: false });
  });

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      position.current = { y: contentOffset.y, end: contentSize.height - layoutMeasurement.height };
    },
  };
}
