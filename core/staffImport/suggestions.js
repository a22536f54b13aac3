// What a column means when nobody has said: `{field, rank}` where that is certain, OPEN where the admin must say.
import { distinct } from '../common/lists.js';
import { readRole, readStatus } from './cells.js';
import { keyOf, leaveMeaningsOf, meaningOf } from './fields.js';
import { nameWords } from './names.js';
import { readWorkdays } from './weeks.js';

const OPEN = { isOpen: true };

// Left unread, such a column could let leavers in as staff. Read, it could end a contract that was renewed.
const LEAVER_MARK = /^(left|leaver|terminated|resigned)$/;
const ABOUT_LEAVING =
  /terminat|termdate|resign|leaving|leaver|leavedate|left|exit|separation|last(working)?day|(contract|employment)end|endof(contract|employment)/;
const LIKE_A_DATE = /\d[-/. ]\w+[-/. ]\d|\d{4}/;

const mayMarkLeavers = ({ header, texts }, { columns }) =>
  LEAVER_MARK.test(keyOf(header)) ||
  (ABOUT_LEAVING.test(keyOf(header)) &&
    texts.some((text) => LIKE_A_DATE.test(text)) &&
    !columns.some((column) => meaningOf(column.header)?.field === 'endDate'));

/** Many offices write job titles under "Role", and "Admin" is one of them. */
function roleOrJobTitle(meaning, { texts }) {
  const values = distinct(texts);
  if (values.some((text) => /^(employee|approver)$/i.test(text))) return meaning;
  if (values.some((text) => readRole(text).problem))
    return values.length > 1 ? { field: 'jobTitle', rank: Number.MAX_SAFE_INTEGER } : OPEN;
  return values.some((text) => text !== 'admin' && readRole(text).value === 'admin') ? OPEN : meaning;
}

/** Beside a column for one half of the name, "Name" is the other half, unless it holds that half too. */
function wholeOrHalfName(meaning, { index, header }, { columns, body }) {
  const halves = columns.filter((column) =>
    ['firstName', 'lastName'].includes(meaningOf(column.header)?.field),
  );
  if (keyOf(header) === 'fullname' || halves.length !== 1) return meaning;
  const [half] = halves;
  const holdsHalf = body
    .filter(({ cells }) => cells[index] && cells[half.index])
    .map(({ cells }) => nameWords(cells[half.index]).every((word) => nameWords(cells[index]).includes(word)));
  if (holdsHalf.every(Boolean)) return meaning;
  if (holdsHalf.some(Boolean)) return OPEN;
  return { field: meaningOf(half.header).field === 'lastName' ? 'firstName' : 'lastName', rank: 0 };
}

const ifAnyIsRead =
  (read) =>
  (meaning, { texts }) =>
    texts.length === 0 || texts.some((text) => !read(text).problem) ? meaning : OPEN;

// A company that has none of its own means something else by the word.
const ifCompanyHasAny = (meaning, { texts }, { groups }) =>
  texts.length === 0 || groups[meaning.field].length > 0 ? meaning : undefined;

const CHECKS = {
  role: roleOrJobTitle,
  fullName: wholeOrHalfName,
  status: ifAnyIsRead(readStatus),
  workdays: ifAnyIsRead(readWorkdays),
  regionId: ifCompanyHasAny,
  scheduleId: ifCompanyHasAny,
  emergencyName: (meaning, { texts }) => (texts.some((text) => /\d{3}/.test(text)) ? OPEN : meaning),
};

/** `sheet` has the `columns` and `body`, and the company's `leaveFields` and `groups`. */
export function suggestMeaning(column, sheet) {
  const meaning = meaningOf(column.header);
  if (meaning) return meaning.field in CHECKS ? CHECKS[meaning.field](meaning, column, sheet) : meaning;
  const leave = leaveMeaningsOf(column.header, sheet.leaveFields);
  if (leave.length === 1) return { field: leave[0].field, rank: 0 };
  return leave.length > 1 || mayMarkLeavers(column, sheet) ? OPEN : undefined;
}
