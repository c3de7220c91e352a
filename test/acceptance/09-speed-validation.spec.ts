import { button, expect, expectAccessible, field, shown, test } from '../support/browser';

test('Acceptance check 9: speed 0 is refused and nothing is calculated', async ({
  roadstead,
  open,
}) => {
  const page = await open(
    await roadstead.admin(),
    '/app/more/route?fromLocode=NLRTM&destLocode=NOOSL',
  );
  const speedsSent = [];
  page.on('request', request => {
    if (request.url().endsWith('/routes')) speedsSent.push(request.postDataJSON().speedKn);
  });
  await field(page, 'Speed').fill('0');
  await expect(page.getByRole('alert')).toHaveText('Enter a speed between 1 and 30 kn');
  await button(page, 'Calculate').click();
  await expectAccessible(page);

  await field(page, 'Speed').fill('12,5');
  await button(page, 'Calculate').click();
  await expect(shown(page, /^12\.5 kn/)).toBeVisible();
  expect(speedsSent).toEqual([12.5]);
});
