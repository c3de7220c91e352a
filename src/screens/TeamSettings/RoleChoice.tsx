import { type Role, ROLE_LABELS } from '../../../domain/teams';
import { ChoiceChips, Column, Txt } from '../../components/common';

const CHOICES = (['member', 'admin'] as const).map(value => ({ value, label: ROLE_LABELS[value] }));

export function RoleChoice(props: { value: Role; onChange(role: Role): void }) {
  return (
    <Column gap="xs">
      <ChoiceChips label="Role" choices={CHOICES} {...props} />
      <Txt variant="caption" quiet>
        Admins also manage members, documents, contacts and team fields.
      </Txt>
    </Column>
  );
}
