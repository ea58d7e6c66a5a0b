import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import type { Unsubscribe } from '../services';
import { createEmitter } from '../services/createEmitter';
import { useSessionStore } from '../store/sessionStore';
import type { SocketEvents } from '../types/api';

/** `refused` means that the server closed or declined the connection. */
type SocketState = 'connected' | 'lost' | 'refused';

const REFUSAL_RETRY_DELAY_MS = 5000;

const events = createEmitter<{ name: string; payload: unknown }>();
const states = createEmitter<SocketState>();

export const subscribeToSocketState = states.subscribe;

/** The subscription outlives any one connection. */
export function subscribeToSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  listener: (payload: SocketEvents[Name]) => void,
): Unsubscribe {
  return events.subscribe(event => {
    if (event.name === name) {
      listener(event.payload as SocketEvents[Name]);
    }
  });
}

function createSocket(serverUrl: string): Socket {
  // Socket.IO would take the path of `serverUrl` for a namespace.
  const [scheme, , host, ...pathSegments] = serverUrl.split('/');
  return io(`${scheme}//${host}`, {
    path: ['', ...pathSegments, 'socket.io'].join('/'),
    transports: ['websocket'],
    forceNew: true,
    auth: sendAuth => sendAuth({ token: useSessionStore.getState().token }),
  });
}

/** Keeps a socket to `serverUrl` open until the returned function is called. */
export function openSocket(serverUrl: string): Unsubscribe {
  const socket = createSocket(serverUrl);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleInterruption(): void {
    // Socket.IO reconnects by itself only while the socket is `active`.
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
    states.emit(socket.active ? 'lost' : 'refused');
  }

  function handleOnlineChange(isOnline: boolean): void {
    // A connection from before a network change can be dead without an error.
    if (isOnline) {
      socket.disconnect().connect();
    }
  }

  socket.onAny((name, payload) => events.emit({ name, payload }));
  socket.on('connect', () => states.emit('connected'));
  socket.on('connect_error', handleInterruption);
  socket.on('disconnect', reason => {
    if (reason !== 'io client disconnect') {
      handleInterruption();
    }
  });
  const unsubscribeFromOnline = onlineManager.subscribe(handleOnlineChange);

  return () => {
    unsubscribeFromOnline();
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
