"""Who may see and do what in a club. Every list, detail and action uses these conditions.

They read `viewer_id`.
"""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, func, or_
from sqlalchemy.orm import aliased

from koleya.clubs.models import Club, ClubNews, ClubRole, Membership, MembershipStatus
from koleya.core.database import VIEWER_ID, inline_enum
from koleya.users.access import UserId, is_not_blocked_by_viewer

ClubId = SQLColumnExpression[Any]


def has_club_role(user_id: UserId, club_id: ClubId, *roles: ClubRole) -> ColumnElement[bool]:
    """`user_id` is a member of `club_id` with one of `roles`, or with any role if none is given."""
    membership = aliased(Membership)
    condition = exists().where(
        membership.user_id == user_id,
        membership.club_id == club_id,
        membership.status == inline_enum(MembershipStatus.MEMBER),
    )
    if roles:
        condition = condition.where(membership.role.in_([inline_enum(role) for role in roles]))
    return condition.correlate_except(membership)


def is_club_member(club_id: ClubId) -> ColumnElement[bool]:
    return has_club_role(VIEWER_ID, club_id)


def is_club_admin(club_id: ClubId) -> ColumnElement[bool]:
    """The owner is an admin too."""
    return has_club_role(VIEWER_ID, club_id, ClubRole.OWNER, ClubRole.ADMIN)


# The photo, the news and the member list. The chat and club trips always need membership.
IS_CONTENT_VISIBLE = or_(~Club.is_closed, is_club_member(Club.id))
# Needs `Club` joined. Admins still see a blocked author's news, because they manage it.
IS_NEWS_VISIBLE = and_(
    IS_CONTENT_VISIBLE, or_(is_not_blocked_by_viewer(ClubNews.author_id), is_club_admin(Club.id))
)

REAPPLY_INTERVAL = timedelta(days=7)

# The conditions below need the viewer's `Membership` outer-joined on this clause.
VIEWER_MEMBERSHIP = and_(Membership.club_id == Club.id, Membership.user_id == VIEWER_ID)
IS_REJECTED = Membership.status == inline_enum(MembershipStatus.REJECTED)
REAPPLY_AT = Membership.status_changed_at + REAPPLY_INTERVAL
# Joining an open club, or asking to join a closed one.
CAN_JOIN = or_(
    Membership.status.is_(None), and_(IS_REJECTED, or_(~Club.is_closed, func.now() >= REAPPLY_AT))
)

ROLE_RANKS = {ClubRole.OWNER: 0, ClubRole.ADMIN: 1, ClubRole.MEMBER: 2}


def can_remove_member(actor_role: ClubRole | None, member_role: ClubRole) -> bool:
    """Removing or banning needs a higher role than the member's."""
    return actor_role is not None and ROLE_RANKS[actor_role] < ROLE_RANKS[member_role]
