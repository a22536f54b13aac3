import { addDays, addMonths, monthOf, yearOf } from '../../core/common/dates';
import { documentName, taxYearLabel } from '../../core/pay/rules/periods';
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
  { name: 'EA', spansTwoYears: false },
];

export const periodLabel = (what) =>
  what.kind === 'payslip' ? formatMonth(what.period) : taxYearLabel(what);

// 'P60 2026–27', 'Pay slip November 2026'.
export const documentTitle = (what) => `${documentName(what)} ${periodLabel(what)}`;

export const shiftPeriod = ({ kind, period }, steps) =>
  kind === 'payslip' ? addMonths(period, steps) : String(Number(period) + steps);

const PAYROLL_LAG_DAYS = 14;

/** Most likely meant: last year's statements, and last month's pay slips until the middle of this one. */
export const likelyPeriod = (kind, today) =>
  kind === 'payslip' ? monthOf(addDays(today, -PAYROLL_LAG_DAYS)) : String(yearOf(today) - 1);

/** A form's first values for what is published. `given` may be a route's params, which are strings. */
export function whatToPublish(today, { kind = 'tax_statement', period, formName = '', spansTwoYears } = {}) {
  return {
    kind,
    period: period ?? likelyPeriod(kind, today),
    formName,
    spansTwoYears: String(spansTwoYears) === 'true',
    corrected: false,
  };
}

export const whatToBody = ({ kind, period, formName, spansTwoYears, corrected }) =>
  kind === 'payslip'
    ? { kind, period, corrected }
    : { kind, period, corrected, spansTwoYears, formName: formName || undefined };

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
export function entrySource({ name, folder, firstPage, lastPage }) {
  if (!firstPage) return folder ? `${folder}/${name}` : name;
  return firstPage === lastPage ? `Page ${firstPage}` : `Pages ${firstPage}–${lastPage}`;
}
