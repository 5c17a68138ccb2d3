import pytest

from doran.accounts.models import User
from doran.chat.models import Channel
from doran.matching.models import Like, Match, Recommendation
from doran.matching.services import delete_matching_data, disconnect_members
from test.factories.chat import MessageFactory
from test.factories.matching import (
    LikeFactory,
    RecommendationFactory,
    create_match,
    create_member,
)
from test.matching.support import get_ids, list_member_ids, send_like
from test.support import count_queries, create_client, get_error, run_concurrently


@pytest.fixture
def partner(db):
    return create_member(["travel", "kind", "golf"])


@pytest.fixture
def match(member, partner):
    return create_match(member, partner)


def list_chats(user):
    return create_client(user).get("/chats").json()["results"]


def test_reverse_like_returns_the_match(client, member, partner):
    LikeFactory(sender=partner, recipient=member)

    match = send_like(client, partner).json()["match"]

    assert match["profile"]["member"]["id"] == str(partner.id)
    assert match["channelId"] == str(Channel.objects.get().id)


def test_repeated_like_returns_the_same_match(client, partner, match):
    assert send_like(client, partner).json()["match"]["id"] == str(match.id)


def test_both_members_are_told(member, partner, commit, get_published_events):
    with commit():
        match = create_match(member, partner)

    for recipient, other in [(member, partner), (partner, member)]:
        (event,) = get_published_events(recipient, "match.created")
        notice = get_published_events(recipient, "notice.new")[-1]
        assert event["profile"]["member"]["id"] == str(other.id)
        assert (notice["kind"], notice["subjectId"]) == ("match", str(match.channel_id))


def test_channel_gets_the_shared_interests_and_the_match_id(match):
    assert match.channel.subject_id == match.id
    assert [keyword["id"] for keyword in match.channel.shared_keywords] == ["travel"]


@pytest.mark.parametrize("attempt_index", range(3))
def test_simultaneous_likes_make_one_match_and_one_channel(
    transactional_db, member, partner, attempt_index
):
    requests = [(create_client(member), partner), (create_client(partner), member)]

    responses = run_concurrently([lambda args=args: send_like(*args) for args in requests])

    assert [response.status_code for response in responses] == [201, 201]
    assert (Match.objects.count(), Channel.objects.count()) == (1, 1)


class TestMatchList:
    def test_each_member_sees_the_other(self, client, member, partner, match):
        assert list_member_ids(client, "/matches") == get_ids(partner)
        assert list_member_ids(create_client(partner), "/matches") == get_ids(member)

    def test_row_has_the_last_message(self, client, partner, match):
        MessageFactory(channel=match.channel, sender=partner, body="안녕하세요")

        (row,) = client.get("/matches").json()["results"]

        assert (row["lastMessage"]["body"], row["unreadCount"]) == ("안녕하세요", 1)

    def test_hidden_partner_is_absent(self, client, partner, match):
        User.objects.filter(id=partner.id).update(is_hidden=True)

        assert list_member_ids(client, "/matches") == []

    def test_query_count_does_not_grow_with_the_page(self, client, member, match):
        expected_count = count_queries(lambda: client.get("/matches"))
        create_match(member, create_member())

        assert count_queries(lambda: client.get("/matches")) == expected_count


class TestLeaving:
    def test_match_disappears_for_both(self, client, partner, match):
        client.delete(f"/matches/{match.id}")

        assert list_member_ids(client, "/matches") == []
        assert list_member_ids(create_client(partner), "/matches") == []

    def test_only_the_other_member_keeps_the_ended_chat(self, client, member, partner, match):
        client.delete(f"/matches/{match.id}")

        assert list_chats(member) == []
        assert [chat["isClosed"] for chat in list_chats(partner)] == [True]

    def test_other_member_gets_one_event_despite_a_retry(
        self, client, member, partner, match, commit, get_published_events
    ):
        with commit():
            status_codes = [client.delete(f"/matches/{match.id}").status_code for _ in range(2)]

        assert status_codes == [204, 204]
        assert get_published_events(partner, "match.ended") == [{"userId": str(member.id)}]

    def test_further_like_is_refused(self, client, member, partner, match):
        client.delete(f"/matches/{match.id}")

        assert get_error(send_like(create_client(partner), member)) == (409, "match_ended")

    def test_third_member_cannot_end_the_match(self, match):
        response = create_client(create_member()).delete(f"/matches/{match.id}")

        assert get_error(response) == (404, "not_found")


def test_disconnecting_deletes_an_unanswered_like(member, partner):
    LikeFactory(sender=partner, recipient=member)

    disconnect_members(user=member, other_user=partner)

    assert not Like.objects.exists()


def test_deletion_leaves_no_row_that_names_the_member(member, match):
    LikeFactory(recipient=member)
    RecommendationFactory(candidate=member)
    RecommendationFactory(user=member)

    delete_matching_data(user=member)

    assert [model.objects.count() for model in (Like, Match, Recommendation)] == [0, 0, 0]


def test_deletion_ends_the_partners_chat(member, partner, match):
    delete_matching_data(user=member)

    assert [chat["isClosed"] for chat in list_chats(partner)] == [True]
