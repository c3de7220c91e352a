import { type ReactNode, useState } from 'react';
import type { List, ListItem } from '../../../domain/lists';
import { vesselTitle } from '../../../domain/vessels/vessel';
import { Button, EmptyState, IconButton, Inline, PagedList } from '../../components/common';
import { SwipeToRemove } from '../../components/lists/SwipeToRemove';
import { PortPickerSheet } from '../../components/ports/PortPickerSheet';
import { ExportButton } from '../../components/vessels/ExportButton';
import { VesselPickerSheet } from '../../components/vessels/VesselPickerSheet';
import { useAddressSorting } from '../../hooks/useAddressSorting';
import { useBanner, useFailureBanner } from '../../hooks/useBanner';
import { useFields } from '../../hooks/useFields';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useFormat } from '../../hooks/useSession';
import { useAddListItemMutation, useRemoveListItemMutation } from '../../store/listsApi';
import { ItemCard } from './ItemCard';
import { factColumns, itemColumns } from './itemColumns';
import { useListRows } from './useListRows';

const nameOf = ({ id, vessel, port }: ListItem) =>
  vessel ? vesselTitle(vessel) : (port?.name ?? id);

export function ListItems({ list, header }: { list: List; header: ReactNode }) {
  const { navigate } = useScreenNavigation();
  const format = useFormat();
  const facts = factColumns(list.type, useFields(list.type), format);
  const { serverSorting, sortParams } = useAddressSorting();
  const items = useListRows(list, sortParams);
  const [addItem] = useAddListItemMutation();
  const [removeItem] = useRemoveListItemMutation();
  const showBanner = useBanner();
  const showFailure = useFailureBanner();
  const [adding, setAdding] = useState(false);
  const hasItems = list.itemCount > 0;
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
            <Inline wrap>
              {hasItems && (
                <Button
                  kind="secondary"
                  icon="plus"
                  {...startAdding}
                  label="Add"
                  aria-label={startAdding.label}
                />
              )}
              <Button
                kind="secondary"
                icon="tray-arrow-up"
                label="Import"
                onPress={() => navigate('SheetImport', { listId: list.id })}
              />
              {hasItems && (
                <ExportButton
                  path={`/lists/${list.id}/export.csv`}
                  name={list.name}
                  params={sortParams}
                />
              )}
            </Inline>
          </>
        }
        renderCard={item => (
          <SwipeToRemove onRemove={() => remove(item)}>
            {isSwiping => (
              <ItemCard
                item={item}
                facts={facts}
                controls={removeButton(item)}
                onPress={() => {
                  if (!isSwiping) open(item);
                }}
              />
            )}
          </SwipeToRemove>
        )}
        table={{
          columns: itemColumns(list.type, facts, format),
          onOpen: open,
          control: removeButton,
          serverSorting,
        }}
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
