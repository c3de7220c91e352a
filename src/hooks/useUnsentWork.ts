import { useEffect } from 'react';
import { refreshOutbox } from '../store/outboxActions';
import { useAppDispatch, useAppSelector } from './useStore';

/** What this device holds for the user, in any of their teams, that the server does not. */
export function useUnsentWork(): { queued: number; drafts: number } {
  const dispatch = useAppDispatch();
  const { queued, drafts } = useAppSelector(state => state.outbox);
  const teamIds = useAppSelector(state => state.session.user?.teamIds);
  useEffect(() => void dispatch(refreshOutbox()), [dispatch]);

  const count = (work: { teamId: string }[]) =>
    work.filter(({ teamId }) => teamIds?.includes(teamId)).length;
  return { queued: count(queued), drafts: count(drafts) };
}
