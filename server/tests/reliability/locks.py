"""Forces an interleaving of transactions by making requests wait for row locks."""

import asyncio
from uuid import UUID

from sqlalchemy import text

WAIT_TIMEOUT_SECONDS = 30
COUNT_WAITING_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def count_waiting_connections(resources):
    async with resources.open_read_session() as session:
        return await session.scalar(COUNT_WAITING_CONNECTIONS)


async def start_until_blocked(resources, request):
    """Start the awaitable `request`. Return its task when it waits for a lock or has ended."""
    initial_count = await count_waiting_connections(resources)
    task = asyncio.ensure_future(request)
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not task.done() and await count_waiting_connections(resources) <= initial_count:
            await asyncio.wait([task], timeout=0.01)
    return task


async def queue_on_row(resources, model, record_id, *requests):
    """Let all `requests` run up to the lock of one row, then pass it to them in order."""
    async with resources.open_transaction() as session:
        await session.get_one(model, UUID(record_id), with_for_update=True)
        tasks = [await start_until_blocked(resources, request) for request in requests]
    return await asyncio.gather(*tasks)
