import writeXlsxFile from 'write-excel-file/node';
import { readWords } from '../../../server/maritime/bunkers/words';
import { expect, test } from '../../support/server';

const upload = (roadstead, file, query = '') =>
  roadstead.operator.attempt('POST', `/operator/bunkers/file?source=Desk${query}`, file);

const LAYOUTS = {
  long: `Port,Grade,Date,Month,Price
    Rotterdam,VLSFO,2026-02-13,,512.5
    NL RTM,IFO380,2026-02-13,Spot,430
    Rotterdam,VLSFO,2026-02-13,2026-03,508`,
  'grades across': `Bunker report;February

    PORT;DATE;VLSFO 0.5% ($/mt);IFO 380;VLSFO Mar-26;VLSFO change
    rotterdam;13.02.2026;512,50;430;508;-3`,
  'months across': `Locode,Fuel,Price date,Spot,M+1
    NLRTM,vlsfo,13/02/2026,$512.50,508
    NLRTM,HSFO 380 cSt,13/02/2026,430,n/a`,
  'ports across': `Date,Rotterdam VLSFO,Rotterdam HSFO,NLRTM VLSFO March
    13 Feb 2026,512.5,430,508`,
};

test('every layout of a price list gives the same prices', async ({ roadstead }) => {
  const user = await roadstead.person('Ada');
  const date = value => ({ value: new Date(value), type: Date, format: 'dd/mm/yyyy' });
  const workbook = await writeXlsxFile([
    ['Port', 'Grade', 'Date', 'Spot', date('2026-03-01')],
    ['Rotterdam', 'VLSFO', date('2026-02-13'), 512.5, 508],
    ['Rotterdam', 'IFO380', date('2026-02-13'), 430, null],
  ]).toBuffer();

  for (const [layout, file] of Object.entries({ ...LAYOUTS, workbook })) {
    await roadstead.server.services.db.query('DELETE FROM bunker_prices');
    expect((await upload(roadstead, file)).body, layout).toMatchObject({ refused: [] });
    const common = { locode: 'NLRTM', date: '2026-02-13', source: 'Desk' };
    expect((await user.get('/ports/nlrtm/bunkers')).items, layout).toMatchObject([
      {
        ...common,
        grade: 'VLSFO',
        priceUsdT: 512.5,
        forward: [{ month: '2026-03', priceUsdT: 508 }],
      },
      { ...common, grade: 'HSFO', priceUsdT: 430, forward: [] },
    ]);
  }
});

test('doubtful rows are refused by line, and an unusable file changes nothing', async ({
  roadstead,
}) => {
  const good = 'Port,Grade,Date,Price\nSingapore,MGO,2026-02-13,700\n';
  const doubtful = [
    ['Singapure,MGO,2026-02-13,700', 'is not a known port'],
    ['Cartagena,MGO,2026-02-13,700', 'fits several ports'],
    ['Singapore,IFO180,2026-02-13,500', 'is not VLSFO, HSFO or MGO'],
    ['Singapore,VLSFO,2026-02-13,0', 'is not between'],
    ['Singapore,VLSFO,2026-02-13,€500', 'is not in US dollars'],
    ['Singapore,VLSFO,2999-02-13,500', 'is in the future'],
    ['Singapore,VLSFO,,500', 'is empty'],
    ['Singapore,MGO,2026-02-13,710', 'a different price came earlier'],
  ];
  const { body } = await upload(roadstead, good + doubtful.map(([row]) => row).join('\n'));
  doubtful.forEach(([, cause], row) =>
    expect(body.refused).toContainEqual({
      cause: expect.stringContaining(cause),
      count: 1,
      places: [expect.stringContaining(`line ${row + 3}`)],
    }),
  );
  const undated = 'Port,VLSFO\n"Cartagena, Spain",500';
  expect((await upload(roadstead, undated)).body.error.message).toContain('no "Date" column');
  expect((await upload(roadstead, undated, '&date=2026-02-13')).status).toBe(200);

  const files = [roadstead.file('a.csv', good.replace('700', '720')), roadstead.file('b.csv', '')];
  expect((await roadstead.command('import', 'bunkers', ...files)).failed).toBe(true);
  const user = await roadstead.person('Ada');
  expect((await user.get('/ports/SGSIN/bunkers')).items).toMatchObject([{ priceUsdT: 700 }]);
});

test('a price keeps its date, and a port without any names the nearest', async ({ roadstead }) => {
  const user = await roadstead.person('Ada');
  expect(await user.get('/ports/BEANR/bunkers')).toEqual({ items: [], next: null, nearest: null });
  const price = (date, priceUsdT, more) => ({
    locode: 'NLRTM',
    grade: 'MGO',
    date,
    priceUsdT,
    ...more,
  });
  const post = (...items) =>
    roadstead.operator.attempt('POST', '/operator/bunkers', { source: 'Desk', items });
  const forward = ['2026-01', '2026-03'].map(month => ({ month, priceUsdT: 690 }));
  await post(price('2026-02-02', 704.5), price('2026-02-02', 730, { locode: 'SGSIN' }));
  await post(price('2026-01-30', 700, { forward }));
  expect(
    (await post(price('2026-02-03', 800), price('2026-02-03', 800, { locode: 'XXXXX' }))).status,
  ).toBe(400);

  expect((await user.get('/ports/NLRTM/bunkers')).items).toEqual([
    {
      ...price('2026-02-02', 704.5),
      source: 'Desk',
      previous: { date: '2026-01-30', priceUsdT: 700 },
      forward: [forward[1]],
      forwardDate: '2026-01-30',
    },
  ]);
  const history = await user.get('/ports/NLRTM/bunkers/history');
  expect(history.items.map(({ priceUsdT }) => priceUsdT)).toEqual([700, 704.5]);
  expect(await user.get('/ports/BEANR/bunkers')).toMatchObject({
    items: [],
    nearest: { locode: 'NLRTM' },
  });
});

test('a month with no year is the next one of that name', () => {
  const month = text => readWords(text).delivery('2026-11-30');
  expect(['Nov', 'Feb', 'M+3', '02/2027'].map(month)).toEqual([
    '2026-11',
    '2027-02',
    '2027-02',
    '2027-02',
  ]);
});
