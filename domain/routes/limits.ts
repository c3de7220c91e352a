import type { PassageId } from './passages';

/** In metres. `draughtM` is the present draught; an unknown value rules nothing out. */
export interface ShipSize {
  loaM?: number | null;
  beamM?: number | null;
  draughtM?: number | null;
}

const MEASURES = { loaM: 'length', beamM: 'beam', draughtM: 'draught' } as const;
type Measure = keyof typeof MEASURES;
type Limits = Partial<Record<Measure, number>>;

/** A draught limit that falls evenly as the ship grows from one size to another. */
function tapering(size: number, [small, large]: number[], [deep, shallow]: number[]): number {
  const share = Math.min(1, Math.max(0, (size - small) / (large - small)));
  return Math.round(10 * (deep + share * (shallow - deep))) / 10;
}

const LIMITS: Partial<Record<PassageId, (ship: ShipSize) => Limits>> = {
  suez: ({ beamM }) => ({
    loaM: 400,
    beamM: 77.5,
    draughtM: tapering(beamM ?? 0, [50, 77.5], [20.1, 12.2]),
  }),
  panama: () => ({ loaM: 370.33, beamM: 51.25, draughtM: 15.24 }),
  kiel: ({ loaM }) => ({
    loaM: 235,
    beamM: 32.5,
    draughtM: tapering(loaM ?? 0, [160, 235], [9.5, 7]),
  }),
  corinth: () => ({ beamM: 17.6, draughtM: 7.3 }),
  malacca: () => ({ draughtM: 20.5 }),
  sunda: () => ({ draughtM: 18 }),
  torres: () => ({ draughtM: 12.2 }),
  sound: () => ({ draughtM: 7.7 }),
  'great-belt': () => ({ draughtM: 15.4 }),
  'little-belt': () => ({ loaM: 150, draughtM: 10 }),
  canso: () => ({ loaM: 224, beamM: 23.2, draughtM: 8.5 }),
  'st-lawrence': () => ({ loaM: 225.5, beamM: 24, draughtM: 8.1 }),
  'volga-don': () => ({ loaM: 141, beamM: 17, draughtM: 3.6 }),
};

export const SIZE_LIMITED_PASSAGES = Object.keys(LIMITS) as PassageId[];

const exceedsLimit = (size: number | null | undefined, limit = Infinity) => (size ?? 0) > limit;

export function fitsPassage(passage: PassageId, ship: ShipSize): boolean {
  const limits = LIMITS[passage]?.(ship);
  if (!limits) return true;
  return (
    !exceedsLimit(ship.loaM, limits.loaM) &&
    !exceedsLimit(ship.beamM, limits.beamM) &&
    !exceedsLimit(ship.draughtM, limits.draughtM)
  );
}

/** Why the ship does not fit a passage, or null if she does. */
export function misfitOf(passage: PassageId, ship: ShipSize): string | null {
  const limits = LIMITS[passage]?.(ship) ?? {};
  for (const measure of ['loaM', 'beamM', 'draughtM'] as const) {
    if (exceedsLimit(ship[measure], limits[measure])) {
      return `Her ${MEASURES[measure]} of ${ship[measure]} m is over the ${limits[measure]} m limit`;
    }
  }
  return null;
}
