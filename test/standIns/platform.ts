import type { Clock } from '@wristwand/hid';

import appPackage from '@/package.json';
import type { FormFactor } from '@/platform/hardware/Hardware';
import type { Platform } from '@/platform/Platform';

import { StandInFiles, type Disk } from './StandInFiles';
import { StandInHardware } from './StandInHardware';
import { StandInHid, type NearbyHost } from './StandInHid';
import { StandInLifecycle } from './StandInLifecycle';
import { StandInMotion } from './StandInMotion';
import { StandInPermissions } from './StandInPermissions';
import { StandInSpeech } from './StandInSpeech';

export type StandInPlatform = Platform & {
  files: StandInFiles;
  hardware: StandInHardware;
  hid: StandInHid;
  lifecycle: StandInLifecycle;
  motion: StandInMotion;
  permissions: StandInPermissions;
  speech: StandInSpeech;
};

export type StandInOptions = { clock: Clock; formFactor?: FormFactor; hosts?: NearbyHost[]; disk?: Disk };

export function createStandInPlatform({
  clock,
  formFactor = 'round',
  hosts = [],
  disk = new Map(),
}: StandInOptions): StandInPlatform {
  return {
    about: { version: appPackage.version, sourceUrl: null, openUrl: async () => false },
    clock,
    files: new StandInFiles(disk),
    hardware: new StandInHardware(formFactor),
    hid: new StandInHid(clock, hosts, formFactor === 'phone' ? 'My phone' : 'My watch'),
    lifecycle: new StandInLifecycle(),
    motion: new StandInMotion(),
    permissions: new StandInPermissions(),
    speech: new StandInSpeech(),
  };
}
