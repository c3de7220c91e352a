import type { Task } from '../../../domain/tasks';
import { hasFailed } from '../../store/outbox';
import type { Tone } from '../../styles';
import { useOpenEditor } from '../notes/editorLink';
import { useUnsent } from '../notes/useUnsent';

interface TaskState {
  label: string;
  tone: Tone;
  /** Nobody has completed it, not even in this device's queue. */
  open: boolean;
}

export function useTaskState({ id, completedAt, dueAt, dueBasis }: Task): TaskState {
  const queued = useUnsent().queued.find(note => note.taskId === id);
  if (completedAt) return { label: 'Done', tone: 'good', open: false };
  if (queued && hasFailed(queued)) return { label: 'Done, not sent', tone: 'error', open: false };
  if (queued) return { label: 'Done, pending', tone: 'warning', open: false };
  if (dueBasis === 'arrived') return { label: 'Due now', tone: 'warning', open: true };
  const overdue = dueBasis === 'fixed' && dueAt && Date.parse(dueAt) < Date.now();
  return { label: overdue ? 'Overdue' : 'Open', tone: overdue ? 'error' : 'info', open: true };
}

/** A task is completed by a note, so it travels in the same queue. */
export function useCompleteTask({ id, title, subjectType, subjectId, subjectName }: Task) {
  const openEditor = useOpenEditor();
  return () => openEditor({ subjectType, subjectId, subjectName, taskId: id, taskTitle: title });
}
