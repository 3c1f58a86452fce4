import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { API_URL } from './environment';

export async function createDirectChat(rider, peer) {
  return (await rider.api.post('/chats/direct', { userId: peer.user.id })).id;
}

/** Sends `texts` in order over the rider's own socket. */
export async function sendMessages(rider, chatId, texts) {
  const auth = { token: rider.tokens.accessToken };
  const socket = io(API_URL, { auth, transports: ['websocket'], forceNew: true });
  try {
    for (const text of texts) {
      const payload = { id: randomUUID(), chatId, text };
      const { error } = await socket.timeout(20_000).emitWithAck('message:send', payload);
      if (error) {
        throw new Error(`message:send was refused with ${error.code}`);
      }
    }
  } finally {
    socket.disconnect();
  }
}
