from datetime import timedelta
from io import BytesIO

import httpx
import pytest
import time_machine
from django.utils import timezone
from PIL import Image

from config.asgi import application
from doran.uploads.models import Media
from doran.uploads.services import release_media
from doran.uploads.tasks import delete_unattached_media
from doran.uploads.views import MAX_BYTES
from test.factories.uploads import create_image_file, create_wav_file
from test.support import create_client, get_error


def upload_file(client, file, kind):
    return client.post("/media", {"file": file, "kind": kind}, format="multipart")


@pytest.fixture
def photo(client):
    return upload_file(client, create_image_file(), "photo").json()


@pytest.fixture
def audio(client):
    return upload_file(client, create_wav_file(), "audio").json()


def test_signed_url_serves_the_photo_without_a_token(photo):
    response = create_client().get(photo["url"], headers={"Accept": "image/*"})

    assert Image.open(BytesIO(response.content)).size == (photo["width"], photo["height"])


def test_signature_of_the_thumbnail_does_not_open_the_photo(photo):
    url = photo["thumbnailUrl"].replace("thumbnail.webp", "photo.jpg")

    assert get_error(create_client().get(url)) == (403, "media_url_expired")


def test_url_expires(photo):
    with time_machine.travel(timezone.now() + timedelta(hours=2, seconds=1)):
        assert get_error(create_client().get(photo["url"])) == (403, "media_url_expired")


def test_audio_answers_a_range_request(audio):
    content = create_client().get(audio["url"]).content

    response = create_client().get(audio["url"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, content[:2])
    assert response["Content-Range"] == f"bytes 0-1/{len(content)}"


def test_range_past_the_end_is_unsatisfiable(audio):
    response = create_client().get(audio["url"], headers={"Range": "bytes=99999999-"})

    assert response.status_code == 416


def test_text_file_gets_a_clear_error(client):
    response = upload_file(client, BytesIO(b"plain text"), "photo")

    assert get_error(response) == (400, "unsupported_photo")


def test_file_one_byte_over_the_limit_is_refused(client):
    response = upload_file(client, BytesIO(bytes(MAX_BYTES + 1)), "photo")

    assert get_error(response) == (413, "file_too_large")


async def test_oversized_body_is_refused_before_it_is_read():
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(b"chunk")
        yield b"chunk"

    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as http_client:
        response = await http_client.post(
            "http://testserver/media",
            content=stream_body(),
            headers={"Content-Length": str(2 * MAX_BYTES)},
        )

    assert (response.status_code, sent_chunks) == (413, [])


def test_released_media_loses_its_files(photo, commit, media_directory):
    with commit():
        release_media(media_ids=[photo["id"]])

    assert list(media_directory.rglob("*.*")) == []


def test_url_of_released_media_stops_working(photo, commit):
    with commit():
        release_media(media_ids=[photo["id"]])

    assert get_error(create_client().get(photo["url"])) == (404, "not_found")


def test_media_that_is_still_attached_survives_release(member, commit):
    with commit():
        release_media(media_ids=[member.photo_id])

    assert Media.objects.filter(id=member.photo_id).exists()


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_unattached_upload_is_deleted_after_a_day(photo, age_hours, is_kept):
    with time_machine.travel(timezone.now() + timedelta(hours=age_hours)):
        delete_unattached_media()

    assert Media.objects.filter(id=photo["id"]).exists() is is_kept
