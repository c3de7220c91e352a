import { type AlertEvent, ALERTS_PATH, eventPath } from '../../../../domain/alerts/events';
import { formatTimeAt } from '../../../../domain/format';
import { countOf } from '../../../../domain/text';
import { MINUTE, SECOND } from '../../../../domain/time';
import type { Core } from '../../../core/services';
import { recipientsOf } from './queries';

/** A burst is over after this pause, or once it has lasted the longest time. */
const PAUSE_MS = 1.5 * SECOND;
const LONGEST_BURST_MS = MINUTE;
const RETRY_AFTER_MS = [3 * SECOND, 30 * SECOND, 5 * MINUTE, 30 * MINUTE];
const MOST_LISTED = 50;

interface Burst {
  events: AlertEvent[];
  beganAt: number;
  failures: number;
  timer?: NodeJS.Timeout;
}

function compose(events: AlertEvent[], { settings, now }: Core) {
  const headline = ({ vesselName, detail }: AlertEvent) => `${vesselName}: ${detail}`;
  const entry = (event: AlertEvent) =>
    [
      headline(event),
      formatTimeAt(event.occurredAt, 0, now()),
      settings.PUBLIC_URL + eventPath(event),
    ].join('\n');
  const more = (listed: number) => countOf(events.length - listed, 'more alert');
  return {
    subject: headline(events[0]) + (events.length > 1 ? `, and ${more(1)}` : ''),
    text: [
      ...events.slice(0, MOST_LISTED).map(entry),
      ...(events.length > MOST_LISTED ? [`And ${more(MOST_LISTED)}.`] : []),
      `See every alert, or change which are mailed:\n${settings.PUBLIC_URL}${ALERTS_PATH}\n`,
    ].join('\n\n'),
  };
}

/** Mails each owner's events, a burst at a time. Nothing is stored: the feed is the record. */
export class AlertMail {
  private readonly bursts = new Map<string, Burst>();
  private readonly sending = new Set<Promise<void>>();
  private closed = false;

  constructor(private readonly core: Core) {}

  add(ownerId: string, event: AlertEvent): void {
    const burst = this.bursts.get(ownerId) ?? { events: [], beganAt: Date.now(), failures: 0 };
    burst.events.push(event);
    const mayWait = burst.failures === 0 && Date.now() - burst.beganAt < LONGEST_BURST_MS;
    if (mayWait) this.schedule(ownerId, burst, PAUSE_MS);
  }

  /** Sends what is waiting. */
  async close(): Promise<void> {
    this.closed = true;
    for (const [ownerId, burst] of this.bursts) this.dispatch(ownerId, burst);
    await Promise.all(this.sending);
  }

  private schedule(ownerId: string, burst: Burst, delayMs: number): void {
    clearTimeout(this.bursts.get(ownerId)?.timer);
    burst.timer = setTimeout(() => this.dispatch(ownerId, burst), delayMs);
    this.bursts.set(ownerId, burst);
  }

  private dispatch(ownerId: string, burst: Burst): void {
    clearTimeout(burst.timer);
    this.bursts.delete(ownerId);
    const attempt = this.send(burst.events)
      .catch(err => this.retry(ownerId, burst, err))
      .finally(() => this.sending.delete(attempt));
    this.sending.add(attempt);
  }

  private async send(events: AlertEvent[]): Promise<void> {
    const recipients = await recipientsOf(
      this.core.db,
      events.map(({ id }) => id),
    );
    if (recipients.length === 0) return;
    const standing = new Set(recipients.map(({ id }) => id));
    const mail = compose(
      events.filter(({ id }) => standing.has(id)),
      this.core,
    );
    await this.core.mailer.send({ to: recipients[0].email, ...mail });
  }

  private retry(ownerId: string, burst: Burst, err: unknown): void {
    const delayMs = this.closed ? undefined : RETRY_AFTER_MS.at(burst.failures++);
    this.core.log.warn({ err, retryInMs: delayMs }, 'alert mail failed');
    if (delayMs === undefined) return;
    burst.events = burst.events.concat(this.bursts.get(ownerId)?.events ?? []);
    this.schedule(ownerId, burst, delayMs);
  }
}
