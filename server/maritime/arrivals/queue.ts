import { type Queue, TREND_DAYS, type Wait, WAIT_DAYS } from '../../../domain/ports/arrivals';
import { type Port, trafficLocode } from '../../../domain/ports/port';
import { DAY, isoTime } from '../../../domain/time';
import { isServiceCraft } from '../../../domain/vessels/segments';
import { listOpenCalls } from '../calls/queries';
import type { Services } from '../services';
import { isStale } from '../vessels/describe';
import { listWaits, type PastWait } from './queries';

/** Each of the two periods needs this many waits before they are compared. */
const TREND_SAMPLE = 3;

function medianHours(waits: PastWait[]): number {
  const hours = waits.map(wait => wait.hours).sort((a, b) => a - b);
  const middle = (hours.length - 1) / 2;
  return (hours[Math.floor(middle)] + hours[Math.ceil(middle)]) / 2;
}

function summarise(atAnchor: number, waits: PastWait[], now: number): Wait {
  const turn = isoTime(now - TREND_DAYS * DAY);
  const recent = waits.filter(wait => wait.endedAt >= turn);
  const earlier = waits.filter(wait => wait.endedAt < turn);
  const comparable = Math.min(recent.length, earlier.length) >= TREND_SAMPLE;
  return {
    atAnchor,
    medianWaitHours: waits.length > 0 ? medianHours(waits) : null,
    trendHours: comparable ? medianHours(recent) - medianHours(earlier) : null,
    sampleSize: waits.length,
  };
}

/** The ships now at anchor, and how long ships have lately waited for a berth. */
export async function readQueue({ db, fleet, now }: Services, port: Port): Promise<Queue> {
  const locode = trafficLocode(port);
  const ofShips = <Row extends { vesselKey: number }>(found: Row[]) =>
    found.flatMap(row => {
      const vessel = fleet.byKey(row.vesselKey);
      if (!vessel || isServiceCraft(vessel.particulars.segment)) return [];
      return { ...row, fix: vessel.fix, segment: vessel.particulars.segment };
    });
  const [open, waits] = await Promise.all([
    listOpenCalls(db, locode, 'anchorage').then(ofShips),
    listWaits(db, locode, isoTime(now() - WAIT_DAYS * DAY)).then(ofShips),
  ]);
  const anchored = open.filter(({ fix }) => fix && !isStale(fix, now()));

  const segments = [...new Set([...anchored, ...waits].map(ship => ship.segment))].map(segment => {
    const inSegment = (ship: { segment: string | null }) => ship.segment === segment;
    const { length } = anchored.filter(inSegment);
    return { segment, ...summarise(length, waits.filter(inSegment), now()) };
  });
  segments.sort((a, b) => b.atAnchor - a.atAnchor || b.sampleSize - a.sampleSize);
  return { ...summarise(anchored.length, waits, now()), segments };
}
