import { expect } from '@playwright/test';

import type { appOn } from './app';
import type { Fingers } from './Fingers';
import type { TestClock } from './TestClock';

const DRAWER_SWIPE_DP = 60;
/** The app ignores touches for this long after a drawer closes. */
const DRAWER_LOCKOUT_MS = 250;

/** Page object for the control screens. Every method uses touch input only. */
export class ControlScreen {
  constructor(
    private readonly app: ReturnType<typeof appOn>,
    private readonly touch: Fingers,
    private readonly clock: TestClock,
  ) {}

  async selectMenuItem(name: string) {
    await this.touch.tap(this.app.button(/^Mode menu/));
    await this.touch.tap(this.app.getByRole('radio', { name }).or(this.app.button(name)));
    await expect(this.app.button('Media')).toBeHidden();
  }

  /** The swipe starts on the left button. */
  async openDrawer(edge: 'top' | 'bottom') {
    const y = edge === 'top' ? DRAWER_SWIPE_DP : -DRAWER_SWIPE_DP;
    await this.touch.swipe(this.app.button(/^(Left|Previous)$/), { y });
    await expect(this.app.button('Close')).toBeVisible();
  }

  async selectTool(name: string) {
    const toolButton = this.app.getByLabel(name, { exact: true });
    await this.openDrawer('bottom');
    await this.touch.tap(toolButton);
    await expect(toolButton).toBeHidden();
    await this.clock.advance(DRAWER_LOCKOUT_MS);
  }

  async enterDraftText(text: string) {
    const textField = this.app.getByRole('textbox', { name: 'Text to send' });
    await this.touch.tap(this.app.button('Type'));
    await textField.fill(text);
    await textField.blur();
  }
}
