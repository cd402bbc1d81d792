import { and, desc, eq, ne, notInArray, sql } from 'drizzle-orm';

import { MAX_DRAW_COUNT, type Draw, type DrawDetails } from '@/domain/draw';

import { drawsTable } from './schema';
import type { Database } from './types';

/** `rowid` is the insertion order, which breaks ties between equal timestamps. */
const NEWEST_FIRST = [desc(drawsTable.createdAt), desc(sql`rowid`)];

export function listDraws(database: Database): Draw[] {
  // The row type cannot express that `mode` determines which volume columns are null.
  return database
    .select()
    .from(drawsTable)
    .orderBy(...NEWEST_FIRST)
    .all() as Draw[];
}

/** The saved draw is exempt: after the device date is set back, it can be the oldest. */
function deleteExcessDraws(database: Database, savedDrawId: string): void {
  const isOtherDraw = ne(drawsTable.id, savedDrawId);
  const retainedDrawIds = database
    .select({ id: drawsTable.id })
    .from(drawsTable)
    .where(isOtherDraw)
    .orderBy(...NEWEST_FIRST)
    .limit(MAX_DRAW_COUNT - 1);
  database
    .delete(drawsTable)
    .where(and(isOtherDraw, notInArray(drawsTable.id, retainedDrawIds)))
    .run();
}

export function saveDraw(database: Database, draw: Draw): void {
  database.transaction((transaction) => {
    transaction.insert(drawsTable).values(draw).onConflictDoNothing().run();
    deleteExcessDraws(transaction, draw.id);
  });
}

export function updateDraw(database: Database, drawId: string, details: DrawDetails): void {
  database.update(drawsTable).set(details).where(eq(drawsTable.id, drawId)).run();
}

export function deleteDraw(database: Database, drawId: string): void {
  database.delete(drawsTable).where(eq(drawsTable.id, drawId)).run();
}
