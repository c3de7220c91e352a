import { RANGES, type VesselFilter } from '../../../domain/vessels/filters';
import { type Segment, SEGMENTS } from '../../../domain/vessels/segments';
import { parseFlag } from './flags';
import { sameName } from './names';
import { kindOfTypeWords, subSegmentsNamed } from './shipTypes';
import { textKey, type VesselIndex } from './vesselIndex';

export interface Criterion {
  /** Completes "… unknown". */
  label: string;
  /** Null when the vessel lacks the value. */
  test(slot: number): boolean | null;
}

const segmentsNamed = (text: string): Segment[] => {
  const segment = SEGMENTS.find(name => sameName(name, text)) ?? kindOfTypeWords(text)?.[0];
  return segment ? [segment] : [];
};

const within = (label: string, column: number[], min = -Infinity, max = Infinity): Criterion => ({
  label,
  test: slot => (Number.isNaN(column[slot]) ? null : column[slot] >= min && column[slot] <= max),
});

function oneOf(label: string, column: number[], texts: string[]): Criterion {
  const keys = texts.map(textKey);
  return { label, test: slot => (Number.isNaN(column[slot]) ? null : keys.includes(column[slot])) };
}

/** AIS calls bulkers and container ships alike "cargo", so without a register she may be either. */
function inSegments({ columns, typeIsRegistered }: VesselIndex, segments: Segment[]): Criterion {
  const plain = oneOf('segment', columns.segment, segments);
  if (!segments.includes('Bulk carrier') && !segments.includes('Container')) return plain;
  const cargo = textKey('Cargo');
  const mayBe = (slot: number) => columns.segment[slot] === cargo && !typeIsRegistered[slot];
  return {
    label: 'exact segment',
    test: slot => (mayBe(slot) ? plain.test(slot) || null : plain.test(slot)),
  };
}

function createLoadCriterion({ loadConditions }: VesselIndex, conditions: string[]): Criterion {
  const requested = conditions.map(condition => condition.toLowerCase());
  const results = new Map([
    ['ballast', requested.includes('ballast')],
    ['laden', requested.includes('laden')],
    ['unknown', requested.includes('unknown') || null],
  ]);
  return { label: 'load', test: slot => results.get(loadConditions[slot]) ?? null };
}

/** The filter's criteria, cheapest first. */
export function criteriaOf(index: VesselIndex, filter: VesselFilter): Criterion[] {
  const { columns } = index;
  const segments = filter.segment?.flatMap(segmentsNamed);
  const subSegments = filter.subSegment?.flatMap(text =>
    subSegmentsNamed(text, segments ?? SEGMENTS),
  );
  const flags = filter.flag?.flatMap(text => parseFlag(text) ?? []);
  const ranges = RANGES.map(({ stem, property, label }) => {
    const [min, max] = [filter[`${stem}Min`], filter[`${stem}Max`]];
    if (min === undefined && max === undefined) return undefined;
    return within(label.toLowerCase(), columns[property], min, max);
  });
  return [
    ...ranges,
    segments && inSegments(index, segments),
    subSegments && oneOf('sub-segment', columns.subSegment, subSegments),
    flags && oneOf('flag', columns.flag, flags),
    filter.load && createLoadCriterion(index, filter.load),
  ].filter(criterion => criterion !== undefined);
}
