import { addRecentCharacter, getSettings, updateSettings } from './settings';
import { openUserDatabase } from './user-database';
import { createTestConnection, createTestUserDatabase } from '../../test/user-database';

test('a new database has the default settings', async () => {
  const database = await createTestUserDatabase();

  expect(await getSettings(database)).toEqual({
    gridType: 'field',
    fontFamily: 'kai',
    paper: 'A4',
    animSpeed: 1,
    language: 'system',
    textbookVolume: null,
    lastLessonId: null,
    recentCharacters: [],
  });
});

test('concurrent updates of different fields are both stored', async () => {
  const database = await createTestUserDatabase();

  await Promise.all([
    updateSettings(database, { animSpeed: 0.5 }),
    updateSettings(database, { textbookVolume: { grade: 2, semester: 1 } }),
  ]);

  expect(await getSettings(database)).toMatchObject({
    animSpeed: 0.5,
    textbookVolume: { grade: 2, semester: 1 },
  });
});

test('an invalid stored field reads as its default and the others are kept', async () => {
  const connection = await createTestConnection();
  const database = await openUserDatabase(connection);
  await updateSettings(database, { gridType: 'rice', language: 'en' });

  await connection.executeQuery("UPDATE settings SET grid_type = 'hexagon'", []);

  expect(await getSettings(database)).toMatchObject({ gridType: 'field', language: 'en' });
});

test('a character viewed again moves to the front of the recent characters', async () => {
  const database = await createTestUserDatabase();

  for (const character of '永𬨎水永') await addRecentCharacter(database, character);

  expect((await getSettings(database)).recentCharacters).toEqual(['永', '水', '𬨎']);
});

test('only the latest 24 recent characters are kept', async () => {
  const database = await createTestUserDatabase();

  for (const character of '天地玄黄宇宙洪荒日月盈昃辰宿列张寒来暑往秋收冬藏闰') {
    await addRecentCharacter(database, character);
  }

  const { recentCharacters } = await getSettings(database);
  expect(recentCharacters.join('')).toBe('闰藏冬收秋往暑来寒张列宿辰昃盈月日荒洪宙宇黄玄地');
});
