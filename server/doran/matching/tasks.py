from celery import shared_task
from django.utils import timezone

from doran.matching.candidates import SHOWN_EXCLUSION_PERIOD
from doran.matching.models import Recommendation


@shared_task
def delete_expired_recommendations() -> None:
    """Deletes the cards that no longer keep anyone out of a list."""
    Recommendation.objects.filter(date__lt=timezone.localdate() - SHOWN_EXCLUSION_PERIOD).delete()
