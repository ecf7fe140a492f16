import { useCallback, type ReactElement, type ReactNode } from 'react';

type FitProps = { width: number; height: number; children: ReactNode };

/** Centres its children, and scales them so that the given size fills the space. */
export function Fit({ width, height, children }: FitProps): ReactElement {
  const watch = useCallback(
    (space: HTMLDivElement) => {
      const observer = new ResizeObserver(() => {
        space.style.setProperty('--scale', String(Math.min(space.clientWidth / width, space.clientHeight / height)));
      });
      observer.observe(space);
      return () => observer.disconnect();
    },
    [width, height],
  );
  return (
    <div ref={watch} className="fit">
      <div>{children}</div>
    </div>
  );
}
