import { openSettings } from 'expo-linking';
import { PermissionsAndroid, type Permission } from 'react-native';

import type { SystemScreens } from '@/platform/lifecycle/SystemScreens';
import type { Permissions } from '@/platform/permissions/Permissions';

const ANDROID_12 = 31;
const ANDROID_13 = 33;

const BLUETOOTH: Permission[] = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_ADVERTISE',
];
const NOTIFICATIONS: Permission[] = ['android.permission.POST_NOTIFICATIONS'];

async function hasAll(permissions: Permission[]): Promise<boolean> {
  const answers = await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)));
  return answers.every(Boolean);
}

export function createPermissions(apiLevel: number, systemScreens: SystemScreens): Permissions {
  // Earlier versions grant these at install, and would report names that they don't know as denied for good.
  const bluetooth = apiLevel >= ANDROID_12 ? BLUETOOTH : [];
  const notifications = apiLevel >= ANDROID_13 ? NOTIFICATIONS : [];

  async function request(permissions: Permission[]): Promise<boolean> {
    if (await hasAll(permissions)) return true;
    // It rejects when there is no activity to prompt over, which leaves the permissions as they were.
    await systemScreens.during(PermissionsAndroid.requestMultiple(permissions)).catch(() => {});
    return hasAll(permissions);
  }

  return {
    hasBluetooth: () => hasAll(bluetooth),
    requestBluetooth: () => request(bluetooth),
    requestNotifications: () => void request(notifications),
    // Where a watch has no such screen, the user stays on ours.
    openAppSettings: () => void openSettings().catch(() => {}),
  };
}
