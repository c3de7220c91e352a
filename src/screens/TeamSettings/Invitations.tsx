import {
  type Invite,
  type NewInvite,
  newInviteSchema,
  type Role,
  ROLE_LABELS,
} from '../../../domain/teams';
import { Button, Card, IconButton, Notice, Row, Section, TextField } from '../../components/common';
import { useBanner, useFailureBanner } from '../../hooks/useBanner';
import { useForm } from '../../hooks/useForm';
import { useFormat, useWorkspace } from '../../hooks/useSession';
import {
  useInviteMutation,
  useRevokeInviteMutation,
  useTeamInvitesQuery,
} from '../../store/teamApi';
import { RoleChoice } from './RoleChoice';

function InviteRow({ invite, onResend }: { invite: Invite; onResend(): Promise<void> }) {
  const { email, role, expiresAt } = invite;
  const format = useFormat();
  const [revoke] = useRevokeInviteMutation();
  const showFailure = useFailureBanner();
  const state =
    Date.parse(expiresAt) > Date.now() ? `Open until ${format.date(expiresAt)}` : 'Expired';
  const controls = (
    <>
      <IconButton
        label={`Invite ${email} again`}
        icon="email-sync-outline"
        onPress={() => onResend().catch(showFailure)}
      />
      <IconButton
        label={`Revoke the invitation of ${email}`}
        icon="close"
        onPress={() => revoke(invite).unwrap().catch(showFailure)}
      />
    </>
  );
  return <Row title={email} caption={`${ROLE_LABELS[role]} · ${state}`} controls={controls} />;
}

export function Invitations() {
  const teamId = useWorkspace().team.id;
  const invites = useTeamInvitesQuery(teamId).data?.items ?? [];
  const [invite] = useInviteMutation();
  const showBanner = useBanner();

  async function send({ email, role }: NewInvite) {
    await invite({ teamId, email, role }).unwrap();
    showBanner({ title: 'Invitation sent', text: email });
  }

  const form = useForm({
    schema: newInviteSchema,
    initialValues: { email: '', role: 'member' as Role },
    async onSubmit(values) {
      await send(values);
      form.reset();
    },
  });

  return (
    <Section title="Invite a colleague">
      <Card>
        <TextField
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('email')}
        />
        <RoleChoice value={form.values.role} onChange={role => form.set('role', role)} />
        <Notice tone="error" text={form.failure} />
        <Button label="Send invite" busy={form.busy} onPress={form.submit} />
      </Card>
      {invites.map(sent => (
        <InviteRow key={sent.id} invite={sent} onResend={() => send(sent)} />
      ))}
    </Section>
  );
}
