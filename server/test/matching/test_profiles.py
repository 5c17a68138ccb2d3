import pytest

from doran.matching.services import leave_match
from test.factories.accounts import BlockFactory
from test.factories.matching import LikeFactory, create_match, create_member
from test.support import create_client, get_error


def get_detail(client, user):
    return client.get(f"/users/{user.id}").json()


def test_reasons_group_the_shared_keywords(db):
    viewer = create_member(["hiking", "catholic", "humorous"], ["travel", "kind", "friendship"])
    other = create_member(
        ["travel", "kind", "catholic", "golf"], ["hiking", "humorous", "friendship"]
    )

    reasons = get_detail(create_client(viewer), other)["reasons"]

    assert [(row["kind"], [keyword["id"] for keyword in row["keywords"]]) for row in reasons] == [
        ("shared_interest", ["travel", "hiking"]),
        ("shared_trait", ["catholic"]),
        ("fits_viewer_ideal", ["kind"]),
        ("fits_member_ideal", ["humorous"]),
        ("shared_ideal", ["friendship"]),
    ]


def test_members_with_nothing_in_common_have_no_reason(client):
    assert get_detail(client, create_member(["golf"]))["reasons"] == []


class TestRelation:
    def test_stranger(self, client):
        assert get_detail(client, create_member())["relation"] == "none"

    def test_self(self, client, member):
        assert get_detail(client, member)["relation"] == "self"

    def test_like_sent(self, client, member):
        assert get_detail(client, LikeFactory(sender=member).recipient)["relation"] == "like_sent"

    def test_like_received(self, client, member):
        sender = LikeFactory(recipient=member).sender

        assert get_detail(client, sender)["relation"] == "like_received"

    def test_match_names_its_channel(self, client, member):
        partner = create_member()
        match = create_match(member, partner)

        detail = get_detail(client, partner)

        assert (detail["relation"], detail["channelId"]) == ("matched", str(match.channel_id))

    def test_ended_match(self, client, member):
        partner = create_member()
        leave_match(user=partner, match_id=create_match(member, partner).id)

        assert get_detail(client, partner)["relation"] == "ended"


def test_blocked_member_cannot_open_the_blockers_profile(client, member):
    blocker = create_member()
    BlockFactory(blocker=blocker, blocked=member)

    assert get_error(client.get(f"/users/{blocker.id}")) == (404, "not_found")


@pytest.mark.parametrize("status", ["suspended", "deleted", "analyzing"])
def test_inactive_member_is_not_found(client, status):
    response = client.get(f"/users/{create_member(status=status).id}")

    assert get_error(response) == (404, "not_found")
