import type { Note } from '../../../domain/notes';
import type { Subject } from '../../../domain/subjects';
import { type Draft, draftKey } from '../../services/unsentNotes';
import { Column, Row } from '../common';
import { summaryOf, useOpenEditor } from './editorLink';
import { QueuedNoteCard } from './QueuedNoteCard';
import { useUnsent } from './useUnsent';

function titleOf({ noteId, taskTitle, subjectName }: Draft): string {
  if (noteId) return `Unsaved edit on ${subjectName}`;
  return taskTitle ? `Draft for ${taskTitle}` : `Draft on ${subjectName}`;
}

interface Props {
  /** Without it, those of the whole team. */
  subject?: Subject;
  /** The server's notes. One of them may still be queued, if its reply is yet to come. */
  arrived: Note[];
}

/** The user's drafts and queued notes, shown above those that the server has. */
export function UnsentNotes({ subject, arrived }: Props) {
  const openEditor = useOpenEditor();
  const { drafts, queued } = useUnsent(subject);
  const waiting = queued.filter(({ id }) => !arrived.some(note => note.id === id));
  if (drafts.length + waiting.length === 0) return null;
  return (
    <Column gap="sm">
      {drafts.map(draft => (
        <Row
          key={draftKey(draft)}
          icon="pencil-outline"
          title={titleOf(draft)}
          caption={summaryOf(draft.text, draft.photos)}
          onPress={() => openEditor(draft)}
        />
      ))}
      {waiting.map(note => (
        <QueuedNoteCard key={note.id} note={note} showSubject={!subject} />
      ))}
    </Column>
  );
}
