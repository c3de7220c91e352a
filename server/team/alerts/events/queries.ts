import type { AlertEvent } from '../../../../domain/alerts/events';
import { type Db, execute, row, rows } from '../../../core/database';
import type { Member } from '../../../core/http/access';
import { PAGE_LIMIT } from '../../../core/paging';

export interface FiredEvent {
  event: AlertEvent;
  ownerId: string;
  /** Names the visit, stay, crossing or voyage that may fire only once. */
  occasion: string;
  email: boolean;
}

/** Stores the events that have not fired before and whose rule still stands, and gives those. */
export async function insertEvents(db: Db, fired: FiredEvent[]): Promise<FiredEvent[]> {
  const stored = await rows<{ id: string }>(
    db,
    `INSERT INTO alert_events (id, team_id, owner_id, rule_id, vessel_id, occasion, vessel_name, imo,
       trigger, occurred_at, detail)
     SELECT fired.id, rule.team_id, owner_id, rule.id, "vesselId", occasion, "vesselName", imo,
       fired.trigger, "occurredAt", detail
     FROM json_to_recordset($1) AS fired (place integer, id uuid, "ruleId" uuid, "vesselId" text,
       occasion text, "vesselName" text, imo integer, trigger text, "occurredAt" timestamptz,
       detail text)
     JOIN alert_rules rule ON rule.id = "ruleId"
     JOIN members ON (members.team_id, user_id) = (rule.team_id, owner_id)
     ORDER BY place FOR KEY SHARE OF members
     ON CONFLICT DO NOTHING RETURNING id`,
    [JSON.stringify(fired.map(({ event, occasion }, place) => ({ ...event, occasion, place })))],
  );
  const ids = new Set(stored.map(({ id }) => id));
  return fired.filter(({ event }) => ids.has(event.id));
}

const COLUMNS = `id, team_id AS "teamId", rule_id AS "ruleId", vessel_id AS "vesselId",
  vessel_name AS "vesselName", imo, trigger, occurred_at AS "occurredAt", detail, read`;

export const eventsWithIds = (db: Db, ids: string[]) =>
  rows<AlertEvent & { userId: string }>(
    db,
    `SELECT ${COLUMNS}, owner_id AS "userId" FROM alert_events WHERE id = ANY($1) ORDER BY position`,
    [ids],
  );

interface EventFilter {
  unread: boolean;
  before?: [occurredAt: string, position: number];
}

export const listEvents = (db: Db, { teamId, userId }: Member, { unread, before }: EventFilter) =>
  rows<AlertEvent & { position: number }>(
    db,
    `SELECT ${COLUMNS}, position FROM alert_events
     WHERE team_id = $1 AND owner_id = $2 AND NOT ($3 AND read)
       AND ($4::timestamptz IS NULL OR (occurred_at, position) < ($4, $5))
     ORDER BY occurred_at DESC, position DESC LIMIT ${PAGE_LIMIT}`,
    [teamId, userId, unread, before?.[0], before?.[1]],
  );

export const countUnread = (db: Db, { teamId, userId }: Member) =>
  row<{ count: number }>(
    db,
    'SELECT count(*) FROM alert_events WHERE team_id = $1 AND owner_id = $2 AND NOT read',
    [teamId, userId],
  );

export const markRead = (db: Db, { teamId, userId }: Member, ids: string[] | undefined) =>
  execute(
    db,
    `UPDATE alert_events SET read = true
     WHERE team_id = $1 AND owner_id = $2 AND NOT read AND ($3::uuid[] IS NULL OR id = ANY($3))`,
    [teamId, userId, ids],
  );

/** Where to mail each event. One whose owner has left the team is missing. */
export const recipientsOf = (db: Db, eventIds: string[]) =>
  rows<{ id: string; email: string }>(
    db,
    `SELECT event.id, email FROM alert_events event JOIN users ON users.id = owner_id
     WHERE event.id = ANY($1)`,
    [eventIds],
  );
