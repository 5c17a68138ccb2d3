from datetime import timedelta
from itertools import chain, repeat
from uuid import uuid4

import pytest
from django.utils import timezone

from doran.accounts.models import User
from doran.matching.models import Like, LikeUsage
from doran.matching.selectors import count_remaining_likes
from doran.matching.services import create_like, disconnect_members
from test.factories.accounts import BlockFactory
from test.factories.matching import LikeFactory, create_match, create_member
from test.matching.support import get_ids, list_member_ids, send_like
from test.support import count_queries, create_client, get_error, run_concurrently


def set_like_count(user, like_count, *, day_offset=0):
    date = timezone.localdate() + timedelta(days=day_offset)
    LikeUsage.objects.create(user=user, date=date, like_count=like_count)


def test_like_appears_as_sent_and_as_received(client, member):
    recipient = create_member()

    response = send_like(client, recipient)

    assert response.json() == {"match": None, "remainingLikeCount": 29}
    assert list_member_ids(client, "/likes/sent") == get_ids(recipient)
    assert list_member_ids(create_client(recipient), "/likes/received") == get_ids(member)


def test_repeated_like_costs_nothing(client):
    recipient = create_member()
    send_like(client, recipient)

    assert send_like(client, recipient).json()["remainingLikeCount"] == 29
    assert Like.objects.count() == 1


def test_recipient_gets_a_notice(client, member, commit, get_published_events):
    recipient = create_member()

    with commit():
        send_like(client, recipient)

    (notice,) = get_published_events(recipient, "notice.new")
    assert (notice["kind"], notice["subjectId"]) == ("like", str(member.id))


def test_recipient_without_notices_still_gets_the_event(
    client, member, commit, get_published_events
):
    recipient = create_member(notify_likes=False)

    with commit():
        send_like(client, recipient)

    assert get_published_events(recipient, "like.received") == [{"userId": str(member.id)}]


def test_like_of_a_hidden_member_is_not_announced(db, commit, get_published_events):
    recipient = create_member()

    with commit():
        send_like(create_client(create_member(is_hidden=True)), recipient)

    assert get_published_events(recipient, "notice.new") == []


class TestHiddenMemberLikingBack:
    @pytest.fixture
    def like(self, db):
        return LikeFactory(recipient=create_member(is_hidden=True))

    def test_is_refused(self, like):
        response = send_like(create_client(like.recipient), like.sender)

        assert get_error(response) == (404, "not_found")
        assert create_client(like.sender).get("/chats").json()["results"] == []

    def test_matches_once_the_hiding_has_ended(self, like):
        client = create_client(like.recipient)
        send_like(client, like.sender)
        like.recipient.is_hidden = False
        like.recipient.save()

        assert send_like(client, like.sender).json()["match"] is not None


class TestDailyLimit:
    def test_31st_like_is_refused(self, client, member):
        set_like_count(member, 29)

        assert send_like(client, create_member()).status_code == 201
        assert get_error(send_like(client, create_member())) == (429, "like_limit_reached")

    def test_count_restarts_on_the_next_day(self, client, member):
        set_like_count(member, 30, day_offset=-1)

        assert send_like(client, create_member()).json()["remainingLikeCount"] == 29

    def test_deleted_like_still_counts(self, client, member):
        recipient = create_member()
        send_like(client, recipient)

        disconnect_members(user=member, other_user=recipient)

        assert client.get("/recommendations").json()["remainingLikeCount"] == 29

    def test_simultaneous_likes_share_the_last_one(self, transactional_db, member):
        set_like_count(member, 29)
        requests = [(create_client(member), create_member()) for _ in range(3)]

        responses = run_concurrently([lambda args=args: send_like(*args) for args in requests])

        assert sorted(response.status_code for response in responses) == [201, 429, 429]


class TestRefusedRecipient:
    def test_self(self, client, member):
        assert get_error(send_like(client, member)) == (404, "not_found")

    def test_unknown_id(self, client):
        assert get_error(send_like(client, User(id=uuid4()))) == (404, "not_found")

    def test_malformed_id(self, client):
        assert client.post("/likes", {"toId": "7"}).status_code == 400

    def test_member_who_blocked_the_sender(self, client, member):
        blocker = create_member()
        BlockFactory(blocker=blocker, blocked=member)

        assert get_error(send_like(client, blocker)) == (404, "not_found")

    @pytest.mark.parametrize("fields", [{"status": "suspended"}, {"is_hidden": True}])
    def test_undiscoverable_member(self, client, fields):
        assert get_error(send_like(client, create_member(**fields))) == (404, "not_found")


class TestLikeLists:
    def test_mutual_likes_are_in_neither_list(self, client, member):
        create_match(member, create_member())

        assert list_member_ids(client, "/likes/received") == []
        assert list_member_ids(client, "/likes/sent") == []

    def test_blocked_and_hidden_senders_are_absent(self, client, member):
        BlockFactory(blocker=member, blocked=LikeFactory(recipient=member).sender)
        LikeFactory(recipient=member, sender=create_member(is_hidden=True))

        assert list_member_ids(client, "/likes/received") == []

    def test_received_like_is_new_until_it_is_seen(self, client, member):
        LikeFactory(recipient=member)
        assert client.get("/likes/received").json()["results"][0]["isNew"]

        client.post("/likes/received/seen")

        assert not client.get("/likes/received").json()["results"][0]["isNew"]

    def test_sender_cannot_tell_whether_a_like_was_seen(self, client, member):
        LikeFactory(sender=member, is_seen=False)

        assert not client.get("/likes/sent").json()["results"][0]["isNew"]

    def test_pages_hold_every_like_newest_first(self, client, member):
        senders = [LikeFactory(recipient=member).sender for _ in range(21)]

        cursor = client.get("/likes/received").json()["nextCursor"]

        paths = ["/likes/received", f"/likes/received?cursor={cursor}"]
        member_ids = [user_id for path in paths for user_id in list_member_ids(client, path)]
        assert member_ids == get_ids(*reversed(senders))

    def test_query_count_does_not_grow_with_the_page(self, client, member):
        LikeFactory(recipient=member)
        expected_count = count_queries(lambda: client.get("/likes/received"))
        LikeFactory.create_batch(3, recipient=member)

        assert count_queries(lambda: client.get("/likes/received")) == expected_count


def test_a_like_at_midnight_does_not_carry_the_count_into_the_next_day(member, monkeypatch):
    today = timezone.localdate()
    LikeUsage.objects.create(user=member, date=today, like_count=29)
    dates = chain([today], repeat(today + timedelta(days=1)))
    monkeypatch.setattr(timezone, "localdate", lambda: next(dates))

    create_like(sender=member, recipient_id=create_member().id)

    assert count_remaining_likes(member) == 30
