import { expect, type Page } from '@playwright/test';

import type { Mode } from '@/stores/control';

import { COMPUTER_NAMES } from '../../../dev/preview/rig/sampleHosts';
import type { DeviceOnPage } from './device';

export const APP_FRAME = 'iframe[title="Wristwand"]';

/** The app's frame, with the steps through it that many tests share. */
export function appOn(page: Page, device: DeviceOnPage) {
  const frame = page.frameLocator(APP_FRAME);
  const button = (name: string | RegExp) => frame.getByRole('button', { name, exact: true });
  const signs = {
    air: button(/^Mode menu: Air Mouse/),
    touchpad: button(/^Mode menu: Touchpad/),
    keys: button('Down'),
    keyboard: button(/^Mode menu: Keyboard/),
  };
  const host = (name: string = COMPUTER_NAMES.usual.name) => frame.getByRole('button', { name });

  return Object.assign(frame, {
    button,
    /** A row of the device list. */
    host,
    /** Something that shows only in that mode. */
    mode: (mode: Mode) => signs[mode],

    /** Goes from Air Mouse to Settings, switches these on, and comes back. */
    async switchOn(...settings: string[]) {
      await device.press('back');
      await button('Settings').click();
      for (const name of settings) await frame.getByRole('switch', { name }).check();
      await device.press('back');
      await host('Connected').click();
      await expect(signs.air).toBeVisible();
    },
  });
}
