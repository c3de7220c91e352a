import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

/** An AIS provider's TCP port on loopback, for the server to dial. */
export async function openFeedServer() {
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    sockets.add(socket);
    socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    socket.setNoDelay().resume();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `tcp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    server,
    hasListener: () => sockets.size > 0,
    /** Waits for a listener, and for it to take the data. */
    async send(sentences: string[] | Buffer): Promise<void> {
      if (sockets.size === 0) await once(server, 'connection');
      const data = Array.isArray(sentences)
        ? sentences.map(line => `${line}\r\n`).join('')
        : sentences;
      await Promise.all([...sockets].map(socket => new Promise(done => socket.write(data, done))));
    },
    close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
export type FeedServer = Awaited<ReturnType<typeof openFeedServer>>;
