import { type Field, fieldParam, formatFieldValue } from '../../../domain/fields';
import type { Formatter } from '../../../domain/format';
import type { ListItem, ListType } from '../../../domain/lists';
import { loadLabel, type Vessel } from '../../../domain/vessels/vessel';
import type { TableColumn } from '../../components/common';
import { PORT_COLUMNS } from '../../components/ports/PortRow';
import { vesselColumns } from '../../components/vessels/vesselColumns';

type ItemColumn = TableColumn<ListItem>;

/** A column of plain text, which a card shows as a line. */
export interface FactColumn extends ItemColumn {
  cell(item: ListItem): string | null | undefined;
}

/** The server sorts a list, so a column has only to say that it can be sorted. */
const sortable = { sortBy: () => null };

const through = <Part>(
  columns: TableColumn<Part>[],
  partOf: (item: ListItem) => Part | undefined,
) =>
  columns.map(({ sortBy, ...column }): ItemColumn => ({
    ...column,
    cell(item) {
      const part = partOf(item);
      return part === undefined ? null : column.cell(part);
    },
  }));

function namingColumns(type: ListType, format: Formatter): ItemColumn[] {
  if (type === 'port') {
    const naming = PORT_COLUMNS.filter(({ key }) => ['name', 'locode', 'country'].includes(key));
    return through(naming, item => item.port);
  }
  const keys = ['name', 'imo', 'subSegment', 'status'] as const;
  return through(
    vesselColumns(keys, format, (vessel: Vessel) => vessel),
    item => item.vessel,
  );
}

const estimateColumns = (format: Formatter): FactColumn[] => [
  {
    key: 'destination',
    title: 'Predicted destination',
    grow: 1.3,
    cell: item => item.predictedDestName,
  },
  {
    key: 'eta',
    title: 'Calculated ETA',
    grow: 1.6,
    cell: item => item.etaPredicted && format.dateTime(item.etaPredicted),
  },
  { key: 'load', title: 'Load (est.)', grow: 0.8, cell: item => loadLabel(item.loadCondition) },
];

const fieldColumn = (field: Field): FactColumn => ({
  key: fieldParam(field.id),
  title: field.name,
  grow: field.type === 'text' ? 1.5 : 1.25,
  numeric: field.type === 'number',
  cell: item => formatFieldValue(field, item.fields[field.id]),
});

export const factColumns = (type: ListType, fields: Field[], format: Formatter): FactColumn[] => [
  ...(type === 'vessel' ? estimateColumns(format) : []),
  ...fields.map(fieldColumn),
];

export const itemColumns = (type: ListType, facts: FactColumn[], format: Formatter): ItemColumn[] =>
  [...namingColumns(type, format), ...facts].map(column => ({ ...column, ...sortable }));
