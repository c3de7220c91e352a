import { RADIANS, wrapDegrees } from '../../../domain/geo';
import { HOUR, isoTime } from '../../../domain/time';

/** Depressions: latitude, longitude, strongest wind in knots, and radius in degrees. */
const LOWS = [
  [55, -28, 34, 8],
  [66, 2, 22, 5],
  [46, 172, 36, 9],
  [50, -145, 26, 7],
  [-16, 68, 40, 3.5],
  [-52, 35, 28, 9],
  [-55, 125, 30, 9],
  [-56, -105, 28, 10],
];

function windAt(lat: number, lon: number) {
  // Trade winds near the equator, and westerlies beyond 30°.
  let east =
    -(13 + 4 * Math.sin((4 * lon + lat) * RADIANS)) *
    Math.sin(6 * Math.abs(lat) * RADIANS) *
    Math.cos(lat * RADIANS);
  let north = -6 * Math.sin(6 * lat * RADIANS) + 4 * Math.sin((3 * lon + 2 * lat) * RADIANS);
  for (const [centreLat, centreLon, strongest, radius] of LOWS) {
    const x = (wrapDegrees(lon - centreLon) * Math.cos(lat * RADIANS)) / radius;
    const y = (lat - centreLat) / radius;
    const spin = Math.sign(centreLat) * strongest * Math.exp((1 - x * x - y * y) / 2);
    east -= spin * y;
    north += spin * x;
  }
  return [east, north];
}

/** A world grid of wind and waves, as CSV. */
export function sampleWeather(now: number): string {
  const time = isoTime(Math.floor(now / HOUR) * HOUR);
  const lines = ['time,lat,lon,u (kn),v (kn),wave height (m)'];
  for (let lat = -78; lat <= 84; lat += 2) {
    for (let lon = -180; lon < 180; lon += 2) {
      const wind = windAt(lat, lon);
      const waves = 0.9 + Math.hypot(...wind) ** 1.6 / 70;
      lines.push([time, lat, lon, ...[...wind, waves].map(value => value.toFixed(1))].join());
    }
  }
  return lines.join('\n');
}
