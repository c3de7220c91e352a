import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distanceNm, type LatLon } from '../../../domain/geo';
import type { Port, PortArea } from '../../../domain/ports/port';
import { distanceToLineNm } from '../../core/geodata/lines';
import { type Box, boxAround, boxOf, lonNear } from './outline';

interface Circle extends LatLon, Pick<PortArea, 'kind'> {
  source: 'approximate';
  port: Port;
  radiusNm: number;
}

/** Its longitudes are kept on its port's side of 180°, so they may run past that line. */
interface Shape extends PortArea {
  source: 'imported' | 'learned';
  port: Port;
}

export type Area = Circle | Shape;

export const boxOfArea = (area: Area): Box =>
  area.source === 'approximate'
    ? boxAround(area, area.radiusNm)
    : boxOf(area.geometry.coordinates.flat(2));

export function covers(area: Area, point: LatLon, marginNm = 0): boolean {
  if (area.source === 'approximate') return distanceNm(area, point) <= area.radiusNm + marginNm;
  if (booleanPointInPolygon([lonNear(point.lon, area.port), point.lat], area.geometry)) return true;
  return (
    marginNm > 0 &&
    area.geometry.coordinates.flat().some(ring => distanceToLineNm(point, ring) <= marginNm)
  );
}
