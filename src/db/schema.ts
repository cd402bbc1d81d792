import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Grade } from '@/domain/grade';
import type { Mode } from '@/domain/measurement';
import type { OffsetGal } from '@/domain/volume';

export const sitesTable = sqliteTable('sites', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** `getComparisonKey(name)`. SQLite's NOCASE collation folds ASCII letters only. */
  nameKey: text('name_key').notNull().unique(),
  createdAt: text('created_at').notNull(),
});

export const drawsTable = sqliteTable('draws', {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
  siteId: text('site_id').references(() => sitesTable.id),
  pumpNumber: text('pump_number').notNull(),
  grade: text('grade').$type<Grade>().notNull(),
  gradeOther: text('grade_other'),
  mode: text('mode').$type<Mode>().notNull(),
  offsetGal: real('offset_gal').$type<OffsetGal>().notNull(),
  readingGal: real('reading_gal'),
  startTotal: real('start_total'),
  stopTotal: real('stop_total'),
  netGal: real('net_gal').notNull(),
  elapsedMs: integer('elapsed_ms').notNull(),
  gpm: real('gpm').notNull(),
  note: text('note'),
});

/** Holds at most one row. */
export const settingsTable = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  offsetGal: real('offset_gal').$type<OffsetGal>().notNull(),
  mode: text('mode').$type<Mode>().notNull(),
  lastSiteId: text('last_site_id').references(() => sitesTable.id, { onDelete: 'set null' }),
  lastPump: text('last_pump').notNull(),
  lastGrade: text('last_grade').$type<Grade>().notNull(),
  lastGradeOther: text('last_grade_other'),
  helpSeen: integer('help_seen', { mode: 'boolean' }).notNull(),
  limitNoticeSeen: integer('limit_notice_seen', { mode: 'boolean' }).notNull(),
});
