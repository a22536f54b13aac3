import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { approveLess, claimsCompany, item, readCsv, trySubmitting } from '../../sample/claims.js';
import { decideItem } from '../../sample/company.js';
import { describeOnEachDatabase } from '../support/suite.js';

const LIMIT = 50_000;
const TODAY = '2026-03-02';
const YEARS = ['2025', '2026'];

const cents = (money) => Number(money.replace('.', ''));
const money = (amount) => (amount / 100).toFixed(2);
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const pickFrom = (list, pick) => list[pick % list.length];

// The model: each claim is `{id, person, status, items: [{id, year, payable}]}`, with amounts in cents.
const usedBy = (claims, person, year) =>
  sum(
    claims
      .filter((claim) => claim.person === person && ['pending', 'approved'].includes(claim.status))
      .flatMap(({ items }) => items.filter((one) => one.year === year).map(({ payable }) => payable)),
  );

const onPending = (act) => async (world, deed) => {
  const claim = pickFrom(
    world.claims.filter(({ status }) => status === 'pending'),
    deed.pick,
  );
  if (claim) claim.status = await act(world, claim, deed);
};

// Any export is tried, whatever its state. The product must refuse what would pay twice.
const onExport =
  (act) =>
  async (world, { pick }) =>
    world.exports.length > 0 && act(world, pickFrom(world.exports, pick));

async function pay(world, made) {
  const { status } = await world.admin.try.post(`/claims/exports/${made.id}/payment`, { paidOn: TODAY });
  if (status !== 200) return;
  assert.ok(!world.payments.has(made.id), 'An export was paid twice.');
  const [items, owed] = [await readCsv(world.admin, made), await readCsv(world.admin, made, 'owed')];
  world.payments.set(made.id, { items, owed });
}

async function exportClaims(world, { includePaid }) {
  const { status, body } = await world.admin.try.post('/claims/exports', { includePaid });
  if (status === 201) world.exports.push(body);
}

const DEEDS = {
  async submit({ people, claims, template }, { pick, spends }) {
    const person = pickFrom(people, pick);
    const left = Object.fromEntries(YEARS.map((year) => [year, LIMIT - usedBy(claims, person, year)]));
    const items = spends.map(({ year, amount }) => {
      const payable = Math.min(amount, left[year]);
      left[year] -= payable;
      return { year, payable };
    });
    const sent = spends.map(({ year, amount }) => item(money(amount), { date: `${year}-03-01` }));
    const { body } = await trySubmitting(person, template, sent);
    if (items.every(({ payable }) => payable === 0)) return assert.equal(body.error.code, 'limit_reached');
    const withIds = items.map((one, index) => ({ ...one, id: body.items[index].id }));
    return claims.push({ id: body.id, person, status: 'pending', items: withIds });
  },
  approve: onPending(async ({ manager }, { id }) => (await decideItem(manager, id)).status),
  reject: onPending(async ({ manager }, { id }) => (await decideItem(manager, id, 'rejected', 'No')).status),
  withdraw: onPending(async (_, { id, person }) => (await person.post(`/claims/${id}/withdraw`)).status),
  cut: onPending(async ({ manager }, claim, { spends: [{ amount }] }) => {
    const [first] = claim.items;
    const { status } = await approveLess(manager, claim, [money(amount)]);
    assert.equal(status, amount > first.payable ? 422 : 200);
    if (status !== 200) return 'pending';
    first.payable = amount;
    return 'approved';
  }),
  exportClaims,
  pay: onExport(pay),
  voidExport: onExport(({ admin }, { id }) => admin.try.post(`/claims/exports/${id}/void`)),
  undo: onExport(async (world, { id }) => {
    const { status } = await world.admin.try.delete(`/claims/exports/${id}/payment`);
    if (status === 200) world.payments.delete(id);
  }),
};

const spend = fc.record({ year: fc.constantFrom(...YEARS), amount: fc.integer({ min: 1, max: 30_000 }) });

const deed = fc.record({
  name: fc.constantFrom(
    ...Object.keys(DEEDS),
    'submit',
    'submit',
    'submit',
    'approve',
    'cut',
    'exportClaims',
  ),
  pick: fc.nat(11),
  includePaid: fc.constantFrom(false, false, true),
  spends: fc.array(spend, { minLength: 1, maxLength: 3 }),
});

function assertPaidOnce({ claims, people, payments: byExport }) {
  const payments = [...byExport.values()];
  const rows = payments.flatMap(({ items }) => items);
  const paidWhere = (list, isWanted) => sum(list.filter(isWanted).map(({ Amount }) => cents(Amount)));
  for (const { id, status, items } of claims) {
    const approved = status === 'approved' ? sum(items.map(({ payable }) => payable)) : 0;
    assert.equal(
      paidWhere(rows, (row) => row['Claim ID'] === id),
      approved,
    );
  }
  for (const { email } of people) {
    const isTheirs = (row) => row.Email === email;
    assert.equal(
      paidWhere(
        payments.flatMap(({ owed }) => owed),
        isTheirs,
      ),
      paidWhere(rows, isTheirs),
    );
    for (const year of YEARS)
      assert.ok(paidWhere(rows, (row) => isTheirs(row) && row.Date.startsWith(year)) <= LIMIT);
  }
  return rows.length;
}

describeOnEachDatabase(
  'claims under random cuts, withdrawals, exports, voids and payments',
  (server, database) => {
    it('pays each approved cent exactly once, and nobody above their limit', async () => {
      await server.setTime(`${TODAY}T04:00:00Z`);
      let paidItems = 0;
      const property = fc.asyncProperty(fc.array(deed, { minLength: 40, maxLength: 60 }), async (deeds) => {
        const team = await claimsCompany(server, { template: { yearlyLimit: money(LIMIT) } });
        const people = [team.employee, await team.hire({ approverId: team.manager.id })];
        const world = { ...team, people, claims: [], exports: [], payments: new Map() };
        for (const next of deeds) await DEEDS[next.name](world, next);
        await exportClaims(world, { includePaid: false });
        for (const made of world.exports) await pay(world, made);
        paidItems += assertPaidOnce(world);
      });
      await fc.assert(property, { seed: 20270106, numRuns: database === 'sqlite' ? 10 : 4 });
      assert.ok(paidItems > 20, `Only ${paidItems} items were paid.`);
    });
  },
);
