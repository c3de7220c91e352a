import type { Watcher } from '../tracking/watcher';
import type { DestinationResolver } from './destination/resolver';
import { followPace } from './pace';

export const voyageWatcher = (resolve: DestinationResolver): Watcher => ({
  onMove: followPace,

  onVoyageData(vessel, at, batch, previousDest) {
    if (vessel.reportedDest === previousDest) return;
    const port = resolve(vessel.reportedDest, vessel.fix);
    if (port === resolve(previousDest, vessel.fix)) return;
    (vessel.voyage ??= {}).typedAt = at;
    batch.save(vessel);
    if (port) batch.announce(vessel, { kind: 'destinationSet', locode: port.locode, at });
  },

  onFact(vessel, fact, batch) {
    if (fact.kind !== 'visitBegan') return;
    (vessel.voyage ??= {}).beganAt = fact.visitAt;
    batch.save(vessel);
  },
});
