import type { LatLon } from '../../../../domain/geo';
import type { Row } from '../../../core/tables';

export const POSITION_COLUMNS = {
  lat: ['lat', 'latitude'],
  lon: ['lon', 'longitude', 'lng', 'long'],
};

export function between<Column extends string>(
  row: Row<Column>,
  column: Column,
  low: number,
  high: number,
): number | null {
  const value = row.number(column);
  const fits = value === null || (value >= low && value <= high);
  return fits ? value : row.refuse(column, `is not between ${low} and ${high}`);
}

export const positionIn = <Other extends string>(row: Row<Other | 'lat' | 'lon'>): LatLon => ({
  lat: between(row, 'lat', -90, 90) ?? row.refuse('lat', 'is empty'),
  lon: between(row, 'lon', -180, 360) ?? row.refuse('lon', 'is empty'),
});
