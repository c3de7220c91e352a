import { useFailureBanner } from '../../hooks/useBanner';
import { useFormat, useReachable, useWorkspace } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { QueuedNote } from '../../services/unsentNotes';
import { hasFailed } from '../../store/outbox';
import { dequeueNote, retryNote } from '../../store/outboxActions';
import { Button, Notice, Pill, Txt } from '../common';
import { CardActions } from './CardActions';
import { DeleteButton } from './DeleteButton';
import { NoteFrame } from './NoteFrame';
import { ProgressBar } from './ProgressBar';
import { SubjectLink } from './SubjectLink';

function RetryButtons({ note }: { note: QueuedNote }) {
  const dispatch = useAppDispatch();
  const showFailure = useFailureBanner();
  const retry = (without?: string) => dispatch(retryNote(note, without)).catch(showFailure);
  const stuckAt = note.photos.findIndex(photo => photo.file === note.problem?.file);
  const holdsMore = note.photos.length > 1 || !!note.text || !!note.taskId;
  return (
    <>
      <Button kind="secondary" icon="refresh" label="Retry" onPress={retry} />
      {stuckAt >= 0 && holdsMore && (
        <Button
          kind="plain"
          label={`Leave out photo ${stuckAt + 1}`}
          onPress={() => retry(note.problem?.file)}
        />
      )}
    </>
  );
}

function PhotoProgress({ note: { id, photos } }: { note: QueuedNote }) {
  const sent = useAppSelector(({ outbox: { sending } }) =>
    sending?.id === id ? sending.photosSent : undefined,
  );
  if (sent === undefined) return null;
  const current = Math.min(Math.floor(sent) + 1, photos.length);
  const label = `Sending photo ${current} of ${photos.length}`;
  return <ProgressBar label={label} share={sent / photos.length} />;
}

export function QueuedNoteCard({ note, showSubject }: { note: QueuedNote; showSubject: boolean }) {
  const dispatch = useAppDispatch();
  const failed = hasFailed(note);
  const waiting = (
    <Txt variant="caption" quiet>
      {useReachable() ? 'On its way to the team.' : 'It will be sent when there is a connection.'}
    </Txt>
  );

  return (
    <NoteFrame
      {...note}
      authorName={useWorkspace().user.displayName}
      byline={useFormat().dateTime(note.writtenAt)}
      corner={
        failed ? <Pill tone="error" label="Failed" /> : <Pill tone="warning" label="Pending" />
      }
      subject={showSubject && <SubjectLink subject={note} tab="notes" />}
    >
      <PhotoProgress note={note} />
      {failed && <Notice tone="error" text={note.problem?.message} />}
      <CardActions lead={failed ? <RetryButtons note={note} /> : waiting}>
        <DeleteButton
          verb="Discard"
          noun="note"
          warning="It has not reached the team, and this device holds the only copy."
          onConfirm={() => dispatch(dequeueNote(note))}
        />
      </CardActions>
    </NoteFrame>
  );
}
