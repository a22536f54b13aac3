import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { getDocumentProxy } from 'unpdf';

// Without these, text in a Chinese, Japanese or Korean font that is not embedded reads as blank. unpdf's own default
// is a file URL, which pdf.js cannot open.
const CMAP_FOLDER = join(
  dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')),
  'cmaps/',
);

// A file for one person is short. A longer one is held back.
const PAGES_READ_OF_A_FILE = 100;

// In heights of the text: how far off a line it may sit, and the gaps that end a word and a cell.
const LINE_TOLERANCE = 0.5;
const WORD_GAP = 0.15;
const CELL_GAP = 1.2;
const FIELD_TEXT_HEIGHT = 10;

/** The cause for which these bytes cannot be a whole PDF, if there is one. */
export function findFlaw(bytes) {
  if (!bytes.subarray(0, 1024).includes('%PDF-')) return 'not_pdf';
  // pdf.js would show what is left of a cut-off file. A whole one has its end marker after its last object.
  return bytes.lastIndexOf('%%EOF') <= bytes.lastIndexOf(' obj') ? 'cut_off' : undefined;
}

/** Measured along the text's own direction, so that a turned page reads like any other. */
function placeText({ str: text, transform: [a, b, c, d, x, y], width }) {
  const angle = Math.atan2(b, a);
  const left = x * Math.cos(angle) + y * Math.sin(angle);
  const line = y * Math.cos(angle) - x * Math.sin(angle);
  return { text, left, right: left + width, line, height: Math.hypot(c, d), turn: Math.round(angle * 10) };
}

/** A field's lines, from its top. A field of one line has it in the middle. */
function placeAnnotation({ fieldType, fieldValue, contentsObj, rect: [left, bottom, right, top] }) {
  if (fieldType === 'Btn') return [];
  const height = FIELD_TEXT_HEIGHT;
  const firstLine = Math.max((bottom + top) / 2, top - height) - height / 3;
  return [fieldValue ?? [], contentsObj?.str ?? []]
    .flat()
    .flatMap((value) => value.trim().split(/[\r\n]+/))
    .map((text, index) => ({
      text,
      left,
      right,
      line: firstLine - index * height,
      height,
      turn: 0,
      isField: true,
    }));
}

function toCells(pieces) {
  const cells = [];
  let wasField = false;
  for (const { text, left, right, line, height, isField } of pieces.sort((a, b) => a.left - b.left)) {
    const cell = cells.at(-1);
    const gap = cell ? (left - cell.right) / height : Infinity;
    // Text printed over itself is bold, or a field's value beside its picture.
    if (gap < -LINE_TOLERANCE && cell.text.includes(text.trim())) continue;
    if (gap > CELL_GAP || isField || wasField)
      cells.push({ text: text.trimStart(), left, right, line, height });
    else Object.assign(cell, { text: cell.text + (Math.abs(gap) > WORD_GAP ? ' ' : '') + text, right });
    wasField = isField;
  }
  return cells;
}

/** Programs draw a form's captions and its values in any order, so text is put in order by where it stands. */
function toRows(pieces) {
  const lines = [];
  for (const piece of pieces.sort((a, b) => a.turn - b.turn || b.line - a.line)) {
    const [first] = lines.at(-1) ?? [];
    const isSameLine =
      first?.turn === piece.turn &&
      first.line - piece.line <= LINE_TOLERANCE * Math.min(first.height, piece.height);
    if (isSameLine) lines.at(-1).push(piece);
    else lines.push([piece]);
  }
  return lines.map(toCells);
}

async function readPdf(bytes, mostPages) {
  // pdf.js takes over the memory that it is given, so it gets a copy.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), {
    verbosity: 0,
    cMapUrl: CMAP_FOLDER,
    cMapPacked: true,
  });
  try {
    const pages = [];
    for (let number = 1; number <= Math.min(pdf.numPages, mostPages); number += 1) {
      const page = await pdf.getPage(number);
      const [{ items }, annotations] = await Promise.all([page.getTextContent(), page.getAnnotations()]);
      const pieces = [...items.map(placeText), ...annotations.flatMap(placeAnnotation)];
      pages.push(toRows(pieces.filter(({ text }) => text.trim())));
    }
    return { pages, pageCount: pdf.numPages };
  } finally {
    await pdf.destroy();
  }
}

/** The text of each page, form fields and notes included, as rows of cells. */
export const readPages = async (bytes) => (await readPdf(bytes, Infinity)).pages;

/** One person's file: its `pages`, none if it `isLocked`, or the `problemCode` for which it cannot be published. */
export async function readWholePdf(bytes, mostPages = PAGES_READ_OF_A_FILE) {
  const problemCode = findFlaw(bytes);
  if (problemCode) return { problemCode };
  try {
    const read = await readPdf(bytes, mostPages);
    return read.pageCount > 0 ? read : { problemCode: 'damaged' };
  } catch (error) {
    return error.name === 'PasswordException' ? { pages: [], isLocked: true } : { problemCode: 'damaged' };
  }
}
