// One person's data as a ZIP of tables and files. It can be large, so it goes by a signed link and is streamed.
import { findCompanyById } from '../company/records.js';
import { auditSheet } from '../audit/log.js';
import { preparedOne } from '../database/prepared.js';
import { chunksOf } from '../database/rows.js';
import { safeNameOf, ZIP } from '../files/rules.js';
import { readFilesById } from '../files/uses.js';
import { markAllOpened } from '../pay/inbox.js';
import { toEmployee } from '../people/records.js';
import { Download } from '../runtime/download.js';
import { exportDownload } from '../runtime/exports.js';
import { signLink } from '../runtime/signedLinks.js';
import { TABLES } from './tables.js';

const SMALL_FILE_BYTES = 256 * 1024;
const SMALL_FILES_AT_ONCE = 64;

const selectEmployee = preparedOne((db, p) => db.selectFrom('employees').selectAll().where('id', '=', p.id));

export async function linkToArchive(ctx, { id }) {
  // Where no ZIP can be made, say so now, and not in a browser's tab.
  await ctx.services.loadTool('zipWriter');
  const isOwn = id === ctx.caller.id;
  if (isOwn) await markAllOpened(ctx);
  ctx.audit({ action: 'personal_data_exported', subjectId: id });
  return signLink(ctx, `/personal-data/${id}/${isOwn ? 'own' : 'admin'}`);
}

/** Adds the files of the rows to `named`, by id, as the sheet is read. */
function sheetOf(ctx, copy, name, named) {
  const { columns, read, fileOf } = TABLES[name];
  async function* batches() {
    for await (const rows of read(ctx, copy)) {
      const fileIds = rows.flatMap((row) => fileOf?.(row) ?? []);
      const files = await readFilesById(ctx, fileIds);
      for (const id of fileIds) {
        const file = files.get(id);
        if (!file || named.has(id)) continue;
        const path = `${name}/${safeNameOf({ ...file, name: String(named.size + 1) })}`;
        named.set(id, { fileId: id, path, size: Number(file.size) });
      }
      yield rows.map((row) => [
        ...columns.map(([, cellOf]) => cellOf(row, ctx)),
        ...(fileOf ? [named.get(fileOf(row))?.path] : []),
      ]);
    }
  }
  return {
    name,
    columns: [...columns.map(([column]) => column), ...(fileOf ? ['File'] : [])],
    batches: batches(),
  };
}

function introduction({ company, today }, { employee, isOwn }) {
  return [
    `The data that ${company.name} holds about ${employee.fullName} in Leave Claims, on ${today}.`,
    'Each table opens in a spreadsheet. Its File column names a file in the folder of the same name.',
    `Clocking is in the time of the place of work. Other times are in the zone ${company.timezone}.`,
    isOwn
      ? 'A pay document has no file if it was withdrawn, or while a password reset waits to be confirmed.'
      : 'This copy was made for an admin. Sensitive values are masked. Their proofs, draft claims and the content of pay documents are left out.',
  ].join('\r\n');
}

async function* entriesOf(ctx, copy) {
  async function asEntry(sheet) {
    const { name, content } = await exportDownload(ctx, { name: sheet.name, sheets: [sheet] });
    return { path: name, content };
  }
  yield { path: 'Read me.txt', content: [introduction(ctx, copy)] };
  for (const name of Object.keys(TABLES)) {
    const named = new Map();
    yield asEntry(sheetOf(ctx, copy, name, named));
    const isSmall = ({ size }) => size <= SMALL_FILE_BYTES;
    const files = [...named.values()];
    for (const smallFiles of chunksOf(files.filter(isSmall), SMALL_FILES_AT_ONCE)) yield { smallFiles };
    yield* files.filter((file) => !isSmall(file));
  }
  yield asEntry(await auditSheet(ctx, { subjectId: copy.employee.id }));
}

export async function downloadArchive(ctx, { id, copy }) {
  const employee = toEmployee(await selectEmployee(ctx, { id }));
  ctx.actAs({ company: await findCompanyById(ctx, employee.companyId) });
  const { zipStoredFiles } = await ctx.services.loadTool('zipWriter');
  return new Download({
    name: `Data of ${employee.fullName} ${ctx.today}.zip`,
    mediaType: ZIP,
    content: zipStoredFiles(ctx.services.fileStore, entriesOf(ctx, { employee, isOwn: copy === 'own' })),
  });
}
