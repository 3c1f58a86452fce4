import type { ManagerOptions, Socket, SocketOptions } from 'socket.io-client';

/** `io` of socket.io-client, or an in-memory stand-in. */
export type CreateSocket = (
  origin: string,
  options: Partial<ManagerOptions & SocketOptions>,
) => Socket;
