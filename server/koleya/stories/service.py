from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from koleya.core.database import insert_once
from koleya.core.errors import ForbiddenError, NotFoundError
from koleya.core.resources import Session
from koleya.media.service import clear_media_references, set_media_references
from koleya.notifications.service import delete_notifications
from koleya.stories import access
from koleya.stories.models import Like, Story
from koleya.stories.schemas import StoryCreate

MEDIA_SUBJECT_TYPE = "story"


async def lock_visible_story(session: Session, viewer_id: UUID, story_id: UUID) -> Story:
    """Keep the story from being deleted until the transaction ends."""
    statement = (
        select(Story)
        .where(Story.id == story_id, access.IS_VISIBLE)
        .with_for_update(read=True, key_share=True)
    )
    story = await session.scalar(statement, {"viewer_id": viewer_id})
    if story is None:
        raise NotFoundError("Story")
    return story


async def create_story(session: Session, author_id: UUID, request: StoryCreate) -> Story:
    """The caller has checked that the author may see `request.trip_id`."""
    values = {**request.model_dump(), "author_id": author_id}
    story, is_new = await insert_once(session, Story, values, owner_column="author_id")
    if is_new:
        await set_media_references(
            session,
            owner_id=author_id,
            subject_type=MEDIA_SUBJECT_TYPE,
            subject_id=story.id,
            urls=story.photo_urls,
        )
    return story


async def delete_story(session: Session, story: Story) -> None:
    await clear_media_references(session, MEDIA_SUBJECT_TYPE, [story.id])
    await delete_notifications(session, story.id)
    await session.delete(story)


async def delete_own_story(session: Session, viewer_id: UUID, story_id: UUID) -> None:
    story = await session.get(Story, story_id, with_for_update=True)
    if story is None:
        return
    if story.author_id != viewer_id:
        raise ForbiddenError("forbidden", f"Only its author can delete story {story_id}")
    await delete_story(session, story)


async def like_story(session: Session, viewer_id: UUID, story_id: UUID) -> None:
    await lock_visible_story(session, viewer_id, story_id)
    await session.execute(
        insert(Like).values(story_id=story_id, user_id=viewer_id).on_conflict_do_nothing()
    )


async def unlike_story(session: Session, viewer_id: UUID, story_id: UUID) -> None:
    await session.execute(delete(Like).where(Like.story_id == story_id, Like.user_id == viewer_id))
