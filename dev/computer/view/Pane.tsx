import type { ReactElement, ReactNode } from 'react';

import './Pane.css';

type PaneProps = { title: string; className: string; detail?: ReactNode; children: ReactNode };

/** A window on the desktop. */
export function Pane({ title, className, detail, children }: PaneProps): ReactElement {
  return (
    <section className={`pane ${className}`} aria-label={title}>
      <header>
        <h3>{title}</h3>
        {detail}
      </header>
      {children}
    </section>
  );
}
