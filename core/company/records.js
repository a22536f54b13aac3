import { preparedOne } from '../database/prepared.js';
import { decoder } from '../database/rows.js';
import { localDate, offsetMinutesAt } from '../runtime/zone.js';

const FLAGS = ['currencyFixed', 'showServerTime', 'selfieRequired', 'requireDeliveryConsent'];

export const toCompany = decoder({ flags: FLAGS, json: ['workdays'] });

const findBy = (column) => {
  const find = preparedOne((db, p) => db.selectFrom('companies').selectAll().where(column, '=', p.value));
  return async (ctx, value) => {
    const row = await find(ctx, { value: value.trim().toLowerCase() });
    return row && toCompany(row);
  };
};

export const findCompanyByCode = findBy('code');

export const findCompanyById = findBy('id');

export const hasCompanies = async (ctx) =>
  Boolean(await ctx.db.selectFrom('companies').select('id').limit(1).executeTakeFirst());

/** The app does no zone arithmetic, so it is told the company's date and offset. */
export const companyTime = ({ company: { timezone }, now }) => ({
  today: localDate(timezone, now),
  utcOffsetMinutes: offsetMinutesAt(timezone, now),
});

export const describeCompany = (company, now) => ({ ...company, ...companyTime({ company, now }) });
