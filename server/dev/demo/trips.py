from datetime import timedelta
from itertools import cycle

from sqlalchemy import update

from dev.demo.context import DemoContext, get_demo_id
from dev.demo.photos import create_demo_photo
from dev.demo.trips_past import GUIDE_REVIEWS, PAST_TRIPS, TRIP_REVIEWS, UNREVIEWED
from dev.demo.trips_upcoming import CANCELLATION_REASONS, UPCOMING_TRIPS, DemoTrip
from koleya.chats.models import Chat, ChatMember, Message
from koleya.core.models import get_utc_now
from koleya.core.vehicle_types import VehicleType
from koleya.garage.models import Vehicle
from koleya.notifications.service import delete_notifications
from koleya.trips.lifecycle import cancel_trip, complete_trip
from koleya.trips.models import ReviewTarget, Trip, TripReview
from koleya.trips.participation import join_trip, join_waitlist
from koleya.trips.reviews import create_review
from koleya.trips.roster import set_paid
from koleya.trips.schemas import TripCreate, TripReviewCreate
from koleya.trips.service import create_trip

DEFAULT_FIELDS = {"seats": 8, "difficulty": 3}
COVER_SCENES = {"ladoga": "winter", "winch": "autumn", "girvas": "summer", "kivach": "winter"}
SNOWMOBILES = {
    "olga": "Lynx Xtrim 600",
    "dmitry": "Polaris Titan 800",
    "anna": "Ski-Doo Summit 850",
    "pavel": "RM Buran Leader",
    "nikita": "Yamaha VK Professional",
}
# trip key: track key
TRACKS = {
    "ladoga": "ladoga",
    "quarry": "quarry",
    "khibiny": "khibiny",
    "vottovaara": "vottovaara",
    "ruskeala": "ruskeala",
    "kivach": "kivach",
}
PAID_LADOGA_RIDERS = ["rider", "olga", "dmitry", "anna", "timur"]


async def add_trip(context: DemoContext, key: str, demo: DemoTrip) -> Trip:
    # A trip cannot be created in the past, so a past one starts out tomorrow.
    start_day = max(demo.start_day, 1)
    request = TripCreate(
        id=get_demo_id(f"trip:{key}"),
        region_id=getattr(context, demo.region).id,
        start_date=context.get_date(start_day),
        end_date=context.get_date(start_day + demo.day_count - 1),
        track_id=get_demo_id(f"track:{TRACKS[key]}") if key in TRACKS else None,
        **DEFAULT_FIELDS | demo.fields,
    )
    guide = context.users[demo.guide]
    if key in COVER_SCENES:
        request.cover_url = await create_demo_photo(context, guide, key, COVER_SCENES[key])
    trip = await create_trip(context.session, guide.id, request)
    for rider in demo.riders.split():
        join = join_trip if trip.participant_count < trip.seats else join_waitlist
        await join(context.session, context.users[rider].id, trip.id, trip.invite_token)
    return trip


async def move_to_past(context: DemoContext, trip: Trip, demo: DemoTrip) -> None:
    end_day = demo.start_day + demo.day_count - 1
    trip.start_date, trip.end_date = context.get_date(demo.start_day), context.get_date(end_day)
    ended_at = get_utc_now() + timedelta(days=end_day)
    for statement in (
        update(TripReview).where(TripReview.trip_id == trip.id).values(created_at=ended_at),
        update(Message).where(Message.chat_id == trip.id).values(created_at=ended_at),
        update(Chat).where(Chat.id == trip.id).values(active_at=ended_at),
        update(ChatMember)
        .where(ChatMember.chat_id == Chat.id, Chat.id == trip.id)
        .values(last_read_sequence=Chat.last_sequence),
    ):
        await context.session.execute(statement)
    await delete_notifications(context.session, trip.id)


async def seed_past_trips(context: DemoContext) -> None:
    reviews = {ReviewTarget.GUIDE: cycle(GUIDE_REVIEWS), ReviewTarget.TRIP: cycle(TRIP_REVIEWS)}
    for key, demo in PAST_TRIPS.items():
        trip = await add_trip(context, key, demo)
        await complete_trip(context.session, context.users[demo.guide].id, trip.id)
        reviewers = [rider for rider in demo.riders.split() if (key, rider) not in UNREVIEWED]
        for rider in reviewers[:2]:
            for target, texts in reviews.items():
                stars, text = next(texts)
                request = TripReviewCreate(target_type=target, stars=stars, text=text)
                await create_review(context.session, context.users[rider].id, trip.id, request)
        await move_to_past(context, trip, demo)


async def seed_trips(context: DemoContext) -> None:
    context.session.add_all(
        Vehicle(owner_id=context.users[key].id, type=VehicleType.SNOWMOBILE, model_name=model_name)
        for key, model_name in SNOWMOBILES.items()
    )
    await seed_past_trips(context)
    for key, demo in UPCOMING_TRIPS.items():
        trip = await add_trip(context, key, demo)
        if reason := CANCELLATION_REASONS.get(key):
            await cancel_trip(context.session, context.users[demo.guide].id, trip.id, reason)
    guide_id, ladoga_id = context.users["guide"].id, get_demo_id("trip:ladoga")
    for key in PAID_LADOGA_RIDERS:
        await set_paid(context.session, guide_id, ladoga_id, context.users[key].id, is_paid=True)
