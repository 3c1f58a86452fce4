import { EventEmitter } from 'node:events';

import { buildMe } from './builders/users';

/** The part of socket.io-client's `Socket` that the app uses. */
class FakeSocket extends EventEmitter {
  connected = false;
  active = false;
  anyListeners = [];

  constructor(
    private server,
    private options,
  ) {
    super();
    this.connect();
  }

  onAny(listener) {
    this.anyListeners.push(listener);
  }

  connect() {
    this.active = true;
    this.options.auth(({ token }) => {
      if (!this.active || !this.server.isReachable) {
        return;
      }
      this.connected = this.active = !this.server.expiredTokens.includes(token);
      this.emit(this.connected ? 'connect' : 'connect_error', new Error('unauthorized'));
    });
  }

  disconnect({ willReconnect = false } = {}) {
    this.connected = false;
    this.active = willReconnect;
    this.emit('disconnect');
  }

  timeout(milliseconds) {
    const emitWithAck = (event, payload) =>
      new Promise((resolve, reject) => {
        const sendEvent = () => this.server.handleEvent(event, payload, resolve);
        if (this.connected) {
          sendEvent();
        } else {
          this.once('connect', sendEvent);
        }
        setTimeout(() => {
          this.off('connect', sendEvent);
          reject(new Error('operation has timed out'));
        }, milliseconds);
      });
    return { emitWithAck };
  }
}

/** An in-memory Socket.IO server. It stores each sent message once and echoes `message:new`. */
export class FakeSocketServer {
  messages = [];
  receivedEvents = [];
  expiredTokens = [];
  isReachable = true;
  /** The next send is stored, but neither acknowledged nor echoed. */
  losesNextResponse = false;
  /** Error codes that the next sends are refused with. */
  refusalCodes = [];
  private sockets = [];

  createSocket = (_origin, options) => {
    const socket = new FakeSocket(this, options);
    this.sockets.push(socket);
    return socket;
  };

  get connectedSockets() {
    return this.sockets.filter(socket => socket.connected);
  }

  emitEvent(event, payload) {
    for (const socket of this.connectedSockets) {
      socket.anyListeners.forEach(listener => listener(event, payload));
    }
  }

  setReachable(isReachable) {
    this.isReachable = isReachable;
    for (const socket of this.sockets.filter(({ active }) => active)) {
      if (isReachable) {
        socket.connect();
      } else {
        socket.disconnect({ willReconnect: true });
      }
    }
  }

  storeMessage({ id, chatId, text = null, photoUrl = null, width = null, height = null }, sender) {
    const message = this.messages.find(stored => stored.id === id) ?? {
      ...{ id, chatId, text, photoUrl, width, height, sender },
      senderId: sender.id,
      sequence: this.messages.length + 1,
      systemEvent: null,
      createdAt: new Date().toISOString(),
    };
    this.messages[message.sequence - 1] = message;
    return message;
  }

  /** Answers `GET /chats/{id}/messages`, with pages of `pageSize`. */
  listMessages({ after, cursor } = {}, pageSize = 50) {
    const matches =
      after === undefined
        ? this.messages.filter(({ sequence }) => sequence < Number(cursor ?? Infinity)).reverse()
        : this.messages.filter(({ sequence }) => sequence > after);
    const nextCursor = matches.length > pageSize ? String(matches[pageSize - 1].sequence) : null;
    return { items: matches.slice(0, pageSize), nextCursor };
  }

  handleEvent(event, payload, acknowledge) {
    this.receivedEvents.push({ event, payload });
    if (event !== 'message:send') {
      acknowledge({});
    } else if (this.refusalCodes.length > 0) {
      acknowledge({ error: { code: this.refusalCodes.shift() } });
    } else if (this.losesNextResponse) {
      this.losesNextResponse = false;
      this.storeMessage(payload, buildMe());
    } else {
      const message = this.storeMessage(payload, buildMe());
      this.emitEvent('message:new', message);
      acknowledge({ message });
    }
  }
}
