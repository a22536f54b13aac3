// The staff in the import's own columns, so that the file can be edited and brought back.
import { distinct } from '../common/lists.js';
import { listSites } from '../company/sites.js';
import { listLeaveTypes, readBalancesOf } from '../leave/index.js';
import { takesDays } from '../leave/rules/days.js';
import { findEmployees } from '../people/records.js';
import { signInNameOf } from '../people/rules.js';
import { readEmergencyContacts } from '../profile/emergencyContacts.js';
import { dateColumn, exportDownload, numberColumn } from '../runtime/exports.js';
import { FIELD_TITLES } from './fields.js';
import { listGroups } from './groups.js';
import { ownDaysOf } from './leave.js';
import { everyone } from './roster.js';
import { valuesOf } from './values.js';
import { writeWorkdays } from './weeks.js';

const { firstName, middleName, lastName, status, ...TITLES } = FIELD_TITLES;
const DATES = ['dateOfBirth', 'joinDate', 'endDate'];

function cellsOf(values, nameOf) {
  const { emergencyContact: contact } = values;
  const cells = {
    ...values,
    approverId: nameOf(values.approverId),
    departmentId: nameOf(values.departmentId),
    regionId: nameOf(values.regionId),
    scheduleId: nameOf(values.scheduleId),
    siteIds: values.siteIds.map(nameOf).join('; '),
    workdays: values.workdays && writeWorkdays(values.workdays),
    emergencyName: contact?.name,
    emergencyRelationship: contact?.relationship,
    emergencyPhone: contact?.phone,
  };
  return Object.keys(TITLES).map((field) => cells[field]);
}

async function* staffRows(ctx, leaveTypes) {
  const named = [...(await listSites(ctx)), ...Object.values(await listGroups(ctx)).flat()];
  const names = new Map(named.map(({ id, name }) => [id, name]));
  for await (const page of everyone(ctx)) {
    const people = page.filter(signInNameOf);
    const managers = await findEmployees(ctx, distinct(people.flatMap(({ approverId }) => approverId ?? [])));
    for (const manager of managers) names.set(manager.id, signInNameOf(manager));
    const contacts = await readEmergencyContacts(
      ctx,
      people.map(({ id }) => id),
    );
    yield (await readBalancesOf(ctx, people, { asOf: ctx.today })).map(({ employee, balances }) => [
      ...cellsOf(valuesOf(employee, contacts.get(employee.id)?.[0], ctx.today), (id) => names.get(id)),
      ...leaveTypes.map(({ id }) => ownDaysOf(balances.find(({ leaveTypeId }) => leaveTypeId === id) ?? {})),
    ]);
  }
}

async function download(ctx, name, format, batchesOf) {
  const leaveTypes = (await listLeaveTypes(ctx)).filter(takesDays);
  const columns = [
    ...Object.entries(TITLES).map(([field, title]) => (DATES.includes(field) ? dateColumn(title) : title)),
    ...leaveTypes.map((type) => numberColumn(type.name)),
  ];
  return exportDownload(ctx, {
    name,
    format,
    sheets: [{ name: 'Staff', columns, batches: batchesOf(ctx, leaveTypes) }],
  });
}

export const exportStaff = (ctx, { format }) => download(ctx, `staff-${ctx.today}`, format, staffRows);

export const downloadTemplate = (ctx, { format }) => download(ctx, 'staff-template', format, () => []);
