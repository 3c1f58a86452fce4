from textwrap import shorten
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import and_, bindparam, delete, func, select
from sqlalchemy.orm import aliased

from koleya.core.database import Row, fetch_row, fetch_rows, insert_once
from koleya.core.errors import ForbiddenError, NotFoundError
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.notifications.models import Notification
from koleya.notifications.service import NotificationKind, notify_users
from koleya.stories import access
from koleya.stories.models import Comment, Story
from koleya.stories.queries import ROW_LIMIT
from koleya.stories.schemas import CommentCreate
from koleya.stories.service import lock_visible_story
from koleya.users.access import is_not_blocked_by_viewer
from koleya.users.models import User
from koleya.users.queries import select_user_summary

# Bounds the index entry and the cursor. A deeper reply is listed beside its parent.
MAXIMUM_DEPTH = 20
MAXIMUM_TITLE_LENGTH = 60

Parent = aliased(Comment)
ParentAuthor = aliased(User)

VISIBLE_COMMENTS = (
    select(
        Comment.id,
        Comment.story_id,
        Comment.parent_id,
        Comment.text,
        Comment.path,
        Comment.created_at,
        func.cardinality(Comment.ancestor_numbers).label("depth"),
        select_user_summary().label("author"),
        ParentAuthor.name.label("parent_author_name"),
        access.CAN_DELETE_COMMENT.label("can_delete"),
    )
    .join_from(Comment, Story)
    .join(User, User.id == Comment.author_id)
    .outerjoin(
        Parent, and_(Parent.id == Comment.parent_id, is_not_blocked_by_viewer(Parent.author_id))
    )
    .outerjoin(ParentAuthor, ParentAuthor.id == Parent.author_id)
    .where(access.IS_VISIBLE, access.IS_COMMENT_VISIBLE)
)
SELECT_COMMENT = VISIBLE_COMMENTS.where(Comment.id == bindparam("comment_id"))
SELECT_COMMENTS = (
    VISIBLE_COMMENTS.where(
        Comment.story_id == bindparam("story_id"), Comment.path > bindparam("after_path")
    )
    .order_by(Comment.path)
    .limit(ROW_LIMIT)
)

PAGINATOR = Paginator(list[Annotated[int, Field(ge=0, lt=2**63)]], lambda row: row["path"])


async def list_comments(
    session: Session, viewer_id: UUID, story_id: UUID, *, cursor: str | None, limit: int
) -> PageContent:
    rows = await fetch_rows(
        session,
        SELECT_COMMENTS,
        viewer_id=viewer_id,
        story_id=story_id,
        after_path=PAGINATOR.decode_cursor(cursor) if cursor else [],
        row_limit=limit + 1,
    )
    return PAGINATOR.create_page(rows, limit)


async def get_comment(session: Session, viewer_id: UUID, comment_id: UUID) -> Row:
    row = await fetch_row(session, SELECT_COMMENT, viewer_id=viewer_id, comment_id=comment_id)
    if row is None:
        raise NotFoundError("Comment")
    return row


async def lock_parent(session: Session, story: Story, parent_id: UUID) -> Comment:
    parent = await session.get(Comment, parent_id, with_for_update={"read": True})
    if parent is None or parent.story_id != story.id:
        raise NotFoundError("Parent comment")
    return parent


async def notify_about_comment(
    session: Session, story: Story, parent: Comment | None, comment: Comment
) -> None:
    # A story's author who also wrote the parent is notified once, of the reply.
    kinds_by_user_id = {story.author_id: NotificationKind.STORY_COMMENT}
    if parent is not None:
        kinds_by_user_id[parent.author_id] = NotificationKind.COMMENT_REPLY
    for user_id, kind in kinds_by_user_id.items():
        await notify_users(
            session,
            [user_id],
            kind,
            subject_id=story.id,
            subject_title=shorten(story.caption, MAXIMUM_TITLE_LENGTH, placeholder="…"),
            actor_id=comment.author_id,
            detail=comment.text,
        )


async def create_comment(
    session: Session, author_id: UUID, story_id: UUID, request: CommentCreate
) -> Comment:
    story = await lock_visible_story(session, author_id, story_id)
    permission = select(access.CAN_COMMENT).select_from(Story).where(Story.id == story_id)
    if not await session.scalar(permission, {"viewer_id": author_id}):
        raise ForbiddenError("comment_refused", f"The viewer cannot comment on story {story_id}")
    parent = await lock_parent(session, story, request.parent_id) if request.parent_id else None
    values = {
        **request.model_dump(),
        "story_id": story_id,
        "author_id": author_id,
        "ancestor_numbers": parent.path[:MAXIMUM_DEPTH] if parent else [],
    }
    comment, is_new = await insert_once(session, Comment, values, owner_column="author_id")
    if is_new:
        await notify_about_comment(session, story, parent, comment)
    return comment


async def delete_comment(session: Session, comment: Comment) -> None:
    # A notification quotes a comment, but records only its story and author.
    await session.execute(
        delete(Notification).where(
            Notification.subject_id == comment.story_id,
            Notification.actor_id == comment.author_id,
            Notification.created_at >= comment.created_at,
        )
    )
    await session.delete(comment)


async def delete_comment_as_viewer(session: Session, viewer_id: UUID, comment_id: UUID) -> None:
    comment = await session.get(Comment, comment_id, with_for_update=True)
    if comment is None:
        return
    if not (await get_comment(session, viewer_id, comment_id))["can_delete"]:
        raise ForbiddenError(
            "forbidden", f"Only its author or the story's can delete comment {comment_id}"
        )
    await delete_comment(session, comment)
