import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { findForbiddenSources } from './bundles/find-forbidden-sources';

const PLATFORMS = ['ios', 'android'];
/** A source that every bundle has. Its absence means that the paths have an unexpected form. */
const REQUIRED_SOURCE = '/src/device/device-services.ts';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(outputDirectory: string): void {
  // The Hermes compiler has no Linux build for Arm.
  const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function readSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = readSources(path.join(outputDirectory, '_expo/static/js', platform));
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}.`);
  }
  const forbiddenSources = findForbiddenSources(sources);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle has forbidden sources:\n${forbiddenSources.join('\n')}`,
    );
  }
  console.log(`${platform}: ${sources.length} sources, none forbidden`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'native-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
