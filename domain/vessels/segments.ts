/** Each segment with its sub-segments, smallest first. */
export const SUB_SEGMENTS = {
  Tanker: [
    'Inland',
    'Small tanker',
    'Handy tanker',
    'MR',
    'LR1/Panamax',
    'Aframax/LR2',
    'Suezmax',
    'VLCC',
  ],
  'Gas carrier': ['Small gas carrier', 'VLGC', 'LNG carrier', 'Q-Flex/Q-Max'],
  'Bulk carrier': [
    'Small bulker',
    'Handysize',
    'Supramax',
    'Ultramax',
    'Panamax/Kamsarmax',
    'Capesize',
    'Newcastlemax/VLOC',
  ],
  Container: ['Feeder', 'Feedermax', 'Panamax', 'Post-Panamax', 'Neo-Panamax', 'ULCV'],
  Cargo: [
    'Inland',
    'Coaster',
    'Handysize',
    'Handymax',
    'Panamax',
    'Post-Panamax',
    'Capesize',
    'Very large',
    'General cargo',
    'Ro-ro',
    'Vehicle carrier',
    'Reefer',
  ],
  Passenger: ['Small passenger', 'Ferry', 'Cruise ship'],
  Offshore: [],
  'Service craft': ['Tug', 'Pilot boat', 'Dredger', 'Patrol and rescue'],
  Fishing: [],
  'Pleasure craft': [],
  Other: [],
} as const;

export type Segment = keyof typeof SUB_SEGMENTS;
export type SubSegment<Of extends Segment = Segment> = (typeof SUB_SEGMENTS)[Of][number];
export const SEGMENTS = Object.keys(SUB_SEGMENTS) as Segment[];

export const subSegmentsOf = (segments: readonly string[]): SubSegment[] =>
  SEGMENTS.flatMap(segment => (segments.includes(segment) ? SUB_SEGMENTS[segment] : []));

const MERCHANT_COLOURS = new Map<string, string>([
  ['Tanker', '#C62828'],
  ['Gas carrier', '#9C27B0'],
  ['Bulk carrier', '#A84B00'],
  ['Container', '#00707F'],
  ['Cargo', '#2E7D32'],
  ['Passenger', '#1565C0'],
] satisfies [Segment, string][]);
const OTHER_CRAFT_COLOUR = '#AD1457';
const UNKNOWN_SEGMENT_COLOUR = '#263238';
export const STALE_COLOUR = '#757575';

/** Every colour that a vessel can have. */
export const SEGMENT_LEGEND = [
  ...[...MERCHANT_COLOURS].map(([label, colour]) => ({ label, colour })),
  { label: 'Other craft', colour: OTHER_CRAFT_COLOUR },
  { label: 'Type unknown', colour: UNKNOWN_SEGMENT_COLOUR },
  { label: 'Position stale', colour: STALE_COLOUR },
];

export const segmentColour = (segment: string | null): string =>
  segment === null ? UNKNOWN_SEGMENT_COLOUR : (MERCHANT_COLOURS.get(segment) ?? OTHER_CRAFT_COLOUR);

/** Carries cargo or passengers. */
export const isMerchant = (segment: string | null): boolean =>
  segment !== null && MERCHANT_COLOURS.has(segment);

/** Tugs, pilot boats, fishing boats and yachts, which would crowd a port's traffic. */
export const isServiceCraft = (segment: string | null): boolean =>
  segment === 'Service craft' || segment === 'Fishing' || segment === 'Pleasure craft';

interface Classed {
  segment: string | null;
  subSegment: string | null;
  subSegmentEstimated: boolean;
}

export const subSegmentLabel = ({ subSegment, subSegmentEstimated }: Classed): string | null =>
  subSegmentEstimated ? `${subSegment} (est.)` : subSegment;

/** "Tanker · Suezmax (est.)". */
export const segmentLabel = (vessel: Classed): string =>
  [vessel.segment ?? 'Type unknown', subSegmentLabel(vessel)].filter(Boolean).join(' · ');
