import type { Page } from '@playwright/test';

import type { SentReport } from '../../standIns/transcript';
import { boxOf, type Point } from './geometry';

/** The simulated computer, as someone in front of it sees and works it. */
export function computerOn(page: Page) {
  const root = page.getByRole('region', { name: 'Computer' });
  const reading = (name: string) => root.getByLabel(name, { exact: true });
  const capsLock = root.getByRole('button', { name: 'Caps Lock' });
  return {
    /** "No devices", or the device's name with "ready to pair", "passkey …", "mouse connected" or "mouse disconnected". */
    bluetooth: reading('Bluetooth devices'),
    /** Such as "2 of 6". */
    slide: reading('Slide'),
    /** Its `aria-valuenow` counts wheel steps from the top. */
    scrollbar: root.getByRole('scrollbar'),
    search: root.getByRole('textbox', { name: 'Search' }),
    results: reading('Results'),
    contextMenu: root.getByRole('menu'),
    folder: root.getByRole('img', { name: 'Folder' }),
    folderWindow: root.getByRole('region', { name: 'Documents' }),
    playback: reading('Playback'),
    track: reading('Track'),
    volume: reading('Volume'),
    lastInput: reading('Last input'),
    /** One element for each button or key that is down. */
    held: reading('Held').locator('kbd'),
    capsLock,

    pair: () => root.getByRole('button', { name: 'Pair' }).click(),
    switchBluetooth: (on: boolean) => root.getByRole('switch', { name: 'Bluetooth' }).setChecked(on),
    refuse: (on: boolean) => root.getByRole('switch', { name: 'Refuse' }).setChecked(on),

    /** The pointer's tip, in the page's pixels. */
    async pointer(): Promise<Point> {
      const { x, y } = await boxOf(root.getByRole('img', { name: 'Pointer' }));
      return { x, y };
    },

    /** How many pixels the game's figure has walked, by how far its meadow has slid. */
    walked: (): Promise<Point> =>
      root.getByRole('img', { name: 'meadow' }).evaluate(({ style }) => ({
        x: 0 - parseFloat(style.backgroundPositionX),
        y: 0 - parseFloat(style.backgroundPositionY),
      })),

    /** Every report so far, for the readers in test/support. */
    async reports(): Promise<SentReport[]> {
      const transcript = await page.evaluate(() => window.preview.transcript());
      return Array.from(transcript.matchAll(/^report (\d+) (\w+) # t=(.+)$/gm), ([, id, hex = '', seconds]) => ({
        id: Number(id),
        bytes: Uint8Array.from(Buffer.from(hex, 'hex')),
        at: 1000 * Number(seconds),
      }));
    },
  };
}

export type ComputerOnPage = ReturnType<typeof computerOn>;
