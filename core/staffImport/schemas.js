import { choice, date, flag, queryOf, satisfying, text } from '../common/fields.js';
import { datingShape } from '../company/schemas.js';

const LONGEST_MAPPING = 10_000;

function isMapping(json) {
  try {
    const mapping = JSON.parse(json);
    return (
      json.startsWith('{') &&
      Object.values(mapping).every((field) => field === null || typeof field === 'string')
    );
  } catch {
    return false;
  }
}

export const importQuery = queryOf({
  dryRun: flag(),
  sheet: text(),
  encoding: text(),
  mapping: satisfying(
    text(LONGEST_MAPPING),
    isMapping,
    'Send a JSON object that gives each column a field or null.',
  ),
  dateOrder: choice(['dmy', 'mdy']),
  daysLeftOn: date(),
  effectiveFrom: datingShape.effectiveFrom,
  createDepartments: flag(),
  overwrite: flag(),
});
