import type { Season } from '../../../../domain/layers/season';
import { reversed } from './outline';
import * as land from './overland';

/** The seasons of each mark. At any other time the area counts as Summer. */
export interface LoadLineArea {
  title: string;
  ring: string;
  winter?: Season[];
  winterIfSmall?: Season[];
  tropical?: Season[];
  note?: string;
  approximate?: string;
}

export const ALL_YEAR: Season = ['01-01', '12-31'];

const CAPES = 'The boundary is approximate where the convention names a cape or port.';
const IN_THE_ARCTIC = `${CAPES} It draws no lines across the Arctic Ocean; those shown are ours.`;
const CAPRICORN = -23.43667;
const ZONE_ONE = '90,-40 66,-40 63,-48 62.6,-50 45,-50 45,-15 60,-15 60,0 90,0';
const CANSO_TO_MAINE = `45.27,-61 ${land.NOVA_SCOTIA} 45.5,-68.5`;
const OUTER_REEF = '-11,144 -13,144 -14.3,145.3 -16,145.9 -18,147 -19.5,150 -21,152.3 -22,152.7';

export const LOAD_LINE_AREAS: LoadLineArea[] = [
  {
    title: 'North Atlantic Winter Seasonal Zone I',
    winter: [['10-16', '04-15']],
    note: 'In winter, ships of 100 m or less use the Winter North Atlantic mark.',
    approximate: IN_THE_ARCTIC,
    ring: ZONE_ONE,
  },
  {
    title: 'North Atlantic Winter Seasonal Zone II',
    winter: [['11-01', '03-31']],
    note: 'In winter, ships of 100 m or less use the Winter North Atlantic mark between 15°W and 50°W. Shetland lies on the border with Zone I.',
    approximate: IN_THE_ARCTIC,
    ring: `40,-68.5 36,-73 36,-25 43.05,-9.3 42.9,-8 42.7,-1 45,4 ${land.JUTLAND} ${land.SCANDINAVIA}
      63,32 62,60 62,120 90,120 ${reversed(ZONE_ONE)} 90,-120 60,-120 50,-95 49,-80 45.2,-74.5
      ${reversed(CANSO_TO_MAINE)}`,
  },
  {
    title: 'North Atlantic Winter Seasonal Area',
    winter: [['12-16', '02-15']],
    winterIfSmall: [['11-01', '03-31']],
    ring: `40,-68.5 ${CANSO_TO_MAINE}`,
  },
  {
    title: 'North Pacific Winter Seasonal Zone',
    winter: [['10-16', '04-15']],
    approximate: IN_THE_ARCTIC,
    ring: `${land.SAKHALIN} 44,142.6 43.4,144.4 43.2,145 35,145 35,-150 54.66,-132.69 54.8,-130.6
      56,-129 60,-120 90,-120 90,120 62,120 52,132`,
  },
  {
    title: 'Southern Winter Seasonal Zone',
    winter: [['04-16', '10-15']],
    approximate: CAPES,
    ring: `-47.3,-68 -47.1,-65.87 -34,-50 -34,16 -36,20 -34,30 -35.5,118 -40.68,144.68 -41.3,145.5
      -42.5,146.6 -43.3,146.8 -43.5,147.3 -47,167.7 -47,170 -33,-170 -33,-79 -41,-75
      -41.78333,-73.88333 -42.5,-73.9 -43.2,-74 -43.33333,-74.33333 -45.75,-74.33333 -45.75,-72`,
  },
  {
    title: 'US east coast winter area',
    winterIfSmall: [['11-01', '03-31']],
    ring: '45.5,-68.5 40,-68.5 36,-73 36,-77.5 39.5,-78 43,-75',
  },
  { title: 'Baltic Sea winter area', winterIfSmall: [['11-01', '03-31']], ring: land.BALTIC_SEA },
  {
    title: 'Black Sea winter area',
    winterIfSmall: [['12-01', '02-29']],
    ring: '44,27.5 44,40.5 47.8,40.5 47.8,27.5',
  },
  {
    title: 'Mediterranean winter area',
    winterIfSmall: [['12-16', '03-15']],
    approximate: CAPES,
    ring: '41.85,3 40,3 40,9 42.64,9 43.05,5.85 43.3,5.9 44,4.5 43,2.3 42,2.6',
  },
  {
    title: 'Sea of Japan winter area',
    winterIfSmall: [['12-01', '02-29']],
    approximate: CAPES,
    ring: `${land.SAKHALIN} 44,142.2 42.9,141.7 42.9,140.8 43.2,140.33 38,128.73 38,128 39.3,126.8
      41,127.5 44,131 46,136`,
  },
  {
    title: 'Tropical Zone',
    tropical: [ALL_YEAR],
    note: 'Aden, Berbera, Saigon, Santos and Valparaíso count as lying on the boundary.',
    approximate: CAPES,
    ring: `13,-180 13,-60 10,-58 10,-20 30,-20 30,-8 28,10 29,30 30.5,31.9 31.28,32.25 31.28,32.4
      30.5,33.2 30,35.5 31.5,47 31,50 28,57 ${land.ARABIA} 8,70 13,70 13,76 10.5,78 10.5,79.86 9,82
      8,82 ${land.KRA_ISTHMUS} 14.5,101 12,105 10,106 10,145 13,145 13,180
      -11,180 ${land.ARNHEM_LAND} -12.8,132 -12.7,130.85 -12.46,130.8 -10,98 ${land.MADAGASCAR} -20,33
      ${CAPRICORN},16 ${CAPRICORN},-40 -23.96,-46.33 -23.5,-47.5 -25,-60 -32.78333,-70
      -32.78333,-72 -26,-75 -11,-150 -11,-180`,
  },
  {
    title: 'Tropical Zone inside the Great Barrier Reef',
    tropical: [ALL_YEAR],
    approximate: 'The line of the reef is approximate.',
    ring: `-11,142.5 ${OUTER_REEF} -22,148.5 -19,145 -15,143.5 -13,142.7`,
  },
  {
    title: 'North Atlantic Seasonal Tropical Area',
    tropical: [['11-01', '07-15']],
    approximate: CAPES,
    ring: `13,-85 13,-60 10,-58 10,-20 20,-20 20,-74.9 20.3,-75.5 20.7,-76.6 21.6,-78.2 22.3,-80
      22.8,-81.3 22.87,-82.5 22.45,-83.7 22,-84.2 21.87,-84.95 21.6,-87.1 20.5,-88 17,-90 15,-89
      14.3,-86.5`,
  },
  {
    title: 'Arabian Sea Seasonal Tropical Area',
    tropical: [['09-01', '05-31']],
    ring: `${land.ARABIA} 8,70 13,70 13,76 19,75 24,73 27,66`,
  },
  {
    title: 'Bay of Bengal Seasonal Tropical Area',
    tropical: [['12-01', '04-30']],
    ring: `10.5,78 10.5,79.86 9,82 8,82 ${land.KRA_ISTHMUS} 18,98.5 24,92 23,86 16,79`,
  },
  {
    title: 'South Indian Ocean Seasonal Tropical Area (a)',
    tropical: [['04-01', '11-30']],
    ring: `${land.MADAGASCAR} -20,50 -15,51.5 -10,51.5`,
  },
  {
    title: 'South Indian Ocean Seasonal Tropical Area (b)',
    tropical: [['05-01', '11-30']],
    approximate: CAPES,
    ring: '-10,51.5 -15,51.5 -15,114 -22.6,114 -23.5,115 -21,122 -17,129 -14,131.5 -12.7,130.85 -12.46,130.8 -10,98',
  },
  {
    title: 'China Sea Seasonal Tropical Area',
    tropical: [['01-21', '04-30']],
    note: 'Hong Kong and Sual count as lying on the boundary.',
    approximate: CAPES,
    ring: `10,106 11.2,106.5 12,107.5 15,107.8 18,105.3 21,105 22.5,108 22.5,112 23.3,113.3 22.9,114.2
      22.29,114.17 16.07,120.1 15.5,120.7 14.6,121.25 14.05,121.6 13.95,122.2 14,122.6 13.3,123.5
      12.7,124.05 12.4,124.5 11.7,125.1 11.3,125 11,124.8 10.3,125 10,125.05`,
  },
  {
    title: 'North Pacific Seasonal Tropical Area (a)',
    tropical: [['04-01', '10-31']],
    ring: '13,160 25,160 25,-130 13,-130',
  },
  {
    title: 'North Pacific Seasonal Tropical Area (b)',
    tropical: [
      ['03-01', '06-30'],
      ['11-01', '11-30'],
    ],
    ring: '38.5,-123 33,-123 13,-105 13,-86.5 14.3,-88 15,-91 17,-94.5 19,-100 25,-105 33,-113 38.5,-120.5',
  },
  {
    title: 'South Pacific Seasonal Tropical Area (a)',
    tropical: [['04-01', '11-30']],
    note: 'This is the Gulf of Carpentaria.',
    approximate: CAPES,
    ring: `${land.ARNHEM_LAND} -15,134.5 -18,138 -18.5,142 -13,142.7 -11,142.5`,
  },
  {
    title: 'South Pacific Seasonal Tropical Area (b)',
    tropical: [['04-01', '11-30']],
    approximate: 'The line of the Great Barrier Reef is approximate.',
    ring: `${OUTER_REEF} -22,148.5 -24,150 -24,154 ${CAPRICORN},154 ${CAPRICORN},-150 -20,-150
      -20,-105.82 -11,-150`,
  },
];
