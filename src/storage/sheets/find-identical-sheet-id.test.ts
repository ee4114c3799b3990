import { buildHanContent, buildSheet } from '../../../test/build-sheet';
import { createTestUserDatabase } from '../../../test/user-database';
import { getSettings, updateSettings } from '../settings';
import { listSheetSummaries } from './list-sheet-summaries';
import { saveSheet } from '../../../test/save-sheet';

const EARLIER = new Date('2027-01-10T12:00Z');
const LATER = new Date('2027-01-11T12:00Z');

let database;
beforeEach(async () => {
  database = await createTestUserDatabase();
  await saveSheet(database, buildSheet({ id: 'first' }), EARLIER);
});

test('a new draft that equals a stored sheet only updates its time', async () => {
  await saveSheet(database, buildSheet({ id: 'second' }), LATER);

  expect(await listSheetSummaries(database)).toMatchObject([{ id: 'first', updatedAt: LATER }]);
});

test('a lesson that is made again still becomes the last lesson', async () => {
  await updateSettings(database, { lastLessonId: '2024-g2-s1-u1-reading-3' });

  await saveSheet(database, buildSheet({ id: 'second' }), LATER);

  expect((await getSettings(database)).lastLessonId).toBe('2024-g2-s1-u1-reading-1');
});

test.each([
  ['title', '复习'],
  ['sourceRef', '2024-g2-s1-u1-reading-2'],
  ['content', buildHanContent({ readings: ['liǎng', 'tiáo', 'na'] })],
  ['layout', { ...buildSheet().layout, showDate: false }],
])('a new draft with another %s is a second sheet', async (field, value) => {
  await saveSheet(database, buildSheet({ id: 'second', [field]: value }), LATER);

  expect(await listSheetSummaries(database)).toMatchObject([{ id: 'second' }, { id: 'first' }]);
});
