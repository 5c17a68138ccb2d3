"""Single-use tickets for `/ws?token=`, which keep session tokens out of URLs and so out of logs."""

import hashlib
import logging
import re
import secrets
from typing import NamedTuple
from uuid import UUID

from django.core.cache import cache

from doran.accounts.models import Session

TICKET_TIMEOUT_SECONDS = 30
TICKET_PARAMETER_PATTERN = re.compile(r"(?<=[?&]token=)[^&\s]+")


class Ticket(NamedTuple):
    session_id: UUID
    user_id: UUID


def issue_ticket(session: Session) -> str:
    token = secrets.token_urlsafe()
    cache.set(get_cache_key(token), Ticket(session.id, session.user_id), TICKET_TIMEOUT_SECONDS)
    return token


def redeem_ticket(token: str) -> Ticket | None:
    cache_key = get_cache_key(token)
    ticket: Ticket | None = cache.get(cache_key)
    # Of two concurrent redemptions, only one deletes the key.
    return ticket if cache.delete(cache_key) else None


def get_cache_key(token: str) -> str:
    return f"socket-ticket:{hashlib.sha256(token.encode()).hexdigest()}"


def redact_ticket(record: logging.LogRecord) -> bool:
    """A logging filter for the ASGI server, which logs each socket's path with its query."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            TICKET_PARAMETER_PATTERN.sub("[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True
