import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { operations } from '../../core/operations.js';
import { createBackup } from '../../server/backup/create.js';
import { createClient } from '../../sample/client.js';
import { mailOptions, startMailServer } from '../../sample/mailServer.js';
import { createStorage } from '../../sample/storage.js';
import { digestOfLinked, digestOfStored, packFolder, partsIn, serveAt } from '../support/storedFormats.js';
import { routeOf } from '../../sample/walk.js';
import { fillEveryTable } from './fill.js';

const ROLES = ['admin', 'manager', 'employee'];
// These tell of the program, are packed afresh each time, or repeat other answers in no fixed order.
const LEFT_OUT = /^\/(health|holidays\/|leave\/planner)|\/(receipts|data)\b/;

const isLink = (path) => path.endsWith('/link');
const reads = operations.filter(
  ({ method, path, signedLink }) => method === 'GET' && !signedLink && !LEFT_OUT.test(path),
);
// Some reads add to the audit log, and opening a link marks a pay document as read.
const turnOf = ({ path }) => (path === '/audit-log' ? 0 : 1 + Number(isLink(path)));

/** Every address of a route: with and without its example's filter, for each record of the list above it. */
function addressesOf(operation, { params = {}, query = {} } = {}, listed = []) {
  const paging = operation.query?.fields.limit && { limit: 200 };
  const searches = [query, {}].map((filter) => new URLSearchParams({ ...filter, ...paging }));
  const addresses = [params, ...listed.map(({ id }) => ({ ...params, id }))].map((values) =>
    operation.path.replace(/:(\w+)/g, (_, name) => values[name]),
  );
  return new Set(
    addresses.flatMap((address) =>
      searches.map((search) => (search.size > 0 ? `${address}?${search}` : address)),
    ),
  );
}

async function readEverything(running, company) {
  const answers = [];
  const downloads = [];
  const lists = { '/files': company.fileIds.map((id) => ({ id })) };
  for (const operation of reads.toSorted((a, b) => turnOf(a) - turnOf(b))) {
    const listed = operation.path.includes('/:id') ? lists[operation.path.split('/:id')[0]] : [];
    for (const path of addressesOf(operation, company.examples[routeOf(operation)], listed)) {
      for (const role of ROLES) {
        const client = createClient(running.url, company[role].token);
        const { status, body } = await client.try.get(path);
        if (status !== 200 || Buffer.isBuffer(body)) continue;
        if (isLink(path)) downloads.push({ role, path, sha256: await digestOfLinked(client, path) });
        else answers.push({ role, path, body });
        if (body.items) lists[operation.path] = [...(lists[operation.path] ?? []), ...body.items];
      }
    }
  }
  const files = {};
  for (const id of company.fileIds) files[id] = await digestOfStored(running, id);
  return { answers, downloads, files };
}

/** Keeps a data folder and its backup, then what the API answers from that folder with the clock stopped. */
export async function recordServer(fixture) {
  const parts = partsIn(fixture);
  const moment = new Date().toISOString();
  const storage = await createStorage();
  // Only mail that was not delivered stays in the outbox.
  const mailServer = Object.assign(await startMailServer(), { behaviour: { refuseRecipient: 550 } });
  async function whileServing(work, options) {
    const running = await serveAt(moment, storage, options);
    return work(running).finally(running.stop);
  }

  try {
    const company = await whileServing(fillEveryTable, mailOptions(mailServer.smtp));
    packFolder(storage.data, parts.folder);
    await createBackup(parts.backup, storage);
    const people = Object.fromEntries(
      ROLES.map((role) => {
        const { companyCode, email, password, token } = company[role];
        return [role, { account: { companyCode, email, password }, token }];
      }),
    );
    const read = await whileServing((running) => readEverything(running, company));
    await writeFile(parts.record, gzipSync(JSON.stringify({ moment, people, ...read })));
  } finally {
    await Promise.all([storage.remove(), mailServer.stop()]);
  }
}
