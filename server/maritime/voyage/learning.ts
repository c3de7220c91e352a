import { SECOND } from '../../../domain/time';
import { HISTORY_IMPORTED } from '../history/signals';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import type { Habits } from './habits';
import { recentPorts } from './queries';

const LOOK_EVERY_MS = SECOND / 2;
const VESSELS_A_LOOK = 2000;

/** Changes whenever she arrives or leaves. */
const stampOf = ({ call }: LiveVessel) => call?.visitAt ?? call?.lastDepartedAt ?? undefined;

/** Keeps the habits in step with the stored port calls, a part of the fleet at a time. */
export function learnHabits({ db, fleet, log, signals }: Services, habits: Habits) {
  const learnedAt = new Map<number, number | undefined>();
  let next = 0;
  let looking: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  signals.on(HISTORY_IMPORTED, () => learnedAt.clear());

  async function look() {
    if (next >= fleet.all().length) next = 0;
    const changed = fleet
      .all()
      .slice(next, (next += VESSELS_A_LOOK))
      .filter(vessel => stampOf(vessel) !== learnedAt.get(vessel.key));
    if (changed.length === 0) return;

    const keys = changed.map(({ key }) => key);
    for (const { key, locodes } of await recentPorts(db, keys)) {
      const vessel = fleet.byKey(key);
      if (!vessel) continue;
      // The tracker knows of her newest visit a moment before the database does.
      const newest = vessel.call?.locode ?? vessel.call?.lastLocode ?? [];
      habits.learn(vessel, locodes.reverse().concat(newest));
      learnedAt.set(key, stampOf(vessel));
    }
  }

  function lookUnlessBusy() {
    looking ??= look()
      .catch(err => log.warn({ err }, 'port calls could not be read'))
      .finally(() => (looking = undefined));
    return looking;
  }

  return {
    async start() {
      timer = setInterval(lookUnlessBusy, LOOK_EVERY_MS);
      await lookUnlessBusy();
    },
    async stop() {
      clearInterval(timer);
      await looking;
    },
  };
}
