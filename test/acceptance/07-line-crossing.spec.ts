import { launchShip } from '../support/alerts';
import { button, expect, expectAccessible, shown, tab, test } from '../support/browser';
import { mapOn, tapMap } from '../support/map';

test('Acceptance check 7: crossing a line drawn with two taps records an event', async ({
  roadstead,
  open,
}) => {
  const ada = await roadstead.admin();
  const ship = await launchShip(roadstead, ada);
  await ship.sail([0, 54, 3]);

  const page = await open(ada, `/app/alerts/rule?vesselId=${ship.id}`);
  await page.getByRole('radio', { name: 'Crosses a line' }).click();
  await mapOn(page).evaluate(map => map.scrollIntoView({ block: 'center' }));
  await tapMap(page, { lat: 53.6, lon: 3.2 });
  await button(page, 'Save rule').click();
  await expect(shown(page, 'A line needs two different points')).toBeVisible();
  await expectAccessible(page);
  await tapMap(page, { lat: 54.4, lon: 3.2 });
  await button(page, 'Save rule').click();
  await tab(page, 'Events').click();

  await roadstead.restart();
  await ship.sail([60, 54, 3.35]);
  await page.getByRole('button', { name: /^ALPHA New Crossed the line eastbound/ }).click();
  await expect(page).toHaveURL(`/app/alerts/vessels/${ship.id}`);
  expect((await ada.get('/alerts/events')).items).toMatchObject([{ trigger: 'lineCross' }]);
});
