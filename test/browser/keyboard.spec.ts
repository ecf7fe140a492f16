import { expect, test } from './support/fixtures';

const SPEECH_FAILURE_MESSAGES = {
  microphoneDenied: 'microphone is not allowed',
  silence: "Didn't hear",
  noNetwork: 'needs a network',
  noRecogniser: 'no voice input',
};

test.beforeEach(({ open }) => open('small', 'keyboard'));

test('the host receives the normalised text that the draft displayed', async ({ app, touch, controlScreen, computer }) => {
  const expectedText = `"<b>It's</b>" - $& %{count}...`;
  await controlScreen.enterDraftText('“<b>It’s</b>” – $&\u00a0%{count}…🇳🇿👍🏽e\u0301');
  await expect(app.getByText(expectedText)).toBeVisible();
  await touch.tap(app.button('Send'));
  await expect(app.getByRole('alert').getByText('3 characters skipped')).toBeVisible();
  await expect(computer.search).toHaveValue(expectedText);
});

test('editing resumes at the end of the draft, and the Done key adds no newline', async ({
  page,
  app,
  touch,
  controlScreen,
}) => {
  await controlScreen.enterDraftText('cats');
  await touch.tap(app.button('Type'));
  await expect(app.getByRole('textbox')).toBeFocused();
  await page.keyboard.type(' dogs\n');
  await expect(app.getByRole('textbox')).toBeHidden();
  await expect(app.getByText('cats dogs', { exact: true })).toBeVisible();
});

test('the draft is not written to storage', async ({ page, controlScreen }) => {
  await controlScreen.enterDraftText('secret');
  await controlScreen.selectMenuItem('Touchpad');
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).toContain('touchpad');
  expect(storedData).not.toContain('secret');
});

test('a draft of 500 characters can be sent', async ({ app, controlScreen }) => {
  await controlScreen.enterDraftText('a'.repeat(500));
  await expect(app.getByText('500 / 500')).toBeVisible();
  await expect(app.button('Send')).toBeEnabled();
});

test('a draft of 501 characters is rejected without truncation', async ({ app, controlScreen }) => {
  await controlScreen.enterDraftText('a'.repeat(501));
  await expect(app.getByText('Too long: the limit is 500 characters. Remove 1.')).toBeVisible();
  await expect(app.button('Send')).toBeDisabled();
  await app.button('Type').click();
  await expect(app.getByRole('textbox')).toHaveValue('a'.repeat(501));
});

test('a draft longer than the preview limit is rejected without truncation', async ({ app, controlScreen }) => {
  const text = 'word '.repeat(4000);
  await controlScreen.enterDraftText(text);
  await expect(app.getByRole('alert')).toHaveText('Too long: the limit is 500 characters.');
  await app.button('Type').click();
  await expect(app.getByRole('textbox')).toHaveValue(text);
});

test.describe('after 6 characters of a draft are sent', () => {
  test.beforeEach(async ({ app, controlScreen, clock }) => {
    await controlScreen.enterDraftText('first second');
    await clock.hold();
    await app.button('Send').click();
    await clock.advance(105);
  });

  test('Stop followed by Send delivers each character once', async ({ app, computer, clock }) => {
    await app.button('Stop').click();
    await clock.advance(400);
    await app.button('Send').click();
    await clock.advance(1000);
    await expect(computer.search).toHaveValue('first second');
  });

  test('a double tap on Stop does not press the button that replaces it', async ({ app, computer, clock }) => {
    await app.button('Stop').dblclick({ position: { x: 24, y: 6 } });
    await expect(app.button('Send')).toBeDisabled();
    await clock.advance(1000);
    await expect(computer.search).toHaveValue('first ');
  });

  test('a reconnection keeps the remainder in the draft and does not resume', async ({ app, computer, clock }) => {
    await computer.switchBluetooth(false);
    await computer.switchBluetooth(true);
    await clock.advance(10_000);
    await expect(app.getByText('second', { exact: true })).toBeVisible();
    await expect(computer.search).toHaveValue('first ');
  });
});

for (const [failure, expectedMessage] of Object.entries(SPEECH_FAILURE_MESSAGES)) {
  test(`the speech failure ${failure} has its own message and leaves Type enabled`, async ({ app, device }) => {
    await device.setVoice(failure);
    await app.button('Speak').click();
    await expect(app.getByRole('alert')).toContainText(expectedMessage);
    await expect(app.button('Type')).toBeEnabled();
  });
}

test('Caps Lock on the host does not change the received text', async ({ app, touch, controlScreen, computer }) => {
  await computer.capsLock.click();
  await controlScreen.enterDraftText('Hello 1!');
  await touch.tap(app.button('Send'));
  await expect(computer.search).toHaveValue('Hello 1!');
});

test('a tap on the Caps Lock warning turns Caps Lock off', async ({ app, touch, computer }) => {
  await computer.capsLock.click();
  await touch.tap(app.button(/Caps Lock is on/));
  await expect(app.getByText('Caps Lock is on')).toBeHidden();
});
