import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { MAX_NOTE_PHOTOS } from '../../../domain/notes';
import type { OfferedPhoto } from '../../services/devicePhotos';
import { messageOf } from '../../services/failure';
import type { NotePhoto } from '../../services/unsentNotes';

const leftOut = (count: number) =>
  `A note can have at most ${MAX_NOTE_PHOTOS} photos, so ${count} ${count === 1 ? 'was' : 'were'} left out.`;

/** The photos in the editor. Each is in the app's own storage before it is shown. */
export function useDraftPhotos(initial: NotePhoto[]) {
  const [photos, setPhotos] = useState(initial);
  const [preparing, setPreparing] = useState(0);
  const [problems, setProblems] = useState<string[]>([]);
  const room = MAX_NOTE_PHOTOS - photos.length - preparing;

  async function add(offered: OfferedPhoto[]) {
    const taken = offered.slice(0, room);
    setProblems(offered.length > room ? [leftOut(offered.length - room)] : []);
    setPreparing(count => count + taken.length);
    for (const photo of taken) {
      const file = `${uuid()}.jpg`;
      await photo.keepAs(file).then(
        () => setPhotos(held => [...held, { file }]),
        error => setProblems(known => [...known, messageOf(error)]),
      );
      setPreparing(count => count - 1);
    }
  }

  function remove(unwanted: NotePhoto) {
    setProblems([]);
    setPhotos(held => held.filter(photo => photo !== unwanted));
  }

  const report = (error: unknown) => setProblems([messageOf(error)]);
  return { photos, preparing, room, problem: problems.join('\n'), add, remove, report };
}
export type DraftPhotos = ReturnType<typeof useDraftPhotos>;
