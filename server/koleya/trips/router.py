from fastapi import APIRouter

from koleya.trips.routers import guides, lists, participation, reviews, roster, trips

router = APIRouter(tags=["trips"])
# The lists come first: /trips/{id} would also match /trips/mine and /trips/calendar.
for module in (lists, trips, participation, roster, reviews, guides):
    router.include_router(module.router)
