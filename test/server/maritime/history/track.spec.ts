import { positionSentence, staticSentence } from '../../../../dev/nmea';
import { DAY, isoTime, MINUTE } from '../../../../domain/time';
import { inTransaction, row } from '../../../../server/core/database';
import { packJournalBucket, tidyHistory } from '../../../../server/maritime/history/archive';
import { expect, test } from '../../../support/server';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const mmsi = 257000001;
const sailing = (at, lat) => positionSentence({ mmsi, at, lat, lon: -30, sogKn: 12, cogDeg: 0 });

test.use({ settings: { HISTORY_DAYS: '30' } });

test('a track reads the same in the journal, in pieces and in days, until retention (B59)', async ({
  roadstead,
}) => {
  roadstead.clock.set(NOW);
  const ada = await roadstead.admin();
  const { services } = roadstead.server;
  const days = Array.from({ length: 45 }, (_, day) =>
    sailing(NOW - (44 - day) * DAY + MINUTE, day + 1),
  );
  await roadstead.hear(...days, sailing(NOW + 4 * MINUTE, 45.01));
  await roadstead.hear(days[40], sailing(NOW + 2 * MINUTE, -50), sailing(NOW + 3 * MINUTE, 45.005));

  const track = async () => (await ada.get(`/vessels/${mmsi}/track`)).items;
  const first = await track();
  expect(first).toHaveLength(33);
  expect(first.slice(-3)).toMatchObject([
    { lat: 45, gap: true },
    { lat: 45.005, gap: false },
    { lat: 45.01 },
  ]);
  await inTransaction(services.db, tx => packJournalBucket(tx, 0));
  expect(await track()).toEqual(first);
  await tidyHistory(services);
  expect(await track()).toEqual(first);
  expect(
    await row(services.db, 'SELECT count(*), count(DISTINCT tableoid) AS weeks FROM track_days'),
  ).toEqual({ count: 30, weeks: 5 });

  const window = (from, to) => ada.attempt('GET', `/vessels/${mmsi}/track?from=${from}&to=${to}`);
  expect((await window('2027-01-01', '2027-01-03')).body.items).toHaveLength(2);
  expect((await window(isoTime(NOW - 31 * DAY), isoTime(NOW))).body.error.message).toContain(
    '30 days',
  );
  expect((await window('yesterday', 'today')).status).toBe(400);
});

test("positions sent before a passed-on MMSI names its new ship go into that ship's track (B22)", async ({
  roadstead,
}) => {
  roadstead.clock.set(NOW);
  const ada = await roadstead.admin();
  const bravo = staticSentence({ mmsi, at: NOW, imo: 9000015, name: 'BRAVO' });
  await roadstead.hear(
    staticSentence({ mmsi, at: NOW - 20 * DAY, imo: 9000003, name: 'ALPHA' }),
    sailing(NOW - 20 * DAY, 10),
  );
  await roadstead.hear(sailing(NOW - 9 * MINUTE, 40), sailing(NOW - 3 * MINUTE, 40.02));
  await roadstead.hear(bravo, bravo);
  await roadstead.restart();
  const latitudes = async imo =>
    (await ada.get(`/vessels/${imo}/track`)).items.map(point => point.lat);
  expect(await latitudes(9000003)).toEqual([10]);
  expect(await latitudes(9000015)).toEqual([40, 40.02]);
});
