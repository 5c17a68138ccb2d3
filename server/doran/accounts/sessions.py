"""Sessions and their tokens.

Tokens name a `Session` row, which is checked on every request. A refresh returns a new pair and
leaves the old one valid, so a lost response never signs a member out.
"""

from dataclasses import dataclass

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from doran.accounts.models import Session, User, UserStatus
from doran.core.errors import ForbiddenError, UnauthorizedError


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


class AccountSuspendedError(ForbiddenError):
    def __init__(self, reason: str) -> None:
        super().__init__("account_suspended", "Account suspended", details={"reason": reason})


def start_session(*, user: User) -> TokenPair:
    return issue_tokens(Session.objects.create(user=user))


def refresh_session(*, refresh_token: str) -> TokenPair:
    try:
        token = RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise UnauthorizedError("unauthorized", "refreshToken is invalid or expired") from error
    session = get_token_session(token)
    Session.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return issue_tokens(session)


def issue_tokens(session: Session) -> TokenPair:
    token = RefreshToken()
    token["user_id"] = str(session.user_id)
    token["session_id"] = str(session.id)
    return TokenPair(access_token=str(token.access_token), refresh_token=str(token))


def get_token_session(token: Token) -> Session:
    """Returns the live session of `token`. A session that a suspension ended names the reason."""
    try:
        return Session.objects.select_related("user").get(id=token["session_id"])
    except Session.DoesNotExist as error:
        user = User.objects.filter(id=token["user_id"], status=UserStatus.SUSPENDED).first()
        if user:
            raise AccountSuspendedError(user.suspension_reason) from error
        raise UnauthorizedError("unauthorized", "The session has ended") from error
