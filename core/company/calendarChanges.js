import { preparedOne } from '../database/prepared.js';
import { ALWAYS } from './rules/terms.js';

/**
 * `{people, since, revise, apply, recounts}`: what people work changes from the date `since`. `people` are those
 * concerned, with their new terms; without them it may be anyone. `revise(calendar)` puts a change to the company, a
 * region or a schedule into a calendar. A listener adds what it would recount to `recounts`, and does it on `apply`.
 */
export const CALENDAR_CHANGING = 'calendarChanging';

async function announce(ctx, { effectiveFrom, people, revise }, apply) {
  const recounts = [];
  const since = effectiveFrom === ALWAYS ? '' : effectiveFrom;
  await ctx.emit(CALENDAR_CHANGING, { people, since, revise, apply, recounts });
  return recounts;
}

/** The answer to a dry run. `change` is `{effectiveFrom, people?, revise?}`, or null where no calendar changes. */
export const previewRecounts = async (ctx, change) => ({
  recounts: change ? await announce(ctx, change, false) : [],
});

/** Leave keeps the days that it was submitted with, unless the admin confirms the preview by sending `recount`. */
export async function recountIfAsked(ctx, change, { recount }) {
  if (change && recount) await announce(ctx, change, true);
}

const selectHistory = preparedOne((db, p) => {
  const anyIn = (table) =>
    db
      .selectFrom('employees')
      .innerJoin(table, 'employeeId', 'employees.id')
      .select('employeeId')
      .where('employees.companyId', '=', p.companyId);
  return db.selectNoFrom(({ exists }) =>
    ['leaveRequests', 'clockEvents', 'timeCorrections'].map((table) => exists(anyIn(table)).as(table)),
  );
});

/** A company with no leave or hours yet is still being set up, so its changes hold from the beginning. */
export const hasHistory = async (ctx) =>
  Object.values(await selectHistory(ctx, { companyId: ctx.company.id })).some(Boolean);

export const effectiveFromOf = async (ctx, { effectiveFrom }, today) =>
  effectiveFrom ?? ((await hasHistory(ctx)) ? today : ALWAYS);
