import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { openContentDatabase } from './content/open-content-database';
import { parseRenderRequest } from './render/render-request';
import { renderSheet } from './render/render-sheet';

async function readJson(filePath: string): Promise<unknown> {
  const text = await readFile(filePath, 'utf8');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${filePath} is not valid JSON: ${String(error)}`);
  }
}

async function runRender([requestPath, outputPath]: string[]): Promise<void> {
  if (!requestPath || !outputPath) {
    throw new Error('Usage: npm run -s render -- <request.json> <output.pdf>');
  }
  const request = parseRenderRequest(await readJson(requestPath));
  const { bytes, summary } = await renderSheet(await openContentDatabase(), request);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, bytes);
  console.log(JSON.stringify(summary));
}

runRender(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
