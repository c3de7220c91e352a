import type { Subject } from '../../../domain/subjects';
import { useWorkspace } from '../../hooks/useSession';
import { useAppSelector } from '../../hooks/useStore';
import type { DraftTarget } from '../../services/unsentNotes';

/** The open team's drafts and queued notes, newest first: all of them, or those on one subject. */
export function useUnsent(subject?: Subject) {
  const { team } = useWorkspace();
  const queued = useAppSelector(state => state.outbox.queued);
  const drafts = useAppSelector(state => state.outbox.drafts);
  const belongs = ({ teamId, subjectId }: DraftTarget) =>
    teamId === team.id && (!subject || subjectId === subject.subjectId);
  return { queued: queued.filter(belongs).reverse(), drafts: drafts.filter(belongs) };
}
