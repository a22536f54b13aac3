// What an import would do, as rows.js describes for each row, with the checks that need all of them.
import { Refusal } from '../common/errors.js';
import { effectiveFromOf } from '../company/calendarChanges.js';
import { ALWAYS } from '../company/rules/terms.js';
import { listSites } from '../company/sites.js';
import { withTermsAt } from '../people/calendars.js';
import { END_DATE_PROPOSED } from '../people/events.js';
import {
  changesParticulars,
  findEmployeeProblems,
  isWorking,
  LAST_ADMIN,
  OWN_PARTICULARS,
  staysAdmin,
  withAccessOn,
} from '../people/rules.js';
import { groupFinder, listGroups } from './groups.js';
import { climb } from './hierarchy.js';
import { planLeave } from './leave.js';
import { nameManagers } from './managers.js';
import { mapWithPauses } from './pauses.js';
import { isRosterCurrent, readRoster } from './roster.js';
import { planRow, refuse } from './rows.js';
import { valuesOf } from './values.js';

const setsEndDate = ({ base, after }) => after.endDate !== base.endDate;

/** An end date that has passed on the person's own clock makes them a leaver, who is given no new role. */
async function markLeavers(ctx, rows) {
  const ending = rows.filter(setsEndDate);
  const present = await withTermsAt(
    ctx,
    ending.map(({ after }) => after),
  );
  ending.forEach(({ base, after }, index) => {
    Object.assign(after, withAccessOn(after, present[index].termsDate));
    if (!isWorking(after)) Object.assign(after, { role: base.role });
  });
}

const readFacts = async (ctx, query) => ({
  today: ctx.today,
  effectiveFrom: await effectiveFromOf(ctx, query, ctx.today),
  sites: await listSites(ctx),
  groups: await listGroups(ctx),
});

/**
 * All of the plan that follows from the roster and the company's `facts`, and so can be made without a lock. A new hire
 * has no leave yet, so theirs is in it.
 */
export async function draftImport(ctx, entries, query) {
  const [roster, facts] = [await readRoster(ctx), await readFacts(ctx, query)];
  const { today, effectiveFrom, sites } = facts;
  const termsDate = effectiveFrom === ALWAYS ? today : effectiveFrom;
  const groups = groupFinder(ctx, facts.groups, query);
  // By id, email and number, the first row that is each person.
  const claims = { byId: new Map(), byEmail: new Map(), byNumber: new Map() };
  const known = { roster, claims, groups, effectiveFrom, termsDate, overwrite: query.overwrite };
  const rows = await mapWithPauses(ctx, entries, (entry) => planRow(ctx, entry, known));
  await markLeavers(ctx, rows);
  const promotions = await nameManagers(ctx, rows, known);

  const afterOf = (id) => claims.byId.get(id)?.after ?? roster.byId.get(id);
  const { inLoops, topDown } = climb(claims.byId.keys(), (id) => afterOf(id)?.approverId);
  await ctx.pause();
  const admins = [...roster.byId.values()].filter(staysAdmin);
  const keepsAnAdmin = topDown.concat(admins.map(({ id }) => id)).some((id) => staysAdmin(afterOf(id)));
  await mapWithPauses(ctx, rows, (row) => {
    const { base, after } = row;
    Object.assign(row, { values: valuesOf(after, row.newContact ?? row.contact, termsDate) });
    // Where the email could not be read, its absence is no second fault.
    if (row.note || (row.errors.length > 0 && !after.email && !after.employeeNumber)) return;
    const approver = afterOf(after.approverId) ?? after;
    const closesLoop = inLoops.has(after.id);
    refuse(
      row,
      findEmployeeProblems(base, after, { today, sites, callerId: ctx.caller.id, approver, closesLoop }),
    );
    if (!keepsAnAdmin && staysAdmin(base)) refuse(row, { role: LAST_ADMIN });
  });
  const own = claims.byId.get(ctx.caller.id);
  if (own && (own.newContact || changesParticulars(own.before, own.after)) && admins.length > 1)
    own.errors.push(OWN_PARTICULARS);
  await planLeave(
    ctx,
    rows.filter(({ before }) => !before),
    query,
  );

  return {
    rows,
    promotions,
    rowsTopDown: topDown.map((id) => claims.byId.get(id)).filter(Boolean),
    nameOf: (id) => afterOf(id)?.fullName ?? null,
    groups,
    roster,
    facts,
  };
}

export const isDraftCurrent = async (ctx, { facts, roster }, query) =>
  JSON.stringify(facts) === JSON.stringify(await readFacts(ctx, query)) && isRosterCurrent(ctx, roster);

/** Makes a draft the whole plan, with what the leave and hours of the people who are already known allow. */
export async function completeDraft(ctx, { rows }, query) {
  const known = rows.filter(({ before }) => before);
  await planLeave(ctx, known, query);
  for (const row of known.filter(setsEndDate)) {
    await ctx.emit(END_DATE_PROPOSED, { employee: row.before, endDate: row.after.endDate }).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      refuse(row, error.details?.fields ?? { endDate: error.message });
    });
    await ctx.pause();
  }
}
