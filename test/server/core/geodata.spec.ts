import { expect, test } from '@playwright/test';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { wrapDegrees } from '../../../domain/geo';
import { AreaIndex } from '../../../server/core/geodata/areaIndex';
import { distanceToLineNm, lineCrossing } from '../../../server/core/geodata/lines';
import { readFeatures } from '../../../server/core/geodata/readFeatures';

const points = text => text.split(' ').map(pair => pair.split(',').map(Number));
const polygon = (...rings) => ({ type: 'Polygon', coordinates: rings.map(r => [...r, r[0]]) });
const indexOf = (...areas) => new AreaIndex(areas, area => area);
const holds = (area, lat, lon) => indexOf(area).at({ lat, lon }).length === 1;
const between = (min, max) => fc.integer({ min: min * 997, max: max * 997 }).map(n => n / 997);
const read = json => readFeatures(Buffer.from(JSON.stringify(json)), 'zones.geojson');

const stars = fc.array(between(1, 9), { minLength: 3, maxLength: 60 }).map(radii =>
  radii.map((radius, i) => {
    const angle = 0.1 + (2 * Math.PI * i) / radii.length;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  }),
);
const nearOrigin = fc.record({ lat: between(-10, 10), lon: between(-10, 10) });

test('a polygon holds the same points wherever it lies, 180° included', () => {
  const property = fc.property(stars, nearOrigin, between(165, 195), (ring, point, shift) => {
    const moved = polygon(ring.map(([lon, lat]) => [wrapDegrees(lon + shift), lat]));
    const expected = booleanPointInPolygon([point.lon, point.lat], polygon(ring));
    return holds(moved, point.lat, wrapDegrees(point.lon + shift)) === expected;
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('the stretches of a leg are exactly its points inside the area', () => {
  const property = fc.property(stars, nearOrigin, nearOrigin, (ring, from, to) => {
    const index = indexOf(polygon(ring.map(([lon, lat]) => [wrapDegrees(lon + 180), lat])));
    const at = t => ({
      lat: from.lat + (to.lat - from.lat) * t,
      lon: wrapDegrees(from.lon + (to.lon - from.lon) * t + 180),
    });
    const stretches = index.along(at(0), at(1));
    return [0.03, 0.21, 0.47, 0.66, 0.93].every(
      t => stretches.some(s => s.enters <= t && t <= s.leaves) === index.at(at(t)).length > 0,
    );
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('caps round a pole, world-wide boxes and holes', () => {
  const cap = polygon(points('0,70 120,70 -120,70'));
  expect([holds(cap, 90, 0), holds(cap, 75, 180), holds(cap, 69, 5)]).toEqual([true, true, false]);
  const belt = polygon(points('-180,-60 180,-60 180,-50 -180,-50'));
  expect([-180, 0, 180].map(lon => holds(belt, -55, lon))).toEqual([true, true, true]);
  expect(holds(belt, -70, 0)).toBe(false);
  const ring = polygon(points('170,0 -170,0 -170,9 170,9'), points('-178,2 -175,2 -175,5 -178,5'));
  expect([holds(ring, 3, 179), holds(ring, 3, -176)]).toEqual([true, false]);
});

test('an area cut in two at 180° is crossed in one stretch', () => {
  const halves = ['178,0 180,0 180,2 178,2', '-180,0 -178,0 -178,2 -180,2'];
  const area = { type: 'MultiPolygon', coordinates: halves.map(half => [points(half)]) };
  expect(indexOf(area).along({ lat: 1, lon: 176 }, { lat: 1, lon: -176 })).toEqual([
    { item: area, enters: 0.25, leaves: 0.75 },
  ]);
});

test('a line goes the short way, and a report on it makes one crossing', () => {
  const line = points('179,0 -179,0');
  const at = (lat, lon = 180) => ({ lat, lon });
  expect(lineCrossing(at(-1), at(3), line)).toBe(0.25);
  expect(lineCrossing(at(-1, 0), at(1, 0), line)).toBeNull();
  const halves = [lineCrossing(at(-1), at(0), line), lineCrossing(at(0), at(1), line)];
  expect(halves.filter(fraction => fraction !== null)).toHaveLength(1);
  expect(distanceToLineNm(at(0.1, -179.5), line)).toBeCloseTo(6, 1);
});

test('projected GeoJSON is read into degrees, and unusable files name their fault', async () => {
  const [feature] = await read({
    type: 'Feature',
    crs: { properties: { name: 'urn:ogc:def:crs:EPSG::3857' } },
    properties: { NAME: 'Buoy' },
    geometry: { type: 'Point', coordinates: [1113194.9, 0] },
  });
  expect(feature.geometry.coordinates[0]).toBeCloseTo(10);
  expect(feature.properties).toEqual({ name: 'Buoy' });
  await expect(read({ type: 'Point', coordinates: [5e5, 6e6] })).rejects.toThrow('.prj');
  await expect(read({ type: 'FeatureCollection', features: [] })).rejects.toThrow('no features');
  await expect(read(null)).rejects.toThrow('not GeoJSON');
  await expect(readFeatures(Buffer.from('PK junk'), 'a.zip')).rejects.toThrow('no readable');
});
