import type { ExpectedArrival } from '../../../domain/ports/arrivals';
import { formatPortTime } from '../../../domain/ports/localTime';
import type { PortDetail } from '../../../domain/ports/port';
import { countOf } from '../../../domain/text';
import { SECOND } from '../../../domain/time';
import { EmptyState, Pill, type TableColumn, Txt } from '../../components/common';
import { arrivalColumns } from '../../components/ports/arrivalColumns';
import { ShipList } from '../../components/ports/ShipList';
import { useAddressSorting } from '../../hooks/useAddressSorting';
import { useRefreshEvery } from '../../hooks/useScreen';
import { useFormat } from '../../hooks/useSession';
import { useAnchorQueueQuery, useExpectedInfiniteQuery } from '../../store/portsApi';
import { ParentNotice } from './ParentNotice';
import { QueueCard } from './QueueCard';

export function ExpectedTab({ port }: { port: PortDetail }) {
  const { locode, timeZone } = port;
  const format = useFormat();
  const refresh = useRefreshEvery(30 * SECOND);
  const query = useExpectedInfiniteQuery({ locode, ...useAddressSorting().sortParams }, refresh);
  const queue = useAnchorQueueQuery(locode, refresh).currentData;
  const total = query.data?.pages[0].total ?? 0;

  const local = (time: string) => formatPortTime(time, timeZone);
  const reported = ({ reportedEta: eta }: ExpectedArrival) =>
    eta && `${local(eta)}${Date.parse(eta) < Date.now() ? ' (passed)' : ''}`;

  const columns: TableColumn<ExpectedArrival>[] = [
    ...arrivalColumns(format, local),
    { key: 'reportedEta', title: 'Reported ETA', grow: 1.8, cell: reported },
    {
      key: 'basis',
      title: 'Destination',
      cell: item => (item.predicted ? 'Predicted' : 'Reported'),
    },
  ];
  const card = (item: ExpectedArrival) => ({
    detail: <Pill label={format.distance(item.distanceNm)} />,
    note: [
      `Calculated ETA ${local(item.etaUtc)}`,
      item.predicted
        ? 'Destination predicted, not reported'
        : `Reported ETA ${reported(item) ?? 'unknown'}`,
    ].join('\n'),
  });

  const header = (
    <>
      <ParentNotice port={port} text="The queue and the arrivals are those of the whole port." />
      {queue && <QueueCard queue={queue} />}
      {total > 0 && (
        <Txt role="status" variant="label" quiet>
          {countOf(total, 'ship')} on the way
        </Txt>
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon="clock-outline"
      title="No ships expected"
      text="None reports this port or is predicted to call. Try “Who can get there” for those that could."
    />
  );
  return <ShipList what="The list of arrivals" {...{ query, columns, card, header, empty }} />;
}
