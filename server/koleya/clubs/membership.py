"""What riders and admins do with memberships. Each action is safe to repeat."""

from uuid import UUID

from koleya.clubs import roster
from koleya.clubs.access import can_remove_member
from koleya.clubs.models import Club, ClubRole, Membership, MembershipStatus
from koleya.clubs.queries import get_club_detail
from koleya.clubs.service import list_admin_ids, lock_administered_club
from koleya.core.errors import ConflictError, ForbiddenError, NotFoundError
from koleya.core.resources import Session
from koleya.notifications.models import NotificationKind
from koleya.users.service import get_user

ACTIVE_STATUSES = (MembershipStatus.PENDING, MembershipStatus.MEMBER)


async def join_club(session: Session, viewer_id: UUID, club_id: UUID, note: str = "") -> None:
    """Join an open club, or ask to join a closed one."""
    club = await roster.lock_club(session, club_id)
    detail = await get_club_detail(session, viewer_id, club_id)
    if detail["membership_status"] in ACTIVE_STATUSES:
        return
    if detail["membership_status"] == MembershipStatus.BANNED:
        raise ForbiddenError("club_banned", f"The viewer is banned from club {club_id}")
    if not detail["can_join"]:
        raise ConflictError(
            "club_request_too_soon", f"The next request is allowed at {detail['reapply_at']}"
        )
    if not club.is_closed:
        await roster.add_member(session, club, viewer_id)
        return
    await roster.set_status(session, club, viewer_id, MembershipStatus.PENDING, note=note)
    admin_ids = await list_admin_ids(session, club_id)
    await roster.notify_about_club(
        session, club, admin_ids, NotificationKind.CLUB_REQUEST, actor_id=viewer_id, detail=note
    )


async def leave_club(session: Session, viewer_id: UUID, club_id: UUID) -> None:
    """Leave the club or withdraw a request. A rejection or a ban stays on record."""
    club = await roster.lock_club(session, club_id)
    membership = await roster.find_membership(session, club, viewer_id)
    if membership is None or membership.status not in ACTIVE_STATUSES:
        return
    if membership.role == ClubRole.OWNER:
        raise ConflictError("club_owner_must_hand_over", f"Club {club_id} needs another owner")
    await roster.delete_membership(session, club, membership)


async def decide_request(
    session: Session, viewer_id: UUID, club_id: UUID, user_id: UUID, *, is_approved: bool
) -> None:
    club, _ = await lock_administered_club(session, viewer_id, club_id)
    membership = await roster.find_membership(session, club, user_id)
    status = membership.status if membership else None
    if status == (MembershipStatus.MEMBER if is_approved else MembershipStatus.REJECTED):
        return
    if status != MembershipStatus.PENDING:
        raise ConflictError("club_request_not_pending", f"User {user_id} has no pending request")
    if is_approved:
        await roster.approve_applicant(session, club, user_id)
    else:
        await roster.set_status(session, club, user_id, MembershipStatus.REJECTED)
        await roster.notify_about_club(session, club, [user_id], NotificationKind.CLUB_REJECTED)


async def find_member(session: Session, club: Club, user_id: UUID) -> Membership | None:
    membership = await roster.find_membership(session, club, user_id)
    return membership if membership and membership.status == MembershipStatus.MEMBER else None


async def remove_member(session: Session, viewer_id: UUID, club_id: UUID, user_id: UUID) -> Club:
    club, viewer_role = await lock_administered_club(session, viewer_id, club_id)
    member = await find_member(session, club, user_id)
    if member is None:
        return club
    if not can_remove_member(viewer_role, member.role):
        raise ForbiddenError("forbidden", f"Role {viewer_role} cannot remove role {member.role}")
    await roster.delete_membership(session, club, member)
    await roster.notify_about_club(session, club, [user_id], NotificationKind.CLUB_REMOVED)
    return club


async def ban_user(session: Session, viewer_id: UUID, club_id: UUID, user_id: UUID) -> None:
    club = await remove_member(session, viewer_id, club_id, user_id)
    await get_user(session, user_id)
    await roster.set_status(session, club, user_id, MembershipStatus.BANNED)


async def unban_user(session: Session, viewer_id: UUID, club_id: UUID, user_id: UUID) -> None:
    club, _ = await lock_administered_club(session, viewer_id, club_id)
    membership = await roster.find_membership(session, club, user_id)
    if membership and membership.status == MembershipStatus.BANNED:
        await roster.delete_membership(session, club, membership)


async def assign_role(session: Session, club: Club, member: Membership, role: ClubRole) -> None:
    await roster.set_role(session, member, role)
    await roster.notify_about_club(
        session, club, [member.user_id], NotificationKind.CLUB_ROLE_CHANGED, detail=role.value
    )


async def change_role(
    session: Session, viewer_id: UUID, club_id: UUID, user_id: UUID, role: ClubRole
) -> None:
    """Appoint or dismiss an admin. Role `owner` hands the club over; the viewer stays an admin."""
    club, _ = await lock_administered_club(session, viewer_id, club_id)
    member = await find_member(session, club, user_id)
    if member is None:
        raise NotFoundError("Member")
    if member.role == role:
        return
    viewer = await find_member(session, club, viewer_id)
    if viewer is None or viewer.role != ClubRole.OWNER or viewer is member:
        raise ForbiddenError("forbidden", "Only the owner can change the role of another member")
    if role == ClubRole.OWNER:
        await roster.set_role(session, viewer, ClubRole.ADMIN)
    await assign_role(session, club, member, role)
