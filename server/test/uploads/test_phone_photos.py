"""What a phone's camera produces, sent through the API."""

from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from test.factories.uploads import create_image_file
from test.support import get_error

HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(200)


def post_photo(client, file):
    return client.post("/media", {"file": file, "kind": "photo"}, format="multipart")


@pytest.mark.parametrize(
    ("name", "content_type"), [("a.heic", "image/heic"), ("a.jpg", "image/jpeg")]
)
def test_heic_is_refused_whatever_its_name(client, name, content_type):
    response = post_photo(client, SimpleUploadedFile(name, HEIC_CONTENT, content_type))

    assert get_error(response) == (400, "unsupported_photo")


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_downloaded_photo_has_no_position(client, url_field):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo).update(
        {ExifTags.GPS.GPSLatitude: (37, 33, 59.4), ExifTags.GPS.GPSLongitude: (126, 58, 40.8)}
    )
    photo = post_photo(client, create_image_file(exif=exif)).json()

    content = client.get(photo[url_field]).content

    assert not Image.open(BytesIO(content)).getexif()
