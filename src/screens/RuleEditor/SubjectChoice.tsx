import { useState } from 'react';
import { vesselTitle } from '../../../domain/vessels/vessel';
import {
  ChoiceChips,
  Column,
  EmptyState,
  Loaded,
  Sheet,
  ShowMore,
  useItems,
} from '../../components/common';
import { ListRow } from '../../components/lists/ListRow';
import { VesselPickerSheet } from '../../components/vessels/VesselPickerSheet';
import { useListsInfiniteQuery } from '../../store/listsApi';
import type { Named, RuleForm } from './draft';
import { PickerField } from './PickerField';

const SUBJECTS = [
  { value: 'vessel', label: 'One vessel' },
  { value: 'list', label: 'A vessel list' },
] as const;

function ListPickerSheet({ onPick, onClose }: { onPick(list: Named): void; onClose(): void }) {
  const query = useListsInfiniteQuery({ type: 'vessel' });
  const lists = useItems(query);
  return (
    <Sheet title="Choose a list" onClose={onClose}>
      <Loaded query={query} what="Choosing a list">
        {() => (
          <Column gap="sm">
            {lists.map(list => (
              <ListRow key={list.id} list={list} controls={null} onPress={() => onPick(list)} />
            ))}
            {lists.length === 0 && (
              <EmptyState
                icon="playlist-plus"
                title="No vessel lists yet"
                text="Make one in the Lists tab, then come back to this rule."
              />
            )}
            <ShowMore query={query} />
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}

export function SubjectChoice({ form }: { form: RuleForm }) {
  const [picking, setPicking] = useState(false);
  const { subjectType } = form.values;
  const isList = subjectType === 'list';
  const close = () => setPicking(false);

  function pick({ id, name }: Named) {
    form.set(subjectType, { id, name });
    close();
  }

  return (
    <>
      <ChoiceChips
        label="Watch"
        choices={SUBJECTS}
        value={subjectType}
        onChange={type => form.set('subjectType', type)}
      />
      <PickerField
        label={isList ? 'List' : 'Vessel'}
        icon={isList ? 'view-list-outline' : 'ferry'}
        value={form.values[subjectType]?.name}
        placeholder={`Choose a ${subjectType}`}
        error={form.errorOf('subjectId')}
        onPress={() => setPicking(true)}
      />
      {picking && isList && <ListPickerSheet onPick={pick} onClose={close} />}
      {picking && !isList && (
        <VesselPickerSheet
          title="Choose a vessel"
          onPick={vessel => pick({ id: vessel.id, name: vesselTitle(vessel) })}
          onClose={close}
        />
      )}
    </>
  );
}
