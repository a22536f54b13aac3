// An export's files. Its items and receipts are streamed, a few claims at a time.
import { currencyDigits } from '../common/currencies.js';
import { byText, distinct } from '../common/lists.js';
import { findCompanyById } from '../company/records.js';
import { localDate } from '../runtime/zone.js';
import { everyPage, pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { chunksOf } from '../database/rows.js';
import { ZIP } from '../files/rules.js';
import { Download } from '../runtime/download.js';
import { dateColumn, exportDownload, numberColumn } from '../runtime/exports.js';
import { signLink } from '../runtime/signedLinks.js';
import { paidThrough, PAYABLE_SUM, payableOf, requireExport } from './finance.js';
import { toItem } from './records.js';
import { referenceOf } from './rules/claims.js';
import { valueOf } from '../common/customFields.js';
import { findTemplate } from './templates.js';

const CLAIMS_PER_READ = 25;
const ROWS_PER_WRITE = 200;
const FOLDER_NAME_LENGTH = 60;

const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
};

const textColumn = (title) => title;
const moneyColumn = (title, { currency }) => numberColumn(title, { decimals: currencyDigits(currency) });
const figureColumn = (title) => numberColumn(title);

const COLUMN_OF_FIELD = { number: figureColumn, date: dateColumn };

const COLUMNS = {
  Claim: [textColumn, ({ claim }) => referenceOf(claim.id)],
  Employee: [textColumn, ({ claim }) => claim.fullName],
  'Employee number': [textColumn, ({ claim }) => claim.employeeNumber],
  Email: [textColumn, ({ claim }) => claim.email],
  Template: [textColumn, ({ claim }) => claim.templateName],
  Date: [dateColumn, ({ item }) => item.date],
  Description: [textColumn, ({ item }) => item.description],
  Amount: [moneyColumn, ({ item }) => item.payable],
  Currency: [textColumn, ({ company }) => company.currency],
  Quantity: [figureColumn, ({ item }) => item.quantity],
  Unit: [textColumn, ({ template }) => template.unitName],
  'Unit rate': [figureColumn, ({ item }) => item.unitRate],
  'Original amount': [figureColumn, ({ item }) => item.originalAmount],
  'Original currency': [textColumn, ({ item }) => item.originalCurrency],
  'Exchange rate': [figureColumn, ({ item }) => item.rate],
  Receipt: [textColumn, ({ item }) => item.receiptPath],
  'Submitted on': [
    dateColumn,
    ({ claim, company }) => localDate(company.timezone, Date.parse(claim.submittedAt)),
  ],
  'Approved on': [dateColumn, ({ claim }) => claim.approvedOn],
  'Paid on': [dateColumn, ({ claim }) => claim.paidOn],
  'Claim ID': [textColumn, ({ claim }) => claim.id],
  'Amount claimed': [moneyColumn, ({ item }) => item.amount],
  'Tax included': [moneyColumn, ({ item }) => item.taxPaid],
  'Tax rate %': [figureColumn, ({ item }) => item.taxRate],
};

// A voided export has no files, so that nobody pays from them.
const WITH_FILES = ['unpaid', 'paid', 'report'];

const findOwner = preparedOne((db, p) =>
  db.selectFrom('claimExports').select('companyId').where('id', '=', p.id),
);

const entriesOf = (db, p) => db.selectFrom('exportedClaims as entry').where('entry.exportId', '=', p.id);

const claimsOf = (db, p) => entriesOf(db, p).innerJoin('claims', 'claims.id', 'entry.claimId');

const selectVersionsUsed = prepared((db, p) =>
  claimsOf(db, p)
    .select(['templateId', 'templateVersion'])
    .distinct()
    .orderBy('templateId')
    .orderBy('templateVersion', 'desc'),
);

