import { useState } from 'react';
import { countOf } from '../../../domain/text';
import { Confirm, Row } from '../../components/common';
import { useSignOut } from '../../hooks/useSignOut';
import { useUnsentWork } from '../../hooks/useUnsentWork';
import { useDeleteAccountMutation } from '../../store/accountApi';

/** Signing out and deleting the account, each with a warning about work not yet sent. */
export function LeavingRows() {
  const signOut = useSignOut();
  const [deleteAccount] = useDeleteAccountMutation();
  const { queued, drafts } = useUnsentWork();
  const unsent = [queued && countOf(queued, 'unsent note'), drafts && countOf(drafts, 'draft')]
    .filter(Boolean)
    .join(' and ');
  const staysHere =
    unsent && `This device holds ${unsent}. Nothing is sent until you sign in here again.`;

  const questions = {
    here: {
      title: 'Sign out?',
      text: staysHere,
      confirmLabel: 'Sign out anyway',
      onConfirm: signOut.here,
    },
    everywhere: {
      title: 'Sign out everywhere?',
      text: `Every phone and browser will have to sign in again. ${staysHere}`,
      confirmLabel: 'Sign out of every device',
      onConfirm: signOut.everywhere,
    },
    forGood: {
      title: 'Delete your account?',
      text:
        'Your name, address and alert rules are erased. Your notes stay with your teams, and a ' +
        `team with no other member is deleted with all its data. ${unsent && `You will lose ${unsent}.`}`,
      confirmLabel: 'Delete my account',
      onConfirm: () => deleteAccount().unwrap().then(signOut.here),
    },
  };
  const [asking, setAsking] = useState<keyof typeof questions>();

  return (
    <>
      <Row
        icon="logout"
        title="Sign out"
        onPress={unsent ? () => setAsking('here') : signOut.here}
      />
      <Row icon="devices" title="Sign out everywhere" onPress={() => setAsking('everywhere')} />
      <Row
        danger
        icon="delete-outline"
        title="Delete account"
        onPress={() => setAsking('forGood')}
      />
      {asking && <Confirm {...questions[asking]} onClose={() => setAsking(undefined)} />}
    </>
  );
}
