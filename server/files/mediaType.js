import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import { PDF } from '../../core/files/rules.js';

// Web shops' invoices often have blank lines before the header, and every viewer opens them.
const paddedPdf = {
  id: 'padded-pdf',
  async detect(tokenizer) {
    const head = Buffer.alloc(1024);
    await tokenizer.peekBuffer(head, { mayBeLess: true });
    return /^\s*%PDF-/.test(head.toString()) ? { ext: 'pdf', mime: PDF } : undefined;
  },
};

const OPTIONS = { customDetectors: [paddedPdf] };

export const readMediaType = async ({ path, content }) =>
  (await (content ? fileTypeFromBuffer(content, OPTIONS) : fileTypeFromFile(path, OPTIONS)))?.mime;
