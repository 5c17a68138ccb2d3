import random

import pytest

from benchmarks.support.population import Population
from benchmarks.support.ranking_reference import load_members, rank_members
from doran.accounts.models import Block, User
from doran.matching.models import Like, Recommendation
from doran.matching.ranking import rank_candidates
from doran.voice.models import VoiceProfile
from doran.voice.services import delete_voice_data
from test.factories.accounts import find_neighborhood
from test.factories.matching import RecommendationFactory, create_member

pytestmark = pytest.mark.django_db


def get_best_score(viewer):
    return rank_candidates(viewer, 1)[0].score


@pytest.mark.parametrize(("seed", "member_count"), [(1, 25), (2, 300), (3, 4000)])
def test_top_20_equal_the_reference(seed, member_count):
    generator = random.Random(seed)
    user_ids = Population(seed).add_members(member_count)
    User.objects.filter(id__in=user_ids[::17]).update(is_hidden=True)
    User.objects.filter(id__in=user_ids[::19]).update(status="suspended")
    members = load_members()

    for viewer in User.objects.filter(id__in=generator.sample(user_ids, 20)).order_by("id"):
        best_ids = [user_id for user_id, _ in rank_members(viewer, members)]
        for user_id in best_ids[:1]:
            Block.objects.create(blocker_id=user_id, blocked=viewer)
        for user_id in best_ids[2:3]:
            Like.objects.create(sender=viewer, recipient_id=user_id)
        Recommendation.objects.bulk_create(
            RecommendationFactory.build(
                user=viewer, candidate=User(id=user_id), is_shown=True, score=0
            )
            for user_id in best_ids[4:8]
        )

        assert rank_candidates(viewer, 20) == rank_members(viewer, members)


def test_score_adds_the_three_weighted_terms():
    viewer = create_member(["hiking", "travel"], ["kind"])
    create_member(["hiking", "kind", "golf"], ["travel"])

    assert get_best_score(viewer) == pytest.approx(0.6 * 2 / 4 + 0.3 * 1 / 2 + 0.1)


def test_free_keywords_count_on_both_sides():
    viewer = create_member(["free:분재"], ["free:드론"])
    create_member(["free:드론", "free:수석"], ["free:분재"])

    assert get_best_score(viewer) == pytest.approx(0.6 * 1 / 3 + 0.3 + 0.1)


def test_distance_term_is_zero_between_seoul_and_busan():
    viewer = create_member(["hiking"])
    create_member(["golf"], neighborhood=find_neighborhood("광안1동"))

    assert get_best_score(viewer) == 0


def test_near_member_with_one_shared_keyword_beats_a_distant_one_with_two():
    viewer = create_member(["hiking", "travel"])
    distant_keywords = ["hiking", "travel", "golf", "yoga", "jazz", "tea"]
    create_member(distant_keywords, neighborhood=find_neighborhood("광안1동"))
    near_member = create_member(["hiking"])

    assert rank_candidates(viewer, 1)[0].user_id == near_member.id


def test_edited_keywords_count_at_once():
    viewer = create_member(["hiking"])
    candidate = create_member(["golf"])

    VoiceProfile.objects.filter(user=candidate).update(self_keywords=["hiking"])

    assert get_best_score(viewer) == pytest.approx(0.7)


def test_changed_position_counts_at_once():
    viewer = create_member(["hiking"])
    candidate = create_member(["hiking"])

    candidate.set_neighborhood(find_neighborhood("광안1동"))
    candidate.save()

    assert get_best_score(viewer) == pytest.approx(0.6)


def test_member_without_a_voice_profile_is_not_ranked():
    viewer = create_member()

    delete_voice_data(user=create_member())

    assert rank_candidates(viewer, 20) == []
