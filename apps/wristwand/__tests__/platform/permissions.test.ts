import { PermissionsAndroid } from 'react-native';

import { SystemScreens } from '@/platform/lifecycle/SystemScreens';
import { createPermissions } from '@/platform/permissions/createPermissions';

import { settle } from './fakes/nativeEvents';

jest.mock('expo-intent-launcher', () => require('./fakes/intentLauncher'));

function setUp(apiLevel: number, denied = '') {
  const systemScreens = new SystemScreens();
  const asked: string[] = [];
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => asked.includes(name) && name !== denied);
  const prompt = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    asked.push(...names);
    return {} as Awaited<ReturnType<typeof PermissionsAndroid.requestMultiple>>;
  });
  return { permissions: createPermissions(apiLevel, systemScreens), systemScreens, asked, prompt };
}

test('Android 11 is asked for nothing', async () => {
  const { permissions, asked } = setUp(30);
  permissions.requestNotifications();
  expect([await permissions.hasBluetooth(), await permissions.requestBluetooth()]).toEqual([true, true]);
  expect(asked).toEqual([]);
});

test('Android 12 is asked for Bluetooth, once, and not for notifications', async () => {
  const { permissions, asked } = setUp(31);
  permissions.requestNotifications();
  expect(await permissions.hasBluetooth()).toBe(false);
  expect([await permissions.requestBluetooth(), await permissions.requestBluetooth()]).toEqual([true, true]);
  expect(asked).toEqual(['CONNECT', 'SCAN', 'ADVERTISE'].map((name) => `android.permission.BLUETOOTH_${name}`));
});

test('one denied permission, or a prompt that fails, is a refusal', async () => {
  const { permissions, prompt } = setUp(34, 'android.permission.BLUETOOTH_ADVERTISE');
  expect(await permissions.requestBluetooth()).toBe(false);
  prompt.mockRejectedValueOnce(new Error('Not attached to an Activity'));
  expect(await permissions.requestBluetooth()).toBe(false);
});

test('Android 13 is asked for notifications, on a screen that is expected', async () => {
  const { permissions, systemScreens, prompt } = setUp(33);
  prompt.mockReturnValueOnce(new Promise(() => {}));
  permissions.requestNotifications();
  await settle();
  expect(prompt).toHaveBeenLastCalledWith(['android.permission.POST_NOTIFICATIONS']);
  expect(systemScreens.expected).toBe(true);
});
