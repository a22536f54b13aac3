import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { prepared } from '../../core/database/prepared.js';
import { insertRows, updateRow } from '../../core/database/rows.js';
import { tableBuilder } from '../../core/database/tables.js';
import { addNote, listNotes, LOCK, openNotes } from '../support/notes.js';
import { DATABASES } from '../../sample/storage.js';

const listLater = prepared((db) => db.selectFrom('later').selectAll());
const withText = prepared((db, p) => db.selectFrom('notes').selectAll().where('text', '=', p.text));

for (const kind of DATABASES) {
  describe(`statements (${kind})`, () => {
    it('store nothing of a write in which any one fails', async (test) => {
      const { database, ids } = await openNotes(test, kind);
      await database.write(LOCK, (connection) => addNote(connection, 0));
      for (const clashAt of [1, 100]) {
        const writing = database.write(LOCK, async (connection) => {
          for (let id = 1; id <= 100; id += 1) await addNote(connection, id === clashAt ? 0 : id);
        });
        await assert.rejects(writing, /unique/i);
        assert.deepEqual(await ids(), [0]);
      }
      await database.write(LOCK, (connection) => addNote(connection, 1));
      assert.deepEqual(await ids(), [0, 1]);
    });

    it('have run when their await returns', async (test) => {
      const { database } = await openNotes(test, kind);
      const writing = database.write(LOCK, async (connection) => {
        await addNote(connection, 1);
        await assert.rejects(addNote(connection, 1), /unique/i);
        throw new Error('Noticed');
      });
      await assert.rejects(writing, /Noticed/);
    });

    it('cannot outlive their transaction', async (test) => {
      const { database, ids } = await openNotes(test, kind);
      const ended = await database.write(LOCK, (connection) => connection);
      await database.write(LOCK, () => assert.rejects(addNote(ended, 1), /has ended/));
      assert.deepEqual(await ids(), []);
    });

    it('throw at a value that is missing, and clear a column only for null', async (test) => {
      const { database, reading } = await openNotes(test, kind);
      await database.write(LOCK, (connection) => addNote(connection, 1, 'kept'));
      const setText = (text) =>
        database.write(LOCK, (connection) => updateRow({ connection }, 'notes', 1, { text }));
      await assert.rejects(withText(reading, { txet: 'kept' }), /No value was given for "text"/);
      await assert.rejects(
        database.reader.db.selectFrom('notes').selectAll().where('text', '=', undefined).execute(),
        /undefined/,
      );
      await assert.rejects(setText(undefined), /No value was given for "text"/);
      assert.deepEqual(await listNotes(reading), [{ id: 1, text: 'kept' }]);
      await setText(null);
      assert.deepEqual(await listNotes(reading), [{ id: 1, text: null }]);
    });

    it('reshape a table in a migration, keeping its rows and indexes', async (test) => {
      const { database } = await openNotes(test, kind);
      const rows = await database.write(LOCK, async (connection) => {
        const { db, ...tables } = tableBuilder(connection);
        await tables.createTable('tags', { id: 'text primary key', name: 'text not null', old: 'text' });
        await tables.createIndex('tagsByName', 'tags', ['name'], { unique: true });
        await tables.createIndex('tagsByOld', 'tags', ['old']);
        await db.insertInto('tags').values({ id: 'a', name: 'First' }).execute();
        await tables.addColumns('tags', {
          uses: 'integer not null default 1',
          parentId: 'text references tags',
        });
        await tables.allowNull('tags', 'name');
        await tables.dropIndex('tagsByOld');
        await tables.dropColumn('tags', 'old');
        await db.insertInto('tags').values({ id: 'b', parentId: 'a' }).execute();
        return db.selectFrom('tags').selectAll().orderBy('id').execute();
      });
      assert.deepEqual(rows, [
        { id: 'a', name: 'First', uses: 1, parentId: null },
        { id: 'b', name: null, uses: 1, parentId: 'a' },
      ]);
      const twin = database.write(LOCK, ({ db }) =>
        db.insertInto('tags').values({ id: 'c', name: 'First' }).execute(),
      );
      await assert.rejects(twin, /unique/i);
    });

    it('do not carry a refused write into the next', async (test) => {
      const { database, ids } = await openNotes(test, kind);
      const refused = database.write(LOCK, async (connection) => {
        await addNote(connection, 1);
        throw new Error('Refused');
      });
      await assert.rejects(refused, /Refused/);
      await database.write(LOCK, (connection) => addNote(connection, 2));
      assert.deepEqual(await ids(), [2]);
    });

    it('show a write its own rows, with their text and nulls whole', async (test) => {
      const { database } = await openNotes(test, kind);
      const notes = [null, '', 'null', '\'"$1 \\ 名前 🙂'].map((text, id) => ({ id, text }));
      const seen = await database.write(LOCK, async (connection) => {
        for (const { id, text } of notes) await addNote(connection, id, text);
        return listNotes({ connection });
      });
      assert.deepEqual(seen, notes);
    });

    it('answer the reads beside one that fails, and that one once it can be', async (test) => {
      const { database, reading } = await openNotes(test, kind);
      const outcomes = await Promise.allSettled(
        [listNotes, listLater, listNotes].map((list) => list(reading)),
      );
      assert.deepEqual(
        outcomes.map(({ status }) => status),
        ['fulfilled', 'rejected', 'fulfilled'],
      );
      await database.write(LOCK, ({ query }) => query('create table later as select 7 as id'));
      assert.deepEqual(await Promise.all([listLater(reading), listLater(reading)]), [
        [{ id: 7 }],
        [{ id: 7 }],
      ]);
    });
  });
}

it(
  'fills a small PostgreSQL table without scanning it for every row',
  { skip: !DATABASES.includes('postgres') },
  async (test) => {
    const { database } = await openNotes(test, 'postgres');
    const { rows } = await database.write(LOCK, async (connection) => {
      const add = (first, length) =>
        insertRows(
          { connection, pause() {} },
          'tree',
          Array.from({ length }, (_, at) => ({ id: first + at, parent: first + at })),
        );
      await connection.query('create table tree (id integer primary key, parent integer references tree)');
      await add(0, 20);
      await connection.query('analyze tree');
      await add(20, 20);
      await add(40, 5000);
      return connection.query(
        `select seq_tup_read as scanned from pg_stat_xact_user_tables where relname = 'tree'`,
      );
    });
    assert.ok(rows[0].scanned < 1_000_000, `${rows[0].scanned} rows were scanned`);
  },
);
