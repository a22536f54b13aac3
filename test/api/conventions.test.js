import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { describeOnEachDatabase } from '../support/suite.js';

const person = (number) => ({
  fullName: `Person ${number}`,
  email: `p${number}@example.com`,
  role: 'employee',
});

describeOnEachDatabase('API conventions', (server) => {
  const sendRaw = async (caller, body, type = 'application/json') => {
    const headers = { authorization: `Bearer ${caller.token}`, 'content-type': type };
    const response = await fetch(`${server.url}/employees`, { method: 'POST', headers, body });
    return { status: response.status, body: await response.json() };
  };

  it('does a request with an idempotency key once, also in parallel', async () => {
    const { admin } = await server.createCompany();
    const key = { 'idempotency-key': 'first hire' };
    const answers = await Promise.all([1, 2, 3, 4].map(() => admin.try.post('/employees', person(1), key)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [201, 201, 201, 201],
    );
    assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1);
    assert.equal((await admin.get('/employees')).items.length, 2);
    await assertRefused(admin.try.post('/employees', person(2), key), 409);
    await assertRefused(admin.try.post('/employees', person(2), { 'idempotency-key': 'k'.repeat(201) }), 422);
  });

  it('keeps neither the key nor an audit row of a refused request', async () => {
    const { admin } = await server.createCompany();
    const auditRows = async () =>
      (
        await server.db
          .selectFrom('auditEntries')
          .select('id')
          .where('companyId', '=', admin.companyId)
          .execute()
      ).length;
    const key = { 'idempotency-key': 'retry' };
    const before = await auditRows();
    await assertRefused(admin.try.post('/employees', { ...person(1), email: admin.email }, key), 422, {
      field: 'email',
    });
    assert.equal(await auditRows(), before);
    await admin.post('/employees', person(1), key);
    assert.equal(await auditRows(), before + 1);
  });

  it('refuses, in every list, a cursor that the list did not give', async () => {
    const { admin } = await server.createCompany();
    await admin.post('/employees', person(1));
    const { nextCursor } = await admin.get('/employees?limit=1');
    const lists = server.application.operations.filter(({ query }) => query?.fields.cursor);
    assert.ok(lists.length > 20);
    const ofReports = 'from=2027-01-01&to=2027-01-31&asOf=2027-01-31&row=none';
    const required = `${ofReports}&year=2027&kind=payslip&period=2027-01&leaveTypeId=${admin.id}`;
    for (const { path } of lists) {
      for (const cursor of ['nonsense', path === '/employees' ? nextCursor.slice(1) : nextCursor]) {
        const address = `${path.replace(/:\w+/g, admin.id)}?${required}&cursor=${encodeURIComponent(cursor)}`;
        await assertRefused(admin.try.get(address), 422, { field: 'cursor' });
      }
    }
  });

  it('pages a list, newest first', async () => {
    const { admin } = await server.createCompany();
    const ids = [admin.id];
    for (const number of [1, 2, 3]) ids.unshift((await admin.post('/employees', person(number))).id);
    const first = await admin.get('/employees?limit=2');
    const second = await admin.get(`/employees?limit=2&cursor=${encodeURIComponent(first.nextCursor)}`);
    assert.deepEqual(
      [...first.items, ...second.items].map(({ id }) => id),
      ids,
    );
    assert.equal(second.nextCursor, null);
    for (const limit of ['0', '201', '1 2', 'x', '1&limit=2']) {
      await assertRefused(admin.try.get(`/employees?limit=${limit}`), 422, { field: 'limit' });
    }
  });

  it('refuses a body that is not a JSON object, or is over 1 MB', async () => {
    const { admin } = await server.createCompany();
    for (const body of [
      '{',
      'null',
      '[]',
      '"text"',
      '',
      '{"__proto__":{"role":"admin"}}',
      `${'['.repeat(200_000)}${']'.repeat(200_000)}`,
    ]) {
      await assertRefused(sendRaw(admin, body), 422);
    }
    await assertRefused(sendRaw(admin, 'a=b', 'application/x-www-form-urlencoded'), 422);
    await assertRefused(admin.try.post('/employees', { ...person(1), constructor: 1 }), 422, {
      field: 'constructor',
    });
    assert.match(
      (await assertRefused(sendRaw(admin, JSON.stringify({ fullName: 'x'.repeat(1_100_000) })), 413)).message,
      /1 MB/,
    );
  });

  it('does not write when dryRun is misspelt or empty', async () => {
    const { admin } = await server.createCompany();
    const sheet = 'Full name,Email\nEli Novak,eli@example.com\n';
    for (const query of ['dryRun', 'dryrun=true', 'dryRun=1']) {
      await assertRefused(admin.try.upload(sheet, 'staff.csv', `/employees/import?${query}`), 422);
    }
    await assertRefused(admin.try.post('/employees?dryRun=true', person(1)), 422, { field: 'dryRun' });
    assert.equal((await admin.get('/employees')).items.length, 1);
  });

  it('refuses one of two parallel requests that share a key and name different people', async () => {
    const { admin, hireTeam } = await server.createCompany();
    const people = Object.values(await hireTeam());
    const type = await admin.post('/leave/types', {
      name: 'Annual',
      allowHalfDay: true,
      requiresAttachment: false,
    });
    const adjustment = { leaveTypeId: type.id, year: 2040, days: 1, reason: 'Worked a holiday' };
    for (const key of ['a', 'b', 'c', 'd']) {
      const adjust = ({ id }) =>
        admin.try.post('/leave/adjustments', { ...adjustment, employeeId: id }, { 'idempotency-key': key });
      assert.deepEqual(
        (await Promise.all(people.map(adjust))).map(({ status }) => status).sort(),
        [201, 409],
      );
    }
  });

  it('describes every operation in /openapi.json', async () => {
    const { paths } = await server.anonymous.get('/openapi.json');
    assert.equal(Object.values(paths).flatMap(Object.keys).length, server.application.operations.length);
    const { schema } = paths['/auth/sign-in'].post.requestBody.content['application/json'];
    assert.deepEqual(schema.required.toSorted(), ['companyCode', 'password']);
  });

  it('answers the settings, and today, in the company’s zone', async () => {
    await server.setTime('2027-03-01T17:00:00Z');
    const { admin } = await server.createCompany({ timezone: 'Asia/Singapore' });
    assert.deepEqual(await admin.get('/time'), {
      now: '2027-03-01T17:00:00.000Z',
      today: '2027-03-02',
      utcOffsetMinutes: 480,
    });
    await assertRefused(admin.try.patch('/settings', { timezone: 'Mars/Olympus' }), 422, {
      field: 'timezone',
    });
    await admin.patch('/settings', { timezone: 'America/St_Johns', workdays: [7, 1] });
    const { today, utcOffsetMinutes, workdays } = await admin.get('/settings');
    assert.deepEqual(
      { today, utcOffsetMinutes, workdays },
      { today: '2027-03-01', utcOffsetMinutes: -210, workdays: [7, 1] },
    );
  });

  it('serves the web app for any screen’s address, under a content security policy', async () => {
    const { status, headers, body } = await server.anonymous.try.get('/app/leave/apply');
    assert.deepEqual([status, headers.get('cache-control')], [200, 'no-cache']);
    assert.match(body.toString(), /<div id="root"/);
    assert.match(headers.get('content-security-policy'), /default-src 'self';script-src 'self'/);
    assert.equal((await fetch(server.url)).url, `${server.url}/app/`);
    await assertRefused(server.anonymous.try.get('/app/..%2Fpackage.json'), 404);
  });

  it('limits sign-ins from one address, whatever it claims to forward', async () => {
    await server.restart();
    const attempt = (index) =>
      server.anonymous.try.post('/auth/sign-in', {}, { 'x-forwarded-for': `proxied-${index}` });
    for (let index = 0; index < 600; index += 1) await assertRefused(attempt(index), 422);
    assert.match((await assertRefused(attempt(600), 429)).message, /600 a minute/);
  });
});
