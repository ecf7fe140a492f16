import type { SpeechFailure } from '@/platform/speech/Speech';

import type { StandInPlatform } from '../../../test/standIns/platform';
import type { NearbyHost } from '../../../test/standIns/StandInHid';

/** What can be unusual about the world, by its name in the address, with its control's label. */
export const CONDITIONS = {
  bluetoothOff: 'Bluetooth switched off',
  permissionsDenied: 'Permissions denied',
  unsupported: 'No HID profile',
  profileBusy: 'HID profile busy',
  noGyroscope: 'No gyroscope',
  failingDisk: 'Failing disk',
  largeText: 'Text 30% larger',
  notDiscoverable: 'Discoverability declined',
  systemPairing: 'Only the system can confirm',
  systemForget: 'Only the system can unpair',
  absentTv: 'A paired TV, out of range',
  computerOff: 'Bluetooth',
  computerRefuses: 'Refuse',
} as const;

export type Condition = keyof typeof CONDITIONS;

export const SPEECH_RESULTS = {
  heard: { label: 'Works' },
  microphoneDenied: { label: 'Microphone denied' },
  silence: { label: 'Hears nothing' },
  noNetwork: { label: 'No network' },
  noRecogniser: { label: 'No recogniser' },
  other: { label: 'Another failure' },
} satisfies Record<SpeechFailure | 'heard', { label: string }>;

export type SpeechResult = keyof typeof SPEECH_RESULTS;

/** The app meets these only as it starts. The last two can be lifted while it runs, which is what Retry is for. */
export function needsRestart(condition: Condition, on: boolean): boolean {
  if (condition === 'unsupported' || condition === 'noGyroscope' || condition === 'absentTv') return true;
  return on && (condition === 'permissionsDenied' || condition === 'profileBusy');
}

export function applyConditions(conditions: Condition[], platform: StandInPlatform, computer: NearbyHost): void {
  const { files, hid, motion, permissions } = platform;
  const has = (condition: Condition): boolean => conditions.includes(condition);

  permissions.allowsBluetooth = !has('permissionsDenied');
  motion.gyroscopeFitted = !has('noGyroscope');
  files.stepsUntilFailure = has('failingDisk') ? 0 : Infinity;
  hid.supported = !has('unsupported');
  hid.profileBusy = has('profileBusy');
  hid.grantsDiscoverability = !has('notDiscoverable');
  hid.letsAppAnswerPairing = !has('systemPairing');
  hid.letsAppForget = !has('systemForget');
  if (hid.isRadioOn() === has('bluetoothOff')) hid.switchRadio(!has('bluetoothOff'));

  if (has('computerOff')) computer.behaviour = 'unreachable';
  else computer.behaviour = has('computerRefuses') ? 'refuses' : 'accepts';
  if (computer.behaviour !== 'accepts') hid.dropLink();
  // A pairing fails when the host goes away.
  if (has('computerOff')) hid.answerSystemPrompt(false);
}
