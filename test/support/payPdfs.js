// PDFs built in the ways that payroll programs build them, for the splitter's and the viewer's tests.
import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createDeflate, deflateSync } from 'node:zlib';
import { PDFDocument, PDFHexString, PDFName, PDFString, StandardFonts } from 'pdf-lib';
import { MEGABYTE } from '../../core/common/limits.js';

async function build(draw) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  await draw(document, font, document.context);
  return Buffer.from(await document.save());
}

const showing = (text) =>
  `BT /F1 12 Tf 14 TL 60 760 Td ${text
    .split('\n')
    .map((line) => `(${line}) '`)
    .join(' ')} ET`;

/** Each page's text is a form XObject inside another, and one Resources dictionary lists them all. */
export const sharedResourcesPdf = (texts, { inherited = false } = {}) =>
  build((document, font, context) => {
    const forms = context.obj({});
    const resources = context.register(context.obj({ Font: { F1: font.ref }, XObject: forms }));
    const addForm = (name, drawing) => {
      const dict = { Subtype: 'Form', BBox: [0, 0, 595, 842], ...(!inherited && { Resources: resources }) };
      forms.set(PDFName.of(name), context.register(context.flateStream(drawing, dict)));
    };
    for (const [index, text] of texts.entries()) {
      addForm(`Inner${index}`, showing(text));
      addForm(`Outer${index}`, `/Inner${index} Do`);
      const { node } = document.addPage();
      node.set(PDFName.Contents, context.register(context.flateStream(`/Outer${index} Do`)));
      node.delete(PDFName.Resources);
      (inherited ? document.catalog.Pages() : node).set(PDFName.Resources, resources);
    }
  });

/** Each page links to the next, carries an attached file, and has a thread of beads to the others. */
export const linkedPagesPdf = (texts) =>
  build(async (document, font, context) => {
    const pages = texts.map(() => document.addPage());
    for (const [index, page] of pages.entries()) {
      page.drawText(texts[index], { font, size: 12, x: 60, y: 760 });
      const next = pages[(index + 1) % pages.length].ref;
      const link = { Subtype: 'Link', Rect: [0, 0, 50, 50], Dest: [next, 'Fit'] };
      const note = { Subtype: 'Text', Rect: [0, 60, 50, 90], P: next, A: { S: 'GoTo', D: [next, 'Fit'] } };
      for (const annotation of [link, note]) page.node.addAnnot(context.register(context.obj(annotation)));
      page.node.set(PDFName.of('B'), context.obj([{ P: next }]));
    }
    document.setTitle(texts.join(' '));
    await document.attach(Buffer.from(texts.join(' ')), 'payroll.csv');
  });

/** The captions are printed, and each page's `{number, pay}` are form fields under one parent. */
export const formFieldsPdf = (people) =>
  build((document, font) => {
    for (const [index, values] of people.entries()) {
      const page = document.addPage();
      for (const [row, [caption, value]] of Object.entries({
        'Employee No': values.number,
        Pay: values.pay,
      }).entries()) {
        const y = 760 - row * 40;
        page.drawText(caption, { font, size: 12, x: 60, y });
        const field = document.getForm().createTextField(`statements.${index}.${row}`);
        field.setText(value);
        field.addToPage(page, { font, x: 160, y: y - 5, width: 160, height: 18 });
      }
    }
  });

/** Every page draws all the texts, and only its own falls within its edges. */
export const croppedPagesPdf = (texts) =>
  build((document, font) => {
    for (const shown of texts.keys()) {
      const page = document.addPage();
      texts.forEach((text, index) =>
        page.drawText(text, { font, size: 12, x: 60, y: 760 + (shown - index) * 842 }),
      );
    }
  });

/** Set in a Chinese font that is not embedded, so that reading it takes one of Adobe's CMap files. */
export const chineseFontPdf = (text) =>
  build((document, _, context) => {
    const BaseFont = 'STSong-Light';
    const CIDSystemInfo = { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('GB1'), Supplement: 2 };
    const FontDescriptor = { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 };
    const descendant = { Type: 'Font', Subtype: 'CIDFontType0', BaseFont, CIDSystemInfo, FontDescriptor };
    const F1 = {
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont,
      Encoding: 'UniGB-UCS2-H',
      DescendantFonts: [descendant],
    };
    const hex = Buffer.from(text, 'utf16le').swap16().toString('hex');
    const { node } = document.addPage();
    node.set(PDFName.Resources, context.obj({ Font: { F1 } }));
    node.set(PDFName.Contents, context.register(context.stream(`BT /F1 12 Tf 60 760 Td <${hex}> Tj ET`)));
  });

/** Has a signature's dictionary, which is all that marks a file as signed. */
export async function signedPdf(texts) {
  const document = await PDFDocument.load(await linkedPagesPdf(texts));
  document.context.register(
    document.context.obj({ Type: 'Sig', ByteRange: [0, 1, 2, 3], Contents: PDFString.of('00') }),
  );
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

const PASSWORD_PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);
const md5 = (...parts) => createHash('md5').update(Buffer.concat(parts)).digest();

// Node's OpenSSL no longer offers RC4.
function rc4(key, bytes) {
  const box = [...Array(256).keys()];
  const swap = (a, b) => {
    [box[a], box[b]] = [box[b], box[a]];
  };
  for (let i = 0, j = 0; i < 256; i += 1) {
    j = (j + box[i] + key[i % key.length]) % 256;
    swap(i, j);
  }
  let j = 0;
  return Buffer.from(bytes).map((byte, index) => {
    const i = (index + 1) % 256;
    j = (j + box[i]) % 256;
    swap(i, j);
    // eslint-disable-next-line no-bitwise -- the cipher is an exclusive or
    return byte ^ box[(box[i] + box[j]) % 256];
  });
}

/** One page that opens only with `password`, by revision 2 of the standard security handler. */
export async function lockedPdf(text, password) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  const hex = (bytes) => PDFHexString.of(bytes.toString('hex'));
  const padded = Buffer.concat([Buffer.from(password), PASSWORD_PADDING]).subarray(0, 32);
  const id = md5(Buffer.from(text));
  const owner = rc4(md5(padded).subarray(0, 5), padded);
  const key = md5(padded, owner, Buffer.from('fcffffff', 'hex'), id).subarray(0, 5);

  const contents = context.nextRef();
  const objectKey = md5(key, Buffer.from([contents.objectNumber, 0, 0, 0, 0])).subarray(0, 10);
  context.assign(contents, context.stream(rc4(objectKey, showing(text))));
  const { node } = document.addPage();
  node.set(PDFName.Contents, contents);
  node.set(
    PDFName.Resources,
    context.obj({ Font: { F1: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } } }),
  );
  const encryption = {
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: hex(owner),
    U: hex(rc4(key, PASSWORD_PADDING)),
  };
  context.trailerInfo.Encrypt = context.register(context.obj(encryption));
  context.trailerInfo.ID = context.obj([hex(id), hex(id)]);
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

/** A PDF of a few kilobytes with a stream of `megabytes` of `filling`, packed twice, as its page. */
export async function swellingPdf({ megabytes, opening = '', filling = ' ' }) {
  const megabyte = Buffer.alloc(MEGABYTE, filling);
  const packed = await buffer(
    Readable.from([Buffer.from(opening), ...Array(megabytes).fill(megabyte)]).pipe(
      createDeflate({ level: 1 }),
    ),
  );
  return build((document, font, context) => {
    const stream = context.register(
      context.stream(deflateSync(packed), {
        Filter: ['FlateDecode', 'FlateDecode'],
      }),
    );
    const { node } = document.addPage();
    node.set(PDFName.Resources, context.obj({ Font: { F1: font.ref } }));
    node.set(PDFName.Contents, stream);
  });
}
