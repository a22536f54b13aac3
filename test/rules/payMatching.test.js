import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDirectory } from '../../core/pay/rules/directory.js';
import { createMarkReader } from '../../core/pay/rules/marks.js';
import { matchFiles, matchPages } from '../../core/pay/rules/matching.js';
import { savedFileName, taxYearLabel } from '../../core/pay/rules/periods.js';
import { describeLayout } from '../../core/pay/rules/places.js';

const person = (id, fullName, employeeNumber, email = `${id}@acme.com`) => ({
  id,
  fullName,
  employeeNumber,
  email,
});

const directory = createDirectory([
  person('eli', 'Eli Novak', 'E12'),
  person('noor', 'Noor Haddad', 'E123'),
  person('tom', 'Tom Okafor', '2026'),
  person('lee', 'Ann Lee', 'HR-7'),
  person('mary', 'Mary Ann Lee', 'HR-7-B', 'mary_lee@acme.com'),
  person('zoe', 'Zoë Müller', '0042'),
  person('ada', 'Ada Lim', null),
  person('mei', 'Mei Tan', '9'),
  person('raj', 'Raj Rao', '1'),
  person('raj2', 'Raj Rao', '12'),
  person('wei', '王伟', '88'),
  person('sari', 'Sari', '77', null),
]);

/** Lines are rows, and a bar starts the next cell. */
const rowsOf = (text) =>
  text.split('\n').map((line, row) =>
    line.split('|').map((cell, column) => {
      const left = column * 100;
      return { text: cell, left, right: left + 80, line: 800 - row * 20, height: 10 };
    }),
  );

const verdictOf = ({ employeeId, problemCode, suggestedEmployeeId }) =>
  employeeId ?? [problemCode, suggestedEmployeeId].filter(Boolean).join(' ');

const files = (...given) =>
  matchFiles(
    directory,
    given.map(([name, text, folder]) => createMarkReader(directory)({ name, folder, pages: [rowsOf(text)] })),
  ).map(verdictOf);

const pages = (texts, options = {}) =>
  matchPages(
    directory,
    texts.map((text) => createMarkReader(directory, options)({ pages: [rowsOf(text)] })),
    options,
  ).map((entry) => `${entry.firstPage}-${entry.lastPage} ${verdictOf(entry)}`);

const [ELI, NOOR, TOM] = [
  'Name: Eli Novak\nEmployee No: E12',
  'Name: Noor Haddad\nEmployee No: E123',
  'Name: Tom Okafor\nEmployee No: 2026',
];

describe('matching a file', () => {
  const cases = [
    ['P60_2026_E12.pdf', 'Eli Novak', 'eli'],
    ['p60-e123.PDF', 'HADDAD, NOOR', 'noor'],
    ['E1234.pdf', 'Eli Novak', 'suggested eli'],
    ['ÉE12.pdf', 'Pay', 'unnamed_file'],
    ['E12.pdf', 'Pay', 'no_name eli'],
    ['E12.pdf', 'Lucas Ferrand', 'no_name eli'],
    ['E12.pdf', 'Name: Lucas Ferrand', 'name_and_text_differ'],
    ['E12.pdf', 'Lucas Ferrand\nReports to: Eli Novak', 'no_name eli'],
    ['E12.pdf', 'Lucas Ferrand\nManager|Eli Novak', 'no_name eli'],
    ['E12.pdf', 'Statement of Noor Haddad', 'name_and_text_differ'],
    ['E12.pdf', 'Eli Novak\nEmployee No: E123', 'several_people'],
    ['E12.pdf', 'Eli Novak\nEmployee ID 55', 'eli'],
    ['E12.pdf', 'Eli Novak\nEmployee ID E12\nEmployee ID 55', 'several_statements'],
    ['E12.pdf', 'Eli Novak\nEmployee No: TEMP\nLucas Ferrand\nEmployee No:', 'several_statements'],
    ['E12_E123.pdf', 'Eli Novak', 'several_people'],
    ['HR-7-B.pdf', 'Mary Ann Lee', 'mary'],
    ['HR-7.pdf', 'Mary Ann Lee', 'name_and_text_differ'],
    ['P60_mary_lee@acme.com.pdf', 'Mary A. Lee', 'mary'],
    ['bruce.lee@acme.com.pdf', 'Ann Lee', 'suggested lee'],
    ['P60_2026.pdf', 'Pay', 'unnamed_file'],
    ['P60_2026.pdf', 'OKAFOR, Tom', 'tom'],
    ['P60_2026.pdf', 'Tom Okafor\nEmployee No 555', 'unknown_number tom'],
    ['0042.pdf', 'Surname|MULLER\nForenames or initials|Z', 'zoe'],
    ['statement.pdf', ELI, 'eli'],
    ['scan (9).pdf', 'Lucas Ferrand\nSigned: Mei Tan', 'unnamed_file'],
    ['E12.pdf', '', 'unchecked eli'],
    ['0042_P60.pdf', '', 'unchecked zoe'],
    ['scan (1).pdf', '', 'no_text'],
  ];
  for (const [name, text, verdict] of cases) {
    it(`${name} with ${JSON.stringify(text)} is ${verdict}`, () =>
      assert.deepEqual(files([name, text]), [verdict]));
  }

  it('takes a folder as a suggestion or a reason for doubt, never as proof', () => {
    assert.deepEqual(
      [
        ['P60.pdf', 'Eli Novak', '2026/E12'],
        ['E123.pdf', 'Noor Haddad', 'E12'],
        ['P60.pdf', '', 'E12'],
      ].flatMap((file) => files(file)),
      ['suggested eli', 'several_people', 'unchecked eli'],
    );
  });

  it('does not let a signatory’s name turn a stray digit into proof', () => {
    const scans = [7, 8, 9].map((count) => [`scan (${count}).pdf`, 'A stranger\nMei Tan, Director']);
    assert.deepEqual(files(...scans), ['unnamed_file', 'unnamed_file', 'unnamed_file']);
  });
});

