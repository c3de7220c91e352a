import { LRUCache } from 'lru-cache';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../../domain/time';
import type { Core } from '../../core/services';
import { NmeaReader } from './reader';
import type { ReportSink } from './reports';

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 10 * SECOND;
const MAX_UDP_SENDERS = 1000;
const UDP_BUFFER_BYTES = 4 * 1024 * 1024;

export interface FeedSink extends ReportSink {
  isFull(): boolean;
  /** Resolves when there is room for more. */
  room(): Promise<void>;
}

interface Connection extends Pick<Core, 'settings' | 'now'> {
  host: string;
  port: number;
  sink: FeedSink;
  signal: AbortSignal;
  onData(): void;
}

async function readTcp({ host, port, sink, signal, settings, now, onData }: Connection) {
  const socket = connect({ host, port });
  const close = () => socket.destroy();
  const giveUpOnSilence = () =>
    setTimeout(
      () => socket.destroy(new Error('The feed is silent')),
      settings.FEED_SILENCE_SECONDS * SECOND,
    );
  const reader = new NmeaReader(sink);
  let silence = giveUpOnSilence();
  signal.addEventListener('abort', close);
  try {
    for await (const chunk of socket) {
      clearTimeout(silence);
      onData();
      reader.write(chunk, now());
      await sink.room();
      silence = giveUpOnSilence();
    }
  } finally {
    clearTimeout(silence);
    signal.removeEventListener('abort', close);
    reader.end(now());
  }
}

async function readUdp({ host, port, sink, signal, now, onData }: Connection) {
  const type = isIPv6(host) ? 'udp6' : 'udp4';
  const socket = createSocket({ type, recvBufferSize: UDP_BUFFER_BYTES });
  const readers = new LRUCache<string, NmeaReader>({
    max: MAX_UDP_SENDERS,
    memoMethod: () => new NmeaReader(sink),
  });
  socket.on('message', (datagram, sender) => {
    onData();
    if (sink.isFull()) sink.refuse('overload');
    else readers.memo(sender.address).writeDatagram(datagram, now());
  });
  try {
    await once(socket.bind(port, host), 'close', { signal });
  } finally {
    socket.close();
  }
}

/** Reads a feed until the returned function is called, connecting again whenever it fails. */
export function openFeed(feed: string, sink: FeedSink, core: Core): () => void {
  const { log, settings, now } = core;
  const { protocol, hostname, port } = new URL(feed);
  const read = protocol === 'udp:' ? readUdp : readTcp;
  const address = { host: hostname.replace(/^\[|\]$/g, ''), port: Number(port) };
  const closing = new AbortController();
  const { signal } = closing;

  async function keepReading() {
    let retryMs = FIRST_RETRY_MS;
    const onData = () => (retryMs = FIRST_RETRY_MS);
    while (!signal.aborted) {
      const reason = await read({ ...address, sink, signal, settings, now, onData }).then(
        () => 'The provider closed the connection',
        (error: NodeJS.ErrnoException) => error.message || error.code,
      );
      if (signal.aborted) return;
      log.warn({ feed, reason, retryMs }, 'AIS feed lost');
      await sleep(retryMs, undefined, { ref: false });
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
  }

  void keepReading();
  return () => closing.abort();
}
