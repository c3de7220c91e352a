import type { Formatter } from '../../../domain/format';
import type { Arrival } from '../../../domain/ports/arrivals';
import { loadLabel } from '../../../domain/vessels/vessel';
import type { TableColumn } from '../common';

export const arrivalColumns = <Item extends Arrival>(
  format: Formatter,
  formatTime: (time: string) => string,
): TableColumn<Item>[] => [
  { key: 'load', title: 'Load (est.)', cell: item => loadLabel(item.loadCondition) },
  {
    key: 'distanceNm',
    title: 'By sea',
    numeric: true,
    cell: item => format.distance(item.distanceNm),
    sortBy: item => item.distanceNm,
  },
  {
    key: 'etaUtc',
    title: 'Calculated ETA',
    grow: 1.6,
    cell: item => formatTime(item.etaUtc),
    sortBy: item => item.etaUtc,
  },
];
