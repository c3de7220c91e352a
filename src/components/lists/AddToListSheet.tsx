import { useState } from 'react';
import type { List } from '../../../domain/lists';
import type { NamedSubject } from '../../../domain/subjects';
import { messageOf } from '../../services/failure';
import {
  useAddListItemMutation,
  useListsInfiniteQuery,
  useRemoveListItemMutation,
} from '../../store/listsApi';
import {
  Button,
  Column,
  EmptyState,
  Loaded,
  Notice,
  Sheet,
  ShowMore,
  Toggle,
  useItems,
} from '../common';
import { ListRow } from './ListRow';
import { ListSheet } from './ListSheet';

export function AddToListSheet({ subject, onClose }: { subject: NamedSubject; onClose(): void }) {
  const itemId = subject.subjectId;
  const type = subject.subjectType === 'port' ? 'port' : 'vessel';
  const query = useListsInfiniteQuery({ type });
  const lists = useItems(query);
  const holding = useItems(useListsInfiniteQuery({ type, holding: itemId }));
  const [addItem] = useAddListItemMutation();
  const [removeItem] = useRemoveListItemMutation();
  const [failure, setFailure] = useState<string>();
  const [creating, setCreating] = useState(false);

  async function setHeld(list: List, held: boolean) {
    const { error } = await (held ? addItem : removeItem)({ listId: list.id, itemId });
    setFailure(error && messageOf(error));
  }

  const renderList = (list: List) => {
    const held = holding.some(({ id }) => id === list.id);
    return (
      <ListRow
        key={list.id}
        list={list}
        controls={
          <Toggle label={`In ${list.name}`} value={held} onChange={value => setHeld(list, value)} />
        }
      />
    );
  };

  const footer = (
    <>
      <Notice tone="error" text={failure} />
      <Button kind="secondary" icon="plus" label="New list" onPress={() => setCreating(true)} />
      <Button label="Done" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={`Add ${subject.subjectName} to a list`} footer={footer} onClose={onClose}>
      <Loaded query={query} what="Adding to a list">
        {() =>
          lists.length > 0 ? (
            <Column gap="sm">{lists.map(renderList)}</Column>
          ) : (
            <EmptyState
              icon="playlist-plus"
              title={`No ${type} lists yet`}
              text={`Make a new list, and this ${type} will be its first.`}
            />
          )
        }
      </Loaded>
      <ShowMore query={query} />
      {creating && (
        <ListSheet content={{ type, itemIds: () => [itemId] }} onClose={() => setCreating(false)} />
      )}
    </Sheet>
  );
}
