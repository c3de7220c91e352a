import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { buffer, text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';
import yazl from 'yazl';
import { readSheets, readTables } from '../../../server/core/tables';
import { parseNumber, parsePlainNumber } from '../../../server/core/tables/numbers';
import { parseTime } from '../../../server/core/tables/times';
import { writeCsv } from '../../../server/core/tables/writeCsv';

const LAYOUT = {
  columns: { name: ['Name', 'Vessel name'], length: ['LOA'], open: ['Open date'] },
  required: ['name'],
};

async function read(content, options = {}) {
  const [rows, refused, notes] = [[], [], []];
  const source = { name: 'fleet', data: Buffer.from(content), maxBytes: options.maxBytes };
  const add = (cause, _file, line) => refused.push(`${line}: ${cause}`);
  for await (const table of readTables(source, LAYOUT, { ...options, notes })) {
    const parse = row => [row.text('name'), row.number('length'), row.day('open')];
    rows.push(...(await table.readAll(parse, { add })));
  }
  return { rows, refused, notes };
}

function zipOf(files) {
  const zip = new yazl.ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

const CLEAN = 'Name,LOA,Open date\nÅLAND,183.5,2027-02-01\nBRAVO,1200,2027-01-13\n';
const EXPECTED = [
  ['ÅLAND', 183.5, '2027-02-01'],
  ['BRAVO', 1200, '2027-01-13'],
];

const AS_SAVED = {
  'a byte-order mark and mixed line ends': `\uFEFF${CLEAN.replace('\n', '\r\n').replace('01\n', '01\r')}`,
  'semicolons and continental numbers':
    'sep=;\nNAME;LOA (m);OPEN_DATE\nÅLAND;183,5;01.02.2027\nBRAVO;1.200;13.01.2027\n;;\n',
  'tabs, a title and empty rows':
    'Fleet, January\n\nOpen date\tVessel Name \tloa\n1 Feb 27\t ÅLAND \t183.5 m\n  \n13-Jan-2027\tBRAVO\t1 200',
  'month-first dates and spaces before quotes':
    'Name, LOA, Open date\n"ÅLAND", 183.5, 2/1/2027\nBRAVO, "1,200", 1/13/2027,\n',
  'day-first dates and a repeated header':
    'Name|LOA|Open date\nA\u030ALAND|1.835e2|01/02/2027\nName|LOA|Open date\nBRAVO|1200.0|13/01/2027',
  'spreadsheet day numbers': 'Name,LOA,Open date\nÅLAND,183.5,46419\nBRAVO,1200,46400',
  gzip: gzipSync(CLEAN),
};

for (const [form, content] of Object.entries(AS_SAVED)) {
  test(`a table with ${form} reads as the clean one`, async () => {
    expect(await read(content)).toEqual({ rows: EXPECTED, refused: [], notes: [] });
  });
}

test('a workbook is read from the sheet that has the table, with its own row numbers', async () => {
  const date = day => ({ value: new Date(day), format: 'dd/mm/yyyy' });
  const data = [
    ['Our fleet'],
    [],
    ['Name', 'LOA', 'Open date', 'Broker'],
    ['ÅLAND', 183.125, date('2027-02-01')],
    ['BRAVO', 'long'],
  ];
  const sheets = [
    { sheet: 'Cover', data: [['Read me']] },
    { sheet: 'Ships', data },
  ];
  expect(await read(await writeXlsxFile(sheets).toBuffer())).toEqual({
    rows: [['ÅLAND', 183.125, '2027-02-01']],
    refused: ['5: "LOA" is not a number'],
    notes: [
      'fleet (Cover): passed over, as it has no such table.',
      'fleet (Ships): ignored columns: Broker',
    ],
  });
});

test('every table in a zip is read', async () => {
  const zip = await zipOf({ 'a.csv': CLEAN, '__MACOSX/._a.csv': 'x', 'b.csv.gz': gzipSync(CLEAN) });
  expect((await read(zip)).rows).toEqual([...EXPECTED, ...EXPECTED]);
});

test('a bad row is refused with its line, and costs no other', async () => {
  const lines = ['Name,LOA', '"TWO\nLINES",1', '"STRAY,2', 'A,B,3', 'C,#REF!', '"D",-', 'E\xE9,5'];
  const { rows, refused } = await read(Buffer.from(lines.join('\n'), 'latin1'));
  expect(rows.map(([name]) => name)).toEqual(['TWO LINES', '"STRAY', 'D']);
  expect(refused).toEqual([
    '5: the row has more cells than the header',
    '6: "LOA" holds a spreadsheet error',
    '8: "Name" is not UTF-8 text (save as "CSV UTF-8")',
  ]);
});

test('a value that could be read two ways is refused until something settles it', async () => {
  const doubtful = 'Name,Open date\nA,01/02/2027\n';
  await expect(read(doubtful)).rejects.toThrow(/line 2, column "Open date".*--dates day-first/);
  await expect(read(`${doubtful}B,13/01/2027\nC,01/13/2027`)).rejects.toThrow('01/02/2027');
  await expect(read('Name;LOA\nA;1.234')).rejects.toThrow('--decimal point');

  const told = await read(doubtful, { spelling: { dates: 'month-first' } });
  expect(told.rows[0][2]).toBe('2027-01-02');
  const provedFarDown = await read(`${doubtful}${'B,01/02/2027\n'.repeat(25_000)}C,13/02/2027`);
  expect(provedFarDown.rows[0][2]).toBe('2027-02-01');
});

test('a file that cannot be used says why', async () => {
  await expect(read('')).rejects.toThrow('fleet is empty');
  await expect(read('a,b\n1,2')).rejects.toThrow('no header row with "Name". It begins: a, b');
  await expect(read(Buffer.from(CLEAN, 'utf16le'))).rejects.toThrow('not UTF-8');
  await expect(read(Buffer.from('d0cf11e0a1b1', 'hex'))).rejects.toThrow('Save it as XLSX');
  await expect(read(gzipSync(CLEAN).subarray(0, 40))).rejects.toThrow('damaged');
  await expect(read('x'.repeat(2 ** 21))).rejects.toThrow('a line of over 1 MB');
  const swollen = CLEAN.repeat(30_000);
  for (const packed of [gzipSync(swollen), await zipOf({ 'a.csv': swollen })]) {
    await expect(read(packed, { maxBytes: 2 ** 20 })).rejects.toThrow('more than 1 MB');
  }
});

test('cells survive any separator, and a chunk that ends anywhere in them', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé語,;\t"\n') }).map(inner => `<${inner}>`);
  const table = fc.array(fc.tuple(cell, cell), { minLength: 1 });
  const property = fc.asyncProperty(
    table,
    fc.constantFrom(',', ';', '\t'),
    fc.nat(40),
    async (rows, delimiter, beforeChunkEnd) => {
      const all = [['a', 'b'], ['x'.repeat(2 ** 18 - 10 - beforeChunkEnd), 'y'], ...rows];
      const data = Buffer.from(Papa.unparse(all, { delimiter }));
      const found = [];
      for await (const sheet of readSheets({ name: 'any', data })) {
        for await (const batch of sheet.batches()) found.push(...batch.map(row => row.cells));
      }
      expect(found.slice(2)).toEqual(rows);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('numbers and times are read as each locale writes them', () => {
  const locales = [
    ['en-US', 'point'],
    ['en-IN', 'point'],
    ['de-CH', 'point'],
    ['de-DE', 'comma'],
    ['fr-FR', 'comma'],
    ['nb-NO', 'comma'],
  ];
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(...locales), (cents, [locale, mark]) => {
      return parseNumber((cents / 100).toLocaleString(locale), mark) === cents / 100;
    }),
    { seed: 1 },
  );
  const spellings = [
    '2027-01-07T14:05:00Z',
    '2027-01-07 15:05+01:00',
    '07/01/2027 2:05 PM',
    'Thu, 7 January 2027 14:05:00 UTC',
    'Jan 7, 2027 14:05',
    '20270107_140500',
    '1799330700',
    '1799330700000',
  ];
  for (const time of spellings) expect(parseTime(time, 'day-first'), time).toBe(1799330700000);
  for (const time of ['2027-02-30', '7 Jan', '2027-01-07 25:00', '12']) {
    expect(parseTime(time, 'day-first'), time).toBeNaN();
  }
});

test('exported text never runs as a formula, and negative numbers stay numbers', async () => {
  const columns = [
    ['Name', ([name]) => name],
    ['LOA', ([, length]) => length],
  ];
  const items = [
    ['=1+1', -12.5],
    [' @A1', 0],
    ['-2+3', null],
    ['a;=B2', 1],
  ];
  const csv = await text(writeCsv(columns, items));
  expect(csv).toBe(`\uFEFFName,LOA\r\n'=1+1,-12.5\r\n' @A1,0\r\n'-2+3,\r\n"a;'=B2",1\r\n`);
  expect((await read(csv)).rows.map(([name]) => name)).toEqual(['=1+1', '@A1', '-2+3', 'a;=B2']);
});

test('every notation for a negative number parses to the same value', () => {
  const values = ['-3.25', '−3.25', '(3.25)', '3.25-'].map(text => parseNumber(text, 'point'));
  expect(values).toEqual([-3.25, -3.25, -3.25, -3.25]);
});

test('parsePlainNumber equals Number whenever it returns a value', () => {
  const property = fc.property(fc.stringMatching(/^-?\d{0,9}\.?\d{0,9}$/), text => {
    expect([undefined, Number(text)]).toContain(parsePlainNumber(text));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
