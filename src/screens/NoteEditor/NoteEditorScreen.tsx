import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import type { Subject, SubjectType } from '../../../domain/subjects';
import { vesselTitle } from '../../../domain/vessels/vessel';
import { Waiting } from '../../components/common';
import { serverPhotos } from '../../components/notes/PhotoGrid';
import { Screen } from '../../components/Screen';
import { useScreenParams } from '../../hooks/useScreen';
import { useWorkspace } from '../../hooks/useSession';
import { type Draft, draftKey, type DraftTarget, readDraft } from '../../services/unsentNotes';
import { useListQuery } from '../../store/listsApi';
import { usePortQuery } from '../../store/portsApi';
import { useNoteQuery } from '../../store/subjectWorkApi';
import { useVesselQuery } from '../../store/vesselsApi';
import { NoteForm } from './NoteForm';

/** Looks the name up only for an address that came without it. */
function useSubjectName(subject: Subject & { subjectName?: string }): string {
  const { subjectType, subjectId, subjectName } = subject;
  const idOf = (type: SubjectType) =>
    type === subjectType && !subjectName ? subjectId : skipToken;
  const vessel = useVesselQuery(idOf('vessel')).currentData;
  const port = usePortQuery(idOf('port')).currentData;
  const list = useListQuery(idOf('list')).currentData;
  return subjectName ?? (vessel && vesselTitle(vessel)) ?? (port ?? list)?.name ?? subjectId;
}

/** Gives nothing until the device's storage has answered. */
function useStoredDraft(key: string) {
  const [read, setRead] = useState<{ key: string; draft: Draft | undefined }>();
  useEffect(() => void readDraft(key).then(draft => setRead({ key, draft })), [key]);
  return read?.key === key ? read : undefined;
}

function useDraftTarget(): DraftTarget {
  const params = useScreenParams<'NoteEditor'>();
  const { user, team } = useWorkspace();
  const subjectName = useSubjectName(params);
  return useMemo(
    () => ({ ...params, subjectName, userId: user.id, teamId: team.id }),
    [params, subjectName, user.id, team.id],
  );
}

export function NoteEditorScreen() {
  const target = useDraftTarget();
  const { noteId, taskId } = target;
  const stored = useStoredDraft(draftKey(target));
  const query = useNoteQuery(noteId ?? skipToken);
  const note = query.currentData;
  const title = noteId ? 'Edit note' : taskId ? 'Complete task' : 'New note';

  if (!stored || (noteId && !note && !stored.draft)) {
    return (
      <Screen title={title} subtitle={target.subjectName}>
        <Waiting query={query} what="Editing a note" />
      </Screen>
    );
  }
  const original = { text: note?.text ?? '', photos: serverPhotos(note?.photoKeys ?? []) };
  return (
    <NoteForm
      key={stored.key}
      title={title}
      target={target}
      original={original}
      initial={stored.draft ?? original}
    />
  );
}
