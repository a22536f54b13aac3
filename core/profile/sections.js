// The sections that a company adds to the profile.
import { toStoredFields } from '../common/customFields.js';
import { invalid } from '../common/errors.js';
import { requireExpected } from '../common/expected.js';
import { requireFreeName } from '../company/names.js';
import { prepared } from '../database/prepared.js';
import { decoder, findRow, insertRow, requireRow, updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { followSection } from './expiries.js';
import { everyFieldOf, hasSensitive, MOST_SECTIONS_IN_USE } from './rules.js';

const toSection = decoder({
  flags: ['proofRequired', 'adminOnly', 'active'],
  json: ['fields', 'formerFields'],
});

const selectSections = prepared((db, p) =>
  db.selectFrom('profileSections').selectAll().where('companyId', '=', p.companyId).orderBy('id'),
);

const closeProofs = prepared((db, p) =>
  db
    .updateTable('fileUses')
    .set({ purpose: 'sensitive' })
    .where(
      'itemId',
      'in',
      db
        .selectFrom('profileChanges')
        .select('id')
        .where(
          'employeeId',
          'in',
          db.selectFrom('employees').select('id').where('companyId', '=', p.companyId),
        )
        .where('section', '=', p.id),
    ),
);

/** Retired ones too, oldest first. */
export const listSections = async (ctx) =>
  (await selectSections(ctx, { companyId: ctx.company.id })).map(toSection);

export async function findSection(ctx, id) {
  const row = await findRow(ctx, 'profileSections', id);
  return row && toSection(row);
}

/** Values are stored by key, so a key must go on meaning the same kind of value, as well guarded. */
function requireSameMeaning(fields, earlierFields) {
  for (const [index, field] of fields.entries()) {
    const earlier = earlierFields.find(({ key }) => key === field.key) ?? field;
    if (earlier.type !== field.type)
      throw invalid({ [`fields.${index}.type`]: 'A saved field keeps its type. Remove it and add another.' });
    if (earlier.sensitive && !field.sensitive) {
      throw invalid({
        [`fields.${index}.sensitive`]: 'A sensitive field stays sensitive. Remove it and add another.',
      });
    }
  }
}

async function requireRoom(ctx, section, before) {
  const sections = await listSections(ctx);
  requireFreeName(sections, section.name, 'section', before);
  const others = sections.filter(({ id, active }) => active && id !== section.id);
  if (section.active && others.length >= MOST_SECTIONS_IN_USE)
    throw invalid({ active: `At most ${MOST_SECTIONS_IN_USE} sections can be in use. Retire one first.` });
}

const audited = ({ name, proofRequired, adminOnly, active, fields }) => ({
  name,
  proofRequired,
  adminOnly,
  active,
  fields: fields.map(({ label, sensitive }) => (sensitive ? `${label} (sensitive)` : label)),
});

export async function createSection(ctx, { fields, ...settings }) {
  const section = {
    id: ctx.newId(),
    companyId: ctx.company.id,
    proofRequired: false,
    adminOnly: false,
    active: true,
    ...settings,
    fields: toStoredFields(fields, [], 1),
    formerFields: [],
    version: 1,
  };
  await requireRoom(ctx, section);
  ctx.audit({ details: { name: section.name }, changes: describeChanges({}, audited(section)) });
  return insertRow(ctx, 'profileSections', section);
}

export async function changeSection(ctx, id, { version: expectedVersion, ...body }) {
  const before = toSection(await requireRow(ctx, 'profileSections', id, 'section'));
  const version = before.version + 1;
  const fields = body.fields ? toStoredFields(body.fields, before.fields, version) : before.fields;
  requireExpected(
    before,
    expectedVersion && { version: expectedVersion },
    'Someone changed this section while you were editing it. Open it again to see their version.',
    { ...body, fields },
  );
  requireSameMeaning(fields, everyFieldOf(before));
  const formerFields = everyFieldOf(before).filter((former) => !fields.some(({ key }) => key === former.key));
  const changes = { ...body, fields, formerFields, version };
  const after = { ...before, ...changes };
  await requireRoom(ctx, after, before);

  await updateRow(ctx, 'profileSections', id, changes);
  if (hasSensitive(fields) && !hasSensitive(before.fields)) await closeProofs(ctx, after);
  await followSection(ctx, before, after);
  ctx.audit({ details: { name: before.name }, changes: describeChanges(audited(before), audited(after)) });
  return after;
}
