const GROUPED_WITH_COMMAS = /^-?\d{1,3}(,\d{3})+\.\d*$|^-?\d{1,3}(,\d{3}){2,}$/;
const GROUPED_WITH_POINTS = /^-?\d{1,3}(\.\d{3})+,\d*$/;
const GROUPED_WITH_SPACES = /^-?\d{1,3}([\s']\d{3})+([.,]\d*)?$/;
const DECIMAL = /^-?(\d+\.?\d*|\.\d+)$/;

function withoutGrouping(text) {
  if (GROUPED_WITH_COMMAS.test(text)) return text.replace(/,/g, '');
  if (GROUPED_WITH_POINTS.test(text)) return text.replace(/\./g, '');
  return GROUPED_WITH_SPACES.test(text) ? text.replace(/[\s']/g, '') : text;
}

// A number as people type it ('12,5', '1 200', '.5') as a plain decimal string. Anything else is left for the
// schema to refuse.
export function toDecimalText(typed) {
  const text = withoutGrouping(typed.trim()).replace(',', '.');
  return DECIMAL.test(text) ? text.replace(/^(-?)\./, '$10.').replace(/\.$/, '') : typed.trim();
}

// In '1,200' the comma may have been meant to group thousands.
export const hasAmbiguousComma = (typed) => /^-?[1-9]\d{0,2},\d{3}$/.test(typed.trim());

// For `toBody`: a NumberField's value as a number, `blank` when empty, and the text itself when it is no number.
export function toNumber(value, blank = undefined) {
  const text = String(value ?? '');
  if (text === '') return blank;
  return DECIMAL.test(text) ? Number(text) : text;
}
