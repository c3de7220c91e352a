import { createWriteStream, existsSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { ZipFile } from 'yazl';
import { type Db, inTransaction, type Pool, rows } from '../core/database';
import type { MediaStore } from '../core/media';

/** Data that hangs on a team without a `team_id` of its own. */
const INDIRECT: Record<string, string> = {
  team: 'SELECT * FROM teams WHERE id = $1',
  people: `SELECT id, email, display_name FROM users
           WHERE id IN (SELECT user_id FROM members WHERE team_id = $1)`,
  list_items: `SELECT list_id, item_id FROM list_items
               WHERE list_id IN (SELECT id FROM lists WHERE team_id = $1) ORDER BY position`,
  support_messages: `SELECT * FROM support_messages
                     WHERE thread_id IN (SELECT id FROM support_threads WHERE team_id = $1)`,
};

async function jsonLines(db: Db, sql: string, value: unknown): Promise<string> {
  const found = await rows<{ line: string }>(
    db,
    `SELECT to_jsonb(r)::text AS line FROM (${sql}) r`,
    [value],
  );
  return found.map(({ line }) => `${line}\n`).join('');
}

/** Every table with a `team_id` is found in the catalogue, so a new one cannot be forgotten. */
async function readTables(db: Db, teamId: string): Promise<Record<string, string>> {
  const owned = await rows<{ name: string }>(
    db,
    `SELECT table_name AS name FROM information_schema.columns
     WHERE table_schema = current_schema() AND column_name = 'team_id'`,
  );
  const direct = owned.map(({ name }) => [
    name,
    `SELECT * FROM ${pg.escapeIdentifier(name)} WHERE team_id = $1`,
  ]);
  const tables: Record<string, string> = {};
  for (const [name, sql] of [...direct, ...Object.entries(INDIRECT)])
    tables[name] = await jsonLines(db, sql, teamId);

  // A vessel's id means nothing outside this server, so each one that is mentioned is spelt out.
  const mentioned = Object.values(tables).flatMap(
    text => text.match(/(?<=_id": "v)\d{1,9}(?=")/g) ?? [],
  );
  const vessels = `SELECT 'v' || key AS id, imo, mmsi, coalesce(register ->> 'name', broadcast ->> 'name') AS name FROM vessels WHERE key = ANY($1)`;
  return { ...tables, vessels: await jsonLines(db, vessels, [...new Set(mentioned)]) };
}

/** Writes a team's data and files as a zip, and answers the keys of any files that were missing. */
export async function exportTeam(
  pool: Pool,
  media: MediaStore,
  teamId: string,
  path: string,
): Promise<string[]> {
  const { tables, files } = await inTransaction(pool, async tx => {
    await tx.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    return {
      tables: await readTables(tx, teamId),
      files: await rows<{ key: string }>(tx, 'SELECT key FROM media WHERE team_id = $1', [teamId]),
    };
  });

  const zip = new ZipFile();
  const missing: string[] = [];
  for (const [name, text] of Object.entries(tables))
    zip.addBuffer(Buffer.from(text), `${name}.jsonl`);
  for (const { key } of files) {
    if (existsSync(media.pathOf(key)))
      zip.addFile(media.pathOf(key), `media/${key}`, { compress: false });
    else missing.push(key);
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(path, { flags: 'wx', mode: 0o600 }));
  return missing;
}
