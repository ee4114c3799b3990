import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { DEFAULT_LAYOUT, type Layout } from '@/sheet/layout';
import { layoutSchema } from '@/sheet/sheet-schema';

import { settings } from './schema';
import type { Session, UserDatabase } from './user-database';

export const ANIM_SPEEDS = [0.5, 1, 2] as const;
export const LANGUAGE_SETTINGS = ['system', 'zh-Hans', 'en'] as const;

const SETTINGS_ROW_ID = 1;
const MAX_RECENT_CHARACTER_COUNT = 24;

export interface Settings extends Pick<Layout, 'gridType' | 'fontFamily' | 'paper'> {
  animSpeed: (typeof ANIM_SPEEDS)[number];
  language: (typeof LANGUAGE_SETTINGS)[number];
  /** The volume last chosen in the Textbook picker. */
  textbookVolume: { grade: number; semester: 1 | 2 } | null;
  /** The lesson of the latest textbook sheet. */
  lastLessonId: string | null;
  /** Characters viewed on the stroke-order screen, most recent first. */
  recentCharacters: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  gridType: DEFAULT_LAYOUT.gridType,
  fontFamily: DEFAULT_LAYOUT.fontFamily,
  paper: DEFAULT_LAYOUT.paper,
  animSpeed: 1,
  language: 'system',
  textbookVolume: null,
  lastLessonId: null,
  recentCharacters: [],
};

/** An invalid stored field reads as its default, so that it cannot prevent a launch. */
const storedSettingsSchema = z.object({
  gridType: layoutSchema.shape.gridType.catch(DEFAULT_SETTINGS.gridType),
  fontFamily: layoutSchema.shape.fontFamily.catch(DEFAULT_SETTINGS.fontFamily),
  paper: layoutSchema.shape.paper.catch(DEFAULT_SETTINGS.paper),
  animSpeed: z.literal(ANIM_SPEEDS).catch(DEFAULT_SETTINGS.animSpeed),
  language: z.enum(LANGUAGE_SETTINGS).catch(DEFAULT_SETTINGS.language),
  textbookVolume: z
    .object({ grade: z.int().min(1).max(6), semester: z.literal([1, 2]) })
    .nullable()
    .catch(null),
  lastLessonId: z.string().nullable().catch(null),
  recentCharacters: z
    .string()
    .catch('')
    .transform((characters) => Array.from(characters)),
});

export function getSettings(database: UserDatabase): Promise<Settings> {
  return database.read(selectSettings);
}

/** Stores `changes` and resolves to all settings. */
export function updateSettings(
  database: UserDatabase,
  changes: Partial<Settings>,
): Promise<Settings> {
  return database.write((session) => mergeSettings(session, changes));
}

/** Moves `character` to the front of `recentCharacters` and resolves to all settings. */
export function addRecentCharacter(database: UserDatabase, character: string): Promise<Settings> {
  return database.write(async (session) => {
    const { recentCharacters } = await selectSettings(session);
    return mergeSettings(session, {
      recentCharacters: uniq([character, ...recentCharacters]).slice(0, MAX_RECENT_CHARACTER_COUNT),
    });
  });
}

/** `updateSettings` as one step of a larger transaction. */
export async function mergeSettings(
  session: Session,
  changes: Partial<Settings>,
): Promise<Settings> {
  const merged = { ...(await selectSettings(session)), ...changes };
  const { textbookVolume, recentCharacters, ...scalarFields } = merged;
  const row = {
    ...scalarFields,
    textbookGrade: textbookVolume?.grade ?? null,
    textbookSemester: textbookVolume?.semester ?? null,
    recentCharacters: recentCharacters.join(''),
  };
  await session
    .insert(settings)
    .values({ ...row, id: SETTINGS_ROW_ID })
    .onConflictDoUpdate({ target: settings.id, set: row });
  return merged;
}

async function selectSettings(session: Session): Promise<Settings> {
  const row = await session.select().from(settings).get();
  if (!row) return DEFAULT_SETTINGS;
  const textbookVolume = { grade: row.textbookGrade, semester: row.textbookSemester };
  return storedSettingsSchema.parse({ ...row, textbookVolume });
}
