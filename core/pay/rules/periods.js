import { isDate } from '../../common/dates.js';

export const KINDS = { payslip: 'Pay slip', tax_statement: 'Tax statement' };

export const isPeriodOf = (kind, period) => isDate(kind === 'payslip' ? `${period}-01` : `${period}-01-01`);

/** A tax year is stored as the year in which it starts, and shown as "2026" or "2026–27". */
export const taxYearLabel = ({ period, spansTwoYears }) =>
  spansTwoYears ? `${period}–${String(Number(period) + 1).slice(2)}` : period;

export const documentName = ({ kind, formName }) => formName || KINDS[kind];

/** What a document is saved as. The uploaded name can hold a tax id, so it is never passed on. */
export const savedFileName = (document) =>
  `${documentName(document)} ${taxYearLabel(document)}.pdf`.replace(/[–/\\:*?"<>|\p{Cc}]/gu, '-');

/** Bounds for comparing dates. Tax years that span two years start between March and July. */
export function periodBounds({ kind, period, spansTwoYears }) {
  if (kind === 'payslip') return { from: `${period}-01`, to: `${period}-31` };
  if (spansTwoYears) return { from: `${period}-03-01`, to: `${Number(period) + 1}-06-30` };
  return { from: `${period}-01-01`, to: `${period}-12-31` };
}
