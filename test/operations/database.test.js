import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { prepared } from '../../core/database/prepared.js';
import { addNote, listNotes, LOCK, openNotes } from '../support/notes.js';
import { DATABASES } from '../support/storage.js';

const listLater = prepared((db) => db.selectFrom('later').selectAll());

for (const kind of DATABASES) {
  describe(`statements that travel together (${kind})`, () => {
    it('store nothing of a write in which any one fails', async (test) => {
      const { database, ids } = await openNotes(test, kind);
      await database.write(LOCK, (connection) => addNote(connection, 0));
      for (const clashAt of [1, 39, 40, 41, 100]) {
        const writing = database.write(LOCK, async (connection) => {
          for (let id = 1; id <= 100; id += 1) await addNote(connection, id === clashAt ? 0 : id);
        });
        await assert.rejects(writing, /unique/i);
        assert.deepEqual(await ids(), [0]);
      }
      await database.write(LOCK, (connection) => addNote(connection, 1));
      assert.deepEqual(await ids(), [0, 1]);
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
