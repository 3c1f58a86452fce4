import { useEffect, useEffectEvent, useMemo } from 'react';

import type { SocketConnection } from '../../api/SocketConnection';
import type { ServerEvents } from '../../api/socketEvents';
import { useAppDispatch } from '../hooks';

export function useSocket(): SocketConnection {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, { socket }) => socket), [dispatch]);
}

export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(event, payload => handleEvent(payload)), [socket, event]);
}
