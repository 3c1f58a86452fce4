from typing import Literal

from fastapi import APIRouter

from koleya.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")
