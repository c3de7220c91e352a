import { distanceNm, type LatLon, travel } from '../../domain/geo';
import type { Port } from '../../domain/ports/port';
import type { Shore } from '../../server/maritime/ports/shore';
import type { Random } from '../random';

const TRIES = 120;

/** Places in and off a port where a ship can lie. */
export interface Harbour {
  berths: LatLon[];
  /** None at a port far up a river. */
  anchorages: LatLon[];
}

export function surveyHarbour(port: Port, shore: Shore, random: Random): Harbour {
  const scatter = (radiusNm: number) =>
    Array.from({ length: TRIES }, () =>
      travel(port, random.between(0, 360), radiusNm * Math.sqrt(random.next())),
    );
  const berths = scatter(1.6).filter(
    spot => shore.isWithin(spot, 0.15) && !shore.isWithin(spot, 0.02),
  );
  const anchorages = scatter(port.rank <= 2 ? 6 : 2.7).filter(
    spot => distanceNm(port, spot) > 1.6 && !shore.isWithin(spot, 0.7),
  );
  return { berths: berths.length > 3 ? berths : scatter(0.3), anchorages };
}
