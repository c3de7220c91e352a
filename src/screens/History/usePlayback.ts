import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TimedPoint } from '../../../domain/map/replay';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time';

/** How much of the track passes in a second. */
const PACES = [MINUTE, 10 * MINUTE, HOUR, 6 * HOUR, DAY];
const LONGEST_USUAL_PLAY_SECONDS = 60;
const FRAME_MS = 50;

/** The time shown, which starts at the track's end. Playing from there begins again. */
export function usePlayback(track: TimedPoint[]) {
  const [start, end] = [track[0]?.at ?? 0, track[track.length - 1]?.at ?? 0];
  const [cursor, setCursor] = useState({ track, time: end, playing: false });
  const [chosenPace, setPace] = useState<number>();
  const usualPace = PACES.find(pace => (end - start) / pace <= LONGEST_USUAL_PLAY_SECONDS);
  const pace = chosenPace ?? usualPace ?? DAY;
  const time = cursor.track === track ? cursor.time : end;
  const playing = useIsFocused() && cursor.playing && time < end;

  useEffect(() => {
    if (!playing) return;
    let last = Date.now();
    const timer = setInterval(() => {
      const passed = ((Date.now() - last) / SECOND) * pace;
      last = Date.now();
      setCursor(old => ({ ...old, time: Math.min(end, old.time + passed) }));
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [playing, pace, end]);

  return {
    start,
    end,
    time,
    playing,
    pace,
    seek: (to: number) =>
      setCursor({ track, time: Math.max(start, Math.min(end, to)), playing: false }),
    toggle: () => setCursor({ track, time: time < end ? time : start, playing: !playing }),
    nextPace: () => setPace(PACES[(PACES.indexOf(pace) + 1) % PACES.length]),
  };
}

export type Playback = ReturnType<typeof usePlayback>;
