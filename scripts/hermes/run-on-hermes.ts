import { exec } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { bundleForHermes } from './bundle-for-hermes';

const HERMES_PATH = path.join(
  path.dirname(require.resolve('hermes-engine-cli/package.json')),
  process.platform === 'darwin' ? 'osx-bin/hermes' : 'linux64-bin/hermes',
);
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** A release build runs bytecode too. */
const COMPILE_COMMAND = '"$HERMES_PATH" -O -w -emit-binary -out bundle.hbc bundle.js';
/** `exit` makes the shell fork, because a direct child of Node inherits Node's peak RSS on Linux. */
const RUN_COMMAND = '"$HERMES_PATH" -gc-print-stats bundle.hbc && exit 0';

const execAsync = promisify(exec);
const getBundle = memoize(bundleForHermes);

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

/** Compiles `request` once. Each call of `run` executes it in a new process. */
export async function withHermesProgram<Result>(
  { entryPath, input }: HermesRequest,
  callback: (run: () => Promise<HermesRun>) => Promise<Result>,
): Promise<Result> {
  const inputDeclaration = `var inputJson = ${JSON.stringify(JSON.stringify(input))};\n`;
  const script = inputDeclaration + (await getBundle(entryPath));
  const cwd = await mkdtemp(path.join(tmpdir(), 'hermes-'));
  const options = { cwd, env: { ...process.env, HERMES_PATH }, maxBuffer: MAX_OUTPUT_BYTES };
  try {
    await writeFile(path.join(cwd, 'bundle.js'), script);
    await execAsync(COMPILE_COMMAND, options);
    return await callback(async () => {
      const { stdout, stderr } = await execAsync(RUN_COMMAND, options);
      return {
        result: parseResult(stdout, entryPath),
        peakMemoryBytes: parsePeakMemoryBytes(stderr),
      };
    });
  } finally {
    await rm(cwd, { recursive: true });
  }
}

/** Runs the default export of `entryPath` on the Hermes VM. Rejects if the entry throws. */
export function runOnHermes(request: HermesRequest): Promise<HermesRun> {
  return withHermesProgram(request, (run) => run());
}