describe('matching a page', () => {
  const cases = [
    ['Box 12\nForm 16\n2026', 'unnamed_page'],
    ['Raj Rao\nEMPLOYEE ID #12, Sales', 'raj2'],
    ['Raj Rao\nEmployee ID|:|1', 'raj'],
    ['Raj Rao\nBox|Employee No\n12|1', 'raj'],
    ['Raj Rao\nEmployee ID|1 Wages, tips\n12|5,000.00', 'raj2'],
    ['Raj Rao\nBox 12', 'namesakes'],
    ['Mei Tan\nEmployer ID 9', 'suggested mei'],
    ['Mei Tan\nEmployee No 9,500.00', 'blank_number mei'],
    ['Mei Tan\nEmployee No: TEMP', 'blank_number mei'],
    ['Mei Tan\nEmployee No 0009', 'suggested mei'],
    ['Mei Tan\nEmployee No 900', 'unknown_number mei'],
    ['Ada Lim\nEmployee No 900', 'suggested ada'],
    ['Ada Lim ada@acme.com\nName: Ada Lim\nEmail: ada@acme.com\nEmployee No 55', 'ada'],
    ['Name: Ada Lim\nEmail: lim@agency.com', 'unknown_email ada'],
    ['Sent to Eli Novak at ELI@ACME.com.', 'eli'],
    ['Eli Novak, ann.eli@acme.com, eli@acme.com.au', 'suggested eli'],
    ['Lucas Ferrand\nQueries: Eli Novak, eli@acme.com', 'unnamed_page'],
    ['Employee No: E12', 'no_name eli'],
    ['Employee No: E12\nMr E J Novak', 'eli'],
    ['Employee No: E12\nEmma E Novak', 'no_name eli'],
    ['Employee No: E12\nName: Eli Jan Novak', 'eli'],
    ['Employee No: E12\nName: Emma Novak\nEli Novak', 'name_and_text_differ'],
    ['Employee No: E12\nEli|Novak', 'eli'],
    ['Employee No: 88\n姓名王伟', 'wei'],
    ['Employee No: 77\nName: Sari', 'sari'],
    ['d Control number|9\n1\ne Employee’s first name and initial|Last name\nRaj K|Rao', 'raj'],
    ['d Control number|9\n\ne Employee’s first name and initial|Last name\nRaj K|Rao', 'namesakes'],
    [`${ELI}\nPayroll No: 9\nBank name: First Bank\nEmployer name: Acme`, 'eli'],
    [`${ELI}\n${ELI}`, 'eli'],
    [`${ELI}\nReports to: Mei Tan\nManager’s employee ID: 9`, 'eli'],
    [`${ELI}\nMei Tan\nName of authorised person making the declaration`, 'eli'],
    [`${ELI}\nName: Lucas Ferrand`, 'several_statements'],
    [`${ELI}\nEmployee No:`, 'several_statements'],
    [`${ELI}\nStaff ID: N/A`, 'several_statements'],
    [`${ELI}\nTax ID: 11-22\nTax ID: 11-23`, 'several_statements'],
    [`${ELI}\nEmployee name: Lucas Ferrand`, 'name_and_text_differ'],
    [`${ELI}\nNoor Haddad`, 'several_people'],
    [`${ELI}\nnoor@acme.com`, 'several_people'],
    ['Employee No|Name\nE12|Eli Novak\n999|Lucas Ferrand', 'several_statements'],
    ['', 'no_text'],
  ];
  for (const [text, verdict] of cases) {
    it(`${JSON.stringify(text)} is ${verdict}`, () => assert.deepEqual(pages([text]), [`1-1 ${verdict}`]));
  }

  it('counts a number after the admin’s own label', () => {
    assert.deepEqual(pages(['Mei Tan\nPers.-Nr. 9', 'Raj Rao\nPersX-Nr 1'], { numberLabel: 'Pers.-Nr.:' }), [
      '1-1 mei',
      '2-2 namesakes',
    ]);
  });
});

