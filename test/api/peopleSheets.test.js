import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { LIMITS } from '../../core/common/limits.js';
import { assertRefused } from '../../sample/client.js';
import { leaveScene } from '../../sample/leave.js';
import { csv, previewStaff, tryImport, xlsx } from '../../sample/people.js';
import { startTestServer } from '../support/server.js';

const HEADER = ['Employee number', 'Email', 'Join date', 'Annual', 'Full name'];
const ROWS = [
  ['00123', 'zoe@example.com', '2020-01-31', '12.5', 'Zoë Berg'],
  ['00124', 'jose@example.com', '2021-03-04', '14', 'José'],
];

const join = (rows, separator = ',', newline = '\n') =>
  rows.map((cells) => cells.join(separator)).join(newline);
const CLEAN = join([HEADER, ...ROWS]);

describe('sheets as people save them', async () => {
  const server = await startTestServer();
  after(() => server.stop());
  const { admin } = await leaveScene(server);

  const read = async (file) =>
    (await previewStaff(admin, file)).rows.map(({ employee, entitlements, errors }) => [
      employee.employeeNumber,
      employee.email,
      employee.joinDate,
      String(entitlements[0]?.entitledDays),
      employee.fullName,
      ...errors,
    ]);

  const variants = {
    'UTF-8': CLEAN,
    'UTF-8 with a byte order mark': `\uFEFF${CLEAN}`,
    'decomposed accents': CLEAN.normalize('NFD'),
    'UTF-16 with tabs': iconv.encode(join([HEADER, ...ROWS], '\t', '\r\n'), 'utf16le', { addBOM: true }),
    'UTF-16, big-endian and marked': iconv.encode(CLEAN, 'utf16be', { addBOM: true }),
    'semicolons and a decimal comma': `sep=;\r\n${join([HEADER, ...ROWS], ';').replace('12.5', '12,5')}`,
    'a title and empty rows': `Staff list, March, by name\n\n${join([HEADER, [], ROWS[0], [' ', ''], HEADER, ROWS[1]], ';')}\n;;;;\n`,
    'other names for the columns': join([
      ['STAFF NO.', 'e-mail', 'Hire date (any format)', 'annual leave (days)', ' Name '],
      ...ROWS,
    ]),
    'numbers guarded from a spreadsheet': CLEAN.replace('00123', '="00123"').replace('00124', "'00124"),
    'an old Mac': CLEAN.replaceAll('\n', '\r'),
    'XLSX behind a sheet of notes': await xlsx(
      [['Read me']],
      [
        ['Staff list'],
        [],
        HEADER,
        ['00123', 'zoe@example.com', { date: '2020-01-31' }, 12.500000000000002, 'Zoë Berg'],
        [{ padded: 124 }, 'jose@example.com', '4 Mar 2021', 14, 'José'],
      ],
    ),
  };
  for (const [name, file] of Object.entries(variants)) {
    it(`reads ${name}`, async () => assert.deepEqual(await read(file), ROWS));
  }

  const fileOf = (names, encoding) =>
    iconv.encode(join([['Name', 'Email'], ...names.map((name, n) => [name, `${n}@example.com`])]), encoding);
  const namesIn = ({ rows }) => rows.flatMap(({ employee, errors }) => [employee.fullName, ...errors]);

  it('asks for the encoding of a file that is not Unicode, wherever the company is, and then reads it', async () => {
    const prague = await server.createCompany({ timezone: 'Europe/Prague' });
    for (const [importer, encoding, names] of [
      [prague.admin, 'windows-1252', ['Muñoz Søren', 'Siân O’Neil', 'Šárka Lebœuf']],
      [admin, 'windows-1250', ['Dvořák', 'Łucja Żółć']],
      [admin, 'windows-1254', ['Ayşe Yılmaz']],
      [admin, 'shift_jis', ['山田 太郎']],
      [admin, 'gbk', ['张伟明']],
      [admin, 'macintosh', ['Ana García']],
      [admin, 'utf-16be', ['Zoë Berg']],
    ]) {
      const file = fileOf(names, encoding);
      const asked = await previewStaff(importer, file);
      assert.equal(asked.needsEncoding, true, encoding);
      assert.match((await assertRefused(tryImport(importer, file), 422)).message, /encoding/);
      const answered = await previewStaff(importer, file, { encoding });
      assert.deepEqual(
        [namesIn(answered), answered.accentedSamples, answered.needsEncoding],
        [names, names, false],
      );
    }
  });

  it('takes UTF-8 as written, however it looks, and lets a byte-order mark overrule an encoding', async () => {
    for (const name of ['2˚A', 'NICOLÒ', 'Kɔfi', 'Oʻktam', 'Mari Jäääär', '李“Tony”明'])
      assert.deepEqual(namesIn(await previewStaff(admin, fileOf([name], 'utf8'))), [name]);
    const marked = await previewStaff(admin, `\uFEFF${fileOf(['Zoë'], 'utf8')}`, { encoding: 'latin1' });
    assert.deepEqual(namesIn(marked), ['Zoë']);
    await assertRefused(tryImport(admin, CLEAN, { encoding: 'morse' }), 422, { field: 'encoding' });
  });

  it('asks only for the rows whose bytes do not fit in a column that is read, or for all where the header’s do not', async () => {
    const actions = async (header) => {
      const text = `${header}\nBo,b@example.com,Café\nZoë,z@example.com,`;
      return (await previewStaff(admin, iconv.encode(text, 'windows-1252'))).rows.map(({ action }) => action);
    };
    assert.deepEqual(await actions('Name,Email,Notes'), ['create', 'error']);
    assert.deepEqual(await actions('Name,Email,Congés'), ['error', 'error']);
  });

  it('does not blame the encoding for a stray control character', async () => {
    const { needsEncoding, rows } = await previewStaff(admin, fileOf(['Zoë\0'], 'utf8'));
    assert.equal(needsEncoding, false);
    assert.match(rows[0].errors[0], /^Full name: .*control character/);
  });

  it('names the sheets that could be staff, hidden ones too, and reads the one that is picked', async () => {
    const tab = (name, state) => ({
      name,
      state,
      rows: [
        ['Name', 'Email'],
        [name, `${name}@example.com`],
      ],
    });
    for (const tabs of [
      [tab('London'), tab('Leeds')],
      [tab('Leavers', 'hidden'), tab('Staff')],
      [{ name: 'Notes', rows: [['Read me']] }, tab('Leavers', 'veryHidden')],
    ]) {
      const file = await xlsx(...tabs);
      const { needsSheet, sheets, rows } = await previewStaff(admin, file);
      assert.deepEqual([needsSheet, rows[0].action], [true, 'error']);
      assert.deepEqual(
        sheets,
        tabs.map(({ name, state }) => ({ name, hidden: Boolean(state) })),
      );
      await assertRefused(tryImport(admin, file), 422);
      await assertRefused(tryImport(admin, file, { sheet: 'York' }), 422, { field: 'sheet' });
      const sheet = tabs[1].name;
      assert.deepEqual(namesIn(await previewStaff(admin, file, { sheet })), [sheet]);
    }
  });

  it('reads 1001.0 as 1001 and a date of the 1904 calendar, and refuses a formula’s error and half an address', async () => {
    assert.equal((await read(CLEAN.replace('00123', '1001.0')))[0][0], '1001');
    for (const date1904 of ['true', '1']) {
      const file = await xlsx({ date1904, rows: [HEADER, ROWS[0].with(2, { serial: 42399 })] });
      assert.deepEqual(await read(file), [ROWS[0]]);
    }
    for (const error of ['#DIV/0!', '#N/A', '#NAME?']) {
      const [cells] = await read(await xlsx([HEADER, ROWS[0].with(3, { error })]));
      assert.equal(cells.at(-1), `Annual: A formula gave the error ${error}`);
    }
    assert.match((await read(CLEAN.replace('zoe@example.com', 'name@acme')))[0].at(-1), /^Email: Enter/);
  });

  it('numbers rows as a spreadsheet does, and joins first and last names', async () => {
    const file = csv(
      'Staff',
      '',
      'First name,Surname,Email,Address',
      'Bo,Li,b@example.com,"1 Quay\nNorth"',
      '',
      'Cy,Eze,c@example.com',
    );
    const { rows } = await previewStaff(admin, file);
    assert.deepEqual(
      rows.map(({ line, employee }) => [line, employee.fullName]),
      [
        [4, 'Bo Li'],
        [6, 'Cy Eze'],
      ],
    );
  });

  it('refuses a number that a spreadsheet has shortened', async () => {
    const { rows } = await previewStaff(admin, csv('Name,Email,Phone', 'Bo,b@example.com,6.58123E+09'));
    assert.match(rows[0].errors[0], /^Phone: A spreadsheet shortened this/);
  });

  it('says what is wrong with a file that cannot be read', async () => {
    for (const [file, reason] of [
      [Buffer.alloc(0), /empty/],
      [csv('Bo,bo@example.com'), /No row names the columns/],
      [Buffer.from('%PDF-1.7\n\0\u00ff\u00fe', 'latin1'), /No row names the columns/],
      [csv('Name,Email'), /nobody below/],
      [csv('Name,Email,E-mail', 'Bo,a@example.com,b@example.com'), /Choose the column that holds the email/],
      [csv('Name,Email', '"Bo,a@example.com', 'Cy,c@example.com'), /Line 2 has a quotation mark/],
      [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old or password-protected/],
      [(await xlsx([HEADER])).subarray(0, 300), /damaged/],
    ]) {
      assert.match((await assertRefused(tryImport(admin, file), 422, { field: 'file' })).message, reason);
    }
  });

  it('refuses a sheet of too many rows, and a workbook that unpacks too large', async () => {
    for (const count of [LIMITS.sheetRows + 1, 4 * LIMITS.sheetRows]) {
      const { message } = await assertRefused(tryImport(admin, `Name,Email\n${'a,b\n'.repeat(count)}`), 413);
      assert.match(message, /50,000 rows/);
    }
    const workbook = await xlsx([HEADER, ...ROWS]);
    // The last directory entry's unpacked size.
    workbook.writeUInt32LE(LIMITS.adminFileBytes + 1, workbook.lastIndexOf('PK\u0001\u0002') + 24);
    assert.match((await assertRefused(tryImport(admin, workbook), 413)).message, /200 MB/);
  });
});
