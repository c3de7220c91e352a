import type { MultiPolygon } from 'geojson';
import traced from './coastalWaters.json';
import { points } from './outline';

export const TRACED_FROM_COAST =
  'The boundary is approximate: it is measured from the coastline, not from legal baselines or agreed borders.';

/** A shape that `dev/coastalWaters` has traced from Natural Earth's coasts and borders. */
export const coastalWaters = (name: keyof typeof traced): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates: traced[name].map(rings => rings.map(points)),
});
