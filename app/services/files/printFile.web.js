// Pages are printed as pictures: phone browsers cannot print an embedded PDF, and none takes its password.
import { PDF } from '../../../core/files/rules';
import { openPdf } from './pdfJs.web';
import printElements from './printElements.web';

const DOTS_PER_POINT = 200 / 72;
const PAGE_RULES = `
  @page { margin: 0 }
  #printout > * { display: block; width: 100%; height: 99vh; object-fit: contain; break-inside: avoid }`;

async function drawPdfPages(file, password) {
  const pdf = await openPdf(file, password);
  try {
    const canvases = [];
    for (let number = 1; number <= pdf.numPages; number += 1) {
      const page = await pdf.getPage(number);
      const viewport = page.getViewport({ scale: DOTS_PER_POINT });
      const { width, height } = viewport;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      await page.render({ canvas, viewport, intent: 'print' }).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    pdf.destroy();
  }
}

async function drawPicture({ uri }) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return [image];
}

export default async function printFile(file, password) {
  const pages = await (file.mediaType === PDF ? drawPdfPages(file, password) : drawPicture(file));
  printElements(pages, PAGE_RULES);
}
