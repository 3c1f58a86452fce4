from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row, build_json_object
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.core.schemas import ApiModel
from koleya.stories import comments, service
from koleya.stories.models import Story
from koleya.stories.queries import StoryQueries
from koleya.stories.schemas import CommentCreate, StoryComment, StoryContent, StoryCreate
from koleya.trips import access as trip_access
from koleya.trips.badges import select_guide_badge
from koleya.trips.models import Trip
from koleya.trips.queries import get_visible_trip_row
from koleya.trips.schemas import GuideBadge

router = APIRouter()


class StoryTrip(ApiModel):
    id: UUID
    title: str


class StoryView(StoryContent):
    """A story, with the fields that come from the trips domain."""

    # Null unless the viewer may see the trip.
    trip: StoryTrip | None
    author_badge: GuideBadge | None


queries = StoryQueries(
    select(build_json_object(id=Trip.id, title=Trip.title))
    .where(Trip.id == Story.trip_id, trip_access.IS_VISIBLE)
    .label("trip"),
    select_guide_badge(Story.author_id).label("author_badge"),
)


@router.get("/stories", response_model=Page[StoryView], tags=["stories"])
async def list_stories(
    viewer: CurrentViewer,
    session: ReadSession,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_feed(session, viewer.id, cursor=cursor, limit=limit)


@router.post("/stories", status_code=201, response_model=StoryView, tags=["stories"])
async def create_story(viewer: CurrentViewer, session: WriteSession, body: StoryCreate) -> Row:
    if body.trip_id is not None:
        await get_visible_trip_row(session, viewer.id, body.trip_id)
    story = await service.create_story(session, viewer.id, body)
    return await queries.get_story(session, viewer.id, story.id)


@router.get("/stories/{id}", response_model=StoryView, tags=["stories"])
async def get_story(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await queries.get_story(session, viewer.id, id)


@router.delete("/stories/{id}", status_code=204, tags=["stories"])
async def delete_story(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await service.delete_own_story(session, viewer.id, id)


# Likes have no cache tag: the app updates its copy instead of reloading the feed.
@router.put("/stories/{id}/like", status_code=204)
async def like_story(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await service.like_story(session, viewer.id, id)


@router.delete("/stories/{id}/like", status_code=204)
async def unlike_story(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await service.unlike_story(session, viewer.id, id)


@router.get("/stories/{id}/comments", response_model=Page[StoryComment], tags=["stories"])
async def list_comments(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    await queries.get_story(session, viewer.id, id)
    return await comments.list_comments(session, viewer.id, id, cursor=cursor, limit=limit)


@router.post(
    "/stories/{id}/comments", status_code=201, response_model=StoryComment, tags=["stories"]
)
async def create_comment(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: CommentCreate
) -> Row:
    comment = await comments.create_comment(session, viewer.id, id, body)
    return await comments.get_comment(session, viewer.id, comment.id)


@router.delete("/comments/{id}", status_code=204, tags=["stories"])
async def delete_comment(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await comments.delete_comment_as_viewer(session, viewer.id, id)
