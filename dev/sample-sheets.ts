import { splitSyllables } from '@/pinyin/syllables';
import { DEFAULT_LAYOUT } from '@/sheet/layout';
import type { SheetDraft } from '@/sheet/sheet';
import type { AnnotatedText, HanContent } from '@/sheet/sheet-content';

import poems from '../content/classics/tang.json';
import volume from '../content/textbook/grade-2-semester-1.json';

type SampleSheet = Omit<SheetDraft, 'id'>;

const PASSAGE_LAYOUT = {
  ...DEFAULT_LAYOUT,
  exercise: 'passage',
  repeats: 2,
  fadeCount: 1,
} as const;
const NON_HAN_DEFAULTS = { sourceRef: null, layout: DEFAULT_LAYOUT };

function buildContent(text: AnnotatedText, overrides: Partial<HanContent> = {}): HanContent {
  return { kind: 'han', ...text, words: [], isVerse: false, attribution: null, ...overrides };
}

function buildAnnotatedText(text: string, pinyin: string): AnnotatedText {
  return { text, readings: splitSyllables(pinyin) };
}

function joinPoems(selection: typeof poems): AnnotatedText {
  return buildAnnotatedText(
    selection.flatMap((poem) => poem.lines).join('\n'),
    selection.flatMap((poem) => poem.pinyin).join(' '),
  );
}

const lessonSheets = volume.lessons
  .filter((lesson) => lesson.writeChars !== '')
  .map((lesson): SampleSheet => ({
    title: lesson.title,
    sourceType: 'textbook',
    sourceRef: lesson.id,
    layout: DEFAULT_LAYOUT,
    content: buildContent(
      buildAnnotatedText(Array.from(lesson.writeChars).join(' '), lesson.writePinyin),
      {
        words: lesson.words.map((word, index) =>
          buildAnnotatedText(word, lesson.wordPinyin[index] ?? ''),
        ),
      },
    ),
  }));

const poemSheets = poems.slice(0, 12).map((poem): SampleSheet => ({
  title: poem.title,
  sourceType: 'classic',
  sourceRef: poem.id,
  layout: PASSAGE_LAYOUT,
  content: buildContent(joinPoems([poem]), {
    isVerse: true,
    attribution: `${poem.dynasty} ${poem.author}`,
  }),
}));

/** Sheets of every source type, from a few characters to about 850. The first 10 hold each type. */
export const SAMPLE_SHEETS: readonly SampleSheet[] = [
  ...lessonSheets.slice(0, 2),
  ...poemSheets.slice(0, 2),
  {
    title: '寒假摘抄',
    sourceType: 'freeText',
    sourceRef: null,
    layout: PASSAGE_LAYOUT,
    content: buildContent(joinPoems(poems.slice(12, 44))),
  },
  {
    title: '黑板上的作业',
    sourceType: 'photo',
    sourceRef: null,
    layout: PASSAGE_LAYOUT,
    content: buildContent(joinPoems(poems.slice(44, 48))),
  },
  {
    title: '控笔练习',
    sourceType: 'penControl',
    sourceRef: null,
    layout: { ...DEFAULT_LAYOUT, gridType: 'blank' },
    content: { kind: 'penControl', patternIds: ['wave', 'spiral'], rowsPerPattern: 5 },
  },
  {
    ...NON_HAN_DEFAULTS,
    title: '拼音练习',
    sourceType: 'pinyin',
    content: { kind: 'pinyin', syllables: ['nǚ', 'hái', 'lǜ', 'sè', 'zhuāng', 'jia'] },
  },
  {
    ...NON_HAN_DEFAULTS,
    title: 'Spelling words',
    sourceType: 'english',
    content: { kind: 'english', lines: ['apple', 'banana', "It's a sunny day."] },
  },
  {
    ...NON_HAN_DEFAULTS,
    title: '口算练习',
    sourceType: 'numbers',
    content: { kind: 'numbers', lines: ['3 × 4 =', '7 + 8 =', '6 × 9 ='], preset: null },
  },
  ...lessonSheets.slice(2),
  ...poemSheets.slice(2),
];
