import { test as base, expect } from '@playwright/test';

import { formatAddress, type Setup, type Start } from '../../../dev/preview/rig/address';
import type { Screen } from '../../../dev/preview/rig/displays';
import type { SentReport } from '../../standIns/transcript';
import { APP_FRAME, appOn } from './app';
import { armOn } from './arm';
import { computerOn, type ComputerOnPage } from './computer';
import { ControlScreen } from './ControlScreen';
import { deviceOn, type DeviceOnPage } from './device';
import { Fingers } from './Fingers';
import { TestClock } from './TestClock';

type Fixtures = {
  /** Loads the preview, and waits for the app, and for its mode if `start` is one. */
  open: (screen?: Screen, start?: Start | null, options?: Partial<Omit<Setup, 'screen' | 'start'>>) => Promise<void>;
  app: ReturnType<typeof appOn>;
  touch: Fingers;
  controlScreen: ControlScreen;
  /** Stops the clock, runs `action`, and returns the reports sent during it and in the following second. */
  captureReports: (action: () => Promise<unknown>) => Promise<SentReport[]>;
  arm: ReturnType<typeof armOn>;
  device: DeviceOnPage;
  computer: ComputerOnPage;
  clock: TestClock;
  /** Warnings, errors and attempts to reach another host. Any that are left in it at the end fail the test. */
  complaints: string[];
};

export const test = base.extend<Fixtures>({
  clock: ({ page }, provide) => provide(new TestClock(page)),
  computer: ({ page }, provide) => provide(computerOn(page)),
  device: ({ page }, provide) => provide(deviceOn(page)),
  app: ({ page, device }, provide) => provide(appOn(page, device)),
  arm: ({ page, clock, computer }, provide) => provide(armOn(page, clock, computer)),

  touch: async ({ page, context, clock }, provide) =>
    provide(new Fingers(await context.newCDPSession(page), page.locator(APP_FRAME), clock)),

  controlScreen: ({ app, touch, clock }, provide) => provide(new ControlScreen(app, touch, clock)),

  captureReports: ({ clock, computer }, provide) =>
    provide(async (action) => {
      await clock.hold();
      const initialReportCount = (await computer.reports()).length;
      await action();
      await clock.advance(1000);
      return (await computer.reports()).slice(initialReportCount);
    }),

  open: ({ page, app, device }, provide) =>
    provide(async (screen = 'round', start = null, options = {}) => {
      await page.goto(formatAddress({ screen, start, ...options }));
      await device.started();
      if (start && start !== 'fresh') await app.mode(start).waitFor();
    }),

  complaints: [
    async ({ page }, provide) => {
      const complaints: string[] = [];
      const checkHost = (address: string) => {
        if (!['localhost', ''].includes(new URL(address).hostname)) complaints.push(`request: ${address}`);
      };
      page.on('console', (message) => {
        if (['warning', 'error', 'assert'].includes(message.type())) complaints.push(`${message.type()}: ${message.text()}`);
      });
      page.on('pageerror', (error) => complaints.push(`uncaught: ${error.stack ?? error.message}`));
      page.on('request', (request) => checkHost(request.url()));
      page.on('websocket', (socket) => checkHost(socket.url()));
      await provide(complaints);
      expect(complaints, 'The console stays clean, and no request leaves localhost').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
