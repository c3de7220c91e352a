import type { NamedSubject } from '../../domain/subjects';
import { queueNote } from '../store/outboxActions';
import { useWorkspace } from './useSession';
import { useAppDispatch } from './useStore';

/** Posts a text note through the queue. It resolves once the note is safe on the device. */
export function useQueueNote(): (subject: NamedSubject, text: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const { user, team } = useWorkspace();
  return (subject, text) =>
    dispatch(queueNote({ ...subject, userId: user.id, teamId: team.id, text, photos: [] }));
}
