import { conflict, invalid } from '../common/errors.js';
import { updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { describeCompany } from './records.js';
import { isTimezone } from '../runtime/zone.js';

export function requireTimezone(timezone) {
  if (!isTimezone(timezone))
    throw invalid({ timezone: 'Enter a time zone such as Europe/London or Asia/Singapore.' });
}

export async function updateSettings(ctx, changes) {
  const { company } = ctx;
  if (changes.timezone) requireTimezone(changes.timezone);
  if (company.currencyFixed && changes.currency && changes.currency !== company.currency) {
    throw conflict(
      `Amounts are already stored in ${company.currency}, so the currency cannot change.`,
      'currency_fixed',
    );
  }
  await updateRow(ctx, 'companies', company.id, changes);
  ctx.audit({ changes: describeChanges(company, changes) });
  return describeCompany({ ...company, ...changes }, ctx.now);
}

/** Called by whatever stores an amount: minor units mean nothing in another currency. */
export async function fixCurrency(ctx) {
  if (!ctx.company.currencyFixed) await updateRow(ctx, 'companies', ctx.company.id, { currencyFixed: true });
}
