"""Decodes an uploaded photo and encodes it again: upright, in sRGB and without metadata."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO, Any

import blurhash
from PIL import Image, ImageCms, ImageOps

from doran.core.errors import InvalidInputError
from doran.core.limits import LIMITS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 64_000_000
MAX_SIDE = LIMITS["media"]["photoMaxSide"]
# A thumbnail takes the largest of these sides at which it fits its share of the photo's bytes.
THUMBNAIL_SIDES = (480, 400, 340, 280, 230, 190, 150)
PHOTO_TO_THUMBNAIL_BYTE_RATIO = 15
SRGB_PROFILE = ImageCms.createProfile("sRGB")


@dataclass(frozen=True)
class EncodedPhoto:
    photo_bytes: bytes
    thumbnail_bytes: bytes
    width: int
    height: int
    blurhash: str


def encode_photo(file: IO[bytes]) -> EncodedPhoto:
    photo = decode_photo(file)
    photo_bytes = save_image(photo, format="JPEG", quality=87, optimize=True)
    max_thumbnail_bytes = len(photo_bytes) // PHOTO_TO_THUMBNAIL_BYTE_RATIO
    return EncodedPhoto(
        photo_bytes=photo_bytes,
        thumbnail_bytes=encode_thumbnail(photo, max_bytes=max_thumbnail_bytes),
        width=photo.width,
        height=photo.height,
        blurhash=blurhash.encode(
            photo.resize((32, 32), Image.Resampling.BOX), x_components=4, y_components=3
        ),
    )


def encode_thumbnail(photo: Image.Image, *, max_bytes: int) -> bytes:
    thumbnail = photo.copy()
    for side in THUMBNAIL_SIDES:
        thumbnail.thumbnail((side, side), Image.Resampling.LANCZOS)
        thumbnail_bytes = save_image(thumbnail, format="WEBP", quality=60)
        if len(thumbnail_bytes) <= max_bytes:
            break
    return thumbnail_bytes


def decode_photo(file: IO[bytes]) -> Image.Image:
    """Returns upright sRGB pixels of at most `MAX_SIDE` a side."""
    too_many_pixels_error = InvalidInputError(
        "photo_too_many_pixels", f"The image has more than {MAX_PIXEL_COUNT} pixels"
    )
    try:
        source = Image.open(file, formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise too_many_pixels_error
        source.draft(None, (MAX_SIDE, MAX_SIDE))
        photo = convert_to_srgb(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError as error:
        raise too_many_pixels_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "unsupported_photo",
            "file is not a readable JPEG, PNG or WebP image; convert HEIC first",
        ) from error
    photo.thumbnail((MAX_SIDE, MAX_SIDE), Image.Resampling.LANCZOS)
    photo.info.clear()
    return photo


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Applies the embedded colour profile and turns transparent pixels white."""
    icc_profile = image.info.get("icc_profile")
    if image.mode == "I;16":
        # Pillow's own conversion clips 16-bit grey instead of scaling it.
        image = image.point(lambda level: level / 257).convert("L")
    if image.has_transparency_data:
        white = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(white, image.convert("RGBA")).convert("RGB")
    if icc_profile:
        # A profile that is corrupt or does not fit the pixels is ignored, as photo viewers do.
        with suppress(ImageCms.PyCMSError):
            converted = ImageCms.profileToProfile(
                image, BytesIO(icc_profile), SRGB_PROFILE, outputMode="RGB"
            )
            image = converted or image
    return image.convert("RGB")


def save_image(image: Image.Image, **options: Any) -> bytes:
    output = BytesIO()
    image.save(output, **options)
    return output.getvalue()
