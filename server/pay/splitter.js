import { PDFDict, PDFDocument, PDFName, PDFPage, PDFPageLeaf, PDFStream, PDFString } from 'pdf-lib';
import { createCopier, field, itemsOf } from './objectCopier.js';

const names = (...keys) => keys.map(PDFName.of);

const INHERITED_PAGE_KEYS = names('MediaBox', 'CropBox', 'Rotate');
const PAGE_KEYS = names('Contents', 'Group', 'UserUnit');
const ANNOTATION_KEYS = names(
  'Type',
  'Subtype',
  'Rect',
  'F',
  'AP',
  'AS',
  'MK',
  'BS',
  'Border',
  'C',
  'CA',
  'Contents',
  'QuadPoints',
  'OC',
);
const FIELD_KEYS = names('FT', 'Ff', 'DA', 'Q', 'MaxLen', 'V');
const DROPPED_ANNOTATIONS = new Set(
  names('Link', 'Popup', 'FileAttachment', 'Sound', 'Movie', 'Screen', 'RichMedia', '3D'),
);
const [VALUE, WIDGET] = names('V', 'Widget');
const MOST_FIELD_ANCESTORS = 32;

// pdf.js leaves out text that lies off the page. A split file would still hold it, so it must be read.
const BOUNDLESS = [-1e6, -1e6, 1e6, 1e6];

/** Why these bytes must be delivered as they are, if they must. Neither mark can be in a compressed stream. */
export function findSeal(bytes) {
  const holds = (mark, pattern) => {
    for (let at = bytes.indexOf(mark); at >= 0; at = bytes.indexOf(mark, at + 1)) {
      if (pattern.test(bytes.toString('latin1', at + mark.length, at + mark.length + 40))) return true;
    }
    return false;
  };
  if (holds('/Encrypt', /^\s*(\d+\s+\d+\s+R|<<)/)) return 'protected';
  return holds('/ByteRange', /^\s*\[/) ? 'signed' : undefined;
}

export async function loadPages(bytes) {
  const document = await PDFDocument.load(bytes, {
    updateMetadata: false,
    parseSpeed: Infinity,
    throwOnInvalidObject: true,
  });
  return document.getPages();
}

/** A field's settings can come from its ancestors, which also lead to the fields of every other page. */
function fieldSettings(widget) {
  const settings = new Map();
  let node = widget;
  for (let depth = 0; node instanceof PDFDict && depth < MOST_FIELD_ANCESTORS; depth += 1) {
    // A value that several widgets share may be another page's. This widget's own picture is not.
    const isShared = itemsOf(field(node, 'Kids')).length > 1 && field(widget, 'AP');
    for (const key of FIELD_KEYS) {
      if (node.has(key) && !settings.has(key) && !(isShared && key === VALUE))
        settings.set(key, node.get(key));
    }
    node = field(node, 'Parent');
  }
  return settings;
}

function copyAnnotation(annotation, copy, document) {
  const copied = copy.entries(annotation, ANNOTATION_KEYS);
  const ref = document.context.register(copied);
  if (field(annotation, 'Subtype') === WIDGET) {
    for (const [key, value] of fieldSettings(annotation)) copied.set(key, copy(value));
    copied.set(PDFName.of('T'), PDFString.of(`field${ref.objectNumber}`));
    document.catalog.getOrCreateAcroForm().addField(ref);
  }
  return ref;
}

function copyPage({ node }, copy, document) {
  const leaf = PDFPageLeaf.withContextAndParent(document.context);
  for (const key of INHERITED_PAGE_KEYS) {
    const value = node.getInheritableAttribute(key);
    if (value) leaf.set(key, copy(value));
  }
  for (const [key, value] of copy.entries(node, PAGE_KEYS).entries()) leaf.set(key, value);
  const contents = field(node, 'Contents');
  const resources = node.context.lookup(node.getInheritableAttribute(PDFName.Resources));
  leaf.set(PDFName.Resources, copy.resources(node, [contents, ...itemsOf(contents)], resources));

  const annotations = itemsOf(field(node, 'Annots'))
    .filter(
      (annotation) => annotation instanceof PDFDict && !DROPPED_ANNOTATIONS.has(field(annotation, 'Subtype')),
    )
    .map((annotation) => copyAnnotation(annotation, copy, document));
  if (annotations.length > 0) leaf.set(PDFName.Annots, document.context.obj(annotations));
  return document.addPage(PDFPage.of(leaf, document.context.register(leaf), document));
}

/** What pages need from their document: which layers are hidden, and how fields with no picture are drawn. */
function copyDocumentSettings({ catalog }, copy, document) {
  for (const [key, value] of copy.entries(catalog, names('OCProperties', 'Lang')).entries())
    document.catalog.set(key, value);
  const [form, copiedForm] = [field(catalog, 'AcroForm'), field(document.catalog, 'AcroForm')];
  if (!(form instanceof PDFDict) || !copiedForm) return;
  for (const [key, value] of copy.entries(form, names('DA', 'NeedAppearances')).entries())
    copiedForm.set(key, value);
  const resources = field(form, 'DR');
  if (resources instanceof PDFDict) copiedForm.set(PDFName.of('DR'), copy.entries(resources, names('Font')));
}

async function assemble(pages, finishPage = () => {}) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const copiers = new Map();
  for (const page of pages) {
    if (!copiers.has(page.doc)) copiers.set(page.doc, createCopier(page.doc.context, document.context));
    finishPage(copyPage(page, copiers.get(page.doc), document));
  }
  for (const [source, copy] of copiers) copyDocumentSettings(source, copy, document);
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity, updateFieldAppearances: false });
}

/** A PDF of these pages, with nothing of any other page. */
export const extractPages = (pages) => assemble(pages);

/** The same pages for reading only: with no edges, and with the pictures of fields and stamps drawn in. */
export const extractForReading = (pages) =>
  assemble(pages, ({ node, doc: { context } }) => {
    node.set(PDFName.MediaBox, context.obj(BOUNDLESS));
    node.delete(PDFName.CropBox);
    for (const annotation of itemsOf(node.Annots())) {
      const pictures = field(annotation, 'AP');
      if (!(pictures instanceof PDFDict) || !(field(pictures, 'N') instanceof PDFStream)) continue;
      field(pictures, 'N').dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
      const [left = 0, bottom = 0] = itemsOf(field(annotation, 'Rect'));
      const name = node.newXObject('Picture', pictures.get(PDFName.of('N')));
      node.addContentStream(context.register(context.stream(`q 1 0 0 1 ${left} ${bottom} cm ${name} Do Q`)));
    }
  });
