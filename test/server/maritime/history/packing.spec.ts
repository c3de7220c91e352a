import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { packTrack, unpackTrack } from '../../../../server/maritime/history/packing';
import { recordsByKey, RecordWriter } from '../../../../server/maritime/history/records';

const scaled = (min, max, perUnit) =>
  fc.integer({ min: min * perUnit, max: max * perUnit }).map(units => units / perUnit);
const fixes = fc.array(
  fc.record({
    at: fc.oneof(
      fc.integer({ min: 1.7e12, max: 1.7e12 + 2000 }),
      scaled(1.7e9, 1.8e9, 1).map(seconds => seconds * 1000),
    ),
    lat: scaled(-90, 90, 1e6),
    lon: scaled(-180, 180, 1e6),
    sogKn: fc.option(scaled(0, 102, 10)),
    cogDeg: fc.option(scaled(0, 359, 10)),
    headingDeg: fc.option(scaled(0, 359, 1)),
    navStatus: fc.option(scaled(0, 14, 1)),
    draughtM: fc.option(scaled(1, 25, 10)),
  }),
);

test('packed and plain positions read back exactly', () => {
  const property = fc.property(fixes, track => {
    track.sort((a, b) => a.at - b.at);
    const writer = new RecordWriter();
    track.forEach(fix => writer.add(7, fix, fix.draughtM));
    expect(unpackTrack(packTrack(track))).toMatchObject(track);
    expect(recordsByKey(writer.bytes()).get(7) ?? []).toMatchObject(track);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('damaged bytes are refused or read to their end, and never multiply', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), bytes => {
    try {
      return unpackTrack(Buffer.from([1, ...bytes])).length <= bytes.length / 4;
    } catch (error) {
      return error.message === 'Packed history is damaged';
    }
  });
  fc.assert(property, { seed: 2, numRuns: 2000 });
  expect(() => unpackTrack(Buffer.from([9]))).toThrow('unknown version');
});

test('format 1 stays readable', () => {
  expect(unpackTrack(Buffer.from('010180c49fd50c0203f201003c0404', 'hex'))).toMatchObject([
    { at: 1.7e12, lat: 0.000001, lon: -0.000002, sogKn: 12, cogDeg: null },
    { at: 1.7e12 + 30_000, lat: 0.000003, lon: 0, sogKn: 12 },
  ]);
});
