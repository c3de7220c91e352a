import { readFile } from 'node:fs/promises';
import { positionSentence, staticSentence } from '../../dev/nmea';
import { DAY, MINUTE } from '../../domain/time';
import { segmentColour } from '../../domain/vessels/segments';
import { INKS } from '../../src/map/inks';
import { button, expect, expectAccessible, shown, test } from '../support/browser';
import { expectDrawn } from '../support/map';

test('a track is replayed, with its gap, and exported (B32)', async ({ roadstead, open }) => {
  const mmsi = 538000001;
  const start = Date.now() - 4 * DAY;
  const fixes = Array.from({ length: 20 }, (_, step) => ({
    ...{ mmsi, at: start + step * 30 * MINUTE, sogKn: 12, cogDeg: 90 },
    ...{ lat: 45, lon: -20 + step * 0.14 },
  }));
  const latest = { mmsi, at: start + 2.5 * DAY, lat: 44, lon: -15, sogKn: 9, cogDeg: 100 };
  await roadstead.hear(
    staticSentence({ mmsi, at: start, name: 'WANDERER', shipType: 80, draughtM: 11.2 }),
    ...[...fixes, latest].map(positionSentence),
  );
  const page = await open(await roadstead.admin(), `/app/search/vessels/${mmsi}/history`);

  await expect(shown(page, '9.0 kn')).toBeVisible();
  await expect(shown(page, 'With 1 gap, dashed')).toBeVisible();
  await expectDrawn(page, fixes[10], INKS.light.overlay);
  await expectDrawn(page, latest, segmentColour('Tanker'));
  await expectAccessible(page);

  const slider = page.getByRole('slider', { name: 'Time' });
  await slider.fill('0');
  await expectDrawn(page, fixes[0], segmentColour('Tanker'));
  await slider.fill('150');
  await button(page, 'Play').click();
  await expect(shown(page, 'Estimated: not heard for 2 d 3 h')).toBeVisible();
  await button(page, 'Pause').click();

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('44,-15');

  await page.getByRole('radio', { name: '24 h' }).click();
  await expect(shown(page, 'No positions in this period')).toBeVisible();
  await page.getByRole('radio', { name: 'Dates…' }).click();
  const daysAgo = days => new Date(Date.now() - days * DAY).toISOString().slice(0, 16);
  await page.getByLabel('From', { exact: true }).fill(daysAgo(31));
  await button(page, 'Show track').click();
  await expect(shown(page, 'Choose at most 30 days')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill(daysAgo(29));
  await button(page, 'Show track').click();
  await expect(shown(page, 'With 1 gap, dashed')).toBeVisible();
});
