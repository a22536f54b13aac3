import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

export const sqlitePathIn = (data) => join(data, 'leave-claims.db');

/** It is there from the start of a restore to its end. */
export const restoringPathIn = (data) => join(data, 'restoring.db');

/** For commands that must not take a mistyped folder for a new installation. */
export function requireExistingDatabase({ data, databaseUrl }) {
  if (databaseUrl || existsSync(sqlitePathIn(data))) return;
  throw new Error(`There is no database in ${data}. Check --data and --database-url.`);
}

export async function openDatabase({ data, databaseUrl }) {
  if (existsSync(restoringPathIn(data))) {
    throw new Error(
      `A restore into ${data} has not finished. If it was cut off, empty the folder and restore again.`,
    );
  }
  await mkdir(data, { recursive: true, mode: 0o700 });
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl);
  return (await import('./sqlite.js')).openSqlite(sqlitePathIn(data));
}
