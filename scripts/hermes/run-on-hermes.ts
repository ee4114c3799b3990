import { exec } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { z } from 'zod';

import { bundleForHermes } from './bundle-for-hermes';

const HERMES_PATH = path.join(
  path.dirname(require.resolve('hermes-engine-cli/package.json')),
  process.platform === 'darwin' ? 'osx-bin/hermes' : 'linux64-bin/hermes',
);
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/**
 * Compiles to bytecode first, as a release build does. The commands run in a shell, and end with
 * `exit` to make it fork, because a direct child of Node inherits Node's peak RSS on Linux.
 */
const HERMES_COMMAND = [
  '"$HERMES_PATH" -O -w -emit-binary -out bundle.hbc bundle.js',
  '"$HERMES_PATH" -gc-print-stats bundle.hbc',
  'exit 0',
].join(' && ');

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('fulfilled'), result: z.unknown() }),
  z.object({ status: z.literal('rejected'), stack: z.string() }),
]);

interface HermesRequest {
  /** A TypeScript module whose default export takes `input` and returns JSON, or a promise of it. */
  entryPath: string;
  /** Any JSON value. */
  input: unknown;
}

interface HermesRun {
  result: unknown;
  /** Peak resident set size of the VM process, which includes `input`. */
  peakMemoryBytes: number;
}

function parseResult(stdout: string, entryPath: string): unknown {
  const lastLine = stdout.trimEnd().split('\n').at(-1);
  if (!lastLine?.startsWith('{"status":')) {
    throw new Error(`The promise returned by ${entryPath} never settled on Hermes`);
  }
  const outcome = outcomeSchema.parse(JSON.parse(lastLine));
  if (outcome.status === 'rejected') {
    throw new Error(`${entryPath} threw on Hermes: ${outcome.stack}`);
  }
  return outcome.result;
}

function parsePeakMemoryBytes(gcStatistics: string): number {
  return z.coerce.number().parse(/"Peak RSS": (\d+)/.exec(gcStatistics)?.[1]);
}

/** Runs the default export of `entryPath` on the Hermes VM. Rejects if the entry throws. */
export async function runOnHermes({ entryPath, input }: HermesRequest): Promise<HermesRun> {
  const script = await bundleForHermes(entryPath, input);
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'hermes-'));
  try {
    await writeFile(path.join(workingDirectory, 'bundle.js'), script);
    const { stdout, stderr } = await promisify(exec)(HERMES_COMMAND, {
      cwd: workingDirectory,
      env: { ...process.env, HERMES_PATH },
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    return {
      result: parseResult(stdout, entryPath),
      peakMemoryBytes: parsePeakMemoryBytes(stderr),
    };
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}
