import { test as base } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { runCommand } from '../../dev/command';
import { callersOf, openSandbox } from '../../dev/sandbox';
import { readSettings } from '../../server/core/settings';
import { realParts } from '../../server/parts';
import { start } from '../../server/start';

export { expect } from '@playwright/test';

/** The real server, in this process, on a database of its own. */
export async function startRoadstead(settings = {}, parts = {}) {
  const sandbox = await openSandbox(settings, process.env.TEMPLATE_DATABASE);
  const sockets = [];
  let skew = 0;
  const clock = {
    now: () => Date.now() + skew,
    advance: ms => (skew += ms),
    set: time => (skew = new Date(time).getTime() - Date.now()),
  };
  const launch = PORT =>
    start({
      ...realParts(readSettings({ ...sandbox.environment, PORT })),
      now: clock.now,
      ...parts,
    });
  let server = await launch('0');
  let running = true;

  async function stop() {
    if (running) await server.stop();
    running = false;
  }

  return {
    ...sandbox,
    ...callersOf(server.address, sandbox),
    clock,
    get server() {
      return server;
    },
    stop,
    /** Starts again at the same address, stopping first if need be. */
    async restart() {
      await stop();
      server = await launch(new URL(server.address).port);
      running = true;
    },
    /** Connects a person's socket. `events` fills with `[name, payload]`. */
    async listen(person) {
      const socket = io(person.address, {
        auth: { token: person.token },
        transports: ['websocket'],
        forceNew: true,
      });
      const events = [];
      sockets.push(socket.onAny((...event) => events.push(event)));
      await new Promise((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject),
      );
      const named = wanted =>
        events.filter(([name]) => name === wanted).map(([, payload]) => payload);
      return { socket, events, named };
    },
    command: (...args) => runCommand(sandbox.environment, ...args),
    /** Writes a scratch file and gives its path. */
    file(name, content) {
      writeFileSync(join(sandbox.folder, name), content);
      return join(sandbox.folder, name);
    },
    async close() {
      sockets.forEach(socket => socket.disconnect());
      await stop();
      await sandbox.close();
    },
  };
}

/** Gives each test a `roadstead`. `test.use({ settings, parts })` changes what it is handed. */
export const test = base.extend({
  settings: [{}, { option: true }],
  parts: [{}, { option: true }],
  roadstead: async ({ settings, parts }, use) => {
    const roadstead = await startRoadstead(settings, parts);
    await use(roadstead);
    await roadstead.close();
  },
});
