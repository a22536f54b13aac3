// What an import would do. A plan row is an entry with `before` (null for a new hire), `after` and its `errors`.
import { listSites } from '../company/sites.js';
import { blankEmployee } from '../people/records.js';
import {
  changesParticulars,
  findEmployeeProblems,
  isWorking,
  LAST_ADMIN,
  numberKey,
  OWN_PARTICULARS,
  staysAdmin,
} from '../people/rules.js';
import { quote } from './cells.js';
import { withTitles } from './entries.js';
import { climb } from './hierarchy.js';
import { planLeave } from './leave.js';
import { mapWithPauses } from './pauses.js';
import { describeLookalike, identify, isRosterCurrent, readRoster } from './roster.js';

const refuse = (row, problems) => row.errors.push(...withTitles(problems));

// A spreadsheet takes 0412345678 and +6581234567 for numbers, and saves them without their first character.
const isCutShort = (phone, stored) => /^\+?\d+$/.test(stored) && stored.replace(/^\+?0*/, '') === phone;

/** Fields that differ only in how they are written are left as they are. */
function changesTo(person, { employeeNumber, phone, siteIds, ...fields }, hasHalfName) {
  const hasSameSites =
    siteIds?.length === person.siteIds.length && siteIds.every((id) => person.siteIds.includes(id));
  return {
    ...fields,
    ...(employeeNumber && !person.employeeNumber && { employeeNumber }),
    ...(phone && !isCutShort(phone, person.phone) && { phone }),
    ...(siteIds && !hasSameSites && { siteIds }),
    ...(hasHalfName && person.fullName && { fullName: person.fullName }),
  };
}

/** `claims` holds, by id, email and number, the first row that is each person. */
function matchEntry(ctx, entry, roster, claims) {
  const { person, problems } = identify(roster, entry);
  const base = person ?? blankEmployee(ctx);
  const after = { ...base, ...changesTo(base, entry.fields, entry.hasHalfName) };
  const row = { ...entry, errors: [...entry.errors], leaveChanges: [], before: person ?? null, base, after };
  refuse(row, problems);

  const keys = {
    byId: after.id,
    byEmail: after.email,
    byNumber: after.employeeNumber && numberKey(after.employeeNumber),
  };
  for (const [kind, key] of Object.entries(keys).filter(([, given]) => given)) {
    const earlier = claims[kind].get(key);
    if (earlier) row.errors.push(`Line ${earlier.line} has the same person, email or number.`);
    else if (!problems) claims[kind].set(key, row);
    if (earlier) return row;
  }
  for (const field of ['fullName', 'email']) {
    if (!problems && !after[field] && !entry.faultyFields.includes(field))
      refuse(row, { [field]: 'A new employee needs one. If this row is not a person, remove it.' });
  }
  return row;
}

function nameManager(row, roster, claims) {
  const lookalike = describeLookalike(roster, row.manager);
  if (lookalike) {
    refuse(row, { approverId: `${lookalike} Name the manager by email.` });
    return undefined;
  }
  const find = (kind, key) => claims[kind].get(key)?.after ?? roster[kind].get(key);
  const manager = find('byEmail', row.manager.toLowerCase()) ?? find('byNumber', numberKey(row.manager));
  if (manager) Object.assign(row.after, { approverId: manager.id });
  else
    refuse(row, { approverId: `Nobody in the company or in this file has the email ${quote(row.manager)}.` });
  return manager;
}

/** Named managers become approvers. Answers the changes to those of them who have no row. */
async function nameManagers(ctx, rows, roster, claims) {
  const promotions = new Map();
  await mapWithPauses(ctx, rows, (row) => {
    const manager = row.manager && nameManager(row, roster, claims);
    if (!isWorking(manager)) return;
    const stored = roster.byId.get(manager.id);
    // Someone who was demoted since they were named stays so.
    if (manager.id === row.base.approverId && stored.role === 'employee') return;
    const own = claims.byId.get(manager.id)?.after;
    if (own?.role === 'employee') own.role = 'approver';
    if (!own && stored?.role === 'employee')
      promotions.set(stored.id, { before: stored, after: { ...stored, role: 'approver' } });
  });
  return [...promotions.values()];
}

/**
 * All of the plan that follows from the roster, the sites and the date, and so can be made without a lock. A new hire
 * has no leave yet, so theirs is in it.
 */
export async function draftImport(ctx, entries) {
  const roster = await readRoster(ctx);
  const claims = { byId: new Map(), byEmail: new Map(), byNumber: new Map() };
  const rows = await mapWithPauses(ctx, entries, (entry) => matchEntry(ctx, entry, roster, claims));
  const promotions = await nameManagers(ctx, rows, roster, claims);

  const afterOf = (id) => claims.byId.get(id)?.after ?? roster.byId.get(id);
  const { inLoops, topDown } = climb(claims.byId.keys(), (id) => afterOf(id)?.approverId);
  await ctx.pause();
  const admins = [...roster.byId.values()].filter(staysAdmin);
  const keepsAnAdmin = topDown.concat(admins.map(({ id }) => id)).some((id) => staysAdmin(afterOf(id)));
  const facts = { today: ctx.today, sites: await listSites(ctx) };
  await mapWithPauses(ctx, rows, (row) => {
    const { base, after } = row;
    const approver = afterOf(after.approverId) ?? after;
    refuse(row, findEmployeeProblems(base, after, { ...facts, approver, closesLoop: inLoops.has(after.id) }));
    if (!keepsAnAdmin && staysAdmin(base)) refuse(row, { role: LAST_ADMIN });
  });
  const own = claims.byId.get(ctx.caller.id);
  if (own && changesParticulars(own.before, own.after) && admins.length > 1) own.errors.push(OWN_PARTICULARS);
  await planLeave(
    ctx,
    rows.filter(({ before }) => !before),
  );

  return {
    rows,
    promotions,
    rowsTopDown: topDown.map((id) => claims.byId.get(id)).filter(Boolean),
    nameOf: (id) => afterOf(id)?.fullName ?? null,
    roster,
    ...facts,
  };
}

export const isDraftCurrent = async (ctx, { today, sites, roster }) =>
  today === ctx.today &&
  JSON.stringify(sites) === JSON.stringify(await listSites(ctx)) &&
  isRosterCurrent(ctx, roster);

/** Makes a draft the whole plan, with the leave of the people who are already known. */
export const completeDraft = (ctx, { rows }) =>
  planLeave(
    ctx,
    rows.filter(({ before }) => before),
  );
