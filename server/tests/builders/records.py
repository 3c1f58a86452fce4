from uuid import UUID

from sqlalchemy import update


async def update_record(resources, model, record_id, **values):
    """Write columns that no route can set, such as a timestamp in the past."""
    async with resources.open_transaction() as session:
        await session.execute(update(model).where(model.id == UUID(record_id)).values(**values))
