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

const built = (name, loaM, yearBuilt) => ({ name, register: { loaM, yearBuilt } });

test('Acceptance check 2: every result of a filtered search falls inside both ranges', async ({
  roadstead,
  open,
}) => {
  await launchShips(roadstead, [
    built('SHIP AT LOW EDGE', 180, 2015),
    built('SHIP AT TOP EDGE', 200, 2024),
    built('SHIP INSIDE', 190, 2019),
    built('SHIP TOO SHORT', 179.9, 2020),
    built('SHIP TOO LONG', 200.1, 2020),
    built('SHIP TOO OLD', 190, 2014),
    { name: 'SHIP OF NO AGE', loaM: 190 },
  ]);
  const page = await open(await roadstead.admin(), '/app/search', DESKTOP);
  await button(page, 'Filters').click();
  await field(page, 'Length overall from').fill('180');
  await field(page, 'Length overall to').fill('20');
  await field(page, 'Year built from').fill('2015');
  await button(page, 'Apply filters').click();
  await expect(shown(page, 'the minimum is above the maximum')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Length overall to').fill('200');
  await button(page, 'Apply filters').click();

  const names = shown(page, /^SHIP /);
  await expect(names).toHaveText(['SHIP AT LOW EDGE', 'SHIP AT TOP EDGE', 'SHIP INSIDE']);
  await expect(shown(page, '1 vessel hidden: year built unknown')).toBeVisible();

  await test.step('the address keeps the filters and the order', async () => {
    await button(page, 'Sort by Length').click();
    await expect(page).toHaveURL(/sort=loaM/);
    await page.reload();
    await expect(names).toHaveText(['SHIP AT LOW EDGE', 'SHIP INSIDE', 'SHIP AT TOP EDGE']);
    await button(page, 'Remove filter Year built from 2015').click();
    await expect(names).toHaveCount(5);
  });

  await test.step('ports are searched too, and neither without a connection', async () => {
    await tab(page, 'Ports').click();
    await page.getByRole('searchbox').fill('nl rtm');
    await expect(shown(page, 'Rotterdam')).toBeVisible();
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('Hamburg');
    await expect(shown(page, 'Search needs a connection')).toBeVisible();
  });
});
