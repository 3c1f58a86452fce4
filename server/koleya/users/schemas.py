from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from koleya.core.schemas import ApiModel, Omittable, PatchModel, PhotoUrl, ShortText, Text

MAXIMUM_LOOKUP_PHONES = 5_000


class UserSummary(ApiModel):
    """What any rider may know about another. It never includes the phone number."""

    id: UUID
    name: str
    avatar_url: str | None


class RelatedUser(UserSummary):
    is_followed: bool


class Profile(RelatedUser):
    region_ids: list[UUID]
    is_guide: bool
    created_at: datetime
    follower_count: int
    following_count: int
    is_blocked: bool = Field(description="The viewer has blocked this user")
    can_contact: bool = Field(description="The viewer may follow and message this user")


class PhoneLookup(ApiModel):
    # Address books hold short codes and notes too, so an invalid number is skipped, not refused.
    phones: list[Annotated[str, Field(max_length=100)]] = Field(max_length=MAXIMUM_LOOKUP_PHONES)


class PhoneMatches(ApiModel):
    items: list[RelatedUser]


class Me(UserSummary):
    phone: str
    region_ids: list[UUID]
    is_guide: bool
    is_moderator: bool
    is_findable_by_phone: bool
    shares_contacts_with_guides: bool
    emergency_contact: str
    created_at: datetime


class MeUpdate(PatchModel):
    name: Omittable[Annotated[Text, Field(min_length=1, max_length=60)]] = None
    avatar_url: PhotoUrl | None = None
    region_ids: Omittable[Annotated[list[UUID], Field(min_length=1, max_length=100)]] = None
    is_findable_by_phone: Omittable[bool] = None
    shares_contacts_with_guides: Omittable[bool] = None
    emergency_contact: Omittable[ShortText] = None
