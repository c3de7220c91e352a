import { positionSentence, staticSentence } from '../../dev/nmea';
import { DAY } from '../../domain/time';
import { button, expect, field, test } from '../support/browser';

const mmsi = 257000001;
const straight = (from, to) => ({ points: [from, to], distanceNm: 3600, via: [] });
const router = {
  route: straight,
  alternatives: (from, to) => ({ routes: [straight(from, to)], leftOut: [] }),
};

test.use({ parts: { router } });

test('Acceptance check 8: 3,600 nm at 12 kn and 30 t/day', async ({ roadstead, open }) => {
  const ada = await roadstead.admin();
  await roadstead.hear(
    staticSentence({ mmsi, name: 'NORDIC STAR', shipType: 80 }),
    positionSentence({ mmsi, lat: 30, lon: -70, sogKn: 14, cogDeg: 60 }),
  );
  const page = await open(ada, `/app/search/vessels/${mmsi}`);
  await button(page, 'Route to port').click();
  await expect(field(page, 'Speed')).toHaveValue('14');
  await button(page, 'Destination: Choose a port').click();
  await page.getByRole('searchbox', { name: 'Port name or locode' }).fill('NLRTM');
  await page.getByRole('button', { name: /^Rotterdam/ }).click();
  await field(page, 'Consumption').fill('30');
  await field(page, 'Speed').fill('12');
  const answered = page.waitForResponse('**/routes');
  await button(page, 'Calculate').click();

  const tile = name => page.getByRole('group', { name, exact: true });
  await expect(tile('Distance')).toContainText('3,600 nm');
  await expect(tile('ETA')).toContainText('12.5 days');
  await expect(tile('Fuel')).toContainText('375 t');
  await expect(tile('CO₂')).toContainText('1,167.75 t');
  const { departUtc, variants } = await (await answered).json();
  expect(Date.parse(variants[0].etaUtc) - Date.parse(departUtc)).toBe(12.5 * DAY);
});
