from datetime import datetime
from uuid import UUID

from sqlalchemy import Executable, bindparam, case, func, select, tuple_

from koleya.core.database import VIEWER_ID, Row, fetch_row, fetch_rows
from koleya.core.errors import NotFoundError
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.core.search import match_search_query
from koleya.core.vehicle_types import VehicleType
from koleya.tracks import access
from koleya.tracks.models import Track, TrackDownload
from koleya.users.models import User
from koleya.users.queries import select_user_summary

SELECT_SUMMARIES = select(
    Track.id,
    Track.title,
    Track.region_id,
    Track.vehicle_types,
    Track.length_km,
    Track.climb_meters,
    Track.outline,
    Track.status,
    Track.rejection_reason,
    Track.created_at,
)
SELECT_NEWEST = SELECT_SUMMARIES.order_by(Track.created_at.desc(), Track.id.desc())
SELECT_LIBRARY = SELECT_NEWEST.where(access.IS_APPROVED)
SELECT_OWN = SELECT_NEWEST.where(Track.author_id == VIEWER_ID)

DOWNLOAD_COUNT = select(func.count()).where(TrackDownload.track_id == Track.id).scalar_subquery()
# `TrackDetail` rows, with no filter. It reads `viewer_id`.
SELECT_DETAILS = SELECT_SUMMARIES.add_columns(
    Track.author_id,
    case((User.id.is_not(None), select_user_summary())).label("author"),
    Track.description,
    func.concat("/tracks/", Track.id, "/file").label("file_url"),
    Track.point_count,
    Track.waypoint_count,
    DOWNLOAD_COUNT.label("download_count"),
    Track.preview,
    Track.elevation_profile,
    Track.waypoints,
    access.CAN_EDIT.label("can_edit"),
).outerjoin_from(Track, User, User.id == Track.author_id)
SELECT_DETAIL = SELECT_DETAILS.where(Track.id == bindparam("track_id"))
SELECT_VISIBLE_DETAIL = SELECT_DETAIL.where(access.IS_VISIBLE)

PAGINATOR = Paginator(tuple[datetime, UUID], lambda row: (row["created_at"], row["id"]))


async def list_tracks(
    session: Session,
    viewer_id: UUID,
    *,
    is_own: bool,
    query: str,
    region_id: UUID | None,
    vehicle_types: list[VehicleType],
    cursor: str | None,
    limit: int,
) -> PageContent:
    statement = SELECT_OWN if is_own else SELECT_LIBRARY
    statement = statement.where(match_search_query(Track.search_text, query)).limit(limit + 1)
    if region_id:
        statement = statement.where(Track.region_id == region_id)
    if vehicle_types:
        statement = statement.where(Track.vehicle_types.overlap(vehicle_types))
    if cursor:
        statement = statement.where(
            tuple_(Track.created_at, Track.id) < PAGINATOR.decode_cursor(cursor)
        )
    return PAGINATOR.create_page(await fetch_rows(session, statement, viewer_id=viewer_id), limit)


async def fetch_detail(
    session: Session, statement: Executable, viewer_id: UUID, track_id: UUID
) -> Row:
    row = await fetch_row(session, statement, viewer_id=viewer_id, track_id=track_id)
    if row is None:
        raise NotFoundError("Track")
    return row


async def get_visible_track_detail(session: Session, viewer_id: UUID, track_id: UUID) -> Row:
    return await fetch_detail(session, SELECT_VISIBLE_DETAIL, viewer_id, track_id)


async def get_track_detail(session: Session, viewer_id: UUID, track_id: UUID) -> Row:
    """Return a track in any status, for a domain that grants access by its own rule.

    That domain replaces `file_url` with its own route to `downloads.create_download_response`.
    """
    return await fetch_detail(session, SELECT_DETAIL, viewer_id, track_id)
