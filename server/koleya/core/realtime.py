"""Socket events of a transaction. They go out after it commits, and never after a rollback.

Events are addressed to per-user rooms that are chosen from the database for each event, so a
user who loses access stops receiving at once, whichever process holds the socket.
"""

from collections.abc import Iterable
from uuid import UUID

from koleya.core.resources import Session
from koleya.core.schemas import ApiModel


def get_user_room(user_id: UUID | str) -> str:
    return f"user:{user_id}"


def get_device_room(device_id: UUID) -> str:
    return f"device:{device_id}"


def emit_to_users(
    session: Session, user_ids: Iterable[UUID | str], event: str, payload: ApiModel
) -> None:
    rooms = [get_user_room(user_id) for user_id in user_ids]
    data = payload.model_dump(mode="json", by_alias=True)
    session.run_after_commit(lambda: session.resources.socket_hub.emit_event(event, data, rooms))


def disconnect_user(session: Session, user_id: UUID, device_id: UUID | None = None) -> None:
    """Close the sockets of `user_id` in every process, or only those of its `device_id`."""
    room = get_user_room(user_id) if device_id is None else get_device_room(device_id)
    session.run_after_commit(lambda: session.resources.socket_hub.disconnect_room(room))
