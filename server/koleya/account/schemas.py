from datetime import datetime
from typing import Any

from pydantic import Field

from koleya.core.schemas import ApiModel


class AccountExport(ApiModel):
    exported_at: datetime
    records: dict[str, list[dict[str, Any]]] = Field(description="The user's rows by table")


class AccountStatistics(ApiModel):
    trip_count: int = Field(description="Published and completed trips, joined or guided")
    club_count: int
