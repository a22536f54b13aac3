import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

export const sqlitePathIn = (data) => join(data, 'leave-claims.db');

export async function openDatabase({ data, databaseUrl }) {
  await mkdir(data, { recursive: true, mode: 0o700 });
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl);
  return (await import('./sqlite.js')).openSqlite(sqlitePathIn(data));
}
