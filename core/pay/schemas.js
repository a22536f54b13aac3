import {
  choice,
  flag,
  id,
  integer,
  listOf,
  note,
  pageQuery,
  queryOf,
  record,
  satisfying,
  text,
} from '../common/fields.js';
import { isDate } from '../common/dates.js';
import { LIMITS } from '../common/limits.js';
import { isPeriodOf, KINDS } from './rules/periods.js';
import { REVIEW_GROUPS } from './rules/review.js';

export const DELIVERY_GROUPS = ['missing', 'unopened', 'opened', 'paper'];

const PERIOD_HINTS = {
  payslip: 'Enter a month, as YYYY-MM.',
  tax_statement: 'Enter the year in which the tax year starts.',
};

const whichPeriod = {
  kind: choice(Object.keys(KINDS)).required(),
  period: text()
    .required()
    .when('kind', ([kind], schema) =>
      Object.hasOwn(KINDS, String(kind))
        ? satisfying(schema, (period) => isPeriodOf(kind, period), PERIOD_HINTS[kind])
        : schema,
    ),
};

const whatIsPublished = {
  ...whichPeriod,
  formName: text().nullable(),
  title: text().nullable(),
  taxYearStart: satisfying(
    text(),
    (day) => isDate(`2001-${day}`),
    'Enter a day of the year, as MM-DD.',
  ).nullable(),
  corrected: flag(),
  spansTwoYears: flag().when('kind', ([kind], schema) =>
    kind === 'payslip' ? schema.notOneOf([true], 'Only a tax year can span two years.') : schema,
  ),
};

const howToRead = { numberLabel: text().nullable(), unnamedPagesFollow: flag() };

const mode = choice(['replace', 'add']);

export const documentSchema = record({
  ...whatIsPublished,
  employeeId: id().required(),
  fileId: id().required(),
  mode,
  replacesId: id(),
  despiteOtherNumber: flag(),
});

export const batchSchema = record({
  ...whatIsPublished,
  ...howToRead,
  fileIds: listOf(id(), LIMITS.zipEntries).min(1, 'Add a PDF or a ZIP.').required(),
  split: flag(),
});

export const MOST_NAME_BOXES = 3;
const place = () => integer(0, 1_000_000);

export const pointedSchema = record({
  entryId: id().required(),
  number: place().required('Tap the employee number or email.'),
  name: listOf(place(), MOST_NAME_BOXES).min(1, 'Tap the name.').required(),
});

export const rereadSchema = record({
  ...howToRead,
  pointed: pointedSchema.default(undefined),
  forgetLayout: flag(),
});

export const acceptanceQuery = queryOf({ entries: flag(), unchecked: flag() });

export const pageSchema = record({ page: integer(1, 1_000_000).required() });

export const publishSchema = record({ mode });

export const entrySchema = record({ employeeId: id().nullable(), dropped: flag() });

export const withdrawalSchema = record({
  reason: note().required('Say why it is withdrawn.'),
  restoreReplaced: flag(),
});

export const consentSchema = record({ given: flag().required() });

export const ownDocumentsQuery = pageQuery({ kind: choice(Object.keys(KINDS)) });

export const entriesQuery = pageQuery({ show: choice(REVIEW_GROUPS) });

export const entryQuery = queryOf({ show: choice(REVIEW_GROUPS) });

export const periodQuery = queryOf(whichPeriod);

export const deliveriesQuery = pageQuery({ ...whichPeriod, show: choice(DELIVERY_GROUPS), employeeId: id() });
