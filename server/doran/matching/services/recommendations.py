"""The day's list of cards, and what a member does with them."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doran.accounts.locks import lock_caller
from doran.accounts.models import User
from doran.core.limits import LIMITS
from doran.matching import selectors
from doran.matching.models import Recommendation, RecommendationAction
from doran.matching.ranking import rank_candidates

DAILY_RECOMMENDATION_COUNT = LIMITS["matching"]["dailyRecommendationCount"]


def prepare_recommendations(*, user: User) -> list[Recommendation]:
    """Returns today's visible cards, after filling a list that is short."""
    recommendations = selectors.list_recommendations(user)
    if len(recommendations) == DAILY_RECOMMENDATION_COUNT:
        return recommendations
    fill_daily_list(user)
    return selectors.list_recommendations(user)


@transaction.atomic
def fill_daily_list(user: User) -> None:
    """Appends the best candidates. A removed card counts toward the day only if it was shown."""
    lock_caller(user)
    stored = selectors.select_daily_recommendations(user)
    missing_count = DAILY_RECOMMENDATION_COUNT - stored.count()
    if missing_count < DAILY_RECOMMENDATION_COUNT:
        visible = selectors.select_visible_recommendations(user)
        deleted_count, _ = stored.filter(is_shown=False).exclude(id__in=visible).delete()
        missing_count += deleted_count
    if missing_count > 0:
        today = timezone.localdate()
        Recommendation.objects.bulk_create(
            Recommendation(user=user, candidate_id=candidate_id, score=score, date=today)
            for candidate_id, score in rank_candidates(user, missing_count)
        )


def mark_shown(*, user: User, candidate_id: UUID) -> None:
    recommendation = selectors.get_recommendation(user, candidate_id)
    Recommendation.objects.filter(id=recommendation.id).update(is_shown=True)


def pass_candidate(*, user: User, candidate_id: UUID) -> None:
    change_action(user, candidate_id, old=RecommendationAction.NONE, new=RecommendationAction.PASS)


def undo_pass(*, user: User, candidate_id: UUID) -> None:
    change_action(user, candidate_id, old=RecommendationAction.PASS, new=RecommendationAction.NONE)


def change_action(
    user: User, candidate_id: UUID, *, old: RecommendationAction, new: RecommendationAction
) -> None:
    """Changes nothing unless the card's action is `old`, so a late retry never undoes a Like."""
    recommendation = selectors.get_recommendation(user, candidate_id)
    Recommendation.objects.filter(id=recommendation.id, action=old).update(
        action=new, is_shown=True
    )
