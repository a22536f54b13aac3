import { sql } from 'kysely';

const NEW_COLUMNS = {
  employees: { permissions: "text not null default '[]'" },
  claimTemplateVersions: {
    rates: "text not null default '[]'",
    yearlyLimits: "text not null default '[]'",
    yearStartsOn: "text not null default '01-01'",
    asksTax: 'integer not null default 0',
    taxRates: "text not null default '[]'",
  },
  claims: { payable: 'bigint not null default 0' },
  claimItems: {
    payable: 'bigint',
    unitRate: 'text',
    taxRate: 'text',
    taxAmount: 'bigint',
    values: 'text',
    cuts: 'text',
  },
  claimExports: { owedCount: 'integer not null default 0', voidedAt: 'text' },
};

const dateIn = (timeZone, instant) => new Date(instant).toLocaleDateString('sv', { timeZone });

/** Each change of rate holds from the day that it was saved. One replaced within its day was a mistake. */
async function dateRates(db) {
  const versions = await db
    .selectFrom('claimTemplateVersions as versions')
    .innerJoin('claimTemplates as templates', 'templates.id', 'templateId')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['templateId', 'versions.version', 'unitName', 'unitRate', 'savedAt', 'terms'])
    .orderBy('templateId')
    .orderBy('versions.version')
    .execute();
  let unit;
  let changes = [];
  for (const { templateId, version, unitName, unitRate: rate, savedAt, terms } of versions) {
    const ownUnit = `${templateId} ${unitName?.toLowerCase()}`;
    if (ownUnit !== unit) changes = [];
    unit = ownUnit;
    if (!rate) continue;
    if (changes.at(-1)?.rate !== rate) {
      const from = dateIn(JSON.parse(terms)[0].timezone, savedAt);
      changes = [...changes.filter((change) => change.from < from), { from, rate }];
    }
    const rates = JSON.stringify([{ ...changes[0], from: null }, ...changes.slice(1)]);
    await db
      .updateTable('claimTemplateVersions')
      .set({ rates })
      .where('templateId', '=', templateId)
      .where('version', '=', version)
      .execute();
  }
}

export default async function claimPolicies({ db, addColumns, createIndex }) {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) await addColumns(table, columns);

  // It holds the file's `contentKey`, which every copy of one picture shares.
  await sql`alter table "claimItems" rename column "receiptSha256" to "receiptKey"`.execute(db);

  // `exportId` is the one export that pays a claim: the one that paid it, or else the first that listed it.
  await sql`alter table claims rename column "paidByExportId" to "exportId"`.execute(db);
  await createIndex('claimsByExport', 'claims', ['companyId', 'exportId', 'approvedOn', 'id'], {
    where: "status = 'approved'",
  });
  await sql`update claims set payable = total, "exportId" = coalesce("exportId",
    (select min("exportId") from "exportedClaims" where "claimId" = claims.id))`.execute(db);
  await sql`update "claimExports" set "owedCount" = (select count(*) from claims where status = 'approved'
    and claims."companyId" = "claimExports"."companyId" and "exportId" = "claimExports".id)`.execute(db);

  await sql`update "claimItems" set payable = amount, "unitRate" = (
    select versions."unitRate" from claims join "claimTemplateVersions" as versions
    on versions."templateId" = claims."templateId" and versions.version = claims."templateVersion"
    where claims.id = "claimItems"."claimId")`.execute(db);
  await dateRates(db);
}
