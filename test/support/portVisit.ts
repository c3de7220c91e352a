import { imoFrom, positionSentence, staticSentence } from '../../dev/nmea';
import { HOUR, MINUTE } from '../../domain/time';

// One ship's call at Rotterdam, for the tests of tasks and reports.

const mmsi = 257_123_000;
const SHIP = {
  mmsi,
  imo: imoFrom(991_234),
  name: 'NORDIC GRACE',
  shipType: 70,
  loaM: 229,
  beamM: 32,
};

export const IN_THE_CHANNEL = { lat: 50.2, lon: -1, sogKn: 12, cogDeg: 75 };
export const ANCHORED = { lat: 52.09, lon: 3.85, sogKn: 0.1, navStatus: 1 };
export const BERTHED = { lat: 51.95, lon: 4.05, sogKn: 0, navStatus: 5 };
export const OUTBOUND = { lat: 51.9, lon: 2.3, sogKn: 13, cogDeg: 250 };

export async function hearShip(roadstead, person, at) {
  await roadstead.hear(staticSentence({ ...SHIP, destination: 'NLRTM', at }));
  return { subjectType: 'vessel', subjectId: (await person.get(`/vessels/${mmsi}`)).id };
}

/** Two reports, since one alone opens no call. */
export const hearShipAt = (roadstead, place, at) =>
  roadstead.hear(...[at, at + MINUTE].map(time => positionSentence({ mmsi, ...place, at: time })));

/** She berthed an hour ago. Gives the time at which the visit began. */
export async function callAtRotterdam(roadstead, person) {
  await hearShipAt(roadstead, BERTHED, roadstead.clock.now() - HOUR);
  return (await person.get(`/vessels/${mmsi}/port-calls`)).items[0].visitAt;
}
