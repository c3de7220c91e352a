import { formatDuration, formatLatLon, formatTimeAt } from '../../../../domain/format';
import type { LiveVessel } from '../../../maritime/tracking/liveVessel';
import { isDependable } from '../../../maritime/voyage/prediction';
import { isTurning } from '../../../maritime/voyage/pace';
import type { Recorder } from '../matching/journal';
import type { Matcher } from './matcher';
import type { PortTarget } from './portTarget';

/** Once for each port in a voyage. The mark is the last prediction; the first one is no news. */
export function destinationMatcher(recorder: Recorder, target: PortTarget): Matcher {
  function fire(vessel: LiveVessel, locode: string, at: number, detail: string) {
    const occasion = `${locode} ${vessel.voyage?.beganAt ?? 0}`;
    if (target.belongsTo(locode)) recorder.fire(vessel, { at, occasion, detail });
  }

  const onFact: Matcher['onFact'] = (vessel, { kind, locode, at }) => {
    if (kind !== 'destinationSet') return;
    fire(vessel, locode, at, `Set her destination to ${target.nameOf(locode)} (${locode})`);
  };

  const onForecast: Matcher['onForecast'] = (vessel, { predicted }, at) => {
    const locode = predicted && isDependable(predicted) ? predicted.port.locode : undefined;
    const last = recorder.marks.get(vessel.key);
    if (last && (last.locode === locode || (!locode && !vessel.call?.locode))) return;
    recorder.remember(vessel.key, { at, locode });
    if (!last || !locode || !predicted || predicted.basis === 'reported') return;
    fire(
      vessel,
      locode,
      at,
      `Predicted to be bound for ${predicted.port.name}. ${predicted.reason}`,
    );
  };

  return recorder.rule.includePredicted ? { onFact, onForecast } : { onFact };
}

/** The mark is the ETA first calculated on this passage, or the one last alerted. */
export const etaSlipMatcher = (recorder: Recorder, target: PortTarget, ms: number): Matcher => ({
  onFact(vessel, { kind, locode }) {
    const reached = kind === 'visitBegan' && recorder.marks.get(vessel.key)?.locode === locode;
    if (reached) recorder.forget(vessel.key);
  },

  onForecast(vessel, { predicted, eta }, at) {
    if (!predicted || !isDependable(predicted) || !eta || eta.speedAssumed) return;
    const { locode, name } = predicted.port;
    if (!target.belongsTo(locode)) return recorder.forget(vessel.key);
    if (isTurning(vessel)) return;

    const promised = recorder.marks.get(vessel.key);
    if (promised?.locode === locode) {
      if (eta.etaAt - promised.at <= ms) return;
      const slip = `${formatDuration(eta.etaAt - promised.at)} to ${formatTimeAt(eta.etaAt, 0, at)}`;
      const detail = `Calculated ETA at ${name} slipped by ${slip}`;
      recorder.fire(vessel, { at, occasion: `${locode} ${promised.at}`, detail });
    } else if (eta.stopped) return;
    recorder.remember(vessel.key, { at: eta.etaAt, locode });
  },
});

/** The mark is the last report before the silence that has fired. */
export const silenceMatcher = (recorder: Recorder, ms: number): Matcher => ({
  onClock(vessel, now) {
    const { fix, key } = vessel;
    if (!fix || now - fix.at < ms || recorder.marks.get(key)?.at === fix.at) return;
    const detail = `Silent for ${formatDuration(now - fix.at)}, last heard at ${formatLatLon(fix)}`;
    recorder.fire(vessel, { at: now, occasion: fix.at, detail });
    recorder.remember(key, { at: fix.at });
  },
});
