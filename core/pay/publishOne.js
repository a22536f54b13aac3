import { invalid, Refusal } from '../common/errors.js';
import { PDF } from '../files/rules.js';
import { findEmployee } from '../people/records.js';
import { failBatchesHolding, requireUnpublishedFiles } from './batchFiles.js';
import { currentDocuments, modeRequired, publishDocuments } from './documents.js';
import { findLayout } from './layouts.js';
import { listStaff, toAdminDocument } from './records.js';
import { createDirectory } from './rules/directory.js';
import { createMarkReader } from './rules/marks.js';
import { matchSingle } from './rules/matching.js';
import { describeProblem } from './rules/problems.js';
import { replacedBy } from './rules/review.js';

const PEOPLE_NAMED_IN_WARNING = 5;

async function requireParts(ctx, { employeeId, fileId }) {
  const employee = await findEmployee(ctx, employeeId);
  if (!employee || employee.erasedAt) throw invalid({ employeeId: 'Choose one of your employees.' });
  const [file] = await requireUnpublishedFiles(ctx, [fileId], () => 'fileId');
  if (file.mediaType !== PDF) throw invalid({ fileId: describeProblem('not_pdf') }, 'not_pdf');
  return { employee, file };
}

/** The PDF's text. The stand-in has no PDF reader, and publishes a file unread. */
async function readText(ctx, fileId) {
  let tool;
  try {
    tool = await ctx.services.loadTool('payFiles');
  } catch (error) {
    if (error instanceof Refusal) return { pages: [] };
    throw error;
  }
  const { problemCode, ...text } = await tool.inspectPdf(ctx.services.fileStore, fileId);
  if (problemCode) throw invalid({ fileId: describeProblem(problemCode) }, problemCode);
  return text;
}

async function examine(ctx, body) {
  const { employee, file } = await requireParts(ctx, body);
  const text = await readText(ctx, file.id);
  const directory = createDirectory(await listStaff(ctx));
  const marksOf = createMarkReader(directory, { layout: await findLayout(ctx, body) });
  const { otherIds, ...check } = matchSingle(directory, marksOf({ ...text, name: file.name }), employee.id);
  const otherPeople = otherIds.slice(0, PEOPLE_NAMED_IN_WARNING).map(directory.nameOf);
  return { employee, ...check, otherPeople };
}

/** Refuses a broken PDF, and one that points to someone else unless the admin insists. */
export async function checkDocument(ctx, body) {
  const { employee, isSomeoneElses, problem } = await examine(ctx, body);
  if (isSomeoneElses && !body.despiteOtherNumber) {
    const message = `This PDF may not be for ${employee.fullName} alone. ${problem}`;
    throw invalid({ employeeId: message }, 'names_someone_else');
  }
}

const existingFor = async (ctx, body) =>
  (await currentDocuments(ctx, body, [body.employeeId])).get(body.employeeId) ?? [];

/** What the admin should know before confirming: the `proof` or else the `problem`, and what the period holds. */
export async function previewDocument(ctx, body) {
  const { employee, ...check } = await examine(ctx, body);
  const { id, fullName, employeeNumber } = employee;
  return {
    employee: { id, fullName, employeeNumber },
    namesEmployee: check.proof !== null,
    ...check,
    existing: (await existingFor(ctx, body)).map(toAdminDocument),
  };
}

function chooseReplaced(body, existing) {
  const { mode, replacesId } = body;
  if (!replacesId && (mode !== 'replace' || existing.length === 0)) return [];
  const replaced = replacesId ? existing.filter(({ id }) => id === replacesId) : replacedBy(body, existing);
  if (mode !== 'replace' || replaced.length === 0)
    throw invalid({ replacesId: 'Choose which of their documents of this period it replaces.' });
  return replaced;
}

export async function publishDocument(ctx, body) {
  const { employeeId, fileId, mode } = body;
  const { employee } = await requireParts(ctx, body);
  const existing = await existingFor(ctx, body);
  if (existing.length > 0 && !mode) {
    throw modeRequired(
      `${employee.fullName} already has a document for this period. Choose whether to replace it or add to it.`,
    );
  }
  const replaced = chooseReplaced(body, existing);
  const publication = { what: body, replacedFor: () => replaced, publishedBy: ctx.caller.id };
  const [document] = await publishDocuments(ctx, publication, [{ employeeId, fileId }]);
  await failBatchesHolding(ctx, [fileId]);
  return toAdminDocument(document);
}
