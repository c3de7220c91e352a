import { useState } from 'react';
import type { List } from '../../../domain/lists';
import { countOf } from '../../../domain/text';
import { Confirm, TabChips, Waiting } from '../../components/common';
import { ListSheet } from '../../components/lists/ListSheet';
import { SubjectNotes } from '../../components/notes/SubjectNotes';
import { Screen } from '../../components/Screen';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useWorkspace } from '../../hooks/useSession';
import { hasCode } from '../../services/failure';
import { useDeleteListMutation, useListQuery } from '../../store/listsApi';
import { ListItems } from './ListItems';

function OpenList({ list }: { list: List }) {
  const { tab = 'items' } = useScreenParams<'ListDetail'>();
  const navigation = useScreenNavigation<'ListDetail'>();
  const { user, isAdmin } = useWorkspace();
  const [deleteList] = useDeleteListMutation();
  const [dialog, setDialog] = useState<'edit' | 'delete'>();
  const close = () => setDialog(undefined);
  const mayEdit = isAdmin || list.createdBy === user.id;

  const tabs = (
    <TabChips
      label="List"
      choices={[
        {
          value: 'items',
          label: list.type === 'vessel' ? 'Vessels' : 'Ports',
          count: list.itemCount,
        },
        { value: 'notes', label: 'Notes' },
      ]}
      value={tab}
      onChange={chosen => navigation.setParams({ tab: chosen })}
    />
  );

  return (
    <Screen
      fill={tab !== 'notes'}
      title={list.name}
      subtitle={countOf(list.itemCount, list.type)}
      actions={[
        mayEdit && {
          label: 'Rename list',
          icon: 'pencil-outline',
          onPress: () => setDialog('edit'),
        },
        mayEdit && {
          label: 'Delete list',
          icon: 'delete-outline',
          onPress: () => setDialog('delete'),
        },
      ]}
    >
      {tab === 'notes' ? (
        <>
          {tabs}
          <SubjectNotes
            subject={{ subjectType: 'list', subjectId: list.id, subjectName: list.name }}
          />
        </>
      ) : (
        <ListItems list={list} header={tabs} />
      )}
      {dialog === 'edit' && <ListSheet list={list} onClose={close} />}
      {dialog === 'delete' && (
        <Confirm
          title={`Delete ${list.name}?`}
          text="The list goes for the whole team, and alert rules on it are switched off. Its notes stay in the Team feed."
          confirmLabel="Delete"
          onConfirm={() => deleteList(list.id).unwrap().then(navigation.goBack)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export function ListDetailScreen() {
  const query = useListQuery(useScreenParams<'ListDetail'>().id);
  if (query.currentData && !hasCode(query.error, 'not_found'))
    return <OpenList list={query.currentData} />;
  return (
    <Screen title="List">
      <Waiting query={query} what="This list" />
    </Screen>
  );
}
