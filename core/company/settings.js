import { conflict } from '../common/errors.js';
import { updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { effectiveFromOf, previewRecounts, recountIfAsked } from './calendarChanges.js';
import { announceChangedTerms } from './changedDays.js';
import { presentDateOf, requireTimezone } from './clock.js';
import { describeCompany, withPresentSettings } from './records.js';
import { changeEachTerm, describeTermsChange } from './rules/terms.js';

async function planSettings(
  ctx,
  { timezone, workdays, workStart, effectiveFrom: given, recount, ...fields },
) {
  const { company } = ctx;
  if (timezone) requireTimezone(timezone);
  if (company.currencyFixed && fields.currency && fields.currency !== company.currency) {
    throw conflict(
      `Amounts are already stored in ${company.currency}, so the currency cannot change.`,
      'currency_fixed',
    );
  }
  if (!timezone && !workdays && !workStart) return { fields, terms: company.terms, change: null };

  const today = presentDateOf(company.terms, ctx.now);
  const effectiveFrom = await effectiveFromOf(ctx, { effectiveFrom: given }, today);
  const terms = changeEachTerm(company.terms, { timezone, workdays, workStart }, effectiveFrom);
  const revise = (calendar) => ({ ...calendar, company: terms });
  return { fields, terms, change: workdays ? { effectiveFrom, revise } : null };
}

export const previewSettings = async (ctx, body) =>
  previewRecounts(ctx, (await planSettings(ctx, body)).change);

export async function updateSettings(ctx, body) {
  const { company, caller, now } = ctx;
  const { fields, terms, change } = await planSettings(ctx, body);
  await updateRow(ctx, 'companies', company.id, { ...fields, terms });
  await announceChangedTerms(ctx, company, terms);
  ctx.audit({
    changes: { ...describeChanges(company, fields), ...describeTermsChange(company.terms, terms) },
  });
  await recountIfAsked(ctx, change, body);
  const after = withPresentSettings({ ...company, ...fields, terms }, now);
  return describeCompany({
    company: after,
    timezone: caller.regionId ? caller.timezone : after.timezone,
    now,
  });
}

/** Called by whatever stores an amount: minor units mean nothing in another currency. */
export async function fixCurrency(ctx) {
  if (!ctx.company.currencyFixed) await updateRow(ctx, 'companies', ctx.company.id, { currencyFixed: true });
}
