from enum import Enum
from uuid import UUID

from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.chats.membership import set_region_chats
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.media.service import set_media_references
from koleya.notifications.service import NotificationKind, delete_notifications, notify_users
from koleya.users import phone_lookup, profiles, relations, service
from koleya.users.models import User
from koleya.users.schemas import (
    Me,
    MeUpdate,
    PhoneLookup,
    PhoneMatches,
    Profile,
    RelatedUser,
    UserSummary,
)

router = APIRouter()

FOLLOW_TAGS: list[str | Enum] = ["users", "trips", "stories"]
# Every cache tag whose responses name a user or are filtered by blocks.
USER_CONTENT_TAGS: list[str | Enum] = [
    *FOLLOW_TAGS,
    "chats",
    "clubs",
    "market",
    "messages",
    "moderation",
    "notifications",
    "places",
    "tracks",
]


@router.get("/me", response_model=Me, tags=["users"])
async def get_me(viewer: CurrentViewer, session: ReadSession) -> User:
    return await service.get_user(session, viewer.id)


@router.patch("/me", response_model=Me, tags=USER_CONTENT_TAGS)
async def update_me(viewer: CurrentViewer, session: WriteSession, update: MeUpdate) -> User:
    user = await service.update_user(session, viewer.id, update)
    if "avatar_url" in update.model_fields_set:
        await set_media_references(
            session,
            owner_id=user.id,
            subject_type=service.AVATAR_SUBJECT_TYPE,
            subject_id=user.id,
            urls=[user.avatar_url] if user.avatar_url else [],
        )
    if update.region_ids is not None:
        await set_region_chats(session, user.id, user.region_ids)
    return user


@router.get("/me/following", response_model=Page[RelatedUser], tags=["users"])
async def list_followed_users(
    viewer: CurrentViewer,
    session: ReadSession,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    statement = profiles.SELECT_FOLLOWED_USERS
    return await profiles.list_related_users(session, viewer.id, statement, cursor, limit)


@router.get("/me/followers", response_model=Page[RelatedUser], tags=["users"])
async def list_followers(
    viewer: CurrentViewer,
    session: ReadSession,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    statement = profiles.SELECT_FOLLOWERS
    return await profiles.list_related_users(session, viewer.id, statement, cursor, limit)


@router.get("/me/blocks", response_model=Page[UserSummary], tags=["users"])
async def list_blocked_users(
    viewer: CurrentViewer,
    session: ReadSession,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    statement = profiles.SELECT_BLOCKED_USERS
    return await profiles.list_related_users(session, viewer.id, statement, cursor, limit)


# POST keeps the numbers out of URLs and access logs.
@router.post("/users/lookup", response_model=PhoneMatches, tags=["lookup"])
async def find_users_by_phone(
    viewer: CurrentViewer, session: ReadSession, body: PhoneLookup
) -> Row:
    return {"items": await phone_lookup.find_users_by_phone(session, viewer.id, body.phones)}


@router.get("/users/{id}", response_model=Profile, tags=["users"])
async def get_user(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await profiles.get_profile(session, viewer.id, id)


@router.put("/users/{id}/follow", status_code=204, tags=FOLLOW_TAGS)
async def follow_user(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    if await relations.follow_user(session, viewer.id, id):
        follower = await service.get_user(session, viewer.id)
        await notify_users(
            session,
            [id],
            NotificationKind.NEW_FOLLOWER,
            subject_id=follower.id,
            subject_title=follower.name,
            actor_id=follower.id,
        )


@router.delete("/users/{id}/follow", status_code=204, tags=FOLLOW_TAGS)
async def unfollow_user(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await relations.unfollow_user(session, viewer.id, id)
    # Otherwise following again and again would fill the inbox.
    await delete_notifications(session, viewer.id, user_ids={id} - {viewer.id})


@router.put("/users/{id}/block", status_code=204, tags=USER_CONTENT_TAGS)
async def block_user(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await relations.block_user(session, viewer.id, id)


@router.delete("/users/{id}/block", status_code=204, tags=USER_CONTENT_TAGS)
async def unblock_user(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await relations.unblock_user(session, viewer.id, id)
