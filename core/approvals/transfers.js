// A transfer that is set ahead moves the person's waiting steps to their new department's head when its day comes.
import { DAY_MS, HOUR_MS } from '../common/dates.js';
import { groupBy } from '../common/lists.js';
import { withTermsAt } from '../people/calendars.js';
import { scheduleJob } from '../runtime/jobs.js';
import { momentAt } from '../runtime/zone.js';

// No zone is more than 14 hours ahead of UTC.
const BEFORE_ANY_MIDNIGHT_MS = 15 * HOUR_MS;

const transfersOf = ({ terms }) => terms.filter((entry) => 'departmentId' in entry);

const historyOf = (person) =>
  transfersOf(person)
    .map(({ from, departmentId }) => `${from} ${departmentId}`)
    .join();

export const changesDepartments = ({ before, after }) => historyOf(before) !== historyOf(after);

/** Schedules one job for all of these people whose transfers begin at the same moment. */
export async function scheduleTransfers(ctx, people) {
  const transfers = people.flatMap((person) =>
    transfersOf(person)
      .filter(({ from }) => Date.parse(from) + DAY_MS > ctx.now)
      .map(({ from }) => ({ from, person })),
  );
  for (const [date, ofDate] of groupBy(transfers, ({ from }) => from)) {
    // Terms begin at midnight on the clock of the day before.
    const onTheEve = await withTermsAt(
      ctx,
      ofDate.map(({ person }) => person),
      Date.parse(date) - BEFORE_ANY_MIDNIGHT_MS,
    );
    for (const [at, movers] of groupBy(onTheEve, ({ timezone }) => momentAt(timezone, date))) {
      if (at > ctx.now)
        await scheduleJob(ctx, 'rerouteTransfers', { ids: movers.map(({ id }) => id) }, { at });
    }
  }
}
