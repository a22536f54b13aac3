import { invalid, Refusal } from '../common/errors.js';
import { PDF } from '../files/rules.js';
import { findEmployee } from '../people/records.js';
import { failBatchesHolding, requireUnpublishedFiles } from './batchFiles.js';
import { currentDocuments, modeRequired, publishDocuments } from './documents.js';
import { listStaff, toAdminDocument } from './records.js';
import { createDirectory } from './rules/directory.js';
import { confirms, hintsBeside } from './rules/evidence.js';
import { findInText } from './rules/mentions.js';
import { describeProblem } from './rules/problems.js';

const PEOPLE_NAMED_IN_WARNING = 5;

async function requireParts(ctx, { employeeId, fileId }) {
  const employee = await findEmployee(ctx, employeeId);
  if (!employee) throw invalid({ employeeId: 'Choose one of your employees.' });
  const [file] = await requireUnpublishedFiles(ctx, [fileId], () => 'fileId');
  if (file.mediaType !== PDF) throw invalid({ fileId: describeProblem('not_pdf') }, 'not_pdf');
  return employee;
}

/** The PDF's text, as rows. The stand-in has no PDF reader, and publishes a file unread. */
async function readRows(ctx, fileId) {
  let tool;
  try {
    tool = await ctx.services.loadTool('payFiles');
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
  const { problemCode, rows } = await tool.inspectPdf(ctx.services.fileStore, fileId);
  if (problemCode) throw invalid({ fileId: describeProblem(problemCode) }, problemCode);
  return rows;
}

/** Refuses a broken PDF, and one that gives a colleague's employee number unless the admin insists. */
export async function checkDocument(ctx, body) {
  const employee = await requireParts(ctx, body);
  const rows = await readRows(ctx, body.fileId);
  // The whole staff is read only when the text holds a number that is not this person's.
  if (body.despiteOtherNumber || findInText(createDirectory([employee]), rows).unknown.length === 0) return;
  const directory = createDirectory(await listStaff(ctx));
  const otherId = findInText(directory, rows).numbers.find((id) => id !== employee.id);
  if (otherId) {
    const message = `This PDF gives the employee number of ${directory.nameOf(otherId)}, but is for ${employee.fullName}.`;
    throw invalid({ employeeId: message }, 'names_someone_else');
  }
}

/** What the admin should know before confirming: whom else the PDF names, and what the period holds. */
export async function previewDocument(ctx, body) {
  const { id, fullName, employeeNumber } = await requireParts(ctx, body);
  const directory = createDirectory(await listStaff(ctx));
  const text = findInText(directory, await readRows(ctx, body.fileId));
  const namesEmployee = confirms(text, id);
  const others = new Set([
    ...text.numbers,
    ...(namesEmployee ? [] : [...text.emails, ...hintsBeside(text, id)]),
  ]);
  others.delete(id);
  return {
    employee: { id, fullName, employeeNumber },
    namesEmployee,
    otherPeople: [...others].slice(0, PEOPLE_NAMED_IN_WARNING).map(directory.nameOf),
    existing: ((await currentDocuments(ctx, body, [id])).get(id) ?? []).map(toAdminDocument),
  };
}

export async function publishDocument(ctx, body) {
  const { employeeId, fileId, mode, replacesId } = body;
  const { fullName } = await requireParts(ctx, body);
  const existing = await currentDocuments(ctx, body, [employeeId]);
  if (existing.size > 0 && !mode) {
    throw modeRequired(
      `${fullName} already has a document for this period. Choose whether to replace it or add to it.`,
    );
  }
  if (replacesId) {
    const replaced = mode === 'replace' && existing.get(employeeId)?.find(({ id }) => id === replacesId);
    if (!replaced)
      throw invalid({ replacesId: 'With the mode "replace", name one of their documents of this period.' });
    existing.set(employeeId, [replaced]);
  }
  const publication = { what: body, mode, existing, publishedBy: ctx.caller.id };
  const [document] = await publishDocuments(ctx, publication, [{ employeeId, fileId }]);
  await failBatchesHolding(ctx, [fileId]);
  ctx.audit({ subjectId: employeeId });
  return toAdminDocument(document);
}
