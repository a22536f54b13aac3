// Audit rows and trail notes held English sentences. Each becomes a code and the values that it quoted.
import { sql } from 'kysely';

const ROWS_PER_PAGE = 1000;

const PLAIN_ACTIONS = {
  'Set up the server': 'server_set_up',
  'Signed in': 'signed_in',
  'Signed out': 'signed_out',
  'Activated the account': 'account_activated',
  'Changed the password': 'password_changed',
  'Reset the password with a code': 'password_reset',
  'Created the company': 'company_created',
  'Changed the settings': 'settings_changed',
  'Uploaded a file': 'file_uploaded',
  'Reported an error': 'error_reported',
  'Added an employee': 'employee_added',
  'Changed an employee': 'employee_changed',
  'Imported staff': 'staff_imported',
  'Exported one-time codes': 'codes_exported',
  'Issued a one-time code': 'code_issued',
  'Issued a one-time code from the command line': 'code_issued_by_command',
  'Named a deputy': 'deputy_named',
  'Removed a deputy': 'deputy_removed',
  'Clocked in': 'clocked_in',
  'Clocked out': 'clocked_out',
  'Asked for a time correction': 'time_correction_requested',
  'Entered a time correction': 'time_correction_entered',
  'Withdrew a time correction': 'time_correction_withdrawn',
  'Asked for a profile change': 'profile_change_requested',
  'Withdrew a profile change': 'profile_change_withdrawn',
  'Added an emergency contact': 'emergency_contact_added',
  'Changed an emergency contact': 'emergency_contact_changed',
  'Removed an emergency contact': 'emergency_contact_removed',
  'Added a family member': 'family_member_added',
  'Changed a family member': 'family_member_changed',
  'Removed a family member': 'family_member_removed',
  'Uploaded a batch of pay documents': 'pay_batch_uploaded',
  'Discarded a batch of pay documents': 'pay_batch_discarded',
  'Changed a match in a batch of pay documents': 'pay_batch_match_changed',
  'Accepted the suggestions in a batch of pay documents': 'pay_batch_suggestions_accepted',
  'Matched a batch of pay documents again': 'pay_batch_rematched',
  'Confirmed a batch of pay documents': 'pay_batch_confirmed',
  'Published a batch of pay documents': 'pay_batch_published',
  'Withdrew a batch of pay documents': 'pay_batch_withdrawn',
  'Published a pay document': 'pay_document_published',
  'Withdrew a pay document': 'pay_document_withdrawn',
  'Gave consent to electronic delivery': 'delivery_consent_given',
  'Withdrew consent to electronic delivery': 'delivery_consent_withdrawn',
  'Saved a draft claim': 'claim_draft_saved',
  'Deleted a draft claim': 'claim_draft_deleted',
  'Submitted a claim': 'claim_submitted',
  'Withdrew a claim': 'claim_withdrawn',
  'Copied a claim': 'claim_copied',
  'Exported claims': 'claims_exported',
  'Marked claims as paid': 'claims_marked_paid',
  'Marked claims as not paid': 'claims_marked_unpaid',
  'Applied for leave': 'leave_requested',
  'Cancelled a leave request': 'leave_withdrawn',
  'Asked to cancel leave': 'leave_cancellation_requested',
  'Recorded leave for someone': 'leave_recorded',
  "Shortened someone's leave": 'leave_shortened',
  "Recounted someone's leave": 'leave_recounted',
  "Cancelled someone's leave": 'leave_revoked',
  'Added a holiday': 'holiday_added',
  'Added holidays': 'holidays_added',
  'Set an entitlement': 'entitlement_set',
  'Adjusted a leave balance': 'balance_adjusted',
};

const ITEM_TYPES = ['leave', 'leave_cancellation', 'claim', 'profile', 'time_correction'];

/** `[sentence, code, details]` for the sentences that make up nearly all of a log, so that one statement converts them. */
const FIXED_ACTIONS = [
  ...Object.entries(PLAIN_ACTIONS).map(([sentence, code]) => [sentence, code, null]),
  ...ITEM_TYPES.flatMap((itemType) => {
    const request = `a ${itemType.replaceAll('_', ' ')} request`;
    return [
      [`Approved ${request}`, 'step_decided', { itemType, decision: 'approved' }],
      [`Rejected ${request}`, 'step_decided', { itemType, decision: 'rejected' }],
      [`Passed the last step of ${request}`, 'last_step_passed', { itemType }],
    ];
  }),
];

const holderName = (words) => (words === 'the admins' ? null : words);

const FLOW_RULES = new Map([
  ['Direct manager', 'direct_manager'],
  ['Any admin', 'admin'],
]);

const flowSteps = (words) =>
  words
    .split(' → ')
    .map((name) =>
      FLOW_RULES.has(name)
        ? { approverRule: FLOW_RULES.get(name) }
        : { approverRule: 'person', approverName: name },
    );

const flowChange = (field, { from, to }) => ({
  scope: field.replace(/Flow$/, ''),
  from: flowSteps(from),
  to: flowSteps(to),
});

const yearAfter = (field) => Number(field.slice(-4));
const typeAndYear = (field) => ({ typeName: field.slice(0, -5), year: yearAfter(field) });

