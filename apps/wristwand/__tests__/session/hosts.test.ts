import { listHosts } from '@/session/Hosts';
import { displayNameOf } from '@/utils/hostNames';
import { describeLastUse } from '@/utils/lastUsed';

import { LAPTOP, launch, TV } from './rig';

const namesIn = ({ bluetooth, saved }) =>
  listHosts(bluetooth.getState().bonded, saved.getState().hosts).map(({ name }) => name);

test('the host used last is listed first', async () => {
  const { link, pass, stores } = await launch();
  expect(namesIn(stores)).toEqual(['Laptop', 'TV']);
  link.connect(TV);
  await pass(200);
  expect(namesIn(stores)).toEqual(['TV', 'Laptop']);
});

test.each([
  ['  Desk\u00a0 \n', null, 'Desk'],
  ['$& %{id} <b>', null, '$& %{id} <b>'],
  ['🇳🇿'.repeat(32), null, '🇳🇿'.repeat(32)],
  ['x'.repeat(33), 'tooLong', 'Laptop'],
  [' \t', 'empty', 'Laptop'],
  ['\u200b \u200e', 'empty', 'Laptop'],
])('renaming to %j', async (typed, problem, shown) => {
  const { hosts, stores } = await launch();
  expect([hosts.rename(LAPTOP, typed), namesIn(stores)[0]]).toEqual([problem, shown]);
});

test.each([
  [null, 'Unnamed 00:01'],
  ['  ', 'Unnamed 00:01'],
  ['n'.repeat(32), 'n'.repeat(32)],
  ['n'.repeat(200), `${'n'.repeat(31)}…`],
])('a host called %j shows as %j', (name, shown) => {
  expect(displayNameOf({ name, address: LAPTOP })).toBe(shown);
});

test('Forget hangs up, unpairs and removes the record', async () => {
  const { link, hosts, hid, pass, stores, state } = await launch();
  link.connect(LAPTOP);
  await pass(200);
  await hosts.forget(LAPTOP);
  await pass(30_000);
  expect([state().status, hid.connectedTo, namesIn(stores), stores.saved.getState().hosts]).toEqual([
    'idle',
    null,
    ['TV'],
    [],
  ]);
});

test('a bond that only the system can remove is reported, and keeps its name', async () => {
  const { hosts, stores } = await launch(({ hid }) => (hid.letsAppForget = false));
  hosts.rename(LAPTOP, 'Desk');
  await hosts.forget(LAPTOP);
  expect([stores.notice.getState().notice, namesIn(stores)]).toEqual(['forgetInSettings', ['Desk', 'TV']]);
});

test('Forget deletes the record once the system has removed the bond', async () => {
  const { hosts, hid, pass } = await launch((platform) => (platform.hid.letsAppForget = false));
  hosts.rename(LAPTOP, 'Desk');
  await hosts.forget(LAPTOP);
  hid.emit('bondChanged', { address: LAPTOP, bonded: false });
  await pass();
  expect(hosts.recordOf(LAPTOP)).toBeUndefined();
});

test.each([
  [-5, 'Just now'],
  [0.9, 'Just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [24 * 60, '1 day ago'],
  [72 * 60, '3 days ago'],
])('%d minutes ago reads %j', (minutes, text) => {
  expect(describeLastUse(new Date(0).toISOString(), minutes * 60_000)).toBe(text);
});
