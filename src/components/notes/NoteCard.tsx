import type { Note } from '../../../domain/notes';
import { MINUTE } from '../../../domain/time';
import { useFormat, useWorkspace } from '../../hooks/useSession';
import { useDeleteNoteMutation } from '../../store/subjectWorkApi';
import { IconButton, Pill, Txt } from '../common';
import { CardActions } from './CardActions';
import { DeleteButton } from './DeleteButton';
import { useOpenEditor } from './editorLink';
import { NoteFrame } from './NoteFrame';
import { serverPhotos } from './PhotoGrid';
import { SubjectLink } from './SubjectLink';

const LATE_FROM_MS = 5 * MINUTE;

function useByline({ createdAt, receivedAt, editedAt }: Note): string {
  const format = useFormat();
  const late = Date.parse(receivedAt) - Date.parse(createdAt) >= LATE_FROM_MS;
  return [
    format.dateTime(createdAt),
    late && `arrived ${format.clock(receivedAt)}`,
    editedAt && 'edited',
  ]
    .filter(Boolean)
    .join(' · ');
}

function OwnerActions({ note, mine }: { note: Note; mine: boolean }) {
  const openEditor = useOpenEditor();
  const [deleteNote] = useDeleteNoteMutation();
  const edit = () => openEditor({ ...note, noteId: note.id, taskTitle: undefined });
  return (
    <CardActions lead={mine && <Pill tone="good" label="Synced" />}>
      <IconButton label="Edit note" icon="pencil-outline" onPress={edit} />
      <DeleteButton
        noun="note"
        warning="The note and its photos will be removed for the whole team."
        onConfirm={() => deleteNote(note.id).unwrap()}
      />
    </CardActions>
  );
}

export function NoteCard({ note, showSubject }: { note: Note; showSubject?: boolean }) {
  const { user, isAdmin } = useWorkspace();
  const mine = note.authorId === user.id;
  const subject = note.subjectDeleted ? (
    <Txt variant="label" quiet>{`${note.subjectName} (deleted list)`}</Txt>
  ) : (
    <SubjectLink subject={note} tab="notes" />
  );
  return (
    <NoteFrame
      {...note}
      byline={useByline(note)}
      subject={showSubject && subject}
      photos={serverPhotos(note.photoKeys)}
    >
      {(mine || isAdmin) && <OwnerActions note={note} mine={mine} />}
    </NoteFrame>
  );
}
