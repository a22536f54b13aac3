// Statements laid out in the ways that payroll programs lay them out. A page is a list of `[text, x, y, options]`.
import { PDFDocument, StandardFonts } from 'pdf-lib';

export async function drawPages(pages) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  let fieldCount = 0;
  for (const pieces of pages) {
    const page = document.addPage();
    for (const [text, x, y, { fieldWidth } = {}] of pieces) {
      if (fieldWidth) {
        fieldCount += 1;
        const field = document.getForm().createTextField(`field${fieldCount}`);
        field.setText(text);
        field.addToPage(page, { font, x, y: y - 4, width: fieldWidth, height: 14, borderWidth: 0 });
      } else if (text) page.drawText(text, { font, size: 9, x, y });
    }
  }
  return Buffer.from(await document.save({ objectsPerTick: Infinity }));
}

/** Rows of cells, from the top of the page. */
const grid = (rows, columnWidth = 130) =>
  rows.flatMap((cells, row) =>
    cells.map((text, column) => [text, 30 + column * columnWidth, 800 - row * 18]),
  );

export const moved = (pieces, across, down) =>
  pieces.map(([text, x, y, options]) => [text, x + across, y - down, options]);

const signature = (signer) => [
  [signer.fullName, 30, 660],
  ['Director', 30, 648],
];

/** Each draws `{first, last, number, email, taxId, secret}`, a statement whose `secret` word no other has. */
export const LAYOUTS = {
  'labels and values in one line': ({ first, last, number, secret }) =>
    grid([['Pay slip'], [`Name: ${first} ${last}`], [`Employee No: ${number}`], [`Net pay ${secret}`]]),

  'labels beside their values': ({ first, last, number, taxId, secret }) =>
    grid([
      ['Employee name', `${last.toUpperCase()}, ${first}`],
      ['Staff number', number],
      ['Tax ID', taxId],
      ['Gross pay', secret],
    ]),

  'labels above their values': ({ first, last, number, secret }) =>
    grid(
      [
        ['Name', 'Department', 'Employee ID'],
        [`${first} ${last}`, 'Sales', number],
        ['Gross pay', 'Tax'],
        [secret, '12.00'],
      ],
      90,
    ),

  'an unlabelled name in an address': ({ first, last, number, secret }) =>
    grid([[`Mr ${first[0]} ${last}`], ['12 High Street'], [`Employee No. ${number}`], ['Net pay', secret]]),

  'numbered boxes': ({ first, last, number, secret }) =>
    grid(
      [
        ['d Control number', '', '9'],
        [number],
        ['e First name and initial', 'Last name', '1 Wages'],
        [`${first} Q`, last, secret],
      ],
      110,
    ),

  'a surname above the forenames': ({ first, last, number, taxId, secret }) =>
    grid([
      ['Surname', last],
      ['Forenames or initials', first],
      ['National Insurance number', 'Works/payroll number'],
      [taxId, number],
      ['Pay', secret],
    ]),

  'form fields': ({ first, last, number, secret }) =>
    Object.entries({ 'Full name': `${first} ${last}`, 'Employee No': number, Pay: secret }).flatMap(
      ([label, value], row) => [
        [label, 30, 800 - row * 24],
        [value, 120, 800 - row * 24, { fieldWidth: 150 }],
      ],
    ),

  'an email and no number': ({ first, last, email, taxId, secret }) =>
    grid([[`Name: ${first} ${last}`], [`Email: ${email}`], [`Tax ID: ${taxId}`], [`Gross pay: ${secret}`]]),

  'a signatory and a manager': ({ first, last, number, secret }, { signer, manager }) => [
    ...grid([
      [`${first} ${last}`],
      ['Employee No', number],
      ['Reports to', manager.fullName],
      ['Net pay', secret],
      [`Queries: ${signer.email}`],
    ]),
    ...signature(signer),
  ],

  'a signatory under a label of their own': ({ first, last, number, secret }, { signer }) =>
    grid([
      [`Name: ${first} ${last}`],
      [`Emp Code: ${number}`],
      [`Net pay ${secret}`],
      ['For the employer'],
      [`Name: ${signer.fullName}`],
    ]),
};

/** A layout with no label that the matcher knows. */
export const unknownLayout = ({ first, last, number, secret }) =>
  grid([
    ['Lohnsteuerbescheinigung'],
    ['Personalnummer', number],
    ['Nachname', last],
    ['Vorname', first],
    ['Bruttolohn', secret],
  ]);

export const notesPage = (secret = '') =>
  grid([['Notes'], ['Quote your employee number and your name when you call.'], ['See box 12.'], [secret]]);

export const totalsPage = (statements) =>
  grid([
    ['Employer totals'],
    ...statements.slice(0, 30).map(({ first, last, secret }) => [`${first} ${last}`, secret]),
  ]);

export function unknownStatementOf({ fullName, employeeNumber: number }) {
  const [first, last] = fullName.split(' ');
  return unknownLayout({ first, last, number, secret: `Lohn von ${first}` });
}
