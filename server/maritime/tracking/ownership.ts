import { hostname } from 'node:os';
import { SECOND } from '../../../domain/time';
import { rows, type Transaction } from '../../core/database';
import type { Core } from '../../core/services';
import { type FeedSink, openFeed } from '../ais/feeds';

const TRACKER = 'tracker';
const CHECK_MS = SECOND;

/** A UDP address is listened on, so on another machine it is another feed. */
const lockNameOf = (feed: string) => (feed.startsWith('udp:') ? `${feed} on ${hostname()}` : feed);

/**
 * Bids for the tracker's role and for each feed, by advisory lock. While the database is out of
 * reach, a process keeps what it had: two owners for a moment do no harm, and none would lose data.
 */
export class Ownership {
  isTracker = false;
  private readonly openFeeds = new Map<string, () => void>();
  private session: Transaction | undefined;
  private timer: NodeJS.Timeout | undefined;
  private bidding: Promise<void> | undefined;
  private retired = false;

  constructor(
    private readonly core: Core,
    private readonly sink: FeedSink,
  ) {}

  start(): Promise<void> {
    this.bidding = this.bid()
      .catch(() => this.release())
      .then(() => {
        if (!this.retired) this.timer = setTimeout(() => void this.start(), CHECK_MS);
      });
    return this.bidding;
  }

  async closeFeeds(): Promise<void> {
    this.retired = true;
    clearTimeout(this.timer);
    await this.bidding;
    this.openFeeds.forEach(close => close());
  }

  release(): void {
    this.session?.release(true);
    this.session = undefined;
  }

  private async bid(): Promise<void> {
    const { db, log, settings } = this.core;
    if (!this.session) {
      this.session = await db.connect();
      // Frees the locks of a process that hangs or whose machine has vanished.
      await this.session.query(`SET idle_session_timeout = '8s'`);
    }
    const won = await rows<{ name: string }>(
      this.session,
      'SELECT name FROM unnest($1::text[]) name WHERE pg_try_advisory_lock(hashtextextended(name, 0))',
      [[TRACKER, ...settings.AIS_FEEDS.map(lockNameOf)]],
    );
    const owns = (wanted: string) => won.some(({ name }) => name === wanted);
    if (owns(TRACKER) && !this.isTracker) log.info('this process now tracks the fleet');
    this.isTracker = owns(TRACKER);
    for (const feed of settings.AIS_FEEDS) this.setOpen(feed, owns(lockNameOf(feed)));
  }

  private setOpen(feed: string, isOwned: boolean): void {
    const close = this.openFeeds.get(feed);
    if (isOwned && !close) this.openFeeds.set(feed, openFeed(feed, this.sink, this.core));
    if (isOwned || !close) return;
    close();
    this.openFeeds.delete(feed);
  }
}
