"""The API while PostgreSQL, Redis or the storage is down."""

import socket
from unittest.mock import Mock

import pytest
from django.core.files.storage import FileSystemStorage
from django.db import connection
from django.db.backends.postgresql.base import DatabaseWrapper
from kombu.exceptions import OperationalError as BrokerError
from psycopg_pool import PoolTimeout

from config.settings import services
from doran.matching.models import Like
from doran.notifications.models import Notice
from doran.uploads.signed_urls import build_media_url
from doran.uploads.variants import PHOTO_VARIANT
from doran.voice.analysis import select_unfinished_recordings
from doran.voice.tasks import analyze_recording
from test.factories.uploads import AudioFactory, PhotoFactory, create_image_file
from test.factories.voice import VoiceProfileFactory
from test.support import get_error
from test.voice.support import submit_audio

UNAVAILABLE = (503, "server_error")


@pytest.fixture
def redis_outage(settings):
    """Points Redis clients at a port that this test holds and that accepts no connection."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
        settings.CACHES = services.build_caches(url)
        settings.CHANNEL_LAYERS = services.build_channel_layers(url)
        yield


@pytest.fixture
def storage_outage(monkeypatch):
    def raise_error(*args):
        raise RuntimeError("An error class of the backend's own")

    monkeypatch.setattr(FileSystemStorage, "path", raise_error)


@pytest.fixture
def pooled_connection(db):
    """A second connection to the test database, with the production pool options."""
    (production,) = services.build_databases("postgres:///unused").values()
    options = {key: production[key] for key in ("OPTIONS", "CONN_HEALTH_CHECKS")}
    wrapper = DatabaseWrapper(connection.settings_dict | options, alias="pooled")
    yield wrapper
    wrapper.close()
    wrapper.close_pool()


def upload_photo(client):
    return client.post("/media", {"file": create_image_file(), "kind": "photo"}, format="multipart")


def test_a_postgres_outage_answers_503(client):
    def raise_pool_timeout(*args):
        with connection.wrap_database_errors:
            raise PoolTimeout

    with connection.execute_wrapper(raise_pool_timeout):
        assert get_error(client.get("/me")) == UNAVAILABLE


def test_the_pool_replaces_a_connection_that_postgres_ended(pooled_connection):
    pool = pooled_connection.pool
    pool.open(wait=True)
    with pool.connection() as idle_connection:
        process_id = idle_connection.info.backend_pid
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_terminate_backend(%s, 5000)", [process_id])

    with pool.connection() as next_connection:
        assert next_connection.execute("SELECT 1").fetchone() == (1,)


def test_a_request_that_needs_redis_answers_503(client, redis_outage):
    assert get_error(client.post("/socket-tickets")) == UNAVAILABLE


def test_a_rate_limited_write_succeeds_without_redis(client, redis_outage):
    assert upload_photo(client).status_code == 201


def test_a_write_and_its_notice_are_stored_without_redis(client, commit, redis_outage):
    recipient = VoiceProfileFactory().user

    with commit():
        response = client.post("/likes", {"toId": recipient.id})

    assert response.status_code == 201
    assert Like.objects.filter(recipient=recipient).exists()
    assert Notice.objects.filter(recipient=recipient).exists()


def test_a_recording_is_accepted_when_its_task_cannot_be_queued(
    client, member, commit, monkeypatch
):
    monkeypatch.setattr(analyze_recording, "apply_async", Mock(side_effect=BrokerError))

    with commit():
        response = submit_audio(client, AudioFactory(owner=member))

    assert response.status_code == 202
    assert select_unfinished_recordings().filter(user=member).exists()


def test_an_upload_answers_503_without_storage(client, storage_outage):
    assert get_error(upload_photo(client)) == UNAVAILABLE


def test_a_download_answers_503_without_storage(client, storage_outage):
    url = build_media_url(PhotoFactory().id, PHOTO_VARIANT)

    assert get_error(client.get(url)) == UNAVAILABLE
