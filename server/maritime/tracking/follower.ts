import type { Pool } from '../../core/database';
import { notifyServers } from '../../core/signals';
import { type Delivery, MAX_BATCH } from './intake';
import { postToInbox, selectInbox } from './queries';
import { FLEET_CHANGED, type FleetStore } from './store';

const MAX_INBOX = 4 * MAX_BATCH;

/** The part of a process that does not track: it hands its reports over, and reads the outcome. */
export class Follower {
  private parcels: { id: number; waiting: Delivery['waiting'] }[] = [];
  private lastParcelId = 0;
  private inboxSize = 0;

  constructor(
    private readonly db: Pool,
    private readonly store: FleetStore,
  ) {}

  get isAwaited(): boolean {
    return this.parcels.length > 0;
  }

  /** False while the tracker is too far behind to be given more. */
  async handOver(delivery: Delivery): Promise<boolean> {
    if (this.inboxSize >= MAX_INBOX) return false;
    if (delivery.reports.length > 0) {
      this.lastParcelId = await postToInbox(this.db, delivery.reports);
      delivery.reports = [];
      await notifyServers(this.db, { topic: FLEET_CHANGED });
    }
    const waiting = delivery.waiting.splice(0);
    if (waiting.length > 0) this.parcels.push({ id: this.lastParcelId, waiting });
    return true;
  }

  async follow(): Promise<void> {
    const inbox = await selectInbox(this.db);
    await this.store.follow(this.db);
    this.inboxSize = inbox.reduce((sum, { size }) => sum + size, 0);
    this.parcels = this.parcels.filter(parcel => {
      const isQueued = inbox.some(({ id }) => id === parcel.id);
      if (!isQueued) parcel.waiting.forEach(resolve => resolve());
      return isQueued;
    });
  }
}
