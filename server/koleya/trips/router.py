from fastapi import APIRouter

from koleya.trips.routers import guides, lists, participation, reviews, roster, tracks, trips

router = APIRouter(tags=["trips"])
# The lists come first: /trips/{id} would also match /trips/mine and /trips/calendar.
for module in (lists, trips, participation, roster, tracks, reviews, guides):
    router.include_router(module.router)
