import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createDirectory } from '../../core/pay/rules/directory.js';
import { matchFiles, matchPages } from '../../core/pay/rules/matching.js';
import { findInText, labelPattern } from '../../core/pay/rules/mentions.js';
import { savedFileName, taxYearLabel } from '../../core/pay/rules/periods.js';

const person = (id, fullName, employeeNumber, email = `${id}@acme.com`) => ({
  id,
  fullName,
  employeeNumber,
  email,
});

const lettered = createDirectory([
  person('eli', 'Eli Novak', 'E12'),
  person('noor', 'Noor Haddad', 'E123'),
  person('tom', 'Tom Okafor', '2026'),
  person('lee', 'Ann Lee', 'HR-7'),
  person('mary', 'Mary Ann Lee', 'HR-7-B', 'mary_lee@acme.com'),
  person('zoe', 'Zoë Müller', '0042'),
  person('ada', 'Ada Lim', null),
]);
const numbered = createDirectory(
  Array.from({ length: 200 }, (_, index) =>
    person(`p${index + 1}`, `Person ${index + 1}`, String(index + 1)),
  ),
);

/** Lines are rows, and a bar starts the next cell. */
const read = (directory, text, label) =>
  findInText(
    directory,
    text
      .split('\n')
      .map((line) =>
        line.split('|').map((cell, column) => ({ text: cell, left: column * 100, right: column * 100 + 80 })),
      ),
    labelPattern(label),
  );

const verdictOf = ({ employeeId, problemCode, suggestedEmployeeId }) =>
  employeeId ?? [problemCode, suggestedEmployeeId].filter(Boolean).join(' ');

const files = (directory, ...pairs) =>
  matchFiles(
    directory,
    pairs.map(([name, text, folder]) => ({ name, folder, text: read(directory, text) })),
  ).map(verdictOf);

const pages = (directory, texts, { label, ...options } = {}) =>
  matchPages(
    directory,
    texts.map((text) => read(directory, text, label)),
    options,
  ).map((entry) => `${entry.firstPage}-${entry.lastPage} ${verdictOf(entry)}`);

