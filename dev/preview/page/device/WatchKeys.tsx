import ChevronDown from 'lucide-react/icons/chevron-down';
import ChevronUp from 'lucide-react/icons/chevron-up';
import { useCallback, type ReactElement } from 'react';

import type { Rig } from '../../rig/Rig';
import { turnCrownByWheel } from '../input/scrolling';

type WatchKeysProps = { rig: Rig };

const KEYS = [
  { key: 'stem1', label: 'Key 1', tip: 'Key 1, the secondary key' },
  { key: 'stem2', label: 'Key 2', tip: 'Key 2: next mode' },
  { key: 'stem3', label: 'Key 3', tip: 'Key 3: next mode' },
] as const;

const TURNS = [
  { detents: -1, label: 'Turn the crown up', Icon: ChevronUp },
  { detents: 1, label: 'Turn the crown down', Icon: ChevronDown },
];

export function WatchKeys({ rig }: WatchKeysProps): ReactElement {
  const takeWheel = useCallback((crown: HTMLDivElement) => turnCrownByWheel(crown, rig.turnCrown), [rig]);
  return (
    <>
      <div ref={takeWheel} className="crown" role="group" aria-label="Crown">
        {TURNS.map(({ detents, label, Icon }) => (
          <button key={label} type="button" aria-label={label} title={label} onClick={() => rig.turnCrown(detents)}>
            <Icon size={10} strokeWidth={3} />
          </button>
        ))}
      </div>
      {KEYS.map(({ key, label, tip }) => (
        <button
          key={key}
          type="button"
          className={`stem ${key}`}
          aria-label={label}
          title={tip}
          onClick={() => rig.device?.handle('key', { key })}
        />
      ))}
    </>
  );
}
