from datetime import timedelta

from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from doran.accounts.models import LocationUse, Session

# The longest span of six calendar months. The privacy notice states this period.
LOCATION_USE_RETENTION = timedelta(days=184)


@shared_task
def delete_expired_sessions() -> None:
    Session.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()


@shared_task
def delete_expired_location_uses() -> None:
    LocationUse.objects.filter(ended_at__lt=timezone.now() - LOCATION_USE_RETENTION).delete()
