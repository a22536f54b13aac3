// What the worker process does for pay documents.
import { readFile, stat } from 'node:fs/promises';
import { conflict } from '../../core/common/errors.js';
import { MEGABYTE } from '../../core/common/limits.js';
import { chunksOf } from '../../core/database/rows.js';
import { ZIP } from '../../core/files/rules.js';
import { createDirectory } from '../../core/pay/rules/directory.js';
import { createMarkReader } from '../../core/pay/rules/marks.js';
import { matchFiles, matchPages } from '../../core/pay/rules/matching.js';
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

const pageNumbers = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function* filesOf(sources, fileStore) {
  for (const { id, name, size, mediaType } of sources) {
    const path = fileStore.pathOf(id);
    if (mediaType === ZIP) yield* filesInZip(path, `“${name}”`);
    else yield { name, size, fileId: id, read: async () => ({ bytes: await readFile(path) }) };
  }
}

async function matchEachFile({ sources, staff, ...options }, { fileStore, store, report, limitGrowth }) {
  const directory = createDirectory(staff);
  const marksOf = createMarkReader(directory, options);
  const files = [];
  for await (const { name, folder, size, fileId, read } of filesOf(sources, fileStore)) {
    await limitStep(limitGrowth, `“${name}”`, size);
    const { bytes, ...unpacked } = await read();
    const { problemCode, ...text } = bytes ? await readWholePdf(bytes) : unpacked;
    files.push({
      name,
      folder,
      ...(problemCode
        ? heldBack(problemCode)
        : {
            fileId: fileId ?? (await store(bytes)),
            pages: pageNumbers(1, text.pages.length),
            marks: marksOf({ ...text, name, folder }),
          }),
    });
    report({ done: files.length });
  }
  const usable = files.filter(({ marks }) => marks);
  const verdicts = matchFiles(
    directory,
    usable.map(({ marks }) => marks),
  );
  usable.forEach((file, index) => Object.assign(file, verdicts[index], { marks: undefined }));
  return { entries: files };
}

async function splitByPerson(
  { sources: [{ id, name }], staff, ...options },
  { fileStore, store, report, limitGrowth },
) {
  const { extractForReading, extractPages, findSeal, loadPages } = await loadSplitter();
  const refused = (problemCode) => ({ entries: [{ name, ...heldBack(problemCode) }] });
  const bytes = await readFile(fileStore.pathOf(id));
  const problemCode = findFlaw(bytes) ?? findSeal(bytes);
  if (problemCode) return refused(problemCode);

  const directory = createDirectory(staff);
  const marksOf = createMarkReader(directory, options);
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
        texts.push(marksOf({ pages: [rows] }));
      report({ done: Math.floor(texts.length / 2), total: pages.length });
    }
  } catch {
    return refused('damaged');
  }
  if (pages.length === 0 || texts.length !== pages.length) return refused('damaged');

  const entries = [];
  for (const entry of matchPages(directory, texts, options)) {
    await beginStep();
    const fileId = await store(await extractPages(pages.slice(entry.firstPage - 1, entry.lastPage)));
    entries.push({ name, ...entry, fileId, pages: pageNumbers(entry.firstPage, entry.lastPage) });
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

export async function readFirstPages({ paths }, { limitGrowth }) {
  const firstPages = [];
  for (const path of paths) {
    await limitStep(limitGrowth, 'This PDF', (await stat(path)).size);
    firstPages.push((await readWholePdf(await readFile(path), 1)).pages?.[0] ?? []);
  }
  return firstPages;
}

/** Stores two files: all the pages but one, and that one. */
async function cutOutPage({ fileId, index }, { fileStore, store, limitGrowth }) {
  const { extractPages, findSeal, loadPages } = await loadSplitter();
  const bytes = await readFile(fileStore.pathOf(fileId));
  const seal = findSeal(bytes);
  if (seal) throw conflict(`This PDF is ${seal}, so it is delivered whole or not at all.`, seal);
  await limitStep(limitGrowth, 'This PDF', bytes.length);
  const pages = await loadPages(bytes).catch(() => {
    throw conflict('This PDF cannot be taken apart. Export it again.', 'damaged');
  });
  await store(await extractPages(pages.filter((_, other) => other !== index)));
  await store(await extractPages([pages[index]]));
}

export const takePageOut = storing(cutOutPage);
export const readFiles = storing(matchEachFile);
export const splitPdf = storing(splitByPerson);
export const joinPages = storing(joinParts);
