import dayjs from 'dayjs';
import { formatDay } from '../../domain/format';
import { DAY, isoTime } from '../../domain/time';
import { button, expect, expectAccessible, field, shown, tab, test } from '../support/browser';

test('Acceptance check 10: the Bunkers tab shows grades, the price date and forward months', async ({
  roadstead,
  open,
}) => {
  const [today, yesterday] = [0, 1].map(ago => isoTime(Date.now() - ago * DAY).slice(0, 10));
  const nextMonth = dayjs(today).add(1, 'month');
  const items = Object.entries({ VLSFO: 512.5, HSFO: 430, MGO: 701 }).flatMap(([grade, usd]) => {
    const forward = [{ month: nextMonth.format('YYYY-MM'), priceUsdT: usd - 10 }];
    return [
      { locode: 'NLRTM', grade, date: yesterday, priceUsdT: usd + 4 },
      { locode: 'NLRTM', grade, date: today, priceUsdT: usd, forward },
    ];
  });
  await roadstead.operator.post('/operator/bunkers', { source: 'Harbour desk', items });

  const page = await open(await roadstead.admin(), '/app/search/ports/BEANR');
  await tab(page, 'Bunkers').click();
  await button(page, 'Prices at Rotterdam').click();

  const tile = grade => page.getByRole('group', { name: grade, exact: true });
  for (const [grade, price] of Object.entries({ VLSFO: '512.50', HSFO: '430.00', MGO: '701.00' })) {
    await expect(tile(grade)).toContainText(`${price}Price date ${formatDay(today)}`);
    await expect(tile(grade)).toContainText('−4.00');
  }
  await expect(page.getByRole('row', { name: nextMonth.format('MMM YYYY') })).toContainText(
    '502.50420.00691.00',
  );
  await expect(shown(page, 'Source: Harbour desk')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Spot prices up to/ })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add a quote').click();
  await field(page, 'Price').fill('498,5');
  await button(page, 'Save').click();
  await expect(tile('VLSFO')).toContainText(/498\.50Our quote.*\sMarket 512\.50/);
});
