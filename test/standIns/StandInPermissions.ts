import type { Permissions } from '@/platform/permissions/Permissions';

export class StandInPermissions implements Permissions {
  /** What the user answers, in the prompt or in the system's settings. */
  allowsBluetooth = true;
  bluetoothPrompts = 0;
  notificationPrompts = 0;
  settingsVisits = 0;

  readonly hasBluetooth = async (): Promise<boolean> => this.allowsBluetooth;

  readonly requestBluetooth = async (): Promise<boolean> => {
    this.bluetoothPrompts += 1;
    return this.allowsBluetooth;
  };

  readonly requestNotifications = (): void => {
    this.notificationPrompts += 1;
  };

  readonly openAppSettings = (): void => {
    this.settingsVisits += 1;
  };
}
