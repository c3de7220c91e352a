import type { Segment, SubSegment } from '../vessels/segments';
import type { LoadCondition } from '../voyage/state';

/** What a ship burns at sea, and the speed at which that holds. */
export type Burn = readonly [tPerDay: number, atKn: number];

const SPEED_EXPONENT = 2.4;
/** The generators run however slowly she goes. */
const LEAST_SHARE = 0.12;
const BALLAST_SHARE = 0.85;
const UNKNOWN_SHIP: Burn = [25, 12];

/** Rounded from Baltic Exchange standard ships (laden) and the Fourth IMO GHG Study's averages. */
const BURNS: { [Of in Segment]: { usual: Burn } & Partial<Record<SubSegment<Of>, Burn>> } = {
  Tanker: {
    usual: [25, 13],
    Inland: [3, 9],
    'Small tanker': [13, 12],
    'Handy tanker': [21, 13],
    MR: [23, 13],
    'LR1/Panamax': [31, 13],
    'Aframax/LR2': [35, 13],
    Suezmax: [39, 13],
    VLCC: [57, 13],
  },
  'Gas carrier': {
    usual: [30, 14],
    'Small gas carrier': [14, 11.7],
    VLGC: [47, 14],
    'LNG carrier': [94, 15],
    'Q-Flex/Q-Max': [136, 16],
  },
  'Bulk carrier': {
    usual: [24, 12],
    'Small bulker': [6, 9.3],
    Handysize: [17, 12],
    Supramax: [33, 14],
    Ultramax: [29, 14],
    'Panamax/Kamsarmax': [33, 13.5],
    Capesize: [52, 14],
    'Newcastlemax/VLOC': [55, 12],
  },
  Container: {
    usual: [58, 14.7],
    Feeder: [24, 13],
    Feedermax: [40, 14.2],
    Panamax: [58, 14.7],
    'Post-Panamax': [97, 16],
    'Neo-Panamax': [120, 16.3],
    ULCV: [125, 16.5],
  },
  Cargo: {
    usual: [18, 12],
    Inland: [3, 9],
    Coaster: [7, 10],
    Handysize: [18, 12],
    Handymax: [23, 12],
    Panamax: [27, 12],
    'Post-Panamax': [34, 12],
    Capesize: [40, 12],
    'Very large': [56, 12],
    'General cargo': [15, 12],
    'Ro-ro': [40, 17],
    'Vehicle carrier': [39, 15.5],
    Reefer: [30, 17],
  },
  Passenger: { usual: [60, 20], 'Small passenger': [5, 14], 'Cruise ship': [150, 18] },
  Offshore: { usual: [10, 11] },
  'Service craft': { usual: [5, 10] },
  Fishing: { usual: [3, 10] },
  'Pleasure craft': { usual: [1, 10] },
  Other: { usual: [10, 12] },
};

interface Classed {
  segment: string | null;
  subSegment: string | null;
}

export function typicalBurn(vessel?: Classed, load?: LoadCondition): Burn {
  const bySegment: Partial<Record<string, Partial<Record<string, Burn>>>> = BURNS;
  const burns = bySegment[vessel?.segment ?? ''];
  const [tPerDay, atKn] = burns?.[vessel?.subSegment ?? ''] ?? burns?.usual ?? UNKNOWN_SHIP;
  return [load === 'ballast' ? tPerDay * BALLAST_SHARE : tPerDay, atKn];
}

/** Tonnes a day at another speed, to a tenth. */
export function consumptionAt([tPerDay, atKn]: Burn, speedKn: number): number {
  const share = Math.max(LEAST_SHARE, (speedKn / atKn) ** SPEED_EXPONENT);
  return Math.max(1, Math.round(10 * tPerDay * share)) / 10;
}
