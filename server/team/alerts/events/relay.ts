import type { Transaction } from '../../../core/database';
import type { Core } from '../../../core/services';
import { notifyServers } from '../../../core/signals';
import { eventsWithIds, type FiredEvent } from './queries';

const EVENTS_STORED = 'alert events';
/** NOTIFY refuses 8,000 bytes. */
const IDS_A_SIGNAL = 200;

/** Tells every process of the events once the transaction commits, in far fewer messages than events. */
export async function announceEvents(tx: Transaction, stored: FiredEvent[]): Promise<void> {
  for (let from = 0; from < stored.length; from += IDS_A_SIGNAL) {
    const ids = stored.slice(from, from + IDS_A_SIGNAL).map(({ event }) => event.id);
    await notifyServers(tx, { topic: EVENTS_STORED, detail: ids.join(' ') });
  }
}

/** Passes announced events, in order, to their owners' sockets in this process. */
export function relayEvents({ db, signals, rooms }: Core): void {
  let earlier = Promise.resolve();
  signals.on(EVENTS_STORED, ids => {
    // Signals were missed, so every app is made to fetch its feed.
    if (!ids) return rooms.toEveryone('alert:read', {});
    if (rooms.clientCount() === 0) return;
    const relayed = earlier.then(async () => {
      for (const { userId, ...event } of await eventsWithIds(db, ids.split(' '))) {
        rooms.toMemberHere({ teamId: event.teamId, userId }, 'alert:event', event);
      }
    });
    earlier = relayed.catch(() => {});
    return relayed;
  });
}
