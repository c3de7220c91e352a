import { setTimeout as sleep } from 'node:timers/promises';
import { JournalPacker } from '../history/packer';
import { watchSplits } from '../history/watcher';
import type { Services } from '../services';
import { Follower } from './follower';
import { type Delivery, Intake } from './intake';
import { RefusalCounts, registerMetrics } from './metrics';
import { Ownership } from './ownership';
import { FLEET_CHANGED } from './store';
import { Tracker } from './tracker';
import type { Watcher } from './watcher';
import { Watchers } from './watchers';

const TURN_MS = 250;
const AWAITED_TURN_MS = 20;
const RETRY_MS = 500;
const RETRIES_WHEN_STOPPING = 10;

/** The loop that keeps this process's fleet current, as the tracker or as a follower. */
export class Engine {
  readonly intake: Intake;
  private readonly ownership: Ownership;
  private readonly tracker: Tracker;
  private readonly follower: Follower;
  private readonly packer: JournalPacker;
  /** Taken from the intake, and kept until it is safe in the database. */
  private delivery: Delivery | undefined;
  private running: Promise<void> | undefined;
  private stopping = false;
  private hurried = false;
  private wake = () => {};

  constructor(
    private readonly services: Services,
    steps: Watcher[],
  ) {
    const { db, log, now, metrics, signals } = services;
    const { store } = services.fleet;
    const refusals = new RefusalCounts();
    const watchers = new Watchers([watchSplits(), ...steps], log);
    const countBatch = registerMetrics(metrics, {
      refusals,
      queued: () => this.intake.size + (this.delivery?.reports.length ?? 0),
      isTracking: () => this.ownership.isTracker,
      watcherFaults: () => watchers.faults,
    });
    this.intake = new Intake(refusals.add, () => this.hurry());
    this.ownership = new Ownership(services, this.intake);
    this.follower = new Follower(db, store);
    this.packer = new JournalPacker(services);
    this.tracker = new Tracker({
      db,
      now,
      store,
      watchers,
      refuse: refusals.add,
      onWrite: () => this.intake.admitMore(),
      onCommit: (reports, positionsStored) => {
        countBatch(reports, positionsStored, now());
        this.packer.wrote(positionsStored);
      },
    });
    signals.on(FLEET_CHANGED, () => this.hurry());
  }

  async start(): Promise<void> {
    await this.ownership.start();
    this.running = this.run();
  }

  /** Closes the feeds and commits what was received. */
  async stop(): Promise<void> {
    await this.ownership.closeFeeds();
    this.stopping = true;
    this.hurry();
    await this.running;
    await this.packer.stop();
    this.ownership.release();
  }

  private hurry(): void {
    this.hurried = true;
    this.wake();
  }

  private async run(): Promise<void> {
    let retriesLeft = RETRIES_WHEN_STOPPING;
    const hasWork = () => this.intake.size > 0 || !!this.delivery?.reports.length;
    while (!this.stopping || (hasWork() && retriesLeft-- > 0)) {
      try {
        this.hurried = false;
        await this.takeTurn();
        await this.pause();
      } catch (err) {
        this.services.log.warn({ err }, 'the fleet could not be stored or read; trying again');
        await sleep(RETRY_MS);
      }
    }
  }

  private async takeTurn(): Promise<void> {
    const { isTracker } = this.ownership;
    this.services.fleet.store.isTracking = isTracker;
    const delivery = (this.delivery ??= this.intake.take());
    if ((await this.tracker.wasCommitted()) || (await this.deliver(delivery, isTracker))) {
      this.delivery = undefined;
      delivery.waiting.forEach(resolve => resolve());
    }
    this.intake.admitMore();
    if (!isTracker || this.follower.isAwaited) await this.follower.follow();
  }

  private async deliver(delivery: Delivery, isTracker: boolean): Promise<boolean> {
    if (!isTracker) return this.follower.handOver(delivery);
    await this.tracker.commit(delivery.reports);
    return true;
  }

  private async pause(): Promise<void> {
    if (this.hurried) return;
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>(resolve => {
      this.wake = resolve;
      timer = setTimeout(resolve, this.follower.isAwaited ? AWAITED_TURN_MS : TURN_MS);
    });
    clearTimeout(timer);
  }
}
