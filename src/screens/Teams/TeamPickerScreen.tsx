import type { User } from '../../../domain/accounts';
import { Button } from '../../components/common';
import { WelcomeFrame } from '../../components/WelcomeFrame';
import { useSignOut } from '../../hooks/useSignOut';
import { TeamChoices } from './TeamChoices';

export function TeamPickerScreen({ user }: { user: User }) {
  const signOut = useSignOut();
  return (
    <WelcomeFrame title={user.teams.length > 0 ? 'Choose a team' : 'Join or create a team'}>
      <TeamChoices user={user} />
      <Button kind="plain" label="Sign out" onPress={signOut.here} />
    </WelcomeFrame>
  );
}
