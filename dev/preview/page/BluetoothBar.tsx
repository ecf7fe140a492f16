import Laptop from 'lucide-react/icons/laptop';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CONDITIONS } from '../rig/conditions';
import type { Device, DeviceStatus } from '../rig/Device';
import type { Rig } from '../rig/Rig';
import { COMPUTER_ADDRESS, COMPUTER_NAMES, PASSKEY } from '../rig/sampleHosts';
import { Switch } from './ui/Switch';
import './BluetoothBar.css';

type BluetoothBarProps = { rig: Rig; device: Device | null };
type NearbyProps = { device: Device; bluetoothOn: boolean };

function describe(
  { connected, request, discoverable, bonded }: DeviceStatus,
  name: string | null,
  bluetoothOn: boolean,
): string {
  if (connected) return `${name}: mouse connected`;
  if (bluetoothOn && request) return `${name}: passkey ${request.passkey}`;
  if (bluetoothOn && discoverable) return `${name}: ready to pair`;
  return bonded ? `${name}: mouse disconnected` : 'No devices';
}

function Nearby({ device, bluetoothOn }: NearbyProps): ReactElement {
  const status = useStore(device.status);
  const { hid } = device.platform;
  return (
    <>
      <output aria-label="Bluetooth devices" data-connected={status.connected}>
        {describe(status, hid.localName(), bluetoothOn)}
      </output>
      {bluetoothOn && status.discoverable && !status.request && (
        <button type="button" className="pill primary" onClick={() => hid.requestPairing(COMPUTER_ADDRESS, PASSKEY)}>
          Pair
        </button>
      )}
    </>
  );
}

/** The computer's Bluetooth settings, which the real mouse works. */
export function BluetoothBar({ rig, device }: BluetoothBarProps): ReactElement {
  const { conditions, host } = useStore(rig.setup);
  const bluetoothOn = !conditions.includes('computerOff');
  return (
    <header className="bluetooth-bar">
      <h2>
        <Laptop size={15} />
        {COMPUTER_NAMES[host].name ?? 'Computer'}
      </h2>
      <div className="nearby">{device && <Nearby device={device} bluetoothOn={bluetoothOn} />}</div>
      <Switch label={CONDITIONS.computerOff} on={bluetoothOn} onChange={(on) => rig.setCondition('computerOff', !on)} />
      <Switch
        label={CONDITIONS.computerRefuses}
        on={conditions.includes('computerRefuses')}
        onChange={(on) => rig.setCondition('computerRefuses', on)}
      />
    </header>
  );
}
