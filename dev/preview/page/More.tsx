import SlidersHorizontal from 'lucide-react/icons/sliders-horizontal';
import { useId, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { CONDITIONS, SPEECH_RESULTS, type Condition } from '../rig/conditions';
import type { Rig } from '../rig/Rig';
import { COMPUTER_NAMES } from '../rig/sampleHosts';
import { Choice } from './ui/Choice';
import { Switch } from './ui/Switch';

type MoreProps = { rig: Rig };

const OF_DEVICE: Condition[] = [
  'bluetoothOff',
  'permissionsDenied',
  'unsupported',
  'profileBusy',
  'noGyroscope',
  'failingDisk',
  'largeText',
];
const OF_PAIRING: Condition[] = ['notDiscoverable', 'systemPairing', 'systemForget', 'absentTv'];

/** The rarer conditions, folded away. */
export function More({ rig }: MoreProps): ReactElement {
  const id = useId();
  const setup = useStore(rig.setup);
  const switchFor = (condition: Condition): ReactElement => (
    <Switch
      key={condition}
      label={CONDITIONS[condition]}
      on={setup.conditions.includes(condition)}
      onChange={(on) => rig.setCondition(condition, on)}
    />
  );
  return (
    <>
      <button type="button" className="pill" popoverTarget={id}>
        <SlidersHorizontal size={14} />
        More
      </button>
      <div id={id} className="more" popover="auto" role="dialog" aria-label="Rarer conditions">
        <fieldset>
          <legend>Watch or phone</legend>
          {OF_DEVICE.map(switchFor)}
          <Choice
            label="Voice input"
            options={SPEECH_RESULTS}
            value={setup.speech}
            onChange={(speech) => rig.setup.setState({ speech })}
          />
        </fieldset>
        <fieldset>
          <legend>Pairing</legend>
          {OF_PAIRING.map(switchFor)}
          <Choice
            label="Computer’s name"
            options={COMPUTER_NAMES}
            value={setup.host}
            onChange={(host) => rig.swap({ host })}
          />
        </fieldset>
        <button type="button" className="pill" onClick={() => rig.restart()}>
          Restart the app
        </button>
      </div>
    </>
  );
}
