import { invalid } from '../common/errors.js';
import { requireExpected } from '../common/expected.js';
import { describeChanges } from '../runtime/context.js';
import { openDirectory, requireApprover } from './directory.js';
import { rerouteQueueOf } from './rerouting.js';

/** The caller's deputy: null once the dates are over, or the deputy can no longer approve. */
export async function readDeputy(ctx) {
  const { deputy } = await openDirectory(ctx).person(ctx.caller.id);
  if (!deputy) return { deputy: null };
  const { id: deputyId, fullName: deputyName, startDate, endDate } = deputy;
  return { deputy: { deputyId, deputyName, startDate, endDate } };
}

const audited = ({ deputy }) => ({
  deputy: deputy?.deputyName ?? null,
  startDate: deputy?.startDate ?? null,
  endDate: deputy?.endDate ?? null,
});

async function changeDeputy(ctx, statement) {
  const before = await readDeputy(ctx);
  await statement.execute();
  const after = await readDeputy(ctx);
  ctx.audit({ subjectId: ctx.caller.id, changes: describeChanges(audited(before), audited(after)) });
  await rerouteQueueOf(ctx, ctx.caller.id);
  return after;
}

export async function nameDeputy(ctx, { expected, ...deputy }) {
  requireExpected(
    (await readDeputy(ctx)).deputy ?? {},
    expected,
    'Your deputy was changed elsewhere.',
    deputy,
  );
  if (deputy.deputyId === ctx.caller.id) throw invalid({ deputyId: 'Choose someone other than yourself.' });
  if (deputy.endDate < ctx.today) throw invalid({ endDate: 'Choose today or a later day.' });
  await requireApprover(openDirectory(ctx), deputy.deputyId, 'deputyId');
  return changeDeputy(
    ctx,
    ctx.db
      .insertInto('deputies')
      .values({ id: ctx.caller.id, ...deputy })
      .onConflict((clash) => clash.column('id').doUpdateSet(deputy)),
  );
}

export const removeDeputy = (ctx) =>
  changeDeputy(ctx, ctx.db.deleteFrom('deputies').where('id', '=', ctx.caller.id));