const listClaims = pagedList(
  (db, p) =>
    claimsOf(db, p)
      .innerJoin('employees', 'employees.id', 'claims.employeeId')
      .selectAll('claims')
      .select(['fullName', 'employeeNumber', 'email']),
  { idColumn: 'entry.claimId' },
);

const selectItemsBetween = prepared((db, p) =>
  entriesOf(db, p)
    .innerJoin('claimItems as item', 'item.claimId', 'entry.claimId')
    .leftJoin('files', 'files.id', 'item.receiptFileId')
    .selectAll('item')
    .select('files.mediaType')
    .where('entry.claimId', '>=', p.firstId)
    .where('entry.claimId', '<=', p.lastId)
    .orderBy('entry.claimId')
    .orderBy('item.position'),
);

const selectOwed = prepared((db, p) =>
  paidThrough(db.selectFrom('claims'), p)
    .innerJoin('employees', 'employees.id', 'claims.employeeId')
    .select(['fullName', 'employeeNumber', 'email', ...PAYABLE_SUM])
    .select(({ fn }) => fn.countAll().as('claimCount'))
    .groupBy('employees.id'),
);

/** A folder for each person, with nothing in its name that a file system would refuse or obey. */
function receiptPathOf(claim, { date, position, mediaType }) {
  const words = claim.fullName.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  const folder = [...words].slice(0, FOLDER_NAME_LENGTH).join('').trim() || 'Employee';
  return `${folder}/${date} ${referenceOf(claim.id)} item ${position + 1}.${EXTENSIONS[mediaType]}`;
}

/** Yields a few claims at a time, each with its `items`. Items that share a receipt share its path. */
async function* exportedClaims(ctx, id) {
  for await (const claims of everyPage(ctx, listClaims, { id }, CLAIMS_PER_READ)) {
    const byId = new Map(claims.map((claim) => [claim.id, { ...claim, items: [], receipts: new Map() }]));
    for (const row of await selectItemsBetween(ctx, {
      id,
      firstId: claims.at(-1).id,
      lastId: claims[0].id,
    })) {
      const claim = byId.get(row.claimId);
      const { receiptFileId: fileId } = row;
      if (fileId && !claim.receipts.has(fileId)) claim.receipts.set(fileId, receiptPathOf(claim, row));
      claim.items.push({ ...toItem(row, ctx.company.currency), receiptPath: claim.receipts.get(fileId) });
    }
    yield [...byId.values()];
  }
}

/** Fields of one label share a column across templates. Within a row, each heading is made distinct. */
function fieldsByHeading({ fields }) {
  const headed = new Map();
  for (const field of fields) {
    let heading = field.label;
    for (let n = 2; headed.has(heading) || Object.hasOwn(COLUMNS, heading); n += 1)
      heading = `${field.label} (${n})`;
    headed.set(heading, field);
  }
  return headed;
}

const versionKey = ({ templateId, templateVersion }) => `${templateId} ${templateVersion}`;

async function readVersionsUsed(ctx, id) {
  const versions = new Map();
  for (const used of await selectVersionsUsed(ctx, { id })) {
    const template = await findTemplate(ctx, used.templateId, used.templateVersion);
    versions.set(versionKey(used), { template, fields: fieldsByHeading(template) });
  }
  return versions;
}

/** A number that was asked once for the claim stands on its first row alone, so that its column adds up. */
function toCell(field, claimValues, item, isFirstRow) {
  if (!field || (field.type === 'number' && !field.perItem && !isFirstRow)) return null;
  return valueOf(field.perItem ? item.values : claimValues, field.key);
}

async function* itemRows(ctx, id, versions, headings) {
  const cellMakers = Object.values(COLUMNS).map(([, cellOf]) => cellOf);
  const rowsOf = (claim) => {
    const { template, fields } = versions.get(versionKey(claim));
    const values = JSON.parse(claim.values);
    return claim.items.map((item, index) => [
      ...cellMakers.map((make) => make({ claim, item, template, company: ctx.company })),
      ...headings.map((heading) => toCell(fields.get(heading), values, item, index === 0)),
    ]);
  };
  for await (const claims of exportedClaims(ctx, id)) yield* chunksOf(claims.flatMap(rowsOf), ROWS_PER_WRITE);
}

