import { useState } from 'react';
import { teamNameSchema } from '../../../domain/teams';
import { EmptyState, Row, Section, TextField } from '../../components/common';
import { FormSheet } from '../../components/FormSheet';
import { Screen } from '../../components/Screen';
import { useForm } from '../../hooks/useForm';
import { useWorkspace } from '../../hooks/useSession';
import { useRenameTeamMutation } from '../../store/teamApi';
import { Invitations } from './Invitations';
import { Members } from './Members';

function RenameSheet({ onClose }: { onClose(): void }) {
  const { team } = useWorkspace();
  const [renameTeam] = useRenameTeamMutation();
  const form = useForm({
    schema: teamNameSchema,
    initialValues: { name: team.name },
    onSubmit: ({ name }) => renameTeam({ teamId: team.id, name }).unwrap().then(onClose),
  });
  return (
    <FormSheet title="Rename team" form={form} onClose={onClose}>
      <TextField autoFocus label="Team name" {...form.field('name')} />
    </FormSheet>
  );
}

export function TeamSettingsScreen() {
  const { team, isAdmin } = useWorkspace();
  const [renaming, setRenaming] = useState(false);
  return (
    <Screen title="Team settings" subtitle={team.name}>
      {isAdmin ? (
        <>
          <Invitations />
          <Members />
          <Section title="Team">
            <Row icon="pencil-outline" title="Rename team" onPress={() => setRenaming(true)} />
          </Section>
          {renaming && <RenameSheet onClose={() => setRenaming(false)} />}
        </>
      ) : (
        <EmptyState
          icon="lock-outline"
          title="For admins only"
          text="Ask an admin of your team to invite or remove members."
        />
      )}
    </Screen>
  );
}
