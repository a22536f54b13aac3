import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { addMonths, monthOf, yearOf } from '../../core/common/dates.js';
import { documentsOf, openDocument, publishBatch, publishOne, readBatch, zipOf } from '../../sample/pay.js';

const MONTHS = 4;
const money = (amount) => amount.toLocaleString('en', { minimumFractionDigits: 2 });
const salaryOf = ({ employeeNumber }) => 4200 + Number(employeeNumber.slice(-1)) * 350;

/** A PDF with one page for each `{title, rows}`. */
async function drawPages(pages) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const bold = await document.embedFont(StandardFonts.HelveticaBold);
  for (const { title, rows } of pages) {
    const page = document.addPage();
    page.drawText('Acme', { font: bold, size: 26, x: 60, y: 760 });
    page.drawText(title, { font, size: 16, x: 60, y: 732 });
    rows.forEach(([caption, value], index) => {
      const y = 670 - index * 36;
      page.drawText(caption, { font, size: 14, x: 60, y });
      page.drawText(value, { font: bold, size: 14, x: 535 - bold.widthOfTextAtSize(value, 14), y });
      page.drawLine({
        start: { x: 60, y: y - 13 },
        end: { x: 535, y: y - 13 },
        color: rgb(0.85, 0.85, 0.85),
      });
    });
  }
  return Buffer.from(await document.save());
}

const pageFor = (person, title, gross) => ({
  title,
  rows: [
    ['Name', person.fullName],
    ['Employee No', person.employeeNumber],
    ['Gross pay', money(gross)],
    ['Provident fund', money(gross * 0.2)],
    ['Net pay', money(gross * 0.8)],
  ],
});

export async function seed({ admin, director, manager, employee, accountant, colleagues, today, server }) {
  const staff = [manager, employee, director, accountant, ...colleagues];
  const slips = (period) => staff.map((person) => pageFor(person, `Pay slip ${period}`, salaryOf(person)));
  const readSlips = async (period, pages) =>
    readBatch(
      admin,
      { [`Payroll ${period}.pdf`]: await drawPages(pages) },
      { kind: 'payslip', period, split: true },
    );

  const thisMonth = monthOf(today);
  const months = Array.from({ length: MONTHS }, (_, index) => addMonths(thisMonth, index - MONTHS));
  for (const period of months) {
    await server.setTime(`${period}-25T04:00:00Z`);
    await publishBatch(admin, await readSlips(period, slips(period)));
  }
  await server.setTime(null);

  const year = { kind: 'tax_statement', period: String(yearOf(today) - 1), formName: 'IR8A' };
  const statement = (person, monthsPaid) =>
    drawPages([pageFor(person, `Form IR8A ${year.period}`, salaryOf(person) * monthsPaid)]);
  const files = {};
  for (const person of staff.slice(0, -1))
    files[`IR8A/IR8A_${year.period}_${person.employeeNumber}.pdf`] = await statement(person, 12);
  await publishBatch(
    admin,
    await readBatch(admin, { [`IR8A ${year.period}.zip`]: await zipOf(files) }, year),
  );

  for (const person of staff.slice(0, 4)) {
    for (const document of await documentsOf(person)) await openDocument(person, document);
  }
  await publishOne(admin, employee, { ...year, mode: 'replace', bytes: await statement(employee, 13) });

  // This month's run waits in review, with the pages that a real export also has.
  const totals = { title: 'Totals', rows: staff.map((person) => [person.fullName, money(salaryOf(person))]) };
  const newHire = pageFor(
    { fullName: 'Lucas Ferrand', employeeNumber: 'E190' },
    `Pay slip ${thisMonth}`,
    3900,
  );
  await readSlips(thisMonth, [...slips(thisMonth), newHire, totals]);
}
