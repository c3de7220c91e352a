import type { PositionReport, Refuse, Report, StaticReport } from '../ais/reports';
import { endsToKeep } from '../history/thinning';
import { takeName, takePlainFields, takeVoyageData, widenDraughts } from './broadcast';
import type { FleetChanges } from './changes';
import { bearsOut, isBreak, isDuplicate, isNeedlesslyCoarse, simultaneousAfter } from './cleaning';
import { type Corrections, Identities } from './identity';
import type { Fix, LiveVessel } from './liveVessel';
import { isJump, isOutOfReach } from './motion';
import type { TrackedVessel } from './trackedVessel';
import type { Batch, Fact, Watcher } from './watcher';

export interface HistorySink {
  add(key: number, fix: Fix, draughtM: number | null): void;
}

/**
 * The way of an AIS sentence:
 *
 *   1. read from a feed or a push                      ais/feeds.ts, routes.ts
 *   2. framed, checked, joined and decoded             ais/reader.ts
 *   3. queued, or handed to the process that tracks    intake.ts, follower.ts
 *   4. matched to a hull                               identity.ts       ┐
 *   5. duplicates dropped, jumps held, late set aside  cleaning.ts       │ this class,
 *   6. shown to port calls, voyages and alerts         watcher.ts        │ with no I/O
 *   7. thinned for history                             history/thinning  ┘
 *   8. committed with its batch, then announced        tracker.ts
 */
export class Pipeline implements Batch, Corrections {
  private readonly identities: Identities;

  constructor(
    private readonly changes: FleetChanges,
    private readonly history: HistorySink,
    private readonly watcher: Watcher,
    private readonly refuse: Refuse,
  ) {
    this.identities = new Identities(changes, this);
  }

  take(report: Report): void {
    if (report.kind === 'position') this.takePosition(report);
    else this.takeStatic(report);
  }

  save({ key }: LiveVessel): void {
    const vessel = this.changes.roster.byOwnKey(key);
    if (vessel) this.changes.markChanged(vessel);
  }

  announce(vessel: LiveVessel, fact: Fact): void {
    this.watcher.onFact?.(vessel, fact, this);
  }

  private takePosition(report: PositionReport): void {
    const vessel = this.identities.senderOfPosition(report);
    if (isDuplicate(vessel, report)) return this.refuse('duplicate');
    if (!vessel.fix) return this.move(vessel, report);
    if (isNeedlesslyCoarse(vessel.fix, report)) return this.refuse('coarse');

    const { held } = vessel;
    if (held && report.at >= vessel.fix.at) {
      this.changes.setHeldFix(vessel, null);
      if (bearsOut(vessel.fix, held, report)) this.move(vessel, held);
      else this.refuse('jump');
    }
    if (report.at < vessel.fix.at) this.history.add(vessel.key, report, vessel.draughtM);
    else if (isJump(vessel.fix, report)) this.changes.setHeldFix(vessel, report);
    else this.move(vessel, report);
  }

  private move(vessel: TrackedVessel, to: Fix): void {
    const { key, fix: from, kept, draughtM } = vessel;
    if (from && isBreak(from, to)) vessel.lastSure = { fix: from, call: vessel.call };
    vessel.simultaneous = simultaneousAfter(vessel, to);
    this.changes.place(vessel, to);
    this.watcher.onMove?.(vessel, from, to, this);

    const ends = from ? endsToKeep(kept, from, to) : 'last';
    if (ends === 'neither') return;
    if (ends === 'both' && from && from !== kept) this.history.add(key, from, draughtM);
    this.history.add(key, to, draughtM);
    vessel.kept = to;
  }

  private takeStatic(report: StaticReport): void {
    const vessel = this.identities.senderOfStatic(report);
    if (!vessel) return;
    const { at, name, voyage } = report;
    const previousDest = vessel.reportedDest;
    const isOld = at < vessel.describedAt;
    const isFirst = vessel.describedAt === 0;
    const renamed = (!isOld || vessel.name === null) && takeName(vessel, name);
    const altered = takePlainFields(vessel, report, isOld);
    const widened = widenDraughts(vessel, voyage && voyage.draughtM);
    const rerouted = voyage !== null && !isOld && (takeVoyageData(vessel, voyage) || isFirst);

    vessel.describedAt = Math.max(vessel.describedAt, at);
    if (renamed || altered || widened || rerouted) this.changes.describe(vessel, renamed);
    if (rerouted) this.watcher.onVoyageData?.(vessel, at, this, previousDest);
  }

  release(hull: TrackedVessel): TrackedVessel | undefined {
    const { mmsi, fix, lastSure } = hull;
    this.changes.renumber(hull, hull.imo, null);
    this.changes.setHeldFix(hull, null);
    hull.lastSure = hull.kept = null;
    if (!fix || !lastSure?.fix || lastSure.fix === fix) return undefined;
    const other = this.changes.create(null, mmsi);
    this.changes.place(other, fix);
    this.changes.place(hull, lastSure.fix);
    hull.call = lastSure.call;
    this.watcher.onSplit?.(hull, other, this);
    return other;
  }

  absorb(record: TrackedVessel, hull: TrackedVessel): void {
    const [from, to] = [hull.fix, record.fix];
    this.changes.merge(record, hull);
    if (!from) hull.call = record.call;
    this.watcher.onMerge?.(record, hull, this);
    const isApart = !!from && !!to && isOutOfReach(from, to);
    if (!to || (from && to.at < from.at && !isApart)) return;
    this.changes.place(hull, to);
    this.changes.setHeldFix(hull, record.held);
    if (from && from !== hull.kept) this.history.add(hull.key, from, hull.draughtM);
    hull.kept = record.kept;
    if (from && !isApart) this.watcher.onMove?.(hull, from, to, this);
  }
}
