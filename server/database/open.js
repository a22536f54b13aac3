import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

export const sqlitePathIn = (data) => join(data, 'leave-claims.db');

/** For commands that must not take a mistyped folder for a new installation. */
export function requireExistingDatabase({ data, databaseUrl }) {
  if (databaseUrl || existsSync(sqlitePathIn(data))) return;
  throw new Error(`There is no database in ${data}. Check --data and --database-url.`);
}

export async function openDatabase({ data, databaseUrl }) {
  await mkdir(data, { recursive: true, mode: 0o700 });
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl);
  return (await import('./sqlite.js')).openSqlite(sqlitePathIn(data));
}
