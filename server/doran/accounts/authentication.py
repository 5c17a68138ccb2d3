from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTStatelessUserAuthentication

from doran.accounts.sessions import get_token_session


class SessionTokenAuthentication(JWTStatelessUserAuthentication):
    """Sets `request.user` to the member and `request.auth` to the `Session` of a bearer token."""

    def authenticate(self, request: Request) -> tuple[Any, Any] | None:
        credentials = super().authenticate(request)
        if credentials is None:
            return None
        _, token = credentials
        session = get_token_session(token)
        return session.user, session


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "doran.accounts.authentication.SessionTokenAuthentication"
