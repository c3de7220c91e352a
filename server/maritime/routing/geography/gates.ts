import type { PassageId } from '../../../../domain/routes/passages';

/**
 * A route goes by a passage when it crosses its gate. Each gate runs from land to land (or to the
 * polar ice), so nothing slips round it, and lies where the passage's size limit applies.
 */
export const GATES: Record<PassageId, string> = {
  suez: '30.75 32, 30.75 32.7',
  panama: '8.93 -79.8, 9.18 -79.5',
  'cape-of-good-hope': '-34.5 20.01, -80 20.01',
  magellan: '-52.3 -69.75, -52.85 -69.35',
  'cape-horn': '-54.6 -67.27, -80 -67.27',
  'northern-sea-route': '76.5 104.01, 89 104.01',
  'northwest-passage': '67 -110.01, 89 -110.01',
  kiel: '54.25 9.25, 54.05 9.5',
  corinth: '37.88 22.93, 37.99 23.04',
  malacca: '1.9 100.2, 3.35 101.45',
  sunda: '-5.7 105.65, -6.2 106',
  lombok: '-8.4 115.5, -8.5 116.25',
  torres: '-11 142.45, -9 142.45',
  sound: '55.66 12.4, 55.6 12.62, 55.54 13.05',
  'great-belt': '55.28 10.6, 55.36 11.3',
  'little-belt': '55.58 9.64, 55.45 9.88',
  canso: '45.55 -61.55, 45.75 -61.28',
  skagen: '57.55 10.3, 57.73 10.57, 58.05 12',
  hormuz: '25.8 56.15, 26.35 56.4, 26.9 57.3',
  bosporus: '41.15 28.9, 41.12 29.25',
  'st-lawrence': '45.2 -74.95, 44.8 -74.6',
  'volga-don': '48.9 44.1, 48.1 44.1',
  'bab-el-mandeb': '12.4 43, 12.85 43.7',
  gibraltar: '36.15 -5.65, 35.75 -5.6',
  dover: '51.14 1.08, 50.8 1.7',
  'cape-leeuwin': '-34.1 115.15, -80 115.15',
};
