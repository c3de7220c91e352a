import { io } from 'socket.io-client';
import type { SocketEvent } from '../../domain/events';
import { SECOND } from '../../domain/time';

export interface SocketHandlers {
  onConnect(): void;
  onDrop(): void;
  onSignedOut(): void;
  onEvent(name: SocketEvent, payload: unknown): void;
}

/** Keeps one socket open until the returned function is called. */
export function openSocket(serverUrl: string, token: string, handlers: SocketHandlers): () => void {
  const socket = io(serverUrl, {
    auth: { token },
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelayMax: 3 * SECOND,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  function dropped() {
    handlers.onDrop();
    // Socket.IO does not retry by itself when it was the server that ended the connection.
    if (!socket.active) retry = setTimeout(() => socket.connect(), SECOND);
  }

  socket.on('connect', handlers.onConnect);
  socket.on('disconnect', dropped);
  socket.on('connect_error', error =>
    error.message === 'signed_out' ? handlers.onSignedOut() : dropped(),
  );
  socket.onAny(handlers.onEvent);

  return () => {
    clearTimeout(retry);
    socket.off().offAny().disconnect();
  };
}
