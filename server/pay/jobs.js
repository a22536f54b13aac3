// What the worker thread does. Each job gets its input and `{fileStore, store, report}`.
import { readFile } from 'node:fs/promises';
import { chunksOf } from '../../core/database/rows.js';
import { ZIP } from '../../core/files/rules.js';
import { createDirectory } from '../../core/pay/rules/directory.js';
import { matchFiles, matchPages } from '../../core/pay/rules/matching.js';
import { findInText, labelPattern } from '../../core/pay/rules/mentions.js';
import { heldBack } from '../../core/pay/rules/problems.js';
import { findFlaw, readPages, readWholePdf } from './pdfText.js';
import { filesIn, openZip } from './zip.js';

// pdf.js slows down on very long documents, and parses each font again for every short one.
const PAGES_READ_TOGETHER = 100;

const loadSplitter = () => import('./splitter.js');

async function* filesOf(sources, fileStore) {
  for (const { id, name, mediaType } of sources) {
    const path = fileStore.pathOf(id);
    if (mediaType !== ZIP) {
      yield { name, fileId: id, read: async () => ({ bytes: await readFile(path) }) };
      continue;
    }
    const zip = await openZip(path);
    try {
      yield* filesIn(zip);
    } finally {
      zip.close();
    }
  }
}

async function readFiles({ sources, staff, numberLabel }, { fileStore, store, report }) {
  const directory = createDirectory(staff);
  const labels = labelPattern(numberLabel);
  const files = [];
  for await (const { name, folder, fileId, read } of filesOf(sources, fileStore)) {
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

async function splitPdf(
  { sources: [{ id, name }], staff, numberLabel, unnamedPagesFollow },
  { fileStore, store, report },
) {
  const { extractForReading, extractPages, findSeal, loadPages } = await loadSplitter();
  const refused = (problemCode) => ({ entries: [{ name, ...heldBack(problemCode) }] });
  const bytes = await readFile(fileStore.pathOf(id));
  const problemCode = findFlaw(bytes) ?? findSeal(bytes);
  if (problemCode) return refused(problemCode);

  const directory = createDirectory(staff);
  const labels = labelPattern(numberLabel);
  const texts = [];
  let pages;
  try {
    pages = await loadPages(bytes);
    // The text is read from copies made as the published files are, so what is judged is what is sent.
    for (const some of chunksOf(pages, PAGES_READ_TOGETHER)) {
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
    const fileId = await store(await extractPages(pages.slice(entry.firstPage - 1, entry.lastPage)));
    entries.push({ name, ...entry, fileId });
    report({ done: Math.floor((pages.length + entry.lastPage) / 2), total: pages.length });
  }
  return { entries };
}

/** `documents` are `{employeeId, fileIds}`. Those in several parts become one file. */
async function joinPages({ documents }, { fileStore, store, report }) {
  const { extractPages, loadPages } = await loadSplitter();
  const deliveries = [];
  let done = 0;
  for (const { employeeId, fileIds } of documents) {
    let [fileId] = fileIds;
    if (fileIds.length > 1) {
      const pages = [];
      for (const id of fileIds) pages.push(...(await loadPages(await readFile(fileStore.pathOf(id)))));
      fileId = await store(await extractPages(pages));
      done += 1;
      report({ done });
    }
    deliveries.push({ employeeId, fileId });
  }
  return { deliveries };
}

const inspectPdf = async ({ fileId }, { fileStore }) =>
  readWholePdf(await readFile(fileStore.pathOf(fileId)));

export const jobs = { readFiles, splitPdf, joinPages, inspectPdf };
