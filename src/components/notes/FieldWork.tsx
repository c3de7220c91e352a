import { useCallback, useEffect } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useReachable, useWorkspace } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { nextToSend, runNoteSender } from '../../store/noteSender';
import { refreshOutbox } from '../../store/outboxActions';
import { keepSubjectsSaved } from '../../store/subjectKeeper';
import { useTasksInfiniteQuery } from '../../store/subjectWorkApi';
import { useFieldBanners } from './useFieldBanners';

/** Works behind every screen: sends queued notes, and saves what an agent needs with no signal. */
export function FieldWork() {
  const dispatch = useAppDispatch();
  const reachable = useReachable();
  const hasWaiting = useAppSelector(state => nextToSend(state) !== undefined);

  useOnForeground(useCallback(() => dispatch(refreshOutbox()), [dispatch]));

  useEffect(() => {
    if (!reachable) return;
    // Another browser tab may have queued a note and closed.
    void dispatch(refreshOutbox());
    return keepSubjectsSaved(dispatch);
  }, [dispatch, reachable]);

  useEffect(() => {
    if (reachable && hasWaiting) return dispatch(runNoteSender());
  }, [dispatch, reachable, hasWaiting]);

  // Keeps "My tasks" saved and current, even if its screen has never been opened.
  useTasksInfiniteQuery({ assigneeId: useWorkspace().user.id });
  useFieldBanners();
  return null;
}
