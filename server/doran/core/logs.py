"""structlog processors that keep credentials and members' text out of every log record."""

import re
import traceback
from typing import Any

from django.core.exceptions import ImproperlyConfigured
from django.db import OperationalError
from redis import ConnectionError as RedisConnectionError
from structlog.typing import EventDict, ExcInfo, WrappedLogger

# Queries hold socket tickets, Kakao codes, media signatures and search text.
QUERY_PATTERN = re.compile(r"\?[\w.%-]+=[^\s\"]*")
# The messages of these errors name an address, a file or a setting. Any other message can quote
# its input: PostgreSQL, for one, appends the whole failing row.
INFRASTRUCTURE_ERRORS = (OSError, OperationalError, RedisConnectionError, ImproperlyConfigured)
# django-structlog copies a task's exception message to these keys.
EXCEPTION_MESSAGE_KEYS = ("error", "exception", "reason")


def redact_event(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    event["event"] = remove_queries(str(event["event"]))
    for key in EXCEPTION_MESSAGE_KEYS:
        event.pop(key, None)
    return event


def remove_queries(text: str) -> str:
    return QUERY_PATTERN.sub("", text)


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, Any]]:
    """Returns the exception, followed by its causes."""
    errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ if error.__suppress_context__ else error.__context__
    return [describe_exception(error) for error in errors]


def describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {"type": f"{type(error).__module__}.{type(error).__qualname__}"}
    if isinstance(error, INFRASTRUCTURE_ERRORS):
        description["message"] = remove_queries(str(error).partition("\n")[0])
    description["frames"] = [
        f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    return description
