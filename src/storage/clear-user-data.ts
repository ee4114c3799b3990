import { checkIns, layouts, sheets, traceAttempts } from './schema';
import { mergeSettings, type Settings } from './settings';
import type { UserDatabase } from './user-database';

/**
 * Deletes every sheet, layout, trace attempt and check-in, and the history in the settings.
 * Preferences are kept. Resolves to the remaining settings.
 */
export function clearUserData(database: UserDatabase): Promise<Settings> {
  return database.write(async (session) => {
    // Referencing tables precede the tables that they reference.
    for (const table of [checkIns, sheets, layouts, traceAttempts]) await session.delete(table);
    return mergeSettings(session, { lastLessonId: null, recentCharacters: [] });
  });
}
