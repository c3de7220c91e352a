import {
  AREA_LABELS,
  arrivalTime,
  departureTime,
  describeArrival,
  describeStay,
} from '../../../domain/ports/callWords';
import { DEPARTURE_DAYS, type TrafficRow, type TrafficView } from '../../../domain/ports/traffic';
import { countOf } from '../../../domain/text';
import { isoTime } from '../../../domain/time';
import { Pill, type TableColumn } from '../../components/common';

/** For a stale position, the duration ends at the position's timestamp. */
const formatStayDuration = ({ vessel: { position }, ...call }: TrafficRow) =>
  describeStay(call, position?.stale ? position.ts : isoTime(Date.now()));

const TERMINAL_COLUMN: TableColumn<TrafficRow> = {
  key: 'terminal',
  title: 'Terminal',
  grow: 1.2,
  cell: row => row.terminalName,
};

const ARRIVAL_COLUMN: TableColumn<TrafficRow> = {
  key: 'arrivedAt',
  title: 'Arrived',
  grow: 2.2,
  cell: row => (row.firstSeenInPort ? describeArrival(row) : arrivalTime(row)),
  sortBy: row => row.arrivedAt,
};

const createDurationColumn = (title: string): TableColumn<TrafficRow> => ({
  key: 'stay',
  title,
  grow: 1.4,
  numeric: true,
  cell: formatStayDuration,
  sortBy: row => row.arrivedAt,
});

interface TrafficViewConfig {
  columns: TableColumn<TrafficRow>[];
  formatCount(total: number): string;
  emptyTitle: string;
}

export const TRAFFIC_VIEW_CONFIGS: Record<TrafficView, TrafficViewConfig> = {
  'in-port': {
    columns: [TERMINAL_COLUMN, ARRIVAL_COLUMN, createDurationColumn('At berth')],
    formatCount: total => `${countOf(total, 'ship')} at a berth`,
    emptyTitle: 'No ships at a berth',
  },
  departures: {
    columns: [
      { key: 'area', title: 'From', cell: row => AREA_LABELS[row.area] },
      createDurationColumn('Stayed'),
      {
        key: 'departedAt',
        title: 'Departed',
        grow: 2,
        cell: departureTime,
        sortBy: row => row.departedAt,
      },
      {
        key: 'bound',
        title: 'Reported destination',
        grow: 1.6,
        cell: row => row.vessel.position?.reportedDest,
      },
    ],
    formatCount: total => `${countOf(total, 'departure')} in the last ${DEPARTURE_DAYS} days`,
    emptyTitle: `No departures in the last ${DEPARTURE_DAYS} days`,
  },
  anchorage: {
    columns: [ARRIVAL_COLUMN, createDurationColumn('Waited')],
    formatCount: total => `${countOf(total, 'ship')} at anchor`,
    emptyTitle: 'No ships at anchor',
  },
};

export function getCardContent(row: TrafficRow) {
  if (row.departedAt) {
    return { note: `Departed ${departureTime(row)}`, detail: <Pill label={`From ${row.area}`} /> };
  }
  const isAtAnchor = row.area === 'anchorage';
  return {
    note: [describeArrival(row), !isAtAnchor && row.terminalName].filter(Boolean).join(' · '),
    detail: (
      <Pill
        tone={isAtAnchor ? 'warning' : 'neutral'}
        label={isAtAnchor ? `Waited ${formatStayDuration(row)}` : formatStayDuration(row)}
      />
    ),
  };
}
