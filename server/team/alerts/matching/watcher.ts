import type { Services } from '../../../maritime/services';
import type { PendingWrite, Watcher } from '../../../maritime/tracking/watcher';
import { ACCESS_CHANGED } from '../../accounts/sessions';
import { LIST_CHANGED } from '../../lists/lists';
import { REGION_CHANGED } from '../../regions/regions';
import type { AlertMail } from '../events/mail';
import { type FiredEvent, insertEvents } from '../events/queries';
import { announceEvents } from '../events/relay';
import { RULE_CHANGED } from '../rules/rules';
import { Engine } from './engine';
import { openHandshake } from './handshake';
import type { Journal } from './journal';
import { storeMarks } from './queries';

function pendingWrite(journal: Journal, mail: AlertMail): PendingWrite | undefined {
  const { events, marks } = journal.take();
  if (events.length + marks.length === 0) return undefined;
  let stored: FiredEvent[] = [];
  return {
    async write(tx) {
      if (events.length > 0) stored = await insertEvents(tx, events);
      if (marks.length > 0) await storeMarks(tx, marks);
      await announceEvents(tx, stored);
    },
    afterCommit() {
      for (const { email, ownerId, event } of stored) if (email) mail.add(ownerId, event);
    },
  };
}

/** Matches the live feed against the rules, and keeps those in step with the database. */
export function alertWatcher(services: Services, mail: AlertMail): Watcher {
  const { signals, layers, fleet, log } = services;
  let engine: Engine | undefined;
  let loading = Promise.resolve();
  let outdated = false;

  /** Loads run one at a time, so that an older answer never overwrites a newer. */
  function inTurn(load: () => Promise<void> | undefined): Promise<void> {
    const done = loading.then(load);
    loading = done.catch(err => {
      outdated = true;
      log.warn({ err }, 'alert rules could not be loaded');
    });
    return done;
  }
  const follow = (changed?: string) => inTurn(() => engine?.follow(changed));

  const awaitTracker = openHandshake(signals, () => loading.then(() => fleet.isTracking()));
  async function putInForce(changed?: string) {
    await follow(changed);
    if (!fleet.isTracking()) await awaitTracker();
  }
  signals.on(RULE_CHANGED, putInForce);
  signals.on(REGION_CHANGED, putInForce);
  signals.on(LIST_CHANGED, teamAndList => putInForce(teamAndList?.split(' ')[1]));
  signals.on(ACCESS_CHANGED, follow);
  layers.onChange(() => (outdated = true));

  return {
    resume: () =>
      inTurn(async () => {
        const fresh = new Engine(services);
        await fresh.book.open();
        engine = fresh;
      }),
    onMove: (vessel, from, to) => engine?.move(vessel, from, to),
    onFact: (vessel, fact) => engine?.fact(vessel, fact),
    onMerge: (record, hull) => engine?.book.watches.merge(record, hull),
    onTick(now) {
      if (outdated) void follow();
      outdated = false;
      engine?.tick(now);
    },
    drain: () => engine && pendingWrite(engine.book.journal, mail),
  };
}
