import type { Feature, MultiPolygon } from 'geojson';
import {
  type Port,
  type PortArea,
  type PortDetail,
  trafficLocode,
} from '../../../domain/ports/port';
import type { PortDirectory } from './directory';
import type { Harbour } from './harbour';
import { type Box, circleRing, mergePolygons, multiPolygon, type Polygons } from './outline';

type AreaFeature = Feature<MultiPolygon, Omit<PortArea, 'geometry'> & { locode: string }>;

/** The approximate areas are drawn as one. */
function drawAreas({ areas }: Harbour): PortArea[] {
  const drawn: PortArea[] = [];
  const circles: Polygons = [];
  for (const { port: _port, ...area } of areas) {
    if (area.source === 'approximate') circles.push([circleRing(area, area.radiusNm)]);
    else drawn.push(area);
  }
  if (circles.length === 0) return drawn;
  const geometry = multiPolygon(mergePolygons(circles));
  return [...drawn, { kind: 'mixed', source: 'approximate', name: null, geometry }];
}

const drawings = new WeakMap<Harbour, PortArea[]>();

function describeAreas(ports: PortDirectory, locode: string): PortArea[] {
  const harbour = ports.areas().harbour(locode);
  if (!harbour) return [];
  const drawn = drawings.get(harbour) ?? drawAreas(harbour);
  drawings.set(harbour, drawn);
  return drawn;
}

/** For the map. West must be less than east. */
export const areasWithin = (ports: PortDirectory, box: Box): AreaFeature[] =>
  [...ports.areas().portsWithin(box)].flatMap(locode =>
    describeAreas(ports, locode).map(({ geometry, ...area }): AreaFeature => ({
      type: 'Feature',
      geometry,
      properties: { ...area, locode },
    })),
  );

function anchorageOf(areas: PortArea[]): MultiPolygon {
  const roads = areas.filter(area => area.kind !== 'berth');
  const imported = roads.filter(area => area.source === 'imported');
  const inForce = imported.length > 0 ? imported : roads;
  return multiPolygon(inForce.flatMap(area => area.geometry.coordinates));
}

const nameOf = ({ locode, name }: Port) => ({ locode, name });

export function describePort(ports: PortDirectory, port: Port): PortDetail {
  const areas = describeAreas(ports, trafficLocode(port));
  const parent = port.parentLocode && ports.find(port.parentLocode);
  const terminals = ports.all().filter(other => other.parentLocode === port.locode);
  return {
    ...port,
    parent: parent ? nameOf(parent) : null,
    terminals: terminals.map(nameOf),
    anchoragePolygon: anchorageOf(areas),
    areas,
  };
}
