import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { DrawStore } from '@/services/types';

import { deleteDraw, listDraws, saveDraw, updateDraw } from './drawQueries';
import migrations from './migrations/migrations';
import { getSettings, saveSettings } from './settingsQueries';
import { addSite, deleteSite, listSites, renameSite } from './siteQueries';
import type { Database } from './types';

export async function openSqliteDrawStore(database: Database): Promise<DrawStore> {
  // The migrator uses only the dialect and the session, which every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  // Enabled after migrating: a migration runs in a transaction, where this pragma is ignored, so
  // one that rebuilds a table could not disable it.
  database.run(sql`PRAGMA foreign_keys = ON`);

  return {
    listDraws: () => listDraws(database),
    saveDraw: (draw) => saveDraw(database, draw),
    updateDraw: (drawId, details) => updateDraw(database, drawId, details),
    deleteDraw: (drawId) => deleteDraw(database, drawId),
    listSites: () => listSites(database),
    addSite: (site) => addSite(database, site),
    renameSite: (siteId, name) => renameSite(database, siteId, name),
    deleteSite: (siteId, replacementSiteId) => deleteSite(database, siteId, replacementSiteId),
    getSettings: () => getSettings(database),
    saveSettings: (settings) => saveSettings(database, settings),
  };
}
