from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, UuidPrimaryKey


class Region(Base):
    __tablename__ = "regions"

    id: Mapped[UuidPrimaryKey]
    # ISO 3166-2, such as RU-KR.
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    name_ru: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
