"""Writes that overlap the deletion of an account."""

from functools import partial
from uuid import uuid4

import pytest

from doran.accounts.models import UserStatus
from doran.albums.services import create_album_photo
from doran.boards.services import PostContent, create_comment, create_post, set_heart
from doran.chat.models import Message, MessageKind
from doran.chat.services import send_message
from doran.clubs.models import ClubCategory
from doran.clubs.services import create_club, join_club
from doran.core.errors import NotFoundError
from doran.matching.services import create_like, prepare_recommendations
from doran.meetups.services import attend_meetup, cancel_meetup
from doran.safety.services.blocks import block_member
from doran.safety.services.deletion import delete_account
from test.factories.accounts import find_neighborhood
from test.factories.boards import PostFactory
from test.factories.clubs import ClubFactory
from test.factories.meetups import AttendanceFactory, MeetupFactory
from test.factories.uploads import PhotoFactory
from test.safety.support import reload_row
from test.support import run_overlapping

pytestmark = pytest.mark.django_db(transaction=True)

WRITE_BUILDERS = {
    "like": lambda user, club: partial(create_like, sender=user, recipient_id=club.host_id),
    "recommendations": lambda user, club: partial(prepare_recommendations, user=user),
    "block": lambda user, club: partial(block_member, blocker=user, user_id=club.host_id),
    "join": lambda user, club: partial(join_club, user=user, club_id=ClubFactory().id),
    "club": lambda user, club: partial(
        create_club,
        host=user,
        club_id=uuid4(),
        name="산악회",
        category=ClubCategory.HIKING,
        neighborhood=find_neighborhood("불광1동"),
        member_limit=30,
    ),
    "post": lambda user, club: partial(
        create_post, author=user, club_id=club.id, post_id=uuid4(), content=PostContent("글")
    ),
    "comment": lambda user, club: partial(
        create_comment,
        author=user,
        post_id=PostFactory(club=club).id,
        comment_id=uuid4(),
        body="댓글",
    ),
    "heart": lambda user, club: partial(
        set_heart, viewer=user, post_id=PostFactory(club=club).id, has_heart=True
    ),
    "photo": lambda user, club: partial(
        create_album_photo, uploader=user, club_id=club.id, media_id=PhotoFactory(owner=user).id
    ),
    "attendance": lambda user, club: partial(
        attend_meetup, user=user, meetup_id=MeetupFactory(club=club).id
    ),
}


@pytest.fixture
def delete_member(member):
    return partial(delete_account, user=member, is_unlinked=True)


@pytest.mark.parametrize("write_name", WRITE_BUILDERS)
def test_a_write_that_starts_during_the_deletion_is_refused(
    member, club, delete_member, write_name
):
    write = WRITE_BUILDERS[write_name](member, club)

    future = run_overlapping(delete_member, write)

    assert isinstance(future.exception(), NotFoundError)


def test_a_message_that_is_being_stored_loses_its_sender(member, club, delete_member):
    send_text = partial(
        send_message,
        sender=member,
        message_id=uuid4(),
        channel_id=club.chat_channel_id,
        kind=MessageKind.TEXT,
        body="안녕하세요",
    )

    run_overlapping(send_text, delete_member).result()

    assert Message.objects.get().sender is None


def test_a_notice_to_the_member_does_not_deadlock_with_the_deletion(member, club, delete_member):
    meetup = AttendanceFactory(meetup__club=club, user=member).meetup

    cancel = partial(cancel_meetup, user=club.host, meetup_id=meetup.id)
    run_overlapping(cancel, delete_member).result()

    assert reload_row(member).status == UserStatus.DELETED