async function* receiptEntries(ctx, id) {
  for await (const claims of exportedClaims(ctx, id)) {
    for (const [fileId, path] of claims.flatMap(({ receipts }) => [...receipts])) yield { fileId, path };
  }
}

function fileStemOf(ctx, { id, createdAt, owedCount }) {
  return `${owedCount > 0 ? 'claims' : 'claims-report'}-${localDate(ctx.company.timezone, Date.parse(createdAt))}-${id.slice(-4)}`;
}

/** Fields that share a heading but not a type are text. */
function fieldColumn(heading, versions) {
  const types = distinct([...versions.values()].flatMap(({ fields }) => fields.get(heading)?.type ?? []));
  return ((types.length === 1 && COLUMN_OF_FIELD[types[0]]) || textColumn)(heading);
}

async function itemsSheet(ctx, id) {
  const versions = await readVersionsUsed(ctx, id);
  const headings = distinct([...versions.values()].flatMap(({ fields }) => [...fields.keys()]));
  return {
    name: 'Items',
    columns: [
      ...Object.entries(COLUMNS).map(([title, [columnOf]]) => columnOf(title, ctx.company)),
      ...headings.map((heading) => fieldColumn(heading, versions)),
    ],
    batches: itemRows(ctx, id, versions, headings),
  };
}

async function* owedRows(ctx, id) {
  const { id: companyId, currency } = ctx.company;
  const people = (await selectOwed(ctx, { id, companyId })).sort(byText('fullName'));
  const toRow = (one) => [
    one.fullName,
    one.employeeNumber,
    one.email,
    one.claimCount,
    payableOf(one, currency),
    currency,
  ];
  yield* chunksOf(people.map(toRow), ROWS_PER_WRITE);
}

/** One row for each person, which is what a bank or payroll takes. */
const owedSheet = (ctx, id) => ({
  name: 'Owed',
  columns: [
    'Employee',
    'Employee number',
    'Email',
    numberColumn('Claims'),
    moneyColumn('Amount', ctx.company),
    'Currency',
  ],
  batches: owedRows(ctx, id),
});

export async function downloadItems(ctx, id, { format }) {
  const made = await requireExport(ctx, id, WITH_FILES);
  const sheets = [await itemsSheet(ctx, id), ...(made.owedCount > 0 ? [owedSheet(ctx, id)] : [])];
  return exportDownload(ctx, { name: fileStemOf(ctx, made), format, sheets });
}

export async function downloadOwed(ctx, id, { format }) {
  const made = await requireExport(ctx, id, ['unpaid', 'paid']);
  return exportDownload(ctx, { name: `${fileStemOf(ctx, made)}-owed`, format, sheets: [owedSheet(ctx, id)] });
}

/** A month's receipts can fill gigabytes, so they go by a link that a browser saves straight to disk. */
export async function linkToReceipts(ctx, id) {
  await requireExport(ctx, id, WITH_FILES);
  // Where no ZIP can be made, say so now, and not in a browser's tab.
  await ctx.services.loadTool('zipWriter');
  return signLink(ctx, `/claims/exports/${id}/receipts`);
}

export async function downloadLinkedReceipts(ctx, id) {
  const { companyId } = await findOwner(ctx, { id });
  ctx.actAs({ company: await findCompanyById(ctx, companyId) });
  const stem = fileStemOf(ctx, await requireExport(ctx, id, WITH_FILES));
  const { zipStoredFiles } = await ctx.services.loadTool('zipWriter');
  return new Download({
    name: `${stem}-receipts.zip`,
    mediaType: ZIP,
    content: zipStoredFiles(ctx.services.fileStore, receiptEntries(ctx, id)),
  });
}
