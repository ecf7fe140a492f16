import Lightbulb from 'lucide-react/icons/lightbulb';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Device } from '../rig/Device';
import { FIRST_STEPS, nextStep, type NextStep } from '../rig/nextStep';
import type { Rig } from '../rig/Rig';

type GuideProps = { rig: Rig; device: Device | null };
type AdviceProps = { rig: Rig; device: Device };

function Line({ step, text }: NextStep): ReactElement {
  return (
    <>
      {step ? <b>{`Step ${step} of ${FIRST_STEPS}`}</b> : <Lightbulb size={16} />}
      <span>{text}</span>
    </>
  );
}

function Advice({ rig, device }: AdviceProps): ReactElement {
  const { connection, control } = device.session.stores;
  const advice = nextStep({
    setup: useStore(rig.setup),
    device: useStore(device.status),
    link: useStore(connection, ({ status }) => status),
    mode: useStore(control, ({ active, mode }) => (active ? mode : null)),
    armMoved: useStore(rig.arm.aim, (aim) => aim !== rig.arm.aim.getInitialState()),
  });
  return <Line {...advice} />;
}

export function Guide({ rig, device }: GuideProps): ReactElement {
  return (
    <p className="guide" role="status" aria-label="Next step">
      {device ? <Advice rig={rig} device={device} /> : <Line text="Starting the app. Its first build can take a minute." />}
    </p>
  );
}
