// Works out all that a close will store. It takes seconds in a large company, so it runs outside any transaction.
import { groupBy } from '../common/lists.js';
import { readDayFigures } from '../attendance/index.js';
import { departments } from '../company/groups.js';
import { findCompanyById } from '../company/records.js';
import { termOn } from '../company/rules/terms.js';
import { listLeaveTaken, listLeaveTypes } from '../leave/index.js';
import { staffPages } from '../leave/records.js';
import { listChanges } from './changes.js';
import { readEntriesAbout } from './records.js';
import { adjustmentsOf, entriesOf, sumOf, sumOfEntries } from './rules/figures.js';
import { recountsWithin, unfinishedDaysOf } from './rules/recounts.js';

const idsOf = (sheets) => sheets.map(({ person }) => person.id);

/** Yields batches of `[{person, days, leave}]`, as things stand now. */
async function* readSheets(ctx, { people, from, to }) {
  for await (const sheets of readDayFigures(ctx, people, from, to)) {
    const leaveOf = groupBy(
      await listLeaveTaken(ctx, idsOf(sheets), from, to),
      ({ employeeId }) => employeeId,
    );
    yield sheets.map((sheet) => ({ ...sheet, leave: leaveOf.get(sheet.person.id) ?? [] }));
  }
}

// The entries are kept as the text that is stored, which takes a fraction of the memory.
const blockOf = ({ person }, period, entries) => ({
  employeeId: person.id,
  datesOfId: period.id,
  entries: JSON.stringify(entries),
  sum: sumOfEntries(entries),
});

async function countAdjustments(ctx, closed, people, changes) {
  const blocks = [];
  for (const period of closed) {
    for (const recount of recountsWithin(period, people, [...changes, unfinishedDaysOf(closed.at(-1))])) {
      for await (const sheets of readSheets(ctx, recount)) {
        const recorded = await readEntriesAbout(ctx, idsOf(sheets), period);
        for (const sheet of sheets) {
          const entries = adjustmentsOf(sheet, recorded.get(sheet.person.id));
          const dates = entries.map(({ date }) => date);
          if (dates.length > 0) blocks.push({ ...blockOf(sheet, period, entries), dates });
        }
      }
    }
  }
  return blocks;
}

function rowOf({ person, days }, own, adjustments, department) {
  const { id: employeeId, employeeNumber, fullName, email } = person;
  return {
    employeeId,
    employeeNumber,
    fullName,
    email,
    department,
    adjustedDates: adjustments.flatMap(({ dates }) => dates),
    totals: {
      own: own.sum,
      adjustment: sumOf(adjustments.map(({ sum }) => sum)),
      hasSchedule: days.some(({ scheduledMinutes }) => scheduledMinutes !== null),
    },
  };
}

const totalsOf = (rows) => ({
  own: sumOf(rows.map(({ totals }) => totals.own)),
  adjustment: sumOf(rows.map(({ totals }) => totals.adjustment)),
  hasSchedule: rows.some(({ totals }) => totals.hasSchedule),
  peopleCount: rows.length,
  adjustedCount: rows.filter(({ adjustedDates }) => adjustedDates.length > 0).length,
});

/**
 * The `rows`, `blocks` of days, `totals` and `leaveTypes` of a period that follows those `closed`, and the `changes`
 * that they take in. Those are read first, so whatever is written during the count is left for the next period.
 */
export async function countPeriod(ctx, period, closed) {
  const changes = await listChanges(ctx);
  ctx.actAs({ ...ctx, company: await findCompanyById(ctx, ctx.company.id) });
  const people = [];
  for await (const page of staffPages(ctx, { includeLeavers: true })) people.push(...page);
  const departmentNames = new Map((await departments.list(ctx)).map(({ id, name }) => [id, name]));

  const blocks = await countAdjustments(ctx, closed, people, changes);
  const adjustmentsBy = groupBy(blocks, ({ employeeId }) => employeeId);
  const rows = [];
  for await (const sheets of readSheets(ctx, { ...period, people })) {
    for (const sheet of sheets) {
      const { person, days } = sheet;
      const [entries, adjustments] = [entriesOf(sheet), adjustmentsBy.get(person.id) ?? []];
      if (entries.length + adjustments.length === 0 && !days.some(({ work }) => work.employed)) continue;
      const own = blockOf(sheet, period, entries);
      const department = departmentNames.get(termOn(person.terms, 'departmentId', period.to)) ?? null;
      blocks.push(own);
      rows.push(rowOf(sheet, own, adjustments, department));
    }
  }

  const totals = totalsOf(rows);
  const leaveTypes = (await listLeaveTypes(ctx))
    .filter(({ id, active }) => active || id in totals.own || id in totals.adjustment)
    .map(({ id, name }) => ({ id, name }));
  return { rows, blocks, totals, leaveTypes, changes };
}
