import type { Feature, GeoJSON, Position } from 'geojson';
import isoCountries from 'i18n-iso-countries';
import { RADIANS } from '../../../domain/geo';
import { countryName } from '../../../domain/ports/countries';
import { areaOf, type Countries, readCountries } from './geography';
import { SEAS } from './seas';

const LATEST_NAME_ZOOM = 6;

const placeName = (name: string, lat: number, lon: number, fromZoom: number): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties: { name, fromZoom },
});

function mainlandOf({ geometry }: Countries['features'][number]): Position[] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const outlines = polygons.map(([ring]) =>
    ring.some(([lon]) => lon > 179) ? ring.map(([lon, lat]) => [(lon + 360) % 360, lat]) : ring,
  );
  return outlines.reduce((largest, ring) => (areaOf(ring) > areaOf(largest) ? ring : largest));
}

/** The stretches of a parallel that lie inside a ring. */
function spansAt(ring: Position[], lat: number) {
  const crossings = ring.slice(1).flatMap(([lon2, lat2], index) => {
    const [lon1, lat1] = ring[index];
    return lat1 > lat === lat2 > lat ? [] : lon1 + ((lat - lat1) / (lat2 - lat1)) * (lon2 - lon1);
  });
  return crossings
    .sort((a, b) => a - b)
    .flatMap((east, index) => (index % 2 ? { west: crossings[index - 1], east } : []));
}

/** The middle of a wide stretch of the country, not far from its middle latitude. */
function roomiestPoint(ring: Position[]) {
  const lats = ring.map(([, lat]) => lat);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const candidates = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8].flatMap(share => {
    const lat = south + share * (north - south);
    return spansAt(ring, lat).map(({ west, east }) => ({
      lat,
      lon: (west + east) / 2,
      room: (east - west) * Math.min(share, 1 - share),
    }));
  });
  return candidates.reduce((best, point) => (point.room > best.room ? point : best));
}

/** A country is named from the zoom at which it is about as wide as a name. */
function nameOfCountry(country: Countries['features'][number]): Feature | [] {
  const code = country.id === undefined ? undefined : isoCountries.numericToAlpha2(country.id);
  if (!code || code === 'AQ') return [];
  const mainland = mainlandOf(country);
  const { lat, lon } = roomiestPoint(mainland);
  const degreesAcross = Math.sqrt(areaOf(mainland) / Math.cos(lat * RADIANS));
  const fromZoom = Math.min(LATEST_NAME_ZOOM, Math.log2(32 / degreesAcross));
  return placeName(countryName(code), lat, lon, fromZoom);
}

/** The layers of the place tiles. */
export function readPlaceNames(): Record<'countries' | 'seas', GeoJSON> {
  // Outlying territories repeat their country's code, after it.
  const countries = readCountries().features.filter(
    ({ id }, index, all) => all.findIndex(other => other.id === id) === index,
  );
  return {
    countries: { type: 'FeatureCollection', features: countries.flatMap(nameOfCountry) },
    seas: { type: 'FeatureCollection', features: SEAS.map(sea => placeName(...sea)) },
  };
}
