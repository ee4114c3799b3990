import { createClassicContent, getClassicTitle } from '@/content/classic-content';
import { getClassicPiece } from '@/content/classics';
import type { ContentDatabase } from '@/content/content-database';
import { createLessonContent } from '@/content/lesson-content';
import { getLesson } from '@/content/lessons';
import { createTextContent } from '@/content/text-content';
import { getDefaultTitle } from '@/sheet/parse/get-default-title';
import type { TextKind } from '@/sheet/parse/parse-text';
import { ALPHABET_TEXT, createNumbersPreset, PINYIN_PRESET_TEXTS } from '@/sheet/parse/presets';
import { MAX_TEXT_LENGTH } from '@/sheet/sheet';
import type { SheetContent } from '@/sheet/sheet-content';

import type { RenderRequest } from './render-request';

const PEN_CONTROL_TITLE = '控笔练习';
const NUMBERS_TITLE = '数字练习';

interface Source {
  title: string;
  content: SheetContent;
  removedCharacters?: string[];
}

async function loadText(database: ContentDatabase, kind: TextKind, text = ''): Promise<Source> {
  const result = await createTextContent(database, kind, text);
  switch (result.status) {
    case 'ok':
      return { ...result, title: getDefaultTitle(result.content) };
    case 'empty':
      throw new Error(`"text" has nothing to print on a ${kind} sheet`);
    case 'tooLong':
      throw new Error(`"text" has ${result.length} characters; the limit is ${MAX_TEXT_LENGTH}`);
    case 'invalid':
      throw new Error(`"text" has the invalid token "${result.token}": ${result.reason}`);
  }
}

async function loadLesson(database: ContentDatabase, lessonId: string): Promise<Source> {
  const lesson = await getLesson(database, lessonId);
  if (!lesson) throw new Error(`No lesson has the id "${lessonId}"`);
  if (lesson.writeChars === '') throw new Error(`Lesson "${lessonId}" has no write characters`);
  return { title: lesson.title, content: createLessonContent(lesson) };
}

async function loadClassic(
  database: ContentDatabase,
  pieceId: string,
  lineIndexes?: number[],
): Promise<Source> {
  const piece = await getClassicPiece(database, pieceId);
  if (!piece) throw new Error(`No classic piece has the id "${pieceId}"`);
  if (lineIndexes?.some((lineIndex) => lineIndex >= piece.lines.length)) {
    throw new Error(`"lineIndexes" of "${pieceId}" must be in 0..${piece.lines.length - 1}`);
  }
  return { title: getClassicTitle(piece), content: createClassicContent(piece, lineIndexes) };
}

/** Builds the content of `request` as the app's pickers do. Throws the reason for a refusal. */
export async function loadSource(
  database: ContentDatabase,
  request: RenderRequest,
): Promise<Source> {
  switch (request.sourceType) {
    case 'textbook':
      return loadLesson(database, request.sourceRef);
    case 'classic':
      return loadClassic(database, request.sourceRef, request.lineIndexes);
    case 'penControl': {
      const { patternIds, rowsPerPattern } = request;
      return {
        title: PEN_CONTROL_TITLE,
        content: { kind: 'penControl', patternIds, rowsPerPattern },
      };
    }
    case 'freeText':
    case 'photo':
      return loadText(database, 'han', request.text);
    case 'pinyin':
      return loadText(
        database,
        'pinyin',
        request.preset ? PINYIN_PRESET_TEXTS[request.preset] : request.text,
      );
    case 'english':
      return loadText(database, 'english', request.preset ? ALPHABET_TEXT : request.text);
    case 'numbers':
      return request.preset
        ? { title: NUMBERS_TITLE, content: createNumbersPreset(request.preset, Math.random) }
        : loadText(database, 'numbers', request.text);
  }
}
