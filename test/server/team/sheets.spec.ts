import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';
import { rowsToImport } from '../../../domain/sheets';
import { expect, test } from '../../support/server';
import { launchShips } from '../../support/ships';

const NEW_LIST = { name: 'Position list', type: 'vessel', colour: '#112233' };

async function openDesk(roadstead) {
  const ada = await roadstead.admin();
  const names = ['SEASMILE', 'NORD STAR', 'AURORA', 'AURORA', 'BRAVO'];
  const ships = await launchShips(
    roadstead,
    names.map(name => ({
      name,
      shipType: 80,
      loaM: 250,
      beamM: 44,
      draughtM: 14,
      destination: 'NLRTM',
    })),
  );
  const define = (name, type) => ada.post('/fields', { subjectType: 'vessel', name, type });
  const preview = (sheet, query = '') => ada.post(`/sheets/preview?${query}`, sheet);
  return { ada, ships, define, preview };
}

const outcomes = ({ rows }) => rows.map(row => [row.status, ...row.candidates.map(({ id }) => id)]);
const parseCsv = csv => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

test('pasted numbers and names are matched, left to settle, or unknown', async ({ roadstead }) => {
  const { ships, preview } = await openDesk(roadstead);
  const [smile, star, aurora, namesake, bravo] = ships;
  const pasted = `IMO ${smile.imo}, ${bravo.mmsi}\n\n2. m/v Nordstar\naurora\nSeasmlie\n9632820\nNOBODY`;
  expect(outcomes(await preview(pasted))).toEqual([
    ['matched', smile.id],
    ['matched', bravo.id],
    ['matched', star.id],
    ['ambiguous', aurora.id, namesake.id],
    ['ambiguous', smile.id],
    ['unknown'],
    ['unknown'],
  ]);

  const rows = [
    `Aurora\t${namesake.imo}`,
    `Bravo\t${star.imo}`,
    'Bravo\t9632820',
    'Bravo\t96',
    'Bravo\t-',
  ];
  expect(outcomes(await preview(`Vessel\tIMO\n${rows.join('\n')}`))).toEqual([
    ['matched', namesake.id],
    ['ambiguous', star.id, bravo.id],
    ['unknown'],
    ['ambiguous', bravo.id],
    ['matched', bravo.id],
  ]);

  const ports = await preview('nl rtm\nSingapore\nRotterdm', 'type=port');
  expect(outcomes(ports).map(outcome => outcome.slice(0, 2))).toEqual([
    ['matched', 'NLRTM'],
    ['matched', 'SGSIN'],
    ['ambiguous', 'NLRTM'],
  ]);
});

test('a workbook fills a list and its fields, and the export reads back the same', async ({
  roadstead,
}) => {
  const { ada, ships, define, preview } = await openDesk(roadstead);
  await define('Owner', 'text');
  await define('Open date', 'date');
  const workbook = await writeXlsxFile([
    ['Position list'],
    [],
    ['Ship name', 'OWNER', 'open date', 'Margin', 'Employment', 'Remarks'],
    [
      'Seasmile',
      '=HYPERLINK("x")',
      { value: new Date('2027-02-01'), format: 'd/m/yy' },
      -1.125,
      'Spot',
    ],
    ['Aurora', 'Höegh, Oslo', '13 Feb 2027', '$24,500.50', 'spot', 'Call back'],
  ]).toBuffer();
  const previewed = await preview(workbook, 'uses=3:number,4:choice');
  expect(previewed.problems).toEqual([]);
  expect((await ada.get('/lists')).items).toEqual([]);

  const rows = rowsToImport(previewed, { 1: ships[3].id });
  const list = await ada.post('/sheets/import', { list: NEW_LIST, fields: previewed.fields, rows });
  const exported = await ada.get(`/lists/${list.id}/export.csv`);
  expect(parseCsv(exported)).toMatchObject([
    {
      Name: 'SEASMILE',
      Owner: `'=HYPERLINK("x")`,
      'Open date': '2027-02-01',
      Margin: '-1.125',
      Longitude: '-10',
      'Predicted locode': 'NLRTM',
      'Calculated ETA (UTC)': expect.stringMatching(/^20\d\d-/),
      'Estimated load': 'Laden',
      DWT: '',
    },
    { IMO: String(ships[3].imo), Owner: 'Höegh, Oslo', Margin: '24500.5', Employment: 'Spot' },
  ]);
  const again = rowsToImport(await preview(exported));
  expect(again).toMatchObject(rows.map(({ subjectId, values }) => ({ subjectId, values })));
});

test('a bad cell is named by row and column, and nothing is half saved', async ({ roadstead }) => {
  const { ada, ships, define, preview } = await openDesk(roadstead);
  const hire = await define('Hire', 'number');
  await define('Open', 'date');
  const sheet = 'Name,Hire,Open\nBravo,lots,2027-02-01\nSeasmile,1,soon\nSeasmile,2,\nAurora,1,,x';
  expect((await preview(sheet)).problems).toEqual([
    { row: 2, column: 'Hire', message: '"lots" is not a number' },
    { row: 3, column: 'Open', message: '"soon" is not a date' },
    { row: 4, column: 'Hire', message: '"2" differs from row 3, which is also SEASMILE' },
    { row: 5, column: null, message: 'Left out, because the row has more cells than the header' },
  ]);

  const fields = [{ subjectType: 'vessel', name: 'Broker', type: 'text' }, hire];
  const rows = [
    { row: 2, subjectId: ships[0].id, values: ['Acme', 1] },
    { row: 7, subjectId: ships[1].id, values: ['Acme', 'lots'] },
  ];
  const save = (person, some) =>
    person.attempt('POST', '/sheets/import', { list: NEW_LIST, fields, rows: some });
  expect((await save(ada, rows)).body.error.message).toMatch(/^Row 7, Hire: Enter a number/);
  expect((await save(await roadstead.colleague(ada), rows.slice(0, 1))).status).toBe(403);
  expect((await ada.get('/lists')).items).toEqual([]);
  expect((await ada.get('/fields')).items).toHaveLength(2);
  expect(await ada.get('/vessels/search/export.csv')).not.toContain('Acme');
});

test('a sheet that cannot be read, or only in two ways, says why', async ({ roadstead }) => {
  const { ada, define, preview } = await openDesk(roadstead);
  await define('Open', 'date');
  const refusal = async sheet => (await ada.attempt('POST', '/sheets/preview', sheet)).body.error;
  const doubtful = 'Name;Open\nBravo;01/02/2027';

  expect(await refusal(doubtful)).toMatchObject({ code: 'ambiguous_dates' });
  expect((await preview(doubtful, 'dates=day-first')).rows[0].values).toEqual(['2027-02-01']);
  expect((await refusal('')).message).toBe('The sheet is empty.');
  expect((await refusal('IMO,Name\n')).message).toBe('The sheet names no vessel');
  expect((await refusal('9632820\n'.repeat(50_001))).message).toContain('at most 50,000 rows');
  expect((await refusal(Buffer.alloc(11 * 2 ** 20))).message).toContain('limit of 10 MB');
});
