import { formatDay } from '../../../domain/format';
import { distanceNm, type LatLon } from '../../../domain/geo';
import type { LayerKind } from '../../../domain/layers/kinds';
import type { RouteWarning } from '../../../domain/layers/layer';
import { HOUR } from '../../../domain/time';
import type { Layer } from './layer';
import { dayOf, stateOn } from './zone';

export const WARNED_KINDS: LayerKind[] = ['war', 'inl', 'polar', 'ice'];

export interface Leg {
  from: LatLon;
  to: LatLon;
  nm: number;
  startsAt: number;
  endsAt: number;
}

export function legsOf(points: readonly LatLon[], departAt: number, speedKn: number): Leg[] {
  let endsAt = departAt;
  return points.slice(1).map((to, i) => {
    const nm = distanceNm(points[i], to);
    const startsAt = endsAt;
    endsAt += (nm / speedKn) * HOUR;
    return { from: points[i], to, nm, startsAt, endsAt };
  });
}

/** The parts of a leg inside areas that are in force on the day the ship is there. */
const stretchesInForce = ({ index }: Layer, { from, to, startsAt, endsAt }: Leg) =>
  index.along(from, to).flatMap(({ item: zone, enters, leaves }) => {
    const passesAt = startsAt + ((endsAt - startsAt) * (enters + leaves)) / 2;
    const { shade, status } = zone.periods ? stateOn(zone, dayOf(passesAt)) : zone;
    return shade === 'dormant'
      ? []
      : { title: zone.title, rule: status ?? zone.text, enters, leaves };
  });

/** A mile inside two areas counts once. */
export function milesInside(layer: Layer, legs: Leg[]): number {
  let miles = 0;
  for (const leg of legs) {
    const stretches = stretchesInForce(layer, leg).sort((a, b) => a.enters - b.enters);
    let counted = 0;
    for (const { enters, leaves } of stretches) {
      miles += leg.nm * Math.max(0, leaves - Math.max(enters, counted));
      counted = Math.max(counted, leaves);
    }
  }
  return miles;
}

/** In the order that the ship meets them. */
export function areasCrossed(layer: Layer, legs: Leg[]): RouteWarning[] {
  const { kind, data } = layer;
  const chart = kind === 'ice' && `On the ice chart of ${formatDay(data.updatedAt)}.`;
  const crossed = new Map<string, RouteWarning>();
  for (const leg of legs) {
    for (const { title, rule, enters, leaves } of stretchesInForce(layer, leg)) {
      const warning = crossed.get(title) ?? { kind, title, text: chart || rule, distanceNm: 0 };
      warning.distanceNm += leg.nm * (leaves - enters);
      crossed.set(title, warning);
    }
  }
  return [...crossed.values()];
}
