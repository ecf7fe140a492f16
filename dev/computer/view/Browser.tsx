import Search from 'lucide-react/icons/search';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PAGE_STEPS, type Desktop } from '../desktop/desktop';
import { PAGE } from '../desktop/samples';
import { Pane } from './Pane';
import './Browser.css';

type BrowserProps = { desktop: Desktop };

export function Browser({ desktop }: BrowserProps): ReactElement {
  const text = useStore(desktop.state, (state) => state.text);
  const searched = useStore(desktop.state, (state) => state.searched);
  const scroll = useStore(desktop.state, (state) => state.scroll);
  // The page and the thumb each travel until their bottom edge meets the viewport's.
  const travel = { top: `${(100 * scroll) / PAGE_STEPS}%`, translate: `0 ${(-100 * scroll) / PAGE_STEPS}%` };
  return (
    <Pane
      title="Browser"
      className="browser"
      detail={<output aria-label="Results">{searched !== null && `Results for “${searched}”`}</output>}
    >
      <div className="search">
        <Search size={14} />
        <textarea aria-label="Search" placeholder="Sent text lands here" value={text} rows={1} readOnly tabIndex={-1} />
      </div>
      <div className="viewport">
        <dl id="web-page" style={travel}>
          {PAGE.map((entry) => (
            <div key={entry.title}>
              <dt>{entry.title}</dt>
              <dd>{entry.text}</dd>
            </div>
          ))}
        </dl>
        <div
          role="scrollbar"
          aria-label="Page"
          aria-controls="web-page"
          aria-valuenow={scroll}
          aria-valuemax={PAGE_STEPS}
          style={travel}
        />
      </div>
    </Pane>
  );
}