describe('matching a file', () => {
  const cases = [
    [lettered, 'P60_2026_E12.pdf', 'Tax year 2026', 'eli'],
    [lettered, 'p60-e123.PDF', 'Pay', 'noor'],
    [lettered, 'E1234.pdf', 'Pay', 'unnamed_file'],
    [lettered, 'XE12.pdf', 'Pay', 'unnamed_file'],
    [lettered, 'ÉE12.pdf', 'Pay', 'unnamed_file'],
    [lettered, 'E12_E123.pdf', 'Pay', 'several_people'],
    [lettered, 'E12 ELI@acme.com.pdf', 'Pay', 'eli'],
    [lettered, 'HR-7-B.pdf', 'Mary Ann Lee', 'mary'],
    [lettered, 'P60_mary_lee@acme.com.pdf', 'Pay', 'mary'],
    [lettered, 'bruce.lee@acme.com.pdf', 'Pay', 'unnamed_file lee'],
    [lettered, 'lee@acme.com.au.pdf', 'Pay', 'suggested lee'],
    [lettered, 'P60_2026.pdf', 'Pay', 'unnamed_file tom'],
    [lettered, '2026_P60.pdf', 'Pay', 'unnamed_file tom'],
    [lettered, 'P60_2026.pdf', 'OKAFOR, Tom', 'tom'],
    [lettered, '0042.pdf', 'Surname|MULLER\nForenames or initials|ZOE', 'zoe'],
    [lettered, '0042_P60.pdf', '', 'suggested zoe'],
    [lettered, 'E12.pdf', 'Employee No: E123', 'name_and_text_differ'],
    [lettered, 'E12.pdf', 'Statement of Noor Haddad', 'name_and_text_differ'],
    [lettered, 'E12.pdf', 'noor@acme.com', 'name_and_text_differ'],
    [lettered, 'E12.pdf', 'Employee No: E12\nEmployee No: E123', 'several_people'],
    [lettered, 'E12.pdf', 'Employee No: E99', 'unknown_number eli'],
    [lettered, 'E12.pdf', 'Eli Novak\nEmployee ID 55', 'eli'],
    [lettered, 'E12.pdf', 'Eli Novak\nEmployee ID E12\nEmployee ID 55', 'unknown_number eli'],
    [lettered, 'statement.pdf', 'Employee No: E12', 'suggested eli'],
    [numbered, 'scan (1).pdf', 'Box 12\nForm 16', 'unnamed_file p1'],
    [numbered, 'Form 16.pdf', 'Box 12', 'unnamed_file p16'],
    [numbered, 'Form 16_7.pdf', 'Box 12 Person 7', 'p7'],
    [numbered, '(12).pdf', 'Person 120', 'suggested p120'],
    [numbered, 'scan.pdf', '', 'no_text'],
  ];
  for (const [directory, name, text, verdict] of cases) {
    it(`${name} with ${JSON.stringify(text)} is ${verdict}`, () =>
      assert.deepEqual(files(directory, [name, text]), [verdict]));
  }

  it('takes a folder as a suggestion, or as a reason for doubt', () => {
    assert.deepEqual(files(lettered, ['P60.pdf', 'Pay', '2026/E12'], ['E123.pdf', 'Pay', 'E12']), [
      'suggested eli',
      'name_and_text_differ',
    ]);
  });

  it('does not let a signatory’s name confirm a stray digit', () => {
    const scans = [1, 2].map((count) => [`scan (${count}).pdf`, 'Mr E Novak\nPerson 1, Director']);
    assert.deepEqual(files(numbered, ...scans), ['unnamed_file p1', 'unnamed_file p2']);
    assert.deepEqual(files(numbered, ['scan (1).pdf', 'Mr E Novak\nSigned: Person 1']), ['unnamed_file p1']);
    const dated = [12, 7, 1].map((number) => [
      `${number}_2026-1.pdf`,
      `Person ${number}\nStaff No ${number}\nPerson 1, Director`,
    ]);
    assert.deepEqual(files(numbered, ...dated), ['p12', 'p7', 'p1']);
    assert.deepEqual(files(numbered, ['7_A.pdf', 'Person 7'], ['7_B.pdf', 'Person 7']), ['p7', 'p7']);
  });

  it('overlooks a signatory, except where the statement may be the signatory’s own', () => {
    const signed = [
      ['E12.pdf', 'Eli Novak\nAda Lim'],
      ['E123.pdf', 'Noor Haddad\nAda Lim'],
      ['HR-7.pdf', 'Ada Lim'],
    ];
    assert.deepEqual(files(lettered, ...signed), ['eli', 'noor', 'name_and_text_differ']);
  });
});

