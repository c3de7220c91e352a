import { positionSentence } from '../../../../dev/nmea';
import { MINUTE } from '../../../../domain/time';
import { expect, test } from '../../../support/server';

const mmsi = 257000001;
const START = Math.floor(Date.now() / MINUTE) * MINUTE - 60 * MINUTE;

/** Pushes a report for each latitude, ten minutes apart, and restarts the server between them. */
async function getTrackAcrossRestarts(roadstead, latitudes) {
  for (const [index, lat] of latitudes.entries()) {
    if (index > 0) await roadstead.restart();
    const at = START + 10 * index * MINUTE;
    await roadstead.hear(positionSentence({ mmsi, at, lat, lon: -30, sogKn: 12, cogDeg: 0 }));
  }
  const user = await roadstead.admin();
  return (await user.get(`/vessels/${mmsi}/track`)).items.map(({ lat }) => lat);
}

test('a jump held at a restart is stored once the next report confirms it', async ({
  roadstead,
}) => {
  expect(await getTrackAcrossRestarts(roadstead, [40, 45, 45.03])).toEqual([40, 45, 45.03]);
});

test('a jump held at a restart is dropped when the next report contradicts it', async ({
  roadstead,
}) => {
  expect(await getTrackAcrossRestarts(roadstead, [40, 45, 40.06])).toEqual([40, 40.06]);
});

test('a dropped jump is not restored by a later restart', async ({ roadstead }) => {
  expect(await getTrackAcrossRestarts(roadstead, [40, 45, 40.06, 45.06])).toEqual([40, 40.06]);
});
