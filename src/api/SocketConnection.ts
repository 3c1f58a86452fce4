import type { Socket } from 'socket.io-client';

import type { CreateSocket } from '../adapters/socket';
import type { ApiClient } from './ApiClient';
import { type ApiError, NETWORK_ERROR } from './errors';
import type { Acknowledgement, ClientEvents, ServerEvents } from './socketEvents';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const INITIAL_RECONNECT_DELAY_MS = 500;
const MAXIMUM_RECONNECT_DELAY_MS = 30_000;

type TokenSource = Pick<ApiClient, 'getAccessToken' | 'refreshAccessToken'>;
type Listener = (payload: never) => void;

/** Socket.IO reads a URL's path as a namespace, so the API's prefix goes into `path`. */
export function getSocketAddress(apiUrl: string): { origin: string; path: string } {
  const [scheme, , host, ...prefix] = apiUrl.split('/');
  return { origin: `${scheme}//${host}`, path: ['', ...prefix, 'socket.io'].join('/') };
}

/** The signed-in user's socket. Between `start` and `stop` it reconnects with backoff. */
export class SocketConnection {
  private readonly apiUrl: string;
  private readonly tokenSource: TokenSource;
  private readonly createSocket: CreateSocket;
  private readonly subscriptions = new Set<{ event: string; listener: Listener }>();
  private socket: Socket | undefined;
  private sentToken: string | undefined;
  private refusalCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(apiUrl: string, tokenSource: TokenSource, createSocket: CreateSocket) {
    this.apiUrl = apiUrl;
    this.tokenSource = tokenSource;
    this.createSocket = createSocket;
  }

  start(): void {
    this.stop();
    const { origin, path } = getSocketAddress(this.apiUrl);
    // A new socket each time, so that no buffered event crosses into another account.
    const socket = this.createSocket(origin, {
      path,
      forceNew: true,
      transports: ['websocket'],
      reconnectionDelay: INITIAL_RECONNECT_DELAY_MS,
      reconnectionDelayMax: MAXIMUM_RECONNECT_DELAY_MS,
      auth: async sendAuth => {
        this.sentToken = await this.tokenSource.getAccessToken().catch(() => undefined);
        sendAuth({ token: this.sentToken });
      },
    });
    this.socket = socket;
    socket.onAny((event, payload) => this.notifyListeners(event, payload));
    socket.on('connect', () => {
      this.refusalCount = 0;
      this.notifyListeners('connect', undefined);
    });
    socket.on('disconnect', () => this.reconnectAfterRefusal(socket, false));
    socket.on('connect_error', error =>
      this.reconnectAfterRefusal(socket, error.message === 'unauthorized'),
    );
  }

  stop(): void {
    const { socket } = this;
    this.socket = undefined;
    clearTimeout(this.reconnectTimer);
    socket?.disconnect();
  }

  /** Skips the remaining backoff delay, such as when the app returns to the foreground. */
  reconnectNow(): void {
    if (this.socket && !this.socket.connected) {
      this.start();
    }
  }

  /** Returns the unsubscribe function. A subscription outlives reconnections. */
  subscribe<Event extends keyof ServerEvents>(
    event: Event,
    listener: (payload: ServerEvents[Event]) => void,
  ): () => void {
    const subscription = { event, listener };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  /** Emits `event` and resolves its acknowledgement. Rejects with an `ApiError`. */
  async request<Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event]['payload'],
  ): Promise<ClientEvents[Event]['result']> {
    const { socket } = this;
    if (!socket) {
      throw NETWORK_ERROR;
    }
    const connectionId = socket.id;
    let acknowledgement: Acknowledgement<Event>;
    try {
      acknowledgement = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event, payload);
    } catch {
      // On a weak signal a dead connection looks open until the next heartbeat fails.
      if (socket === this.socket && socket.connected && socket.id === connectionId) {
        this.start();
      }
      throw NETWORK_ERROR;
    }
    if ('error' in acknowledgement) {
      throw { status: null, code: acknowledgement.error.code } satisfies ApiError;
    }
    return acknowledgement;
  }

  private notifyListeners(event: string, payload: unknown): void {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.event === event) {
        subscription.listener(payload as never);
      }
    }
  }

  /** socket.io-client retries network failures itself, but not what the server closed or refused. */
  private reconnectAfterRefusal(socket: Socket, isTokenRejected: boolean): void {
    if (socket !== this.socket || socket.active) {
      return;
    }
    const delay = Math.min(
      INITIAL_RECONNECT_DELAY_MS * 2 ** this.refusalCount,
      MAXIMUM_RECONNECT_DELAY_MS,
    );
    this.refusalCount += 1;
    clearTimeout(this.reconnectTimer);
    // The jitter spreads the clients of a restarted server over time.
    this.reconnectTimer = setTimeout(async () => {
      if (isTokenRejected) {
        // A refused refresh signs out, which stops this socket. Any other failure is retried.
        await this.tokenSource.refreshAccessToken(this.sentToken).catch(() => undefined);
      }
      if (socket === this.socket) {
        socket.connect();
      }
    }, delay * Math.random());
  }
}
