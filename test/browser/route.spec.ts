import { positionSentence, staticSentence } from '../../dev/nmea';
import { DAY, isoTime } from '../../domain/time';
import { button, DESKTOP, expect, expectAccessible, field, shown, test } from '../support/browser';
import { expectDrawn } from '../support/map';

const mmsi = 257000001;

test('an analyst compares routes, finds the speed needed and saves one to a note', async ({
  roadstead,
  open,
}) => {
  const ada = await roadstead.admin();
  await roadstead.hear(
    staticSentence({ mmsi, name: 'NORDIC STAR', shipType: 80, loaM: 274, beamM: 48, draughtM: 16 }),
    positionSentence({ mmsi, lat: 15, lon: 60, sogKn: 13, cogDeg: 250 }),
  );
  const page = await open(ada, `/app/more/route?vesselId=${mmsi}&destLocode=NLRTM`, DESKTOP);
  await expect(field(page, 'Consumption')).toHaveValue('39');
  const answered = page.waitForResponse('**/routes');
  await button(page, 'Calculate').click();

  const cape = page.getByRole('radio', { name: /Cape of Good Hope/ });
  await expect(cape).toContainText(/\+[\d,]+ nm · \+[\d.]+ days · \+[\d.]+ t/);
  await cape.click();
  const [, { polyline }] = (await (await answered).json()).variants;
  const [lon, lat] = polyline.coordinates.find(([east, north]) => east < 5 && north < 0);
  await expectDrawn(page, { lat, lon }, '#BF360C');
  await expect(page.getByRole('group', { name: 'EU ETS', exact: true })).toContainText(
    /in the EU\/EEA.*100%.*outside.*50%/,
  );
  await expectAccessible(page);

  await page.getByLabel('Arrive by').fill(isoTime(Date.now() + 45 * DAY).slice(0, 16));
  await button(page, 'Use this speed').click();
  await expect(page.getByRole('group', { name: 'ETA' })).toContainText(/4[45]\.\d days/);
  await expect(cape).toBeChecked();

  await button(page, 'Save to a vessel note').click();
  await expect
    .poll(async () => (await ada.get('/notes')).items[0]?.text)
    .toMatch(/^NORDIC STAR to Rotterdam via Cape of Good Hope/);

  await button(page, 'Change').click();
  await page.getByRole('button', { name: /^Fuel, passages and draught/ }).click();
  await page.getByRole('checkbox', { name: 'Bab-el-Mandeb' }).click();
  await button(page, 'Calculate').click();
  await expect(page.getByRole('radio').first()).toContainText('Shortest');
  await page.reload();
  await expect(shown(page, /^By way of Cape of Good Hope/)).toBeVisible();

  await button(page, 'Change').click();
  await page.context().setOffline(true);
  await button(page, 'Calculate').click();
  await expect(shown(page, 'The route calculator needs a connection.')).toBeVisible();
});
