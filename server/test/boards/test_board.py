from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from doran.boards.models import Post
from doran.boards.services import record_board_visit
from doran.core.errors import NotFoundError
from doran.meetups.services import leave_club
from test.factories.accounts import BlockFactory
from test.factories.boards import CommentFactory, PostFactory, PostHeartFactory, PostPhotoFactory
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.support import count_queries, create_client, get_error, run_concurrently, run_overlapping


def get_post_page(client, club, **query):
    return client.get(f"/clubs/{club.id}/posts", query).json()


def list_ids(rows):
    return [row["id"] for row in rows]


def list_pinned_ids(client, club):
    return list_ids(client.get(f"/clubs/{club.id}/board").json()["pinnedPosts"])


def list_unread_club_ids(client):
    return client.get("/boards/unread").json()["clubIds"]


def record_visit(client, club, seen_until):
    return client.put(f"/clubs/{club.id}/board/visit", {"seenUntil": seen_until.isoformat()})


class TestPaging:
    def test_neither_skips_nor_repeats_while_others_post_and_delete(self, client, club):
        posts = PostFactory.create_batch(15, club=club, created_at=timezone.now())
        first_page = get_post_page(client, club)
        PostFactory.create_batch(3, club=club)
        Post.objects.filter(id=first_page["results"][-1]["id"]).update(is_deleted=True)

        second_page = get_post_page(client, club, cursor=first_page["nextCursor"])

        listed_ids = list_ids(first_page["results"] + second_page["results"])
        assert sorted(listed_ids) == sorted(str(post.id) for post in posts)

    def test_query_count_does_not_grow_with_the_page(self, client, club, post):
        baseline_count = count_queries(lambda: get_post_page(client, club))
        for _ in range(4):
            other_post = PostFactory(club=club, author=ClubMemberFactory(club=club).user)
            PostPhotoFactory.create_batch(2, post=other_post)
            CommentFactory(post=other_post)
            PostHeartFactory(post=other_post)

        assert count_queries(lambda: get_post_page(client, club)) == baseline_count


class TestSearch:
    @pytest.mark.parametrize("search_text", ["산악회", "은평 산악 회", "DORAN club", "100%"])
    def test_ignores_spacing_and_case(self, client, club, post, search_text):
        match = PostFactory(club=club, body="은평산악회 Doran\nClub 참석률 100%")
        PostFactory(club=club, body="회비 1000원")

        assert list_ids(get_post_page(client, club, search=search_text)["results"]) == [
            str(match.id)
        ]

    def test_stays_within_the_club(self, client, club):
        PostFactory(body="산악회")

        assert get_post_page(client, club, search="산악회")["results"] == []

    def test_finds_edited_text(self, host_client, club, post):
        host_client.put(f"/posts/{post.id}", {"body": "아이젠 챙기세요"})

        assert len(get_post_page(host_client, club, search="아이젠")["results"]) == 1


class TestPins:
    def test_latest_pin_comes_first(self, host_client, client, club):
        posts = PostFactory.create_batch(2, club=club)
        for post in reversed(posts):
            host_client.put(f"/posts/{post.id}/pin")

        assert list_pinned_ids(client, club) == [str(post.id) for post in posts]

    def test_member_cannot_pin(self, client, post):
        assert get_error(client.put(f"/posts/{post.id}/pin")) == (403, "host_required")

    def test_fourth_pin_is_refused(self, host_client, club, post):
        PostFactory.create_batch(3, club=club, pinned_at=timezone.now())

        assert get_error(host_client.put(f"/posts/{post.id}/pin")) == (409, "pin_limit_reached")

    def test_pinning_again_at_the_limit_succeeds(self, host_client, club):
        posts = PostFactory.create_batch(3, club=club, pinned_at=timezone.now())

        assert host_client.put(f"/posts/{posts[0].id}/pin").status_code == 204

    def test_unpinning_removes_the_pin(self, host_client, club):
        post = PostFactory(club=club, pinned_at=timezone.now())

        host_client.delete(f"/posts/{post.id}/pin")

        assert list_pinned_ids(host_client, club) == []

    def test_hidden_post_gives_up_its_pin(self, host_client, club, post):
        PostFactory.create_batch(3, club=club, pinned_at=timezone.now(), is_hidden=True)

        host_client.put(f"/posts/{post.id}/pin")

        assert list(Post.objects.exclude(pinned_at=None)) == [post]

    def test_concurrent_pins_stay_within_the_limit(self, transactional_db):
        club = ClubFactory()
        requests = [
            (create_client(club.host), f"/posts/{post.id}/pin")
            for post in PostFactory.create_batch(6, club=club)
        ]

        run_concurrently(
            [lambda client=client, path=path: client.put(path) for client, path in requests]
        )

        assert Post.objects.exclude(pinned_at=None).count() == 3


class TestHearts:
    def test_double_tap_counts_once(self, client, post):
        client.put(f"/posts/{post.id}/heart")
        client.put(f"/posts/{post.id}/heart")

        body = client.get(f"/posts/{post.id}").json()
        assert (body["heartCount"], body["hasHeart"]) == (1, True)

    def test_withdrawing_leaves_the_other_hearts(self, client, member, post):
        PostHeartFactory(post=post)
        PostHeartFactory(post=post, user=member)

        client.delete(f"/posts/{post.id}/heart")

        body = client.get(f"/posts/{post.id}").json()
        assert (body["heartCount"], body["hasHeart"]) == (1, False)

    def test_senders_are_listed(self, client, post, peer):
        PostHeartFactory(post=post, user=peer)

        hearts = client.get(f"/posts/{post.id}/hearts").json()["results"]

        assert [heart["member"]["nickname"] for heart in hearts] == [peer.nickname]


class TestUnread:
    def test_post_since_joining_marks_the_club(self, client, club, post):
        assert list_unread_club_ids(client) == [str(club.id)]

    def test_post_before_joining_does_not(self, client, club):
        PostFactory(club=club, created_at=timezone.now() - timedelta(days=1))

        assert list_unread_club_ids(client) == []

    def test_own_post_does_not(self, client, club, member):
        PostFactory(club=club, author=member)

        assert list_unread_club_ids(client) == []

    def test_blocked_authors_post_does_not(self, client, member, post):
        BlockFactory(blocker=member, blocked=post.author)

        assert list_unread_club_ids(client) == []

    def test_visit_clears_the_marker(self, client, club, post):
        record_visit(client, club, post.created_at)

        assert list_unread_club_ids(client) == []

    def test_stale_visit_does_not_restore_the_marker(self, client, club, post):
        record_visit(client, club, post.created_at)

        record_visit(client, club, post.created_at - timedelta(days=1))

        assert list_unread_club_ids(client) == []

    def test_visit_dated_in_the_future_does_not_cover_later_posts(self, client, club):
        record_visit(client, club, timezone.now() + timedelta(days=1))

        PostFactory(club=club)

        assert list_unread_club_ids(client) == [str(club.id)]

    def test_board_reports_the_recorded_position(self, client, club, post):
        record_visit(client, club, post.created_at)

        seen_until = client.get(f"/clubs/{club.id}/board").json()["seenUntil"]

        assert seen_until == client.get(f"/posts/{post.id}").json()["createdAt"]


@pytest.mark.django_db(transaction=True)
def test_a_first_visit_that_starts_while_the_member_leaves_is_refused(member, club):
    future = run_overlapping(
        partial(leave_club, user=member, club_id=club.id),
        partial(record_board_visit, viewer=member, club_id=club.id, seen_until=timezone.now()),
    )

    assert isinstance(future.exception(), NotFoundError)
