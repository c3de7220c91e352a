import { type ReactNode, useState } from 'react';
import type { List, ListItem } from '../../../domain/lists';
import { vesselTitle } from '../../../domain/vessels/vessel';
import { Button, EmptyState, IconButton, Inline, PagedList, Row } from '../../components/common';
import { SwipeToRemove } from '../../components/lists/SwipeToRemove';
import { PortPickerSheet } from '../../components/ports/PortPickerSheet';
import { VesselPickerSheet } from '../../components/vessels/VesselPickerSheet';
import { useBanner, useFailureBanner } from '../../hooks/useBanner';
import { useScreenNavigation } from '../../hooks/useScreen';
import {
  useAddListItemMutation,
  useListItemsInfiniteQuery,
  useRemoveListItemMutation,
} from '../../store/listsApi';

const nameOf = ({ id, vessel, port }: ListItem) =>
  vessel ? vesselTitle(vessel) : (port?.name ?? id);

export function ListItems({ list, header }: { list: List; header: ReactNode }) {
  const { navigate } = useScreenNavigation();
  const items = useListItemsInfiniteQuery(list.id);
  const [addItem] = useAddListItemMutation();
  const [removeItem] = useRemoveListItemMutation();
  const showBanner = useBanner();
  const showFailure = useFailureBanner();
  const [adding, setAdding] = useState(false);
  const startAdding = { label: `Add a ${list.type}`, onPress: () => setAdding(true) };
  const picker = { title: startAdding.label, onClose: () => setAdding(false) };

  function add(itemId: string) {
    setAdding(false);
    addItem({ listId: list.id, itemId }).unwrap().catch(showFailure);
  }

  async function remove(item: ListItem) {
    const { error } = await removeItem({ listId: list.id, itemId: item.id });
    if (error) showFailure(error);
    else showBanner({ title: `${nameOf(item)} removed` });
    return !error;
  }

  const open = ({ id }: ListItem) =>
    list.type === 'vessel' ? navigate('Vessel', { id }) : navigate('Port', { locode: id });
  const removeButton = (item: ListItem) => (
    <IconButton label={`Remove ${nameOf(item)}`} icon="close" onPress={() => remove(item)} />
  );

  return (
    <>
      <PagedList
        query={items}
        what="This list"
        keyOf={item => item.id}
        header={
          <>
            {header}
            {list.itemCount > 0 && (
              <Inline wrap>
                <Button kind="secondary" icon="plus" {...startAdding} />
              </Inline>
            )}
          </>
        }
        renderCard={item => (
          <SwipeToRemove onRemove={() => remove(item)}>
            {/* SCAFFOLD: VesselRow or PortRow, and a table */}
            <Row title={nameOf(item)} onPress={() => open(item)} controls={removeButton(item)} />
          </SwipeToRemove>
        )}
        empty={
          <EmptyState
            icon="playlist-plus"
            title="This list is empty"
            text={`Add a ${list.type} here, or with "Add to list" on its page.`}
            action={startAdding}
          />
        }
      />
      {adding && list.type === 'vessel' && (
        <VesselPickerSheet {...picker} onPick={({ id }) => add(id)} />
      )}
      {adding && list.type === 'port' && (
        <PortPickerSheet {...picker} onPick={({ locode }) => add(locode)} />
      )}
    </>
  );
}
