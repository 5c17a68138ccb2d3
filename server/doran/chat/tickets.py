"""Single-use tickets for `/ws?token=`, which keep session tokens out of URLs and so out of logs."""

import hashlib
import secrets
from typing import NamedTuple
from uuid import UUID

from django.core.cache import cache

from doran.accounts.models import Session

TICKET_TIMEOUT_SECONDS = 30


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
