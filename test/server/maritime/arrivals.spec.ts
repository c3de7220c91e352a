import { HOUR, isoTime } from '../../../domain/time';
import { expect, test } from '../../support/server';
import { hearAll, namesIn, sailing } from './ports/places';

const CHANNEL = { lat: 50, lon: -2 };
const BISCAY = { lat: 45, lon: -8 };
/** 550 nm from Rotterdam as the crow flies, and over 2,000 by sea. */
const OFF_MARSEILLE = { lat: 42.8, lon: 5 };
const inHours = hours => isoTime(Date.now() + hours * HOUR);

test('expected arrivals come soonest first, under the queue and its median wait', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const waited = (serial, endedHoursAgo, hours) =>
    sailing(serial, `WAITED ${serial}`)
      .weigh(endedHoursAgo + hours + 0.5)
      .anchor(endedHoursAgo + hours, endedHoursAgo + 0.5)
      .weigh(endedHoursAgo)
      .moor(endedHoursAgo - 1, endedHoursAgo - 2);
  await hearAll(
    roadstead,
    ...[2, 4, 6].map(hours => waited(hours, 300, hours)),
    ...[8, 10, 30].map(hours => waited(hours, 20, hours)),
    sailing(40, 'START UNSEEN').anchor(90, 5.5).weigh(5).moor(4),
    sailing(41, 'IN THE QUEUE', { shipType: 70, destination: 'NLRTM' }).anchor(3),
    sailing(42, 'FAR', { destination: 'ROTTERDAM', eta: Date.now() + 60 * HOUR }).pass(0, BISCAY),
    sailing(43, 'NEAR', { destination: 'NL RTM' }).pass(0, CHANNEL),
    sailing(44, 'ELSEWHERE', { destination: 'HAMBURG' }).pass(0, CHANNEL),
  );

  const expected = await ada.get('/ports/NLRTM/expected');
  expect(namesIn(expected)).toEqual(['NEAR', 'FAR']);
  const [near, far] = expected.items;
  expect((Date.parse(near.etaUtc) - Date.now()) / HOUR).toBeCloseTo(near.distanceNm / 12, 0);
  expect([near.reportedEta, far.reportedEta]).toEqual([null, far.vessel.position.reportedEta]);

  const waits = { medianWaitHours: 7, trendHours: 6, sampleSize: 6 };
  expect(await ada.get('/ports/NLRTM/queue')).toMatchObject({
    atAnchor: 1,
    ...waits,
    segments: [
      { atAnchor: 1, medianWaitHours: null, trendHours: null, sampleSize: 0 },
      { segment: 'Tanker', atAnchor: 0, ...waits },
    ],
  });
});

test('"who can get there" measures by sea, and takes a speed and the search filters', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const farthest = sailing(3, 'ROUND SPAIN').pass(0, OFF_MARSEILLE);
  await hearAll(
    roadstead,
    sailing(1, 'AFRAMAX', { loaM: 250, beamM: 44 }).pass(0, BISCAY),
    sailing(2, 'NEAR').pass(0, CHANNEL),
    sailing(4, 'STALE').pass(60, CHANNEL),
    farthest,
  );
  const reach = query => ada.get(`/ports/NLRTM/reach?${query}`);

  expect(namesIn(await reach(`by=${inHours(72)}&speedKn=12,5`))).toEqual(['NEAR', 'AFRAMAX']);
  expect(namesIn(await reach(`by=${inHours(72)}&speedKn=5`))).toEqual(['NEAR']);
  expect(namesIn(await reach(`by=${inHours(72)}&loaMin=200`))).toEqual(['AFRAMAX']);
  expect((await reach(`by=${inHours(300)}&avoid=gibraltar`)).total).toBe(2);

  const all = await reach(`by=${inHours(300).slice(0, 10)}&ids=true`);
  expect(all.vesselIds).toEqual(all.items.map(item => item.vessel.id));
  const question = { imo: farthest.imo, destLocode: 'NLRTM', speedKn: 12, consumptionTPerDay: 30 };
  const [shortest] = (await ada.post('/routes', question)).variants;
  expect(Math.abs(all.items[2].distanceNm / shortest.distanceNm - 1)).toBeLessThan(0.02);

  await expect(reach(`by=${inHours(-1)}`)).rejects.toThrow('still to come');
  await expect(reach('by=Friday')).rejects.toThrow('as a date or an ISO time');
  await expect(reach(`by=${inHours(9)}&speedKn=0`)).rejects.toThrow('between 1 and 30 kn');
});
