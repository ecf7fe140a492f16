import { REPORT_DESCRIPTOR } from '@wristwand/hid';

import { launch } from './rig';

test.each([
  ['open', () => {}],
  ['needsPermission', ({ permissions }) => (permissions.allowsBluetooth = false)],
  ['radioOff', ({ hid }) => hid.switchRadio(false)],
  ['unsupported', ({ hid }) => (hid.supported = false)],
  ['busy', ({ hid }) => (hid.profileBusy = true)],
])('the gate finds %s', async (gate, prepare) => {
  expect((await launch(prepare)).stores.bluetooth.getState().gate).toBe(gate);
});

test('permission is checked again on return from the settings, without another prompt', async () => {
  const { permissions, lifecycle, pass, stores } = await launch(
    (platform) => (platform.permissions.allowsBluetooth = false),
  );
  lifecycle.become('minimised');
  permissions.allowsBluetooth = true;
  lifecycle.become('shown');
  await pass();
  expect([stores.bluetooth.getState().gate, permissions.bluetoothPrompts]).toEqual(['open', 1]);
});

test('Retry claims a profile that has become free', async () => {
  const { gate, hid, pass, stores } = await launch((platform) => (platform.hid.profileBusy = true));
  hid.profileBusy = false;
  gate.retry();
  await pass();
  expect([stores.bluetooth.getState().gate, hid.descriptor]).toEqual(['open', REPORT_DESCRIPTOR]);
});
