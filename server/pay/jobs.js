// What the worker process does for pay documents.
import { readFile, stat } from 'node:fs/promises';
import { MEGABYTE } from '../../core/common/limits.js';
import { chunksOf } from '../../core/database/rows.js';
import { ZIP } from '../../core/files/rules.js';
import { createDirectory } from '../../core/pay/rules/directory.js';
import { matchFiles, matchPages } from '../../core/pay/rules/matching.js';
import { findInText, labelPattern } from '../../core/pay/rules/mentions.js';
import { heldBack } from '../../core/pay/rules/problems.js';
import { filesInZip } from '../files/zipReader.js';
import { findFlaw, readPages, readWholePdf } from './pdfText.js';
import { storing } from './storing.js';

// pdf.js slows down on very long documents, and parses each font again for every short one.
const PAGES_READ_TOGETHER = 100;

const loadSplitter = () => import('./splitter.js');

// What one step may add to the process's memory. A PDF of a few kilobytes can unpack to gigabytes.
const STEP_MEGABYTES = { least: 192, perMegabyteOfFile: 16, most: 640 };

function limitStep(limitGrowth, what, size) {
  const { least, perMegabyteOfFile, most } = STEP_MEGABYTES;
  const megabytes = Math.min(least + Math.floor((perMegabyteOfFile * size) / MEGABYTE), most);
  return limitGrowth(
    megabytes,
    `${what} takes over ${megabytes} MB of memory to read. Export it again, in smaller parts.`,
  );
}

async function* filesOf(sources, fileStore) {
  for (const { id, name, size, mediaType } of sources) {
    const path = fileStore.pathOf(id);
    if (mediaType === ZIP) yield* filesInZip(path, `“${name}”`);
    else yield { name, size, fileId: id, read: async () => ({ bytes: await readFile(path) }) };
  }
}

async function matchEachFile({ sources, staff, numberLabel }, { fileStore, store, report, limitGrowth }) {
  const directory = createDirectory(staff);
  const labels = labelPattern(numberLabel);
  const files = [];
  for await (const { name, folder, size, fileId, read } of filesOf(sources, fileStore)) {
    await limitStep(limitGrowth, `“${name}”`, size);
    const { bytes, ...unpacked } = await read();
    const { problemCode, rows, isLocked } = bytes ? await readWholePdf(bytes) : unpacked;
    files.push({
      name,
      folder,
      ...(problemCode
        ? heldBack(problemCode)
        : { fileId: fileId ?? (await store(bytes)), isLocked, text: findInText(directory, rows, labels) }),
    });
    report({ done: files.length });
  }
  const verdicts = matchFiles(directory, files);
  return {
    entries: files.map(({ text, ...file }, index) => (text ? { ...file, ...verdicts[index] } : file)),
  };
}

async function splitByPerson(
  { sources: [{ id, name }], staff, numberLabel, unnamedPagesFollow },
  { fileStore, store, report, limitGrowth },
) {
  const { extractForReading, extractPages, findSeal, loadPages } = await loadSplitter();
  const refused = (problemCode) => ({ entries: [{ name, ...heldBack(problemCode) }] });
  const bytes = await readFile(fileStore.pathOf(id));
  const problemCode = findFlaw(bytes) ?? findSeal(bytes);
  if (problemCode) return refused(problemCode);

  const directory = createDirectory(staff);
  const labels = labelPattern(numberLabel);
  const beginStep = () => limitStep(limitGrowth, `“${name}”`, bytes.length);
  const texts = [];
  let pages;
  try {
    await beginStep();
    pages = await loadPages(bytes);
    // The text is read from copies made as the published files are, so what is judged is what is sent.
    for (const some of chunksOf(pages, PAGES_READ_TOGETHER)) {
      await beginStep();
      for (const rows of await readPages(await extractForReading(some)))
        texts.push(findInText(directory, rows, labels));
      report({ done: Math.floor(texts.length / 2), total: pages.length });
    }
  } catch {
    return refused('damaged');
  }
  if (pages.length === 0 || texts.length !== pages.length) return refused('damaged');

  const entries = [];
  for (const entry of matchPages(directory, texts, { unnamedPagesFollow })) {
    await beginStep();
    const fileId = await store(await extractPages(pages.slice(entry.firstPage - 1, entry.lastPage)));
    entries.push({ name, ...entry, fileId });
    report({ done: Math.floor((pages.length + entry.lastPage) / 2), total: pages.length });
  }
  return { entries };
}

/** `documents` are `{employeeId, fileIds}`. Those in several parts become one file. */
async function joinParts({ documents }, { fileStore, store, report, limitGrowth }) {
  const { extractPages, loadPages } = await loadSplitter();
  const deliveries = [];
  let done = 0;
  for (const { employeeId, fileIds } of documents) {
    let [fileId] = fileIds;
    if (fileIds.length > 1) {
      const pages = [];
      for (const id of fileIds) {
        const bytes = await readFile(fileStore.pathOf(id));
        await limitStep(limitGrowth, 'A document of several parts', bytes.length);
        pages.push(...(await loadPages(bytes)));
      }
      fileId = await store(await extractPages(pages));
      done += 1;
      report({ done });
    }
    deliveries.push({ employeeId, fileId });
  }
  return { deliveries };
}

export async function inspectPdf({ path }, { limitGrowth }) {
  await limitStep(limitGrowth, 'This PDF', (await stat(path)).size);
  return readWholePdf(await readFile(path));
}

export const readFiles = storing(matchEachFile);
export const splitPdf = storing(splitByPerson);
export const joinPages = storing(joinParts);
