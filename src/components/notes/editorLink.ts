import { countOf } from '../../../domain/text';
import { useScreenNavigation } from '../../hooks/useScreen';
import type { DraftTarget } from '../../services/unsentNotes';

type EditorTarget = Omit<DraftTarget, 'userId' | 'teamId'>;

const queryOf = ({ subjectName, taskId, taskTitle, noteId }: EditorTarget) =>
  Object.entries({ subjectName, taskId, taskTitle, noteId }).flatMap(([name, value]) =>
    value ? [[name, value]] : [],
  );

/** The names travel with the ids, since with no connection the editor could not look them up. */
export function useOpenEditor(): (target: EditorTarget) => void {
  const { navigate } = useScreenNavigation();
  return target => {
    const { subjectType, subjectId } = target;
    navigate('NoteEditor', { subjectType, subjectId, ...Object.fromEntries(queryOf(target)) });
  };
}

export function editorPath(target: EditorTarget): string {
  const query = queryOf(target).map(pair => pair.map(encodeURIComponent).join('='));
  return `/app/more/note/${target.subjectType}/${target.subjectId}?${query.join('&')}`;
}

/** A note in one line. */
export const summaryOf = (text: string, photos: unknown[]): string =>
  [
    text.replace(/\s+/g, ' ').replace(/^(.{120}).+/u, '$1…'),
    photos.length > 0 && countOf(photos.length, 'photo'),
  ]
    .filter(Boolean)
    .join(' · ');
