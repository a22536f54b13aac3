import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { addDays } from '../../core/common/dates.js';
import { openApplication } from '../../server/services.js';
import { clockEvent } from '../../sample/attendance.js';
import { createCompanyWithCli, serveWithCli } from '../../sample/cli.js';
import { readAll } from '../../sample/client.js';
import { activate } from '../../sample/company.js';
import { eventually } from '../../sample/eventually.js';
import { createStorage } from '../../sample/storage.js';

const WORKERS = 6;
const DAYS_A_YEAR = 366;
const FIRST_LEAVE_DATE = '2040-01-01';

/** Sends a write until it is answered, under one idempotency key, as the app does after a lost reply. */
async function insist(send) {
  const headers = { 'idempotency-key': randomUUID() };
  for (;;) {
    try {
      return await send(headers);
    } catch (error) {
      if (error instanceof assert.AssertionError) throw error;
      await setTimeout(20);
    }
  }
}

/** One round of every kind of write. `noted` keeps what the server acknowledged. */
async function workOneRound({ person, noted }, { admin, leaveTypeId, templateId }) {
  const post = (caller, path, body) => insist((headers) => caller.post(path, body, headers));
  const round = noted.files.length;
  const bytes = Buffer.from(`%PDF-1.4 receipt ${randomUUID()} %%EOF`.repeat(200));
  const { fileId } = await insist((headers) => person.upload(bytes, 'receipt.pdf', '/files', headers));
  noted.files.push({ fileId, bytes });

  const item = { date: '2020-01-06', amount: '0.10', description: 'Fare', receiptFileId: fileId };
  const claim = await post(person, '/claims', { templateId, values: {}, items: [item] });
  noted.claims.push((await post(person, `/claims/${claim.id}/submit`)).id);

  const date = addDays(FIRST_LEAVE_DATE, round);
  const leave = await post(person, '/leave/requests', { leaveTypeId, startDate: date, endDate: date });
  const decision = round % 3 === 0 ? 'rejected' : 'approved';
  const step = (await insist(() => readAll(admin, '/approvals?itemType=leave'))).find(
    ({ itemId }) => itemId === leave.id,
  );
  await post(admin, `/approvals/${step.id}/decision`, { decision, remark: 'Seen' });
  noted.leave.push({ id: leave.id, status: decision, date });

  const punch = clockEvent(round % 2 ? 'out' : 'in');
  noted.punches.push((await post(person, '/clock-events', punch)).id);
}

async function verifyWorker({ person, noted }, waitingIds) {
  const oldestFirst = async (path) => (await readAll(person, path)).reverse();
  const leave = await oldestFirst('/leave/requests');
  assert.deepEqual(
    leave.map(({ id, status, startDate }) => ({ id, status, date: startDate })),
    noted.leave,
  );
  const [{ taken, pending }] = (await person.get('/leave/balances?year=2040')).items;
  const approved = noted.leave.filter(({ status, date }) => status === 'approved' && date.startsWith('2040'));
  assert.deepEqual({ taken, pending }, { taken: approved.length, pending: 0 });

  const claims = await oldestFirst('/claims');
  assert.deepEqual(
    claims.map(({ id, status, total }) => [id, status, total, waitingIds.has(id)]),
    noted.claims.map((id) => [id, 'pending', '0.10', true]),
  );
  assert.deepEqual(
    (await oldestFirst('/clock-events')).map(({ id }) => id),
    noted.punches,
  );
  for (const { fileId, bytes } of noted.files) {
    assert.deepEqual(await person.get((await person.get(`/files/${fileId}/link`)).url), bytes);
  }
}

async function verifyStorage(storage, rounds) {
  const application = await openApplication(storage);
  const { db, connection } = application.reading();
  try {
    assert.equal((await db.selectFrom('files').select('id').execute()).length, rounds);
    if (storage.databaseUrl) return;
    assert.deepEqual((await connection.query('pragma integrity_check')).rows, [{ integrity_check: 'ok' }]);
    assert.deepEqual((await connection.query('pragma foreign_key_check')).rows, []);
  } finally {
    await application.close();
  }
}

async function setUp(storage, url) {
  const admin = await createCompanyWithCli(storage, url);
  // A zone in which it is now about noon, so that no shift runs over midnight.
  const offset = 12 - new Date().getUTCHours();
  await admin.patch('/settings', {
    workdays: [1, 2, 3, 4, 5, 6, 7],
    timezone: `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`,
  });
  const leaveType = await admin.post('/leave/types', {
    name: 'Annual',
    allowHalfDay: false,
    requiresAttachment: false,
    defaultDays: DAYS_A_YEAR,
  });
  const template = await admin.post('/claims/templates', {
    name: 'Travel',
    fields: [],
    receiptRequired: true,
  });
  const workers = [];
  for (let number = 0; number < WORKERS; number += 1) {
    const { email, inviteCode } = await admin.post('/employees', {
      fullName: `Worker ${number}`,
      email: `w${number}@example.com`,
      role: 'employee',
      approverId: admin.id,
    });
    workers.push({
      person: await activate(url, 'acme', email, inviteCode),
      noted: { files: [], claims: [], leave: [], punches: [] },
    });
  }
  return { admin, leaveTypeId: leaveType.id, templateId: template.id, workers };
}

/** Kills the server under mixed writes, then checks that it holds exactly what it acknowledged. Answers how many writes that was. */
export async function runCrashDrill({ kills, database, postgresUrl }) {
  const storage = await createStorage(database, postgresUrl);
  let server = await serveWithCli(storage);
  try {
    const company = await setUp(storage, server.url);
    const roundsBegun = () => company.workers.reduce((sum, { noted }) => sum + noted.files.length, 0);
    let isRunning = true;
    const working = Promise.allSettled(
      company.workers.map(async (worker) => {
        while (isRunning) await workOneRound(worker, company);
      }),
    );
    for (let kill = 0; kill < kills; kill += 1) {
      // Each kill falls at another moment, on a server that is warm and busy however slow the machine.
      const before = roundsBegun();
      await eventually(() => assert.ok(roundsBegun() > before + WORKERS));
      await setTimeout((kill * 37) % 100);
      await server.stop('SIGKILL');
      server = await serveWithCli(storage, '--port', new URL(server.url).port);
    }
    isRunning = false;
    assert.deepEqual(
      (await working).filter(({ status }) => status === 'rejected'),
      [],
    );

    const rounds = roundsBegun();
    const waitingIds = new Set((await readAll(company.admin, '/approvals')).map(({ itemId }) => itemId));
    assert.equal(waitingIds.size, rounds);
    for (const worker of company.workers) await verifyWorker(worker, waitingIds);
    await verifyStorage(storage, rounds);
    return rounds * 6;
  } finally {
    await server.stop();
    await storage.remove();
  }
}
