// What each person has on record in the company's own sections. Sensitive values are stored whole.
import { pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { decoder } from '../database/rows.js';
import { shownValues } from './rules.js';

const selectValues = preparedOne((db, p) =>
  db
    .selectFrom('sectionValues')
    .select('values')
    .where('employeeId', '=', p.employeeId)
    .where('sectionId', '=', p.sectionId),
);

export const readValues = async (ctx, employeeId, sectionId) =>
  JSON.parse((await selectValues(ctx, { employeeId, sectionId }))?.values ?? '{}');

export const saveValues = prepared((db, p) =>
  db
    .insertInto('sectionValues')
    .values({ employeeId: p.employeeId, sectionId: p.sectionId, values: p.values })
    .onConflict((clash) => clash.columns(['employeeId', 'sectionId']).doUpdateSet({ values: p.values })),
);

export const listValuesIn = pagedList(
  (db, p) =>
    db
      .selectFrom('sectionValues')
      .select(['employeeId as id', 'values'])
      .where('sectionId', '=', p.sectionId),
  { idColumn: 'employeeId', toItem: ({ id, values }) => ({ employeeId: id, values: JSON.parse(values) }) },
);

const selectInUse = prepared((db, p) =>
  db
    .selectFrom('profileSections')
    .leftJoin('sectionValues', (join) =>
      join.onRef('sectionId', '=', 'id').on('employeeId', '=', p.employeeId),
    )
    .select(['id', 'name', 'fields', 'proofRequired', 'adminOnly', 'values'])
    .where('companyId', '=', p.companyId)
    .where('active', '=', 1)
    .orderBy('id'),
);

const decode = decoder({ flags: ['proofRequired', 'adminOnly'], json: ['fields', 'values'] });

/** The sections in use, each with one person's `values`. `options` are those of `shownValues`. */
export async function readSectionsOf(ctx, employeeId, options) {
  const sections = (await selectInUse(ctx, { employeeId, companyId: ctx.company.id })).map(decode);
  for (const section of sections) section.values = shownValues(section.fields, section.values ?? {}, options);
  return sections;
}
