import { SECOND } from '../../../domain/time';
import { HISTORY_IMPORTED } from '../history/signals';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import { waitForFleetWriter } from '../tracking/queries';
import type { DestinationIndex } from './destinationIndex';
import type { Habits } from './habits';
import { recentPorts } from './queries';

const TICK_INTERVAL_MS = SECOND / 2;
const BATCH_SIZE = 2000;

/** Changes whenever she arrives or leaves. */
const stampOf = ({ call }: LiveVessel) => call?.visitAt ?? call?.lastDepartedAt ?? undefined;

/** Updates `habits` from stored port calls and refreshes `destinationIndex`, one batch of vessels a tick. */
export function learnHabits(
  { db, fleet, log, signals }: Services,
  habits: Habits,
  destinationIndex: DestinationIndex,
) {
  const learnedAt = new Map<number, number | undefined>();
  let nextIndex = 0;
  let runningBatch: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  signals.on(HISTORY_IMPORTED, () => learnedAt.clear());

  function getChangedStamps(vessels: LiveVessel[]) {
    const changed = vessels.filter(vessel => stampOf(vessel) !== learnedAt.get(vessel.key));
    return new Map(changed.map(vessel => [vessel.key, stampOf(vessel)]));
  }

  async function loadHabits(stampsByKey: Map<number, number | undefined>) {
    for (const { key, locodes } of await recentPorts(db, [...stampsByKey.keys()])) {
      const vessel = fleet.byKey(key);
      if (!vessel) continue;
      habits.learn(vessel, locodes.reverse());
      learnedAt.set(key, stampsByKey.get(key));
    }
  }

  async function processBatch() {
    if (nextIndex >= fleet.all().length) nextIndex = 0;
    const batch = fleet.all().slice(nextIndex, nextIndex + BATCH_SIZE);
    nextIndex += BATCH_SIZE;
    for (const vessel of batch) destinationIndex.indexVessel(vessel);
    const stampsByKey = getChangedStamps(batch);
    if (stampsByKey.size === 0) return;
    // The in-memory state can be ahead of `port_calls` until the tracker commits.
    await waitForFleetWriter(db);
    await loadHabits(stampsByKey);
  }

  function processBatchUnlessBusy() {
    runningBatch ??= processBatch()
      .catch(err => log.warn({ err }, 'port calls could not be read'))
      .finally(() => (runningBatch = undefined));
  }

  return {
    async start() {
      // The tracker has not started, so the fleet in memory is committed and no lock is needed.
      await loadHabits(getChangedStamps(fleet.all().slice(0, BATCH_SIZE)));
      timer = setInterval(processBatchUnlessBusy, TICK_INTERVAL_MS);
    },
    async stop() {
      clearInterval(timer);
      await runningBatch;
    },
  };
}
