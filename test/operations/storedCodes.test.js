// The recorded formats hold only some of the sentences that releases stored. This has one of each shape.
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { joinWording } from '../../core/common/wording.js';
import { applyMigrations } from '../../core/migrations/index.js';
import { wording } from '../../core/operations.js';
import { createStorage, DATABASES } from '../../sample/storage.js';
import { openDatabase } from '../../server/database/open.js';
import { insertFilled } from '../support/oldRows.js';

const LAST_VERSION_WITH_SENTENCES = 10;
const UNKNOWN = 'Words that no release wrote';

const ACTIONS = [
  ['Signed in', null],
  ['Rejected a leave cancellation request', null],
  ['Passed the last step of a time correction request', null],
  ['Changed an employee', { phone: { from: '1', to: '2' } }],
  ['Added the site Changed the site', { radiusM: { from: null, to: 50 } }],
  ['Changed the claim template Travel', {}],
  ['Added the leave type Congé', null],
  ['Changed an approval flow', { leaveFlow: { from: 'Direct manager', to: 'Mei Tan → Any admin' } }],
  ['Changed an approval flow', {}],
  ["Removed a section's approval flow", { familyFlow: { from: 'Mei Tan', to: 'Any admin' } }],
  ['Reassigned a claim request', { approver: { from: 'the admins', to: 'Mei Tan' } }],
  ['Removed a holiday', { holiday: { from: '2027-05-01 Labour Day', to: null } }],
  ['Imported an entitlement', { 'Study 2 2027': { from: null, to: 2.5 } }],
  ['Granted leave days', { 'Annual 2027': { from: null, to: '12.5 for each of 30' } }],
  ['Ran the leave year end', { 'people closed for 2026': { from: null, to: 3 } }],
  [UNKNOWN, null],
];

const NOTES = [
  'No manager is set, so this goes to the admins.',
  'Mei Tan cannot decide their own request, so this goes to the admins.',
  'Mei Tan is no longer on the staff, so this goes to the admins.',
  'Mei Tan is no longer an approver, so this goes to the admins.',
  'Ada Lim is the only active admin, so may decide their own request.',
  'Ada Lim approved an earlier step, so another admin decides this one.',
  'Counts as approved by Lim, Ada, who approved an earlier step and would be asked again.',
  'Bo Ek stands in for Mei Tan from 4 Jan 2027 to 15 Dec 2027.',
  'Moved from J. Roe Jr. to the admins.',
  'Ada Lim reassigned this from the admins to Mei Tan.',
  'This is no longer with Bo Ek.',
  'Back with Ada Lim, since it could not be approved. Someone else has this email. Reject it.',
  'Entered by an admin',
  'Recorded this leave',
  'Cancelled this leave',
  'Shortened from 2.5 days (1 Mar 2027 to 3 Mar 2027) to 1 day (1 Mar 2027)',
  'Recounted from 4 days (1 Mar 2027 to 4 Mar 2027) to 3 days (1 Mar 2027 to 4 Mar 2027)',
  UNKNOWN,
];

// More rows than the migration reads at once.
const SITES = Array.from({ length: 1100 }, (_, index) => [`Added the site ${index}`, null]);

async function storeSentences({ db }) {
  await insertFilled(db, 'companies', [{ id: '0' }]);
  await insertFilled(db, 'employees', [{ id: '0' }]);
  const steps = [{ notes: [] }, { notes: NOTES.map((text) => ({ at: 'then', text })) }];
  await insertFilled(db, 'approvals', [{ id: '0', steps: JSON.stringify(steps) }]);
  const entries = [...ACTIONS, ...SITES].map(([action, changes], index) => ({
    id: String(index).padStart(4, '0'),
    action,
    changes: changes && JSON.stringify(changes),
  }));
  await insertFilled(db, 'auditEntries', entries);
}

for (const kind of DATABASES) {
  describe(`sentences that a release stored (${kind})`, () => {
    let storage;
    let database;
    const read = (table) => database.reader.db.selectFrom(table).selectAll().orderBy('id').execute();

    before(async () => {
      storage = await createStorage(kind);
      database = await openDatabase(storage);
      await database.write({ exclusive: 'migrations' }, async (connection) => {
        await applyMigrations(connection, LAST_VERSION_WITH_SENTENCES);
        await storeSentences(connection);
        await applyMigrations(connection, LAST_VERSION_WITH_SENTENCES + 1);
      });
    });
    after(async () => {
      await database.close();
      await storage.remove();
    });

    it('become audit codes that read the same', async () => {
      const rows = await read('auditEntries');
      const shown = rows.map(({ action, details, changes }) => {
        const words = wording.auditActions.describe(action, JSON.parse(details));
        return [words.text ?? words, words.changes ?? JSON.parse(changes)];
      });
      // A reassignment once read as a change of manager.
      const reworded = ACTIONS.map(([text, changes]) => [
        text,
        text.startsWith('Reassigned') ? { waitingFor: changes.approver } : changes,
      ]);
      assert.deepEqual(shown, [...reworded, ...SITES]);
      assert.equal(rows.filter(({ action }) => action === 'verbatim').length, 1);
    });

    it('become trail codes that read the same', async () => {
      const [, { notes }] = JSON.parse((await read('approvals'))[0].steps);
      assert.deepEqual(
        notes.map((note) => wording.trailNotes.describe(note.code, note)),
        NOTES,
      );
      assert.equal(new Set(notes.map(({ code }) => code)).size, NOTES.length);
      assert.deepEqual(
        notes.find(({ code }) => code === 'step_moved'),
        { at: 'then', code: 'step_moved', fromName: 'J. Roe Jr.', toName: null },
      );
    });
  });
}

it('a code that is unknown, or that two features have, throws', () => {
  assert.throws(() => wording.auditActions.requireCode('Signed in'), /No feature has "Signed in"/);
  assert.throws(() => joinWording('notes', [{ moved: 'A' }, { moved: 'B' }]), /Two features have "moved"/);
});
