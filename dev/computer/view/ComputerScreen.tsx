import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Computer } from '../Computer';
import type { Positions } from '../desktop/desktop';
import type { Surface } from '../desktop/Mouse';
import { Browser } from './Browser';
import { ContextMenu } from './ContextMenu';
import { Folder } from './Folder';
import { Game } from './Game';
import { Player } from './Player';
import { Slides } from './Slides';
import { StatusBar } from './StatusBar';
import { usePainter } from './usePainter';
import './ComputerScreen.css';

type ComputerScreenProps = { computer: Computer; menuBar: ReactNode };

/** The pointer stops this far inside each edge, in pixels, so that it stays in sight. */
const EDGE = 6;

function surfaceOf(desktop: HTMLElement): Surface {
  return {
    size: () => ({ width: desktop.clientWidth - 2 * EDGE, height: desktop.clientHeight - 2 * EDGE }),
    // By geometry, since `elementFromPoint` sees nothing that is scrolled out of the browser's window.
    targetAt: (point) => {
      const frame = desktop.getBoundingClientRect();
      const [x, y] = [frame.x + frame.width / 2 + point.x, frame.y + frame.height / 2 + point.y];
      const topmost = [...desktop.querySelectorAll('[data-target]')].findLast((element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        return x >= left && x < right && y >= top && y < bottom;
      });
      return topmost?.getAttribute('data-target') ?? null;
    },
  };
}

function paintPointer(arrow: HTMLDivElement, { pointer }: Positions): void {
  arrow.style.translate = `${pointer.x}px ${pointer.y}px`;
}

export function ComputerScreen({ computer, menuBar }: ComputerScreenProps): ReactElement {
  const { desktop, mouse } = computer;
  const menu = useStore(desktop.state, (state) => state.menu);
  const pressed = useStore(desktop.state, ({ held }) => held.some((name) => name.endsWith('button')));
  const pointer = usePainter(desktop.positions, paintPointer);
  const measure = useCallback(
    (element: HTMLElement | null) => {
      if (element) mouse.moveOnto(surfaceOf(element));
    },
    [mouse],
  );
  return (
    <section className="computer" aria-label="Computer">
      {menuBar}
      <div ref={measure} className="desktop" role="group" aria-label="Desktop">
        <Slides desktop={desktop} />
        <Browser desktop={desktop} />
        <Game desktop={desktop} />
        <Player desktop={desktop} />
        <Folder desktop={desktop} />
        {menu && <ContextMenu computer={computer} at={menu} />}
        <div ref={pointer} className="pointer" role="img" aria-label="Pointer" data-pressed={pressed}>
          <svg viewBox="0 0 18 26">
            <path d="M0 0v21l5.2-4.7 3.6 8.2 3.7-1.6-3.6-8.1h7z" />
          </svg>
        </div>
      </div>
      <StatusBar desktop={desktop} />
    </section>
  );
}
