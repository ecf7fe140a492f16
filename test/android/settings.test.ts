import configure from '@/app.config';

import type { Settings } from './tools';

function configWith(settings: Settings) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
  return configure();
}

afterEach(() => jest.restoreAllMocks());

test('there is no source link unless the build names one', () => {
  expect(configWith({}).extra?.sourceUrl).toBeUndefined();
  expect(configWith({ WRISTWAND_SOURCE_URL: 'https://example.org/src' }).extra?.sourceUrl).toBe('https://example.org/src');
});

test.each([
  [{ WRISTWAND_DEVICE: 'tablet' }, 'WRISTWAND_DEVICE is "tablet". It must be watch or phone.'],
  [{ WRISTWAND_BUILD: 'dev' }, 'WRISTWAND_BUILD is "dev". It must be release or development.'],
  [{ WRISTWAND_SOURCE_URL: 'example.org' }, 'WRISTWAND_SOURCE_URL is "example.org". It must be an https address.'],
])('%j is refused', (settings, message) => {
  expect(() => configWith(settings)).toThrow(message);
});
