import hashlib
import tarfile
from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from werkzeug.utils import send_from_directory

from doran.voice.speech.model_files import (
    MODEL_NAME,
    REQUIRED_FILE_NAMES,
    download_model,
    has_model_files,
)
from test.http_stub import serve_http


@pytest.fixture
def archive_path(tmp_path):
    source_directory = tmp_path / MODEL_NAME
    source_directory.mkdir()
    for name in (*REQUIRED_FILE_NAMES, "README.md"):
        (source_directory / name).write_text(f"contents of {name}")
    with tarfile.open(tmp_path / "model.tar.bz2", "w:bz2") as archive:
        archive.add(source_directory, arcname=MODEL_NAME)
    return tmp_path / "model.tar.bz2"


@pytest.fixture
def archive_url(archive_path):
    def send_file(request):
        return send_from_directory(archive_path.parent, request.path.lstrip("/"), request.environ)

    with serve_http(send_file) as base_url:
        yield f"{base_url}/{archive_path.name}"


@pytest.fixture
def model_directory(tmp_path, settings):
    settings.SPEECH_MODEL_DIRECTORY = tmp_path / "models" / "speech"
    return settings.SPEECH_MODEL_DIRECTORY


def test_download_leaves_only_the_model_files(archive_path, archive_url, model_directory):
    sha256 = hashlib.sha256(archive_path.read_bytes()).hexdigest()

    download_model(archive_url, model_directory, sha256)

    assert {path.name: path.read_text() for path in model_directory.iterdir()} == {
        name: f"contents of {name}" for name in REQUIRED_FILE_NAMES
    }


def test_command_rejects_an_archive_with_another_checksum(archive_url, model_directory, settings):
    settings.SPEECH_MODEL_URL = archive_url

    with pytest.raises(CommandError, match="does not match the known hash"):
        call_command("download_speech_model")

    assert list(model_directory.iterdir()) == []


def test_command_names_the_url_that_failed(archive_url, model_directory, settings):
    settings.SPEECH_MODEL_URL = f"{archive_url}.missing"

    with pytest.raises(CommandError, match=f"SPEECH_MODEL_URL={archive_url}.missing"):
        call_command("download_speech_model")


def test_command_skips_the_download_without_a_url(model_directory, settings):
    settings.SPEECH_MODEL_URL = ""

    call_command("download_speech_model", stdout=StringIO())

    assert not has_model_files(model_directory)


def test_command_keeps_an_existing_model(archive_path, archive_url, settings):
    settings.SPEECH_MODEL_DIRECTORY = archive_path.parent / MODEL_NAME
    settings.SPEECH_MODEL_URL = f"{archive_url}.missing"
    output = StringIO()

    call_command("download_speech_model", stdout=output)

    assert "already in" in output.getvalue()
