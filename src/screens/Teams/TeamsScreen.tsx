import { useState } from 'react';
import { Confirm, Row } from '../../components/common';
import { Screen } from '../../components/Screen';
import { useWorkspace } from '../../hooks/useSession';
import { useRemoveMemberMutation } from '../../store/teamApi';
import { TeamChoices } from './TeamChoices';

export function TeamsScreen() {
  const { user, team } = useWorkspace();
  const [removeMember] = useRemoveMemberMutation();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title="My teams" subtitle="Switch, join or start a team">
      <TeamChoices user={user} openTeamId={team.id} />
      <Row
        danger
        icon="exit-to-app"
        title={`Leave ${team.name}`}
        onPress={() => setLeaving(true)}
      />
      {leaving && (
        <Confirm
          title={`Leave ${team.name}?`}
          text="Your alert rules in this team end. Your notes and lists stay with the team, and you will need a new invitation to come back."
          confirmLabel="Leave team"
          onConfirm={() => removeMember({ teamId: team.id, userId: user.id }).unwrap()}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
