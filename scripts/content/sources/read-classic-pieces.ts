import path from 'node:path';

import { kebabCase } from 'es-toolkit';
import { z } from 'zod';

import { COLLECTION_IDS } from '@/content/content-enums';

import { CONTENT_DIRECTORY } from '../content-paths';
import { hasSyllablePerCharacter } from './annotated-text';
import { readJsonFile } from './read-json-file';

const pieceSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9-]+$/),
    collection: z.enum(COLLECTION_IDS),
    title: z.string().min(1),
    author: z.string().min(1).nullable(),
    dynasty: z.string().min(1),
    lines: z.array(z.string().regex(/^[\p{Script=Han}，。？！]+$/u)).min(1),
    pinyin: z.array(z.string()),
  })
  .refine(
    (piece) => hasSyllablePerCharacter(piece.lines, piece.pinyin),
    'Expected one syllable in pinyin per Han character of lines',
  );

/** Returns the pieces of `content/classics/` in display order. */
export function readClassicPieces(): z.infer<typeof pieceSchema>[] {
  return COLLECTION_IDS.flatMap((collection) =>
    readJsonFile(
      path.join(CONTENT_DIRECTORY, 'classics', `${kebabCase(collection)}.json`),
      z.array(pieceSchema),
    ),
  );
}
