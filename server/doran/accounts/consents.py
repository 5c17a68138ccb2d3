"""What each member agreed to, with version and time."""

from collections.abc import Iterable

from doran.accounts.models import Consent, ConsentKind, User
from doran.core.errors import ForbiddenError

# The effective date of the terms and the privacy notice in the app, and that day's revision.
CONSENT_VERSION = "2027-01-11.2"


def record_consents(*, user: User, kinds: Iterable[str]) -> None:
    consents = [Consent(user=user, kind=kind, version=CONSENT_VERSION) for kind in kinds]
    Consent.objects.bulk_create(consents, ignore_conflicts=True)


def get_consent_kinds(user: User) -> list[str]:
    return sorted(user.consents.filter(version=CONSENT_VERSION).values_list("kind", flat=True))


def require_consents(user: User, *kinds: ConsentKind) -> None:
    if missing_kinds := sorted(set(kinds) - set(get_consent_kinds(user))):
        raise ForbiddenError("consent_required", f"Missing consents: {', '.join(missing_kinds)}")
