// What leaves the server. A stored change holds sensitive values whole, so every answer goes through `showChangeIn`.
import { requireVisible, withTrail } from '../approvals/index.js';
import { forbidden } from '../common/errors.js';
import { findRow } from '../database/rows.js';
import { admitToSensitive, maySeeSensitive } from '../files/sensitive.js';
import { findEmployee } from '../people/records.js';
import {
  listChanges,
  listLaterChanges,
  listPendingChanges,
  readRelatives,
  requireChange,
} from './records.js';
import {
  actionOf,
  everyFieldOf,
  fieldsOf,
  hasSensitive,
  isBuiltIn,
  listsRelatives,
  particularsOf,
  pickFields,
  shownValues,
  wasAskedAgain,
} from './rules.js';
import { findSection, listSections } from './sections.js';
import { readSectionsOf, readValues } from './values.js';

/** A change to `ownSection` gains its `sectionName` and the `fields` that it touches, and is masked. */
export function showChangeIn(ownSection, change, options) {
  if (isBuiltIn(change.section)) return change;
  const fields = everyFieldOf(ownSection).filter(({ key }) => Object.hasOwn(change.after, key));
  const parts = ['before', 'after', 'current'].filter((part) => change[part]);
  return {
    ...change,
    sectionName: ownSection.name,
    fields,
    ...Object.fromEntries(parts.map((part) => [part, shownValues(fields, change[part], options)])),
  };
}

const asItem = ({ id, employeeId }) => ({ itemId: id, ownerId: employeeId });

const ownSectionOf = (ctx, { section }) => (isBuiltIn(section) ? null : findSection(ctx, section));

export const showChange = async (ctx, change, options) =>
  showChangeIn(await ownSectionOf(ctx, change), change, options);

export async function showChanges(ctx, changes, options) {
  const sections = changes.every(({ section }) => isBuiltIn(section)) ? [] : await listSections(ctx);
  const sectionOf = (change) => sections.find(({ id }) => id === change.section);
  return changes.map((change) => showChangeIn(sectionOf(change), change, options));
}

export async function listRelatives(ctx, employeeId) {
  const { emergency, family } = await readRelatives(ctx, employeeId);
  return { emergencyContacts: emergency, familyMembers: family };
}

/** `options` are those of `shownValues`, for the values on record. Pending ones are always masked. */
export async function readProfile(ctx, employee, options) {
  const [relatives, sections, pending] = await Promise.all([
    listRelatives(ctx, employee.id),
    readSectionsOf(ctx, employee.id, options),
    listPendingChanges(ctx, employee.id),
  ]);
  const shown = await showChanges(ctx, pending);
  const pendingChanges = await Promise.all(shown.map((change) => withTrail(ctx, change)));
  return { ...employee, ...relatives, sections, pendingChanges };
}

export async function listOwnChanges(ctx, query) {
  const page = await listChanges(ctx, { ...query, employeeId: ctx.caller.id });
  return { ...page, items: await showChanges(ctx, page.items) };
}

async function readRecord(ctx, { section, employeeId, after }) {
  if (section === 'particulars') return particularsOf(await findEmployee(ctx, employeeId));
  return listsRelatives(section) ? findRow(ctx, 'relatives', after.id) : readValues(ctx, employeeId, section);
}

/** While a request waits, `current` has today's values of its fields, and `movedFields` those changed since. */
async function withCurrent(ctx, change) {
  if (change.status !== 'pending' || actionOf(change) === 'add')
    return { ...change, current: null, movedFields: [] };
  const fields = fieldsOf(change);
  const current = pickFields(await readRecord(ctx, change), fields);
  const before = pickFields(change.before, fields);
  return { ...change, current, movedFields: fields.filter((field) => current[field] !== before[field]) };
}

export const canResend = async (ctx, change) =>
  ['rejected', 'withdrawn'].includes(change.status) &&
  !wasAskedAgain(change, await listLaterChanges(ctx, change));

/** A request as its approvers see it. Where it `isSensitive`, its document is as guarded as its values. */
export async function describeChange(ctx, change) {
  const ownSection = await ownSectionOf(ctx, change);
  const isSensitive = Boolean(ownSection) && hasSensitive(everyFieldOf(ownSection));
  const takesRequests = !ownSection || (ownSection.active && !ownSection.adminOnly);
  return {
    ...showChangeIn(ownSection, await withCurrent(ctx, change)),
    isSensitive,
    canSeeWhole: isSensitive && (await maySeeSensitive(ctx, asItem(change))),
    canResend: change.employeeId === ctx.caller.id && takesRequests && (await canResend(ctx, change)),
  };
}

const requireVisibleChange = async (ctx, id) => requireVisible(ctx, await requireChange(ctx, id), 'request');

export const readChange = async (ctx, id) =>
  withTrail(ctx, await describeChange(ctx, await requireVisibleChange(ctx, id)));

export async function readWholeChange(ctx, id) {
  const change = await requireVisibleChange(ctx, id);
  if (!(await admitToSensitive(ctx, asItem(change))))
    throw forbidden('Only an admin who is deciding this request can see its values whole.');
  return showChange(ctx, await withCurrent(ctx, change), { whole: true });
}
