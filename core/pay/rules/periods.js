import { addDays, isDate } from '../../common/dates.js';

export const KINDS = { payslip: 'Pay slip', tax_statement: 'Tax statement' };

export const isPeriodOf = (kind, period) => isDate(kind === 'payslip' ? `${period}-01` : `${period}-01-01`);

/** A tax year is stored as the year in which it starts, and shown as "2026" or "2026–27". */
export const taxYearLabel = ({ period, spansTwoYears }) =>
  spansTwoYears ? `${period}–${String(Number(period) + 1).slice(2)}` : period;

export const documentName = ({ kind, formName }) => formName || KINDS[kind];

/** 'P60 2026–27', or with a title 'Pay slip 2026-11, Bonus'. */
export const fullTitle = (what, periodLabel = taxYearLabel(what)) =>
  [`${documentName(what)} ${periodLabel}`, what.title].filter(Boolean).join(', ');

/** What a document is saved as. The uploaded name can hold a tax id, so it is never passed on. */
export const savedFileName = (document) => `${fullTitle(document)}.pdf`.replace(/[–/\\:*?"<>|\p{Cc}]/gu, '-');

const KNOWN_STARTS = [
  [/\bp(60|45|11d)\b/i, '04-06'],
  [/\bform\s*(no\.?\s*)?(16|130)/i, '04-01'],
];

/** The `MM-DD` on which a tax year that spans two years starts: as the admin gave it, or as its form has it. */
export const taxYearStartOf = ({ taxYearStart, formName }) =>
  taxYearStart || (KNOWN_STARTS.find(([form]) => form.test(formName ?? ''))?.[1] ?? null);

/** Bounds for comparing dates. With no start known, they cover every tax year that starts from March to July. */
export function periodBounds(what) {
  const { kind, period, spansTwoYears } = what;
  if (kind === 'payslip') return { from: `${period}-01`, to: `${period}-31` };
  if (!spansTwoYears) return { from: `${period}-01-01`, to: `${period}-12-31` };
  const start = taxYearStartOf(what);
  return {
    from: `${period}-${start ?? '03-01'}`,
    to: addDays(`${Number(period) + 1}-${start ?? '07-01'}`, -1),
  };
}
