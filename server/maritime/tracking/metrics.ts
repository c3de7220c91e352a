import { Counter, Gauge, type Registry } from 'prom-client';
import { SECOND } from '../../../domain/time';
import type { RefusalCause, Report } from '../ais/reports';

const LAG_SAMPLES = 101;

/** Counts in a plain map, since a labelled metric is too slow to touch for every line. */
export class RefusalCounts extends Map<RefusalCause, number> {
  add = (cause: RefusalCause): void => void this.set(cause, (this.get(cause) ?? 0) + 1);
}

interface Readings {
  refusals: RefusalCounts;
  queued(): number;
  isTracking(): boolean;
  watcherFaults(): number;
}

export function registerMetrics(registry: Registry, readings: Readings) {
  const named = (name: string, help: string) => ({
    name: `roadstead_ais_${name}`,
    help,
    registers: [registry],
  });
  const gauge = (name: string, help: string, read: () => number) =>
    new Gauge({
      ...named(name, help),
      collect() {
        this.set(read());
      },
    });

  gauge('queue_depth', 'Reports waiting for the next batch', readings.queued);
  gauge('tracking', 'Whether this process is the tracker', () => Number(readings.isTracking()));
  gauge('watcher_faults', 'Errors in port calls, voyages or alerts', readings.watcherFaults);
  new Counter({
    ...named('refused_total', 'Lines and reports that were not used'),
    labelNames: ['cause'],
    collect() {
      readings.refusals.forEach((count, cause) => this.inc({ cause }, count));
      readings.refusals.clear();
    },
  });
  const processed = new Counter(named('reports_total', 'Reports in committed batches'));
  const stored = new Counter(named('positions_stored_total', 'Positions added to history'));
  const lag = new Gauge(named('lag_seconds', "Median age of the last batch's reports at commit"));

  return function countBatch(reports: Report[], positionsStored: number, now: number): void {
    processed.inc(reports.length);
    stored.inc(positionsStored);
    const times = reports.slice(-LAG_SAMPLES).map(report => report.at);
    if (times.length > 0) lag.set((now - times.sort((a, b) => a - b)[times.length >> 1]) / SECOND);
  };
}
