import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromiumPath } from './find-chromium-path';

const binDirectory = mkdtempSync(path.join(tmpdir(), 'chromium-'));
const executablePath = path.join(binDirectory, 'chromium-browser');

beforeAll(() => writeFileSync(executablePath, ''));
afterAll(() => rmSync(binDirectory, { recursive: true }));

test('CHROMIUM_PATH takes precedence over PATH', () => {
  expect(findChromiumPath({ CHROMIUM_PATH: '/opt/chrome', PATH: binDirectory })).toBe(
    '/opt/chrome',
  );
});

test('an executable in a later PATH directory is found', () => {
  const PATH = [path.join(binDirectory, 'absent'), binDirectory].join(path.delimiter);

  expect(findChromiumPath({ PATH })).toBe(executablePath);
});

test('the error for a missing executable names the setting', () => {
  expect(() => findChromiumPath({})).toThrow('set CHROMIUM_PATH');
});
