import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { degrees, PDFDocument } from 'pdf-lib';
import { readPages } from '../../server/pay/pdfText.js';
import { extractForReading, extractPages, loadPages } from '../../server/pay/splitter.js';
import { everythingIn } from '../../sample/pay.js';
import { croppedPagesPdf, formFieldsPdf, linkedPagesPdf, sharedResourcesPdf } from '../support/payPdfs.js';

const PEOPLE = ['E11', 'E22', 'E33'].map((number, index) => ({ number, pay: `${index + 1}7,531.00` }));
const TEXTS = PEOPLE.map(({ number, pay }) => `Employee No ${number}\nPay ${pay}`);

const asText = (rows) => rows.map((cells) => cells.map(({ text }) => text).join(' ')).join('\n');
const textsOf = async (bytes) => (await readPages(bytes)).map(asText);

describe('splitting a PDF', () => {
  const builds = {
    'pages and forms that share resources': () => sharedResourcesPdf(TEXTS),
    'resources that pages and forms inherit': () => sharedResourcesPdf(TEXTS, { inherited: true }),
    'links between pages, a title and an attached file': () => linkedPagesPdf(TEXTS),
    'form fields under one parent': () => formFieldsPdf(PEOPLE),
  };
  for (const [kind, build] of Object.entries(builds)) {
    it(`keeps a page whole and leaves out the others, with ${kind}`, async () => {
      const pages = await loadPages(await build());
      assert.deepEqual(await textsOf(await extractForReading(pages)), TEXTS);
      for (const [index, page] of pages.entries()) {
        const split = await extractPages([page]);
        assert.deepEqual(await textsOf(split), [TEXTS[index]]);
        const content = await everythingIn(split);
        assert.deepEqual(
          PEOPLE.filter(({ pay }) => content.includes(pay)),
          [PEOPLE[index]],
        );
      }
    });
  }

  it('reads what a page holds beyond its edges', async () => {
    const [text] = await textsOf(await extractForReading(await loadPages(await croppedPagesPdf(TEXTS))));
    assert.equal(text, TEXTS.join('\n'));
  });

  it('reads text by where it stands, not by when it was drawn, also when turned', async () => {
    const document = await PDFDocument.create();
    const page = document.addPage();
    for (const [text, x, y] of [
      ['Box', 80, 100],
      ['Employee No', 60, 100],
      ['12', 80, 300],
      ['7', 60, 300],
    ]) {
      page.drawText(text, { x, y, size: 12, rotate: degrees(90) });
    }
    assert.deepEqual(await textsOf(await document.save()), ['Employee No 7\nBox 12']);
  });
});
