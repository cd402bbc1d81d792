import { eq } from 'drizzle-orm';

import type { Site } from '@/domain/site';
import { compareNaturally, getComparisonKey } from '@/domain/text';

import { drawsTable, sitesTable } from './schema';
import type { Database } from './types';

export function listSites(database: Database): Site[] {
  return database
    .select({ id: sitesTable.id, name: sitesTable.name, createdAt: sitesTable.createdAt })
    .from(sitesTable)
    .all()
    .sort((left, right) => compareNaturally(left.name, right.name));
}

export function addSite(database: Database, site: Site): void {
  database
    .insert(sitesTable)
    .values({ ...site, nameKey: getComparisonKey(site.name) })
    .run();
}

export function renameSite(database: Database, siteId: string, name: string): void {
  database
    .update(sitesTable)
    .set({ name, nameKey: getComparisonKey(name) })
    .where(eq(sitesTable.id, siteId))
    .run();
}

export function deleteSite(
  database: Database,
  siteId: string,
  replacementSiteId: string | null,
): void {
  database.transaction((transaction) => {
    transaction
      .update(drawsTable)
      .set({ siteId: replacementSiteId })
      .where(eq(drawsTable.siteId, siteId))
      .run();
    transaction.delete(sitesTable).where(eq(sitesTable.id, siteId)).run();
  });
}
