from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

from dev.demo.context import DemoContext, get_demo_id
from dev.demo.photos import create_demo_photo
from koleya.core.models import get_utc_now
from koleya.stories.comments import create_comment
from koleya.stories.models import Like, Story
from koleya.stories.schemas import CommentCreate, StoryCreate
from koleya.stories.service import create_story


@dataclass
class DemoStory:
    key: str
    author: str
    age_hours: int
    caption: str
    scenes: list[str]
    like_count: int
    # Appears in the first photo.
    vehicle: str | None = None
    trip: str | None = None
    # Depth, author and text, in the order in which the thread reads.
    comments: list[tuple[int, str, str]] = field(default_factory=list)


STORIES = [
    DemoStory(
        "ice",
        "guide",
        2,
        "Scouted the line through the skerries. The ice is 40 cm at the pier, and the sunset "
        "alone was worth the fuel.",
        ["dusk", "winter", "winter"],
        like_count=12,
        vehicle="snowmobile",
        trip="ladoga",
        comments=[
            (0, "olga", "Any slush near the narrows? We got stuck there last year."),
            (1, "guide", "A little by the north shore. We'll keep to the marked line."),
            (2, "olga", "Good. I'm bringing the long tow strap anyway."),
            (0, "rider", "Can't wait. Is one spare belt enough?"),
            (1, "dmitry", "Take two. Ask me how I know."),
        ],
    ),
    DemoStory(
        "fords",
        "club_admin",
        26,
        "Found these from October: three fords, one broken winch rope and the best light of "
        "the season.",
        ["autumn", "autumn"],
        like_count=9,
        comments=[(0, "timur", "That second ford was up to my seat.")],
    ),
    DemoStory(
        "first-ride",
        "rider",
        70,
        "First ride after the big service. 84 km and nothing fell off.",
        ["winter"],
        like_count=7,
        vehicle="atv",
        comments=[(0, "anna", "Which tyres are those?"), (1, "rider", "28 inch, studded.")],
    ),
    DemoStory(
        "khibiny",
        "sergey",
        9,
        "Khibiny at minus 24. Four hours of daylight, and we used every minute.",
        ["winter", "dusk"],
        like_count=10,
        vehicle="suv",
    ),
    DemoStory("summer", "yulia", 120, "Counting the days until June.", ["summer"], like_count=4),
]


async def seed_comments(context: DemoContext, story: Story, demo: DemoStory) -> None:
    ancestor_ids: list[UUID] = []
    for index, (depth, author, text) in enumerate(demo.comments):
        request = CommentCreate(
            id=get_demo_id(f"comment:{demo.key}:{index}"),
            parent_id=ancestor_ids[depth - 1] if depth else None,
            text=text,
        )
        comment = await create_comment(context.session, context.users[author].id, story.id, request)
        comment.created_at = story.created_at + timedelta(minutes=14 * (index + 1))
        ancestor_ids[depth:] = [comment.id]


async def seed_stories(context: DemoContext) -> None:
    for demo in STORIES:
        author = context.users[demo.author]
        photo_urls = [
            await create_demo_photo(
                context, author, f"{demo.key}:{index}", scene, None if index else demo.vehicle
            )
            for index, scene in enumerate(demo.scenes)
        ]
        request = StoryCreate(
            id=get_demo_id(f"story:{demo.key}"),
            photo_urls=photo_urls,
            caption=demo.caption,
            trip_id=get_demo_id(f"trip:{demo.trip}") if demo.trip else None,
        )
        story = await create_story(context.session, author.id, request)
        story.created_at = get_utc_now() - timedelta(hours=demo.age_hours)
        likers = list(context.users.values())[-demo.like_count :]
        context.session.add_all(Like(story_id=story.id, user_id=user.id) for user in likers)
        await seed_comments(context, story, demo)
