import { yearOf } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { localDate } from '../runtime/zone.js';
import { namedPerson } from './balances.js';
import { saveEntitlements } from './entitlements.js';
import { listLeaveTypes, listStaff, readLedgers, staffPages } from './ledger.js';
import { takesDays } from './rules/days.js';
import { describeOverdraft } from './rules/wording.js';
import { planYearEnd } from './rules/yearEnd.js';

async function typesToClose(ctx, year) {
  if (year > yearOf(ctx.today)) throw invalid({ year: `${year} has not begun, so it cannot be closed.` });
  return (await listLeaveTypes(ctx)).filter(takesDays);
}

const yearAdded = ({ company }, { createdAt }) => yearOf(localDate(company.timezone, Date.parse(createdAt)));

const planPage = async (ctx, staff, types, year) =>
  (await readLedgers(ctx, staff, year)).map(({ employee, ledger }) => ({
    employee,
    plans: types.map((type) => planYearEnd(ledger, type, year, yearAdded(ctx, employee))).filter(Boolean),
  }));

export async function previewYearEnd(ctx, { year, ...page }) {
  const types = await typesToClose(ctx, year);
  const { items, nextCursor } = await listStaff(ctx, page);
  const rows = (await planPage(ctx, items, types, year)).map(({ employee, plans }) => ({
    ...namedPerson(employee),
    types: plans.map(({ figures, overdrawn }) => ({
      ...figures,
      problem: overdrawn ? describeOverdraft(employee.fullName, overdrawn) : null,
    })),
  }));
  return { items: rows, nextCursor };
}

/** Answers how many people's year it `closed`, and how many it `heldBack` for having spent more than a lowered cap. */
export async function runYearEnd(ctx, { year }) {
  const types = await typesToClose(ctx, year);
  const outcome = { year, closed: 0, heldBack: 0 };
  for await (const staff of staffPages(ctx)) {
    const rows = [];
    for (const { employee, plans } of await planPage(ctx, staff, types, year)) {
      const changed = plans.filter(({ entitlement }) => entitlement);
      rows.push(...changed.map(({ entitlement }) => ({ ...entitlement, employeeId: employee.id })));
      if (changed.length > 0) outcome.closed += 1;
      if (plans.some(({ overdrawn }) => overdrawn)) outcome.heldBack += 1;
    }
    await saveEntitlements(ctx, rows);
  }
  if (outcome.closed === 0) ctx.unchanged();
  else ctx.audit({ details: { year, people: outcome.closed } });
  return outcome;
}
