import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { openSqliteDrawStore } from '@/db/sqliteDrawStore';

/** Creates an in-memory SQLite database, optionally from the bytes of a database file. */
export async function createSqliteDatabase(fileBytes) {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes);
}

export function openDrawStore(sqlite) {
  return openSqliteDrawStore(drizzle(sqlite));
}
