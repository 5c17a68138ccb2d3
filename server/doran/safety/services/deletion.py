"""Erases an account's data at once. `purge` deletes the emptied `User` row later."""

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from doran.accounts.locks import lock_members
from doran.accounts.models import Block, User, UserStatus
from doran.accounts.services import hash_kakao_id
from doran.albums.services import delete_album_data
from doran.boards.services import delete_board_data
from doran.chat.models import Channel
from doran.chat.services import delete_chat_data
from doran.core.task_queue import queue_on_commit
from doran.matching.selectors import select_matches
from doran.matching.services import delete_matching_data
from doran.meetups.services import delete_club_data
from doran.notifications.services import delete_notice_data
from doran.safety.models import AccountDeletion
from doran.safety.services.sessions import end_sessions
from doran.safety.services.suspension import suspend_identity
from doran.uploads.models import Media
from doran.uploads.services import release_media
from doran.voice.services import delete_voice_data


@transaction.atomic
def delete_account(*, user: User, is_unlinked: bool = False) -> None:
    """Deletes `user`'s account; a repeat does nothing. `is_unlinked` skips the call to Kakao."""
    partner_ids = [match.get_partner_id(user) for match in select_matches(user)]
    user = lock_members(user.id, *partner_ids)[user.id]
    if user.kakao_id is None:
        return
    deletion = AccountDeletion.objects.create(
        user=user,
        kakao_id_hash=hash_kakao_id(user.kakao_id),
        linked_kakao_id="" if is_unlinked else user.kakao_id,
    )
    if user.status == UserStatus.SUSPENDED:
        suspend_identity(deletion, reason=user.suspension_reason)
    # Every other field returns to its default, so a field added later is erased too.
    User(
        id=user.id,
        kakao_id=user.kakao_id,
        created_at=user.created_at,
        birth_year=0,
        status=UserStatus.DELETED,
        deleted_at=timezone.now(),
    ).save(force_update=True)
    delete_member_data(user)
    # Changing a unique column blocks every commit that refers to the row. Doing it last avoids a
    # deadlock with such a commit that holds the lock of one of the member's clubs or chats.
    User.objects.filter(id=user.id).update(kakao_id=None)
    if not is_unlinked:
        queue_on_commit("doran.safety.tasks.unlink_kakao_account", str(user.id))


def delete_member_data(user: User) -> None:
    """Matches and clubs come before chats, since they end their own channel memberships."""
    end_sessions(user)
    Channel.objects.filter(id__in=select_matches(user).values("channel")).update(shared_keywords=[])
    delete_matching_data(user=user)
    delete_voice_data(user=user)
    delete_board_data(user=user)
    delete_album_data(user=user)
    delete_club_data(user=user)
    delete_chat_data(user=user)
    delete_notice_data(user=user)
    user.location_uses.all().delete()
    Block.objects.filter(Q(blocker=user) | Q(blocked=user)).delete()
    release_media(media_ids=Media.objects.filter(owner=user).values_list("id", flat=True))
