import type { FeatureCollection } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import { distanceNm, type LatLon, travel } from '../../../domain/geo';
import { AreaIndex } from '../../core/geodata/areaIndex';
import type { AreaGeometry } from '../../core/geodata/rings';
import type { PortDirectory } from '../ports/directory';

// Generous, so that no fjord or navigable river is ever taken for dry land.
const FROM_SEA_NM = 90;
const FROM_PORT_NM = 40;
const COURSES = [0, 45, 90, 135, 180, 225, 270, 315];

const nearGreatLakes = ({ lat, lon }: LatLon) => lat > 41 && lat < 49.5 && lon > -93 && lon < -70;

/** The features of one of Natural Earth's files in the world-atlas package. */
export function readAtlas(name: 'land-110m' | 'countries-10m') {
  const atlas: Topology = JSON.parse(readFileSync(`node_modules/world-atlas/${name}.json`, 'utf8'));
  const object = atlas.objects[name.split('-')[0]];
  return (feature(atlas, object) as FeatureCollection<AreaGeometry>).features;
}

/** Tells the places that a built-in zone holds only because its ring is closed over land. */
export function createInlandTest(ports: PortDirectory): (point: LatLon) => boolean {
  const land = new AreaIndex(readAtlas('land-110m'), ({ geometry }) => geometry);
  const isLand = (point: LatLon) => land.at(point).length > 0;
  return point =>
    isLand(point) &&
    !nearGreatLakes(point) &&
    [FROM_SEA_NM / 3, FROM_SEA_NM].every(nm =>
      COURSES.every(course => isLand(travel(point, course, nm))),
    ) &&
    ports.nearest(point, 1).every(port => distanceNm(port, point) > FROM_PORT_NM);
}
