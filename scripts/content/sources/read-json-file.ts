import { readFileSync } from 'node:fs';

import { z } from 'zod';

/** Throws an error that names `filePath` and each invalid field. */
export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Cannot read ${filePath}:\n${reason}`);
  }
}
