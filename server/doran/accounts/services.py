"""Admission: the age check, and the account that a Kakao identity signs in to."""

from dataclasses import dataclass

from django.conf import settings
from django.core import signing
from django.utils import timezone
from django.utils.crypto import salted_hmac

from doran.accounts.kakao import KakaoIdentity
from doran.accounts.models import AgeRejection, SuspendedIdentity, User
from doran.accounts.sessions import AccountSuspendedError, TokenPair, start_session
from doran.core.errors import ForbiddenError, InvalidInputError
from doran.core.limits import LIMITS
from doran.core.task_queue import queue_on_commit

SIGNUP_TOKEN_SALT = "signup"
SIGNUP_TOKEN_TIMEOUT_SECONDS = 30 * 60


@dataclass(frozen=True)
class SignInResult:
    """Holds `tokens`, or a `signup_token` when the birth year is still to be asked."""

    tokens: TokenPair | None = None
    signup_token: str | None = None


class UnderAgeError(ForbiddenError):
    """Tells its owner the `kakao_id`, by which a moderator finds the rejection on appeal."""

    def __init__(self, kakao_id: str) -> None:
        message = "This community is for ages 50+"
        super().__init__("under_age", message, details={"kakaoId": kakao_id})


def sign_in(*, identity: KakaoIdentity) -> SignInResult:
    if identity.birth_year is not None:
        check_age(kakao_id=identity.kakao_id, birth_year=identity.birth_year)
        AgeRejection.objects.filter(kakao_id=identity.kakao_id).delete()
        check_not_suspended(identity.kakao_id)
        user, _ = User.objects.update_or_create(
            kakao_id=identity.kakao_id, defaults={"birth_year": identity.birth_year}
        )
        return SignInResult(tokens=start_session(user=user))

    check_not_rejected(identity.kakao_id)
    check_not_suspended(identity.kakao_id)
    if returning_user := User.objects.filter(kakao_id=identity.kakao_id).first():
        return SignInResult(tokens=start_session(user=returning_user))
    return SignInResult(signup_token=signing.dumps(identity.kakao_id, salt=SIGNUP_TOKEN_SALT))


def sign_up(*, signup_token: str, birth_year: int) -> TokenPair:
    """Creates the account of someone who typed their `birth_year`. A retry signs in again."""
    try:
        kakao_id = signing.loads(
            signup_token, salt=SIGNUP_TOKEN_SALT, max_age=SIGNUP_TOKEN_TIMEOUT_SECONDS
        )
    except signing.BadSignature as error:
        raise InvalidInputError("signup_expired", "signupToken is invalid or expired") from error
    check_not_rejected(kakao_id)
    check_not_suspended(kakao_id)
    if not User.objects.filter(kakao_id=kakao_id).exists():
        check_age(kakao_id=kakao_id, birth_year=birth_year)
    user, _ = User.objects.get_or_create(kakao_id=kakao_id, defaults={"birth_year": birth_year})
    return start_session(user=user)


def compute_age(birth_year: int) -> int:
    return timezone.localdate().year - birth_year


def check_age(*, kakao_id: str, birth_year: int) -> None:
    """Records the rejection and raises `UnderAgeError` when `birth_year` is too recent."""
    if compute_age(birth_year) >= LIMITS["account"]["minAge"]:
        return
    AgeRejection.objects.update_or_create(kakao_id=kakao_id, defaults={"is_rejected": True})
    # Kakao's year overrides one typed earlier. Deletion spans apps, so the safety app runs it.
    if User.objects.filter(kakao_id=kakao_id).exists():
        queue_on_commit("doran.safety.tasks.delete_under_age_accounts")
    raise UnderAgeError(kakao_id)


def check_not_rejected(kakao_id: str) -> None:
    if AgeRejection.objects.filter(kakao_id=kakao_id, is_rejected=True).exists():
        raise UnderAgeError(kakao_id)


def check_not_suspended(kakao_id: str) -> None:
    """Refuses the Kakao id of a suspended account that was deleted."""
    identity = SuspendedIdentity.objects.filter(kakao_id_hash=hash_kakao_id(kakao_id)).first()
    if identity:
        raise AccountSuspendedError(identity.suspension_reason)


def hash_kakao_id(kakao_id: str) -> str:
    return salted_hmac(
        "kakao-id", kakao_id, secret=settings.KAKAO_ID_HASH_KEY, algorithm="sha256"
    ).hexdigest()
