from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from koleya.core.database import VIEWER_ID
from koleya.users.models import Block, Follow

UserId = SQLColumnExpression[Any]


def has_blocked(blocker_id: UserId, blocked_id: UserId) -> ColumnElement[bool]:
    condition = exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    return condition.correlate_except(Block)


def is_not_blocked_by_viewer(author_id: UserId) -> ColumnElement[bool]:
    """The block filter of every list of user content."""
    return ~has_blocked(VIEWER_ID, author_id)


def is_followed_by_viewer(user_id: UserId) -> ColumnElement[bool]:
    condition = exists().where(Follow.follower_id == VIEWER_ID, Follow.followed_id == user_id)
    return condition.correlate_except(Follow)


def is_blocked_either_way(user_id: UserId) -> ColumnElement[bool]:
    return has_blocked(VIEWER_ID, user_id) | has_blocked(user_id, VIEWER_ID)
