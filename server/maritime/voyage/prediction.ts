import { bearingDeg, distanceNm } from '../../../domain/geo';
import type { Port } from '../../../domain/ports/port';
import { DAY } from '../../../domain/time';
import type { Prediction } from '../../../domain/voyage/state';
import type { PortDirectory } from '../ports/directory';
import type { LiveVessel } from '../tracking/liveVessel';
import type { Habits, NextPorts } from './habits';
import { offCourseDeg, type Way } from './way';

const TOWARDS_DEG = 45;
const AWAY_DEG = 110;
/** Near a port a ship turns every way, so her course speaks against nothing. */
const MANOEUVRING_NM = 25;
const MOST_CANDIDATES = 4;
/** Fewer sailings by other ships are chance, not a pattern. */
const FEWEST_SIMILAR = 2;
const OWN_WEIGHT = 3;
const APPROACH = { withinNm: 60, withinDeg: 10, portsTried: 8 };

type Heading = 'towards' | 'across' | 'away' | 'unknown';
const HEADING_WEIGHTS: Record<Heading, number> = { towards: 1, unknown: 1, across: 0.2, away: 0 };

export interface Evidence {
  vessel: LiveVessel;
  /** The port that her destination text names. */
  reported: Port | undefined;
  habits: Pick<Habits, 'nextPorts'>;
  ports: Pick<PortDirectory, 'find' | 'nearest'>;
  wayTo(port: Port): Way | null;
}

export type PredictedPort = Prediction & { port: Port };

function headingTo({ vessel: { fix, call }, ports, wayTo }: Evidence, port: Port): Heading {
  const way = call?.locode ? null : wayTo(port);
  const off = fix && way && offCourseDeg(fix, way.courseDeg);
  if (!fix || off === null) return 'unknown';
  if (off <= TOWARDS_DEG) return 'towards';
  const ends = [port, ports.find(call?.lastLocode ?? '')];
  if (ends.some(end => end && distanceNm(fix, end) < MANOEUVRING_NM)) return 'unknown';
  return off >= AWAY_DEG ? 'away' : 'across';
}

/** Whether the text names where she has been, not where she is going. */
function isLeftOver(evidence: Evidence, reported: Port): boolean {
  const { call, voyage, reportedEta, fix } = evidence.vessel;
  if (call?.locode === reported.locode) return false;
  if (call?.lastLocode === reported.locode) {
    const heading = headingTo(evidence, reported);
    const typedSinceLeaving = (voyage?.typedAt ?? 0) > (call.lastDepartedAt ?? 0);
    return typedSinceLeaving ? heading === 'away' : heading !== 'towards';
  }
  const longOverdue = fix !== null && reportedEta !== null && reportedEta < fix.at - DAY;
  return longOverdue && headingTo(evidence, reported) === 'away';
}

const AS_REPORTED: Record<Heading, Omit<Prediction, 'basis'>> = {
  towards: { confidence: 'high', reason: 'She reports it, and her course agrees' },
  unknown: { confidence: 'medium', reason: 'She reports it' },
  across: { confidence: 'medium', reason: 'She reports it, though she is off the usual route' },
  away: { confidence: 'low', reason: 'She reports it, but is heading away from it' },
};

/** The ports that she, or ships like her, have gone to next; likeliest first. */
function usualPorts({ own, similar }: NextPorts) {
  const locodes = new Set([...own.counts.keys(), ...similar.leaders]);
  return [...locodes]
    .map(locode => {
      const ownCount = own.counts.get(locode) ?? 0;
      const similarCount = similar.counts.get(locode) ?? 0;
      const weight = (OWN_WEIGHT * ownCount) / (own.total + 1) + similarCount / (similar.total + 1);
      return { locode, ownCount, similarCount, weight };
    })
    .filter(({ ownCount, similarCount }) => ownCount > 0 || similarCount >= FEWEST_SIMILAR)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_CANDIDATES);
}

function fromHabit(evidence: Evidence): PredictedPort | undefined {
  const { vessel, habits, ports } = evidence;
  const origin = ports.find(vessel.call?.locode ?? vessel.call?.lastLocode ?? '');
  if (!origin) return undefined;
  const next = habits.nextPorts(vessel, origin.locode);
  const best = usualPorts(next)
    .flatMap(usual => {
      const port = ports.find(usual.locode);
      const heading = port ? headingTo(evidence, port) : 'away';
      const weight = usual.weight * HEADING_WEIGHTS[heading];
      return port && weight > 0 ? { ...usual, port, heading, weight } : [];
    })
    .sort((a, b) => b.weight - a.weight)
    .at(0);
  if (!best) return undefined;

  const isOwn = best.ownCount > 0;
  const count = isOwn ? best.ownCount : best.similarCount;
  const { total } = isOwn ? next.own : next.similar;
  const onCourse = best.heading === 'towards';
  const regular = count >= 2 && count > total / 2 && best.heading !== 'across';
  const often = total === 1 ? 'last time' : `${count} times in ${total}`;
  return {
    port: best.port,
    basis: isOwn ? 'ownCalls' : 'similarShips',
    confidence: (['low', 'low', 'medium', 'high'] as const)[
      [isOwn, onCourse, regular].filter(Boolean).length
    ],
    reason: `From ${origin.name}, ${isOwn ? 'she' : 'ships like her'} went there ${often}${onCourse ? ', and her course agrees' : ''}`,
  };
}

/** A port close by and dead ahead. */
function fromCourse(evidence: Evidence): PredictedPort | undefined {
  const { fix, call } = evidence.vessel;
  if (!fix || call?.locode) return undefined;
  const isAhead = (port: Port) =>
    distanceNm(fix, port) <= APPROACH.withinNm &&
    (offCourseDeg(fix, bearingDeg(fix, port)) ?? Infinity) <= APPROACH.withinDeg &&
    headingTo(evidence, port) === 'towards';
  const port = evidence.ports
    .nearest(fix, APPROACH.portsTried, ({ parentLocode }) => !parentLocode)
    .find(isAhead);
  return port && { port, basis: 'course', confidence: 'low', reason: 'It lies close ahead of her' };
}

export function predictDestination(evidence: Evidence) {
  const { vessel, reported } = evidence;
  const leftOver = reported !== undefined && isLeftOver(evidence, reported);
  const predicted: PredictedPort | undefined =
    reported && !leftOver && reported.locode !== vessel.call?.locode
      ? { port: reported, basis: 'reported', ...AS_REPORTED[headingTo(evidence, reported)] }
      : (fromHabit(evidence) ?? fromCourse(evidence));
  return { leftOver, predicted };
}

/** Sure enough to list her as expected, or to wake someone. */
export const isDependable = ({ basis, confidence }: Prediction): boolean =>
  basis === 'reported' || confidence !== 'low';
