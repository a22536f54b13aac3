// The delivery report: for one period, who has a document, who opened it, who is missing and who needs paper.
import { can } from '../common/permissions.js';
import { forIds } from '../database/idLists.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { searchableList } from '../people/search.js';
import { current, PERSON_COLUMNS, toAdminDocument } from './records.js';
import { periodBounds } from './rules/periods.js';
import { DELIVERY_GROUPS } from './schemas.js';

const documentsOfRow = (eb, p) =>
  eb
    .selectFrom('payDocuments')
    .select('payDocuments.id')
    .whereRef('employeeId', '=', 'employees.id')
    .where('kind', '=', p.kind)
    .where('period', '=', p.period);

const hasDocument = (eb, p) => eb.exists(documentsOfRow(eb, p).$call(current));
const hasUnopened = (eb, p) => eb.exists(documentsOfRow(eb, p).$call(current).where('openedAt', 'is', null));

const hasConsented = (eb) =>
  eb.exists(
    eb
      .selectFrom('payConsents')
      .select('given')
      .whereRef('payConsents.id', '=', 'employees.id')
      .where('given', '=', 1),
  );

const hasPassword = (eb) =>
  eb.exists(
    eb
      .selectFrom('credentials')
      .select('credentials.id')
      .whereRef('credentials.id', '=', 'employees.id')
      .where('passwordHash', 'is not', null),
  );

const isReachable = (eb) =>
  eb.and([eb.or([eb('active', '=', 1), eb('documentsOnly', '=', 1)]), hasPassword(eb)]);

const wasEmployed = (eb, p) =>
  eb.and([
    eb.or([eb('joinDate', 'is', null), eb('joinDate', '<=', p.to)]),
    eb.or([eb('endDate', '>=', p.from), eb.and([eb('endDate', 'is', null), eb('active', '=', 1)])]),
  ]);

const IS_IN_GROUP = {
  missing: (eb, p) => eb.and([wasEmployed(eb, p), eb('erasedAt', 'is', null), eb.not(hasDocument(eb, p))]),
  unopened: hasUnopened,
  opened: (eb, p) => eb.and([hasDocument(eb, p), eb.not(hasUnopened(eb, p))]),
  // Someone who cannot sign in needs paper whatever they agreed to.
  paper: (eb, p) =>
    eb.or([
      eb.not(isReachable(eb)),
      eb.and([eb(eb.cast(eb.val(p.needsConsent), 'integer'), '=', 1), eb.not(hasConsented(eb))]),
    ]),
};

const isDelivered = (eb, p) =>
  eb.or([IS_IN_GROUP.opened(eb, p), eb.and([hasDocument(eb, p), isReachable(eb)])]);

const staff = (db, p) => db.selectFrom('employees').where('companyId', '=', p.companyId);

export const expectedIn = (db, p) => staff(db, p).where((eb) => IS_IN_GROUP.missing(eb, p));

const isReported = (eb, p) => eb.or([wasEmployed(eb, p), eb.exists(documentsOfRow(eb, p))]);

const reported = (db, p) => staff(db, p).where((eb) => isReported(eb, p));

const asFlag = (eb, condition) => eb.case().when(condition).then(1).else(0).end();

const listOf = (isListed) =>
  searchableList((query, p) =>
    query
      .where((eb) => isListed(eb, p))
      .select([...PERSON_COLUMNS, 'active', 'documentsOnly'])
      .select((eb) => [
        asFlag(eb, hasConsented(eb)).as('consented'),
        asFlag(eb, hasPassword(eb)).as('activated'),
        asFlag(eb, IS_IN_GROUP.paper(eb, p)).as('needsPaper'),
      ]),
  );

const listGroup = (group) => listOf((eb, p) => eb.and([isReported(eb, p), IS_IN_GROUP[group](eb, p)]));

const LISTS = {
  everyone: listOf(isReported),
  onePerson: listOf((eb, p) => eb('id', '=', p.employeeId)),
  ...Object.fromEntries(DELIVERY_GROUPS.map((group) => [group, listGroup(group)])),
};

const selectLatest = preparedOne((db, p) =>
  db
    .selectFrom('payDocuments')
    .select(['spansTwoYears', 'taxYearStart', 'formName'])
    .where('companyId', '=', p.companyId)
    .where('kind', '=', p.kind)
    .where('period', '=', p.period)
    .orderBy('id', 'desc')
    .limit(1),
);

/** Who is expected depends on when the tax year starts, which its latest document tells. */
export async function slotsOf(ctx, query) {
  const needsConsent = ctx.company.requireDeliveryConsent && query.kind === 'tax_statement';
  const asked = { ...query, companyId: ctx.company.id, needsConsent };
  const latest = await selectLatest(ctx, asked);
  return {
    ...asked,
    spansTwoYears: Boolean(latest?.spansTwoYears),
    ...periodBounds({ ...query, ...latest }),
  };
}

export async function listDeliveries(ctx, query) {
  const list = query.employeeId ? LISTS.onePerson : LISTS[query.show ?? 'everyone'];
  // One person is found by their id, not by walking the names.
  const page = await list(ctx, { ...(await slotsOf(ctx, query)), newestFirst: Boolean(query.employeeId) });
  const documents = new Map(page.items.map(({ id }) => [id, []]));
  const rows = await forIds(ctx, [...documents.keys()], (ids) =>
    ctx.db
      .selectFrom('payDocuments')
      .selectAll()
      .where('employeeId', 'in', ids)
      .where('kind', '=', query.kind)
      .where('period', '=', query.period)
      .orderBy('id', 'desc'),
  );
  for (const row of rows) documents.get(row.employeeId).push(toAdminDocument(row));
  const items = page.items.map(({ active, documentsOnly, activated, consented, needsPaper, ...person }) => ({
    ...person,
    canSignIn: can({ active, documentsOnly }, 'signedIn'),
    activated: Boolean(activated),
    consented: Boolean(consented),
    needsPaper: Boolean(needsPaper),
    documents: documents.get(person.id),
  }));
  return { ...page, items };
}

const selectCounts = preparedOne((db, p) =>
  reported(db, p).select((eb) => [
    eb.fn.countAll().as('everyone'),
    eb.fn.countAll().filterWhere(isDelivered(eb, p)).as('delivered'),
    ...DELIVERY_GROUPS.map((group) => eb.fn.countAll().filterWhere(IS_IN_GROUP[group](eb, p)).as(group)),
  ]),
);

export async function countDeliveries(ctx, query) {
  const slots = await slotsOf(ctx, query);
  return { ...(await selectCounts(ctx, slots)), spansTwoYears: slots.spansTwoYears };
}

const selectUnopened = prepared((db, p) =>
  db
    .selectFrom('payDocuments')
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select(['payDocuments.id', 'employeeId', 'kind'])
    .where('payDocuments.companyId', '=', p.companyId)
    .where('kind', '=', p.kind)
    .where('period', '=', p.period)
    .where('openedAt', 'is', null)
    .where(isReachable)
    .$call(current),
);

/** A period's documents that their owners could open, and have not. */
export const listUnopened = (ctx, period) => selectUnopened(ctx, { ...period, companyId: ctx.company.id });

/** Those of these documents that still stand, unopened. */
export async function filterUnopened(ctx, documentIds) {
  const rows = await forIds(ctx, documentIds, (ids) =>
    ctx.db
      .selectFrom('payDocuments')
      .select('id')
      .where('id', 'in', ids)
      .where('openedAt', 'is', null)
      .$call(current),
  );
  return new Set(rows.map(({ id }) => id));
}
