import { ActivityAction, ResultCode } from 'expo-intent-launcher';

import type { HidContext } from '@/platform/hid/HidContext';
import type { HidDevice } from '@/platform/hid/HidDevice';

const REQUEST_ENABLE = 'android.bluetooth.adapter.action.REQUEST_ENABLE';
const REQUEST_DISCOVERABLE = 'android.bluetooth.adapter.action.REQUEST_DISCOVERABLE';
const DISCOVERABLE_DURATION = 'android.bluetooth.adapter.extra.DISCOVERABLE_DURATION';

type Radio = Pick<
  HidDevice,
  'isRadioOn' | 'requestRadioOn' | 'openBluetoothSettings' | 'localName' | 'startAdvertising' | 'stopAdvertising'
>;

export function createRadio({ native, systemScreens, emit }: HidContext): Radio {
  const openBluetoothSettings = (): void => void systemScreens.open(ActivityAction.BLUETOOTH_SETTINGS);

  /** False if the user declined. Some watches lack the prompt, and there the settings do the same job. */
  async function prompt(action: string, extra?: Record<string, number>): Promise<boolean> {
    const answer = await systemScreens.open(action, extra);
    if (!answer) openBluetoothSettings();
    // Agreeing to be discoverable gives the duration as its code, not the usual one for success.
    return answer?.resultCode !== ResultCode.Canceled;
  }

  native.addListener('radioChanged', ({ on }) => emit('radioChanged', { on }));

  return {
    openBluetoothSettings,
    isRadioOn: () => native.isRadioOn(),
    requestRadioOn: () => void prompt(REQUEST_ENABLE),
    localName: () => native.localName(),
    startAdvertising: (seconds) => prompt(REQUEST_DISCOVERABLE, { [DISCOVERABLE_DURATION]: seconds }),
    // Android has no public call that ends discoverability. It lapses after the seconds asked for.
    stopAdvertising: () => {},
  };
}
