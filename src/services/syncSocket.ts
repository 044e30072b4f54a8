import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 60_000;

export interface SyncSocket {
  /**
   * Calls `onSyncRequired` whenever the server may have changes for this device.
   * Returns the function that disconnects.
   */
  connect(token: string, onSyncRequired: () => void): () => void;
}

export function createSyncSocket(apiUrl: string): SyncSocket {
  return {
    connect(token, onSyncRequired) {
      // Socket.IO would read a path in the URL as a namespace.
      const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
      const socket = io(origin, {
        path: pathname,
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      socket.on('sync_required', onSyncRequired);
      // The server does not repeat the events that it sent before a connection opened.
      socket.on('connect', onSyncRequired);
      return () => socket.disconnect();
    },
  };
}
