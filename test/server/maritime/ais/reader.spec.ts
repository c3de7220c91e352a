import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { positionSentence, staticSentence, withChecksum } from '../../../../dev/nmea';
import { MINUTE } from '../../../../domain/time';
import { NmeaReader } from '../../../../server/maritime/ais/reader';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const SEASMILE = [
  '!AIVDM,2,1,6,B,53Jmvl82Bw3CTP7??K5<D5<lThF222222222221:I0oK;4e20L3FH42i,0*5C',
  '!AIVDM,2,2,6,B,p88888888888880,2*69',
];
const WESTERN = '!AIVDM,1,1,,A,15RTgt0PAso;90TKcjM8h6g208CQ,0*4A';
const sentence = (payload, fill = 0) => `!${withChecksum(`AIVDM,1,1,,A,${payload},${fill}`)}`;

function openReader() {
  const reports = [];
  const refused = {};
  const reader = new NmeaReader({
    accept: report => reports.push(report),
    refuse: cause => (refused[cause] = (refused[cause] ?? 0) + 1),
  });
  return { reader, reports, refused };
}

function read(lines, receivedAt = NOW) {
  const { reader, ...result } = openReader();
  reader.write(Buffer.from(lines.join('\r\n'), 'latin1'), receivedAt);
  reader.end(receivedAt);
  return result;
}

test('decodes each type of position, west and south too (B05, B06, B21)', () => {
  const { reports } = read([
    WESTERN,
    '!AIVDM,1,1,,A,KCQ9r=hrFUnH7P00,0*41',
    '!AIVDM,1,1,,B,K5DfMB9FLsM?P00d,0*70',
    '!AIVDM,1,1,,A,13m62@EP000BRQPMfMl0b`Mp0000,0*3C',
  ]);
  expect(reports).toMatchObject([
    { mmsi: 371798000, lat: 48.381633, lon: -123.395383, sogKn: 12.3, cogDeg: 224, at: NOW },
    { lat: 87.065, lon: -154.201667, navStatus: 3, coarse: true },
    { lat: -37.653333, lon: 176.181667, cogDeg: 11 },
    { sogKn: 0, cogDeg: 17, headingDeg: 270, navStatus: 5 },
  ]);
});

test('joins a message across other sentences and other messages (B01)', () => {
  const [first, second] = staticSentence({ mmsi: 257000001, name: 'ALPHA' }).split('\r\n');
  const gps = '$GPRMC,120000,A,5157.000,N,00403.000,E,0.0,0.0,070127,,,A*71';
  const { reports, refused } = read([SEASMILE[0], first, gps, SEASMILE[1], second]);
  expect(reports).toMatchObject([
    {
      imo: 9632820,
      name: 'SEASMILE',
      shipType: 74,
      loaM: 255,
      beamM: 38,
      voyage: { draughtM: 11.2, reportedDest: 'MY PKG' },
    },
    { name: 'ALPHA', imo: null, loaM: null, voyage: { draughtM: null, reportedEta: null } },
  ]);
  expect(refused).toEqual({ not_ais: 1 });
});

test('keeps apart the parts of two stations that use the same sequence id', () => {
  const parts = (mmsi, destination, station) =>
    staticSentence({ mmsi, destination })
      .split('\r\n')
      .map(line => `${line},r${station},1152921692`);
  const [a, b] = [
    parts(257000001, 'ROTTERDAM EUROPOORT', 1),
    parts(257000011, 'SINGAPORE PEBGA', 2),
  ];
  expect(read([a[0], b[0], a[1], b[1]]).reports.map(report => report.voyage.reportedDest)).toEqual([
    'ROTTERDAM EUROPOORT',
    'SINGAPORE PEBGA',
  ]);
});

test('joins parts that come as datagrams with no line ending (B03)', () => {
  const { reader, reports } = openReader();
  const first = '!AIVDM,2,1,1,A,53aLk=`0000107?S?40lT604lu8D00000000001?<P:55tn8r3hC3AC3h000,0*4D';
  for (const text of [first, '!AIVDM,2,2,1,A,000', '00000000,2*25']) {
    reader.writeDatagram(Buffer.from(text), NOW);
  }
  expect(reports).toMatchObject([{ name: 'MIA AMORE', imo: null, loaM: 110, shipType: 79 }]);
});

test('reads class B particulars with wrong fill bits, and no size for a tender (B08, B09)', () => {
  const { reports } = read([
    '!AIVDM,1,1,,A,H3m62@A@E=B08t5@00000000000,0*76',
    '!AIVDM,1,1,,A,H>a3D4Dm0000000D5CD000?DH910,0*26',
  ]);
  expect(reports).toMatchObject([
    { name: 'TEST BOAT' },
    { mmsi: 982570001, loaM: null, beamM: null },
  ]);
});

