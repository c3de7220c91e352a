import type { Refuse, Report } from '../../ais/reports';
import { FleetChanges } from '../../tracking/changes';
import type { Fix } from '../../tracking/liveVessel';
import { Pipeline } from '../../tracking/pipeline';
import { Roster } from '../../tracking/roster';
import type { TrackedVessel } from '../../tracking/trackedVessel';
import type { TrackFix } from '../records';
import type { Heard } from './spool';

/** What the files tell of one ship under one MMSI. */
export interface Passage {
  mmsi: number;
  /** She as the files alone describe her. */
  ship: TrackedVessel;
  /** Every believed position, and those of them that history keeps. */
  fixes: Fix[];
  track: TrackFix[];
}

function staticReports({ statics }: Heard): Report[] {
  statics.sort((a, b) => a.at - b.at);
  const reports: Report[] = [];
  statics.forEach(({ at, says }, index) => {
    const isLast = index === statics.length - 1;
    if (index > 0 && !isLast && statics[index - 1].says === says) return;
    reports.push({ ...says, at });
    // With hindsight, a change that the next report confirms counts from its first mention.
    const next = isLast ? undefined : statics[index + 1].says;
    if (next?.imo === says.imo && next.name === says.name) reports.push({ ...says, at });
  });
  return reports;
}

/** The same order however the rows came. At one time, particulars go before the position. */
function inOrderHeard(heard: Heard): Report[] {
  const { mmsi, fixes } = heard;
  fixes.sort((a, b) => a.at - b.at || a.lat - b.lat || a.lon - b.lon);
  const reports = staticReports(heard);
  for (const { at, lat, lon, sogKn, cogDeg, headingDeg, navStatus, coarse = false } of fixes) {
    const kind = 'position';
    reports.push({ kind, mmsi, at, lat, lon, sogKn, cogDeg, headingDeg, navStatus, coarse });
  }
  return reports.sort((a, b) => a.at - b.at);
}

/** Runs one sender's reports through the live pipeline, in a fleet of their own. */
export function passagesOf(heard: Heard, refuse: Refuse): Passage[] {
  const roster = new Roster();
  const logs: Pick<Passage, 'fixes' | 'track'>[] = [];
  const pipeline = new Pipeline(
    new FleetChanges(roster, () => logs.push({ fixes: [], track: [] }) - 1),
    {
      add(key, { at, lat, lon, sogKn, cogDeg, headingDeg, navStatus }, draughtM) {
        logs[key].track.push({ at, lat, lon, sogKn, cogDeg, headingDeg, navStatus, draughtM });
      },
    },
    { onMove: (ship, _from, to) => logs[ship.key].fixes.push(to) },
    refuse,
  );
  for (const report of inOrderHeard(heard)) pipeline.take(report);

  return roster.all().map(ship => {
    const { key, fix, kept, held, draughtM } = ship;
    if (held) refuse('jump');
    if (fix && fix !== kept) logs[key].track.push({ ...fix, draughtM });
    return { mmsi: heard.mmsi, ship, ...logs[key] };
  });
}
