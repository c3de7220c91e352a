import type { Formatter } from '../format';
import { formatNumber } from '../text';
import { certainShare, type Ets } from './ets';
import { PASSAGE_IDS, PASSAGE_NAMES, type PassageId } from './passages';
import type { RouteResult, RouteVariant } from './route';

export const NOT_FOR_NAVIGATION =
  'An estimate, not for navigation. It leaves out weather, currents and waiting at canals.';

export const formatTonnes = (tonnes: number): string => `${formatNumber(tonnes, 2)} t`;
export const formatDays = (days: number): string => `${days.toFixed(1)} days`;

export const namePassages = (passages: readonly PassageId[], joint = ', '): string =>
  passages.map(passage => PASSAGE_NAMES[passage]).join(joint);

/** Names a variant by the passages that set it apart from the others. */
export function formatVariantTitle(
  { via }: RouteVariant,
  variants: readonly RouteVariant[],
  maxPassages = 2,
): string {
  const distinguishing = PASSAGE_IDS.filter(passage => {
    const variantCount = variants.filter(other => other.via.includes(passage)).length;
    return variantCount === 1 || (variantCount > 0 && variantCount < variants.length);
  });
  const used = distinguishing.filter(passage => via.includes(passage));
  const avoided = distinguishing.find(
    passage => variants[0].via.includes(passage) && !via.includes(passage),
  );
  const isSubsetOfShortest = used.every(passage => variants[0].via.includes(passage));

  if (avoided && isSubsetOfShortest) return `Avoiding ${PASSAGE_NAMES[avoided]}`;
  if (used.length > 0) return `Via ${namePassages(used.slice(0, maxPassages), ' and ')}`;
  return distinguishing.length > 0
    ? `Avoiding ${PASSAGE_NAMES[distinguishing[0]]}`
    : 'Direct route';
}

/** "+3,430 nm · +11.9 days · +357 t". */
export function describeExtra(variant: RouteVariant, shortest: RouteVariant, format: Formatter) {
  const miles = format.distance(variant.distanceNm - shortest.distanceNm);
  const days = formatDays(variant.days - shortest.days);
  return `+${miles} · +${days} · +${formatNumber(variant.fuelT - shortest.fuelT, 1)} t`;
}

export const describeSailing = (result: RouteResult, format: Formatter): string =>
  `${format.speed(result.speedKn)} · ${formatNumber(result.consumptionTPerDay, 2)} t/day ${result.grade}`;

/** One line for each outcome, or a single line when the unknown ports make no difference. */
export function etsLines(ets: Ets, { co2T, co2eT }: RouteVariant) {
  const settled = certainShare(ets, 'share') !== null && certainShare(ets, 'owedShare') !== null;
  const outcomes = settled ? [{ ...ets.outcomes[0], when: null }] : ets.outcomes;
  return outcomes.map(({ when, share, owedShare }) => ({
    when,
    share: `${share * 100}% · ${formatTonnes(share * co2T)} CO₂`,
    owed: owedShare === 0 ? 'None' : `${formatTonnes(owedShare * co2eT)} CO₂e`,
  }));
}

/** A variant as the text of a note. */
export function routeNote(
  heading: string,
  result: RouteResult,
  variant: RouteVariant,
  format: Formatter,
): string {
  const via = variant.via.length > 0 ? ` via ${namePassages(variant.via)}` : '';
  return [
    `${heading}${via}`,
    `Leaving ${format.dateTime(result.departUtc)} at ${describeSailing(result, format)}`,
    `Distance: ${format.distance(variant.distanceNm)} (${format.distance(variant.ecaNm)} in ECAs)`,
    `ETA: ${format.dateTime(variant.etaUtc)} (${formatDays(variant.days)})`,
    `Fuel: ${formatTonnes(variant.fuelT)}`,
    `CO₂: ${formatTonnes(variant.co2T)}`,
    ...etsLines(result.ets, variant).map(
      ({ when, share, owed }) => `EU ETS${when ? ` (${when})` : ''}: ${share}; allowances: ${owed}`,
    ),
    ...variant.warnings.map(({ title }) => `Crosses: ${title}`),
    NOT_FOR_NAVIGATION,
  ].join('\n');
}
