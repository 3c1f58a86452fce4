from typing import Any

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, literal_column, select
from sqlalchemy.orm import aliased

from koleya.chats.access import IS_MESSAGE_VISIBLE
from koleya.chats.models import ChatMember, Message
from koleya.core.database import VIEWER_ID

# The app shows "99+" above 99, so counting further would only cost time.
UNREAD_COUNT_LIMIT = 100


def count_unread(chat_id: SQLColumnExpression[Any]) -> ScalarSelect[int]:
    """Select the viewer's unread count in the chat `chat_id`; 0 for a non-member."""
    member = aliased(ChatMember)
    last_read_sequence = (
        select(member.last_read_sequence)
        .where(member.user_id == VIEWER_ID, member.chat_id == chat_id)
        .correlate_except(member)
        .scalar_subquery()
    )
    unread_messages = (
        select(Message.sequence)
        .where(
            Message.chat_id == chat_id, Message.sequence > last_read_sequence, IS_MESSAGE_VISIBLE
        )
        .correlate_except(Message)
        .limit(literal_column(str(UNREAD_COUNT_LIMIT)))
        .subquery()
    )
    return select(func.count()).select_from(unread_messages).scalar_subquery()
