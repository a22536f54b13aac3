// The one reader of numbers as people type them.
const DECIMAL = /^-?(\d+\.?\d*|\.\d+)$/;

// Each way of grouping that cannot be mistaken, with the mark to drop. India groups by two above a thousand.
const GROUPINGS = [
  [/^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}\.\d*$|^-?[1-9]\d{0,2}(,\d{2,3})+,\d{3}$/, /,/g],
  [/^-?[1-9]\d{0,2}(\.\d{3})+,\d*$|^-?[1-9]\d{0,2}(\.\d{3}){2,}$/, /\./g],
  [/^-?\d{1,3}([\s'’]\d{3})+([.,]\d*)?$/, /[\s'’]/g],
];

const THOUSANDS_OR_DECIMALS = /^(-?[1-9]\d{0,2})([.,])(\d{3})$/;

// Ends a value that is still in doubt, so that no schema takes it for a number.
const DOUBT = '?';

/** How a locale, by default the device's, writes numbers. Hermes has no `formatToParts` on iOS. */
export function marksOf(locale) {
  const [, group, decimal] = /(\D)567(\D)8$/.exec((1234567.8).toLocaleString(locale)) ?? [];
  return { group, decimal };
}

/** Whether "1,234" or "1.234" is 'thousands' or 'decimals'; undefined where only the person can say. */
function meaningOf(mark, fraction, { marks, maxDecimals, isMoney }) {
  if (maxDecimals === 0) return isMoney && mark !== marks.group ? undefined : 'thousands';
  if (mark === marks.group) return maxDecimals >= 3 ? undefined : 'thousands';
  // "1.200" would pass as 1.20, though nobody types money so. "1.234" is left for the schema to refuse.
  if (maxDecimals < 3 && fraction.endsWith('0')) return undefined;
  return mark === '.' || mark === marks.decimal ? 'decimals' : undefined;
}

/**
 * Reads '12,5', '1 200' or '.5' as a plain decimal `value`; anything else is left for the schema to refuse.
 * The locale's `marks` and the field's `maxDecimals` and `isMoney` settle "1,234". A `note` says when it was read as thousands.
 */
export function readNumber(typed, format) {
  // An East Asian keyboard types full-width digits.
  const text = typed.normalize('NFKC').trim();
  const [, whole, mark, fraction] = THOUSANDS_OR_DECIMALS.exec(text) ?? [];
  const meaning = mark ? meaningOf(mark, fraction, format) : 'decimals';
  if (!meaning) return { value: text + DOUBT };
  if (meaning === 'thousands') return { value: whole + fraction, note: `Read as ${whole}${fraction}.` };

  const [, groupMark] = GROUPINGS.find(([grouped]) => grouped.test(text)) ?? [];
  const decimal = (groupMark ? text.replace(groupMark, '') : text).replace(',', '.');
  return { value: DECIMAL.test(decimal) ? decimal.replace(/^(-?)\./, '$10.').replace(/\.$/, '') : text };
}

const withLocalMark = (decimal, marks) => (marks.decimal === ',' ? decimal.replace('.', ',') : decimal);

/** A field's value as `text` to edit, with the `question` to ask if it is in doubt. */
export function showNumber(value, marks) {
  const [, whole, , fraction] =
    (value.endsWith(DOUBT) && THOUSANDS_OR_DECIMALS.exec(value.slice(0, -1))) || [];
  if (!whole) return { text: DECIMAL.test(value) ? withLocalMark(value, marks) : value };
  const decimal = withLocalMark(`${whole}.${fraction.replace(/0$/, '')}`, marks);
  return {
    text: value.slice(0, -1),
    question: `Do you mean ${whole}${fraction} or ${decimal}? Type one of these.`,
  };
}

// For `toBody`: a NumberField's value as a number, `blank` when empty, and the text itself when it is no number.
export function toNumber(value, blank = undefined) {
  const text = String(value ?? '');
  if (text === '') return blank;
  return DECIMAL.test(text) ? Number(text) : text;
}
