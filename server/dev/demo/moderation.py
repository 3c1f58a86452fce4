from datetime import timedelta
from uuid import UUID

from dev.demo.context import DemoContext, get_demo_id
from dev.demo.photos import create_demo_photo
from koleya.clubs.schemas import ClubCreate
from koleya.clubs.service import create_club
from koleya.market.models import ListingCategory
from koleya.market.schemas import ListingCreate
from koleya.market.service import create_listing
from koleya.moderation.models import DecisionAction, ReportReason, ReportTargetType
from koleya.moderation.reports import create_report, decide_report
from koleya.moderation.schemas import ReportCreate
from koleya.moderation.suspensions import suspend_user
from koleya.users.models import User


async def send_report(
    context: DemoContext,
    reporter: str,
    target_type: ReportTargetType,
    target_id: UUID,
    reason: ReportReason,
    comment: str = "",
) -> UUID:
    request = ReportCreate(
        target_type=target_type, target_id=target_id, reason=reason, comment=comment
    )
    return (await create_report(context.session, context.users[reporter].id, request)).id


async def create_offender(context: DemoContext, key: str, name: str, phone: str) -> User:
    user = User(id=get_demo_id(f"user:{key}"), name=name, phone=phone)
    context.session.add(user)
    await context.session.flush()
    return user


async def seed_open_reports(context: DemoContext) -> None:
    seller = await create_offender(context, "viktor", "Viktor Zuev", "+79000000091")
    request = ListingCreate(
        id=get_demo_id("listing:reported"),
        category=ListingCategory.VEHICLE,
        title="Can-Am Outlander 1000, like new",
        description="Urgent sale. No viewings: send a 30% deposit to my card and I ship it.",
        price=18_000_000,
        city="Saint Petersburg",
        photo_urls=[await create_demo_photo(context, seller, "reported listing")],
    )
    listing = await create_listing(context.session, seller.id, request)
    # Older than the other demo listings, so that it does not lead the Market.
    listing.created_at -= timedelta(days=45)
    comment = "Asked me for a deposit and refused a video call."
    listing_type, fraud = ReportTargetType.LISTING, ReportReason.FRAUD
    await send_report(context, "olga", listing_type, listing.id, fraud, comment)
    await send_report(
        context,
        "dmitry",
        ReportTargetType.TRIP,
        get_demo_id("trip:quarry"),
        ReportReason.DANGER,
        "The quarry is still worked at night. Is the route agreed with them?",
    )


async def seed_decisions(context: DemoContext) -> None:
    session, moderator_id = context.session, context.users["moderator"].id
    spammer = await create_offender(context, "loans", "Fast Loans", "+79000000092")
    request = ClubCreate(name="Loans for riders, no checks", region_id=context.leningrad.id)
    club = await create_club(session, spammer.id, request)
    report_id = await send_report(
        context, "timur", ReportTargetType.CLUB, club.id, ReportReason.SPAM
    )
    await decide_report(session, moderator_id, report_id, DecisionAction.REMOVE, "Advertising")
    await suspend_user(session, moderator_id, spammer.id, "Posts advertising again after a warning")


async def seed_moderation(context: DemoContext) -> None:
    await seed_open_reports(context)
    await seed_decisions(context)
