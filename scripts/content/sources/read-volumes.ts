import path from 'node:path';

import { z } from 'zod';

import { EDITIONS, LESSON_KINDS } from '@/content/content-enums';

import { GRADES, SEMESTERS } from '@/content/volume-sequence';
import { CONTENT_DIRECTORY } from '../content-paths';
import { hasSyllablePerCharacter } from './annotated-text';
import { readJsonFile } from './read-json-file';

const hanTextSchema = z.string().regex(/^\p{Script=Han}*$/u);
const printedCountSchema = z.int().positive().nullable();
const pinyinSourceSchema = z.enum(['printed', 'derived']).nullable();
/** Null stands for a table that the volume does not have. */
const tablePinyinSchema = z
  .string()
  .nullable()
  .transform((pinyin) => pinyin ?? '');

const lessonSchema = z
  .strictObject({
    id: z.string().min(1),
    unit: z.int().positive(),
    kind: z.enum(LESSON_KINDS),
    lessonNo: z.int().positive().nullable(),
    title: z.string().min(1),
    writeChars: hanTextSchema,
    writePinyin: tablePinyinSchema,
    recogniseChars: hanTextSchema,
    recognisePinyin: tablePinyinSchema,
    polyphoneChars: hanTextSchema,
    words: z.array(z.string().min(1)),
    wordPinyin: z.array(z.string()),
  })
  .refine(
    (lesson) =>
      hasSyllablePerCharacter(
        [lesson.writeChars, lesson.recogniseChars, ...lesson.words],
        [lesson.writePinyin, lesson.recognisePinyin, ...lesson.wordPinyin],
      ),
    'Expected one syllable per character in writePinyin, recognisePinyin and wordPinyin',
  );

const volumeSchema = z.strictObject({
  edition: z.enum(EDITIONS),
  grade: z.literal(GRADES),
  semester: z.literal(SEMESTERS),
  printing: z.string().min(1),
  printedWriteCount: printedCountSchema,
  printedRecogniseCount: printedCountSchema,
  printedWordCount: printedCountSchema,
  writePinyinSource: pinyinSourceSchema,
  recognisePinyinSource: pinyinSourceSchema,
  lessons: z.array(lessonSchema).min(1),
});

/** Returns the 12 volumes of `content/textbook/` in book order. */
export function readVolumes(): z.infer<typeof volumeSchema>[] {
  return GRADES.flatMap((grade) =>
    SEMESTERS.map((semester) =>
      readJsonFile(
        path.join(CONTENT_DIRECTORY, 'textbook', `grade-${grade}-semester-${semester}.json`),
        volumeSchema,
      ),
    ),
  );
}
