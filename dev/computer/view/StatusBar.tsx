import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Desktop } from '../desktop/desktop';

type StatusBarProps = { desktop: Desktop };

export function StatusBar({ desktop }: StatusBarProps): ReactElement {
  const { held, lastInput, capsLock } = useStore(desktop.state);
  return (
    <footer className="status-bar">
      <span>
        Last input{' '}
        <output aria-label="Last input" aria-live="off">
          {lastInput && <kbd>{lastInput}</kbd>}
        </output>
      </span>
      <span>
        Held
        <output aria-label="Held" aria-live="off">
          {held.map((name) => (
            <kbd key={name}>{name}</kbd>
          ))}
        </output>
      </span>
      <button type="button" aria-pressed={capsLock} onClick={() => desktop.state.setState({ capsLock: !capsLock })}>
        Caps Lock
      </button>
    </footer>
  );
}
