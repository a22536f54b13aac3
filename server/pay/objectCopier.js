// pdf-lib's own copier follows every reference. Where pages share resources, or link to each other, that
// carries other people's statements along unseen. This one takes only what a page's drawing asks for.
import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from 'pdf-lib';

const NAME = String.raw`/([^\0\s/[\]()<>{}%]+)`;
const GAP = String.raw`(?:[\0\s]|%[^\r\n]*[\r\n])+`;
const usedBy = (operator) => new RegExp(`${NAME}(?=${GAP}(?:${operator})(?![A-Za-z]))`, 'g');

const RESOURCE_USES = {
  XObject: usedBy('Do'),
  Font: usedBy(String.raw`[-+.\d]+${GAP}Tf`),
  ExtGState: usedBy('gs'),
  Pattern: usedBy('scn|SCN'),
  Shading: usedBy('sh'),
  Properties: usedBy('BDC|DP'),
  // An inline image names its colour space with no operator after it.
  ColorSpace: new RegExp(NAME, 'g'),
};

// Ways out of a page, and private data that no viewer draws.
const LEFT_BEHIND = new Set(
  [
    'Parent',
    'P',
    'Metadata',
    'PieceInfo',
    'StructParent',
    'StructParents',
    'AF',
    'Alternates',
    'OPI',
    'Ref',
    'Resources',
  ].map(PDFName.of),
);
const NEVER_COPIED = new Set(['Page', 'Pages', 'Catalog', 'StructElem', 'EmbeddedFile'].map(PDFName.of));

export const field = (dict, key) => dict.lookup(PDFName.of(key));

export const itemsOf = (array) =>
  array instanceof PDFArray ? array.asArray().map((_, index) => array.lookup(index)) : [];

const decodedNames = (text, pattern) =>
  new Set(
    Array.from(text.matchAll(pattern), ([, name]) =>
      PDFName.of(name.replace(/#[\da-f]{2}/gi, (code) => code.toUpperCase())),
    ),
  );

const drawingOf = (streams) =>
  streams
    .filter((stream) => stream instanceof PDFRawStream)
    .map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'))
    .join('\n');

/** The streams in which an object draws with named resources: a form, a tiling pattern or a drawn font. */
function drawingStreamsOf(object, dict) {
  const glyphs = field(dict, 'CharProcs');
  if (glyphs instanceof PDFDict) return glyphs.keys().map((key) => glyphs.lookup(key));
  return object instanceof PDFStream && dict.has(PDFName.of('BBox')) ? [object] : null;
}

// Parsed once for the whole source, since a form's background is drawn on every page.
const namesUsed = new WeakMap();

function resourcesNamedIn(owner, streams) {
  if (!namesUsed.has(owner)) {
    const drawing = drawingOf(streams);
    namesUsed.set(
      owner,
      Object.entries(RESOURCE_USES).map(([kind, pattern]) => [kind, decodedNames(drawing, pattern)]),
    );
  }
  return namesUsed.get(owner);
}

/** Copies objects from one document's context into another's, each at most once. */
export function createCopier(source, target) {
  const copies = new Map();

  function copy(object, resourcesAround) {
    if (object instanceof PDFRef) {
      if (!copies.has(object)) {
        copies.set(object, target.nextRef());
        target.assign(copies.get(object), copy(source.lookup(object) ?? PDFNull, resourcesAround));
      }
      return copies.get(object);
    }
    if (object instanceof PDFArray)
      return target.obj(object.asArray().map((item) => copy(item, resourcesAround)));
    const dict = object instanceof PDFStream ? object.dict : object;
    if (!(dict instanceof PDFDict)) return object;
    if (NEVER_COPIED.has(field(dict, 'Type'))) return PDFNull;

    const streams = drawingStreamsOf(object, dict);
    const copied = target.obj({});
    for (const [key, value] of dict.entries()) {
      if (key === PDFName.of('CharProcs')) copied.set(key, copy.entries(dict.lookup(key)));
      else if (!LEFT_BEHIND.has(key)) copied.set(key, copy(value, resourcesAround));
    }
    if (streams) {
      copied.set(
        PDFName.of('Resources'),
        copy.resources(object, streams, field(dict, 'Resources') ?? resourcesAround),
      );
    }
    return object instanceof PDFStream ? PDFRawStream.of(copied, object.getContents()) : copied;
  }

  /** A dictionary whose keys are names of its author's choosing, where "P" is a glyph and not a page. */
  copy.entries = (dict, keys = dict.keys(), resourcesAround = undefined) =>
    PDFDict.fromMapWithContext(
      new Map(keys.filter((key) => dict.has(key)).map((key) => [key, copy(dict.get(key), resourcesAround)])),
      target,
    );

  /** Those of `resources` that the streams of `owner` name. */
  copy.resources = (owner, streams, resources) => {
    const kept = target.obj({});
    if (!(resources instanceof PDFDict)) return kept;
    for (const [kind, names] of resourcesNamedIn(owner, streams)) {
      const available = field(resources, kind);
      if (available instanceof PDFDict)
        kept.set(PDFName.of(kind), copy.entries(available, [...names], resources));
    }
    return kept;
  };

  return copy;
}
