// An export's two files. Both are streamed, a few claims at a time.
import { findCompanyById } from '../company/records.js';
import { localDate } from '../runtime/zone.js';
import { everyPage, pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { chunksOf } from '../database/rows.js';
import { ZIP } from '../files/rules.js';
import { csvDownload, Download } from '../runtime/download.js';
import { signLink } from '../runtime/signedLinks.js';
import { requireExport } from './finance.js';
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

const COLUMNS = {
  Claim: ({ claim }) => referenceOf(claim.id),
  Employee: ({ claim }) => claim.fullName,
  'Employee number': ({ claim }) => claim.employeeNumber,
  Email: ({ claim }) => claim.email,
  Template: ({ claim }) => claim.templateName,
  Date: ({ item }) => item.date,
  Description: ({ item }) => item.description,
  Amount: ({ item }) => item.amount,
  Currency: ({ company }) => company.currency,
  Quantity: ({ item }) => item.quantity,
  Unit: ({ template }) => template.unitName,
  'Unit rate': ({ template }) => template.unitRate,
  'Original amount': ({ item }) => item.originalAmount,
  'Original currency': ({ item }) => item.originalCurrency,
  'Exchange rate': ({ item }) => item.rate,
  Receipt: ({ item }) => item.receiptPath,
  'Submitted on': ({ claim, company }) => localDate(company.timezone, Date.parse(claim.submittedAt)),
  'Approved on': ({ claim }) => claim.approvedOn,
  'Paid on': ({ claim }) => claim.paidOn,
  'Claim ID': ({ claim }) => claim.id,
};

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

function toCell(field, values) {
  const value = field && valueOf(values, field.key);
  // As text, a minus sign would be guarded like the start of a formula.
  return field?.type === 'number' && value < 0 ? Number(value) : value;
}

async function* csvRows(ctx, id, versions, headings) {
  const cellMakers = Object.values(COLUMNS);
  const rowsOf = (claim) => {
    const { template, fields } = versions.get(versionKey(claim));
    const values = JSON.parse(claim.values);
    const ownCells = headings.map((heading) => toCell(fields.get(heading), values));
    return claim.items.map((item) => [
      ...cellMakers.map((make) => make({ claim, item, template, company: ctx.company })),
      ...ownCells,
    ]);
  };
  for await (const claims of exportedClaims(ctx, id)) yield* chunksOf(claims.flatMap(rowsOf), ROWS_PER_WRITE);
}

async function* receiptEntries(ctx, id) {
  for await (const claims of exportedClaims(ctx, id)) {
    for (const [fileId, path] of claims.flatMap(({ receipts }) => [...receipts])) yield { fileId, path };
  }
}

async function fileStemOf(ctx, id) {
  const { createdAt } = await requireExport(ctx, id);
  return `claims-${localDate(ctx.company.timezone, Date.parse(createdAt))}-${id.slice(-4)}`;
}

export async function downloadCsv(ctx, id) {
  const stem = await fileStemOf(ctx, id);
  const versions = await readVersionsUsed(ctx, id);
  const headings = [...new Set([...versions.values()].flatMap(({ fields }) => [...fields.keys()]))];
  return csvDownload(
    `${stem}.csv`,
    [...Object.keys(COLUMNS), ...headings],
    csvRows(ctx, id, versions, headings),
  );
}

/** A month's receipts can fill gigabytes, so they go by a link that a browser saves straight to disk. */
export async function linkToReceipts(ctx, id) {
  await requireExport(ctx, id);
  // Where no ZIP can be made, say so now, and not in a browser's tab.
  await ctx.services.loadTool('zipWriter');
  return signLink(ctx, `/claims/exports/${id}/receipts`);
}

export async function downloadLinkedReceipts(ctx, id) {
  const { companyId } = await findOwner(ctx, { id });
  ctx.actAs({ company: await findCompanyById(ctx, companyId) });
  const stem = await fileStemOf(ctx, id);
  const { zipStoredFiles } = await ctx.services.loadTool('zipWriter');
  return new Download({
    name: `${stem}-receipts.zip`,
    mediaType: ZIP,
    content: zipStoredFiles(ctx.services.fileStore, receiptEntries(ctx, id)),
  });
}
