import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

/** A JPEG. Photos of the same shade are the same bytes. */
export const samplePhoto = ({ shade = 120, width = 640, height = 480 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: { r: shade, g: 140, b: 160 } } })
    .jpeg()
    .toBuffer();

/** A PDF with one page for each text. */
export async function samplePdf(...pageTexts) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const text of pageTexts) document.addPage().drawText(text, { font, size: 14, x: 60, y: 760 });
  return Buffer.from(await document.save());
}

/** What passes for a whole PDF, of exactly this size. */
export const paddedPdf = (size) => Buffer.concat([Buffer.from('%PDF-1.4\n%%EOF\n')], size);

/** A picture of one shop's receipt. Any two differ only in their bars, which stand for the print. */
export function sampleReceipt(bars, { width = 1081, height = 1603 } = {}) {
  const print = bars.map(
    (length, line) => `<rect x="20" y="${40 + line * 9}" width="${length}" height="1.5"/>`,
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 150"
    preserveAspectRatio="none"><rect width="100" height="150" fill="#543"/><rect x="9" y="7" width="77" height="131" fill="white"/>
    <circle cx="35" cy="22" r="9"/>${print.join('')}</svg>`;
  return sharp(Buffer.from(drawing)).jpeg({ quality: 90 }).toBuffer();
}

export const SAMPLE_ERROR_REPORT = {
  kind: 'render',
  errorName: 'TypeError',
  platform: 'ios',
  appVersion: '1.0.0',
  screen: 'Leave',
  frames: ['main.jsbundle:1:2'],
};
