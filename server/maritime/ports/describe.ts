import type { Feature, MultiPolygon, Position } from 'geojson';
import { type Geom, union } from 'polyclip-ts';
import {
  type Port,
  type PortArea,
  type PortDetail,
  trafficLocode,
} from '../../../domain/ports/port';
import type { PortDirectory } from './directory';
import { type Box, circleRing } from './outline';

const multiPolygon = (coordinates: Position[][][]): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates,
});

/** Overlapping polygons as one outline. */
export const mergePolygons = (polygons: Position[][][]): MultiPolygon =>
  multiPolygon(polygons.length > 1 ? union(polygons as Geom) : polygons);

const drawnAreas = new WeakMap<object, PortArea[]>();

/** The areas in force for a port, with the approximate ones merged into one. */
function describeAreas(ports: PortDirectory, locode: string): PortArea[] {
  const areas = ports.areas().of(locode);
  const known = drawnAreas.get(areas[0]);
  if (known) return known;

  const drawn: PortArea[] = [];
  const circles: Position[][][] = [];
  for (const area of areas) {
    if (area.source === 'approximate') circles.push([circleRing(area, area.radiusNm)]);
    else
      drawn.push({
        kind: area.kind,
        source: area.source,
        name: area.name,
        geometry: area.geometry,
      });
  }
  if (circles.length > 0) {
    drawn.push({
      kind: 'mixed',
      source: 'approximate',
      name: null,
      geometry: mergePolygons(circles),
    });
  }
  drawnAreas.set(areas[0], drawn);
  return drawn;
}

type AreaFeature = Feature<MultiPolygon, Omit<PortArea, 'geometry'> & { locode: string }>;

/** For the map. West must be less than east. */
export function areasWithin(ports: PortDirectory, box: Box): AreaFeature[] {
  return [...ports.areas().portsWithin(box)].flatMap(locode =>
    describeAreas(ports, locode).map(({ geometry, ...area }) => ({
      type: 'Feature' as const,
      geometry,
      properties: { ...area, locode },
    })),
  );
}

function anchorageOf(areas: PortArea[]): MultiPolygon {
  const roads = areas.filter(area => area.kind !== 'berth');
  const imported = roads.filter(area => area.source === 'imported');
  return multiPolygon(
    (imported.length > 0 ? imported : roads).flatMap(area => area.geometry.coordinates),
  );
}

const nameOf = ({ locode, name }: Port) => ({ locode, name });

export function describePort(ports: PortDirectory, port: Port): PortDetail {
  const areas = describeAreas(ports, trafficLocode(port));
  const parent = port.parentLocode === null ? undefined : ports.find(port.parentLocode);
  const terminals = ports.all().filter(other => other.parentLocode === port.locode);
  return {
    ...port,
    parent: parent ? nameOf(parent) : null,
    terminals: terminals.map(nameOf),
    anchoragePolygon: anchorageOf(areas),
    areas,
  };
}
