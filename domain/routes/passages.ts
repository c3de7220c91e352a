import * as z from 'zod';

/** What a route can be said to go by, and be told to avoid. The most telling come first. */
export const PASSAGE_NAMES = {
  suez: 'Suez Canal',
  panama: 'Panama Canal',
  'cape-of-good-hope': 'Cape of Good Hope',
  magellan: 'Magellan Strait',
  'cape-horn': 'Cape Horn',
  'northern-sea-route': 'Northern Sea Route',
  'northwest-passage': 'Northwest Passage',
  kiel: 'Kiel Canal',
  corinth: 'Corinth Canal',
  malacca: 'Malacca Strait',
  sunda: 'Sunda Strait',
  lombok: 'Lombok Strait',
  torres: 'Torres Strait',
  sound: 'The Sound',
  'great-belt': 'Great Belt',
  'little-belt': 'Little Belt',
  canso: 'Canso Canal',
  skagen: 'Skagen',
  hormuz: 'Strait of Hormuz',
  bosporus: 'Bosporus',
  'st-lawrence': 'St Lawrence Seaway',
  'volga-don': 'Volga–Don Canal',
  'bab-el-mandeb': 'Bab-el-Mandeb',
  gibraltar: 'Strait of Gibraltar',
  dover: 'Dover Strait',
  'cape-leeuwin': 'Cape Leeuwin',
} as const;
export type PassageId = keyof typeof PASSAGE_NAMES;

export const PASSAGE_IDS = Object.keys(PASSAGE_NAMES) as PassageId[];

export const CLOSED_BY_DEFAULT: readonly PassageId[] = [
  'northern-sea-route',
  'northwest-passage',
  'corinth',
];

/** These charge dues. */
export const CANALS: readonly PassageId[] = [
  'suez',
  'panama',
  'kiel',
  'corinth',
  'st-lawrence',
  'volga-don',
];

export const passageIdSchema = z.enum(PASSAGE_IDS, {
  error: ({ input }) => `"${String(input)}" is not a passage. Use ${PASSAGE_IDS.join(', ')}`,
});
