from dev.demo.context import DemoContext, get_demo_id
from koleya.users.models import Block, Follow, User

FOLLOWED_USERS = {
    "rider": ["guide", "club_admin", "olga", "dmitry"],
    "guide": ["rider", "club_admin", "sergey"],
    "club_admin": ["guide", "olga", "anna"],
    "moderator": ["guide", "dmitry"],
    "olga": ["guide", "rider", "club_admin"],
    "dmitry": ["guide", "sergey"],
    "anna": ["guide", "rider", "moderator"],
    "pavel": ["guide", "rider", "olga"],
    "timur": ["guide", "dmitry"],
    "ksenia": ["guide", "club_admin"],
}


async def seed_block(context: DemoContext) -> None:
    # Not in `context.users`, so that the block hides no content of the other seeds.
    spammer = User(
        id=get_demo_id("user:spammer"),
        phone="+79000000099",
        name="Cheap Tyres 24",
        region_ids=[context.leningrad.id],
    )
    context.session.add(spammer)
    await context.session.flush()
    context.session.add(Block(blocker_id=context.users["rider"].id, blocked_id=spammer.id))


async def seed_relations(context: DemoContext) -> None:
    await seed_block(context)
    context.session.add_all(
        Follow(follower_id=context.users[follower].id, followed_id=context.users[followed].id)
        for follower, followed_keys in FOLLOWED_USERS.items()
        for followed in followed_keys
    )
