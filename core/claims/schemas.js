import { object } from 'yup';
import { fieldList } from '../common/customFields.js';
import {
  choice,
  currency,
  date,
  figure,
  flag,
  id,
  instant,
  integer,
  lastDate,
  listOf,
  name,
  note,
  pageQuery,
  queryOf,
  record,
  sparseRecord,
  text,
} from '../common/fields.js';
import { LIMITS } from '../common/limits.js';
import { findAmountProblem, findFigureProblem } from '../common/money.js';
import { yearStart } from '../common/years.js';
import { CLAIM_STATUSES } from './rules/claims.js';
import { UNIT_RATE_PLACES } from './rules/pricing.js';
import { findTaxRateProblem } from './rules/tax.js';

const MAX_TAX_RATES = 10;
const MAX_VERSION = 1_000_000_000;

const money = () => text().typeError('Send money as text, such as "12.50".').nullable();

const version = () => integer(1, MAX_VERSION);

export const templateSchema = record({
  name: name().required(),
  fields: fieldList({ perItem: flag() }).required(),
  maxPerItem: money(),
  receiptRequired: flag().required(),
  active: flag(),
  unitName: name().nullable(),
  unitRate: figure(),
  rateFrom: date().nullable(),
  yearlyLimit: money(),
  yearStartsOn: yearStart(),
  asksTax: flag(),
  taxRates: listOf(figure().nonNullable(), MAX_TAX_RATES),
});

/** `version` is the one that the admin edited, so that a colleague's change is not overwritten unseen. */
export const templateChangeSchema = templateSchema.shape({ version: version() });

/** The part of a template's check that needs the company's currency: `{path: message}`, or null. */
export function findTemplatePriceProblems(template, companyCurrency) {
  const { maxPerItem = null, yearlyLimit = null, unitRate = null, unitName, taxRates = [] } = template;
  const problems = Object.entries({
    maxPerItem: maxPerItem !== null && findAmountProblem(maxPerItem, companyCurrency),
    yearlyLimit: yearlyLimit !== null && findAmountProblem(yearlyLimit, companyCurrency),
    ...Object.fromEntries(
      taxRates.map((rate, index) => [`taxRates.${index}`, findTaxRateProblem(String(rate))]),
    ),
    unitRate:
      unitRate === null
        ? unitName && 'Enter the rate for one unit.'
        : findFigureProblem(String(unitRate), UNIT_RATE_PLACES),
  }).filter(([, message]) => message);
  return problems.length > 0 ? Object.fromEntries(problems) : null;
}

const itemSchema = sparseRecord({
  date: date().nullable(),
  amount: money(),
  description: note().nullable(),
  receiptFileId: id().nullable(),
  quantity: figure(),
  originalAmount: money(),
  originalCurrency: currency().nullable(),
  rate: figure(),
  taxRate: figure(),
  taxAmount: money(),
  values: object(),
});

/** The shape of a draft. What depends on its template is in rules/checks.js. */
export const claimSchema = record({
  templateId: id().required(),
  templateVersion: version(),
  versionPass: text(),
  savedAt: instant().nullable(),
  values: object(),
  items: listOf(itemSchema, LIMITS.claimItems),
});

export const submissionSchema = record({ savedAt: instant() });

export const claimListQuery = pageQuery({ status: choice(CLAIM_STATUSES), grouped: flag() });

export const allowanceQuery = queryOf({ date: date() });

export const templateListQuery = pageQuery({ active: flag() });

const period = {
  from: date(),
  to: lastDate('from'),
  includePaid: flag(),
};

export const exportSchema = record(period);

export const periodQuery = queryOf(period);

export const approvedListQuery = pageQuery(period);

export const paymentSchema = record({ paidOn: date().required() });
