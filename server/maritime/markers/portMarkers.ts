import type { AreaOutline, PortMarker, PortMarkers } from '../../../domain/map/portMarkers';
import { boundsOfCover, type Cover } from '../../../domain/map/viewport';
import type { Port } from '../../../domain/ports/port';
import { areasWithin } from '../ports/describe';
import type { PortDirectory } from '../ports/directory';
import { PointGrid, squaresOf } from './pointGrid';

/** The grid level from which a port is shown, by its rank. */
const FIRST_LEVELS = [0, 4, 6, 7];
const TERMINALS_LEVEL = 8;
const AREAS_LEVEL = 9;
const CELL_DEPTH = 4;

export const portMarker = ({ locode, lon, lat, name }: Port): PortMarker => [
  locode,
  lon,
  lat,
  name,
];

const firstLevelOf = ({ parentLocode, rank }: Port) =>
  parentLocode ? TERMINALS_LEVEL : FIRST_LEVELS[rank - 1];

function outlinesIn(directory: PortDirectory, cover: Cover): AreaOutline[] {
  const [west, south, east, north] = boundsOfCover(cover);
  const areas = areasWithin(directory, [west, south, east, north]);
  if (east > 180) areas.push(...areasWithin(directory, [-180, south, east - 360, north]));
  return areas.map(({ geometry, properties: { kind, source } }) => ({
    kind,
    approximate: source === 'approximate',
    polygons: geometry.coordinates,
  }));
}

export function createPortMarkers(directory: PortDirectory) {
  const grids = new WeakMap<readonly Port[], PointGrid>();

  return (cover: Cover): PortMarkers => {
    const all = directory.all();
    const grid = grids.get(all) ?? PointGrid.from(all, firstLevelOf);
    grids.set(all, grid);
    const ports = squaresOf(cover)
      .flatMap(square => grid.thin(square, CELL_DEPTH).map(point => all[point]))
      .filter(port => firstLevelOf(port) <= cover.level)
      .sort((a, b) => firstLevelOf(a) - firstLevelOf(b));
    return {
      ports: ports.map(portMarker),
      areas: cover.level >= AREAS_LEVEL ? outlinesIn(directory, cover) : [],
    };
  };
}
