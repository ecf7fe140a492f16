import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Desktop } from '../desktop/desktop';
import { SLIDES } from '../desktop/samples';
import { Pane } from './Pane';
import './Slides.css';

type SlidesProps = { desktop: Desktop };

const DEGREES_PER_SLIDE = 11;

export function Slides({ desktop }: SlidesProps): ReactElement {
  const index = useStore(desktop.state, ({ slide }) => slide);
  const { title, text } = SLIDES[index] ?? SLIDES[0];
  return (
    <Pane
      title="Slide deck"
      className="slides"
      detail={<output aria-label="Slide">{`${index + 1} of ${SLIDES.length}`}</output>}
    >
      <div className={`slide tone-${index % 3}`}>
        <svg viewBox="-100 -100 200 200" aria-hidden>
          {[38, 64, 90].map((radius) => (
            <circle key={radius} r={radius} />
          ))}
          <g style={{ rotate: `${72 - index * DEGREES_PER_SLIDE}deg` }}>
            <path d="M0 0V90" />
            <circle cy={90} r={5} />
          </g>
        </svg>
        <h4>{title}</h4>
        <p>{text}</p>
      </div>
    </Pane>
  );
}
