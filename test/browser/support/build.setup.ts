import { expect, test } from './fixtures';

test('the preview builds and starts', async ({ page, open }) => {
  const failure = page.waitForEvent('pageerror', { timeout: 0 });
  expect(await Promise.race([open(), failure])).toBeUndefined();
});
