from uuid import uuid4

import pytest
from django.utils import timezone

from doran.boards.services import delete_board_data
from test.factories.accounts import BlockFactory
from test.factories.boards import CommentFactory, PostFactory, PostHeartFactory

POST_ROUTES = [
    ("get", "/posts/{post}"),
    ("put", "/posts/{post}"),
    ("delete", "/posts/{post}"),
    ("put", "/posts/{post}/pin"),
    ("put", "/posts/{post}/heart"),
    ("get", "/posts/{post}/hearts"),
    ("get", "/posts/{post}/comments"),
    ("post", "/posts/{post}/comments"),
    ("put", "/comments/{comment}"),
    ("delete", "/comments/{comment}"),
]
CLUB_ROUTES = [
    ("get", "/clubs/{club}/board"),
    ("put", "/clubs/{club}/board/visit"),
    ("get", "/clubs/{club}/posts"),
    ("post", "/clubs/{club}/posts"),
]


def send_request(client, route, comment):
    method, path_template = route
    path = path_template.format(club=comment.post.club_id, post=comment.post_id, comment=comment.id)
    body = {"id": str(uuid4()), "body": "글", "seenUntil": timezone.now().isoformat()}
    return getattr(client, method)(path, body)


@pytest.mark.parametrize("route", CLUB_ROUTES + POST_ROUTES, ids=" ".join)
def test_former_member_gets_404_even_for_own_content(client, club, member, route):
    comment = CommentFactory(post=PostFactory(club=club, author=member))
    club.memberships.filter(user=member).delete()

    assert send_request(client, route, comment).status_code == 404


@pytest.mark.parametrize("route", POST_ROUTES, ids=" ".join)
def test_blocked_member_gets_404_for_the_blockers_post(client, member, post, route):
    comment = CommentFactory(post=post, author=member)
    BlockFactory(blocker=post.author, blocked=member)

    assert send_request(client, route, comment).status_code == 404


def test_block_hides_posts_and_pins(client, club, member):
    post = PostFactory(club=club, pinned_at=timezone.now())
    BlockFactory(blocker=member, blocked=post.author)

    assert client.get(f"/clubs/{club.id}/posts").json()["results"] == []
    assert client.get(f"/clubs/{club.id}/board").json()["pinnedPosts"] == []


def test_hidden_post_leaves_the_board(client, club):
    PostFactory(club=club, is_hidden=True)

    assert client.get(f"/clubs/{club.id}/posts").json()["results"] == []


def test_comment_count_matches_the_comments_visible_after_a_block(client, member, post, peer):
    visible_comment = CommentFactory(post=post)
    CommentFactory(post=post, parent=visible_comment, author=peer)
    CommentFactory(post=post, parent=CommentFactory(post=post, author=peer))
    BlockFactory(blocker=member, blocked=peer)

    comments = client.get(f"/posts/{post.id}/comments").json()["results"]

    assert [row["id"] for row in comments] == [str(visible_comment.id)]
    assert client.get(f"/posts/{post.id}").json()["commentCount"] == 1


def test_heart_count_matches_the_hearts_visible_after_a_block(client, member, post, peer):
    PostHeartFactory(post=post)
    PostHeartFactory(post=post, user=peer)
    BlockFactory(blocker=member, blocked=peer)

    assert len(client.get(f"/posts/{post.id}/hearts").json()["results"]) == 1
    assert client.get(f"/posts/{post.id}").json()["heartCount"] == 1


def test_deleted_members_content_stays_without_an_author(client, club, member, peer):
    post = PostFactory(club=club, author=peer)
    CommentFactory(post=post, parent=CommentFactory(post=post))
    PostHeartFactory(post=post, user=peer)
    # With a block present, `NOT IN` would drop rows whose author is null.
    BlockFactory(blocker=member)

    delete_board_data(user=peer)

    [row] = client.get(f"/clubs/{club.id}/posts").json()["results"]
    comments = client.get(f"/posts/{post.id}/comments").json()["results"]
    assert (row["author"], row["body"], row["heartCount"]) == (None, post.body, 0)
    assert [comment["author"] for comment in comments] == [None, None]
