import { positionSentence } from '../../dev/nmea';
import { HOUR } from '../../domain/time';
import { expect, expectAccessible, shown, test } from '../support/browser';
import { launchShips } from '../support/ships';

test('Acceptance check 1: a known IMO lists exactly that vessel, which opens with her position', async ({
  roadstead,
  open,
}) => {
  const [ship] = await launchShips(roadstead, [
    { imo: 9632820, mmsi: 229474000, name: 'SEASMILE', shipType: 70, lat: 45.5, lon: -10.25 },
    { imo: 9632832, name: 'SEASMILE II' },
    { mmsi: 229632820, name: 'HULL 9632820' },
  ]);
  const page = await open(await roadstead.admin(), '/app/search');
  await expect(shown(page, '3 vessels')).toBeVisible();
  await page.getByRole('searchbox').fill('9632820');

  const results = page.getByRole('button', { name: /IMO \d{7}/ });
  await expect(results).toHaveText([/^SEASMILEUnder wayIMO 9632820 · Cargo$/]);
  await expect(page).toHaveURL(/q=9632820/);
  await expectAccessible(page);

  await results.click();
  await expect(shown(page, 'IMO 9632820 · MMSI 229474000 · Malta')).toBeVisible();
  await expect(shown(page, '45°30.00′N 010°15.00′W')).toBeVisible();
  await expectAccessible(page);

  await roadstead.hear(positionSentence({ ...ship, lat: 45.5005, sogKn: 13.4 }));
  roadstead.clock.advance(49 * HOUR);
  await expect(shown(page, '13.4 kn')).toBeVisible();
  await expect(shown(page, 'Position stale').first()).toBeVisible();
});
