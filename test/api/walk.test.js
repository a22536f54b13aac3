import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS } from '../../core/common/dates.js';
import { operations } from '../../core/operations.js';
import { createClient } from '../../sample/client.js';
import { describeOnEachDatabase } from '../support/suite.js';
import {
  createFullCompany,
  fingerprintTables,
  placesIn,
  readEveryTable,
  routeOf,
  send,
} from '../../sample/walk.js';

// Stated here, apart from the table, so that loosening an entry fails a test.
const WITHOUT_TOKEN = [
  'GET /health',
  'GET /server',
  'GET /calendars/:token/leave.ics',
  'POST /auth/forgot',
  'POST /setup',
  'POST /auth/sign-in',
  'POST /auth/activate',
  'POST /auth/revoke',
];
const ROUTES_NEEDING = {
  admin: [
    / \/(employees|approval-flows|audit)/,
    /^GET \/error-reports/,
    /^(?!GET)\w+ \/(settings|holidays|leave\/(types|entitlements)|claims\/templates|sites)/,
  ],
  finance: [/ \/claims\/(approved|exports)/],
  payroll: [/ \/(pay-batches|pay-deliveries|periods)/, /^POST \/pay-documents($|.*withdraw)/],
};

const permissionFor = (operation) =>
  Object.keys(ROUTES_NEEDING).find((permission) =>
    ROUTES_NEEDING[permission].some((pattern) => pattern.test(routeOf(operation))),
  ) ?? operation.access;

const nested = (depth) => (depth === 0 ? 1 : { a: nested(depth - 1) });
const NEVER_VALID = ['a\0b', 'a\ud800b', nested(40), [[[]]], 'x'.repeat(100_000)];
const SELDOM_VALID = [
  '',
  ' ',
  null,
  true,
  0,
  -1,
  0.001,
  1e308,
  2 ** 31,
  '1e308',
  '9'.repeat(40),
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-13',
  '2027-02-30T10:00:00Z',
  '+275760-09-13T00:00:00Z',
  'constructor',
  '__proto__',
  "'; drop table files; --",
  '%',
  [],
  {},
  [null],
  [{}],
];

const guarded = operations.filter(({ access }) => access !== 'anyone');
// Setup succeeds only on an empty server, and a signed link is made by another route.
const walkable = operations.filter(({ path, signedLink }) => path !== '/setup' && !signedLink);

