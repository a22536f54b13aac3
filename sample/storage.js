import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

/** `npm test` starts PostgreSQL where it is installed, and names it in TEST_DATABASE_URL. */
export const DATABASES = TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export async function administer(statement, serverUrl = process.env.TEST_DATABASE_URL) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** An empty data folder and database, with the command-line `flags` that name them. */
export async function createStorage(database = 'sqlite', serverUrl = process.env.TEST_DATABASE_URL) {
  const data = await mkdtemp(join(tmpdir(), 'leave-claims-'));
  const removeFolder = () => rm(data, { recursive: true, force: true });
  if (database === 'sqlite') return { data, flags: ['--data', data], remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`, serverUrl);
  const databaseUrl = new URL(name, serverUrl).href;
  return {
    data,
    name,
    databaseUrl,
    flags: ['--data', data, '--database-url', databaseUrl],
    remove: () => Promise.all([removeFolder(), administer(`drop database ${name} with (force)`, serverUrl)]),
  };
}

/** Storage that is removed when the test ends. */
export async function storageFor(test, database) {
  const storage = await createStorage(database);
  test.after(storage.remove);
  return storage;
}
