import { SAVED_FILE } from '@/session/storage/keepSaved';
import { changeSettings } from '@/stores/saved';

import { LAPTOP, launch, TV } from './rig';

const DEFAULTS = {
  wearMode: 'leftWrist',
  stabilize: false,
  diagonalKeys: false,
  reducedRate: false,
  stayConnectedMinimized: false,
};

// A file as format 1 wrote it. Every later release must open it whole.
const FORMAT_1 = {
  version: 1,
  settings: { wearMode: 'rightWrist', stabilize: true, diagonalKeys: true, reducedRate: true, stayConnectedMinimized: true },
  hosts: [
    {
      address: LAPTOP,
      displayName: 'Laptop',
      customName: 'Desk é',
      lastConnectedAt: '2027-01-07T09:30:00.000Z',
      lastMode: 'keys',
    },
    { address: 'A4:5E:60:C1:0B:FF', displayName: 'TV', customName: null, lastConnectedAt: null, lastMode: 'air' },
  ],
};

async function launchWith(text: string) {
  const disk = new Map([[SAVED_FILE, text]]);
  return { disk, ...(await launch(undefined, { disk })) };
}

const reopen = async (disk) => (await launch(undefined, { disk })).stores.saved.getState();

test('a format 1 file opens whole, is written back the same, and prompts for nothing', async () => {
  const { disk, stores, pass, permissions } = await launchWith(JSON.stringify(FORMAT_1));
  disk.clear();
  changeSettings(stores.saved, {});
  await pass();
  expect([[...disk.keys()], JSON.parse(disk.get(SAVED_FILE)), permissions.notificationPrompts]).toEqual([
    [SAVED_FILE],
    FORMAT_1,
    0,
  ]);
});

test.each(['', '{"settings":{"stab', 'null', '[]', '7', '{"settings":3,"hosts":{}}'])(
  'the file %j gives the defaults',
  async (text) => {
    expect((await launchWith(text)).stores.saved.getState()).toEqual({ settings: DEFAULTS, hosts: [] });
  },
);

test('a file that cannot be read gives the defaults, which on a phone hold it in the hand', async () => {
  const { stores } = await launch(({ files }) => (files.read = () => Promise.reject(new Error('EIO'))), {
    formFactor: 'phone',
  });
  expect(stores.saved.getState()).toEqual({ settings: { ...DEFAULTS, wearMode: 'hand' }, hosts: [] });
});

test('a bad record or value costs only itself, and unknown fields are dropped', async () => {
  const [good] = FORMAT_1.hosts;
  const hosts = [
    null,
    { address: 'nonsense', displayName: 'X' },
    good,
    { address: TV, displayName: 'TV', lastMode: 'fly', pin: 1 },
  ];
  const { stores } = await launchWith(
    JSON.stringify({ settings: { stabilize: true, wearMode: 'ankle', reducedRate: 'yes', x: 1 }, hosts }),
  );
  expect(stores.saved.getState()).toEqual({
    settings: { ...DEFAULTS, stabilize: true },
    hosts: [good, { address: TV, displayName: 'TV', customName: null, lastConnectedAt: null, lastMode: 'air' }],
  });
});

test.each([
  [0, 'rightWrist', 'saveFailed'],
  [1, 'rightWrist', 'saveFailed'],
  [2, 'hand', null],
])('a save cut off after %i steps leaves %s, and all else', async (steps, wearMode, notice) => {
  const { disk, files, stores, pass } = await launchWith(JSON.stringify(FORMAT_1));
  files.stepsUntilFailure = steps;
  changeSettings(stores.saved, { wearMode: 'hand' });
  await pass();
  expect(await reopen(disk)).toEqual({ settings: { ...FORMAT_1.settings, wearMode }, hosts: FORMAT_1.hosts });
  expect(stores.notice.getState().notice).toBe(notice);
});

test('quick changes are saved one at a time, and the last one stands', async () => {
  const { disk, stores, pass } = await launchWith('');
  for (const toggle of ['stabilize', 'diagonalKeys', 'reducedRate']) changeSettings(stores.saved, { [toggle]: true });
  await pass();
  expect((await reopen(disk)).settings).toEqual({ ...DEFAULTS, stabilize: true, diagonalKeys: true, reducedRate: true });
  expect(stores.notice.getState().notice).toBe(null);
});

test('a file with a byte order mark is read', async () => {
  const { stores } = await launch(({ files }) => files.disk.set(SAVED_FILE, `\ufeff${JSON.stringify(FORMAT_1)}`));
  expect(stores.saved.getState().hosts).toEqual(FORMAT_1.hosts);
});

test('the record of a host with a zero-width Bluetooth name is loaded after a restart', async () => {
  const { hosts, laptop, files, pass } = await launch();
  laptop.name = '\u200b';
  hosts.rename(LAPTOP, 'Desk');
  await pass();
  const restartedApp = await launch((platform) => platform.files.disk.set(SAVED_FILE, files.disk.get(SAVED_FILE)));
  expect(restartedApp.hosts.recordOf(LAPTOP)).toMatchObject({ displayName: 'Unnamed 00:01', customName: 'Desk' });
});
