"""Checks of the services without which a web process can answer almost no request."""

import logging

from django.core.cache import cache
from django.db import Error as DatabaseError
from django.db import connection
from redis import RedisError

logger = logging.getLogger(__name__)


def query_postgres() -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")


def query_redis() -> None:
    cache.get("readiness")


def list_unavailable_services() -> list[str]:
    service_names = []
    for service_name, query_service in (("postgres", query_postgres), ("redis", query_redis)):
        try:
            query_service()
        except (DatabaseError, RedisError):
            logger.exception("The readiness check of %s failed", service_name)
            service_names.append(service_name)
    return service_names
