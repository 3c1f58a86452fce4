"""Who may see and do what with stories and comments. The conditions read `viewer_id`."""

from sqlalchemy import or_

from koleya.core.database import VIEWER_ID
from koleya.stories.models import Comment, Story
from koleya.users.access import has_blocked, is_not_blocked_by_viewer

IS_VISIBLE = is_not_blocked_by_viewer(Story.author_id)
IS_AUTHOR = Story.author_id == VIEWER_ID
CAN_COMMENT = ~has_blocked(Story.author_id, VIEWER_ID)

IS_COMMENT_VISIBLE = is_not_blocked_by_viewer(Comment.author_id)
# Needs `Story` joined.
CAN_DELETE_COMMENT = or_(Comment.author_id == VIEWER_ID, IS_AUTHOR)