test('takes the time from a tag block, a $PGHP line or a trailing epoch (B10)', () => {
  const at = Date.parse('2023-11-05T07:32:11Z');
  const { reports } = read([
    '\\s:2573435,c:1699169531*03\\!BSVDM,1,1,,B,13md`u0P00PoLB4V`C8=;wvF24r0,0*0F',
    `\\${withChecksum('s:a')}\\\\${withChecksum('c:1699169531250')}\\${WESTERN}`,
    `\\g:1-1-9999,${withChecksum('c:1699169531')}\\${WESTERN}`,
    `$${withChecksum('PGHP,1,2023,11,5,7,32,11,500,219,,2190074,1,0F')}`,
    WESTERN,
    `${WESTERN},d-104,T28.916,r003669947,1699169531`,
    `${WESTERN},1699169531.75`,
    WESTERN,
  ]);
  expect(reports.map(report => report.at - at)).toEqual([0, 250, 0, 500, 0, 750, NOW - at]);
  expect(reports[0]).toMatchObject({ lat: 67.51024, headingDeg: null });
});

test('gives an ETA the year nearest to its reception (B19, B20)', () => {
  for (const receivedAt of ['2026-12-28', '2027-03-05']) {
    const [report] = read(SEASMILE, Date.parse(receivedAt)).reports;
    expect(report.voyage.reportedEta).toBe(Date.parse('2027-02-26T02:00:00Z'));
  }
});

test('reads "not available" as unknown, and long or short payloads as far as they go (B13)', () => {
  const { reports } = read([
    '!AIVDM,1,1,,A,13m62@EP?w0BRQPMfMl>4?wp0000,0*49',
    sentence(`15RTgt0PAso;90TKcjM8h6g208CQ${'0'.repeat(200)}`),
    sentence('15RTgt0PAso;90TKcjM8'),
  ]);
  expect(reports).toMatchObject([
    { lat: 51.95, sogKn: null, cogDeg: null, headingDeg: null },
    { lat: 48.381633, cogDeg: 224 },
    { lat: 48.381633, cogDeg: null },
  ]);
});

test('counts each refusal by its cause (B02, B14, B18, B24)', () => {
  const at = (mmsi, time?) => positionSentence({ mmsi, lat: 1, lon: 1, at: time });
  const { reports, refused } = read([
    '!AIVDM,2,2,0,,0000000000,2*55',
    '!AIVDM,2,2,9,,8888888880,2*54',
    '!AIVDM,1,1,,A,13m62@EP00<tSF0l4Q@0I0Ep0000,0*40',
    '!AIVDM,1,1,,B,4028iqT47wP00wGiNbH8H0700`2H,0*13',
    ...[2241139, 111257001, 970010001, 992571001].map(mmsi => at(mmsi)),
    at(257000001, NOW + 11 * MINUTE),
    WESTERN.replace('*4A', '*4B'),
    sentence('15RTgt0PAso'),
    sentence('15RTgt0PAso;90TKcjM8h6g208C~'),
    'x'.repeat(10_000) + at(257000001, NOW + 9 * MINUTE),
  ]);
  expect(reports).toMatchObject([{ at: NOW + 9 * MINUTE }]);
  expect(refused).toEqual({
    orphan_fragment: 2,
    no_position: 1,
    not_a_vessel: 5,
    future: 1,
    bad_checksum: 1,
    too_short: 1,
    malformed: 1,
    line_too_long: 1,
  });
});

const position = fc.record({
  mmsi: fc.integer({ min: 200_000_000, max: 799_999_999 }),
  lat: fc.double({ min: -90, max: 90, noNaN: true }).filter(lat => Math.abs(lat) > 1e-5),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
  at: fc.integer({ min: 1.1e12, max: NOW }),
});
const noise = fc.oneof(
  fc.string({ unit: 'binary-ascii', maxLength: 3000, size: 'max' }),
  fc
    .array(fc.constantFrom(...'!$\\*,012:\r', 'AIVDM', 'c:', 'g:1-2', '*4A', 'PGHP', ...SEASMILE), {
      size: 'medium',
    })
    .map(pieces => pieces.join('')),
  fc.nat(WESTERN.length - 1).map(length => WESTERN.slice(0, length)),
);

test('no noise and no way of cutting the stream costs a good report', () => {
  const lines = fc.array(fc.tuple(noise, position), { maxLength: 6 });
  const property = fc.property(lines, fc.integer({ min: 1, max: 400 }), (pairs, chunkSize) => {
    const text = pairs.map(([junk, sent]) => `${junk}\n${positionSentence(sent)}\n`).join('');
    const { reader, reports } = openReader();
    for (let from = 0; from < text.length; from += chunkSize) {
      reader.write(Buffer.from(text.slice(from, from + chunkSize)), NOW);
    }
    expect(reports.filter(report => report.kind === 'position')).toMatchObject(
      pairs.map(([, sent]) => ({
        ...sent,
        lat: expect.closeTo(sent.lat, 5),
        lon: expect.closeTo(sent.lon, 5),
      })),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('any payload gives values within their ranges, or none', () => {
  const payload = fc.stringMatching(/^[135BCHK]3[0-W`-w]{0,80}$/, { size: 'max' });
  const isSound = value =>
    value && typeof value === 'object'
      ? Object.values(value).every(isSound)
      : value !== undefined && !Number.isNaN(value);
  const property = fc.property(payload, fc.nat(5), (text, fill) =>
    read([sentence(text, fill)]).reports.every(
      report =>
        isSound(report) &&
        !(Math.abs(report.lat) > 90 || report.cogDeg >= 360 || report.sogKn > 102.2),
    ),
  );
  fc.assert(property, { seed: 2, numRuns: 3000 });
});
