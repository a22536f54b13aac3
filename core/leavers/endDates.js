import { addDays, dateAtOffset, MINUTE_MS } from '../common/dates.js';
import { findCompanyById } from '../company/records.js';
import { prepared } from '../database/prepared.js';
import { readToday } from '../people/calendars.js';
import { EMPLOYEE_CHANGING } from '../people/events.js';
import { findEmployee, working } from '../people/records.js';
import { withAccessOn } from '../people/rules.js';
import { storeStaffChanges } from '../people/store.js';

const selectEnding = prepared((db, p) =>
  db.selectFrom('employees').select(['id', 'companyId']).where('endDate', '<', p.before).$call(working),
);

async function findLeaving(ctx, id) {
  const before = await findEmployee(ctx, id);
  const after = withAccessOn(before, await readToday(ctx, before));
  return after === before ? null : { before, after };
}

async function endEmployment(ctx, id, keepsPast) {
  const change = await findLeaving(ctx, id);
  if (!change) return;
  await ctx.emit(EMPLOYEE_CHANGING, { ...change, keepsPast });
  await storeStaffChanges(ctx, [{ ...change, action: 'employment_ended' }]);
}

/** Makes leavers of those whose end date has passed on their own clock. */
export const endEmployments = {
  // Every zone's midnight falls on a quarter hour.
  everyMs: 15 * MINUTE_MS,
  async run({ input, reading, write, reportFault }) {
    // The first run meets people whom an earlier version let work on, and take leave, past their date.
    const keepsPast = !input?.hasRun;
    const latestToday = addDays(dateAtOffset(reading().now, 0), 1);
    for (const { id, companyId } of await selectEnding(reading(), { before: latestToday })) {
      const company = await findCompanyById(reading(), companyId);
      if (!(await findLeaving(reading({ company }), id))) continue;
      await write((ctx) => endEmployment(ctx, id, keepsPast), { company }).catch((error) => {
        if (error.name === 'AbortError' || error.status === 503) throw error;
        // One person's fault must not keep everyone after them on the staff.
        reportFault(error);
      });
    }
    return { hasRun: true };
  },
};
