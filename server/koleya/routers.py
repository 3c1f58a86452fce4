from koleya.auth.router import router as auth_router
from koleya.core.health import router as health_router
from koleya.regions.router import router as regions_router
from koleya.trips.router import router as trips_router
from koleya.users.router import router as users_router

# Routes are matched in order, so the most frequently called come first.
ROUTERS = (
    trips_router,
    health_router,
    users_router,
    auth_router,
    regions_router,
)
