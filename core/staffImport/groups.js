// Departments, regions and schedules, which a sheet gives by name.
import { inUseFirst } from '../common/lists.js';
import { GROUPS } from '../company/groups.js';
import { insertRows } from '../database/rows.js';
import { quote } from './cells.js';
import { nameKey } from './names.js';

export const GROUP_FIELDS = Object.keys(GROUPS);

/** The company's groups, by the field that names one. */
export const listGroups = async (ctx) =>
  Object.fromEntries(
    await Promise.all(GROUP_FIELDS.map(async (field) => [field, await GROUPS[field].list(ctx)])),
  );

/** Finds groups by name. Departments that the company lacks gather in `newDepartments`. */
export function groupFinder(ctx, groups, { createDepartments }) {
  const byId = new Map();
  const byName = new Map();
  const newDepartments = [];

  function add(field, group) {
    byId.set(group.id, group);
    // Two names may differ only in an accent, so the exact one is tried first.
    for (const key of [`${field}=${group.name}`, `${field} ${nameKey(group.name)}`]) {
      if (!byName.has(key)) byName.set(key, group);
    }
    return group;
  }
  for (const field of GROUP_FIELDS) for (const group of groups[field].toSorted(inUseFirst)) add(field, group);

  function find(field, name) {
    const known = byName.get(`${field}=${name}`) ?? byName.get(`${field} ${nameKey(name)}`);
    if (known || field !== 'departmentId') return known;
    newDepartments.push(add(field, { id: ctx.newId(), name, active: true, isNew: true }));
    return newDepartments.at(-1);
  }

  /** The `ids` for the names among `fields`, and the `problems`. A retired group may stay with whoever `held` it. */
  function resolve(fields, held) {
    const [ids, problems] = [{}, {}];
    for (const field of GROUP_FIELDS.filter((key) => fields[key])) {
      const group = find(field, fields[field]);
      if (!group)
        problems[field] = `None is named ${quote(fields[field])}. Add it first, or correct the name.`;
      else if (group.isNew && !createDepartments)
        problems[field] = `${quote(group.name)} is new. Choose to create it, or correct the name.`;
      else if (!group.active && group.id !== held[field])
        problems[field] = `${quote(group.name)} is retired.`;
      else ids[field] = group.id;
    }
    return { ids, problems };
  }

  return { resolve, newDepartments, nameOf: (id) => byId.get(id)?.name ?? null };
}

export async function storeDepartments(ctx, departments) {
  const rows = departments.map(({ id, name }) => ({ id, companyId: ctx.company.id, name, active: true }));
  await insertRows(ctx, 'departments', rows);
  for (const { id, name } of rows)
    ctx.audit({ kind: 'people', action: 'department_added', recordId: id, details: { name } });
}
