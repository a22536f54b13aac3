// A plan as the API answers it, with names in place of ids.
import { FIELD_TITLES } from './fields.js';
import { balanceChangeOf, leaveChangesOf } from './leave.js';
import { mapWithPauses } from './pauses.js';
import { isSame } from './values.js';
import { writeWorkdays } from './weeks.js';

const TITLES = { ...FIELD_TITLES, emergencyContact: 'Emergency contact' };

function wordingOf({ nameOf, groups, facts }) {
  const writers = {
    approverId: nameOf,
    departmentId: groups.nameOf,
    regionId: groups.nameOf,
    scheduleId: groups.nameOf,
    siteIds: (ids) => ids.map((id) => facts.sites.find((site) => site.id === id).name).join(', ') || null,
    workdays: writeWorkdays,
    emergencyContact: (contact) => Object.values(contact).filter(Boolean).join(', '),
  };
  return (field, value) => (value !== null && field in writers ? writers[field](value) : value);
}

function changesOf(row, inWords) {
  const { stored, values } = row;
  return [
    ...Object.keys(values)
      .filter((field) => !isSame(stored[field], values[field]))
      .map((field) => ({
        column: TITLES[field],
        from: inWords(field, stored[field]),
        to: inWords(field, values[field]),
      })),
    ...leaveChangesOf(row).map(({ column, from, days: to }) => ({ column, from, to })),
  ];
}

const keptOf = ({ stored, passedOver, leave }, inWords) => [
  ...Object.entries(passedOver).map(([field, value]) => ({
    column: TITLES[field],
    value: inWords(field, stored[field]),
    inFile: inWords(field, value),
  })),
  ...leave.kept.map(({ column, from, days }) => ({ column, value: from, inFile: days })),
];

function actionOf({ errors, before, note }, changes) {
  if (errors.length > 0) return 'error';
  if (!before && !note) return 'create';
  return changes.length > 0 ? 'update' : 'unchanged';
}

function describeRow(row, inWords, { isStored, query }) {
  const { line, before, after, values, errors, note = null } = row;
  const changes = before && errors.length === 0 ? changesOf(row, inWords) : [];
  return {
    line,
    action: actionOf(row, changes),
    employee: {
      id: before || (isStored && !note) ? after.id : null,
      ...values,
      active: after.active,
      approverName: inWords('approverId', values.approverId),
      departmentName: inWords('departmentId', values.departmentId),
      regionName: inWords('regionId', values.regionId),
      scheduleName: inWords('scheduleId', values.scheduleId),
      siteNames: inWords('siteIds', values.siteIds),
    },
    entitlements: row.entitlements.map((entitlement) => {
      const { leaveTypeId, ...figures } = balanceChangeOf(entitlement, query);
      return { name: entitlement.leaveType.name, ...figures };
    }),
    changes,
    kept: keptOf(row, inWords),
    note,
    errors,
  };
}

export async function describePlan(ctx, plan, options) {
  const inWords = wordingOf(plan);
  const { rows, groups, facts } = plan;
  const changesTerms = rows.some(({ before, after }) => before && before.terms !== after.terms);
  return {
    rows: await mapWithPauses(ctx, rows, (row) => describeRow(row, inWords, options)),
    newAdmins: rows
      .filter(({ base, after }) => after.role === 'admin' && base.role !== 'admin')
      .map(({ after }) => after.fullName),
    newDepartments: groups.newDepartments.map(({ name }) => name),
    effectiveFrom: changesTerms ? facts.effectiveFrom : null,
  };
}
