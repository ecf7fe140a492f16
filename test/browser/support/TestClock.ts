import type { Page } from '@playwright/test';

/** The time of the app, the arm and the computer. It runs as real time does until a test holds it. */
export class TestClock {
  private held = false;

  constructor(private readonly page: Page) {
    page.on('domcontentloaded', () => (this.held = false));
  }

  async hold() {
    this.held = true;
    await this.page.evaluate(() => window.preview.clock.hold());
  }

  async resume() {
    this.held = false;
    await this.page.evaluate(() => window.preview.clock.resume());
  }

  /** Lets `ms` pass at once. Afterwards the clock is held or running, as it was before. */
  async advance(ms: number) {
    await this.holding(() => this.page.evaluate((by) => window.preview.clock.advance(by), ms));
  }

  /** However slow the machine, no time passes during `action` but what it asks for. */
  async holding(action: () => Promise<void>) {
    if (this.held) return action();
    await this.hold();
    await action();
    await this.resume();
  }
}
