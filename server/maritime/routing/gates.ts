import { PASSAGE_IDS, type PassageId } from '../../../domain/routes/passages';
import { GATES } from './geography/gates';
import { readLine } from './geography/line';
import { arcNm, type Point, poleOf } from './sphere';

/** A set of passages, one bit each. */
export type PassageSet = number;

export const passageSetOf = (passages: readonly PassageId[]): PassageSet =>
  passages.reduce((set, passage) => set | (1 << PASSAGE_IDS.indexOf(passage)), 0);

export const passagesIn = (set: PassageSet): PassageId[] =>
  PASSAGE_IDS.filter((_, bit) => set & (1 << bit));

const BARS = PASSAGE_IDS.flatMap(passage => {
  const line = readLine(GATES[passage]);
  const set = passageSetOf([passage]);
  return line.slice(1).map((to, at) => ({ set, from: line[at], to, pole: poleOf(line[at], to) }));
});

const isLeftOf = (pole: Point, { x, y, z }: Point) => pole.x * x + pole.y * y + pole.z * z > 0;

/** The passages whose gates a great-circle leg goes through. */
export function gatesCrossed(a: Point, b: Point): PassageSet {
  let crossed = 0;
  let legPole: Point | undefined;
  for (const { set, from, to, pole } of BARS) {
    const endsLeft = isLeftOf(pole, b);
    if (isLeftOf(pole, a) === endsLeft) continue;
    legPole ??= poleOf(a, b);
    if (isLeftOf(legPole, from) === endsLeft && isLeftOf(legPole, to) !== endsLeft) crossed |= set;
  }
  return crossed;
}

/** The passages that a line goes by, in order. */
export function passagesAlong(line: readonly Point[]): PassageId[] {
  const passages = new Set<PassageId>();
  for (let at = 1; at < line.length; at++) {
    const crossed = gatesCrossed(line[at - 1], line[at]);
    if (crossed) passagesIn(crossed).forEach(passage => passages.add(passage));
  }
  return [...passages];
}

export const milesToGates = (point: Point, passages: PassageSet): number =>
  Math.min(...BARS.filter(bar => bar.set & passages).map(bar => arcNm(point, bar.from)));
