import FileText from 'lucide-react/icons/file-text';
import X from 'lucide-react/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Desktop, Positions } from '../desktop/desktop';
import { FILES } from '../desktop/samples';
import { Pane } from './Pane';
import { usePainter } from './usePainter';

type FolderProps = { desktop: Desktop };

function paintFolder(icon: HTMLDivElement, { folder }: Positions): void {
  icon.style.translate = `${folder.x}px ${folder.y}px`;
}

export function Folder({ desktop }: FolderProps): ReactElement {
  const state = useStore(desktop.state, ({ folder }) => folder);
  const icon = usePainter(desktop.positions, paintFolder);
  return (
    <>
      <div ref={icon} className="folder" role="img" aria-label="Folder" data-target="folder" data-state={state}>
        <svg viewBox="0 0 48 38">
          <path d="M0 5a5 5 0 0 1 5-5h12l5 5h21a5 5 0 0 1 5 5v20H0z" fill="#e0a63c" />
          <rect y={9} width={48} height={29} rx={5} fill="#ffd27a" />
        </svg>
        Documents
      </div>
      {state === 'open' && (
        <div className="folder-window" data-target="window">
          <Pane
            title="Documents"
            className="files"
            detail={<X className="close" aria-label="Close box" data-target="close" />}
          >
            <ul>
              {FILES.map((name) => (
                <li key={name}>
                  <FileText size={32} strokeWidth={1.25} />
                  {name}
                </li>
              ))}
            </ul>
          </Pane>
        </div>
      )}
    </>
  );
}
