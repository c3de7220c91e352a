import express from 'express';
import { once } from 'node:events';
import { Server } from 'socket.io';

/**
 * A scripted stand-in for the server. `script` maps "GET /path" to an answer, or to a function of
 * the request; a test changes it as it goes, and emits events. Anything else is an empty page.
 */
export async function startStandIn(script = {}) {
  const calls = [];
  const http = express()
    .use(express.json(), (request, response) => {
      const key = `${request.method} ${request.path}`;
      calls.push({ key, query: request.query, body: request.body, headers: request.headers });
      const entry = script[key] ?? { items: [], next: null };
      const answer = typeof entry === 'function' ? entry(request) : entry;
      response
        .set('X-Roadstead', '1')
        .status(answer?.error ? (answer.status ?? 400) : 200)
        .json(answer ?? {});
    })
    .listen(0, '127.0.0.1');
  const io = new Server(http);
  await once(http, 'listening');

  return {
    address: `http://127.0.0.1:${http.address().port}`,
    script,
    calls,
    /** Waits for the app's socket, then sends it an event. */
    async emit(name, payload) {
      if (io.sockets.sockets.size === 0) await once(io, 'connection');
      io.emit(name, payload);
    },
    async close() {
      const closed = io.close();
      http.closeAllConnections();
      await closed;
    },
  };
}
