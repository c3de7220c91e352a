import type { Shade } from '../../../../domain/layers/kinds';
import type { GeoFeature } from '../../../core/geodata/readFeatures';
import { BadRow } from '../../../core/tables';
import { ruleOf, sentences, textOf, timeOf } from './properties';
import type { ZoneReader } from './zoneReader';

interface Concentration {
  tenths: number;
  words: string;
}

const CONCENTRATION = ['concentration', 'conc', 'ice_conc', 'sic'];
const CHART_DATE = ['updatedat', 'date', 'chart_date', 'valid_date'];

/** The WMO's classes, each from its lowest concentration in tenths. */
const CLASSES: [number, Shade<'ice'>, string][] = [
  [9, 'veryClose', 'Very close ice'],
  [7, 'close', 'Close ice'],
  [4, 'open', 'Open ice'],
  [1, 'veryOpen', 'Very open ice'],
  [0, 'trace', 'Open water with some ice'],
];

const ICE_FREE = { tenths: 0, words: 'nil' };
/** The SIGRID-3 codes that are not simply a digit of tenths, or a range of two. */
const SPECIAL_CODES = new Map<string, Concentration | undefined>([
  ['00', ICE_FREE],
  ['55', ICE_FREE],
  ['98', ICE_FREE],
  ['01', { tenths: 0.4, words: 'under 1/10' }],
  ['02', { tenths: 0.4, words: 'under 1/10, with icebergs' }],
  ['81', { tenths: 10, words: '8/10 to 10/10' }],
  ['91', { tenths: 10, words: 'over 9/10' }],
  ['92', { tenths: 10, words: '10/10' }],
  ['99', undefined],
  ['-9', undefined],
]);

const STAGES = new Map([
  ['81', 'new ice'],
  ['82', 'nilas'],
  ['83', 'young ice (10–30 cm)'],
  ['84', 'grey ice (10–15 cm)'],
  ['85', 'grey-white ice (15–30 cm)'],
  ['86', 'first-year ice (over 30 cm)'],
  ['87', 'thin first-year ice (30–70 cm)'],
  ['88', 'thin first-year ice (30–50 cm)'],
  ['89', 'thin first-year ice (50–70 cm)'],
  ['91', 'medium first-year ice (70–120 cm)'],
  ['93', 'thick first-year ice (over 120 cm)'],
  ['95', 'old ice'],
  ['96', 'second-year ice'],
  ['97', 'multi-year ice'],
  ['98', 'glacier ice'],
]);

function readCode(text: string): Concentration | undefined {
  const code = text.padStart(2, '0');
  if (SPECIAL_CODES.has(code)) return SPECIAL_CODES.get(code);
  const [low, high] = [...code].map(Number);
  if (code.length !== 2 || !(low > 0 && (high === 0 || high > low))) {
    throw new BadRow('CT is not a SIGRID-3 code', text);
  }
  return { tenths: high || low, words: high ? `${low}/10 to ${high}/10` : `${low}/10` };
}

const amountOf = (feature: GeoFeature) => parseFloat(textOf(feature, ...CONCENTRATION) ?? '');

/** `full` is the file's value for unbroken ice: 1, 10 or 100. */
function readConcentration(feature: GeoFeature, full: number): Concentration | undefined {
  const code = textOf(feature, 'ct');
  if (code) return readCode(code);
  const text = textOf(feature, ...CONCENTRATION);
  if (!text) return undefined;
  const share = amountOf(feature) / (text.endsWith('%') ? 100 : text.endsWith('/10') ? 10 : full);
  if (!(share >= 0 && share <= 1)) throw new BadRow('the concentration is not 0 to 100%', text);
  return { tenths: share * 10, words: `${Math.round(share * 100)}%` };
}

export const readIce: ZoneReader = ({ features, spelling }) => {
  const full = [1, 10].find(top => !features.some(feature => amountOf(feature) > top)) ?? 100;
  return feature => {
    const time = timeOf(feature, CHART_DATE, spelling);
    const surface = textOf(feature, 'poly_type')?.toUpperCase();
    if (surface === 'L' || surface === 'W') return undefined;
    if (surface === 'S') {
      return { title: 'Ice shelf', shade: 'veryClose', text: 'Not navigable.', time };
    }

    const ice = readConcentration(feature, full);
    if (ice?.tenths === 0) return undefined;
    const iceClass = CLASSES.find(([lowest]) => ice && Math.round(ice.tenths) >= lowest);
    const [, shade = 'unknown', title = 'Sea ice'] = iceClass ?? [];
    const stage = STAGES.get(textOf(feature, 'sa') ?? '');
    const text = sentences(
      ice ? `Total concentration ${ice.words}.` : 'The chart gives no concentration here.',
      stage && `The thickest is ${stage}.`,
      ruleOf(feature),
    );
    return { title, shade, text, time };
  };
};
