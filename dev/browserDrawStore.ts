import { fromByteArray, toByteArray } from 'base64-js';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { openSqliteDrawStore } from '@/db/sqliteDrawStore';
import type { DrawStore } from '@/services/types';
import type { KeyValueStorage } from '@/storage/timerStore';

import { interceptWrites } from './interceptWrites';
import type { Scenario } from './scenarios';

const DATABASE_KEY = 'database';
const PERSIST_DELAY_MS = 250;
const CORRUPT_DATABASE_BASE64 = btoa('This file is not a SQLite database.');

/** Opens the production store on sql.js, and copies the database to `storage` after each write. */
export async function openBrowserDrawStore(
  storage: KeyValueStorage,
  scenario: Scenario,
): Promise<DrawStore> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const storedBase64 = scenario.isCorrupt
    ? CORRUPT_DATABASE_BASE64
    : await storage.getItem(DATABASE_KEY);
  const sqlite = new sqlJs.Database(toByteArray(storedBase64 ?? ''));
  const drawStore = await openSqliteDrawStore(drizzle(sqlite));

  let isDirty = storedBase64 === null;

  function persistDatabase() {
    if (!isDirty) return;
    isDirty = false;
    void storage.setItem(DATABASE_KEY, fromByteArray(sqlite.export()));
    // export() reopens the connection, which resets every pragma.
    sqlite.run('PRAGMA foreign_keys = ON');
  }

  if (storedBase64 === null) scenario.seedStore?.(drawStore, Date.now());
  persistDatabase();
  if (scenario.isReadOnly) sqlite.run('PRAGMA query_only = ON');

  // A phone does not copy the whole file, so the copy is kept out of the tap that caused it.
  addEventListener('pagehide', persistDatabase);
  return interceptWrites(drawStore, (write) => {
    write();
    isDirty = true;
    setTimeout(persistDatabase, PERSIST_DELAY_MS);
  });
}
