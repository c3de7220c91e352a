import type { FeedSink } from '../ais/feeds';
import type { Refuse, Report } from '../ais/reports';

export const MAX_BATCH = 25_000;

/** Reports on their way to the database, and those who wait for them to get there. */
export interface Delivery {
  reports: Report[];
  waiting: (() => void)[];
}

const emptyDelivery = (): Delivery => ({ reports: [], waiting: [] });

/** The queue between this process's sources and its next batch. */
export class Intake implements FeedSink {
  private next = emptyDelivery();
  private blocked: (() => void)[] = [];

  constructor(
    readonly refuse: Refuse,
    /** Asks for the next batch to start without its usual pause. */
    private readonly hurry: () => void,
  ) {}

  get size(): number {
    return this.next.reports.length;
  }

  accept(report: Report): void {
    if (this.next.reports.push(report) === MAX_BATCH) this.hurry();
  }

  isFull(): boolean {
    return this.size >= MAX_BATCH;
  }

  async room(): Promise<void> {
    while (this.isFull()) await new Promise<void>(resolve => this.blocked.push(resolve));
  }

  /** Resolves once everything accepted so far has been committed. */
  committed(): Promise<void> {
    this.hurry();
    return new Promise(resolve => this.next.waiting.push(resolve));
  }

  take(): Delivery {
    const taken = this.next;
    this.next = emptyDelivery();
    return taken;
  }

  /** Best called as the database sets to work, so that decoding fills the wait. */
  admitMore(): void {
    this.blocked.splice(0).forEach(resume => resume());
  }
}
