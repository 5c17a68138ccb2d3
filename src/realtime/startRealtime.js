import { focusManager, onlineManager } from '@tanstack/react-query';

import { api, resolveUrl } from '../api/client';
import { startChatSync } from './chatSync';
import { emitEvent } from './events';
import { startOutbox } from './outbox';
import { SocketClient } from './SocketClient';

async function createUrl() {
  const { token } = await api.post('/socket-tickets');
  return resolveUrl(`/ws?token=${token}`).replace(/^http/, 'ws');
}

/** Runs the socket, outbox and chat sync of `userId`; returns the function that stops them. */
export function startRealtime({ userId, createSocket }) {
  const client = new SocketClient({ createUrl, createSocket, onEvent: emitEvent });
  const followConnection = () => (onlineManager.isOnline() ? client.start() : client.stop());
  const stopFunctions = [
    startChatSync(userId),
    startOutbox({ userId, sendMessage: (payload) => client.sendMessage(payload) }),
    onlineManager.subscribe(followConnection),
    focusManager.subscribe((isFocused) => isFocused && followConnection()),
    () => client.stop(),
  ];
  followConnection();
  return () => stopFunctions.forEach((stop) => stop());
}
