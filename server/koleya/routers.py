from koleya.account.router import router as account_router
from koleya.auth.router import router as auth_router
from koleya.chats.router import router as chats_router
from koleya.clubs.router import router as clubs_router
from koleya.core.health import router as health_router
from koleya.garage.router import router as garage_router
from koleya.market.router import router as market_router
from koleya.media.router import router as media_router
from koleya.moderation.router import router as moderation_router
from koleya.notifications.router import router as notifications_router
from koleya.places.router import router as places_router
from koleya.regions.router import router as regions_router
from koleya.stories.router import router as stories_router
from koleya.tracks.router import router as tracks_router
from koleya.trips.router import router as trips_router
from koleya.users.router import router as users_router

# Routes are matched in order, so the most frequently called come first.
ROUTERS = (
    trips_router,
    health_router,
    stories_router,
    chats_router,
    market_router,
    clubs_router,
    notifications_router,
    media_router,
    garage_router,
    tracks_router,
    places_router,
    moderation_router,
    account_router,
    users_router,
    auth_router,
    regions_router,
)
