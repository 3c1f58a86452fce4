"""Decoding and encoding of photos. These functions block, so call them in a thread."""

from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum
from http import HTTPStatus
from io import BytesIO
from typing import Any, BinaryIO

from PIL import ExifTags, Image, ImageCms

from koleya.core.errors import ApiError, InvalidInputError

JPEG_SIGNATURE = b"\xff\xd8\xff"
JPEG_QUALITY = 80
MAXIMUM_PIXEL_COUNT = 64_000_000


class Variant(StrEnum):
    FULL = "full"
    SMALL = "small"


MAXIMUM_SIDES = {Variant.FULL: 2048, Variant.SMALL: 800}

# By EXIF orientation. ImageOps.exif_transpose also rewrites the tags and fails on malformed ones.
TRANSPOSITIONS: dict[Any, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class UnsupportedPhotoError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE

    def __init__(self) -> None:
        super().__init__("photo_unsupported", "file is not a JPEG image")


class PhotoTooLargeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("photo_too_large", f"file has more than {MAXIMUM_PIXEL_COUNT} pixels")


@dataclass(frozen=True)
class EncodedPhoto:
    width: int
    height: int
    contents: dict[Variant, bytes]


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the colour profile, which is stripped with the rest of the metadata."""
    if profile := image.info.get("icc_profile"):
        # A damaged or mismatched profile is no reason to refuse the pixels.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            image = (
                ImageCms.profileToProfile(image, BytesIO(profile), srgb, outputMode="RGB") or image
            )
    return image.convert("RGB")


def get_variant_size(image: Image.Image, variant: Variant) -> tuple[int, int]:
    scale = min(1, MAXIMUM_SIDES[variant] / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def decode_jpeg(file: BinaryIO) -> Image.Image:
    """Return the upright RGB image of `file`, no larger than the full variant."""
    if file.read(len(JPEG_SIGNATURE)) != JPEG_SIGNATURE:
        raise UnsupportedPhotoError
    file.seek(0)
    try:
        with Image.open(file, formats=["JPEG"]) as image:
            if image.width * image.height > MAXIMUM_PIXEL_COUNT:
                raise PhotoTooLargeError
            size = get_variant_size(image, Variant.FULL)
            # Lets the decoder skip detail that the resize would discard.
            image.draft(None, size)
            orientation = image.getexif().get(ExifTags.Base.Orientation)
            rgb_image = convert_to_srgb(image.resize(size, Image.Resampling.LANCZOS))
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("photo_damaged", "file is a truncated or damaged JPEG") from error
    transposition = TRANSPOSITIONS.get(orientation)
    return rgb_image if transposition is None else rgb_image.transpose(transposition)


def encode_photo(image: Image.Image) -> EncodedPhoto:
    """Encode every variant of the RGB `image`, without metadata."""
    contents = {}
    for variant in Variant:
        resized = image.resize(get_variant_size(image, variant), Image.Resampling.LANCZOS)
        # Pillow would write the comment that it keeps here.
        resized.info.clear()
        buffer = BytesIO()
        resized.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
        contents[variant] = buffer.getvalue()
    return EncodedPhoto(image.width, image.height, contents)


def normalize_photo(file: BinaryIO) -> EncodedPhoto:
    return encode_photo(decode_jpeg(file))
