"""Who may see and edit a listing. The conditions read `viewer_id`."""

from sqlalchemy import and_

from koleya.core.database import VIEWER_ID, inline_enum
from koleya.market.models import Listing, ListingStatus
from koleya.users.access import is_not_blocked_by_viewer

IS_SELLER = Listing.seller_id == VIEWER_ID
# A sold listing leaves the search, but its link still opens and says that it is sold.
IS_VISIBLE = is_not_blocked_by_viewer(Listing.seller_id)
IS_SEARCHABLE = and_(Listing.status == inline_enum(ListingStatus.ACTIVE), IS_VISIBLE)
