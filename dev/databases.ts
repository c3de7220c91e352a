import { existsSync } from 'node:fs';
import pg from 'pg';
import { execute, openPool, type Pool } from '../server/core/database';
import { OperatorError } from '../server/core/errors';
import { createLog } from '../server/core/log';
import { loadEnvironment } from '../server/core/settings';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

function serverUrl(): string {
  const socket = SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.5432`));
  const local = socket ? `postgres:///postgres?host=${socket}` : 'postgres://localhost/postgres';
  return loadEnvironment().DATABASE_URL || local;
}

/** A database on the server that DATABASE_URL names. The database that it names is never used. */
export function databaseUrl(name: string): string {
  const url = new URL(serverUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer<Result>(work: (db: Pool) => Promise<Result>): Promise<Result> {
  const db = openPool(databaseUrl('postgres'), createLog({ LOG_LEVEL: 'silent' }));
  try {
    return await work(db);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `PostgreSQL could not be used (${message || code}): set DATABASE_URL to a role that may ` +
        'create databases, in the form postgres://user:password@localhost:5432/postgres',
    );
  } finally {
    await db.end();
  }
}

const terminateOwnConnections = (db: Pool, name: string) =>
  db.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
    [name],
  );

/** Refusing connections also terminates the open ones, as a database outage does. */
export const setConnectionsAllowed = (name: string, isAllowed: boolean) =>
  onServer(async db => {
    await db.query(`ALTER DATABASE ${pg.escapeIdentifier(name)} ALLOW_CONNECTIONS ${isAllowed}`);
    if (!isAllowed) await terminateOwnConnections(db, name);
  });

/** Answers whether the database is new. */
export const ensureDatabase = (name: string, template = 'template0') =>
  onServer(async db => {
    if (await execute(db, 'SELECT FROM pg_database WHERE datname = $1', [name])) return false;
    const [quotedName, quotedTemplate] = [name, template].map(pg.escapeIdentifier);
    await db.query(`CREATE DATABASE ${quotedName} TEMPLATE ${quotedTemplate} ENCODING 'UTF8'`);
    return true;
  });

/** `WITH (FORCE)` fails for a role without superuser rights while autovacuum is connected. */
export const dropDatabase = (name: string) =>
  onServer(async db => {
    await terminateOwnConnections(db, name);
    await db.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
