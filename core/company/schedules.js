import { invalid } from '../common/errors.js';
import { effectiveFromOf, previewRecounts, recountIfAsked } from './calendarChanges.js';
import { schedules } from './groups.js';
import { toShift } from './rules/shifts.js';
import { ALWAYS, changeTerms, termsOn } from './rules/terms.js';

const PATTERN = ['days', 'startsOn', 'worksHolidays'];

function toPattern({ days, startsOn = null, worksHolidays = false }) {
  if (!startsOn && days.length !== 7)
    throw invalid({ days: 'Give 7 days, Monday first, or the date on which the cycle starts.' });
  return { days: days.map(toShift), startsOn, worksHolidays };
}

export const describeSchedule = (ctx, schedule) => ({ ...schedule, ...termsOn(schedule.terms, ctx.today) });

export async function createSchedule(ctx, { name, active, ...pattern }) {
  const terms = [{ from: null, ...toPattern(pattern) }];
  return describeSchedule(ctx, await schedules.create(ctx, { name, active, terms }));
}

async function planChange(ctx, id, body) {
  const before = await schedules.require(ctx, id);
  const { name = before.name, active = before.active } = body;
  if (!PATTERN.some((field) => field in body)) return { before, fields: { name, active }, change: null };

  const effectiveFrom = await effectiveFromOf(ctx, body, ctx.today);
  const held = termsOn(before.terms, effectiveFrom === ALWAYS ? ctx.today : effectiveFrom);
  const terms = changeTerms(before.terms, toPattern({ ...held, ...body }), effectiveFrom);
  const revise = (calendar) => ({ ...calendar, schedules: { ...calendar.schedules, [id]: terms } });
  return { before, fields: { name, active, terms }, change: { effectiveFrom, revise } };
}

export const previewSchedule = async (ctx, id, body) =>
  previewRecounts(ctx, (await planChange(ctx, id, body)).change);

export async function updateSchedule(ctx, id, body) {
  const { before, fields, change } = await planChange(ctx, id, body);
  const after = await schedules.update(ctx, before, fields);
  await recountIfAsked(ctx, change, body);
  return describeSchedule(ctx, after);
}
