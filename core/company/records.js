import { preparedOne } from '../database/prepared.js';
import { decoder } from '../database/rows.js';
import { localDate, offsetMinutesAt } from '../runtime/zone.js';
import { presentDateOf } from './clock.js';
import { termsOn } from './rules/terms.js';

const FLAGS = ['currencyFixed', 'showServerTime', 'selfieRequired', 'requireDeliveryConsent'];

const decode = decoder({ flags: FLAGS, json: ['terms'] });

/** Gives a company the `timezone`, `workdays` and `workStart` that its terms hold now. */
export const withPresentSettings = (company, now) =>
  Object.assign(company, termsOn(company.terms, presentDateOf(company.terms, now)));

export const toCompany = (row, now) => withPresentSettings(decode(row), now);

const findBy = (column) => {
  const find = preparedOne((db, p) => db.selectFrom('companies').selectAll().where(column, '=', p.value));
  return async (ctx, value) => {
    const row = await find(ctx, { value: value.trim().toLowerCase() });
    return row && toCompany(row, ctx.now);
  };
};

export const findCompanyByCode = findBy('code');

export const findCompanyById = findBy('id');

export const hasCompanies = async (ctx) =>
  Boolean(await ctx.db.selectFrom('companies').select('id').limit(1).executeTakeFirst());

/** The app does no zone arithmetic, so it is told the date and offset on the caller's clock. */
export const companyTime = ({ timezone, now }) => ({
  today: localDate(timezone, now),
  utcOffsetMinutes: offsetMinutesAt(timezone, now),
});

export const describeCompany = (ctx) => ({ ...ctx.company, ...companyTime(ctx) });
