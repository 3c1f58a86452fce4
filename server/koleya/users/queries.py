from typing import Any

from sqlalchemy import ColumnElement

from koleya.core.database import build_json_object
from koleya.users.models import User


def select_user_summary(user: type[User] = User) -> ColumnElement[Any]:
    """Select a `UserSummary` from `user`, which the statement must join."""
    return build_json_object(id=user.id, name=user.name, avatar_url=user.avatar_url)
