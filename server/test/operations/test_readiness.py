import pytest
from django.db import OperationalError, connection
from redis import ConnectionError as RedisConnectionError

from test.support import create_client

pytestmark = pytest.mark.django_db


def refuse_query(*arguments):
    raise OperationalError("connection refused")


def refuse_cache_read(*arguments):
    raise RedisConnectionError("connection refused")


def test_ready_while_both_services_answer():
    assert create_client().get("/ready").status_code == 204


def test_not_ready_without_postgres():
    with connection.execute_wrapper(refuse_query):
        response = create_client().get("/ready")

    assert response.status_code == 503
    assert response.json() == {"code": "not_ready", "message": "Unavailable: postgres"}


def test_not_ready_without_redis(monkeypatch):
    monkeypatch.setattr("django.core.cache.backends.locmem.LocMemCache.get", refuse_cache_read)

    response = create_client().get("/ready")

    assert response.status_code == 503
    assert response.json() == {"code": "not_ready", "message": "Unavailable: redis"}


def test_healthy_without_postgres():
    with connection.execute_wrapper(refuse_query):
        assert create_client().get("/health").status_code == 204
