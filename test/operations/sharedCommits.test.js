import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { openDatabase } from '../../server/database/open.js';
import { addNote, listNotes, LOCK, openNotes } from '../support/notes.js';
import { DATABASES } from '../../sample/storage.js';

const lockOn = (person) => ({ shared: 'company', exclusive: `person ${person}` });

// Each adds the note `id`. Only the first four keep it.
const DEEDS = {
  add: addNote,
  async addAndRead(connection, id) {
    await addNote(connection, id);
    await listNotes({ connection });
  },
  async addLater(connection, id) {
    await setTimeout(5);
    await DEEDS.addAndRead(connection, id);
  },
  async addAndUndoAnother(connection, id) {
    await connection.query('savepoint attempt');
    await addNote(connection, -id);
    await listNotes({ connection });
    await connection.query('rollback to savepoint attempt');
    await addNote(connection, id);
  },
  async beRefused(connection, id) {
    await DEEDS.addAndRead(connection, id);
    throw new Error('Refused');
  },
  async clash(connection, id) {
    await addNote(connection, id);
    await addNote(connection, id);
  },
};
const KEEPING = Object.keys(DEEDS).slice(0, 4);

for (const kind of DATABASES) {
  describe(`writes that arrive together (${kind})`, () => {
    it('each run once, and stand or fall alone', async (test) => {
      const { database, ids } = await openNotes(test, kind);
      const deed = fc.oneof(fc.constantFrom(...KEEPING), fc.constantFrom(...Object.keys(DEEDS)));
      const property = fc.asyncProperty(
        fc.array(fc.tuple(deed, fc.nat(7)), { maxLength: 14 }),
        async (writes) => {
          await database.write(LOCK, ({ query }) => query('delete from notes'));
          let runs = 0;
          const outcomes = await Promise.allSettled(
            writes.map(([name, person], at) =>
              database.write(lockOn(person), (connection) => {
                runs += 1;
                return DEEDS[name](connection, at + 1).then(() => at + 1);
              }),
            ),
          );
          const kept = writes.map(([name], at) => (KEEPING.includes(name) ? at + 1 : undefined));
          assert.deepEqual(
            outcomes.map(({ value }) => value),
            kept,
          );
          assert.deepEqual(await ids(), kept.filter(Boolean));
          assert.equal(runs, writes.length);
        },
      );
      await fc.assert(property, { seed: 20270106, numRuns: 60 });
    });

    it("take turns on one person's records, from any process and in any order", async (test) => {
      const { storage, database } = await openNotes(test, kind);
      const other = await openDatabase(storage);
      let lastId = 0;
      const addNext = (through, person) =>
        through.write(lockOn(person), async (connection) => {
          const own = (await listNotes({ connection })).filter(({ text }) => text === person);
          lastId += 1;
          await addNote(connection, lastId, person);
          return `${person} after ${own.length}`;
        });
      const people = ['1', '2', '3', '4'];
      const writes = Array.from({ length: 5 }).flatMap(() => [
        ...people.map((person) => addNext(database, person)),
        ...people.toReversed().map((person) => addNext(other, person)),
      ]);
      const turns = await Promise.all(writes).finally(() => other.close());
      assert.equal(new Set(turns).size, 40);
    });
  });
}
