import { SECOND } from '../../domain/time';
import type { FeedServer } from '../feedServer';
import { positionSentence, staticSentence } from '../nmea';
import type { SimulatedShip } from './fleet';

const TICK_MS = 50;
/** A ship sends her static report with one position in this many. */
const STATIC_EVERY = 30;

/** Sends the ships' reports in turn, as NMEA, until the returned function is called. */
export function broadcast(ships: SimulatedShip[], feed: FeedServer, reportsPerSecond: number) {
  let sent = 0;
  let lastTick = Date.now();
  const timer = setInterval(() => {
    const now = Date.now();
    const due = Math.round((reportsPerSecond * Math.min(now - lastTick, SECOND)) / SECOND);
    const sentences: string[] = [];
    for (const end = sent + due; sent < end; sent++) {
      const index = sent % ships.length;
      const round = Math.floor(sent / ships.length);
      if ((index + round) % STATIC_EVERY === 0)
        sentences.push(staticSentence(ships[index].staticAt(now)));
      sentences.push(positionSentence(ships[index].positionAt(now)));
    }
    lastTick = now;
    if (feed.hasListener()) void feed.send(sentences);
  }, TICK_MS);

  return function stop(): { sent: number } {
    clearInterval(timer);
    return { sent };
  };
}
