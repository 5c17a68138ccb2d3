"""Who may be recommended to whom."""

from datetime import timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from doran.accounts.models import MeetPreference, User
from doran.accounts.selectors import exclude_undiscoverable
from doran.core.models import Row
from doran.matching.models import Candidate, Like, Match, Recommendation

SHOWN_EXCLUSION_PERIOD = timedelta(days=30)


def exclude_unsuitable(queryset: QuerySet[Row], viewer: User, *, user_field: str) -> QuerySet[Row]:
    """Keeps the discoverable members whom `viewer` wants to meet and who want to meet `viewer`."""
    prefix = "" if user_field == "id" else f"{user_field}__"
    conditions = Q((f"{prefix}meet_preference__in", [MeetPreference.EVERYONE, viewer.gender]))
    if viewer.meet_preference != MeetPreference.EVERYONE:
        conditions &= Q((f"{prefix}gender", viewer.meet_preference))
    return exclude_undiscoverable(queryset.filter(conditions), viewer, user_field=user_field)


def select_eligible_candidates(viewer: User) -> QuerySet[Candidate]:
    """Returns the members who may be added to `viewer`'s list today."""
    today = timezone.localdate()
    recommendations = Recommendation.objects.filter(
        Q(is_shown=True) | Q(date=today), user=viewer, date__gte=today - SHOWN_EXCLUSION_PERIOD
    )
    known_ids = recommendations.values("candidate_id").union(
        Like.objects.filter(sender=viewer).values("recipient_id"),
        Match.objects.filter(user_a=viewer).values("user_b_id"),
        Match.objects.filter(user_b=viewer).values("user_a_id"),
        all=True,
    )
    candidates = Candidate.objects.exclude(Q(id=viewer.id) | Q(id__in=known_ids))
    return exclude_unsuitable(candidates, viewer, user_field="id")
