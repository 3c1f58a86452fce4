from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, case, exists, literal_column
from sqlalchemy.orm import aliased

from koleya.core.database import inline_enum
from koleya.trips.models import GuideRank
from koleya.trips.schemas import GuideBadge
from koleya.users.models import User

TOP_GUIDE_COUNT = 3

IS_TOP_RANK = GuideRank.rank <= literal_column(str(TOP_GUIDE_COUNT))
# These two need `GuideRank` joined. A guide with no rank has the plain badge and no rating.
RANK_BADGE = case(
    (IS_TOP_RANK, inline_enum(GuideBadge.TOP_GUIDE)), else_=inline_enum(GuideBadge.GUIDE)
)
RANK_RATING = case((GuideRank.review_count > literal_column("0"), GuideRank.avg_rating))


def select_guide_badge(
    user_id: SQLColumnExpression[Any], region_id: SQLColumnExpression[Any] | None = None
) -> ColumnElement[Any]:
    """Select the user's `GuideBadge` in `region_id`, or their best one. Null for a non-guide."""
    has_top_rank = exists().where(GuideRank.guide_id == user_id, IS_TOP_RANK)
    if region_id is not None:
        has_top_rank = has_top_rank.where(GuideRank.region_id == region_id)
    # An alias, because `user_id` can be a column of the enclosing statement's `User`.
    guide = aliased(User)
    is_guide = exists().where(guide.id == user_id, guide.is_guide)
    return case(
        (has_top_rank.correlate_except(GuideRank), inline_enum(GuideBadge.TOP_GUIDE)),
        (is_guide.correlate_except(guide), inline_enum(GuideBadge.GUIDE)),
    )
