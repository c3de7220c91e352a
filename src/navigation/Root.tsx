import { lazy, Suspense, useEffect } from 'react';
import type { User } from '../../domain/accounts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { NameScreen } from '../screens/SignIn/NameScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { Launch } from '../screens/SignIn/Launch';
import { TeamPickerScreen } from '../screens/Teams/TeamPickerScreen';
import { useMeQuery } from '../store/accountApi';
import { goLive } from '../store/live';

// Loaded after sign-in, which keeps the sign-in page small.
const TeamSpace = lazy(() => import('./TeamSpace'));

function SignedIn({ user, teamId }: { user: User; teamId: string | null }) {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(goLive()), [dispatch]);
  useMeQuery();

  const team = user.teams.find(({ id }) => id === teamId);
  if (!user.displayName) return <NameScreen />;
  if (!team) return <TeamPickerScreen user={user} />;
  return (
    <Suspense fallback={<Launch />}>
      <TeamSpace user={user} team={team} />
    </Suspense>
  );
}

export function Root() {
  const { restored, user, teamId } = useAppSelector(state => state.session);
  if (!restored) return <Launch />;
  return user ? <SignedIn key={teamId} user={user} teamId={teamId} /> : <SignInScreen />;
}
