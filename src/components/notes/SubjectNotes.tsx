import type { NamedSubject } from '../../../domain/subjects';
import { useNotesInfiniteQuery } from '../../store/subjectWorkApi';
import { useItems } from '../common';
import { useOpenEditor } from './editorLink';
import { NoteCard } from './NoteCard';
import { PanelList } from './PanelList';
import { UnsentNotes } from './UnsentNotes';
import { useUnsent } from './useUnsent';

const EMPTY = {
  icon: 'message-text-outline',
  title: 'No notes yet',
  text: 'Write a note or add photos, and your team sees them at once.',
} as const;

export function SubjectNotes({ subject }: { subject: NamedSubject }) {
  const query = useNotesInfiniteQuery(subject);
  const openEditor = useOpenEditor();
  const { queued, drafts } = useUnsent(subject);
  return (
    <PanelList
      query={query}
      what="Reading earlier notes"
      create={{ label: 'Add note', onPress: () => openEditor(subject) }}
      header={<UnsentNotes subject={subject} arrived={useItems(query)} />}
      empty={queued.length + drafts.length === 0 ? EMPTY : undefined}
      renderItem={note => <NoteCard note={note} />}
    />
  );
}
