"""A Socket.IO client that records what it receives."""

import asyncio
from collections import defaultdict
from contextlib import asynccontextmanager
from uuid import uuid4

import socketio

EVENT_TIMEOUT_SECONDS = 15


class RecordingSocket:
    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.events = defaultdict(asyncio.Queue)
        self.client.on("*", lambda event, data: self.events[event].put_nowait(data))
        for event in ("disconnect", "connect_error"):
            self.client.on(event, self.events[event].put_nowait)

    async def receive(self, event):
        return await asyncio.wait_for(self.events[event].get(), EVENT_TIMEOUT_SECONDS)

    async def call(self, event, data):
        return await self.client.call(event, data, timeout=EVENT_TIMEOUT_SECONDS)

    async def send_message(self, chat_id, **fields):
        return await self.call("message:send", {"id": str(uuid4()), "chatId": chat_id} | fields)


@asynccontextmanager
async def open_socket(url, token, **options):
    socket = RecordingSocket()
    try:
        await socket.client.connect(
            url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
            **options,
        )
        yield socket
    finally:
        await socket.client.disconnect()
