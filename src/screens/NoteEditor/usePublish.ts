import { useCredentials } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { usePlatform } from '../../services/platform';
import type { Draft } from '../../services/unsentNotes';
import { uploadKeptPhoto } from '../../services/upload';
import { queueNote } from '../../store/outboxActions';
import { useEditNoteMutation } from '../../store/subjectWorkApi';

/** A new note joins the queue. An edit goes straight to the server, or stays a draft. */
export function usePublish(): (draft: Draft) => Promise<unknown> {
  const dispatch = useAppDispatch();
  const credentials = useCredentials();
  const device = usePlatform().photos;
  const [editNote] = useEditNoteMutation();

  return async ({ noteId, photos, ...draft }) => {
    const kept = photos.filter(photo => photo.file !== undefined);
    if (!noteId) return dispatch(queueNote({ ...draft, photos: kept }));

    const photoKeys = photos.flatMap(photo => photo.key ?? []);
    for (const { file } of kept) photoKeys.push(await uploadKeptPhoto(credentials, device, file));
    return editNote({ id: noteId, text: draft.text, photoKeys }).unwrap();
  };
}
