import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { LIMITS } from '../../core/common/limits.js';
import { assertRefused } from '../../sample/client.js';
import { leaveScene } from '../../sample/leave.js';
import { csv, importStaff, previewStaff, tryImport, xlsx } from '../../sample/people.js';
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
    'UTF-32': iconv.encode(CLEAN, 'utf32le', { addBOM: true }),
    'decomposed accents': CLEAN.normalize('NFD'),
    'Windows-1252': iconv.encode(CLEAN, 'windows-1252'),
    'UTF-16 with tabs': iconv.encode(join([HEADER, ...ROWS], '\t', '\r\n'), 'utf16le', { addBOM: true }),
    'UTF-16, big-endian and unmarked': iconv.encode(CLEAN, 'utf16be'),
    'UTF-16, big-endian and marked': iconv.encode(CLEAN, 'utf16be', { addBOM: true }),
    'UTF-32, big-endian and marked': iconv.encode(CLEAN, 'utf32be', { addBOM: true }),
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

  it('reads one accented name in Windows-1252, in a short file and at the end of a long one', async () => {
    const filler = `,,${' '.repeat(100)}\n`.repeat(3000);
    for (const [name, before] of [['Søren'], ['Muñoz'], ['Siân O’Neil'], ['Noël', filler]]) {
      for (const encoding of ['windows-1252', 'utf8']) {
        const file = iconv.encode(`Email,Name\n${before ?? ''}a@example.com,${name}`, encoding);
        assert.equal((await previewStaff(admin, file)).rows[0].employee.fullName, name);
      }
    }
  });

  it('reads a file that is not Unicode in the code page of the company’s time zone', async () => {
    const regions = [
      ['Europe/Prague', 'windows-1250', ['Jiří Dvořák', 'Ľubica Šťastná', 'Łucja Żółć', 'Győző Szűcs']],
      ['Europe/Istanbul', 'windows-1254', ['Ayşe Yılmaz', 'İpek Küçükoğlu', 'Çağrı Öztürk']],
      ['Europe/Vilnius', 'windows-1257', ['Rūta Žemaitė', 'Jānis Bērziņš', 'Ülo Põder']],
    ];
    for (const [timezone, codePage, names] of regions) {
      const company = await server.createCompany({ timezone });
      for (const encoding of [codePage, 'utf8']) {
        for (const some of [names, ...names.map((name) => [name])]) {
          const text = join([
            ['Name', 'Email'],
            ...some.map((name, index) => [name, `${index}@example.com`]),
          ]);
          const { rows } = await previewStaff(company.admin, iconv.encode(text, encoding));
          assert.deepEqual(
            rows.flatMap(({ employee, errors }) => [employee.fullName, ...errors]),
            some,
          );
        }
      }
    }
  });

  const fileOf = (names, encoding) =>
    iconv.encode(join([['Name', 'Email'], ...names.map((name, n) => [name, `${n}@example.com`])]), encoding);

  it('tells a code page from UTF-8 where its bytes are valid in both', async () => {
    const prague = await server.createCompany({ timezone: 'Europe/Prague' });
    for (const [importer, codePage, name] of [
      [admin, 'windows-1252', 'ANDRÉ’S'],
      [admin, 'windows-1252', 'SEAN Ó’BRIEN'],
      [admin, 'windows-1252', 'JOSÉ\u00A0SILVA'],
      [prague.admin, 'windows-1250', 'MÍŠA RŮŽEK'],
    ]) {
      for (const encoding of [codePage, 'utf8']) {
        const [{ employee, errors }] = (await previewStaff(importer, fileOf([name], encoding))).rows;
        assert.deepEqual([employee.fullName, ...errors], [name.replace('\u00A0', ' ')]);
      }
    }
    for (const name of ['NICOLÒ', 'Kɔfi', 'Məmmədov', 'ȚIRIAC', 'Oʻktam', 'A\u030Asa', 'В Р', 'Li李']) {
      const { rows, assumedEncoding } = await previewStaff(admin, fileOf([name], 'utf8'));
      assert.deepEqual([rows[0].employee.fullName, assumedEncoding], [name.normalize(), null]);
    }
  });

  it('names the code page that it assumed, with an example of every letter that depends on it', async () => {
    const warsaw = await server.createCompany({ timezone: 'Europe/Warsaw' });
    const western = ['José Müller', 'Renée Bo', 'Al O’Brien'];
    for (const [importer, encoding, names, name, examples] of [
      [admin, 'windows-1252', western, 'Windows-1252', ['José Müller', 'Al O’Brien']],
      [admin, 'windows-1250', ['Bo Li', 'Jiří Dvořák', 'Jiří Li'], 'Windows-1252', ['Jiøí Dvoøák']],
      [admin, 'windows-1254', ['Ayşe Kaya'], 'Windows-1252', ['Ayþe Kaya']],
      [admin, 'macintosh', ['Ana García'], 'Windows-1252', ['Ana Garc’a']],
      [admin, 'cp850', ['João Sánchez'], 'Windows-1252', ['JoÆo S\u00A0nchez']],
      [warsaw.admin, 'windows-1252', ['Søren Muñoz'], 'Windows-1250', ['Sřren Muńoz']],
    ]) {
      const preview = await previewStaff(importer, fileOf(names, encoding));
      assert.deepEqual(preview.assumedEncoding, { name, examples });
      assert.equal((await previewStaff(importer, fileOf(names, 'utf8'))).assumedEncoding, null);
    }
    const imported = await importStaff(warsaw.admin, fileOf(western, 'windows-1252'));
    assert.deepEqual(
      [imported.rows.map(({ employee }) => employee.fullName), imported.assumedEncoding.name],
      [western, 'Windows-1250'],
    );
  });

  it('assumes nothing of a workbook, or where only a column that is not read has accents', async () => {
    const notes = iconv.encode('Name,Email,Notes\nBo,b@example.com,Café', 'windows-1252');
    for (const file of [notes, await xlsx([HEADER, ...ROWS])])
      assert.equal((await previewStaff(admin, file)).assumedEncoding, null);
  });

  it('refuses text in a regional encoding, naming the cause, and reads the same text in Unicode', async () => {
    const texts = {
      shift_jis: ['山田 太郎', '佐藤花子', 'ｽｽﾞｷ ｲﾁﾛｳ', 'たなか けん', '林 誠'],
      gbk: ['张伟', '李娜', '王芳', 'Chen Jing 陈静'],
      big5: ['陳大文', '林美玲', '黃志偉'],
      'euc-kr': ['김민수', '이서연'],
      'windows-1251': ['Иван Петров', 'Ян Ли'],
      'windows-1253': ['Νίκος Παππάς'],
      'windows-1250': ['Łukasz Nowak', 'Lech Wałęsa'],
      macintosh: ['Zoë Berg', 'José Silva', 'Renée Roy', 'Jan Müller', 'Ana López'],
      cp850: ['José Silva', 'Jan Müller', 'Hélène Roy', 'Ana Muñoz'],
    };
    const addresses = { shift_jis: '東京都港区1-2', gbk: '北京市朝阳区8号', big5: '台北市信義路5號' };
    for (const [encoding, names] of Object.entries(texts)) {
      const people = names.map((name) => [name, '']);
      if (addresses[encoding]) people.push(['Bo Li', addresses[encoding]]);
      for (const person of people) {
        const text = `Name,Address,Email\n${person},a@example.com`;
        const refused = await assertRefused(tryImport(admin, iconv.encode(text, encoding)), 422);
        assert.match(refused.message, /encoding.*CSV UTF-8/, text);
        const [{ employee, errors }] = (await previewStaff(admin, Buffer.from(text))).rows;
        assert.deepEqual([employee.fullName, employee.address ?? '', ...errors], person);
      }
    }
  });

  it('takes no Western name or address for garbled', async () => {
    const people = [
      ['Guðþór Ægisson', '“The Oaks” – 12½ Main St'],
      ['Päivi Jääskeläinen', 'Töölönkatu 1 • 20 m²'],
      ['Mª Conceição D´Ávila', 'Rua São João nº 5 1ºÉ'],
      ['Seán Ó Sé', '«Les Pins» N°5'],
      ['Gal·la “Žužu” Lebœuf-Weiß', 'Straße 1'],
    ];
    const text = join([
      ['Name', 'Address', 'Email'],
      ...people.map((cells, index) => [...cells, `${index}@example.com`]),
    ]);
    for (const encoding of ['windows-1252', 'utf8']) {
      const { rows } = await previewStaff(admin, iconv.encode(text, encoding));
      assert.deepEqual(
        rows.map(({ employee, errors }) => [employee.fullName, employee.address, ...errors]),
        people,
      );
    }
  });

  it('reads a name that only looks garbled, once it is saved as the error asks', async () => {
    const names = ['Ali Üç', 'Ðô Van An', 'Kim Min–jun', 'Rabi‘ Haddad', 'Mari Jäääär', '李“Tony”明'];
    const sheet = [['Name', 'Email'], ...names.map((name, index) => [name, `${index}@example.com`])];
    for (const file of [join(sheet), `\uFEFF${join(sheet)}`, await xlsx(sheet)]) {
      const { rows } = await previewStaff(admin, file);
      assert.deepEqual(
        rows.flatMap(({ employee, errors }) => [employee.fullName, ...errors]),
        names,
      );
    }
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
      [csv('Name,Email,E-mail', 'Bo,a@example.com,b@example.com'), /Two columns/],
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
