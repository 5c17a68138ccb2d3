"""Finds a member's best candidates inside PostgreSQL. docs/matching.md explains the method."""

import math
from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import (
    BooleanField,
    Expression,
    F,
    FloatField,
    Func,
    IntegerField,
    QuerySet,
    Value,
)
from django.db.models.expressions import Combinable
from django.db.models.functions import Greatest

from doran.accounts.models import User
from doran.core.distance import build_distance_km_expression
from doran.matching.candidates import exclude_ineligible
from doran.matching.models import CandidateSignature
from doran.matching.signatures import build_overlap_bound

INTEREST_WEIGHT = 0.6
IDEAL_WEIGHT = 0.3
PROXIMITY_WEIGHT = 0.1
PROXIMITY_RANGE_KM = 50

# Ids are random, so the members below this id are a uniform sample of one in 32.
SAMPLE_END_ID = UUID(int=2**128 // 32)
SAMPLE_SHORTLIST_SIZE = 200


class ScoredCandidate(NamedTuple):
    user_id: UUID
    score: float


class EqualsAny(Func):
    template = "%(expressions)s)"
    arg_joiner = " = ANY("
    output_field = BooleanField()


class SharedKeywordCount(Func):
    template = "(SELECT count(*) FROM unnest(%(expressions)s::text[]))"
    arg_joiner = ") keyword WHERE keyword = ANY("
    output_field = IntegerField()


class FloatRatio(Func):
    template = "(%(expressions)s)"
    arg_joiner = "::float8 / "
    output_field = FloatField()


class Ranker:
    """Scores candidates for one viewer, who needs a voice profile."""

    def __init__(self, viewer: User) -> None:
        self.viewer = viewer
        self.self_keywords = set(viewer.voice_profile.self_keywords)
        self.all_keywords = self.self_keywords | set(viewer.voice_profile.ideal_keywords)
        distance_km = build_distance_km_expression(viewer.position)
        self.proximity = Greatest(1 - distance_km / PROXIMITY_RANGE_KM, 0.0)

    def rank_candidates(self, count: int) -> list[ScoredCandidate]:
        """Returns the `count` eligible members with the highest scores; ties go to the lower id."""
        signatures = CandidateSignature.objects.alias(score_bound=self.build_score_bound())
        sample = signatures.filter(pk__lt=SAMPLE_END_ID).order_by("-score_bound")
        sample_best = self.score_exactly(sample[:SAMPLE_SHORTLIST_SIZE], count)
        # `count` eligible members reach `min_score`, so no one whose bound is lower can rank.
        min_score = sample_best[-1].score if len(sample_best) == count else 0.0
        overlap_bound = build_overlap_bound(
            self_keywords=self.all_keywords, ideal_keywords=self.self_keywords
        )
        contenders = signatures.alias(overlap_bound=overlap_bound).filter(
            overlap_bound__gte=self.compute_min_overlap(min_score), score_bound__gte=min_score
        )
        return self.score_exactly(contenders, count)

    def score_exactly(
        self, signatures: QuerySet[CandidateSignature], count: int
    ) -> list[ScoredCandidate]:
        score = self.build_score(
            interest_overlap=build_overlap("profile__self_keywords", self.all_keywords),
            ideal_overlap=build_overlap("profile__ideal_keywords", self.self_keywords),
        )
        # With an array instead of IN, PostgreSQL looks up each row and scans no wide table.
        rows = CandidateSignature.objects.filter(
            EqualsAny("pk", ArraySubquery(signatures.values("pk")))
        )
        rows = exclude_ineligible(rows, self.viewer, user_field="profile__user")
        best_rows = rows.annotate(score=score).order_by("-score", "pk")[:count]
        return [ScoredCandidate(*row) for row in best_rows.values_list("pk", "score")]

    def build_score_bound(self) -> Combinable:
        return self.build_score(
            interest_overlap=build_overlap_bound(self_keywords=self.all_keywords),
            ideal_overlap=build_overlap_bound(ideal_keywords=self.self_keywords),
        )

    def build_score(self, *, interest_overlap: Expression, ideal_overlap: Expression) -> Combinable:
        interest = build_jaccard(interest_overlap, F("self_count") + len(self.all_keywords))
        ideal = build_jaccard(ideal_overlap, F("ideal_count") + len(self.self_keywords))
        return INTEREST_WEIGHT * interest + IDEAL_WEIGHT * ideal + PROXIMITY_WEIGHT * self.proximity

    def compute_min_overlap(self, min_score: float) -> int:
        """Returns how many keywords a candidate must share to reach `min_score`."""
        max_score_per_keyword = max(
            INTEREST_WEIGHT / len(self.all_keywords), IDEAL_WEIGHT / len(self.self_keywords)
        )
        rounding_margin = 1e-9
        return math.ceil((min_score - PROXIMITY_WEIGHT) / max_score_per_keyword - rounding_margin)


def build_overlap(field_name: str, keyword_ids: Collection[str]) -> Expression:
    return SharedKeywordCount(field_name, Value(list(keyword_ids)))


def build_jaccard(overlap: Expression, size_sum: Combinable) -> Combinable:
    """The union is never empty, since every viewer has a self keyword."""
    return FloatRatio(overlap, size_sum - overlap)
