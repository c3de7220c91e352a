import type { Port } from '../../../domain/ports/port';
import {
  stayMs,
  TRAFFIC_LABELS,
  type TrafficRow,
  trafficViewSchema,
} from '../../../domain/ports/traffic';
import { HOUR } from '../../../domain/time';
import { statusLabel } from '../../../domain/vessels/status';
import type { CsvColumn } from '../../core/tables';
import type { Services } from '../services';
import { wholeTraffic } from './traffic';

type Line = TrafficRow & { view: string; hours: number };

export const TRAFFIC_COLUMNS: CsvColumn<Line>[] = [
  ['Traffic', line => line.view],
  ['Name', line => line.vessel.name],
  ['IMO', line => line.vessel.imo],
  ['MMSI', line => line.vessel.mmsi],
  ['Flag', line => line.vessel.flag],
  ['Segment', line => line.vessel.segment],
  ['Sub-segment', line => line.vessel.subSegment],
  ['DWT', line => line.vessel.dwt],
  ['Port', line => line.locode],
  ['Terminal', line => line.terminalName],
  ['Area', line => line.area],
  ['Arrived (UTC)', line => line.arrivedAt],
  ['Arrived not before (UTC)', line => line.arrivedNotBefore],
  ['First seen in port', line => (line.firstSeenInPort ? 'yes' : 'no')],
  ['Departed (UTC)', line => line.departedAt],
  ['Departed not before (UTC)', line => line.departedNotBefore],
  ['Hours', line => line.hours],
  ['Status', line => statusLabel(line.vessel.position)],
  ['Reported destination', line => line.vessel.position?.reportedDest],
];

/** The lines of each view in turn. */
export async function* trafficLines(services: Services, port: Port): AsyncGenerator<Line[]> {
  for (const view of trafficViewSchema.options) {
    yield (await wholeTraffic(services, port, view)).map(row => ({
      ...row,
      view: TRAFFIC_LABELS[view],
      hours: Math.round((10 * stayMs(row, services.now())) / HOUR) / 10,
    }));
  }
}
