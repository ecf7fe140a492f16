import { openURL } from 'expo-linking';

import { createAndroidPlatform } from '@/platform/createAndroidPlatform';

jest.mock('expo-intent-launcher', () => require('./fakes/intentLauncher'));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3', extra: { sourceUrl: 'https://example.org/src' } } }));

test('without our native modules the platform still starts, and says that it is unsupported', async () => {
  const { hid, hardware, lifecycle, clock } = createAndroidPlatform();
  expect(await hid.isSupported()).toBe(false);
  expect(hid.sendReport(1, new Uint8Array(4))).toBe(false);
  expect([hardware.formFactor, hardware.rotation(), lifecycle.presence()]).toEqual(['phone', 0, 'shown']);
  await expect(new Promise((resolve) => clock.after(1, () => resolve('rang')))).resolves.toBe('rang');
});

test("About has the build's version and address, and survives a watch without a browser", async () => {
  const { about } = createAndroidPlatform();
  expect(about).toMatchObject({ version: '1.2.3', sourceUrl: 'https://example.org/src' });
  jest.mocked(openURL).mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  expect([await about.openUrl('https://example.org'), await about.openUrl('https://example.org')]).toEqual([true, false]);
});
