import { useState } from 'react';
import { foldName } from '../../../domain/text';
import { useWorkspace } from '../../hooks/useSession';
import { useMembersQuery } from '../../store/teamApi';
import { ChoiceChips, Column, SearchField } from '../common';

const MOST_CHIPS = 8;

interface Props {
  value: string | null;
  onChange(userId: string | null): void;
}

export function AssigneeField({ value, onChange }: Props) {
  const members = useMembersQuery(useWorkspace().team.id).data?.items ?? [];
  const [text, setText] = useState('');
  const matches = members
    .filter(({ name }) => foldName(name).includes(foldName(text)))
    .slice(0, MOST_CHIPS);
  const choices = members
    .filter(member => member.id === value || matches.includes(member))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Column gap="sm">
      <ChoiceChips
        label="Assignee"
        choices={[...choices, { value: null, label: 'Nobody yet' }]}
        value={value}
        onChange={onChange}
      />
      {members.length > MOST_CHIPS && (
        <SearchField label="Find another colleague" value={text} onChangeText={setText} />
      )}
    </Column>
  );
}
