import { useState } from 'react';
import { EmptyState, PagedList, useItems } from '../../components/common';
import { useOpenEditor } from '../../components/notes/editorLink';
import { NoteCard } from '../../components/notes/NoteCard';
import { SubjectChooser } from '../../components/notes/SubjectChooser';
import { UnsentNotes } from '../../components/notes/UnsentNotes';
import { useUnsent } from '../../components/notes/useUnsent';
import { Screen } from '../../components/Screen';
import { useWorkspace } from '../../hooks/useSession';
import { useNotesInfiniteQuery } from '../../store/subjectWorkApi';

export function TeamFeedScreen() {
  const { team } = useWorkspace();
  const query = useNotesInfiniteQuery({});
  const notes = useItems(query);
  const { queued, drafts } = useUnsent();
  const openEditor = useOpenEditor();
  const [choosing, setChoosing] = useState(false);
  const add = { label: 'Add note', onPress: () => setChoosing(true) };
  const hasUnsent = queued.length + drafts.length > 0;
  const empty = (
    <EmptyState
      icon="message-text-outline"
      title="No notes yet"
      text="Notes and photos on any vessel, port or list appear here for the whole team."
      action={add}
    />
  );

  return (
    <Screen fill title="Team feed" subtitle={team.name} actions={[{ ...add, icon: 'plus' }]}>
      <PagedList
        query={query}
        what="The feed"
        keyOf={note => note.id}
        renderCard={note => <NoteCard note={note} showSubject />}
        header={hasUnsent && <UnsentNotes arrived={notes} />}
        empty={hasUnsent ? <></> : empty}
      />
      {choosing && (
        <SubjectChooser
          title="What is the note about?"
          onPick={openEditor}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
