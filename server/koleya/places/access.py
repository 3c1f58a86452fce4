"""Who may see and edit a place. The conditions read `viewer_id`."""

from sqlalchemy import false, func

from koleya.core.database import VIEWER_ID
from koleya.places.models import Place, PlaceReview
from koleya.users.access import is_not_blocked_by_viewer
from koleya.users.approval import is_approved, is_approved_or_privileged

IS_APPROVED = is_approved(Place)
IS_VISIBLE = is_approved_or_privileged(Place, Place.proposed_by)
CAN_EDIT = func.coalesce(Place.proposed_by == VIEWER_ID, false())
IS_REVIEW_VISIBLE = is_not_blocked_by_viewer(PlaceReview.author_id)
