from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from doran.core.errors import InvalidInputError
from doran.uploads.photos import encode_photo
from test.factories.uploads import create_image_file

# The transposition that stores an upright image under each EXIF orientation.
TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def convert_image(image=None, **save_options):
    return Image.open(BytesIO(encode_photo(create_image_file(image, **save_options)).photo_bytes))


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def get_refusal_code(file):
    with pytest.raises(InvalidInputError) as error:
        encode_photo(file)
    return error.value.code


@pytest.mark.parametrize("orientation", TRANSPOSITIONS)
def test_photo_comes_out_upright(orientation):
    upright = ImageOps.expand(Image.new("RGB", (20, 20), "red"), (0, 0, 60, 20), "blue")
    stored = upright.transpose(TRANSPOSITIONS[orientation])

    photo = convert_image(stored, exif=create_exif(orientation))

    assert photo.getpixel((5, 5)) == pytest.approx((255, 0, 0), abs=8)
    assert photo.size == upright.size


def test_galaxy_portrait_is_resized_upright():
    photo = convert_image(Image.new("RGB", (4000, 3000)), exif=create_exif(6))

    assert photo.size == (1200, 1600)


def test_thumbnail_is_at_most_a_fifteenth_of_the_photo():
    detail = Image.effect_noise((400, 300), 60).resize((1600, 1200), Image.Resampling.BICUBIC)

    photo = encode_photo(create_image_file(detail))

    assert len(photo.thumbnail_bytes) * 15 <= len(photo.photo_bytes)


def test_small_photo_is_not_enlarged():
    assert convert_image(Image.new("RGB", (64, 48))).size == (64, 48)


def test_location_and_comment_are_removed():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (37.0, 33.0, 59.4)

    photo = convert_image(exif=exif, comment="home address", xmp=b"<x>37.5665</x>")

    assert not {"exif", "comment", "xmp"} & photo.info.keys()


def test_cmyk_keeps_its_colour():
    photo = convert_image(Image.new("CMYK", (32, 32), (0, 255, 255, 0)))

    assert photo.getpixel((5, 5)) == pytest.approx((255, 0, 0), abs=8)


def test_colour_profile_is_applied():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped = srgb.replace(b"rXYZ", b"____").replace(b"bXYZ", b"rXYZ")
    red_blue_swapped = red_blue_swapped.replace(b"____", b"bXYZ")

    photo = convert_image(Image.new("RGB", (32, 32), "red"), icc_profile=red_blue_swapped)

    assert photo.getpixel((5, 5)) == pytest.approx((0, 0, 255), abs=8)


def test_corrupt_colour_profile_is_ignored():
    photo = convert_image(Image.new("RGB", (32, 32), "red"), icc_profile=b"not a profile")

    assert photo.getpixel((5, 5)) == pytest.approx((255, 0, 0), abs=8)


@pytest.mark.parametrize("mode", ["RGBA", "LA"])
def test_transparent_pixels_become_white(mode):
    assert convert_image(Image.new(mode, (32, 32)), format="PNG").getpixel((5, 5)) == (255,) * 3


def test_sixteen_bit_grey_keeps_its_level():
    photo = convert_image(Image.new("I;16", (32, 32), 0x8080), format="PNG")

    assert photo.getpixel((5, 5)) == pytest.approx((128, 128, 128), abs=2)


@pytest.mark.parametrize("side", [9_000, 20_000])
def test_huge_pixel_count_is_refused_from_the_header(side):
    header = create_image_file(Image.new("1", (side, side)), format="PNG").read(200)

    assert get_refusal_code(BytesIO(header)) == "photo_too_many_pixels"


def test_heic_is_refused():
    heic_header = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(200)

    assert get_refusal_code(BytesIO(heic_header)) == "unsupported_photo"


def test_truncated_photo_is_refused():
    content = create_image_file(Image.effect_noise((200, 200), 60)).read()

    assert get_refusal_code(BytesIO(content[: len(content) // 2])) == "unsupported_photo"
