import { formatDuration } from '../../../../domain/format';
import type { CallFact } from '../../../maritime/calls/state';
import type { Recorder } from '../matching/journal';
import type { Matcher } from './matcher';
import type { PortTarget } from './portTarget';
import { between } from './wording';

function wording(fact: CallFact, place: string, arriving: boolean): string {
  if (arriving && fact.firstSeenInPort) return `At ${place}, first seen in port`;
  const when = fact.notBefore === null ? '' : ` ${between(fact.notBefore, fact.at)}`;
  return `${arriving ? 'Arrived at' : 'Left'} ${place}${when}`;
}

/** Arriving at or leaving a port, one of its terminals or its anchorage: once a visit. */
export function callMatcher(recorder: Recorder, target: PortTarget): Matcher {
  const arriving = recorder.rule.trigger === 'arrive';
  const anchorageOnly = recorder.rule.targetType === 'anchorage';
  const [ofVisit, ofCall] = arriving ? ['visitBegan', 'callOpened'] : ['visitEnded', 'callClosed'];

  function placeMatched({ kind, locode, terminal, area }: CallFact): string | null {
    if (anchorageOnly && area !== 'anchorage') return null;
    if (kind === (anchorageOnly ? ofCall : ofVisit) && target.is(locode)) return locode;
    return kind === ofCall && terminal && target.isTerminal(terminal) ? terminal : null;
  }

  return {
    onFact(vessel, fact) {
      if (fact.kind === 'destinationSet') return;
      const locode = placeMatched(fact);
      if (!locode) return;
      const atAnchor = fact.area === 'anchorage' && (arriving || anchorageOnly);
      const place = target.nameOf(locode) + (atAnchor ? ' anchorage' : '');
      const detail = wording(fact, place, arriving);
      recorder.fire(vessel, { at: fact.at, occasion: fact.visitAt, detail });
    },
  };
}

/** Only a report shows that she is still there. The mark is the visit that has fired. */
export const anchorWaitMatcher = (recorder: Recorder, target: PortTarget, ms: number): Matcher => ({
  onMove(vessel, _from, { at }) {
    if (vessel.call?.area !== 'anchorage') return;
    const { locode, since, visitAt } = vessel.call;
    if (!locode || !since || !visitAt || at - since < ms) return;
    if (recorder.marks.get(vessel.key)?.at === visitAt || !target.belongsTo(locode)) return;
    const detail = `Has waited ${formatDuration(at - since)} at anchor off ${target.nameOf(locode)}`;
    recorder.fire(vessel, { at, occasion: visitAt, detail });
    recorder.remember(vessel.key, { at: visitAt });
  },
});
