import path from 'node:path';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const RUNTIME_GLOBALS_PATH = path.join(__dirname, 'runtime-globals.js');

/** Returns a module that calls the entry's default export and prints the outcome as one JSON line. */
function createMainModule(entryPath: string): string {
  return `
    import ${JSON.stringify(RUNTIME_GLOBALS_PATH)};
    import runEntry from ${JSON.stringify(path.resolve(entryPath))};

    Promise.resolve(JSON.parse(inputJson))
      .then(runEntry)
      .then((result) => print(JSON.stringify({ status: 'fulfilled', result: result ?? null })))
      .catch((error) => print(JSON.stringify({ status: 'rejected', stack: String(error?.stack ?? error) })));
  `;
}

/** Returns one script, in the syntax of Hermes 0.12, that runs `entryPath` on the global `inputJson`. */
export async function bundleForHermes(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: createMainModule(entryPath), resolveDir: __dirname },
    bundle: true,
    write: false,
    format: 'iife',
    // Metro evaluates the whole of each imported module.
    treeShaking: false,
    // Metro's resolution order for a native platform.
    platform: 'neutral',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    logLevel: 'silent',
  });
  const transformed = await transformAsync(outputFiles.map((file) => file.text).join('\n'), {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [
      ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }],
    ],
  });
  if (!transformed?.code) {
    throw new Error(`Babel produced no code for entryPath ${entryPath}`);
  }
  return transformed.code;
}
