"""Creating, editing and archiving clubs."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doran.accounts.locks import lock_caller
from doran.accounts.models import User
from doran.chat.models import Channel, ChannelKind
from doran.chat.services import close_channel, create_channel, update_channel
from doran.clubs.models import Club, ClubRole
from doran.clubs.selectors import require_host
from doran.clubs.services import memberships
from doran.core.errors import ConflictError, IdConflictError
from doran.uploads.models import MediaKind
from doran.uploads.selectors import get_own_media
from doran.uploads.services import release_media


@transaction.atomic
def create_club(*, host: User, club_id: UUID, **fields: Any) -> Club:
    """A repeated `club_id` returns the club that the first call created."""
    lock_caller(host)
    if existing_club := Club.objects.filter(id=club_id, host=host).first():
        return existing_club
    # Every club has a channel, and a channel's subject id is unique among clubs and matches.
    if Channel.objects.filter(subject_id=club_id).exists():
        raise IdConflictError("Club", club_id)
    club = Club(id=club_id, host=host)
    assign_fields(club, fields, editor=host)
    club.chat_channel = create_channel(
        kind=ChannelKind.CLUB,
        subject_id=club.id,
        title=club.name,
        club_category=club.category,
        cover=club.cover,
    )
    club.save(force_insert=True)
    memberships.add_membership(club=club, user=host, role=ClubRole.HOST)
    return club


@transaction.atomic
def update_club(*, host: User, club_id: UUID, **changes: Any) -> Club:
    club = require_host(memberships.lock_membership(host, club_id))
    if changes.get("member_limit", club.member_limit) < club.member_count:
        raise ConflictError(
            "limit_below_member_count", f"memberLimit is below memberCount {club.member_count}"
        )
    assign_fields(club, changes, editor=host)
    club.save()
    refresh_channel(club)
    return club


def assign_fields(club: Club, fields: dict[str, Any], *, editor: User) -> None:
    for name, value in fields.items():
        if name == "neighborhood":
            club.set_neighborhood(value)
        elif name == "cover_id":
            assign_cover(club, value, editor=editor)
        else:
            setattr(club, name, value)
    club.refresh_search_fields()


def assign_cover(club: Club, cover_id: UUID | None, *, editor: User) -> None:
    # An unchanged cover may be an earlier host's upload.
    if cover_id != club.cover_id:
        release_media(media_ids=[club.cover_id])
        club.cover = get_own_media(editor, cover_id, kind=MediaKind.PHOTO) if cover_id else None


def refresh_channel(club: Club) -> None:
    update_channel(
        channel=club.chat_channel, title=club.name, club_category=club.category, cover=club.cover
    )


def remove_cover(*, club: Club) -> None:
    """Returns to the category's default cover. The caller holds the club's lock."""
    release_media(media_ids=[club.cover_id])
    club.cover = None
    club.save(update_fields=["cover"])
    refresh_channel(club)


def archive_club(*, club: Club) -> None:
    """Ends every membership and the chat. The caller holds the club's lock."""
    close_channel(channel=club.chat_channel)
    for membership in club.memberships.select_related("user"):
        memberships.delete_membership(club=club, user=membership.user)
    club.removals.all().delete()
    remove_cover(club=club)
    club.host, club.archived_at = None, timezone.now()
    club.save(update_fields=["host", "archived_at"])
