"""A Redis server that belongs to one test module, which may stop and start it."""

import asyncio
import subprocess
from contextlib import suppress

from redis import RedisError
from redis.asyncio import Redis

from tests.processes import START_TIMEOUT_SECONDS, find_free_port, stop_process


class RedisServer:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self._process = None
        self.url = f"redis://127.0.0.1:{self._port}"

    async def start(self):
        """Does nothing while the server runs."""
        if self._process is not None:
            return
        self._process = await asyncio.create_subprocess_exec(
            *("redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""),
            cwd=self._directory,
            stdout=subprocess.DEVNULL,
        )
        await self.wait_for_clients(0)

    async def stop(self):
        if self._process is not None:
            await stop_process(self._process)
            self._process = None

    async def wait_for_clients(self, subscriber_count):
        """Wait until the server answers and has at least `subscriber_count` subscribers."""
        async with asyncio.timeout(START_TIMEOUT_SECONDS), Redis.from_url(self.url) as redis:
            while self._process.returncode is None:
                with suppress(RedisError):
                    if len(await redis.client_list("pubsub")) >= subscriber_count:
                        return
                await asyncio.sleep(0.05)
        raise RuntimeError(f"redis-server exited with code {self._process.returncode}")
