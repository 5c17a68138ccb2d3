import uuid

import pytest

from doran.accounts.models import Block
from doran.matching.models import Like, MatchState
from doran.matching.services import create_like
from test.factories.accounts import BlockFactory
from test.factories.albums import AlbumPhotoFactory
from test.factories.boards import CommentFactory, PostFactory, PostHeartFactory
from test.factories.chat import MessageFactory
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.factories.matching import LikeFactory, create_match, create_member
from test.factories.meetups import AttendanceFactory
from test.safety.support import reload_row
from test.support import count_queries, create_client, get_error, list_all_pages, run_concurrently

CLUB_PATHS = [
    "/clubs/{club.id}/members",
    "/clubs/{club.id}/posts",
    "/clubs/{club.id}/photos",
    "/posts/{post.id}/comments",
    "/posts/{post.id}/hearts",
    "/meetups/{meetup.id}/attendees",
    "/chats/{club.chat_channel_id}/messages",
    "/chats",
]
CONNECTORS_BY_PATH = {
    "/recommendations": lambda viewer, other: None,
    "/likes/received": lambda viewer, other: LikeFactory(sender=other, recipient=viewer),
    "/likes/sent": lambda viewer, other: LikeFactory(sender=viewer, recipient=other),
    "/notices": lambda viewer, other: create_like(sender=other, recipient_id=viewer.id),
    "/matches": create_match,
    "/chats": create_match,
}


def post_block(client, user):
    return client.post("/blocks", {"userId": user.id})


def assert_block_removes(client, path, *, user, text):
    assert text in client.get(path).content.decode()
    post_block(client, user)
    response = client.get(path)
    assert response.status_code == 200
    assert text not in response.content.decode()


@pytest.mark.parametrize("path", CONNECTORS_BY_PATH)
def test_a_block_removes_the_member_from_a_personal_list(client, member, author, path):
    CONNECTORS_BY_PATH[path](member, author)

    assert_block_removes(client, path, user=author, text=str(author.id))


@pytest.mark.parametrize("path", CLUB_PATHS)
def test_a_block_removes_the_member_from_a_club_list(client, club, path):
    other = ClubMemberFactory(club=club).user
    post = PostFactory(club=club)
    PostFactory(club=club, author=other)
    CommentFactory(post=post, author=other)
    PostHeartFactory(post=post, user=other)
    AlbumPhotoFactory(club=club, uploader=other)
    MessageFactory(channel=club.chat_channel, sender=other)
    meetup = AttendanceFactory(meetup__club=club, user=other).meetup

    path = path.format(club=club, post=post, meetup=meetup)
    assert_block_removes(client, path, user=other, text=other.nickname + '"')


def test_a_block_removes_the_members_club_from_search(client, author):
    club = ClubFactory(host=author)

    assert_block_removes(client, "/clubs", user=author, text=str(club.id))


def test_a_block_ends_the_match(client, member, author):
    match = create_match(member, author)

    post_block(client, author)

    assert reload_row(match).state == MatchState.ENDED


def test_the_blocked_member_cannot_open_the_blockers_profile(client, member, author):
    post_block(client, author)

    assert create_client(author).get(f"/users/{member.id}").status_code == 404


def test_the_blocked_member_cannot_like_the_blocker(client, member, author):
    post_block(client, author)

    assert create_client(author).post("/likes", {"toId": member.id}).status_code == 404


def test_the_list_names_only_the_members_whom_the_caller_blocked(client, member):
    blocks = BlockFactory.create_batch(21, blocker=member)
    BlockFactory(blocked=member)

    listed_ids = [row["member"]["id"] for row in list_all_pages(client, "/blocks")]

    assert listed_ids == [str(block.blocked_id) for block in reversed(blocks)]


def test_the_query_count_of_the_list_is_constant(client, member):
    BlockFactory.create_batch(3, blocker=member)

    assert count_queries(lambda: client.get("/blocks")) == 2


def test_a_repeated_block_stores_one_row(client, author):
    responses = [post_block(client, author) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert Block.objects.count() == 1


def test_a_member_can_block_someone_who_blocked_them(client, member, author):
    BlockFactory(blocker=author, blocked=member)

    assert post_block(client, author).status_code == 201


def test_blocking_oneself_is_refused(client, member):
    assert get_error(post_block(client, member)) == (400, "cannot_block_self")


def test_blocking_an_unknown_id_is_refused(client):
    assert get_error(client.post("/blocks", {"userId": uuid.uuid4()})) == (404, "not_found")


def test_unblocking_lifts_only_the_callers_block(client, member, author):
    BlockFactory(blocker=member, blocked=author)
    reverse_block = BlockFactory(blocker=author, blocked=member)

    assert client.delete(f"/blocks/{author.id}").status_code == 204
    assert list(Block.objects.all()) == [reverse_block]


def test_a_like_that_races_a_block_leaves_no_like(transactional_db):
    blocker, sender = create_member(), create_member()
    blocker_client, sender_client = create_client(blocker), create_client(sender)

    run_concurrently(
        [
            lambda: post_block(blocker_client, sender),
            lambda: sender_client.post("/likes", {"toId": blocker.id}),
        ]
    )

    assert Block.objects.exists()
    assert not Like.objects.exists()
