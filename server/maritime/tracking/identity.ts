import { HOUR } from '../../../domain/time';
import { isValidImo } from '../../../domain/vessels/identifiers';
import type { PositionReport, StaticReport } from '../ais/reports';
import type { FleetChanges } from './changes';
import { isOutOfReach } from './motion';
import { broadcastOf, type Handover, setBroadcast, type TrackedVessel } from './trackedVessel';

const AT_ONCE_MS = HOUR;

export interface Corrections {
  /** Folds a record that was known by its MMSI alone into its hull. */
  absorb(record: TrackedVessel, hull: TrackedVessel): void;
  /** Takes an MMSI from a hull. Answers with a record of the positions since it passed on, if any. */
  release(hull: TrackedVessel): TrackedVessel | undefined;
}

const areApart = (a: TrackedVessel | undefined, b: TrackedVessel) =>
  !!a?.fix && !!b.fix && isOutOfReach(a.fix, b.fix);

function propose(hull: TrackedVessel, { mmsi, name }: StaticReport): undefined {
  hull.proposedMmsi = mmsi;
  hull.proposedName = name;
}

/** Decides which hull a report is from. An IMO names a hull for life; an MMSI only for a time. */
export class Identities {
  constructor(
    private readonly changes: FleetChanges,
    private readonly corrections: Corrections,
  ) {}

  senderOfPosition(report: PositionReport): TrackedVessel {
    const vessel = this.changes.roster.byMmsi(report.mmsi);
    if (!vessel) return this.changes.create(null, report.mmsi);
    const { handover, fix } = vessel;
    // The first position under a new MMSI shows whether it really is hers.
    const isElsewhere = handover && fix?.at === handover.fixAt && isOutOfReach(fix, report);
    return isElsewhere ? this.undoHandover(vessel, handover) : vessel;
  }

  /** Undefined while the report contradicts what is known and has yet to be repeated. */
  senderOfStatic(report: StaticReport): TrackedVessel | undefined {
    const { changes } = this;
    const { mmsi, imo, at } = report;
    let sender = changes.roster.byMmsi(mmsi);
    if (sender && (imo === sender.imo || imo === sender.borrowedImo)) {
      sender.proposedImo = sender.proposedMmsi = sender.lastSure = null;
      return sender;
    }
    if (imo === null || !isValidImo(imo)) return sender ?? changes.create(null, mmsi);

    const hull = changes.roster.byImo(imo);
    if (sender && sender.imo !== null) {
      if (at < sender.describedAt) return undefined;
      if (sender.proposedImo !== imo) {
        sender.proposedImo = imo;
        sender.lastSure ??= { fix: sender.fix, call: sender.call };
        return hull && propose(hull, report);
      }
      sender.handover = sender.proposedImo = null;
      sender = this.corrections.release(sender);
    }
    if (hull) return this.claim(hull, sender, report);
    if (!sender) return changes.create(imo, mmsi);
    changes.renumber(sender, imo, mmsi);
    return sender;
  }

  /** An MMSI names a hull that is known without it. */
  private claim(
    hull: TrackedVessel,
    sender: TrackedVessel | undefined,
    report: StaticReport,
  ): TrackedVessel | undefined {
    const { changes } = this;
    const { handover, fix } = hull;
    const isApart = areApart(sender, hull);
    const isOnAir = fix !== null && Math.abs(report.at - fix.at) < AT_ONCE_MS;
    if (report.at < hull.describedAt - AT_ONCE_MS) return undefined;

    if (handover?.mmsi === report.mmsi && fix && (isApart || isOnAir)) {
      // Her former MMSI is still on the air with her IMO, so the newer one was another ship.
      const other = this.undoHandover(hull, handover);
      if (fix.at !== handover.fixAt) changes.place(other, fix);
      return hull;
    }
    if (sender && isApart) {
      sender.borrowedImo = hull.imo;
      changes.markChanged(sender);
      return sender;
    }
    if (hull.mmsi !== null && hull.proposedMmsi !== report.mmsi) return propose(hull, report);
    this.handOver(hull, report.mmsi);
    if (sender) this.corrections.absorb(sender, hull);
    return hull;
  }

  private handOver(hull: TrackedVessel, mmsi: number): void {
    const fixAt = hull.fix?.at ?? null;
    hull.handover =
      hull.mmsi === null ? null : { mmsi: hull.mmsi, broadcast: broadcastOf(hull), fixAt };
    hull.proposedMmsi = null;
    this.changes.renumber(hull, hull.imo, mmsi);
  }

  /** Gives the hull her former MMSI back, and answers with a new vessel for the present one. */
  private undoHandover(hull: TrackedVessel, former: Handover): TrackedVessel {
    const { changes } = this;
    const other = changes.create(null, hull.mmsi);
    other.borrowedImo = hull.imo;
    setBroadcast(other, { ...broadcastOf(hull), formerNames: [] });
    changes.describe(other, true);

    const holder = changes.roster.byMmsi(former.mmsi);
    const hasPassedOn = !!holder && holder.imo !== null;
    hull.handover = null;
    setBroadcast(hull, former.broadcast);
    changes.renumber(hull, hull.imo, hasPassedOn ? null : former.mmsi);
    if (holder && !hasPassedOn) this.corrections.absorb(holder, hull);
    return other;
  }
}
