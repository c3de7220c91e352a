import { useEffect } from 'react';
import { subjectPath } from '../../../domain/links';
import type { Note } from '../../../domain/notes';
import type { Task } from '../../../domain/tasks';
import { useBanner } from '../../hooks/useBanner';
import { useWorkspace } from '../../hooks/useSession';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { usePlatform } from '../../services/platform';
import { readDrafts } from '../../services/unsentNotes';
import { hasFailed } from '../../store/outbox';
import { editorPath, summaryOf } from './editorLink';
import { useUnsent } from './useUnsent';

const FEED_PATH = '/app/more/feed';

function useColleagueBanners() {
  const show = useBanner();
  const { user, team } = useWorkspace();

  useSocketEvent<Note>('note:new', note => {
    if (note.teamId !== team.id || note.authorId === user.id) return;
    const deed = note.taskTitle ? 'completed a task' : 'added a note';
    show({
      icon: 'message-text-outline',
      title: `${note.authorName} ${deed} on ${note.subjectName}`,
      text: note.taskTitle ?? summaryOf(note.text, note.photoKeys),
      path: note.subjectDeleted ? FEED_PATH : subjectPath(note, 'notes'),
    });
  });

  useSocketEvent<Task>('task:assigned', task => {
    const elsewhere = user.teams.find(({ id }) => id === task.teamId && id !== team.id);
    show({
      icon: 'clipboard-check-outline',
      title: `New task ${elsewhere ? `in ${elsewhere.name}` : `on ${task.subjectName}`}`,
      text: task.title,
      path: elsewhere ? '/app/more/teams' : '/app/more/tasks',
    });
  });
}

function useUnsentBanners() {
  const show = useBanner();
  const { user, team } = useWorkspace();
  const onPhone = usePlatform().kind === 'phone';
  const failed = useUnsent().queued.find(hasFailed);
  const [failedId, failedOn] = [failed?.id, failed?.subjectName];

  useEffect(() => {
    if (!failedId) return;
    const title = `Your note on ${failedOn} was not sent`;
    show({
      icon: 'alert-circle-outline',
      title,
      text: 'It is safe on this device.',
      path: FEED_PATH,
    });
  }, [show, failedId, failedOn]);

  // Android may end the app while the camera is open. A browser comes back to the editor by itself.
  useEffect(() => {
    if (!onPhone) return;
    void readDrafts(user.id).then(drafts => {
      const draft = drafts.find(({ teamId }) => teamId === team.id);
      if (!draft) return;
      const title = `Continue your note on ${draft.subjectName}`;
      show({ icon: 'pencil-outline', title, path: editorPath(draft) });
    });
  }, [show, onPhone, user.id, team.id]);
}

export function useFieldBanners(): void {
  useColleagueBanners();
  useUnsentBanners();
}
