"""Relays Kakao's authorization code to the app, and binds it to the app's PKCE verifier.

Kakao redirects to registered HTTP(S) addresses only, so the server receives the code and passes it
on to the app's scheme. Kakao does not document that it enforces PKCE, so the server checks it too.
"""

import hashlib
from urllib.parse import urlencode

from django.core import signing
from django.core.cache import cache
from django.utils.crypto import constant_time_compare
from django.utils.http import urlsafe_base64_encode

from doran.core.errors import InvalidInputError

LOGIN_TIMEOUT_SECONDS = 30 * 60
RELAY_STATE_SALT = "kakao-login-relay"


def create_relay_state(*, redirect_uri: str, state: str, code_challenge: str) -> str:
    return signing.dumps([redirect_uri, state, code_challenge], salt=RELAY_STATE_SALT)


def relay_login_result(*, relay_state: str, code: str, error: str) -> str:
    """Binds `code` to the login's challenge and returns the app address that receives it."""
    try:
        redirect_uri, state, code_challenge = signing.loads(relay_state, salt=RELAY_STATE_SALT)
    except signing.BadSignature as cause:
        raise InvalidInputError("invalid_state", "state was not issued by this server") from cause
    if not code:
        return f"{redirect_uri}?{urlencode({'error': error or 'access_denied', 'state': state})}"
    # `add` keeps the first binding, so an intercepted code cannot be bound to another verifier.
    cache.add(build_cache_key(code), code_challenge, LOGIN_TIMEOUT_SECONDS)
    return f"{redirect_uri}?{urlencode({'code': code, 'state': state})}"


def verify_code_binding(*, code: str, code_verifier: str) -> None:
    code_challenge = cache.get(build_cache_key(code), "")
    if not constant_time_compare(code_challenge, compute_s256(code_verifier)):
        raise InvalidInputError("kakao_code_invalid", "code was not issued for codeVerifier")


def build_cache_key(code: str) -> str:
    return f"kakao-code:{compute_s256(code)}"


def compute_s256(value: str) -> str:
    return urlsafe_base64_encode(hashlib.sha256(value.encode()).digest())
