import { positionSentence } from '../../dev/nmea';
import { button, expect, expectAccessible, field, shown, test } from '../support/browser';

test("a route is priced from the team's own figures, and asks for what is missing", async ({
  roadstead,
  open,
}) => {
  const ada = await roadstead.admin();
  await roadstead.hear(positionSentence({ mmsi: 244000001, lat: 5.5, lon: 81, sogKn: 14 }));
  const market = { locode: 'NLRTM', date: '2026-02-13', priceUsdT: 700 };
  const items = ['VLSFO', 'MGO'].map(grade => ({ ...market, grade }));
  await roadstead.operator.post('/operator/bunkers', { source: 'Harbour desk', items });
  await ada.put('/ports/NLRTM/quotes/VLSFO', { priceUsdT: 500, date: '2026-02-12' });

  const page = await open(ada, '/app/search/vessels/244000001');
  await page.getByRole('button', { name: 'Our speed and consumption' }).click();
  await field(page, 'Speed').fill('12,5');
  await field(page, 'Consumption at that speed').fill('28');
  await button(page, 'Save').click();
  await expect(shown(page, '12.5 kn on 28 t/day of VLSFO')).toBeVisible();

  await page.goto('/app/search/route?vesselId=244000001&destLocode=NLRTM&lastPortLocode=SGSIN');
  await expect(field(page, 'Consumption')).toHaveValue('28');
  await button(page, 'Calculate').click();
  await expect(field(page, 'VLSFO price')).toHaveValue('500');
  await expect(shown(page, 'Harbour desk at NLRTM, 13 Feb 2026')).toBeVisible();
  await expect(
    shown(page, 'EU allowance price, Exchange rate, Hire, Suez Canal dues'),
  ).toBeVisible();
  const totals = page.getByRole('row', { name: /^Total/ }).getByRole('cell');
  await expect(totals.first()).toHaveText('–');

  await field(page, 'EU allowance price').fill('85');
  await field(page, 'Exchange rate').fill('1,1');
  await field(page, 'Hire').fill('20,000');
  await field(page, 'Suez Canal dues').fill('0');
  await expect(totals.first()).toContainText('Cheapest');
  await field(page, 'Suez Canal dues').fill('650,000');
  await expect(totals.last()).toContainText('Cheapest');
  await button(page, 'Keep the allowance price and rate for the team').click();
  await expect(shown(page, /^Our figure of/)).toHaveCount(2);
  await expectAccessible(page);

  await button(page, 'Change').click();
  await field(page, 'Speed').fill('14');
  await button(page, 'Calculate').click();
  await expect(field(page, 'Hire')).toHaveValue('20,000');
});
