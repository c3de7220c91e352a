import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { usePlatform } from '../../services/platform';
import { type Draft, releasePhotos, removeDraft, storeDraft } from '../../services/unsentNotes';
import { refreshOutbox } from '../../store/outboxActions';

const NOT_SAVED = 'This device has no room to save the draft. Free some space before you leave.';

export type NoteContent = Pick<Draft, 'text' | 'photos'>;

const fingerprint = ({ text, photos }: NoteContent) => JSON.stringify([text.trim(), photos]);

/** Stores each change to a memoised draft at once, because the system may end the app at any moment. */
export function useDraftKeeping(draft: Draft, original: NoteContent) {
  const dispatch = useAppDispatch();
  const device = usePlatform().photos;
  const [failure, setFailure] = useState<string>();
  const [everHeld] = useState(() => new Set(draft.photos));
  const forgotten = useRef(false);
  const changed = fingerprint(draft) !== fingerprint(original);

  useEffect(() => {
    if (forgotten.current) return;
    draft.photos.forEach(photo => everHeld.add(photo));
    (changed ? storeDraft(draft) : removeDraft(draft)).then(
      () => setFailure(undefined),
      () => setFailure(NOT_SAVED),
    );
  }, [draft, changed, everHeld]);

  useEffect(
    () => () => {
      void dispatch(refreshOutbox());
      void releasePhotos(device, draft.userId, [...everHeld]);
    },
    [dispatch, device, draft.userId, everHeld],
  );

  async function forget() {
    forgotten.current = true;
    await removeDraft(draft);
    await dispatch(refreshOutbox());
  }
  return { changed, failure, forget };
}
