"""Suspension of an account, or of the Kakao identity of a deleted one. Callers lock the member."""

from django.utils import translation

from doran.accounts.locks import lock_members
from doran.accounts.models import SuspendedIdentity, User, UserStatus
from doran.accounts.services import hash_kakao_id
from doran.safety.models import AccountDeletion, ReportReason
from doran.safety.services.sessions import end_sessions
from doran.voice.selectors import get_voice_state


def find_suspension_reason(user: User) -> str | None:
    """Returns the reason that `user` is shown, or `None` when they are not suspended."""
    if user.status == UserStatus.DELETED:
        identities = SuspendedIdentity.objects.filter(kakao_id_hash=user.deletion.kakao_id_hash)
        return identities.values_list("suspension_reason", flat=True).first()
    return user.suspension_reason if user.status == UserStatus.SUSPENDED else None


def get_current_account(user: User) -> User:
    """Returns the account with which a deleted `user` has joined again, else `user`."""
    if user.deleted_at is None:
        return user
    newer_users = User.objects.filter(created_at__gte=user.deleted_at).exclude(kakao_id=None)
    for user_id, kakao_id in newer_users.values_list("id", "kakao_id").iterator():
        if hash_kakao_id(str(kakao_id)) == user.deletion.kakao_id_hash:
            return lock_members(user_id)[user_id]
    return user


def apply_suspension(user: User, *, reason: str, explanation: str) -> None:
    """Stores `reason`, a `ReportReason`, as text in the member's language."""
    with translation.override(user.language):
        reason_text = f"{ReportReason(reason).label}\n{explanation}".strip()
    if user.status == UserStatus.DELETED:
        suspend_identity(user.deletion, reason=reason_text)
        return
    user.status, user.suspension_reason = UserStatus.SUSPENDED, reason_text
    user.save(update_fields=["status", "suspension_reason"])
    end_sessions(user)


def lift_suspension(user: User) -> None:
    if user.status == UserStatus.DELETED:
        SuspendedIdentity.objects.filter(kakao_id_hash=user.deletion.kakao_id_hash).delete()
        return
    has_voice_profile = get_voice_state(user).profile is not None
    user.status = UserStatus.ACTIVE if has_voice_profile else UserStatus.ONBOARDING
    user.suspension_reason = ""
    user.save(update_fields=["status", "suspension_reason"])


def suspend_identity(deletion: AccountDeletion, *, reason: str) -> None:
    SuspendedIdentity.objects.update_or_create(
        kakao_id_hash=deletion.kakao_id_hash, defaults={"suspension_reason": reason}
    )
