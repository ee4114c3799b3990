import { getButton, selectOption } from './app';

/** Grade 2, semester 1, unit 1, lesson 1: 小蝌蚪找妈妈, whose write characters are 两条哪宽那短孩成. */
const DEFAULT_LESSON_ID = '2024-g2-s1-u1-reading-1';

/** Loads the app at a lesson page. */
export async function openLesson(page, lessonId = DEFAULT_LESSON_ID) {
  await page.goto(`/textbook/${lessonId}`);
  await getButton(page, /^(Next|下一步)$/).waitFor();
}

/** Loads the app at a lesson page, and opens its write characters in the Layout editor. */
export async function openLessonInEditor(page) {
  await openLesson(page);
  await getButton(page, /^(Next|下一步)$/).click();
  await page.waitForURL(/\/editor/);
}

/** Chooses a volume on the Textbook screen, in English. */
export async function selectVolume(page, grade, semester) {
  await selectOption(page, `Grade ${grade}`);
  await selectOption(page, `Semester ${semester}`);
}
