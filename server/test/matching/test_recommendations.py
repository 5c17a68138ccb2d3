from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from benchmarks.support.population import Population
from doran.accounts.models import User
from doran.matching.models import Recommendation
from doran.matching.services import leave_match
from doran.matching.tasks import delete_expired_recommendations
from test.factories.accounts import BlockFactory, UserFactory
from test.factories.matching import RecommendationFactory, create_match, create_member
from test.matching.support import get_ids, list_cards, list_member_ids, send_like
from test.support import count_queries, create_client, get_error, run_concurrently


def get_past_date(day_count):
    return timezone.localdate() - timedelta(days=day_count)


@pytest.fixture
def population(db):
    """Enough members to fill two lists."""
    Population(seed=1).add_members(80)


def test_cards_are_in_descending_order_of_score(client):
    worse, better = create_member(["golf"]), create_member(["hiking", "travel"])

    assert list_member_ids(client) == get_ids(better, worse)


def test_card_marks_the_keywords_that_both_named(client):
    create_member(["golf", "kind"], ["travel", "honest"])

    assert list_cards(client)[0]["profile"]["sharedKeywordIds"] == ["kind", "travel"]


def test_card_reveals_no_private_field(client):
    create_member()

    profile = list_cards(client)[0]["profile"]

    assert set(profile) == {"member", "audio", "selfKeywords", "idealKeywords", "sharedKeywordIds"}
    assert not {"birthYear", "lat", "lng", "kakaoId"} & set(profile["member"])


def test_meet_is_locked_until_the_profile_is_active(db):
    response = create_client(UserFactory(status="analyzing")).get("/recommendations")

    assert get_error(response) == (403, "profile_not_active")


@pytest.mark.parametrize(
    "fields", [{"status": "suspended"}, {"status": "deleted"}, {"is_hidden": True}]
)
class TestUndiscoverableMember:
    def test_is_not_recommended(self, client, fields):
        create_member(**fields)

        assert list_cards(client) == []

    def test_leaves_the_stored_list(self, client, fields):
        candidate = create_member()
        list_cards(client)

        User.objects.filter(id=candidate.id).update(**fields)

        assert list_cards(client) == []


def test_block_in_either_direction_removes_a_stored_card(client, member):
    blocked, blocker = create_member(), create_member()
    list_cards(client)

    BlockFactory(blocker=member, blocked=blocked)
    BlockFactory(blocker=blocker, blocked=member)

    assert list_cards(client) == []


@pytest.mark.parametrize(
    ("viewer_preference", "candidate_preference", "expected_count"),
    [
        ("male", "female", 1),
        ("everyone", "everyone", 1),
        ("female", "everyone", 0),
        ("male", "male", 0),
    ],
)
def test_both_choices_of_whom_to_meet_must_agree(
    db, viewer_preference, candidate_preference, expected_count
):
    viewer = create_member(gender="female", meet_preference=viewer_preference)
    create_member(gender="male", meet_preference=candidate_preference)

    assert len(list_cards(create_client(viewer))) == expected_count


def test_changed_choice_of_whom_to_meet_replaces_unshown_cards(client, population):
    list_cards(client)

    client.patch("/me", {"meetPreference": "male"})

    assert [card["profile"]["member"]["gender"] for card in list_cards(client)] == ["male"] * 20


def test_matched_member_is_not_recommended(client, member):
    create_match(member, create_member())

    assert list_cards(client) == []


def test_ended_match_is_not_recommended_again(client, member):
    partner = create_member()
    leave_match(user=partner, match_id=create_match(member, partner).id)

    assert list_cards(client) == []


@pytest.mark.parametrize(
    ("day_count", "is_shown", "expected_count"),
    [(1, True, 0), (30, True, 0), (31, True, 1), (1, False, 1)],
)
def test_only_a_card_shown_in_the_last_30_days_is_excluded(
    client, member, day_count, is_shown, expected_count
):
    RecommendationFactory(user=member, date=get_past_date(day_count), is_shown=is_shown)

    assert len(list_cards(client)) == expected_count


def test_list_holds_at_most_20_cards(client, population):
    assert len(list_cards(client)) == 20


def test_full_list_ignores_a_better_member_who_joins_later(client, population):
    expected_ids = list_member_ids(client)

    create_member(["hiking", "travel", "kind"], ["hiking", "travel"])

    assert list_member_ids(client) == expected_ids


def test_short_list_appends_a_member_who_joins_later(client):
    first = create_member(["golf"])
    list_cards(client)

    second = create_member(["hiking"])

    assert list_member_ids(client) == get_ids(first, second)


def test_blocking_a_shown_member_earns_no_further_card(client, member, population):
    shown_id = list_member_ids(client)[0]
    client.post(f"/recommendations/{shown_id}/shown")

    BlockFactory(blocker=member, blocked=User.objects.get(id=shown_id))

    assert len(list_cards(client)) == 19


def test_new_list_starts_at_midnight_in_seoul(member, time_machine):
    time_machine.move_to(datetime(2030, 5, 1, 23, 59, tzinfo=ZoneInfo("Asia/Seoul")))
    client = create_client(member)
    passed, unreached = create_member(["hiking"]), create_member(["golf"])
    list_cards(client)
    client.post(f"/recommendations/{passed.id}/pass")

    time_machine.shift(timedelta(minutes=2))

    assert list_member_ids(client) == get_ids(unreached)


def test_simultaneous_first_requests_store_one_list(transactional_db, member, population):
    clients = [create_client(member), create_client(member)]

    run_concurrently([lambda client=client: list_cards(client) for client in clients])

    assert Recommendation.objects.count() == 20


def test_later_request_takes_a_fixed_number_of_queries(client, population):
    list_cards(client)

    assert count_queries(lambda: list_cards(client)) <= 4


class TestCardAction:
    @pytest.fixture
    def candidate(self, member):
        return RecommendationFactory(user=member).candidate

    def test_card_on_top_is_marked_as_shown(self, client, candidate):
        client.post(f"/recommendations/{candidate.id}/shown")

        assert list_cards(client)[0]["isShown"]

    def test_pass_is_stored(self, client, candidate):
        client.post(f"/recommendations/{candidate.id}/pass")

        assert list_cards(client)[0]["action"] == "pass"

    def test_pass_can_be_undone(self, client, candidate):
        client.post(f"/recommendations/{candidate.id}/pass")

        client.delete(f"/recommendations/{candidate.id}/pass")

        assert list_cards(client)[0]["action"] == "none"

    @pytest.mark.parametrize("method", ["post", "delete"])
    def test_like_survives_a_late_pass_or_undo(self, client, candidate, method):
        send_like(client, candidate)

        getattr(client, method)(f"/recommendations/{candidate.id}/pass")

        assert list_cards(client)[0]["action"] == "like"

    def test_card_of_another_member_is_not_found(self, client):
        response = client.post(f"/recommendations/{RecommendationFactory().candidate_id}/pass")

        assert get_error(response) == (404, "not_found")


def test_cleanup_keeps_the_cards_that_still_exclude_a_member(db):
    kept = RecommendationFactory(date=get_past_date(30))
    RecommendationFactory(date=get_past_date(31))

    delete_expired_recommendations()

    assert list(Recommendation.objects.all()) == [kept]
