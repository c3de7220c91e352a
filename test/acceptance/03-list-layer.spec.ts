import { imoFrom, positionSentence, staticSentence } from '../../dev/nmea';
import { LIST_COLOURS } from '../../domain/lists';
import { segmentColour } from '../../domain/vessels/segments';
import { button, expect, expectAccessible, field, shown, tab, test } from '../support/browser';
import { expectDrawn, mapAt, tapMap } from '../support/map';

const [ALPHA, BRAVO, OTHER] = ['ALPHA', 'BRAVO', 'OTHER'].map((name, index) => ({
  ...{ name, mmsi: 538000001 + index, imo: imoFrom(900000 + index), shipType: 80 },
  ...{ lat: 55 + index / 10, lon: 3, sogKn: 12, cogDeg: 90 },
}));

test('Acceptance check 3: a list is a map layer in its colour, for the whole team', async ({
  roadstead,
  open,
}) => {
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  await roadstead.hear(
    ...[ALPHA, BRAVO, OTHER].flatMap(ship => [staticSentence(ship), positionSentence(ship)]),
  );
  const page = await open(ada, mapAt(BRAVO, 8));
  const colleague = await open(ben, '/app/lists');

  await tab(page, 'Lists').click();
  await button(page, 'New list').first().click();
  await field(page, 'Name').fill('Tankers A');
  await page.getByRole('radio', { name: 'Purple' }).click();
  await button(page, 'Create list').click();
  await expect(shown(colleague, 'Tankers A')).toBeVisible();

  await tab(page, 'Map').click();
  for (const ship of [ALPHA, BRAVO]) {
    await expectDrawn(page, ship, segmentColour('Tanker'));
    await tapMap(page, ship);
    await button(page, 'Add to list').click();
    await page.getByRole('dialog').getByRole('switch', { name: 'In Tankers A' }).click();
    await button(page, 'Done').click();
    await button(page, 'Back').click();
  }
  await expect(shown(colleague, '2 vessels')).toBeVisible();

  await button(page, 'Layers').click();
  await page.getByRole('dialog').getByRole('switch', { name: 'Show Tankers A on the map' }).click();
  await expect(colleague.getByRole('switch', { name: 'Show Tankers A on the map' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expectDrawn(page, ALPHA, LIST_COLOURS.Purple);
  await expectDrawn(page, BRAVO, LIST_COLOURS.Purple);
  await expectDrawn(page, OTHER, segmentColour('Tanker'));

  await page.getByRole('switch', { name: 'My lists only' }).click();
  await expectDrawn(page, OTHER, segmentColour('Tanker'), false);
  await expect(shown(page, '2 of 3 vessels')).toBeVisible();
});
