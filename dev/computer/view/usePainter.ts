import { useEffect, useRef, type RefObject } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Keeps an element in step with a store that changes too often for React. `paint` must keep its identity. */
export function usePainter<State, Painted extends Element>(
  store: StoreApi<State>,
  paint: (element: Painted, state: State) => void,
): RefObject<Painted | null> {
  const ref = useRef<Painted>(null);
  useEffect(() => {
    const repaint = (state: State): void => {
      if (ref.current) paint(ref.current, state);
    };
    repaint(store.getState());
    return store.subscribe(repaint);
  }, [store, paint]);
  return ref;
}
