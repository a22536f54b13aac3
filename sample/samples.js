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

export const SAMPLE_ERROR_REPORT = {
  kind: 'render',
  errorName: 'TypeError',
  platform: 'ios',
  appVersion: '1.0.0',
  screen: 'Leave',
  frames: ['main.jsbundle:1:2'],
};
