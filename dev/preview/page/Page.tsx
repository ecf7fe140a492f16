import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ComputerScreen } from '../../computer/view/ComputerScreen';
import type { Rig } from '../rig/Rig';
import { ArmCard } from './arm/ArmCard';
import { BluetoothBar } from './BluetoothBar';
import { Stage } from './device/Stage';
import { Guide } from './Guide';
import { Masthead } from './Masthead';
import { ReportLog } from './ReportLog';
import './ui/controls.css';
import './Page.css';

type PageProps = { rig: Rig };

export function Page({ rig }: PageProps): ReactElement {
  const device = useStore(rig.run, (run) => run.device);
  return (
    <div className="page">
      <Masthead rig={rig} />
      <main>
        <Guide rig={rig} device={device} />
        <Stage rig={rig} device={device} />
        <ComputerScreen computer={rig.computer} menuBar={<BluetoothBar rig={rig} device={device} />} />
        <div className="dock">
          <ArmCard arm={rig.arm} device={device} />
          <ReportLog computer={rig.computer} />
        </div>
      </main>
    </div>
  );
}
