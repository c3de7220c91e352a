import { useState } from 'react';
import { ROLE_LABELS, type TeamMember } from '../../../domain/teams';
import {
  Avatar,
  Confirm,
  Loaded,
  Notice,
  Pill,
  Row,
  Section,
  Sheet,
} from '../../components/common';
import { useWorkspace } from '../../hooks/useSession';
import { messageOf } from '../../services/failure';
import { useMembersQuery, useRemoveMemberMutation, useSetRoleMutation } from '../../store/teamApi';
import { RoleChoice } from './RoleChoice';

function MemberSheet({ member, onClose }: { member: TeamMember; onClose(): void }) {
  const who = { teamId: useWorkspace().team.id, userId: member.id };
  const [setRole, { error }] = useSetRoleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [removing, setRemoving] = useState(false);
  return (
    <Sheet title={member.name} onClose={onClose}>
      <RoleChoice value={member.role} onChange={role => setRole({ ...who, role })} />
      <Notice tone="error" text={error && messageOf(error)} />
      <Row
        danger
        icon="account-remove-outline"
        title="Remove from team"
        onPress={() => setRemoving(true)}
      />
      {removing && (
        <Confirm
          title={`Remove ${member.name}?`}
          text="Their access and alert rules end at once. Their notes and lists stay with the team."
          confirmLabel="Remove"
          onConfirm={() => removeMember(who).unwrap().then(onClose)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Sheet>
  );
}

export function Members() {
  const { user, team } = useWorkspace();
  const members = useMembersQuery(team.id);
  const [openId, setOpenId] = useState<string>();
  const open = members.data?.items.find(member => member.id === openId);
  return (
    <Section title="Members">
      <Loaded query={members} what="The member list">
        {({ items }) =>
          items.map(({ id, name, email, role }) => (
            <Row
              key={id}
              leading={<Avatar name={name} />}
              title={id === user.id ? `${name} (you)` : name}
              caption={email}
              detail={
                <Pill tone={role === 'admin' ? 'info' : 'neutral'} label={ROLE_LABELS[role]} />
              }
              onPress={() => setOpenId(id)}
            />
          ))
        }
      </Loaded>
      {open && <MemberSheet member={open} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}
