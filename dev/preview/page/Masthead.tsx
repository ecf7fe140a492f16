import RotateCcw from 'lucide-react/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { keysOf } from '../rig/address';
import { DISPLAYS } from '../rig/displays';
import type { Rig } from '../rig/Rig';
import { MARK_URL } from './mark';
import { More } from './More';
import './Masthead.css';

type MastheadProps = { rig: Rig };

export function Masthead({ rig }: MastheadProps): ReactElement {
  const current = useStore(rig.setup, ({ screen }) => screen);
  return (
    <header className="masthead">
      <h1>
        <img src={MARK_URL} alt="" width={28} height={28} />
        Wristwand
      </h1>
      <p>Your watch as a Bluetooth mouse and keyboard. This is the real app, working a simulated computer.</p>
      <div className="segments" role="radiogroup" aria-label="Display">
        {keysOf(DISPLAYS).map((screen) => (
          <label key={screen}>
            <input type="radio" name="screen" checked={screen === current} onChange={() => rig.swap({ screen })} />
            {DISPLAYS[screen].label}
          </label>
        ))}
      </div>
      <More rig={rig} />
      <button type="button" className="pill" title="Start again as a fresh install" onClick={() => rig.reset()}>
        <RotateCcw size={14} />
        Reset
      </button>
    </header>
  );
}
