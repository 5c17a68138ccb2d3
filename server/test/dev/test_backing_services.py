import pytest

from dev.backing_services import connect_to_postgres, connect_to_redis
from dev.sandbox.database import use_temporary_database
from dev.sandbox.processes import find_free_port


def test_missing_postgres_names_the_address_and_the_variable(settings, monkeypatch):
    port = find_free_port()
    monkeypatch.setitem(settings.DATABASES["default"], "HOST", "127.0.0.1")
    monkeypatch.setitem(settings.DATABASES["default"], "PORT", port)

    with pytest.raises(SystemExit, match=rf"^.* 127\.0\.0\.1:{port} .* DATABASE_URL\.$"):
        connect_to_postgres()


def test_missing_redis_names_the_address_and_the_variable(settings):
    port = find_free_port()
    settings.REDIS_URL = f"redis://127.0.0.1:{port}/0"

    with pytest.raises(SystemExit, match=rf"^.* 127\.0\.0\.1:{port} .* REDIS_URL\.$"):
        connect_to_redis()


def test_temporary_database_requires_the_sandbox_settings():
    with pytest.raises(AttributeError, match="SANDBOX_NAME"), use_temporary_database():
        pass
