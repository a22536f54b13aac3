import { addDays, addMonths, monthOf, yearOf } from '../../core/common/dates';
import { fullTitle, taxYearLabel, taxYearStartOf } from '../../core/pay/rules/periods';
import { formatMonth } from './format';

export const KIND_OPTIONS = [
  { value: 'tax_statement', label: 'Tax statements' },
  { value: 'payslip', label: 'Pay slips' },
];

export const KIND_ICONS = { tax_statement: 'document-text-outline', payslip: 'wallet-outline' };

/** The common forms. Those of the UK and India cover April to April. */
export const TAX_FORMS = [
  { name: 'W-2', spansTwoYears: false },
  { name: 'P60', spansTwoYears: true },
  { name: 'IR8A', spansTwoYears: false },
  { name: 'Form 16', spansTwoYears: true },
  { name: 'Form 16 Part A', spansTwoYears: true },
  { name: 'Form 16 Part B', spansTwoYears: true },
  { name: 'EA', spansTwoYears: false },
];

export const periodLabel = (what) =>
  what.kind === 'payslip' ? formatMonth(what.period) : taxYearLabel(what);

// 'P60 2026–27', 'Pay slip November 2026, Bonus'.
export const documentTitle = (what) => fullTitle(what, periodLabel(what));

export const shiftPeriod = ({ kind, period }, steps) =>
  kind === 'payslip' ? addMonths(period, steps) : String(Number(period) + steps);

const PAYROLL_LAG_DAYS = 14;

/** Most likely meant: last year's statements, and last month's pay slips until the middle of this one. */
export const likelyPeriod = (kind, today) =>
  kind === 'payslip' ? monthOf(addDays(today, -PAYROLL_LAG_DAYS)) : String(yearOf(today) - 1);

/** A form's first values for what is published. `given` may be a route's params, which are strings. */
export function whatToPublish(
  today,
  { kind = 'tax_statement', period, formName = '', title = '', spansTwoYears, taxYearStart = '' } = {},
) {
  return {
    kind,
    period: period ?? likelyPeriod(kind, today),
    formName,
    title,
    taxYearStart,
    spansTwoYears: String(spansTwoYears) === 'true',
    corrected: false,
  };
}

export function whatToBody({ kind, period, formName, title, spansTwoYears, taxYearStart, corrected }) {
  const common = { kind, period, corrected, title: title || undefined };
  if (kind === 'payslip') return common;
  const start = spansTwoYears && taxYearStartOf({ taxYearStart, formName });
  return { ...common, spansTwoYears, formName: formName || undefined, taxYearStart: start || undefined };
}

export const whatIsMissing = (values) => ({
  taxYearStart:
    values.kind === 'tax_statement' &&
    values.spansTwoYears &&
    !taxYearStartOf(values) &&
    'Choose the day on which it starts.',
});

export const REVIEW_GROUP_NAMES = {
  unmatched: 'Unmatched',
  doubled: 'Doubled',
  matched: 'Matched',
  missing: 'Missing',
  dropped: 'Dropped',
};

export const proofOf = ({ proof }) => (proof ? `Proof: ${proof}.` : 'Assigned by an admin, without proof.');

export const isAboutSeveral = ({ problemCode }) =>
  ['several_people', 'several_statements'].includes(problemCode);

export const batchPill = ({ status, withdrawnAt }) =>
  ({
    reading: { label: 'Reading', tone: 'info', icon: 'sync' },
    ready: { label: 'To review', tone: 'warning', icon: 'time' },
    publishing: { label: 'Publishing', tone: 'info', icon: 'sync' },
  })[status] ?? { status: withdrawnAt ? 'withdrawn' : status };

export function deliveryPill({ withdrawnAt, superseded, openedAt }) {
  if (withdrawnAt) return { status: 'withdrawn' };
  if (superseded) return { label: 'Superseded', tone: 'neutral', icon: 'archive' };
  return openedAt
    ? { label: 'Opened', tone: 'success', icon: 'eye' }
    : { label: 'Not opened', tone: 'info', icon: 'mail' };
}

export const personLabel = ({ fullName, employeeNumber }) =>
  employeeNumber ? `${fullName} (${employeeNumber})` : fullName;

/** Where an entry of a batch comes from: its pages, or its file. */
export function entrySource({ name, folder, firstPage, lastPage, pages, problemCode }) {
  if (!firstPage) {
    const path = folder ? `${folder}/${name}` : name;
    return problemCode === 'taken_out' ? `${path}, page ${pages[0]}` : path;
  }
  if (firstPage === lastPage) return `Page ${firstPage}`;
  const hasGap = pages.length > 0 && pages.length <= lastPage - firstPage;
  return `Pages ${hasGap ? pages.join(', ') : `${firstPage}–${lastPage}`}`;
}
