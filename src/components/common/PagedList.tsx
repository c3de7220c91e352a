import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import type { Page } from '../../../domain/paging';
import { READING_WIDTH, space, TOUCH_TARGET, useRoomy } from '../../styles';
import { Button } from './Button';
import { Column } from './Flex';
import { type QueryState, Waiting } from './Loaded';
import { type Sorting, type TableColumn, TableHead, TableRow, useSortedRows } from './table';

const MIN_COLUMN_WIDTH = 82;

export interface PagedQuery<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

export function useItems<Item>({ currentData }: PagedQuery<Item>): Item[] {
  return useMemo(() => currentData?.pages.flatMap(page => page.items) ?? [], [currentData]);
}

export function ShowMore({ query }: { query: PagedQuery<unknown> }) {
  if (!query.hasNextPage) return null;
  const fetchMore = () => query.fetchNextPage?.();
  return (
    <Button kind="plain" label="Show more" busy={query.isFetchingNextPage} onPress={fetchMore} />
  );
}

interface Props<Item> {
  query: PagedQuery<Item>;
  /** Begins the sentence "… needs a connection". */
  what: string;
  keyOf(item: Item): string;
  renderCard(item: Item): ReactElement;
  /** Where there is room, the cards give way to this table. */
  table?: {
    columns: TableColumn<Item>[];
    onOpen?(item: Item): void;
    control?(item: Item): ReactNode;
    serverSorting?: Sorting;
  };
  /** Scrolls with the rows. */
  header?: ReactNode;
  empty: ReactElement;
}

/** A whole screen of results that loads further pages as it is scrolled. */
export function PagedList<Item>({
  query,
  what,
  keyOf,
  renderCard,
  table: wanted,
  header,
  empty,
}: Props<Item>) {
  const table = useRoomy() ? wanted : undefined;
  const { rows, sorting } = useSortedRows(useItems(query), table?.columns, table?.serverSorting);
  const renderRow = (item: Item) =>
    table ? (
      <TableRow
        columns={table.columns}
        item={item}
        onOpen={table.onOpen}
        control={table.control?.(item)}
      />
    ) : (
      <View style={styles.card}>{renderCard(item)}</View>
    );

  const list = (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={20}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !table && styles.reading]}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage?.()
      }
      ListHeaderComponent={
        <>
          {!!header && <Column style={styles.header}>{header}</Column>}
          {table && rows.length > 0 && (
            <TableHead columns={table.columns} hasControl={!!table.control} {...sorting} />
          )}
        </>
      }
      ListEmptyComponent={query.currentData ? empty : <Waiting query={query} what={what} />}
      ListFooterComponent={<ShowMore query={query} />}
    />
  );
  if (!table) return list;

  const fixedWidth = 2 * space.gutter + (table.control ? TOUCH_TARGET : 0);
  const minWidth = table.columns.reduce(
    (sum, { grow = 1 }) => sum + grow * MIN_COLUMN_WIDTH,
    fixedWidth,
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.sideways, { minWidth }]}
    >
      {list}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter },
  sideways: { width: '100%' },
  reading: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  header: { paddingBottom: space.md },
  card: { paddingBottom: space.sm },
});
