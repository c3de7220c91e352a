import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';
import { DAY, isoTime } from '../../domain/time';
import {
  button,
  DESKTOP,
  expect,
  expectAccessible,
  field,
  shown,
  tab,
  test,
} from '../support/browser';
import { launchShips } from '../support/ships';

const AFRAMAX = { shipType: 80, loaM: 250, beamM: 44, draughtM: 8 };
const OFF_COLOMBO = { lat: 5.5, lon: 79, cogDeg: 285 };
const FLEET = [
  { name: 'BISCAY SPIRIT', lat: 45, lon: -8 },
  { name: 'CHANNEL SPIRIT', lat: 49.9, lon: -3, cogDeg: 75, destination: 'NL RTM' },
  { name: 'LADEN SPIRIT', lat: 49.9, lon: -3.2, draughtM: 14.5 },
  { name: 'AURORA', ...OFF_COLOMBO },
  { name: 'AURORA', ...OFF_COLOMBO },
  ...Array.from({ length: 136 }, (_, index) => ({
    name: `EASTERN ${100 + index}`,
    ...OFF_COLOMBO,
  })),
].map(ship => ({ ...AFRAMAX, ...ship }));

function positionList(ships) {
  const rowFor = ({ imo, name }, index) => [
    name,
    imo,
    'Brekke & Sønner',
    `${1 + (index % 28)}/02/2027`,
    index - 1.5,
  ];
  return writeXlsxFile([
    ['Aframax position list'],
    [],
    ['Vessel', 'IMO no.', 'OWNER', 'Open date', 'Margin'],
    ...ships.filter(({ name }) => name !== 'AURORA').map(rowFor),
    ['m/t Aurora', null, '=1+1', 'soon'],
    ['Flying Dutchman'],
  ]).toBuffer();
}

test('an analyst imports a sheet, finds ships for Rotterdam, prices two routes and exports the list', async ({
  roadstead,
  open,
}) => {
  const ships = await launchShips(roadstead, FLEET);
  const page = await open(await roadstead.admin(), '/app/more/fields', DESKTOP);
  const row = name => page.getByRole('button', { name });
  const radio = name => page.getByRole('radio', { name });

  await test.step('define a field', async () => {
    await button(page, 'New field').click();
    await field(page, 'Name').fill('Owner');
    await button(page, 'Create field').click();
    await expect(button(page, 'Edit Owner')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('import 140 ships with private columns', async () => {
    await tab(page, 'Lists').click();
    await button(page, 'From a spreadsheet').click();
    const choosing = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await choosing).setFiles(roadstead.file('Aframaxes.xlsx', await positionList(ships)));
    await expect(tab(page, 'Matched (139)')).toBeVisible();
    await expect(tab(page, 'Unknown (1)')).toBeVisible();
    await radio(`IMO ${ships[4].imo}`).click();
    for (const [column, type] of [
      ['Open date', 'date'],
      ['Margin', 'number'],
    ]) {
      await row(column).click();
      await radio(type).click();
      await expect(row(column)).toContainText(`Becomes a new ${type} field`);
    }

    await expect(shown(page, 'Row 143, Open date: "soon" is not a date')).toBeVisible();
    await expect(button(page, 'Import 140 vessels')).toBeDisabled();
    await page.getByRole('switch', { name: 'Import without it' }).click();
    await expectAccessible(page);
    await button(page, 'Import 140 vessels').click();
    await button(page, 'Create and import').click();
    await expect(row(/^CHANNEL SPIRIT/)).toContainText(
      /Rotterdam.*BallastBrekke & Sønner2 Feb 2027-0.5/,
    );
  });
  const listAddress = page.url();

  await test.step('find ballasters that can reach Rotterdam in four days, as by Friday on a Monday', async () => {
    await page.goto('/app/search/ports/NLRTM/reach');
    await page.getByLabel('Arrive by').fill(isoTime(Date.now() + 4 * DAY).slice(0, 16));
    await button(page, 'Filters').click();
    await page.getByRole('checkbox', { name: 'Ballast' }).click();
    await field(page, 'Owner').fill('sonner');
    await button(page, 'Apply filters').click();
    await expect(shown(page, '2 ships can get there')).toBeVisible();
    await expect(shown(page, /^\w+ SPIRIT$/)).toHaveText(['CHANNEL SPIRIT', 'BISCAY SPIRIT']);
  });

  await test.step('change one value on the vessel', async () => {
    await page.goto(`/app/lists/vessels/${ships[5].id}`);
    await button(page, 'Edit team fields').click();
    await field(page, 'Owner').fill('Kestrel Tankers');
    await button(page, 'Save').click();
    await expect(shown(page, 'Kestrel Tankers')).toBeVisible();
  });

  await test.step('compare Suez with the Cape in money', async () => {
    async function pickPort(opener, name, locode) {
      await row(opener).click();
      await page.getByRole('dialog').getByRole('searchbox').fill(name);
      await row(locode).click();
    }
    await button(page, 'Route to port').click();
    await pickPort(/^Destination/, 'Rotterdam', 'NLRTM');
    await button(page, 'Calculate').click();
    await pickPort('Set last port', 'Singapore', 'SGSIN');
    const figures = {
      'VLSFO price': '550',
      'MGO price': '750',
      'EU allowance price': '85',
      'Exchange rate': '1.1',
      Hire: '35000',
      'Suez Canal dues': '300000',
    };
    for (const [label, amount] of Object.entries(figures)) await field(page, label).fill(amount);

    const costs = page.getByLabel('Cost of each route');
    await expect(costs).toContainText(/Suez.*Cape.*Total[\d,]+Cheapest[\d,]+\+/);
    await field(page, 'Suez Canal dues').fill('1500000');
    await expect(costs).toContainText(/Total[\d,]+\+[\d,]+Cheapest/);
  });

  await test.step('export the list', async () => {
    await page.goto(listAddress);
    const downloading = page.waitForEvent('download');
    await button(page, 'Export CSV').click();
    const download = await downloading;
    const csv = await readFile(await download.path(), 'utf8');
    const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });

    expect(download.suggestedFilename()).toBe('Aframaxes.csv');
    expect(data).toHaveLength(140);
    expect(data[1]).toMatchObject({ Margin: '-0.5', 'Predicted destination': 'Rotterdam' });
    expect(data[3]).toMatchObject({ Name: 'EASTERN 100', Owner: 'Kestrel Tankers' });
    expect(data[139]).toMatchObject({ IMO: String(ships[4].imo), Owner: "'=1+1", 'Open date': '' });
  });
});
