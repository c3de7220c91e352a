import { button, expect, expectAccessible, test } from '../support/browser';
import { box, geoJson } from '../support/geoJson';
import { expectDrawn, mapAt, tapMap } from '../support/map';

const NORTH_SEA = { lat: 56.5, lon: 3 };
const WATER_IN_AN_ECA = '#92E0C9';

test('Acceptance check 11: a tap inside an ECA shows its rule and update time', async ({
  roadstead,
  open,
}) => {
  const chart = geoJson(box(2, 56, 4, 57, { CT: '20', text: '<img src=x> Drifting south' }));
  await roadstead.operator.put('/operator/layers/ice?date=2020-11-02', chart);
  const page = await open(await roadstead.admin(), mapAt({ lat: 55, lon: 3 }, 5));
  const layer = name => page.getByRole('group', { name: `${name} layer` });
  async function turnOn(name) {
    await page.getByRole('switch', { name }).click();
    await button(page.getByRole('dialog'), 'Close').click();
  }

  await button(page, 'Layers').click();
  await expect(layer('Sea ice')).toContainText('Outdated');
  await expect(layer('Piracy')).toContainText('No data loaded');
  await expect(layer('War risk areas')).toContainText('JWLA-035 · 16 Sep 2026');
  await turnOn('Emission control areas');
  await expectDrawn(page, NORTH_SEA, WATER_IN_AN_ECA);

  await tapMap(page, NORTH_SEA);
  const card = page.getByRole('region', { name: 'Constraints' });
  await expect(card.getByRole('heading')).toHaveText(['North Sea ECA']);
  await expect(card).toContainText('Fuel may hold at most 0.10% sulphur');
  await expect(card).toContainText('Updated 1 May 2026');
  await expectAccessible(page);

  await button(page, 'Layers').click();
  await turnOn('Sea ice');
  await expect(card.getByRole('heading')).toHaveText(['North Sea ECA', 'Very open ice']);
  await expect(card).toContainText('<img src=x> Drifting south');
});
