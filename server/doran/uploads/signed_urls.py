"""Signed, expiring media URLs. A URL is issued only inside a response that its viewer may see."""

import hmac
import time
from uuid import UUID

from django.conf import settings
from django.utils.crypto import constant_time_compare

from doran.core.errors import ForbiddenError

# A URL stays the same within one window, so HTTP caches work, and lives for one to two windows.
EXPIRY_WINDOW_SECONDS = 60 * 60


def build_media_url(media_id: UUID, variant: str) -> str:
    """Returns a URL relative to the API address."""
    expires = (int(time.time()) // EXPIRY_WINDOW_SECONDS + 2) * EXPIRY_WINDOW_SECONDS
    signature = compute_signature(media_id, variant, expires)
    return f"/media/{media_id}/{variant}?expires={expires}&signature={signature}"


def verify_media_url(media_id: UUID, variant: str, *, expires: int, signature: str) -> None:
    is_authentic = constant_time_compare(signature, compute_signature(media_id, variant, expires))
    if not is_authentic or expires < time.time():
        raise ForbiddenError("media_url_expired", "The media URL is invalid or expired")


def compute_signature(media_id: UUID, variant: str, expires: int) -> str:
    message = f"media-url:{media_id}:{variant}:{expires}"
    return hmac.digest(settings.SECRET_KEY.encode(), message.encode(), "sha256").hex()[:32]
