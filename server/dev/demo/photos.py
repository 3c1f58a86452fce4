from random import Random

from PIL import Image

from dev.demo.context import DemoContext
from dev.drawing.landscapes import SCENES, draw_landscape
from dev.drawing.products import add_vehicle
from koleya.media.images import encode_photo
from koleya.media.service import create_media
from koleya.users.models import User


async def store_demo_image(context: DemoContext, owner: User, image: Image.Image) -> str:
    # Pillow draws without antialiasing, so pictures are drawn at twice their size.
    photo = encode_photo(image.reduce(2))
    media = await create_media(context.session, context.adapters.media_storage, owner.id, photo)
    return media.url


async def create_demo_photo(
    context: DemoContext,
    owner: User,
    seed: str | int,
    scene: str | None = None,
    vehicle: str | None = None,
) -> str:
    """Upload a 1000 × 750 landscape and return its URL.

    `scene` is a key of `SCENES`, and `vehicle` one of `PRODUCTS`.
    """
    random = Random(seed)
    image = draw_landscape(random, scene or random.choice(list(SCENES)))
    if vehicle:
        add_vehicle(image, vehicle)
    return await store_demo_image(context, owner, image)
