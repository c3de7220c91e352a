import { imoFrom, positionSentence, staticSentence } from '../../../../dev/nmea';
import { MINUTE } from '../../../../domain/time';
import { expect, test } from '../../../support/server';

const mmsi = 257000001;
const imo = imoFrom(900000);

test('pushed reports are in the fleet and the track at once, and after a restart', async ({
  roadstead,
}) => {
  const at = Math.floor(Date.now() / MINUTE) * MINUTE - 30 * MINUTE;
  const receipt = await roadstead.hear(
    positionSentence({ mmsi, at, lat: 40, lon: -30, sogKn: 12, cogDeg: 0 }),
    'noise',
    staticSentence({ mmsi, at, imo, name: 'ALPHA', draughtM: 11.2 }),
    positionSentence({ mmsi, at: at + 5 * MINUTE, lat: 40.02, lon: -30, sogKn: 12, cogDeg: 0 }),
  );
  expect(receipt).toEqual({ accepted: 3, refused: { not_ais: 1 } });

  const ada = await roadstead.admin();
  for (let starts = 0; starts < 2; starts++) {
    expect(roadstead.server.services.fleet.find(imo)).toMatchObject({
      name: 'ALPHA',
      mmsi,
      fix: { lat: 40.02 },
    });
    expect((await ada.get(`/vessels/${imo}/track`)).items).toMatchObject([
      { lat: 40, draughtM: null },
      { lat: 40.02, sogKn: 12, draughtM: 11.2, gap: false },
    ]);
    await roadstead.restart();
  }
});
