"""Real API processes, for tests of sockets, fan-out between processes and outages."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parents[1]
START_TIMEOUT_SECONDS = 90
STOP_TIMEOUT_SECONDS = 5


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


@dataclass
class ApiProcess:
    url: str
    process: asyncio.subprocess.Process
    # Not signed in. `dataclasses.replace(rider, client=...)` sends a rider's requests here.
    client: httpx2.AsyncClient


async def wait_until_healthy(api_process):
    async with asyncio.timeout(START_TIMEOUT_SECONDS):
        while api_process.process.returncode is None:
            with suppress(httpx2.TransportError):
                return (await api_process.client.get("/health")).raise_for_status()
            await asyncio.sleep(0.1)
    raise RuntimeError(f"The API exited with code {api_process.process.returncode}")


async def stop_process(process):
    with suppress(ProcessLookupError):
        process.terminate()
    try:
        await asyncio.wait_for(process.wait(), STOP_TIMEOUT_SECONDS)
    except TimeoutError:
        process.kill()
        await process.wait()


@asynccontextmanager
async def run_api_process(settings, **environment):
    """Run the dev entry on the test database. `environment` overrides, such as REDIS_URL."""
    port = find_free_port()
    defaults = {
        "API_PORT": str(port),
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
    }
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "dev.main", "--no-reload"),
        cwd=SERVER_DIRECTORY,
        env=os.environ | defaults | environment,
        stdout=subprocess.DEVNULL,
    )
    url = f"http://127.0.0.1:{port}"
    try:
        async with httpx2.AsyncClient(base_url=url, trust_env=False, timeout=30) as client:
            api_process = ApiProcess(url, process, client)
            await wait_until_healthy(api_process)
            yield api_process
    finally:
        await stop_process(process)
