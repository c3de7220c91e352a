import { useState } from 'react';
import type { User } from '../../../domain/accounts';
import { type Invite, ROLE_LABELS, teamNameSchema } from '../../../domain/teams';
import { SECOND } from '../../../domain/time';
import {
  Avatar,
  Button,
  Card,
  Column,
  Inline,
  Notice,
  Pill,
  Row,
  TextField,
  Txt,
} from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch } from '../../hooks/useStore';
import { messageOf } from '../../services/failure';
import { teamChosen, teamJoined } from '../../store/session';
import {
  useAcceptInviteMutation,
  useCreateTeamMutation,
  useDeclineInviteMutation,
  useMyInvitesQuery,
} from '../../store/teamApi';

function InviteCard({ invite }: { invite: Invite }) {
  const dispatch = useAppDispatch();
  const [accept, accepting] = useAcceptInviteMutation();
  const [decline, declining] = useDeclineInviteMutation();
  const error = accepting.error ?? declining.error;

  async function join() {
    const { data: team } = await accept(invite.id);
    if (team) dispatch(teamJoined(team));
  }

  return (
    <Card>
      <Column gap="none">
        <Txt variant="row">{invite.teamName}</Txt>
        <Txt variant="small" quiet>
          {invite.invitedByName} invited you as {invite.role === 'admin' ? 'an admin' : 'a member'}
        </Txt>
      </Column>
      <Notice tone="error" text={error && messageOf(error)} />
      <Inline wrap>
        <Button label="Accept invite" busy={accepting.isLoading} onPress={join} />
        <Button kind="plain" label="Decline" onPress={() => decline(invite.id)} />
      </Inline>
    </Card>
  );
}

function NewTeamForm() {
  const dispatch = useAppDispatch();
  const [createTeam] = useCreateTeamMutation();
  const form = useForm({
    schema: teamNameSchema,
    initialValues: { name: '' },
    onSubmit: async values => dispatch(teamJoined(await createTeam(values).unwrap())),
  });
  return (
    <Column>
      <TextField label="Team name" {...form.field('name')} />
      <Notice tone="error" text={form.failure} />
      <Button label="Create team" busy={form.busy} onPress={form.submit} />
    </Column>
  );
}

/** The user's teams, their invitations, and a way to start a new team. */
export function TeamChoices({ user, openTeamId }: { user: User; openTeamId?: string }) {
  const dispatch = useAppDispatch();
  const invites = useMyInvitesQuery(undefined, { pollingInterval: 5 * SECOND }).data?.items ?? [];
  const [creating, setCreating] = useState(user.teams.length === 0);

  return (
    <>
      {user.teams.length + invites.length === 0 ? (
        <Txt variant="small" quiet>
          Start a team, or ask a colleague to invite {user.email}. Their invitation will appear
          here.
        </Txt>
      ) : (
        <Column gap="sm">
          {user.teams.map(team => (
            <Row
              key={team.id}
              leading={<Avatar name={team.name} />}
              title={team.name}
              caption={ROLE_LABELS[team.role]}
              detail={team.id === openTeamId && <Pill tone="good" label="Open" />}
              onPress={() => dispatch(teamChosen(team.id))}
            />
          ))}
          {invites.map(invite => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
        </Column>
      )}
      {creating ? (
        <NewTeamForm />
      ) : (
        <Button kind="secondary" icon="plus" label="New team" onPress={() => setCreating(true)} />
      )}
    </>
  );
}
