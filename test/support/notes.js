// A database with one plain table, for testing the drivers.
import { prepared } from '../../core/database/prepared.js';
import { insertRow } from '../../core/database/rows.js';
import { openDatabase } from '../../server/database/open.js';
import { createStorage } from '../../sample/storage.js';

export const LOCK = { shared: 'company', exclusive: 'person' };

export const listNotes = prepared((db) => db.selectFrom('notes').selectAll().orderBy('id'));
export const addNote = (connection, id, text = null) => insertRow({ connection }, 'notes', { id, text });

export async function openNotes(test, kind) {
  const storage = await createStorage(kind);
  const database = await openDatabase(storage);
  test.after(() => database.close().then(storage.remove));
  await database.write(LOCK, ({ query }) => query('create table notes (id integer primary key, text text)'));
  const reading = { connection: database.reader };
  return { storage, database, reading, ids: async () => (await listNotes(reading)).map(({ id }) => id) };
}
