import { HOUR } from '../time';

export const LAYER_KINDS = [
  'eca',
  'war',
  'inl',
  'polar',
  'loadline',
  'eez',
  'windfarm',
  'ice',
  'piracy',
  'weather',
] as const;
export type LayerKind = (typeof LAYER_KINDS)[number];

/** Each layer's name, and what each of its shades on the map stands for. */
export const LAYERS = {
  eca: {
    name: 'Emission control areas (ECA)',
    legend: { active: '0.10% sulphur applies', dormant: 'Sulphur limit coming' },
  },
  war: { name: 'War risk areas', legend: { active: 'Listed area', dormant: 'Not listed today' } },
  inl: {
    name: 'Navigating limits (INL)',
    legend: { active: 'Excluded today', dormant: 'Out of season' },
  },
  polar: { name: 'Polar Code', legend: { active: 'Polar waters', dormant: 'Not in force today' } },
  loadline: {
    name: 'Load line zones',
    legend: {
      winter: 'Winter',
      winterIfSmall: 'Winter up to 100 m',
      summer: 'Summer',
      tropical: 'Tropical',
      unknown: 'Mark not given',
    },
  },
  eez: { name: 'Economic zones (EEZ)', legend: { active: 'Economic zone' } },
  windfarm: {
    name: 'Wind farms',
    legend: {
      active: 'Operating',
      building: 'Being built',
      planned: 'Planned',
      removed: 'Dismantled',
      unknown: 'Status not given',
    },
  },
  ice: {
    name: 'Sea ice',
    legend: {
      trace: 'Under 1/10',
      veryOpen: '1–3/10',
      open: '4–6/10',
      close: '7–8/10',
      veryClose: '9–10/10',
      unknown: 'Concentration not given',
    },
  },
  piracy: {
    name: 'Piracy',
    legend: {
      month: 'Last 30 days',
      year: 'Last 12 months',
      older: 'Over a year ago',
      unknown: 'Undated',
    },
  },
  weather: {
    name: 'Marine weather',
    legend: {
      breeze: 'Wind under 22 kn',
      strong: '22–33 kn',
      gale: '34 kn or more',
      waves2: 'Waves over 2 m',
      waves3: '3 m',
      waves4: '4 m',
      waves6: '6 m',
      active: 'Weather notice',
    },
  },
} satisfies Record<LayerKind, { name: string; legend: Record<string, string> }>;

export type Shade<Kind extends LayerKind = LayerKind> = Kind extends LayerKind
  ? keyof (typeof LAYERS)[Kind]['legend']
  : never;

export const legendOf = (kind: LayerKind): Record<string, string> => LAYERS[kind].legend;

/** These change daily and go out of date. The others have an edition. */
export const isPerishable = (kind: LayerKind): boolean =>
  kind === 'ice' || kind === 'piracy' || kind === 'weather';

export const isOutdated = (kind: LayerKind, updatedAt: string, now: number): boolean =>
  isPerishable(kind) && now - Date.parse(updatedAt) > 36 * HOUR;

/** Closer in, the map enlarges the tiles of this zoom. */
export const LAYER_TILE_MAX_ZOOM = 12;
