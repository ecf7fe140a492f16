import type { ReactElement } from 'react';

import type { Desktop, Positions } from '../desktop/desktop';
import { Pane } from './Pane';
import { usePainter } from './usePainter';
import './Game.css';

type GameProps = { desktop: Desktop };

/** The view follows the figure, so the meadow has no edge to stop at. */
function paintMeadow(meadow: HTMLDivElement, { walker }: Positions): void {
  meadow.style.backgroundPosition = `${-walker.x}px ${-walker.y}px`;
}

function paintFigure(figure: SVGSVGElement, { walker }: Positions): void {
  figure.style.rotate = `${walker.heading}deg`;
}

export function Game({ desktop }: GameProps): ReactElement {
  const meadow = usePainter(desktop.positions, paintMeadow);
  const figure = usePainter(desktop.positions, paintFigure);
  return (
    <Pane title="Game" className="game" detail={<span>Arrows walk</span>}>
      <div ref={meadow} className="meadow" role="img" aria-label="A figure in a meadow">
        <svg ref={figure} viewBox="-32 -32 64 64">
          <path d="M0 0-17-27a32 32 0 0 1 34 0z" fill="#fff" opacity={0.6} />
          <rect x={-12} y={-5} width={24} height={11} rx={5.5} fill="var(--accent)" />
          <circle cy={-1} r={6} fill="var(--accent-wash)" />
        </svg>
      </div>
    </Pane>
  );
}
