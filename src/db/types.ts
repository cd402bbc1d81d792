import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/**
 * A synchronous Drizzle connection. Keep transaction callbacks synchronous and end each write with
 * `.run()`: the driver commits as soon as the callback returns, before any awaited statement runs.
 */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
