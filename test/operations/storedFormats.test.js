import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { restoreBackup } from '../../server/backup/restore.js';
import { createClient } from '../../sample/client.js';
import { createStorage, DATABASES, storageFor } from '../../sample/storage.js';
import {
  digestOfLinked,
  digestOfStored,
  FIXTURES,
  partsIn,
  serveAt,
  unpackFolder,
} from '../../scripts/support/storedFormats.js';

const isObject = (value) => value !== null && typeof value === 'object';

/** An answer without the keys that later releases have added. Lists keep their length. */
function asRecorded(answer, recorded) {
  if (!isObject(answer) || !isObject(recorded)) return answer;
  if (Array.isArray(answer)) return answer.map((item, index) => asRecorded(item, recorded[index]));
  return Object.fromEntries(
    Object.keys(recorded).map((key) => [key, asRecorded(answer[key], recorded[key])]),
  );
}

// The requests that this route listed are in other recorded answers too.
const REMOVED = /^\/leave\/team/;

const BEFORE_CORRECTIONS = ['format-1', 'format-2'];

// The parts of their recorded answers that later rules correct.
const CORRECTED = [
  // A final balance is earned up to the last day. The waiting leave is next year's, which now counts on its carried days.
  { path: /leaver-review|^\/approvals\//, keys: ['balances'] },
  // Years end by themselves, and a type's history is kept by date.
  { path: /^\/leave\/(year-end|types)/, keys: ['isDone', 'problem', 'termsSince', 'earlierTerms'] },
  // No team is too large for an approver to be told who else is away.
  { path: /^\/approvals\//, keys: ['withoutPeers'] },
  // A reassignment read as a change of manager.
  { path: /^\/audit-log/, keys: ['approver'] },
  // Someone who never activated their account needs paper.
  { path: /^\/pay-deliveries/, keys: ['needsPaper', 'paper'] },
  // Home's decisions include what an admin did directly, and a waiting claim's flag is worked out afresh.
  { path: /^\/(home|approvals|open-approvals)/, keys: ['recentDecisions', 'flagged'] },
];

function withoutCorrected(path, body) {
  const keys = CORRECTED.flatMap((corrected) => (corrected.path.test(path) ? corrected.keys : []));
  return JSON.parse(JSON.stringify(body), (key, value) => (keys.includes(key) ? undefined : value));
}

// An upgrade gives each document of a batch an audit entry, under the document's own id.
const withoutAdded = (path, answer) =>
  path.startsWith('/audit-log')
    ? { ...answer, items: answer.items.filter(({ id, recordId }) => id !== recordId) }
    : answer;

async function columnsOf({ application }) {
  const tables = await application.reading().db.introspection.getTables();
  return tables
    .flatMap((table) => table.columns.map(({ name, dataType }) => `${table.name}.${name} ${dataType}`))
    .sort();
}

/** The tests run in the order of the recording, since the later ones write. */
function describeOpening(title, { format, moment, people, answers, downloads, files }, database, load) {
  describe(title, () => {
    let storage;
    let running;
    const as = (role) => createClient(running.url, people[role].token);

    before(async () => {
      storage = await createStorage(database);
      await load(storage);
      running = await serveAt(moment, storage);
    });
    after(async () => {
      await running?.stop();
      await storage.remove();
    });

    it('ends with the columns of a new installation', async (test) => {
      const fresh = await serveAt(moment, await storageFor(test, database));
      assert.deepEqual(await columnsOf(running), await columnsOf(fresh).finally(fresh.stop));
    });

    it('answers every recorded value to the people who were signed in', async () => {
      for (const { role, path, body: recorded } of answers.filter((answer) => !REMOVED.test(answer.path))) {
        const today = await as(role).get(path);
        const [answer, body] = BEFORE_CORRECTIONS.includes(format)
          ? [withoutAdded(path, today), withoutCorrected(path, recorded)]
          : [today, recorded];
        assert.deepEqual({ role, path, body: asRecorded(answer, body) }, { role, path, body });
      }
    });

    it('has the bytes of every file', async () => {
      for (const [id, sha256] of Object.entries(files))
        assert.equal(await digestOfStored(running, id), sha256, id);
      for (const { role, path, sha256 } of downloads)
        assert.equal(await digestOfLinked(as(role), path), sha256, path);
    });

    it('takes the stored passwords', async () => {
      for (const { account } of Object.values(people)) {
        const { employee } = await createClient(running.url).post('/auth/sign-in', account);
        assert.equal(employee.email, account.email);
      }
    });

    it('lets each kind of waiting item be decided', async () => {
      const manager = as('manager');
      const waiting = async () => (await manager.get('/approvals?limit=200')).items;
      const steps = new Map((await waiting()).map(({ itemType, id }) => [itemType, id]));
      assert.ok(steps.size >= 4, `Only these wait: ${[...steps.keys()]}`);
      for (const id of steps.values()) {
        await manager.post(`/approvals/${id}/decision`, { decision: 'approved' });
        assert.ok((await waiting()).every((step) => step.id !== id));
      }
    });
  });
}

for (const format of readdirSync(FIXTURES).filter((name) => name.startsWith('format-'))) {
  const parts = partsIn(join(FIXTURES, format));
  const record = { format, ...JSON.parse(gunzipSync(readFileSync(parts.record))) };
  describeOpening(`a data folder of ${format}`, record, 'sqlite', ({ data }) =>
    unpackFolder(parts.folder, data),
  );
  for (const database of DATABASES) {
    describeOpening(`a backup of ${format} (${database})`, record, database, (storage) =>
      restoreBackup(parts.backup, storage),
    );
  }
}
