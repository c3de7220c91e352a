import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { SocketEvent } from '../../domain/events';
import type { Pool } from './database';
import type { Gate, Identity, Member } from './http/access';
import type { Log } from './log';

/** Socket events for signed-in clients, whichever process they are connected to. */
export interface Rooms {
  attach(http: HttpServer): void;
  toTeam(teamId: string, event: SocketEvent, payload: object): void;
  toUser(userId: string, event: SocketEvent, payload: object): void;
  /** Reaches only this process's clients: for use in a signal's listener, which every process runs. */
  toMemberHere(
    member: Pick<Member, 'teamId' | 'userId'>,
    event: SocketEvent,
    payload: object,
  ): void;
  toEveryone(event: SocketEvent, payload: object): void;
  /** Brings this process's sockets of a user, or of everyone, in line with the database. */
  review(userId?: string): Promise<void>;
  clientCount(): number;
  close(): Promise<void>;
}

const teamRoom = (teamId: string) => `team:${teamId}`;
const userRoom = (userId: string) => `user:${userId}`;
const roomsOf = ({ userId, roles }: Identity) => [
  userRoom(userId),
  ...Object.keys(roles).map(teamRoom),
];

/** The adapter does not release its LISTEN client when the connection ends, which leaks a pool slot. */
function createAdapterPool(pool: Pool): Pool {
  async function connect() {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    return client;
  }
  return { connect, query: pool.query.bind(pool) } as Pool;
}

export function openRooms(pool: Pool, gate: Gate, log: Log): Rooms {
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: 10_000,
    destroyUpgrade: false,
    adapter: createAdapter(createAdapterPool(pool), {
      errorHandler: err => log.warn({ err }, 'socket relay failed'),
    }),
  });
  const identify = (token: unknown) => (typeof token === 'string' ? gate(token) : undefined);
  function socketsOf(userId?: string) {
    const { adapter, sockets } = io.sockets;
    const ids = userId ? (adapter.rooms.get(userRoom(userId)) ?? []) : sockets.keys();
    return [...ids].flatMap(id => sockets.get(id) ?? []);
  }

  io.use(async (socket, next) => {
    try {
      const identity = await identify(socket.handshake.auth.token);
      if (identity) await socket.join(roomsOf(identity));
      next(identity ? undefined : new Error('signed_out'));
    } catch (err) {
      log.warn({ err }, 'socket handshake failed');
      next(new Error('unavailable'));
    }
  });

  return {
    attach: http => io.attach(http),
    toTeam: (teamId, event, payload) => io.to(teamRoom(teamId)).emit(event, { teamId, ...payload }),
    toUser: (userId, event, payload) => io.to(userRoom(userId)).emit(event, payload),
    toMemberHere({ teamId, userId }, event, payload) {
      const socketIds = socketsOf(userId)
        .filter(socket => socket.rooms.has(teamRoom(teamId)))
        .map(socket => socket.id);
      // `to([])` would address every socket.
      if (socketIds.length > 0) io.local.to(socketIds).emit(event, { teamId, ...payload });
    },
    toEveryone: (event, payload) => io.emit(event, payload),
    async review(userId) {
      for (const socket of socketsOf(userId)) {
        const identity = await identify(socket.handshake.auth.token);
        if (!identity) {
          socket.disconnect();
          continue;
        }
        const allowed = [socket.id, ...roomsOf(identity)];
        for (const room of [...socket.rooms]) if (!allowed.includes(room)) await socket.leave(room);
        await socket.join(allowed);
      }
    },
    clientCount: () => io.sockets.sockets.size,
    close: () => io.close(),
  };
}
