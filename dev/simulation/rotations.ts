import { distanceNm, type LatLon } from '../../domain/geo';
import type { Port, Trade } from '../../domain/ports/port';
import type { SeaRouter } from '../../server/maritime/routing/router';
import type { Random } from '../random';

/** A sea route, with the miles sailed on reaching each point. */
export interface Lane {
  to: Port;
  points: LatLon[];
  miles: number[];
}

/** A round of ports that some ships sail over and over. */
export interface Rotation {
  trade: Trade;
  /** 0 coastal, 1 regional, 2 ocean. */
  range: number;
  lanes: Lane[];
}

const TRADE_SHARES: Record<Trade, number> = {
  bulk: 6,
  tanker: 6,
  container: 5,
  gas: 2,
  passenger: 1,
};
const TRADES = Object.entries(TRADE_SHARES).flatMap(([trade, share]) =>
  Array<Trade>(share).fill(trade as Trade),
);
const LEG_LIMITS_NM = [
  [60, 700],
  [400, 2500],
  [2500, 9000],
];
/** Large enough to keep each range's ships out of the canals that they would not fit. */
const SIZES = [
  { loaM: 184, beamM: 27, draughtM: 11 },
  { loaM: 250, beamM: 44, draughtM: 15 },
  { loaM: 333, beamM: 49, draughtM: 15 },
];

function laneAlong(points: LatLon[], to: Port): Lane {
  let sailed = 0;
  const miles = points.map(
    (point, index) => (sailed += index && distanceNm(points[index - 1], point)),
  );
  return { to, points, miles };
}

export function planRotations(
  count: number,
  ports: readonly Port[],
  router: SeaRouter,
  random: Random,
): Rotation[] {
  // A port appears more often the busier it is.
  const weighted = ports.flatMap(port => Array<Port>([0, 12, 3, 1, 0][port.rank]).fill(port));

  function tryOne(): Rotation | undefined {
    const trade = random.pick(TRADES);
    const range = random.pick(trade === 'passenger' ? [0, 0, 1] : [0, 1, 1, 2, 2]);
    const [shortest, longest] = LEG_LIMITS_NM[range];
    const served = weighted.filter(port => port.trades.includes(trade));
    const first = random.pick(served);
    const inRange = served.filter(
      port => distanceNm(first, port) > shortest && distanceNm(first, port) < longest,
    );
    if (inRange.length === 0) return undefined;

    const second = random.pick(inRange);
    const avoid = range === 2 && random.chance(0.4) ? (['bab-el-mandeb'] as const) : [];
    const points = router.route(first, second, { avoid, ship: SIZES[range] })?.points;
    return (
      points && {
        trade,
        range,
        lanes: [laneAlong(points, second), laneAlong(points.toReversed(), first)],
      }
    );
  }

  const rotations = Array.from({ length: count }, tryOne).filter(
    rotation => rotation !== undefined,
  );
  if (rotations.length === 0) throw new Error('The router found no route between any two ports');
  return rotations;
}
