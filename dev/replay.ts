import type { FeedServer } from './feedServer';

/** Plays a recorded NMEA log as if it were being received now. */
export async function replayLog(_file: string, _feed: FeedServer): Promise<void> {
  // SCAFFOLD
}
