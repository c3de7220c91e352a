import { type Field, fieldParam, formatFieldValue } from '../../../domain/fields';
import type { Formatter } from '../../../domain/format';
import type { ListItem, ListType } from '../../../domain/lists';
import { loadLabel, type Vessel } from '../../../domain/vessels/vessel';
import type { TableColumn } from '../../components/common';
import { PORT_COLUMNS } from '../../components/ports/PortRow';
import { vesselColumns } from '../../components/vessels/vesselColumns';

type ItemColumn = TableColumn<ListItem>;

/** The server sorts a list, so a column has only to say that it can be sorted. */
const sortable = { sortBy: () => null };

const through = <Part>(
  columns: TableColumn<Part>[],
  partOf: (item: ListItem) => Part | undefined,
) =>
  columns.map((column): ItemColumn => ({
    ...column,
    ...sortable,
    cell(item) {
      const part = partOf(item);
      return part === undefined ? null : column.cell(part);
    },
  }));

function ownColumns(type: ListType, format: Formatter): ItemColumn[] {
  if (type === 'port') {
    const naming = PORT_COLUMNS.filter(({ key }) => ['name', 'locode', 'country'].includes(key));
    return through(naming, item => item.port);
  }
  const particulars = vesselColumns(
    ['name', 'imo', 'subSegment', 'status'],
    format,
    (vessel: Vessel) => vessel,
  );
  return [
    ...through(particulars, item => item.vessel),
    {
      key: 'destination',
      title: 'Predicted destination',
      grow: 1.2,
      cell: item => item.predictedDestName,
    },
    {
      key: 'eta',
      title: 'Calculated ETA',
      grow: 1.4,
      cell: item => item.etaPredicted && format.dateTime(item.etaPredicted),
    },
    { key: 'load', title: 'Load (est.)', grow: 0.8, cell: item => loadLabel(item.loadCondition) },
  ];
}

const fieldColumn = (field: Field): ItemColumn => ({
  key: fieldParam(field.id),
  title: field.name,
  grow: field.type === 'text' ? 1.4 : 1.1,
  numeric: field.type === 'number',
  cell: item => formatFieldValue(field, item.fields[field.id]),
});

export const itemColumns = (type: ListType, fields: Field[], format: Formatter): ItemColumn[] =>
  [...ownColumns(type, format), ...fields.map(fieldColumn)].map(column => ({
    ...column,
    ...sortable,
  }));

/** What the table's further columns say, as lines for a card. */
export function itemLines(item: ListItem, fields: Field[], format: Formatter): string {
  const { predictedDestName, etaPredicted, loadCondition } = item;
  const estimates = [
    predictedDestName && `to ${predictedDestName}`,
    etaPredicted && format.dateTime(etaPredicted),
    loadLabel(loadCondition)?.toLowerCase(),
  ].filter(Boolean);
  const values = fields
    .filter(({ id }) => id in item.fields)
    .map(field => `${field.name}: ${formatFieldValue(field, item.fields[field.id])}`);
  const lines = [estimates.length > 0 && `Estimate: ${estimates.join(', ')}`, values.join(' · ')];
  return lines.filter(Boolean).join('\n');
}