describeOnEachDatabase('every route', (server) => {
  /** Collects what `check` reports for each operation, so that one run names every route at fault. */
  async function walk(chosen, check) {
    const home = await createFullCompany(server);
    const faults = [];
    for (const operation of chosen) {
      const example = { as: home.admin, ...home.examples[routeOf(operation)] };
      const expect = (isRight, answer, what) => {
        if (!isRight)
          faults.push(
            `${routeOf(operation)}, ${what}: ${answer.status} ${JSON.stringify(answer.body).slice(0, 160)}`,
          );
      };
      await check({ operation, example, home, expect });
    }
    assert.deepEqual(faults, []);
  }

  it('has an example that succeeds', () =>
    walk(walkable, async ({ operation, example, expect }) => {
      const answer = await send(example.as, operation, example);
      expect(answer.status < 300, answer, 'as given');
    }));

  it('is closed without a token, unless it is meant to be open', () =>
    walk(
      operations.filter((operation) => !WITHOUT_TOKEN.includes(routeOf(operation))),
      async ({ operation, example, expect }) => {
        for (const caller of [server.anonymous, createClient(server.url, 'made-up')]) {
          const answer = await send(caller, operation, example);
          expect(answer.status === (operation.signedLink ? 404 : 401), answer, 'no token');
        }
      },
    ));

  it('refuses a role that may not', async () => {
    let leaver;
    let finance;
    let payroll;
    await walk(guarded, async ({ operation, example, home, expect }) => {
      if (!leaver) {
        finance = await home.hire({ fullName: 'Finance', permissions: ['finance'] });
        payroll = await home.hire({ fullName: 'Payroll', permissions: ['payroll'] });
        leaver = await home.hire({ role: 'admin', permissions: ['finance', 'payroll'] });
        await home.admin.patch(`/employees/${leaver.id}`, { documentsOnly: true });
      }
      const barred = {
        signedIn: [],
        employee: [leaver],
        approver: [leaver, home.employee, finance, payroll],
        approverOrPayroll: [leaver, home.employee, finance],
        approverOrFinance: [leaver, home.employee, payroll],
        finance: [leaver, home.employee, home.manager, payroll],
        payroll: [leaver, home.employee, home.manager, finance],
        console: [leaver, home.employee, home.manager],
        admin: [leaver, home.employee, home.manager, finance, payroll],
      };
      for (const caller of barred[permissionFor(operation)]) {
        const answer = await send(caller, operation, example);
        expect(answer.status === 403, answer, caller.fullName);
      }
    });
  });

  for (const permission of ['finance', 'payroll']) {
    it(`lets ${permission} use its own routes, and open nobody’s other items`, async () => {
      let clerk;
      let closedIds;
      await walk(
        guarded.filter(({ path }) => !path.startsWith('/auth/')),
        async ({ operation, example, home, expect }) => {
          clerk ??= await home.hire({ permissions: [permission] });
          const isOpen = ({ itemType, status }) =>
            permission === 'finance' && itemType === 'claim' && status === 'approved';
          closedIds ??= (await readEveryTable(server.db)).approvals
            .filter((row) => !isOpen(row))
            .map(({ itemId }) => itemId);
          const answer = await send(clerk, operation, example);
          if (permissionFor(operation).toLowerCase().endsWith(permission)) {
            // A write's example may name the admin's uploads, which are nobody else's to use.
            expect(
              answer.status !== 403 && (operation.method !== 'GET' || answer.status === 200),
              answer,
              'its own',
            );
          } else {
            const text = Buffer.isBuffer(answer.body) ? String(answer.body) : JSON.stringify(answer.body);
            expect(answer.status >= 400 || !closedIds.some((id) => text.includes(id)), answer, 'another');
          }
        },
      );
    });
  }

  it('shows nobody’s items to a leaver, a demoted approver or an expired deputy', async (test) => {
    test.after(() => server.setTime(null));
    const { admin, manager, hire, examples } = await createFullCompany(server);
    const { today } = await admin.get('/time');
    const leaver = await hire({ fullName: 'Leaver', role: 'admin', endDate: today });
    const deputy = await hire({ fullName: 'Deputy', role: 'approver' });
    await manager.put('/deputy', { deputyId: deputy.id, startDate: today, endDate: today });
    const { approvals, fileUses } = await readEveryTable(server.db);

    async function routesShowingItems(caller) {
      const items = approvals.filter(
        (row) => row.companyId === admin.companyId && row.requesterId !== caller.id,
      );
      const itemIds = items.map(({ itemId }) => itemId);
      const paths = [
        ...items.map(({ id }) => `/approvals/${id}-0`),
        ...fileUses
          .filter(({ itemId }) => itemIds.includes(itemId))
          .map(({ fileId }) => `/files/${fileId}/link`),
      ];
      const found = [];
      for (const path of paths) if ((await caller.try.get(path)).status === 200) found.push(path);
      return { found, itemIds };
    }

    const callers = [leaver, manager, deputy];
    for (const caller of callers)
      assert.notDeepEqual((await routesShowingItems(caller)).found, [], caller.fullName);
    await server.setTime(Date.now() + 2 * DAY_MS);
    await admin.patch(`/employees/${manager.id}`, { role: 'employee' });

    for (const caller of callers) {
      const { found, itemIds } = await routesShowingItems(caller);
      for (const operation of guarded.filter(({ path }) => !path.startsWith('/auth/'))) {
        const example = examples[routeOf(operation)];
        const { status, body } = await send(caller, operation, example);
        const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify([body, example?.params]);
        const isOpen = status < 400 && itemIds.some((id) => text.includes(id));
        const isLetIn = caller === leaver && operation.access !== 'signedIn' && status !== 403;
        if (isOpen || isLetIn) found.push(routeOf(operation));
      }
      assert.deepEqual(found, [], caller.fullName);
    }
  });

  it('gives another company neither a record nor a glimpse of one', async () => {
    const { admin: outsider } = await server.createCompany();
    let homeIds;
    await walk(
      guarded.filter(({ path }) => !path.startsWith('/auth/')),
      async ({ operation, example, home, expect }) => {
        homeIds ??= Object.values(await readEveryTable(server.db))
          .flat()
          .filter(({ companyId, id }) => id && companyId === home.admin.companyId)
          .map(({ id }) => id);
        const namesIds = (part) => homeIds.some((id) => JSON.stringify(part ?? null).includes(id));
        const answer = await send(outsider, operation, example);
        if (namesIds(example.params)) expect(answer.status === 404, answer, 'by id');
        else if (namesIds(example.body) && !answer.body.results)
          expect([404, 422].includes(answer.status), answer, 'by body');
        else if (!namesIds(example.body) && !namesIds(example.query))
          expect(
            !namesIds(Buffer.isBuffer(answer.body) ? String(answer.body) : answer.body),
            answer,
            'by list',
          );
      },
    );
  });

  it('names the field of input that cannot be right, and changes nothing', async () => {
    let before;
    await walk(walkable, async ({ operation, example, expect }) => {
      before ??= await fingerprintTables(server.db);
      if (!example.body) return;
      const attempts = [...placesIn(example.body)].flatMap(({ field, replace }) =>
        NEVER_VALID.map((value) => [field, replace(value)]),
      );
      for (const [field, body] of [...attempts, ['surplus', { ...example.body, surplus: 1 }]]) {
        const answer = await send(example.as, operation, { ...example, body });
        const isNamed = Object.keys(answer.body.error?.fields ?? {}).some((named) => named.startsWith(field));
        expect(answer.status === 422 && isNamed, answer, field);
      }
    });
    assert.deepEqual(await fingerprintTables(server.db), before);
  });

  it('never answers 500 to odd values', () =>
    walk(walkable, async ({ operation, example, expect }) => {
      const texts = [...SELDOM_VALID.filter((value) => typeof value === 'string'), 'a\0b'];
      const replacing = (part, names, encode = String) =>
        names.flatMap((name) =>
          texts.map((value) => [
            `${name} = ${value}`,
            { [part]: { ...example[part], [name]: encode(value) } },
          ]),
        );
      const variants = [
        ...replacing('params', Object.keys(example.params ?? {}), encodeURIComponent),
        ...replacing('query', Object.keys(operation.query?.fields ?? {})),
        ...[...placesIn(example.body ?? {})].flatMap(({ field, replace }) =>
          [undefined, ...SELDOM_VALID].map((value) => [
            `${field} = ${JSON.stringify(value)}`,
            { body: replace(value) },
          ]),
        ),
        ...(example.file
          ? [0, 3, 30].map((length) => [`cut to ${length}`, { file: example.file.subarray(0, length) }])
          : []),
      ];
      for (const [what, variant] of variants) {
        const answer = await send(example.as, operation, { ...example, ...variant });
        expect(answer.status < 500, answer, what);
      }
    }));
});
