import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

export function findChromium(): string {
  const { CHROMIUM_PATH: named, PATH = '' } = process.env;
  const candidates = named ? [named] : NAMES.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
  const found = candidates.find((path) => existsSync(path));
  if (found) return found;
  throw new Error(
    named
      ? `CHROMIUM_PATH is ${named}, and there is no such file.`
      : 'The browser tests need Chromium or Chrome. Put it on PATH, or set CHROMIUM_PATH to its executable.',
  );
}
