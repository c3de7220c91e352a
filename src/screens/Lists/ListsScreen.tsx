import { useState } from 'react';
import { Button, EmptyState, Icon, Inline, PagedList } from '../../components/common';
import { ListLayerToggle, ListRow } from '../../components/lists/ListRow';
import { ListSheet } from '../../components/lists/ListSheet';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useWorkspace } from '../../hooks/useSession';
import { useListsInfiniteQuery } from '../../store/listsApi';

export function ListsScreen() {
  const { team } = useWorkspace();
  const { navigate } = useScreenNavigation();
  const lists = useListsInfiniteQuery({});
  const [creating, setCreating] = useState(false);
  const create = { label: 'New list', onPress: () => setCreating(true) };
  const fromSheet = (
    <Button
      kind="plain"
      icon="table-arrow-up"
      label="From a spreadsheet"
      onPress={() => navigate('SheetImport')}
    />
  );
  const hasLists = !!lists.currentData?.pages[0].items.length;

  return (
    <Screen fill title="Lists" subtitle={`Shared with ${team.name}`}>
      <PagedList
        query={lists}
        what="This tab"
        keyOf={list => list.id}
        header={
          hasLists && (
            <Inline wrap gap="xs">
              <Button icon="plus" {...create} />
              {fromSheet}
            </Inline>
          )
        }
        renderCard={list => (
          <ListRow
            list={list}
            onPress={() => navigate('ListDetail', { id: list.id })}
            controls={
              <>
                <Icon name="map-outline" size={20} />
                <ListLayerToggle list={list} />
              </>
            }
          />
        )}
        empty={
          <EmptyState
            icon="playlist-plus"
            title="No lists yet"
            text="Group the vessels or ports that you follow, then show them on the map or set alerts on them."
            action={create}
          >
            {fromSheet}
          </EmptyState>
        }
      />
      {creating && <ListSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
