from typing import Any
from uuid import UUID

from django.db import transaction

from doran.accounts.consents import require_consents
from doran.accounts.location_uses import end_location_use, start_location_use
from doran.accounts.locks import lock_caller
from doran.accounts.models import ConsentKind, Session, User
from doran.core.neighborhoods import Neighborhood
from doran.notifications.events import close_sockets
from doran.uploads.models import MediaKind
from doran.uploads.selectors import get_own_media
from doran.uploads.services import release_media

POSITION_DECIMAL_COUNT = 2


@transaction.atomic
def update_profile(
    *,
    user: User,
    photo_id: UUID | None = None,
    neighborhood: Neighborhood | None = None,
    lat: float | None = None,
    lng: float | None = None,
    **field_values: Any,
) -> User:
    """Applies the given changes. `field_values` are validated `User` fields."""
    user = lock_caller(user)
    if photo_id or neighborhood or field_values.keys() & {"nickname", "gender"}:
        require_consents(user, ConsentKind.TERMS, ConsentKind.PRIVACY)
    for field_name, value in field_values.items():
        setattr(user, field_name, value)
    if photo_id:
        release_media(media_ids=[user.photo_id])
        user.photo = get_own_media(user, photo_id, kind=MediaKind.PHOTO)
    if neighborhood:
        user.set_neighborhood(neighborhood)
        end_location_use(user=user)
    if lat is not None and lng is not None:
        require_consents(user, ConsentKind.LOCATION)
        start_location_use(user=user)
        user.lat = round(lat, POSITION_DECIMAL_COUNT)
        user.lng = round(lng, POSITION_DECIMAL_COUNT)
    user.save()
    return user


@transaction.atomic
def sign_out(*, session: Session) -> None:
    """Revokes `session`. Its device token is deleted with it."""
    close_sockets(user_id=session.user_id, session_id=session.id)
    session.delete()
