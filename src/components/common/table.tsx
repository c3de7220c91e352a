import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { space, themedStyles, TOUCH_TARGET } from '../../styles';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

export interface TableColumn<Item> {
  key: string;
  title: string;
  /** Its share of the width; 1 by default. */
  grow?: number;
  numeric?: boolean;
  /** Text, or an element. Null is shown as a dash. */
  cell(item: Item): ReactNode;
  /** Makes the column sortable. Unknown values sort last. */
  sortBy?(item: Item): string | number | null | undefined;
}

export interface Sort {
  key: string;
  descending: boolean;
}

export interface Sorting {
  sort: Sort | undefined;
  onSort(sort: Sort): void;
}

/** Sorts the loaded rows, unless `serverSorting` is given and they arrive in order. */
export function useSortedRows<Item>(
  items: Item[],
  columns: TableColumn<Item>[] | undefined,
  serverSorting?: Sorting,
) {
  const [sort, onSort] = useState<Sort>();
  const sortBy = columns?.find(column => column.key === sort?.key)?.sortBy;
  const rows = useMemo(() => {
    if (!sort || !sortBy) return items;
    return [...items].sort((first, second) => {
      const [a, b] = [sortBy(first), sortBy(second)];
      if (a == null || b == null) return Number(a == null) - Number(b == null);
      const order = typeof a === 'number' ? a - Number(b) : a.localeCompare(String(b));
      return sort.descending ? -order : order;
    });
  }, [items, sort, sortBy]);
  return { rows, sorting: serverSorting ?? { sort, onSort } };
}

interface HeadProps<Item> extends Sorting {
  columns: TableColumn<Item>[];
  hasControl?: boolean;
}

export function TableHead<Item>({ columns, sort, onSort, hasControl }: HeadProps<Item>) {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.head]}>
      {columns.map(({ key, title, grow = 1, numeric, sortBy }) => {
        const style = [styles.cell, numeric && styles.numeric, { flex: grow }];
        const sorted = sort?.key === key;
        const label = (
          <Txt variant="label" quiet={!sorted} numberOfLines={2}>
            {title}
          </Txt>
        );
        return sortBy ? (
          <Touch
            key={key}
            aria-label={`Sort by ${title}`}
            style={style}
            onPress={() => onSort({ key, descending: sorted && !sort.descending })}
          >
            {label}
            {sorted && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={16} />}
          </Touch>
        ) : (
          <View key={key} style={style}>
            {label}
          </View>
        );
      })}
      {hasControl && <View style={styles.control} />}
    </View>
  );
}

interface RowProps<Item> {
  columns: TableColumn<Item>[];
  item: Item;
  onOpen?(item: Item): void;
  /** One icon button at the end of the row. */
  control?: ReactNode;
}

export function TableRow<Item>({ columns, item, onOpen, control }: RowProps<Item>) {
  const styles = useStyles();
  const cells = columns.map(({ key, grow = 1, numeric, cell }, index) => {
    const content = cell(item);
    return (
      <View key={key} style={[styles.cell, numeric && styles.numeric, { flex: grow }]}>
        {typeof content === 'object' && content !== null ? (
          content
        ) : (
          <Txt variant={index === 0 ? 'label' : 'small'} quiet={content == null} numberOfLines={2}>
            {content ?? '–'}
          </Txt>
        )}
      </View>
    );
  });
  return (
    <View style={styles.line}>
      {onOpen ? (
        <Touch onPress={() => onOpen(item)} style={styles.cells}>
          {cells}
        </Touch>
      ) : (
        <View style={styles.cells}>{cells}</View>
      )}
      {control}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
  head: { backgroundColor: palette.card, borderTopLeftRadius: 8, borderTopRightRadius: 8 },
  cells: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  cell: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  numeric: { justifyContent: 'flex-end' },
  control: { width: TOUCH_TARGET },
}));