describe('matching pages', () => {
  const cases = [
    ['Box 12\nForm 16\n2026', 'unnamed_page'],
    ['Employee No: 12', 'p12'],
    ['EMPLOYEE ID #12, Sales', 'p12'],
    ['Staff number|12', 'p12'],
    ['Employee No.\n12', 'p12'],
    ['Employee Number|Box\n7|12', 'p7'],
    ['Box|Employee No\n12|7', 'p7'],
    ['Box Employee No\n12 7', 'unnamed_page'],
    ['Employee ID|1 Wages, tips\n12|5,000.00', 'p12'],
    ['Employer ID 12', 'unnamed_page'],
    ['Employee notes 12', 'unnamed_page'],
    ['Employee No 12,500.00', 'unknown_number'],
    ['Employee No: 1234', 'unknown_number'],
    ['Employee No: 12\nEmployee No: 999', 'unknown_number'],
    ['Employee No: 12|Employee No: 13', 'several_people'],
    ['Employee No|Pay\n12|900.00\n13|800.00', 'several_people'],
    ['Employee No: 12\nPerson 13', 'several_people'],
    ['Employee No: 12\np13@acme.com', 'several_people'],
    ['Sent to P12@ACME.com.', 'p12'],
    ['ann.p12@acme.com p12@acme.com.au', 'unnamed_page'],
    ['Person 12', 'suggested p12'],
    ['Employee ID|:|16', 'p16'],
    ['Mr A Leaver\nQueries: p12@acme.com', 'unnamed_page'],
    ['Mr A Leaver\nSigned: Person 12', 'unnamed_page'],
    ['Employee No|Pay\n12|9.00\n999|8.00', 'unknown_number'],
    ['Employee No|Pay\n7|9.00\n7|8.00\n|7.00\n|6.00\nSubtotal|30.00\n16|5.00', 'several_people'],
    ['Employee No|Year\n7|2026\nBox|Pay\n12|5.00', 'p7'],
    ['Person 12\nEmployee No 0012', 'suggested p12'],
    ['Person 12\nEmployee No 1200', 'unknown_number p12'],
    ['Person 12 p12@acme.com\nEmployee No 999', 'unknown_number'],
    ['', 'no_text'],
  ];
  for (const [text, verdict] of cases) {
    it(`${JSON.stringify(text)} is ${verdict}`, () =>
      assert.deepEqual(pages(numbered, [text]), [`1-1 ${verdict}`]));
  }

  it('counts a number after the admin’s own label', () => {
    assert.deepEqual(pages(numbered, ['Pers.-Nr. 12', 'PersX-Nr 13'], { label: 'Pers.-Nr.:' }), [
      '1-1 p12',
      '2-2 unnamed_page',
    ]);
  });

  it('matches by email someone whose number only payroll knows', () => {
    assert.deepEqual(pages(lettered, ['Ada Lim ada@acme.com\nEmployee No 55']), ['1-1 ada']);
  });

  it('holds back two addresses on a page, however often one of them is paired', () => {
    const paired = [2, 3, 4].map((other) => `p1@acme.com p${other}@acme.com`);
    const entries = pages(numbered, [...paired, 'p5@acme.com', 'p6@acme.com']);
    assert.deepEqual(entries.slice(0, 3), ['1-1 several_people', '2-2 several_people', '3-3 several_people']);
  });

  it('gives nothing to someone who is on every page, when the real numbers are not understood', () => {
    const texts = [1, 2, 3].map((number) => `Personalnummer ${number}\nRückfragen an Person 9, p9@acme.com`);
    assert.deepEqual(pages(numbered, texts), ['1-1 unnamed_page', '2-2 unnamed_page', '3-3 unnamed_page']);
  });

  it('keeps consecutive pages together, and lets unnamed ones follow only by choice', () => {
    const texts = ['Cover', 'Staff No 1', 'Staff No 1', 'Notes', 'Staff No 2', 'Staff No 1'];
    assert.deepEqual(pages(numbered, texts), [
      '1-1 unnamed_page',
      '2-3 p1',
      '4-4 unnamed_page',
      '5-5 p2',
      '6-6 p1',
    ]);
    assert.deepEqual(pages(numbered, texts, { unnamedPagesFollow: true }), [
      '1-1 unnamed_page',
      '2-4 p1',
      '5-5 p2',
      '6-6 p1',
    ]);
  });

  it('never lets a stranger’s page, a scan or the page after them follow', () => {
    for (const doubtful of ['Staff No 999', 'Person 2', '', 'Staff No 1 Staff No 2']) {
      const entries = pages(numbered, ['Staff No 1', doubtful, 'Notes'], { unnamedPagesFollow: true });
      assert.deepEqual([entries[0], entries[2]], ['1-1 p1', '3-3 unnamed_page']);
    }
  });

  it('does not take the contact address at the foot of every page for its owner', () => {
    const texts = ['Staff No 1', 'Staff No 2', 'Staff No 3', 'A leaver', 'Staff No 9'].map(
      (text) => `${text}\nAsk p9@acme.com`,
    );
    assert.deepEqual(pages(numbered, texts), ['1-1 p1', '2-2 p2', '3-3 p3', '4-4 unnamed_page', '5-5 p9']);
  });

  describe('a signatory’s own statement on someone else’s page', () => {
    const staff = ['Eli', 'Noor', 'Tom', 'Zoe'].flatMap((first) =>
      ['Novak', 'Berg', 'Rao'].map((last) => `${first} ${last}`),
    );
    const directory = createDirectory([
      ...staff.map((name, index) => person(`p${index}`, name, `${index + 1}`)),
      person('ada', 'Ada Lim', 'D1'),
      person('sari', 'Sari', null),
    ]);
    const body = (name) => `Pay statement\nName|${name}\nGross pay|900.00`;
    const numberedBody = (index) => `${body(staff[index])}\nStaff No|${index + 1}`;
    const held = (texts, options) =>
      pages(directory, texts, options).filter((entry) => !/ (p\d+|ada)$/.test(entry));

    const footers = {
      'a signature': () => 'Certified correct\nAda Lim, Director',
      'a bare name': () => 'Ada Lim',
      'a name printed twice': () => 'I, Ada Lim, certify this\nFull name|Ada Lim',
      'a contact': () => 'Queries: Ada Lim, ada@acme.com',
      'a signature after details that vary': (index) => `Paid in ${'abcdefghijkl'[index]}\nAda Lim\nDirector`,
      'the manager of some': (index) => (index < 3 ? 'Manager|Ada Lim' : 'Manager|None'),
    };
    for (const [kind, footer] of Object.entries(footers)) {
      const ordinary = staff.map((_, index) => `${numberedBody(index)}\n${footer(index)}`);

      it(`is not seen in ${kind}`, () =>
        assert.deepEqual(held([...ordinary, `${body('Ada Lim')}\nStaff No|D1\n${footer(0)}`]), []));

      it(`is held back beside ${kind}, wherever it stands and however many pages it shares`, () => {
        const layouts = [
          (index, own) => `${ordinary[index]}\n${own}\n${footer(index)}`,
          (index, own) => `${own}\n${ordinary[index]}`,
          (index, own) => `${numberedBody(index)}\n${own}`,
        ];
        for (const layout of layouts) {
          for (const [own, shared] of [
            [body('Ada Lim'), [4]],
            [body('LIM, Ada'), [4, 5]],
            [body('Sari'), [5]],
            ['Fees of Ada Lim|9,000.00|for the year', [5]],
            ['Fees of D1|9,000.00|for the year', [5]],
          ]) {
            const texts = ordinary.map((text, index) => (shared.includes(index) ? layout(index, own) : text));
            assert.deepEqual(
              held(texts),
              shared.map((index) => `${index + 1}-${index + 1} several_people`),
              texts[5],
            );
          }
        }
      });
    }

    it('is not suggested for the other person, in a batch with no numbers', () => {
      const texts = staff.slice(0, 3).map((name) => `${body(name)}\nSigned: Ada Lim`);
      assert.deepEqual(pages(directory, texts.with(2, `${texts[2]}\n${body('Ada Lim')}`)), [
        '1-1 suggested p0',
        '2-2 suggested p1',
        '3-3 several_people',
      ]);
    });

    it('is held back, and does not follow, where a contact is known by their email alone', () => {
      const byEmail = (id) => `Statement for ${id}@acme.com\nGross pay|900.00\nAsk ada@acme.com`;
      const texts = staff.slice(0, 6).map((_, index) => byEmail(`p${index}`));
      assert.deepEqual(held(texts.with(5, `${texts[5]}\n${byEmail('ada')}`)), ['6-6 several_people']);
      assert.deepEqual(
        held([...texts, 'Notes\nWrite to ada@acme.com', byEmail('ada')], { unnamedPagesFollow: true }),
        ['8-8 unnamed_page'],
      );
    });
  });

  it('gives every page to one entry, and never to anyone but the one person on it', () => {
    const noise = fc.constantFrom('Box 12', 'Form 16', 'Page 1 of 2', 'Pay 17.00', 'Year|2026');
    const page = fc.record({
      numbers: fc.uniqueArray(fc.oneof(fc.integer({ min: 1, max: 5 }), fc.constant(999)), { maxLength: 2 }),
      noise,
    });
    fc.assert(
      fc.property(
        fc.array(page, { minLength: 1, maxLength: 30 }),
        fc.boolean(),
        (given, unnamedPagesFollow) => {
          const texts = given.map((one) =>
            read(
              numbered,
              [one.noise, ...one.numbers.map((number) => `Employee No: ${number}`), one.noise].join('\n'),
            ),
          );
          const owners = matchPages(numbered, texts, { unnamedPagesFollow }).flatMap(
            ({ firstPage, lastPage, employeeId }) => Array(lastPage - firstPage + 1).fill(employeeId),
          );
          const expected = [];
          for (const { numbers } of given) {
            if (numbers.length === 0) expected.push(unnamedPagesFollow ? expected.at(-1) : undefined);
            else expected.push(numbers.length === 1 && numbers[0] !== 999 ? `p${numbers[0]}` : undefined);
          }
          assert.deepEqual(owners, expected);
        },
      ),
      { seed: 7 },
    );
  });
});

it('shows a tax year that spans two years by the year in which it starts', () => {
  assert.equal(taxYearLabel({ period: '2026', spansTwoYears: true }), '2026–27');
  assert.equal(taxYearLabel({ period: '2099', spansTwoYears: true }), '2099–00');
  assert.equal(savedFileName({ formName: 'IR8A/S', period: '2026' }), 'IR8A-S 2026.pdf');
});
