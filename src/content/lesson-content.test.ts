import { createLessonContent, createUnitContent, listLessonCharacters } from './lesson-content';
import { createLessonSheet } from './lesson-sheet';
import { getLesson } from './lessons';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let lesson;
beforeAll(async () => {
  lesson = await getLesson(await openContentDatabase(), '2024-g2-s1-u1-reading-1');
});

test('the default content is the write characters with their stored readings', () => {
  expect(createLessonContent(lesson)).toMatchObject({
    text: '两 条 哪 宽 那 短 孩 成',
    readings: ['liǎng', 'tiáo', 'nǎ', 'kuān', 'nà', 'duǎn', 'hái', 'chéng'],
  });
});

test('the content holds the word table', () => {
  expect(createLessonContent(lesson).words[0]).toEqual({ text: '妈妈', readings: ['mā', 'ma'] });
});

test('the content holds the chosen and the added characters', () => {
  const characters = [listLessonCharacters(lesson).recognise[8], { text: '永', pinyin: 'yǒng' }];

  expect(createLessonContent(lesson, characters)).toMatchObject({
    text: '教 永',
    readings: ['jiāo', 'yǒng'],
  });
});

test('chosen characters keep only their words, and one in no word becomes a word', () => {
  const characters = [listLessonCharacters(lesson).write[2], { text: '永', pinyin: 'yǒng' }];

  expect(createLessonContent(lesson, characters).words).toEqual([
    { text: '哪里', readings: ['nǎ', 'lǐ'] },
    { text: '永', readings: ['yǒng'] },
  ]);
});

test('a character added to the write table follows the whole word table', () => {
  const characters = [...listLessonCharacters(lesson).write, { text: '永', pinyin: 'yǒng' }];

  const { words } = createLessonContent(lesson, characters);

  expect(words.map(({ text }) => text)).toEqual([...lesson.words, '永']);
});

test('the title is the lesson title', () => {
  expect(createLessonSheet(lesson, {}).title).toBe('小蝌蚪找妈妈');
});

test("a unit's words are the word tables, or else the write characters, each once", () => {
  const lessons = [
    { ...lesson, words: ['妈妈'], wordPinyin: ['mā ma'] },
    { ...lesson, writeChars: '转夹', writePinyin: 'zhuǎn jiā', words: [], wordPinyin: [] },
    { ...lesson, words: ['妈妈'], wordPinyin: ['mā ma'] },
  ];

  expect(createUnitContent(lessons).words).toEqual([
    { text: '妈妈', readings: ['mā', 'ma'] },
    { text: '转', readings: ['zhuǎn'] },
    { text: '夹', readings: ['jiā'] },
  ]);
});
