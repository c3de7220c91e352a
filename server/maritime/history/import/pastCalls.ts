import type { CallLog } from '../../calls/callLog';
import type { CallState } from '../../calls/state';
import { stepCall } from '../../calls/step';
import type { PortWaters } from '../../ports/waters';
import type { Fix, LiveVessel } from '../../tracking/liveVessel';

/** What reports from before her latest position add to her present state. */
function withPast(present: CallState | null, past: CallState | null): CallState | null {
  if (!present?.locode && !present?.lastLocode) return past ?? present;
  if (present.lastLocode || !past) return present;
  return { ...present, lastLocode: past.lastLocode, lastDepartedAt: past.lastDepartedAt };
}

/** Logs the port calls in a vessel's imported positions, and answers with her state after them. */
export function findCalls(vessel: LiveVessel, fixes: Fix[], waters: PortWaters, log: CallLog) {
  function run(state: CallState | null, from: Fix | null, route: Fix[]) {
    for (const to of route) {
      const change = stepCall(state, from, to, waters);
      from = to;
      if (!change) continue;
      state = change.state;
      log.add(vessel.key, change);
    }
    return state;
  }

  const latest = vessel.fix;
  const earlier = latest ? fixes.filter(fix => fix.at < latest.at) : [];
  const later = latest ? fixes.filter(fix => fix.at > latest.at) : fixes;
  const past = latest && earlier.length > 0 ? run(null, null, [...earlier, latest]) : null;
  return run(withPast(vessel.call, past), latest, later);
}
