"""Finds a member's best candidates inside PostgreSQL. docs/matching.md explains the method."""

from typing import NamedTuple
from uuid import UUID

from django.db.models.functions import Greatest

from doran.accounts.models import User
from doran.core.distance import build_distance_km_expression
from doran.matching.candidates import select_eligible_candidates
from doran.matching.keyword_query import KeywordQuery
from doran.matching.models import Candidate

INTEREST_WEIGHT = 0.6
IDEAL_WEIGHT = 0.3
PROXIMITY_WEIGHT = 0.1
PROXIMITY_RANGE_KM = 50
ROUNDING_MARGIN = 1e-9


class ScoredCandidate(NamedTuple):
    user_id: UUID
    score: float


def rank_candidates(viewer: User, count: int) -> list[ScoredCandidate]:
    """Returns the `count` eligible members with the highest scores; ties go to the lower id."""
    viewer_row = Candidate.objects.get(id=viewer.id)
    interest_query = KeywordQuery.for_self_side(viewer_row)
    ideal_query = KeywordQuery.for_ideal_side(viewer_row)
    distance_km = build_distance_km_expression(viewer.position)
    score = (
        INTEREST_WEIGHT * interest_query.build_jaccard("self_count")
        + IDEAL_WEIGHT * ideal_query.build_jaccard("ideal_count")
        + PROXIMITY_WEIGHT * Greatest(1 - distance_km / PROXIMITY_RANGE_KM, 0.0)
    )
    ranking = (
        select_eligible_candidates(viewer)
        .alias(overlap=(interest_query | ideal_query).build_overlap())
        .annotate(score=score)
        .order_by("-score", "id")
        .values_list("id", "score")
    )

    # Counting shared keywords is much cheaper than scoring, so score only the rows that share
    # `min_overlap`. That result is final when no skipped row could have reached its last score.
    max_keyword_score = max(INTEREST_WEIGHT / len(interest_query), IDEAL_WEIGHT / len(ideal_query))
    for min_overlap in (2, 1):
        best = [ScoredCandidate(*row) for row in ranking.filter(overlap__gte=min_overlap)[:count]]
        max_skipped_score = (min_overlap - 1) * max_keyword_score + PROXIMITY_WEIGHT
        if len(best) == count and best[-1].score > max_skipped_score + ROUNDING_MARGIN:
            return best
    return [ScoredCandidate(*row) for row in ranking[:count]]
