import { gzipSync } from 'node:zlib';
import { positionSentence, staticSentence } from '../../../../dev/nmea';
import { rows } from '../../../../server/core/database';
import { Refusals } from '../../../../server/core/imports';
import { aisImporter } from '../../../../server/maritime/history/importer';
import { readTrack } from '../../../../server/maritime/history/track';
import { expect, test } from '../../../support/server';

async function runImport(roadstead, files, options = {}) {
  const refusals = new Refusals();
  const paths = Object.entries(files).map(([name, content]) => roadstead.file(name, content));
  const context = { ...roadstead.server.services, options, refusals, progress() {} };
  const summary = await aisImporter.run(paths, context);
  await roadstead.hear();
  return { summary: summary.join('\n'), refused: Object.fromEntries(refusals.causes) };
}

test("reads each publisher's table, and a gzipped log (B26)", async ({ roadstead }) => {
  const at = Date.parse('2021-11-01T00:00:00Z');
  const { summary, refused } = await runImport(roadstead, {
    'noaa.csv': `MMSI,BaseDateTime,LAT,LON,SOG,VesselName,IMO,VesselType,Draft,Cargo
257000001,2020-01-01T00:00:00,29.3,-94.7,0.1,ALPHA,IMO9000003,80.0,11.2,80
257000001,soon,29.3,-94.7,0.1,ALPHA,IMO9000003,80.0,11.2,80`,
    'danish.csv': `# Timestamp,Type of mobile,MMSI,Latitude,Longitude,Navigational status,SOG,IMO,Name,Ship type,Destination,ETA
01/06/2018 00:00:00,Class A,219000001,55.9,17.3,At anchor,0.0,Unknown,DANA,Tanker,SKAGEN,03/06/2018 11:00:00`,
    'exactearth.csv': `MMSI,Message_ID,Time,Millisecond,Vessel_Name,Dimension_to_Bow,Dimension_to_stern,Draught,SOG,Longitude,Latitude,Heading
538000001,5,20210701_052052,640,ZONDA   ,182,49,87,,,,
538000001,1,20210701_185151,680,,,,,13.6,-103.6,8.8,None`,
    'own.csv': 'Date;Time;MMSI;Lat;Long;Speed\n13.02.2022;08:30;244000001;52,5;3,25;9,5',
    'log.gz': gzipSync(positionSentence({ mmsi: 636000001, at, lat: -5, lon: 80 })),
  });
  const { find } = roadstead.server.services.fleet;
  expect(find(9000003)).toMatchObject({
    shipType: 80,
    draughtM: 11.2,
    fix: { at: Date.parse('2020-01-01') },
  });
  expect(find(219000001)).toMatchObject({
    imo: null,
    shipType: 80,
    reportedEta: Date.parse('2018-06-03T11:00Z'),
    fix: { navStatus: 1, at: Date.parse('2018-06-01') },
  });
  expect(find(538000001)).toMatchObject({
    name: 'ZONDA',
    loaM: 231,
    draughtM: 8.7,
    fix: { headingDeg: null, at: Date.parse('2021-07-01T18:51:51.680Z') },
  });
  expect(find(244000001).fix).toMatchObject({
    lon: 3.25,
    sogKn: 9.5,
    at: Date.parse('2022-02-13T08:30Z'),
  });
  expect(find(636000001).fix).toMatchObject({ at, lat: -5 });
  expect(summary).toContain('noaa.csv: ignored columns: Cargo');
  expect(refused).toEqual({
    '"BaseDateTime" is not a date': { count: 1, places: ['noaa.csv line 3: soon'] },
  });
});

test('a file that cannot be used changes nothing, whatever came before it', async ({
  roadstead,
}) => {
  const good = 'mmsi,timestamp,lat,lon\n257000001,2020-01-01T00:00:00Z,40,-30';
  const ambiguous = 'mmsi,timestamp,lat,lon\n257000002,01/02/2020 10:00,40,-30';
  const untimed = positionSentence({ mmsi: 257000003, lat: 40, lon: -30 });
  const attempt = (content, options?) =>
    runImport(roadstead, { 'a.csv': good, b: content }, options);
  await expect(attempt(ambiguous)).rejects.toThrow('--dates day-first');
  await expect(attempt(untimed)).rejects.toThrow('without times');
  await expect(attempt('name,port\nALPHA,NLRTM')).rejects.toThrow('no header row');
  expect(await rows(roadstead.server.services.db, 'SELECT FROM vessels')).toEqual([]);
  await attempt(ambiguous, { dates: 'day-first' });
  expect(roadstead.server.services.fleet.all()).toHaveLength(2);
});

test('rows in any order, imported twice, give one track and one port call behind the live position', async ({
  roadstead,
}) => {
  const { db, fleet, ports } = roadstead.server.services;
  const { lat, lon } = ports.find('NLRTM');
  const lines = [
    `10:00,${lat},${lon},0`,
    `10:30,${lat},${lon},0`,
    `11:00,${lat},${lon},0`,
    '18:00,52.3,2.6,14',
    '19:00,52.5,2.5,14',
  ].map(rest => `257000001,9000003,OLD NAME,2020-01-01 ${rest}`);
  const table = ordered => ({
    'past.csv': ['mmsi,imo,name,time,lat,lon,sog', ...ordered].join('\n'),
  });
  const live = { mmsi: 538000001, imo: 9000003, name: 'ALPHA', lat: 40, lon: -30, sogKn: 12 };
  await roadstead.hear(staticSentence(live), positionSentence(live));

  for (const ordered of [lines.toReversed(), lines]) {
    await runImport(roadstead, table(ordered));
    expect(fleet.all()).toMatchObject([
      {
        mmsi: live.mmsi,
        name: 'ALPHA',
        formerNames: ['OLD NAME'],
        fix: { lat: 40 },
        call: { lastLocode: 'NLRTM' },
      },
    ]);
    expect(
      await readTrack(db, fleet.all()[0].key, Date.parse('2020-01-01'), Date.parse('2020-01-02')),
    ).toHaveLength(5);
    expect(await rows(db, 'SELECT locode, arrived_at FROM port_calls')).toEqual([
      { locode: 'NLRTM', arrived_at: '2020-01-01T10:00:00.000Z' },
    ]);
  }
});
