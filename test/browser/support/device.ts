import type { Page } from '@playwright/test';

import type { HardwareKey } from '@/platform/hardware/Hardware';

import { CONDITIONS, type Condition, type SpeechResult } from '../../../dev/preview/rig/conditions';

const KEY_LABELS: Record<HardwareKey, string> = { back: 'Back', stem1: 'Key 1', stem2: 'Key 2', stem3: 'Key 3' };

/** The watch or phone around the app, worked through the page's controls. */
export function deviceOn(page: Page) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const started = () => button('Palm').waitFor();

  async function underMore(action: () => Promise<unknown>) {
    await button('More').click();
    await action();
    await button('More').click();
    await started();
  }

  return {
    notification: page.getByRole('region', { name: 'Ongoing notification' }),
    /** Has Confirm and Decline. */
    systemPrompt: page.getByRole('dialog', { name: 'System prompt' }),

    started,
    press: (key: HardwareKey) => button(KEY_LABELS[key]).click(),
    palm: () => button('Palm').click(),
    minimise: () => button('Minimise').click(),
    reopen: () => button('Open Wristwand').click(),
    screenOff: () => button('Screen off').click(),
    wake: () => button('Tap to wake').click(),
    restart: () => underMore(() => button('Restart the app').click()),
    setVoice: (result: SpeechResult) => underMore(() => page.getByLabel('Voice input').selectOption(result)),

    set: (condition: Exclude<Condition, `computer${string}`>, on: boolean) =>
      underMore(() => page.getByRole('switch', { name: CONDITIONS[condition] }).setChecked(on)),

    /** Positive is the turn that scrolls down. */
    turnCrown: (detents: number) =>
      button(`Turn the crown ${detents > 0 ? 'down' : 'up'}`).click({ clickCount: Math.abs(detents) }),

    /** Once the app listens: the first word comes at once, and each next one, then silence, 250 ms later. */
    async say(words: string) {
      await page.getByLabel('Words to say').fill(words);
      await button('Say it').click();
    },
  };
}

export type DeviceOnPage = ReturnType<typeof deviceOn>;
