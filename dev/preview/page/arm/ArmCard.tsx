import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Arm, ArmDials } from '../../rig/Arm';
import type { Device } from '../../rig/Device';
import { Choice } from '../ui/Choice';
import { Dial } from '../ui/Dial';
import { ArmPad } from './ArmPad';
import { Recording } from './Recording';
import './ArmCard.css';

type ArmCardProps = { arm: Arm; device: Device | null };

const MOUNTS: Record<ArmDials['mount'], { label: string }> = {
  asSet: { label: 'As set in the app' },
  leftWrist: { label: 'Left wrist' },
  rightWrist: { label: 'Right wrist' },
  hand: { label: 'Hand' },
};

export function ArmCard({ arm, device }: ArmCardProps): ReactElement {
  const dials = useStore(arm.dials);
  const { setState } = arm.dials;
  return (
    <section className="card arm" aria-label="Arm">
      <ArmPad arm={arm} device={device} />
      <div className="arm-dials">
        <Dial label="Wrist roll" min={-90} max={90} step={5} degrees={dials.roll} onChange={(roll) => setState({ roll })} />
        <Dial
          label="Tremor"
          min={0}
          max={1.5}
          step={0.1}
          degrees={dials.tremor}
          onChange={(tremor) => setState({ tremor })}
        />
        <Choice label="Sits on" options={MOUNTS} value={dials.mount} onChange={(mount) => setState({ mount })} />
        {device && <Recording device={device} />}
      </div>
    </section>
  );
}
