"""Who may see what in a chat. The conditions read `viewer_id`."""

from sqlalchemy import and_, case

from koleya.chats.models import Chat, ChatMember, Message
from koleya.core.database import VIEWER_ID
from koleya.users.access import has_blocked, is_not_blocked_by_viewer

# Joins a chat to the viewer's membership, which is the only way to access it.
IS_VIEWER_MEMBERSHIP = and_(ChatMember.user_id == VIEWER_ID, ChatMember.chat_id == Chat.id)
IS_MESSAGE_VISIBLE = is_not_blocked_by_viewer(Message.sender_id)

# Null outside direct chats.
PEER_ID = case((Chat.first_user_id == VIEWER_ID, Chat.second_user_id), else_=Chat.first_user_id)
IS_PEER_BLOCKED = has_blocked(VIEWER_ID, PEER_ID)
IS_SENDING_BLOCKED = IS_PEER_BLOCKED | has_blocked(PEER_ID, VIEWER_ID)
