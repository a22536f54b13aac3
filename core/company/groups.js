// Regions, departments and schedules: the named groups that a person's dated terms put them in.
import { invalid } from '../common/errors.js';
import { distinct } from '../common/lists.js';
import { pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { decoder, insertRow, requireRow, updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { announceChangedTerms } from './changedDays.js';
import { requireFreeName } from './names.js';
import { describeTermsChange } from './rules/terms.js';

function groupsIn(table, what, json) {
  const decode = decoder({ flags: ['active'], json });
  const ofCompany = (db, p) => db.selectFrom(table).selectAll().where('companyId', '=', p.companyId);
  const selectAll = prepared((db, p) => ofCompany(db, p).orderBy('id'));
  const selectPage = pagedList(ofCompany, { toItem: decode });
  const selectTerms = preparedOne((db, p) => db.selectFrom(table).select('terms').where('id', '=', p.id));
  const list = async (ctx) => (await selectAll(ctx, { companyId: ctx.company.id })).map(decode);

  return {
    /** All of the company's, retired ones too, oldest first. */
    list,
    page: (ctx, query) => selectPage(ctx, { ...query, companyId: ctx.company.id }),
    require: async (ctx, id) => decode(await requireRow(ctx, table, id, what)),

    /** The dated terms of each, by id. The ids must come from stored terms. */
    async readTerms(ctx, ids) {
      const read = async (id) => [id, JSON.parse((await selectTerms(ctx, { id })).terms)];
      return Object.fromEntries(await Promise.all(distinct(ids).map(read)));
    },

    /** Refuses `field` unless each of the ids is one that is in use. */
    async requireInUse(ctx, field, ids) {
      if (ids.length === 0) return;
      const inUse = (await list(ctx)).filter(({ active }) => active).map(({ id }) => id);
      if (!ids.every((id) => inUse.includes(id)))
        throw invalid({ [field]: `Choose among the company's ${what}s that are in use.` });
    },

    async create(ctx, { active = true, ...fields }) {
      requireFreeName(await list(ctx), fields.name, what);
      ctx.audit({ details: { name: fields.name } });
      return insertRow(ctx, table, { id: ctx.newId(), companyId: ctx.company.id, active, ...fields });
    },

    async update(ctx, before, fields) {
      requireFreeName(await list(ctx), fields.name, what, before);
      await updateRow(ctx, table, before.id, fields);
      const { terms, ...changes } = describeChanges(before, fields);
      if (terms) await announceChangedTerms(ctx, before, terms.to);
      ctx.audit({
        details: { name: before.name },
        changes: { ...changes, ...(terms && describeTermsChange(terms.from, terms.to)) },
      });
      return { ...before, ...fields };
    },
  };
}

export const regions = groupsIn('regions', 'region', ['terms']);
export const departments = groupsIn('departments', 'department', []);
export const schedules = groupsIn('schedules', 'schedule', ['terms']);

/** By the field of a person's terms that names one. */
export const GROUPS = { regionId: regions, departmentId: departments, scheduleId: schedules };
