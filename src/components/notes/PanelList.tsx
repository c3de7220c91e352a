import { type ComponentProps, Fragment, type ReactNode, useState } from 'react';
import { Button, Column, EmptyState, type PagedQuery, useItems, Waiting } from '../common';

// A panel lies in its screen's own ScrollView, where nothing is virtualised.
const STEP = 20;

interface Props<Item> {
  query: PagedQuery<Item>;
  /** Begins the sentence "… needs a connection". */
  what: string;
  renderItem(item: Item): ReactNode;
  /** Left out when the header has something to show instead. */
  empty?: Omit<ComponentProps<typeof EmptyState>, 'action'>;
  create?: { label: string; onPress(): void };
  header?: ReactNode;
}

/** The items of one of a subject's tabs, with the button that adds to them. */
export function PanelList<Item extends { id: string }>(props: Props<Item>) {
  const { query, what, renderItem, empty, create, header } = props;
  const items = useItems(query);
  const [limit, setLimit] = useState(STEP);
  const isEmpty = empty && query.currentData && items.length === 0;

  function showMore() {
    setLimit(limit + STEP);
    if (query.hasNextPage && limit + STEP > items.length) query.fetchNextPage?.();
  }

  return (
    <Column gap="sm">
      {create && !isEmpty && <Button icon="plus" {...create} />}
      {header}
      {isEmpty && <EmptyState {...empty} action={create} />}
      {!query.currentData && <Waiting query={query} what={what} />}
      {items.slice(0, limit).map(item => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {(items.length > limit || query.hasNextPage) && (
        <Button kind="plain" label="Show more" busy={query.isFetchingNextPage} onPress={showMore} />
      )}
    </Column>
  );
}
