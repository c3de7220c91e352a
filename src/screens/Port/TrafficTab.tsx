import { useState } from 'react';
import {
  AREA_LABELS,
  arrivalTime,
  departureTime,
  describeArrival,
  describeStay,
} from '../../../domain/ports/callWords';
import type { PortDetail } from '../../../domain/ports/port';
import { DEPARTURE_DAYS, type TrafficRow, type TrafficView } from '../../../domain/ports/traffic';
import { countOf } from '../../../domain/text';
import { isoTime, SECOND } from '../../../domain/time';
import {
  Chip,
  EmptyState,
  Inline,
  Notice,
  Pill,
  type TableColumn,
  Txt,
} from '../../components/common';
import { ShipList } from '../../components/ports/ShipList';
import { useAddressSorting } from '../../hooks/useAddressSorting';
import { useRefreshEvery } from '../../hooks/useScreen';
import { useTrafficInfiniteQuery } from '../../store/portsApi';
import { ParentNotice } from './ParentNotice';

/** A silent ship is known to have stayed only until her last position. */
const stayOf = ({ vessel: { position }, ...call }: TrafficRow) =>
  describeStay(call, position?.stale ? position.ts : isoTime(Date.now()));

const TERMINAL: TableColumn<TrafficRow> = {
  key: 'terminal',
  title: 'Terminal',
  grow: 1.2,
  cell: row => row.terminalName,
};

const ARRIVED: TableColumn<TrafficRow> = {
  key: 'arrivedAt',
  title: 'Arrived',
  grow: 2.2,
  cell: row => (row.firstSeenInPort ? describeArrival(row) : arrivalTime(row)),
  sortBy: row => row.arrivedAt,
};

const stayColumn = (title: string): TableColumn<TrafficRow> => ({
  key: 'stay',
  title,
  grow: 1.4,
  numeric: true,
  cell: stayOf,
  sortBy: row => row.arrivedAt,
});

interface Look {
  columns: TableColumn<TrafficRow>[];
  count(total: number): string;
  none: string;
}

const LOOKS: Record<TrafficView, Look> = {
  'in-port': {
    columns: [TERMINAL, ARRIVED, stayColumn('At berth')],
    count: total => `${countOf(total, 'ship')} at a berth`,
    none: 'No ships at a berth',
  },
  departures: {
    columns: [
      { key: 'area', title: 'From', cell: row => AREA_LABELS[row.area] },
      stayColumn('Stayed'),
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
    count: total => `${countOf(total, 'departure')} in the last ${DEPARTURE_DAYS} days`,
    none: `No departures in the last ${DEPARTURE_DAYS} days`,
  },
  anchorage: {
    columns: [ARRIVED, stayColumn('Waited')],
    count: total => `${countOf(total, 'ship')} at anchor`,
    none: 'No ships at anchor',
  },
};

function cardOf(row: TrafficRow) {
  if (row.departedAt) {
    return { note: `Departed ${departureTime(row)}`, detail: <Pill label={`From ${row.area}`} /> };
  }
  const waiting = row.area === 'anchorage';
  return {
    note: [describeArrival(row), !waiting && row.terminalName].filter(Boolean).join(' · '),
    detail: (
      <Pill
        tone={waiting ? 'warning' : 'neutral'}
        label={waiting ? `Waited ${stayOf(row)}` : stayOf(row)}
      />
    ),
  };
}

export function TrafficTab({ port, view }: { port: PortDetail; view: TrafficView }) {
  const [craft, setCraft] = useState(false);
  const [stale, setStale] = useState(false);
  const { sortParams } = useAddressSorting();
  const query = useTrafficInfiniteQuery(
    { locode: port.locode, view, serviceCraft: String(craft), stale: String(stale), ...sortParams },
    useRefreshEvery(15 * SECOND),
  );
  const { total = 0, serviceCraftCount = 0, staleCount = 0 } = query.data?.pages[0] ?? {};
  const look = LOOKS[view];

  const summary = [
    total > 0 && (
      <Txt key="count" role="status" variant="label" quiet style={{ flexGrow: 1 }}>
        {look.count(total)}
      </Txt>
    ),
    (craft || serviceCraftCount > 0) && (
      <Chip
        key="craft"
        label="Service craft"
        count={serviceCraftCount}
        chosen={craft}
        onPress={() => setCraft(!craft)}
      />
    ),
    (stale || staleCount > 0) && (
      <Chip
        key="stale"
        label="Position stale"
        count={staleCount}
        chosen={stale}
        onPress={() => setStale(!stale)}
      />
    ),
  ].filter(Boolean);

  const header = (port.parent || summary.length > 0) && (
    <>
      <ParentNotice port={port} text="Only the ships at this terminal are listed." />
      {summary.length > 0 && <Inline wrap>{summary}</Inline>}
      {stale && (
        <Notice
          tone="warning"
          text="These ships have not been heard for 48 hours, and may have left."
        />
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon="ferry"
      title={look.none}
      text="This list follows AIS by itself. Expected shows the ships that are on their way."
    />
  );
  return (
    <ShipList
      what="Port traffic"
      columns={look.columns}
      card={cardOf}
      {...{ query, header, empty }}
    />
  );
}
