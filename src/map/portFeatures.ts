import type { Feature } from 'geojson';
import type { AreaOutline, PortMarker, PortMarkers } from '../../domain/map/portMarkers';
import { collect, pointFeature } from './shapes';

const portFeature = ([port, lon, lat, name]: PortMarker, order: number, colour?: string) =>
  pointFeature({ lat, lon }, { port, name, order, ...(colour && { colour }) });

const areaFeature = ({ polygons, ...properties }: AreaOutline): Feature => ({
  type: 'Feature',
  geometry: { type: 'MultiPolygon', coordinates: polygons },
  properties,
});

/** Ports and their areas. A listed port takes its list's colour, and is named before the others. */
export function portData(
  markers: PortMarkers | undefined,
  lists: { colour: string; ports: PortMarker[] }[] = [],
) {
  const listed = lists.flatMap(({ colour, ports }) =>
    ports.map(port => portFeature(port, -1, colour)),
  );
  const taken = new Set(listed.map(({ properties }) => properties.port));
  const others = (markers?.ports ?? []).filter(([locode]) => !taken.has(locode));
  const ports = collect([...others.map((port, order) => portFeature(port, order)), ...listed]);
  return { ports, portNames: ports, portAreas: collect(markers?.areas?.map(areaFeature) ?? []) };
}
