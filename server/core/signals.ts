import { randomUUID } from 'node:crypto';
import { SECOND } from '../../domain/time';
import type { Db, Pool, Transaction } from './database';
import type { Log } from './log';

const CHANNEL = 'roadstead_signals';

/** `detail` is undefined after a lost connection, when anything may have changed. */
type Listener = (detail: string | undefined) => void | Promise<void>;

interface Message {
  topic: string;
  detail?: string;
  sender?: string;
}

/** Tells every server process that something it keeps in memory has changed in the database. */
export interface Signals {
  on(topic: string, listener: Listener): void;
  /** Call after the commit. Resolves once this process's own listeners have finished. */
  send(topic: string, detail?: string): Promise<void>;
  close(): void;
}

/** For commands, which have no listeners. Inside a transaction it is delivered on commit. */
export async function notifyServers(db: Db, message: Message): Promise<void> {
  await db.query('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify(message)]);
}

export async function openSignals(pool: Pool, log: Log): Promise<Signals> {
  const self = randomUUID();
  const listeners = new Map<string, Listener[]>();
  let client: Transaction | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const deliver = async (topic: string, detail?: string) => {
    await Promise.all((listeners.get(topic) ?? []).map(listener => listener(detail)));
  };
  const deliverInBackground = (topic: string, detail?: string) =>
    deliver(topic, detail).catch(err => log.error({ err, topic }, 'signal listener failed'));

  function release() {
    client?.release(true);
    client = undefined;
  }

  async function listen() {
    const connection = await pool.connect();
    client = connection;
    if (closed) return release();
    connection.on('error', () => connection === client && listenAgain());
    connection.on('notification', ({ payload }) => {
      const { topic, detail, sender }: Message = JSON.parse(payload ?? '{}');
      if (sender !== self) void deliverInBackground(topic, detail);
    });
    await connection.query(`LISTEN ${CHANNEL}`);
  }

  function listenAgain() {
    release();
    clearTimeout(retry);
    if (closed) return;
    const catchUp = () => listeners.forEach((_, topic) => void deliverInBackground(topic));
    retry = setTimeout(() => listen().then(catchUp, listenAgain), SECOND);
  }

  await listen();
  return {
    on: (topic, listener) => listeners.set(topic, [...(listeners.get(topic) ?? []), listener]),
    async send(topic, detail) {
      await notifyServers(pool, { topic, detail, sender: self });
      await deliver(topic, detail);
    },
    close() {
      closed = true;
      clearTimeout(retry);
      release();
    },
  };
}
