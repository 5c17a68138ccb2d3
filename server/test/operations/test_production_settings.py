import os
import runpy
import shutil
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

# No test here connects to these addresses.
REQUIRED_ENVIRONMENT = {
    "SECRET_KEY": "Zk3p9Qw7Lm2Xc8Vb5Nn1Hj4Gf6Ds0Ar-Ty_Ui7Op3Kq9We5Rz2Lx8Cv",
    "KAKAO_ID_HASH_KEY": "hash-key",
    "ALLOWED_HOSTS": "api.doran.example",
    "PUBLIC_URL": "https://api.doran.example",
    "DATABASE_URL": "postgres://127.0.0.1/unused",
    "REDIS_URL": "redis://127.0.0.1/0",
    "EMAIL_URL": "smtp://127.0.0.1",
    "KAKAO_CLIENT_ID": "client-id",
    "KAKAO_CLIENT_SECRET": "client-secret",
    "KAKAO_ADMIN_KEY": "admin-key",
    "OPERATOR_NAME": "Doran",
    "OPERATOR_EMAIL": "help@doran.example",
}


@pytest.fixture
def load_settings(monkeypatch):
    """Returns a function that evaluates the production settings in the given environment."""

    def load_with_environment(environment):
        monkeypatch.setattr(os, "environ", environment)
        monkeypatch.setattr("environ.Env.ENVIRON", environment)
        monkeypatch.delitem(sys.modules, "config.settings.base")
        values = runpy.run_module("config.settings.production")
        monkeypatch.undo()
        return {name: value for name, value in values.items() if name.isupper()}

    yield load_with_environment
    monkeypatch.undo()


def test_the_deployment_check_passes_without_development_code(tmp_path):
    shutil.copy(settings.BASE_DIR / "manage.py", tmp_path)
    for name in ("config", "data", "doran"):
        shutil.copytree(settings.BASE_DIR / name, tmp_path / name)

    result = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=tmp_path,
        env=REQUIRED_ENVIRONMENT,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_a_missing_variable_stops_the_start_and_is_named(load_settings, name):
    environment = {key: value for key, value in REQUIRED_ENVIRONMENT.items() if key != name}

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(environment)


def test_an_empty_secret_counts_as_missing(load_settings):
    with pytest.raises(ImproperlyConfigured, match="KAKAO_ADMIN_KEY"):
        load_settings(REQUIRED_ENVIRONMENT | {"KAKAO_ADMIN_KEY": ""})


def test_the_real_kakao_recognizer_and_mail_are_used(load_settings):
    values = load_settings(dict(REQUIRED_ENVIRONMENT))

    assert values["KAKAO_ADAPTER_CLASS"] == "doran.accounts.kakao.KakaoAdapter"
    assert values["TRANSCRIBER_CLASS"] == "doran.voice.transcribers.SenseVoiceTranscriber"
    assert values["EMAIL_BACKEND"] == "django.core.mail.backends.smtp.EmailBackend"


def test_no_setting_names_development_code(load_settings):
    values = load_settings(dict(REQUIRED_ENVIRONMENT))
    markers = ("'dev'", "'dev.", "'test.", "fake", "corsheaders", "exp:", "localhost")

    assert [
        name for name, value in values.items() if any(text in str(value) for text in markers)
    ] == []


def test_media_storage_chooses_the_default_storage(load_settings):
    storage = '{"BACKEND": "django.core.files.storage.InMemoryStorage"}'

    values = load_settings(REQUIRED_ENVIRONMENT | {"MEDIA_STORAGE": storage})

    assert values["STORAGES"]["default"] == {"BACKEND": "django.core.files.storage.InMemoryStorage"}
