from uuid import UUID

from koleya.core.schemas import ApiModel


class Region(ApiModel):
    id: UUID
    name: str
    name_ru: str
    lat: float
    lng: float
    time_zone: str
