// A leaver can never submit or delete their drafts, which would hold their receipts for ever.
import { sql } from 'kysely';
import { deleteDraft } from '../claims/drafts.js';
import { addDays, DAY_MS, toInstant } from '../common/dates.js';
import { findCompanyById } from '../company/records.js';
import { findEmployee } from '../people/records.js';

// Long enough for a wrong end date to be put right.
const KEPT_DAYS = 30;
const DRAFTS_PER_PASS = 100;

function abandonedDrafts({ db, now, instant }) {
  return db
    .selectFrom('claims')
    .select(['id', 'companyId', 'employeeId'])
    .where('status', '=', sql.lit('draft'))
    .where('savedAt', '<', toInstant(now - KEPT_DAYS * DAY_MS))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('employees')
          .select('employees.id')
          .whereRef('employees.id', '=', 'claims.employeeId')
          .where((person) => person.or([person('active', '=', 0), person('documentsOnly', '=', 1)]))
          .where((person) =>
            person.or([
              person('endDate', 'is', null),
              person('endDate', '<', addDays(instant.slice(0, 10), -KEPT_DAYS)),
            ]),
          ),
      ),
    );
}

/** Asks again under the lock, since the person may have been taken back meanwhile. */
async function deleteDraftsOf(ctx, employeeId) {
  const drafts = await abandonedDrafts(ctx)
    .where('employeeId', '=', employeeId)
    .limit(DRAFTS_PER_PASS)
    .execute();
  ctx.actAs({ company: ctx.company, caller: await findEmployee(ctx, employeeId) });
  for (const { id } of drafts) await deleteDraft(ctx, id);
}

export const sweepLeaversDrafts = {
  everyMs: DAY_MS,
  async run({ reading, write, signal }) {
    while (!signal.aborted) {
      const draft = await abandonedDrafts(reading()).limit(1).executeTakeFirst();
      if (!draft) return;
      const company = await findCompanyById(reading(), draft.companyId);
      await write((ctx) => deleteDraftsOf(ctx, draft.employeeId), { company, personId: draft.employeeId });
    }
  },
};
