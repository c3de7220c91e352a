import type { PortDirectory } from '../ports/directory';
import type { Watcher } from '../tracking/watcher';
import { CallLog } from './callLog';
import { stepCall } from './step';

export function watchCalls(ports: PortDirectory): Watcher {
  let log = new CallLog();
  return {
    async resume() {
      log = new CallLog();
    },
    onMove(vessel, from, to, batch) {
      const change = stepCall(vessel.call, from, to, ports.areas());
      if (!change) return;
      vessel.call = change.state;
      log.add(vessel.key, change);
      batch.save(vessel);
      for (const fact of change.facts) batch.announce(vessel, fact);
    },
    onMerge(record, hull) {
      log.addHandover({
        fromKey: record.key,
        toKey: hull.key,
        withOpenCall: hull.call === record.call,
      });
    },
    onSplit({ key, fix, call }) {
      if (fix) log.rewind(key, fix.at, call?.latest);
    },
    drain() {
      if (log.size === 0) return undefined;
      const gathered = log;
      log = new CallLog();
      return { write: tx => gathered.write(tx) };
    },
  };
}
