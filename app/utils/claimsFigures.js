import { hasAmbiguousComma, toDecimalText } from './numberText';

const ONE_POINT_THEN_THREE = /^-?[1-9]\d{0,2}\.\d{3}$/;
const POINTS_IN_THOUSANDS = /^-?\d{1,3}(\.\d{3}){2,}$/;
const COMMAS_IN_LAKHS = /^-?\d{1,2}(,\d{2})+,\d{3}(\.\d+)?$/;

/** How a locale, by default the device's, writes numbers. Hermes has no `formatToParts` on iOS. */
export function marksOf(locale) {
  const [, group, decimal] = /(\D)567(\D)8$/.exec((1234567.8).toLocaleString(locale)) ?? [];
  return { group, decimal };
}

/**
 * Reads a typed figure as a decimal `text`. "1,234" can be meant in two ways: the locale's `marks` settle it, and
 * a `note` says how, or else there is a `question`. A rate often has three decimals, so is never taken as grouped.
 */
export function readFigure(typed, marks, { isRate = false } = {}) {
  const text = typed.trim();
  const digits = text.replace(/[.,]/g, '');
  if (POINTS_IN_THOUSANDS.test(text)) return { text: digits };
  if (COMMAS_IN_LAKHS.test(text)) return { text: text.replace(/,/g, '') };

  const asDecimal = toDecimalText(text);
  const mark = (hasAmbiguousComma(text) && ',') || (ONE_POINT_THEN_THREE.test(text) && '.');
  if (!mark || mark === marks.decimal) return { text: asDecimal };
  if (mark === marks.group && !isRate) return { text: digits, note: `Read as ${digits}.` };
  if (mark === '.') return { text: asDecimal, note: 'The point is read as a decimal point.' };
  return { text, question: `Is this ${digits} or ${asDecimal}? Type it without the comma.` };
}