describe('matching a batch of pages', () => {
  const follow = { unnamedPagesFollow: true };

  it('gives nothing to a contact who is on every page, when the layout is not understood', () => {
    for (const count of [2, 3]) {
      const texts = Array(count).fill('Personalnummer 5\nRückfragen an Mei Tan, mei@acme.com');
      assert.ok(pages(texts).every((entry) => !entry.endsWith(` mei`) || entry.includes('suggested')));
    }
  });

  it('lets unlabelled pages follow only by choice, and only up to the usual length', () => {
    const texts = ['Cover', ELI, 'Notes', NOOR, NOOR, TOM, 'Notes', 'Totals'];
    assert.deepEqual(
      pages(texts).join(),
      ['1-1 unnamed_page,2-2 eli,3-3 unnamed_page,4-5 noor,6-6 tom,7-7 unnamed_page,8-8 unnamed_page'].join(),
    );
    assert.deepEqual(pages(texts, follow), [
      '1-1 unnamed_page',
      '2-3 eli',
      '4-5 noor',
      '6-7 tom',
      '8-8 unnamed_page',
    ]);
  });

  it('never lets a stranger’s page, a scan or the page after them follow', () => {
    const strangers = [
      'Staff No 999',
      'Employee No:',
      'Employee No: N/A',
      'Name: Lucas',
      'Tax ID: 1',
      'Mei Tan',
      '',
    ];
    for (const doubtful of strangers) {
      const entries = pages([NOOR, 'Notes', TOM, 'Notes', ELI, doubtful, 'Notes'], follow);
      assert.equal(entries[2], '5-5 eli', doubtful);
    }
  });

  it('suggests a page that repeats the number of the one before', () => {
    assert.deepEqual(pages([ELI, 'Employee No: E12', 'Employee No: E12', 'Employee No: E123']), [
      '1-1 eli',
      '2-2 suggested eli',
      '3-3 suggested eli',
      '4-4 no_name noor',
    ]);
  });

  it('does not suggest a name that comes with two tax ids', () => {
    assert.deepEqual(pages(['Name: Eli Novak\nTax ID: 11', 'Name: Eli Novak\nTax ID: 12']), [
      '1-1 namesakes eli',
      '2-2 namesakes eli',
    ]);
  });

  for (const footer of ['Certified correct\nAda Lim, Director', 'Name: Ada Lim', 'Email: ada@acme.com']) {
    it(`overlooks ${JSON.stringify(footer)} on every statement, but not her own statement on one of them`, () => {
      const texts = [ELI, NOOR, TOM].map((text) => `${text}\n${footer}`);
      assert.deepEqual(pages(texts), ['1-1 eli', '2-2 noor', '3-3 tom']);
      for (const own of ['Ada Lim\nPay 9.00', 'Name: LIM, Ada', footer])
        assert.match(pages(texts.with(2, `${texts[2]}\n${own}`))[2], /several/);
    });
  }
});

describe('pointing at a layout', () => {
  const layouts = {
    'captions beside': (number, name) => `Lohn\nPersonalnummer|${number}\nMitarbeiter|${name}`,
    'captions in the same cell': (number, name) => `Lohn\nPers.-Nr. ${number}\nMitarbeiter: ${name}`,
    'values alone, for a printed form': (number, name) => `${number}\n${name}`,
    'a standard label that gives another number': (number, name) => `Employee ID|9\nKarte|${number}\n${name}`,
  };
  for (const [kind, draw] of Object.entries(layouts)) {
    it(`matches ${kind}`, () => {
      const texts = [draw('E12', 'Eli Novak'), draw('E123', 'Noor Haddad'), draw('E12', 'Lucas Ferrand')];
      const [rows, ...others] = texts.map(rowsOf);
      const [number, name] = ['E12', 'Eli'].map((word) =>
        rows.flat().find(({ text }) => text.includes(word)),
      );
      const layout = describeLayout(rows, { number, name: [name] }, others);
      assert.deepEqual(pages(texts, { layout }), ['1-1 eli', '2-2 noor', '3-3 name_and_text_differ']);
    });
  }
});

it('shows a tax year that spans two years by the year in which it starts', () => {
  assert.equal(taxYearLabel({ period: '2026', spansTwoYears: true }), '2026–27');
  assert.equal(taxYearLabel({ period: '2099', spansTwoYears: true }), '2099–00');
  assert.equal(savedFileName({ formName: 'IR8A/S', period: '2026' }), 'IR8A-S 2026.pdf');
});
