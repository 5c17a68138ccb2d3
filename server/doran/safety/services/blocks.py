from uuid import UUID

from django.db import transaction

from doran.accounts.locks import lock_caller
from doran.accounts.models import Block, User
from doran.accounts.selectors import get_named_member
from doran.chat.services import refresh_shared_chats
from doran.core.errors import InvalidInputError
from doran.matching.services import disconnect_members


@transaction.atomic
def block_member(*, blocker: User, user_id: UUID) -> Block:
    """Blocks `user_id` and ends the match. Repeating the call returns the same block."""
    if user_id == blocker.id:
        raise InvalidInputError("cannot_block_self", "userId is the caller's own id")
    lock_caller(blocker, user_id)
    blocked = get_named_member(user_id)
    block, _ = Block.objects.get_or_create(blocker=blocker, blocked=blocked)
    disconnect_members(user=blocker, other_user=blocked)
    refresh_shared_chats(blocker=blocker, blocked=blocked)
    return block


@transaction.atomic
def unblock_member(*, blocker: User, user_id: UUID) -> None:
    """Lifts the block, if there is one. An ended match stays ended."""
    for block in Block.objects.filter(blocker=blocker, blocked_id=user_id):
        block.delete()
        refresh_shared_chats(blocker=blocker, blocked=block.blocked)
