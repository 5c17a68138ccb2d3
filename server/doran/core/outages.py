"""Failures of PostgreSQL, Redis and the storage, after which the same request can succeed."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from django.db import InterfaceError, OperationalError
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from doran.core.errors import ApiError

logger = logging.getLogger(__name__)


class StorageError(Exception):
    """Stands for any error of the storage backend, since each backend has its own classes."""


OUTAGE_ERRORS = (OperationalError, InterfaceError, RedisError, BrokerError, StorageError)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    """Wraps a call to the storage backend. `ApiError` passes through."""
    try:
        yield
    except ApiError:
        raise
    except Exception as error:
        raise StorageError(repr(error)) from error


def log_outage(error: Exception) -> None:
    """Logs one line without a traceback, since an outage repeats the error for every request."""
    logger.error(
        "A backing service failed: %s.%s: %s", error.__module__, type(error).__name__, error
    )