/** Actions whose one change was in words too, as `[code, detailsOf(field, {from, to})]`. */
const WORDED_CHANGES = new Map([
  ['Changed an approval flow', ['flow_changed', flowChange]],
  ["Removed a section's approval flow", ['flow_removed', flowChange]],
  [
    'Removed a holiday',
    ['holiday_removed', (_, { from }) => ({ date: from.slice(0, 10), name: from.slice(11) })],
  ],
  [
    'Imported an entitlement',
    ['entitlement_imported', (field, change) => ({ ...typeAndYear(field), ...change })],
  ],
  [
    'Ran the leave year end',
    ['leave_year_closed', (field, { to }) => ({ year: yearAfter(field), people: to })],
  ],
  [
    'Granted leave days',
    [
      'leave_granted',
      (field, { to }) => {
        const [days, people] = to.split(' for each of ').map(Number);
        return { ...typeAndYear(field), days, people };
      },
    ],
  ],
  ...ITEM_TYPES.map((itemType) => [
    `Reassigned a ${itemType.replaceAll('_', ' ')} request`,
    ['step_reassigned', (_, { from, to }) => ({ itemType, fromName: holderName(from), toName: to })],
  ]),
]);

function convertAction({ action, changes }) {
  const named = /^(Added|Changed) the (site|claim template|leave type) (.*)$/s.exec(action);
  if (named) {
    const [, verb, what, name] = named;
    return { action: `${what.replace(' ', '_')}_${verb.toLowerCase()}`, details: { name }, changes };
  }
  if (!WORDED_CHANGES.has(action)) return { action: 'verbatim', details: { text: action }, changes };
  const [code, detailsOf] = WORDED_CHANGES.get(action);
  // Only a flow that was saved as it stood has no change.
  const [change] = Object.entries(JSON.parse(changes));
  return { action: code, details: change ? detailsOf(...change) : { from: [], to: [] }, changes: null };
}

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const DATE = String.raw`\d\d? \w+ \d{4}`;
const EXTENT = String.raw`[\d.]+ days? \(.*?\)`;

function dateOf(words) {
  const [day, month, year] = words.split(' ');
  const twoDigits = (number) => String(number).padStart(2, '0');
  return `${year}-${twoDigits(MONTHS.indexOf(month.slice(0, 3)) + 1)}-${twoDigits(day)}`;
}

function extentOf(words) {
  const [startDate, endDate = startDate] = words.match(new RegExp(DATE, 'g')).map(dateOf);
  return { days: Number.parseFloat(words), startDate, endDate };
}

const NOTES = Object.entries({
  no_manager: 'No manager is set, so this goes to the admins[.]',
  own_request: '(?<name>.*) cannot decide their own request, so this goes to the admins[.]',
  approver_left: '(?<name>.*) is no longer on the staff, so this goes to the admins[.]',
  not_an_approver: '(?<name>.*) is no longer an approver, so this goes to the admins[.]',
  only_admin: '(?<name>.*) is the only active admin, so may decide their own request[.]',
  approved_earlier: '(?<name>.*) approved an earlier step, so another admin decides this one[.]',
  step_passed: 'Counts as approved by (?<name>.*), who approved an earlier step and would be asked again[.]',
  deputy_stands_in: `(?<deputyName>.*) stands in for (?<name>.*) from (?<startDate>${DATE}) to (?<endDate>${DATE})[.]`,
  step_moved: 'Moved from (?<fromName>.*) to (?<toName>.*)[.]',
  step_reassigned: '(?<byName>.*) reassigned this from (?<fromName>.*) to (?<toName>.*)[.]',
  holder_removed: 'This is no longer with (?<name>.*)[.]',
  step_held_back: 'Back with (?<name>.*?), since it could not be approved[.] (?<refusal>.*)',
  time_correction_entered: 'Entered by an admin',
  leave_recorded: 'Recorded this leave',
  leave_revoked: 'Cancelled this leave',
  leave_shortened: `Shortened from (?<from>${EXTENT}) to (?<to>${EXTENT})`,
  leave_recounted: `Recounted from (?<from>${EXTENT}) to (?<to>${EXTENT})`,
  verbatim: '(?<text>.*)',
}).map(([code, pattern]) => [code, new RegExp(`^${pattern}$`, 's')]);

const VALUE_READERS = {
  startDate: dateOf,
  endDate: dateOf,
  from: extentOf,
  to: extentOf,
  fromName: holderName,
  toName: holderName,
};

function convertNote({ at, text }) {
  const [code, pattern] = NOTES.find(([, candidate]) => candidate.test(text));
  const values = Object.entries(pattern.exec(text).groups ?? {}).map(([key, words]) => [
    key,
    (VALUE_READERS[key] ?? String)(words),
  ]);
  return { at, code, ...Object.fromEntries(values) };
}

async function convertRows(db, table, condition, convert) {
  for (let lastId = ''; lastId !== undefined;) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where('id', '>', lastId)
      .where(...condition)
      .orderBy('id')
      .limit(ROWS_PER_PAGE)
      .execute();
    for (const row of rows) await db.updateTable(table).set(convert(row)).where('id', '=', row.id).execute();
    lastId = rows.at(-1)?.id;
  }
}

export default async function storedCodes({ db }) {
  await db.schema.alterTable('auditEntries').addColumn('details', 'text').execute();

  const sentences = FIXED_ACTIONS.map(([sentence]) => sentence);
  await convertRows(db, 'auditEntries', ['action', 'not in', sentences], (row) => {
    const converted = convertAction(row);
    return { ...converted, details: JSON.stringify(converted.details) };
  });
  const bySentence = (valueOf) =>
    sql`case action ${sql.join(
      FIXED_ACTIONS.map((entry) => sql`when ${entry[0]} then ${valueOf(entry)}`),
      sql` `,
    )} end`;
  await db
    .updateTable('auditEntries')
    .set({
      action: bySentence(([, code]) => code),
      details: bySentence(([, , details]) => details && JSON.stringify(details)),
    })
    .where('action', 'in', sentences)
    .execute();

  await convertRows(db, 'approvals', ['steps', 'like', '%"notes":[{%'], ({ steps }) => ({
    steps: JSON.stringify(JSON.parse(steps).map((step) => ({ ...step, notes: step.notes.map(convertNote) }))),
  }));
}
