import { readFileSync } from 'node:fs';
import { hearAll, sailing } from '../server/maritime/ports/places';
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

test.beforeEach(({ roadstead }) =>
  hearAll(
    roadstead,
    sailing(1, 'ZEPHYR').weigh(12.5).anchor(12, 6.5).weigh(6).moor(5),
    sailing(2, 'AURORA').moor(8),
    sailing(3, 'PATIENCE').weigh(30.5).anchor(30),
    sailing(4, 'HARBOUR TUG', { shipType: 52, loaM: 30, beamM: 10 }).moor(3),
    sailing(5, 'INBOUND', { destination: 'NLRTM' }).pass(0, { lat: 45, lon: -8 }),
  ),
);

test("an agent reads a port's traffic, and still can with no signal", async ({
  roadstead,
  open,
}) => {
  const page = await open(await roadstead.admin(), '/app/search/ports/NLRTM');
  await expect(shown(page, /NLRTM · Netherlands\s+Local time .* UTC\+[12]/)).toBeVisible();
  await expect(shown(page, '2 ships at a berth')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Service craft (1)' }).click();
  await expect(shown(page, 'HARBOUR TUG')).toBeVisible();

  await tab(page, 'At anchorage').click();
  await expect(shown(page, 'Waited 1 d 6 h')).toBeVisible();
  await tab(page, 'Expected').click();
  await expect(page.getByRole('group', { name: 'Median wait' })).toContainText('6 h');
  await expect(page.getByRole('button', { name: /INBOUND.*Calculated ETA/ })).toBeVisible();
  await expectAccessible(page);

  await tab(page, 'In port').click();
  await shown(page, 'ZEPHYR').click();
  await tab(page, 'Port calls').click();
  await expect(button(page, 'Report of the visit to Rotterdam')).toHaveCount(1);
  await expect(shown(page, /^(Anchored|Berthed) \d/)).toHaveCount(2);

  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => route.abort(),
  );
  await page.goto('/app/search/ports/NLRTM?tab=anchorage');
  await expect(shown(page, 'PATIENCE')).toBeVisible();
});

test('an analyst sorts and exports traffic, and saves who can get there', async ({
  roadstead,
  open,
}) => {
  const ada = await roadstead.admin();
  const page = await open(ada, '/app/search/ports/NLRTM?full=true', DESKTOP);
  const names = shown(page, /^(ZEPHYR|AURORA)$/);
  await expect(names).toHaveText(['ZEPHYR', 'AURORA']);
  await button(page, 'Sort by Name').click();
  await expect(names).toHaveText(['AURORA', 'ZEPHYR']);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export traffic').click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('At anchorage,PATIENCE');

  await button(page, 'Who can get there').click();
  await expect(shown(page, '5 ships can get there')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Speed').fill('0');
  await expect(shown(page, 'Enter a speed between 1 and 30 kn')).toBeVisible();
  await field(page, 'Speed').fill('2,5');
  await expect(shown(page, '4 ships can get there')).toBeVisible();
  await button(page, 'Save as list').click();
  await field(page, 'Name').fill('Candidates');
  await button(page, 'Create list').click();
  await expect(page.getByRole('heading', { name: 'Candidates' })).toBeVisible();
  expect((await ada.get('/lists')).items).toMatchObject([{ name: 'Candidates', itemCount: 4 }]);
});
