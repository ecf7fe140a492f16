import type { ReactElement } from 'react';

import type { Computer } from '../../computer/Computer';
import { usePainter } from '../../computer/view/usePainter';

type ReportLogProps = { computer: Computer };

function paintLines(element: HTMLPreElement, { lines }: { lines: string[] }): void {
  element.textContent = lines.join('\n');
}

export function ReportLog({ computer }: ReportLogProps): ReactElement {
  const log = usePainter(computer.log, paintLines);
  return (
    <section className="card reports">
      <h2>
        Reports <small>newest first</small>
      </h2>
      <pre ref={log} role="log" aria-label="Reports" aria-live="off" />
      <p>None yet. The computer acts on these bytes and on nothing else.</p>
    </section>
  );
}
