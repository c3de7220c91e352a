import type { Fleet } from '../tracking/fleet';
import type { LiveVessel } from '../tracking/liveVessel';

/** Maps each port to the vessels that may be bound for it, so that no query scans the fleet. */
export class DestinationIndex {
  private readonly vesselsByLocode = new Map<string, Set<LiveVessel>>();
  private readonly locodesByVessel = new Map<LiveVessel, string[]>();
  private readonly dirtyVessels: Set<LiveVessel>;

  constructor(
    fleet: Fleet,
    private readonly getCandidateLocodes: (vessel: LiveVessel) => string[],
  ) {
    this.dirtyVessels = new Set(fleet.all());
    fleet.onSaved(vessel => this.dirtyVessels.add(vessel));
    fleet.onRemoved(vessel => this.removeVessel(vessel));
  }

  getVessels(locode: string): LiveVessel[] {
    for (const vessel of this.dirtyVessels) this.indexVessel(vessel);
    return [...(this.vesselsByLocode.get(locode) ?? [])];
  }

  /** Also call this periodically: candidates depend on position and on other vessels' calls. */
  indexVessel(vessel: LiveVessel): void {
    this.dirtyVessels.delete(vessel);
    const locodes = this.getCandidateLocodes(vessel);
    const previous = this.locodesByVessel.get(vessel) ?? [];
    const isUnchanged =
      locodes.length === previous.length &&
      locodes.every((locode, index) => locode === previous[index]);
    if (isUnchanged) return;

    this.removeVessel(vessel);
    this.locodesByVessel.set(vessel, locodes);
    for (const locode of locodes) {
      const vessels = this.vesselsByLocode.get(locode) ?? new Set();
      this.vesselsByLocode.set(locode, vessels.add(vessel));
    }
  }

  private removeVessel(vessel: LiveVessel): void {
    for (const locode of this.locodesByVessel.get(vessel) ?? []) {
      this.vesselsByLocode.get(locode)?.delete(vessel);
    }
    this.locodesByVessel.delete(vessel);
    this.dirtyVessels.delete(vessel);
  }
}
