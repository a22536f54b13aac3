import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { it } from 'node:test';
import { readXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import { dateColumn, dateTimeColumn, exportDownload, numberColumn } from '../../core/runtime/exports.js';
import { createFullCompany, routeOf, send } from '../../sample/walk.js';
import { describeOnEachDatabase } from '../support/suite.js';

const ISO_DATE = /^\d{4}-\d\d-\d\d( \d\d:\d\d)?$/;

// These columns hold fields of every type, so they are text.
const MIXED_COLUMN = /: (Old|New) value$/;

function assertSameCell(value, text, place) {
  const isTyped = !MIXED_COLUMN.test(place);
  if (isTyped && ISO_DATE.test(text)) assert.deepEqual(value, new Date(`${text} UTC`), place);
  else if (isTyped && (typeof value === 'number' || /^-?\d+\.\d+$/.test(text)))
    assert.equal(value, Number(text), place);
  else assert.equal(value ?? '', text.replace(/^'/, ''), place);
}

describeOnEachDatabase('exports as workbooks', (server) => {
  const write = async (...sheets) =>
    (await exportDownload(server.application.reading(), { name: 'test', format: 'xlsx', sheets })).content;

  it('gives every export as a workbook that has the values of its CSV', async () => {
    const { admin, examples } = await createFullCompany(server);
    const exports = server.application.operations.filter(({ query }) => query?.fields.format);
    assert.ok(exports.length >= 9);
    for (const operation of exports) {
      const route = routeOf(operation);
      const example = examples[route] ?? {};
      const download = async (format) =>
        (await send(example.as ?? admin, operation, { ...example, query: { ...example.query, format } }))
          .body;
      const [{ rows }] = (await readXlsx(await download('xlsx'))).sheets;
      const { data } = Papa.parse(String(await download('csv')), { skipEmptyLines: true });
      assert.deepEqual(rows[0], data[0], route);
      // A write, such as issuing codes, gives other rows each time.
      if (operation.method !== 'GET') continue;
      assert.equal(rows.length, data.length, route);
      data.forEach((texts, row) =>
        texts.forEach((text, column) =>
          assertSameCell(rows[row][column], text, `${route}: ${data[0][column]}`),
        ),
      );
    }
  });

  it('keeps text as text, and types dates and figures, on each sheet', async () => {
    const texts = ['00123', '=1+1', '+65 8123', '@home', ' <b>&\n', '1/2', '陈伟😀'];
    const columns = [dateColumn('Date'), dateTimeColumn('At'), numberColumn('Amount', { decimals: 2 })];
    const figures = [
      ['2027-03-14', '2027-03-14 02:30', '-12.50'],
      [null, '', 0],
      [null, null, '12345678901234567'],
    ];
    const content = await write(
      { name: 'Text', columns: ['=Title'], batches: [texts.map((text) => [text]), [['a\uFFFEb']]] },
      { name: 'Figures', columns, batches: [figures] },
    );
    const [first, second] = (await readXlsx(await buffer(content))).sheets;
    assert.deepEqual(first.rows.flat(), ['=Title', ...texts, 'a\uFFFDb']);
    assert.deepEqual(second.rows.slice(1), [
      [new Date('2027-03-14'), new Date('2027-03-14T02:30Z'), -12.5],
      [null, null, 0],
      [null, null, '12345678901234567'],
    ]);
  });

  it('fails with its rows, and gives up its turn when the download is dropped', async () => {
    function* failing() {
      yield [['one']];
      throw new Error('No more rows');
    }
    function* endless() {
      for (;;) yield [['again']];
    }
    for (let count = 0; count < 3; count += 1) {
      const content = await write({ name: 'Dropped', columns: ['Text'], batches: endless() });
      await content.next();
      await content.return();
    }
    await assert.rejects(
      buffer(await write({ name: 'Failed', columns: ['Text'], batches: failing() })),
      /No more rows/,
    );
  });
});
