"""Who may see and edit a track. The conditions read `viewer_id`."""

from sqlalchemy import false, func

from koleya.core.database import VIEWER_ID
from koleya.tracks.models import Track
from koleya.users.approval import is_approved, is_approved_or_privileged

IS_APPROVED = is_approved(Track)
IS_VISIBLE = is_approved_or_privileged(Track, Track.author_id)
CAN_EDIT = func.coalesce(Track.author_id == VIEWER_ID, false())
