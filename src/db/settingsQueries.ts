import { boolean, mixed, object, string, type ObjectSchema } from 'yup';

import { GRADES } from '@/domain/grade';
import { MODES } from '@/domain/measurement';
import { parsePumpNumber } from '@/domain/pump';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { OFFSETS_GAL, type OffsetGal } from '@/domain/volume';

import { settingsTable } from './schema';
import type { Database } from './types';

const SETTINGS_ROW_ID = 1;

const settingsSchema: ObjectSchema<Settings> = object({
  offsetGal: mixed<OffsetGal>().oneOf(OFFSETS_GAL).required(),
  mode: string().oneOf(MODES).required(),
  lastSiteId: string().defined().nullable(),
  lastPump: string()
    .required()
    .test((text) => parsePumpNumber(text).isValid),
  lastGrade: string().oneOf(GRADES).required(),
  lastGradeOther: string().defined().nullable(),
  helpSeen: boolean().required(),
  limitNoticeSeen: boolean().required(),
}).test(({ lastGrade, lastGradeOther }) => (lastGrade === 'Other') === (lastGradeOther !== null));

/** Returns the defaults when the row is missing or invalid. */
export function getSettings(database: Database): Settings {
  const row = database.select().from(settingsTable).get();
  return row && settingsSchema.isValidSync(row)
    ? settingsSchema.cast(row, { stripUnknown: true })
    : DEFAULT_SETTINGS;
}

export function saveSettings(database: Database, settings: Settings): void {
  database
    .insert(settingsTable)
    .values({ id: SETTINGS_ROW_ID, ...settings })
    .onConflictDoUpdate({ target: settingsTable.id, set: settings })
    .run();
}
