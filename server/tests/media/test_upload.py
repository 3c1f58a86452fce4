from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps
from sqlalchemy import func, select

from koleya.media.models import Media
from tests.builders.media import build_jpeg, encode_image, post_photo, upload_photo


async def download_image(client, url, **params):
    response = await client.get(url, params=params)
    return Image.open(BytesIO(response.raise_for_status().content))


def build_quadrant_image():
    image = Image.new("RGB", (80, 40), "white")
    for color, left, top in [("red", 0, 0), ("lime", 40, 0), ("blue", 0, 20)]:
        image.paste(color, (left, top, left + 40, top + 20))
    return image


def get_corner_colors(image):
    corners = [(x, y) for x in (2, image.width - 3) for y in (2, image.height - 3)]
    return [tuple(channel > 127 for channel in image.getpixel(corner)) for corner in corners]


@pytest.mark.parametrize(
    ("size", "expected"),
    [((800, 600), (800, 600)), ((3000, 4000), (1536, 2048)), ((9000, 2), (2048, 1))],
)
async def test_upload_photo_caps_long_side_without_upscaling(rider, size, expected):
    body = (await post_photo(rider, build_jpeg(size))).json()
    assert (body["width"], body["height"]) == expected


@pytest.mark.parametrize("orientation", range(10))
async def test_upload_photo_applies_orientation(rider, client, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(build_quadrant_image(), exif=exif)
    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))
    image = await download_image(client, await upload_photo(rider, content))
    assert (image.size, get_corner_colors(image)) == (expected.size, get_corner_colors(expected))


@pytest.mark.parametrize("variant", ["full", "small"])
async def test_upload_photo_strips_metadata(rider, client, variant):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (61.0, 42.0, 3.0)}
    content = build_jpeg(
        (800, 600),
        exif=exif,
        comment="Home garage",
        xmp=b"<x:xmpmeta/>",
        icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    )
    image = await download_image(client, await upload_photo(rider, content), variant=variant)
    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize("mode", ["CMYK", "L"])
async def test_upload_photo_converts_to_rgb(rider, client, mode):
    url = await upload_photo(rider, encode_image(Image.new(mode, (8, 8))))
    assert (await download_image(client, url)).mode == "RGB"


@pytest.mark.parametrize("metadata", [{"icc_profile": b"junk"}, {"exif": b"Exif\0\0junk"}])
async def test_upload_photo_accepts_malformed_metadata(rider, metadata):
    assert (await post_photo(rider, build_jpeg(**metadata))).status_code == 201


@pytest.mark.parametrize("content", [encode_image(Image.new("RGB", (8, 8)), "PNG"), b"text", b""])
async def test_upload_photo_returns_415_for_other_formats(rider, content):
    response = await post_photo(rider, content)
    assert (response.status_code, response.json()["code"]) == (415, "photo_unsupported")


@pytest.mark.parametrize("byte_count", [10, 2_000])
async def test_upload_photo_refuses_truncated_file(rider, byte_count):
    response = await post_photo(rider, build_jpeg((800, 600))[:byte_count])
    assert (response.status_code, response.json()["code"]) == (422, "photo_damaged")


@pytest.mark.parametrize("side", [8_001, 60_000])
async def test_upload_photo_refuses_more_than_64_megapixels(rider, side):
    content = build_jpeg((257, 257)).replace(
        b"\x01\x01" * 2 + b"\x03", side.to_bytes(2) * 2 + b"\x03"
    )
    assert (await post_photo(rider, content)).json()["code"] == "photo_too_large"


async def test_upload_photo_accepts_file_above_json_limit(rider):
    assert (await post_photo(rider, build_jpeg() + bytes(2_000_000))).status_code == 201


async def test_upload_photo_returns_413_above_20_megabytes(rider):
    assert (await post_photo(rider, build_jpeg() + bytes(21 * 1024 * 1024))).status_code == 413


async def test_upload_photo_returns_401_without_token(client):
    assert (await post_photo(client, build_jpeg())).status_code == 401


async def test_upload_photo_returns_429_past_limit(rider, settings, monkeypatch):
    monkeypatch.setattr(settings, "upload_limit", "1/hour")
    await upload_photo(rider)
    assert (await post_photo(rider, build_jpeg())).status_code == 429


async def test_upload_photo_saves_nothing_when_a_variant_cannot_be_written(
    rider, resources, adapters, monkeypatch, tmp_path
):
    monkeypatch.setattr(adapters.media_storage, "directory", tmp_path)
    (tmp_path / "small").touch()
    response = await post_photo(rider, build_jpeg())
    async with resources.open_read_session() as session:
        row_count = await session.scalar(select(func.count(Media.url)))
    assert (response.status_code, row_count, list(tmp_path.rglob("*.jpg"))) == (503, 0, [])


async def test_get_photo_serves_small_variant(rider, client):
    url = await upload_photo(rider, build_jpeg((1600, 1200)))
    assert (await download_image(client, url, variant="small")).size == (800, 600)


async def test_get_photo_is_cached_as_immutable(rider, client):
    response = await client.get(await upload_photo(rider))
    assert "immutable" in response.headers["cache-control"]


async def test_get_photo_is_not_compressed_again(rider, client):
    response = await client.get(await upload_photo(rider, build_jpeg((1600, 1200))))
    assert "content-encoding" not in response.headers


async def test_get_photo_returns_404_for_unknown_name(client):
    assert (await client.get("/media/unknown.jpg")).status_code == 404
