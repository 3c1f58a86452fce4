from dev.demo.context import DemoContext
from koleya.users.models import Follow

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


async def seed_relations(context: DemoContext) -> None:
    context.session.add_all(
        Follow(follower_id=context.users[follower].id, followed_id=context.users[followed].id)
        for follower, followed_keys in FOLLOWED_USERS.items()
        for followed in followed_keys
    )
