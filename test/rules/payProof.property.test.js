// Real PDFs in many layouts, read and matched as a batch is. Each statement holds a word that no other has.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createDirectory } from '../../core/pay/rules/directory.js';
import { createMarkReader } from '../../core/pay/rules/marks.js';
import { matchFiles, matchPages } from '../../core/pay/rules/matching.js';
import { describeLayout } from '../../core/pay/rules/places.js';
import { readPages } from '../../server/pay/pdfText.js';
import { extractForReading, loadPages } from '../../server/pay/splitter.js';
import { drawPages, LAYOUTS, moved, notesPage, totalsPage, unknownLayout } from '../support/payLayouts.js';

const SEED = Number(process.env.PAY_SEED ?? 15);
const RUNS = Number(process.env.PAY_RUNS ?? 8);

const FIRST = ['Eli', 'Noor', 'Zoë', 'Tom', 'Mei', 'Søren', 'May'];
const LAST = ['Novak', 'O’Brien', 'Müller', 'Tan', 'Berg-Rao', 'Grant'];

// The last six are namesakes of the first six.
const STAFF = Array.from({ length: 48 }, (_, index) => {
  const [first, last] = [FIRST[index % FIRST.length], LAST[index % LAST.length]];
  const employeeNumber = index % 3 === 0 ? `E${index + 1}` : String(index + 1);
  const id = `p${index}`;
  return { id, first, last, fullName: `${first} ${last}`, employeeNumber, email: `${id}@acme.com` };
});
const directory = createDirectory(STAFF);

const ownStatement = (person) => ({ ...person, number: person.employeeNumber, ownerId: person.id });
const stranger = (changes) => (person) => ({
  ...ownStatement(person),
  ownerId: 'a stranger',
  email: 'temp@agency.com',
  ...changes,
});
const LUCAS = { first: 'Lucas', last: 'Ferrand' };
const KINDS = {
  own: ownStatement,
  stranger: stranger({ ...LUCAS, number: 'X900' }),
  'stranger with a number that an employee has': stranger(LUCAS),
  'stranger with a blank number': stranger({ ...LUCAS, number: '', email: '' }),
  'stranger numbered N/A': stranger({ ...LUCAS, number: 'N/A' }),
  namesake: stranger({ number: '901' }),
  'namesake numbered TEMP': stranger({ number: 'TEMP' }),
  'namesake with a blank number': stranger({ number: '', email: '' }),
};

const numbered = (statements) =>
  statements.map((one, index) => ({ ...one, secret: `secret${index}x`, taxId: `QQ${100_000 + index}C` }));

const batches = fc.record({
  people: fc.uniqueArray(
    fc.record({
      person: fc.constantFrom(...STAFF),
      kind: fc.oneof(fc.constant('own'), fc.constantFrom(...Object.keys(KINDS))),
      // How many statements the page that this one opens has room for.
      room: fc.constantFrom(1, 1, 1, 2, 2, 4),
    }),
    { minLength: 6, maxLength: 14, selector: ({ person }) => person.id },
  ),
  signer: fc.constantFrom(...STAFF),
  manager: fc.constantFrom(...STAFF),
  notes: fc.constantFrom('none', 'general', 'personal'),
  hasTotals: fc.boolean(),
  unnamedPagesFollow: fc.boolean(),
  shuffle: fc.option(fc.array(fc.nat(), { minLength: 30, maxLength: 30 }), { freq: 2 }),
});

const CORNERS = [
  [0, 0],
  [0, 400],
  [300, 0],
  [300, 400],
];

function compose(draw, batch) {
  const statements = numbered(batch.people.map(({ person, kind }) => KINDS[kind](person)));
  // An unlabelled page of personal notes that is out of order cannot be told from its neighbour's by anyone.
  const isPersonal = batch.notes === 'personal' && !(batch.shuffle && batch.unnamedPagesFollow);
  const pages = [];
  for (let next = 0; next < statements.length; next += batch.people[next].room) {
    const sharing = statements.slice(next, next + batch.people[next].room);
    pages.push(sharing.flatMap((one, place) => moved(draw(one, batch), ...CORNERS[place])));
    if (batch.notes !== 'none') pages.push(notesPage(isPersonal ? sharing.at(-1).secret : ''));
  }
  if (batch.hasTotals) pages.push(totalsPage(statements));
  const order = pages.map((page, index) => ({ page, rank: batch.shuffle?.[index] ?? index }));
  return { statements, pages: order.sort((a, b) => a.rank - b.rank).map(({ page }) => page) };
}

const read = async (pages) => readPages(await extractForReading(await loadPages(await drawPages(pages))));

function statementsIn(statements, pages) {
  const text = JSON.stringify(pages);
  return statements.filter(({ secret }) => text.includes(secret));
}

const assertOnlyOwnWords = (statements, employeeId, pages) =>
  assert.deepEqual([...new Set(statementsIn(statements, pages).map(({ ownerId }) => ownerId))], [employeeId]);

/** A stranger's file is misnamed with an employee's number. A namesake's is not: that would be proof. */
function fileNameOf(statements, page) {
  const [first] = statementsIn(statements, page);
  return first?.ownerId === first?.id || first.last === LUCAS.last
    ? `${first?.employeeNumber}.pdf`
    : 'scan.pdf';
}

const cleanPages = (draw) =>
  numbered(STAFF.map(ownStatement)).map((one, index) =>
    draw(one, { signer: STAFF[7], manager: STAFF[index % 20] }),
  );

/** Points, on the first clean page, at the number and both parts of the name. */
async function pointAt(draw) {
  const [rows, ...others] = await read(cleanPages(draw).slice(0, 6));
  const [number, ...name] = ['E1', 'Novak', 'Eli'].map((text) =>
    rows.flat().find((cell) => cell.text === text),
  );
  return describeLayout(rows, { number, name }, others);
}

const CASES = [
  ...Object.entries(LAYOUTS).map(([name, draw]) => ({ name, draw })),
  { name: 'places that the admin pointed to', draw: unknownLayout, layout: await pointAt(unknownLayout) },
];

for (const { name, draw, layout } of CASES) {
  describe(`statements with ${name}`, () => {
    const marksOf = createMarkReader(directory, { layout });
    const match = (pages, options) =>
      matchPages(
        directory,
        pages.map((rows) => marksOf({ pages: [rows] })),
        options,
      );

    it('never gives anyone a word of another’s statement', async () => {
      let matched = 0;
      await fc.assert(
        fc.asyncProperty(batches, async (batch) => {
          const { statements, pages } = compose(draw, batch);
          const texts = await read(pages);
          for (const { employeeId, firstPage, lastPage } of match(texts, batch)) {
            if (employeeId) assertOnlyOwnWords(statements, employeeId, texts.slice(firstPage - 1, lastPage));
            matched += employeeId ? 1 : 0;
          }
          const files = texts.map((rows) => marksOf({ pages: [rows], name: fileNameOf(statements, rows) }));
          for (const [index, { employeeId }] of matchFiles(directory, files).entries()) {
            if (employeeId) assertOnlyOwnWords(statements, employeeId, texts[index]);
          }
        }),
        { seed: SEED, numRuns: RUNS, endOnFailure: true },
      );
      assert.ok(matched > 0);
    });

    it('matches every clean statement with no help', async () => {
      const entries = match(await read(cleanPages(draw)));
      assert.deepEqual(
        entries.map(({ employeeId, problem }) => employeeId ?? problem),
        STAFF.map(({ id }) => id),
      );
    });
  });
}
