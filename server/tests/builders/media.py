from io import BytesIO

from PIL import Image
from sqlalchemy import select

from koleya.media.models import MediaReference


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_jpeg(size=(80, 60), **options):
    return encode_image(Image.new("RGB", size, "green"), **options)


async def post_photo(rider, content):
    return await rider.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


async def upload_photo(rider, content=None):
    """Upload a small JPEG and return its URL."""
    response = await post_photo(rider, content or build_jpeg())
    return response.raise_for_status().json()["url"]


async def list_referenced_urls(resources):
    async with resources.open_read_session() as session:
        return sorted(await session.scalars(select(MediaReference.url)))
