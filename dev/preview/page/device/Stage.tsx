import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Device } from '../../rig/Device';
import { DISPLAYS } from '../../rig/displays';
import type { Rig } from '../../rig/Rig';
import { Actions } from './Actions';
import { AppFrame } from './AppFrame';
import { Fit } from './Fit';
import { Prompts } from './Prompts';
import { SystemScreen } from './SystemScreen';
import { WatchKeys } from './WatchKeys';
import './body.css';
import './Stage.css';

type StageProps = { rig: Rig; device: Device | null };

/** The room that a body takes, in dp. Every watch gets the same, so that a small one looks small. */
const ROOM = { watch: { width: 330, height: 330 }, phone: { width: 430, height: 880 } };

export function Stage({ rig, device }: StageProps): ReactElement {
  const { formFactor, width, height } = useStore(rig.setup, ({ screen }) => DISPLAYS[screen]);
  const run = useStore(rig.run, ({ count }) => count);
  const [twoFingers, setTwoFingers] = useState(false);
  const isPhone = formFactor === 'phone';
  return (
    <section className={`stage ${formFactor}`} aria-label="Device">
      <Fit {...(isPhone ? ROOM.phone : ROOM.watch)}>
        {!isPhone && <div className="strap" />}
        {!isPhone && <WatchKeys rig={rig} />}
        <div className="body">
          <div className="glass" style={{ width, height }}>
            <AppFrame key={run} rig={rig} twoFingers={twoFingers} />
            {device ? <SystemScreen device={device} /> : <div className="system-screen">Starting…</div>}
          </div>
        </div>
      </Fit>
      {device && <Prompts device={device} />}
      {device && <Actions device={device} twoFingers={twoFingers} onTwoFingers={setTwoFingers} />}
    </section>
  );
}
